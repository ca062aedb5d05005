import { reachCounts } from '../../core/confirmations/index.js';
import { paginate } from '../../platform/database/paging.js';
import { hasGoneOut, isLive, isManagedBy, postsFor, viewPosts } from '../feed/index.js';

const NEWEST_FIRST = { by: { 'posts.seq': 'number' } };

const inState = (state) => (posts) => posts.where('posts.state', '=', state);

const SHELVES = {
    published: [(posts) => posts.where(hasGoneOut), NEWEST_FIRST],
    scheduled: [
        inState('scheduled'),
        { by: { 'posts.publishAt': 'string', 'posts.seq': 'number' }, direction: 'asc' },
    ],
    draft: [inState('draft'), NEWEST_FIRST],
    pinned: [
        (posts) => posts.where('posts.pinOrder', 'is not', null).where(isLive),
        { by: { 'posts.pinOrder': 'number' } },
    ],
};

export const SHELF_NAMES = Object.keys(SHELVES);

/** A page of the announcements that the viewer manages. A hidden one stays among the published. */
export async function listAnnouncements(ctx, viewer, { state, ...page }) {
    const [narrow, order] = SHELVES[state];
    const managed = postsFor(ctx, viewer).where(isManagedBy(viewer));
    const { items, nextCursor } = await viewPosts(ctx, viewer, await paginate(narrow(managed), page, order));
    const counts = await reachCounts(
        ctx,
        viewer,
        items.map(({ id }) => id),
    );
    return { items: items.map((post) => ({ ...post, reach: counts.get(post.id) ?? null })), nextCursor };
}
