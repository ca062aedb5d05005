import { lookUp } from '../../../rules/wording.js';
import { audit } from '../../core/audit/index.js';
import { extentOf } from '../../core/audiences/index.js';
import { tellManagers, trackedSubject } from '../../core/confirmations/index.js';
import { notify } from '../../core/notices/index.js';
import { countOf, inChunks } from '../../platform/database/rows.js';
import { conflict, invalid } from '../../platform/errors.js';
import { emit } from '../../platform/events.js';
import { hasRollCall, managedRollCall, rollOf } from './board.js';
import { ownAnswerSchema } from './inForce.js';
import { say } from './wording.js';

/** Each person has one answer, the latest, whether they gave it or someone marked them. */
async function saveAnswers(tx, viewer, postId, employeeIds, answer) {
    const given = { answer, authorId: viewer.id, answeredAt: tx.now() };
    await tx.db
        .insertInto('rollCallAnswers')
        .values(employeeIds.map((employeeId) => ({ postId, employeeId, ...given })))
        .onConflict((clash) => clash.columns(['postId', 'employeeId']).doUpdateSet(given))
        .execute();
}

const tellOwners = (tx, { companyId }, employeeIds, data) =>
    emit(tx, { companyId, to: { employeeIds }, type: 'urgent.answered', schema: ownAnswerSchema, data });

/** The confirmations' `check` hook. */
export async function checkAnswer(tx, { subject, body: { answer } }) {
    const isAsked = subject.isUrgent && (await hasRollCall(tx, subject));
    if (isAsked && !answer) throw invalid(say.whichAnswer());
    if (answer && !isAsked) throw invalid(say.noRollCall());
}

const callForHelp = async (tx, viewer, { companyId, subjectId, audience }) =>
    notify(tx, {
        companyId,
        kind: 'urgent',
        subjectType: 'rollCall',
        subjectId,
        title: say.needsHelp({ name: lookUp('person', viewer.id) }),
        body: lookUp('subject', subjectId),
        to: { permission: 'announce', over: await extentOf(tx, audience) },
        exceptId: viewer.id,
    });

/** The confirmations' `saved` hook. */
export async function takeAnswer(tx, { viewer, subject: { subjectId: id }, body: { answer }, isNew }) {
    if (!answer) return;
    const earlier = await tx.db
        .selectFrom('rollCallAnswers')
        .selectAll()
        .where((eb) => eb.and({ postId: id, employeeId: viewer.id }))
        .executeTakeFirst();
    if (earlier?.answer === answer && earlier.authorId === viewer.id) return;
    await saveAnswers(tx, viewer, id, [viewer.id], answer);
    tellOwners(tx, viewer, [viewer.id], { id, answer, isMarked: false });
    // A first confirmation has told the managers already.
    if (!isNew) await tellManagers(tx, await trackedSubject(tx, id));
    if (answer === 'help') await callForHelp(tx, viewer, await trackedSubject(tx, id));
}

/** Marks people safe. It is no confirmation of theirs, and an answer that they give later replaces it. */
export const markSafe = (ctx, viewer, id, employeeIds) =>
    ctx.transaction(async (tx) => {
        const subject = await managedRollCall(tx, viewer, id);
        if (subject.state === 'deleted') throw conflict(say.notUrgent());
        for (const ids of inChunks(employeeIds)) {
            const listed = rollOf(tx, viewer, subject).where('id', 'in', ids);
            if ((await countOf(listed)) < ids.length) throw invalid(say.notOnBoard());
            await saveAnswers(tx, viewer, id, ids, 'safe');
        }
        tellOwners(tx, viewer, employeeIds, { id, answer: 'safe', isMarked: true });
        await tellManagers(tx, subject);
        const summary = say.markedSafe({ count: employeeIds.length, title: lookUp('subject', id) });
        await audit(tx, viewer, { action: 'announcement.marked', subjectId: id, summary });
    });

/** The feed's `erased` hook. */
export async function forgetAnswers(tx, { postId, commentId }) {
    if (!commentId) await tx.db.deleteFrom('rollCallAnswers').where('postId', '=', postId).execute();
}
