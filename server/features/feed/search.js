import { sql } from 'kysely';
import { mapPage, paginate } from '../../platform/database/paging.js';
import { wordIndex } from '../../platform/database/search.js';
import { postView } from './views.js';

export const postWords = wordIndex('postWords');

const RECENT_POSTS = 300;

/**
 * A page of the `posts` that have the words of `q`. Common words fill it from the latest posts alone, where
 * PostgreSQL's index would fetch every match and sort them. The index is left with the rare words that it suits.
 */
export async function searchPosts(ctx, viewer, posts, { q, before, ...page }) {
    const oldestRecent = ctx.db
        .selectFrom('posts')
        .select('seq')
        .where('seq', '<', before)
        .orderBy('seq', 'desc')
        .limit(sql.lit(1))
        .offset(sql.lit(RECENT_POSTS));
    const recent = posts
        .where('posts.seq', '>', (eb) => eb.fn.coalesce(oldestRecent, sql.lit(0)))
        .where(postWords.has(ctx, 'posts.seq', q));
    let rows = await paginate(recent, page, { by: { 'posts.seq': 'number' } });
    if (!rows.nextCursor) {
        const all = postWords.filter(ctx, posts, 'posts.seq', q);
        rows = await paginate(all, page, { by: { [postWords.order]: 'number' } });
    }
    return mapPage(rows, (row) => postView(ctx, viewer, row));
}
