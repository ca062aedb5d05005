import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { notify, notifyEach, withdrawNotices } from '../../core/notices/index.js';
import { WHOLE_COMPANY } from '../../core/permissions/index.js';
import { emit } from '../../platform/events.js';
import { say } from './wording.js';

const MODERATORS = { permission: 'moderate', over: WHOLE_COMPANY };

const tellModerators = (tx, companyId) =>
    emit(tx, { companyId, to: MODERATORS, type: 'moderation.changed', schema: z.object({}), data: {} });

/** Opens or moves on the one case about a target, and returns its id. Its status is `open`, `hidden` or `kept`. */
export async function saveCase(tx, { row, ids }, status) {
    const { companyId, authorId } = row;
    const progress = { status, seq: await tx.nextSeq(), updatedAt: tx.now() };
    const { id } = await tx.db
        .insertInto('moderationCases')
        .values({
            id: randomUUID(),
            companyId,
            authorId,
            targetId: row.id,
            wasHidden: false,
            ...ids,
            ...progress,
        })
        .onConflict((clash) => clash.column('targetId').doUpdateSet(progress))
        .returning('id')
        .executeTakeFirstOrThrow();
    tellModerators(tx, companyId);
    return id;
}

const noticeAbout = ({ row }, caseId, words) => ({
    companyId: row.companyId,
    kind: 'moderation',
    subjectType: 'moderation',
    subjectId: caseId,
    ...words,
});

export const alertModerators = (tx, target, caseId, { exceptId, ...words }) =>
    notify(tx, { ...noticeAbout(target, caseId, words), to: MODERATORS, exceptId });

/** Hides or restores a target. Its author is told why, in place of any earlier notice about the case. */
export async function moveTarget(tx, target, caseId, state, body) {
    const moved = await target.moveTo(state);
    await tx.db.updateTable('moderationCases').set({ wasHidden: true }).where('id', '=', caseId).execute();
    await withdrawNotices(tx, moved.companyId, [caseId]);
    const title = (state === 'hidden' ? say.yoursHidden : say.yoursBack)({ noun: target.noun });
    await notifyEach(tx, [{ ...noticeAbout(target, caseId, { title, body }), employeeId: moved.authorId }]);
    return moved;
}

/** The feed's `erased` hook. Reports quote what they are about, so they go with it. */
export async function eraseCases(tx, { postId, commentId }) {
    const which = (eb) => eb.and(commentId ? { targetId: commentId } : { postId });
    const caseIds = tx.db.selectFrom('moderationCases').select('id').where(which);
    await tx.db.deleteFrom('reports').where('caseId', 'in', caseIds).execute();
    const cases = await tx.db.deleteFrom('moderationCases').where(which).returningAll().execute();
    if (cases.length === 0) return;
    const [{ companyId }] = cases;
    await withdrawNotices(
        tx,
        companyId,
        cases.map(({ id }) => id),
    );
    tellModerators(tx, companyId);
}
