import { sql } from 'kysely';
import { mapPage, paginate } from '../../platform/database/paging.js';
import { found } from '../../platform/errors.js';
import { withColleague } from '../people/index.js';
import { postVisibleTo } from './access.js';
import { postView } from './views.js';

const postsFor = (ctx, viewer) =>
    ctx.db
        .selectFrom('posts')
        .selectAll('posts')
        .$call(withColleague('posts.authorId', 'author'))
        .where(postVisibleTo(ctx, viewer));

export const readPost = async (ctx, viewer, id) =>
    postView(
        ctx,
        viewer,
        found(await postsFor(ctx, viewer).where('posts.id', '=', id).executeTakeFirst(), 'post'),
    );

export async function readFeed(ctx, viewer, page) {
    const view = (row) => postView(ctx, viewer, row);
    const posts = (pinned) => postsFor(ctx, viewer).where('pinned', '=', sql.lit(pinned));
    const pinned = page.cursor ? [] : await posts(true).orderBy('posts.seq', 'desc').execute();
    const rest = await paginate(posts(false), page, { by: { 'posts.seq': 'number' } });
    return { pinned: pinned.map(view), ...mapPage(rest, view) };
}
