import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { sendReaction } from '../../services/feed.service';
import { toastError } from '../../utils/toast';

/**
 * A post's reactions as the person wishes them, at once. One call is on its way at a time, and taps made
 * meanwhile collapse to the last.
 */
export function useReaction({ id, myReaction, reactionCounts }) {
    const dispatch = useDispatch();
    const [wish, setWish] = useState();
    const latest = useRef();
    const mine = wish === undefined ? myReaction : wish;

    async function toggle(kind) {
        const isSending = latest.current !== undefined;
        const current = isSending ? latest.current : myReaction;
        setWish((latest.current = kind === current ? null : kind));
        if (isSending) return;
        try {
            for (let sent; sent !== latest.current;)
                await dispatch(sendReaction(id, (sent = latest.current)));
        } catch (error) {
            toastError(error);
        }
        setWish((latest.current = undefined));
    }
    const countOf = (kind) => reactionCounts[kind] - Number(kind === myReaction) + Number(kind === mine);
    return { mine, countOf, toggle };
}
