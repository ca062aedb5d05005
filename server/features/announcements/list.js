import { sql } from 'kysely';
import { reachCounts } from '../../core/confirmations/index.js';
import { paginateSorted } from '../../platform/database/sorting.js';
import { hasGoneOut, isLive, isManagedBy, postWords, postsFor, viewPosts } from '../feed/index.js';

export const SORTS = {
    createdAt: { 'posts.seq': 'number' },
    publishAt: { 'posts.publishAt': 'string null', 'posts.seq': 'number' },
    pinOrder: { 'posts.pinOrder': 'number null', 'posts.seq': 'number' },
    title: { 'posts.sortTitle': 'string', 'posts.seq': 'number' },
};

const inState = (state) => (posts) => posts.where('posts.state', '=', state);

const SHELVES = {
    published: [(posts) => posts.where(hasGoneOut), '-createdAt'],
    scheduled: [inState('scheduled'), 'publishAt'],
    draft: [inState('draft'), '-createdAt'],
    pinned: [(posts) => posts.where('posts.pinOrder', 'is not', null).where(isLive), '-pinOrder'],
};

export const SHELF_NAMES = Object.keys(SHELVES);

const withSortTitle = (ctx, posts) =>
    ctx.db
        .selectFrom(
            posts
                .select(sql`lower(coalesce(posts.title, substr(posts.text, 1, 80)))`.as('sortTitle'))
                .as('posts'),
        )
        .selectAll();

/** A page of the announcements that the viewer manages. A hidden one stays among the published. */
export async function listAnnouncements(ctx, viewer, { state, q, sort = SHELVES[state][1], ...page }) {
    const [narrow] = SHELVES[state];
    const posts = narrow(postsFor(ctx, viewer).where(isManagedBy(viewer))).$if(Boolean(q), (some) =>
        some.where(postWords.has(ctx, 'posts.seq', q)),
    );
    const sortable = sort.endsWith('title') ? withSortTitle(ctx, posts) : posts;
    const { items, nextCursor } = await viewPosts(
        ctx,
        viewer,
        await paginateSorted(sortable, { ...page, sort }, SORTS),
    );
    const counts = await reachCounts(
        ctx,
        viewer,
        items.map(({ id }) => id),
    );
    return { items: items.map((post) => ({ ...post, reach: counts.get(post.id) ?? null })), nextCursor };
}
