import { lookUp } from '../../../rules/wording.js';
import { audit } from '../../core/audit/index.js';
import { extentOf } from '../../core/audiences/index.js';
import { tellManagers, trackedSubject } from '../../core/confirmations/index.js';
import { notify } from '../../core/notices/index.js';
import { prepared } from '../../platform/database/prepared.js';
import { countOf, inChunks } from '../../platform/database/rows.js';
import { conflict, invalid } from '../../platform/errors.js';
import { emit } from '../../platform/events.js';
import { hasRollCall, managedRollCall, rollOf } from './board.js';
import { ownAnswerSchema } from './inForce.js';
import { say } from './wording.js';

const answerRows = prepared(({ db }, $) =>
    db
        .selectFrom('rollCallAnswers')
        .selectAll()
        .where('postId', '=', $.postId)
        .where('employeeId', '=', $.employeeId),
);

/** Each person has one answer, the latest, whether they gave it or someone marked them. */
const saveAnswer = prepared(({ db }, { postId, employeeId, answer, authorId, answeredAt }) =>
    db
        .insertInto('rollCallAnswers')
        .values({ postId, employeeId, answer, authorId, answeredAt })
        .onConflict((clash) =>
            clash.columns(['postId', 'employeeId']).doUpdateSet({ answer, authorId, answeredAt }),
        ),
);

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
    const own = { postId: id, employeeId: viewer.id };
    const [earlier] = await answerRows(tx, own);
    if (earlier?.answer === answer && earlier.authorId === viewer.id) return;
    await saveAnswer(tx, { ...own, answer, authorId: viewer.id, answeredAt: tx.now() });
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
        }
        const mark = { postId: id, answer: 'safe', authorId: viewer.id, answeredAt: tx.now() };
        for (const employeeId of employeeIds) await saveAnswer(tx, { ...mark, employeeId });
        tellOwners(tx, viewer, employeeIds, { id, answer: 'safe', isMarked: true });
        await tellManagers(tx, subject);
        const summary = say.markedSafe({ count: employeeIds.length, title: lookUp('subject', id) });
        await audit(tx, viewer, { action: 'announcement.marked', subjectId: id, summary });
    });

/** The feed's `erased` hook. */
export async function forgetAnswers(tx, { postId, commentId }) {
    if (!commentId) await tx.db.deleteFrom('rollCallAnswers').where('postId', '=', postId).execute();
}
