import { runHooks } from './hooks.js';

/** What a subject says outside the app, to a reader of `language`: `{ title, text?, mailsText? }`. */
export const contentOf = async (ctx, subject, language) => ({
    title: subject.title,
    ...(await runHooks(ctx, 'content', { subject, language })),
});

/** Where the app shows a subject. */
export const pathOf = (ctx, { subjectType, subjectId }) =>
    `/${ctx.registry.subjects[subjectType].table}/${subjectId}`;
