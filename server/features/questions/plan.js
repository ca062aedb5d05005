import { checkLanguage } from '../../core/languages/index.js';
import { invalid } from '../../platform/errors.js';
import { say } from './wording.js';

/** The feed's `plan` hook. An urgent notice has no questions, since it must be answerable at once and offline. */
export function planQuestions(tx, { post, fields }) {
    const { questions = post.questions, requiresAck = post.requiresAck, urgent = post.urgent } = fields;
    if (!questions?.length) return { questions: null };
    if (urgent) throw invalid(say.notWhenUrgent());
    if (fields.questions && !requiresAck) throw invalid(say.needsMustRead());
    for (const { translations } of fields.questions ?? [])
        Object.keys(translations).forEach((code) => checkLanguage(tx, code));
    return { questions };
}

/** An announcement's questions with their right answers, or null. */
export async function questionsOf(ctx, { subjectType, subjectId }) {
    if (subjectType !== 'post') return null;
    const post = await ctx.db
        .selectFrom('posts')
        .select('questions')
        .where('id', '=', subjectId)
        .executeTakeFirst();
    return post?.questions ?? null;
}
