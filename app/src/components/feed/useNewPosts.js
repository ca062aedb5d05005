import { useCallback, useRef, useState } from 'react';

const AWAY_FROM = 200;
const KEEP_PLACE = { minIndexForVisible: 0 };

/**
 * Holds back posts that arrive while the reader has scrolled down, so that the list does not move under them.
 * Gives `isHeld(post)`, `showNew()` and the props of the list.
 */
export function useNewPosts(posts) {
    const ref = useRef();
    const [newestShown, setNewestShown] = useState(null);
    function onScroll({ nativeEvent: { contentOffset } }) {
        const isAway = contentOffset.y > AWAY_FROM;
        if (isAway === (newestShown !== null)) return;
        setNewestShown(isAway ? posts.reduce((newest, { seq }) => Math.max(newest, seq), 0) : null);
    }
    return {
        isHeld: useCallback(({ seq }) => newestShown !== null && seq > newestShown, [newestShown]),
        showNew: useCallback(() => {
            ref.current?.scrollToOffset({ offset: 0, animated: false });
            setNewestShown(null);
        }, []),
        listProps: {
            ref,
            onScroll,
            scrollEventThrottle: 50,
            maintainVisibleContentPosition: newestShown === null ? undefined : KEEP_PLACE,
        },
    };
}
