import { paginate } from '../../platform/database/paging.js';
import { isAnnouncement, postView, postsFor } from '../feed/index.js';
import { reachCounts } from '../../core/confirmations/index.js';

const NEWEST_FIRST = { by: { 'posts.seq': 'number' } };

const inState = (state) => (posts) => posts.where(isAnnouncement).where('posts.state', '=', state);

const SHELVES = {
    published: [inState('visible'), NEWEST_FIRST],
    scheduled: [
        inState('scheduled'),
        { by: { 'posts.publishAt': 'string', 'posts.seq': 'number' }, direction: 'asc' },
    ],
    draft: [inState('draft'), NEWEST_FIRST],
    pinned: [
        (posts) => posts.where('posts.pinOrder', 'is not', null).where('posts.state', '=', 'visible'),
        { by: { 'posts.pinOrder': 'number' } },
    ],
};

export const SHELF_NAMES = Object.keys(SHELVES);

export async function listAnnouncements(ctx, viewer, { state, ...page }) {
    const [narrow, order] = SHELVES[state];
    const { items, nextCursor } = await paginate(narrow(postsFor(ctx, viewer)), page, order);
    const counts = await reachCounts(
        ctx,
        viewer,
        items.map(({ id }) => id),
    );
    const view = (row) => ({ ...postView(ctx, viewer, row), reach: counts.get(row.id) ?? null });
    return { items: items.map(view), nextCursor };
}
