import { useEffect } from 'react';

const LAYOUT_MS = 150;

/** Brings one comment of a thread into view, loading earlier pages until it is among them. Gives the list's props. */
export function useWantedComment(commentId, { comments, query, listRef }) {
    const { hasNextPage, isFetching, isError, fetchNextPage } = query;
    const index = comments.findIndex(({ id }) => id === commentId);
    const isHeld = index >= 0;
    const mustLoad = Boolean(commentId) && !isHeld && hasNextPage && !isFetching && !isError;
    useEffect(() => void (mustLoad && fetchNextPage()), [mustLoad, fetchNextPage]);

    const show = () =>
        setTimeout(
            () => listRef.current?.scrollToIndex({ index, viewPosition: 0.3, animated: false }),
            LAYOUT_MS,
        );
    useEffect(() => {
        const timer = isHeld && show();
        return () => clearTimeout(timer);
        // eslint-disable-next-line react-hooks/exhaustive-deps -- once: later comments must not move the reader back
    }, [isHeld, commentId]);
    return { onScrollToIndexFailed: show };
}
