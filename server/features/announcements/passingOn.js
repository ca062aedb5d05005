import { plainText } from '../../../rules/markdown.js';
import { inLanguage } from '../../../rules/translations.js';

/** The confirmations' `content` hook: what an announcement says outside the app, in e-mail and on a poster. */
export async function contentOf(ctx, { subject: { subjectType, subjectId }, language }) {
    if (subjectType !== 'post') return undefined;
    const post = await ctx.db
        .selectFrom('posts')
        .selectAll()
        .where('id', '=', subjectId)
        .executeTakeFirstOrThrow();
    const words = inLanguage(post, language.code);
    return { title: words.title, text: plainText(words), mailsText: post.mailing === 'text' };
}
