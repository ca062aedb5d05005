import { sql } from 'kysely';
import { plainText } from '../../../rules/markdown.js';
import { wordIndex } from '../../platform/database/search.js';
import { viewPosts } from './queries.js';
import { attachmentsOf } from './views.js';

const POSTS_A_STEP = 200;

export const postWords = wordIndex('postWords');

export const searchedText = (post) =>
    [
        ...[post, ...Object.values(post.translations ?? {})].flatMap(({ title, text }) => [
            title,
            plainText({ text, format: post.format }),
        ]),
        ...attachmentsOf(post).map(({ name }) => name),
    ].join(' ');

/** A page of the `posts` that have the words of `q`. */
export const searchPosts = async (ctx, viewer, posts, { q, ...page }) =>
    viewPosts(ctx, viewer, await postWords.find(ctx, posts, 'posts.seq', q, page));

/** The job that a migration queues when words come to be read differently. It goes through all posts, a few at a time. */
export const indexAgain = (ctx, { after = 0 }) =>
    ctx.transaction(async (tx) => {
        const kept = tx.db.selectFrom('posts').where('state', '!=', 'deleted').orderBy('seq');
        const some = await kept
            .select(['id', 'seq'])
            .where('seq', '>', after)
            .limit(sql.lit(POSTS_A_STEP))
            .execute();
        if (some.length === 0) return;
        const ids = some.map(({ id }) => id).sort();
        for (const id of ids) await tx.lock(`posts:${id}`);
        for (const post of await kept.selectAll().where('id', 'in', ids).execute())
            await postWords.replace(tx, post.seq, searchedText(post));
        await tx.enqueue('posts.indexAgain', { after: some.at(-1).seq });
    });
