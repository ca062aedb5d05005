import { plainText } from '../../../rules/markdown.js';
import { excerpt } from '../../../rules/text.js';

const keptRows = (ctx, table, ids) =>
    ctx.db.selectFrom(table).select(['id', 'text']).where('id', 'in', ids).where('state', '!=', 'deleted');

/** What notices and audit lines may quote of a post or a comment, until it is deleted. */
export const lookups = {
    post: async (ctx, ids) =>
        (await keptRows(ctx, 'posts', ids).select(['title', 'format']).execute()).map((post) => ({
            id: post.id,
            name: post.title ?? excerpt(plainText(post), 60),
        })),
    comment: async (ctx, ids) =>
        (await keptRows(ctx, 'comments', ids).execute()).map(({ id, text }) => ({
            id,
            excerpt: excerpt(text),
        })),
};
