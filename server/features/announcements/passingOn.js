/** The confirmations' `content` hook: what an announcement says outside the app, in e-mail and on a poster. */
export async function contentOf(ctx, { subject: { subjectType, subjectId } }) {
    if (subjectType !== 'post') return undefined;
    const post = await ctx.db
        .selectFrom('posts')
        .selectAll()
        .where('id', '=', subjectId)
        .executeTakeFirstOrThrow();
    return { title: post.title, text: post.text, mailsText: post.mailing === 'text' };
}
