import * as z from 'zod';
import { TRIES_A_STEP } from '../../../rules/questions.js';
import { tellManagers, trackedSubject } from '../../core/confirmations/index.js';
import { json } from '../../platform/database/rows.js';
import { questionsOf } from './plan.js';

/*
 * Who has tried is kept apart from what was missed, which is only ever a sum: a tally is `{ tries, misses }`, with a
 * count for each question. HR sees people confirm as it happens, so they are `shown` the tally only as it stood after
 * each full step of tries.
 */

export const missesSchema = z
    .object({
        tries: z.int().describe(`The first tries that are counted, ${TRIES_A_STEP} at a time.`),
        items: z.array(z.object({ text: z.string(), missed: z.int() })).describe('The most missed first.'),
    })
    .nullable();

const talliesOf = (ctx, postId) =>
    ctx.db.selectFrom('questionTallies').selectAll().where('postId', '=', postId).executeTakeFirst();

/** The caller holds the record's lock. */
export async function countFirstTry(tx, viewer, { subjectId: postId }, misses) {
    const isFirst = await tx.db
        .insertInto('firstTries')
        .values({ postId, employeeId: viewer.id })
        .onConflict((clash) => clash.doNothing())
        .returning('postId')
        .executeTakeFirst();
    if (!isFirst) return;
    const { counted: before = { tries: 0, misses: [] } } = (await talliesOf(tx, postId)) ?? {};
    const tally = {
        tries: before.tries + 1,
        misses: misses.map((isMissed, at) => (before.misses[at] ?? 0) + Number(isMissed)),
    };
    const isStep = tally.tries % TRIES_A_STEP === 0;
    const columns = { counted: json(tally), ...(isStep && { shown: json(tally) }) };
    await tx.db
        .insertInto('questionTallies')
        .values({ postId, ...columns })
        .onConflict((clash) => clash.column('postId').doUpdateSet(columns))
        .execute();
    if (isStep) await tellManagers(tx, await trackedSubject(tx, postId));
}

const originalsOf = ({ questions }) =>
    JSON.stringify(questions?.map(({ text, choices, right }) => [text, choices, right]));

/** The feed's `saved` hook: other questions start a count of their own. */
export async function forgetTries(tx, { post, before }) {
    if (!before?.questions || originalsOf(before) === originalsOf(post)) return;
    for (const table of ['firstTries', 'questionTallies'])
        await tx.db.deleteFrom(table).where('postId', '=', post.id).execute();
}

/** The confirmations' `report` hook. */
export async function reportMisses(ctx, { subject }) {
    const questions = subject.requiresAck && (await questionsOf(ctx, subject));
    if (!questions) return { questions: null };
    const { tries = 0, misses = [] } = (await talliesOf(ctx, subject.subjectId))?.shown ?? {};
    const items = questions.map(({ text }, at) => ({ text, missed: misses[at] ?? 0 }));
    return { questions: { tries, items: items.sort((one, other) => other.missed - one.missed) } };
}
