import { keepOffline } from '../store/keptQueries';
import { listenAlways, patchOn } from '../store/liveEvents';
import { defineOutboxKind, queueWrite } from '../store/outbox';
import { defineEndpoints, patchCached } from './endpoints';

export const { useFeedInfiniteQuery } = defineEndpoints(({ readPages }) => ({
    feed: readPages({ query: () => ({ url: '/posts' }), topics: ['feed'] }),
}));

function takeOut(pages, id) {
    for (const list of pages.flatMap(({ pinned, items }) => [pinned, items])) {
        const at = list.findIndex((post) => post.id === id);
        if (at >= 0) list.splice(at, 1);
    }
}

/** Puts a post where a fresh fetch would have it. One older than the loaded pages is left to paging. */
const placePost = (post) =>
    patchCached('feed', ({ pages }) => {
        takeOut(pages, post.id);
        const page = pages.find(
            ({ items, nextCursor }) => !nextCursor || items.some(({ seq }) => seq < post.seq),
        );
        const list = post.pinned ? pages[0].pinned : page?.items;
        list?.push(post);
        list?.sort((one, other) => other.seq - one.seq);
    });

listenAlways('feed');
patchOn('post.created', placePost);
patchOn('post.updated', placePost);
patchOn('post.removed', ({ id }) => patchCached('feed', ({ pages }) => takeOut(pages, id)));
keepOffline('feed');
defineOutboxKind('post', { onSent: placePost });

export const queuePost = (body) => queueWrite({ kind: 'post', method: 'POST', url: '/posts', body });
