import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { REPORTS_THAT_HIDE } from '../../../rules/posts.js';
import { createOnce } from '../../platform/database/createOnce.js';
import { countOf, hasAny } from '../../platform/database/rows.js';
import { conflict } from '../../platform/errors.js';
import { emit } from '../../platform/events.js';
import { audit } from '../../core/audit/index.js';
import { notify, notifyEach, withdrawNotices } from '../../core/notices/index.js';
import { reportById } from './queries.js';
import { lockTarget } from './targets.js';

/** Opens or moves on the one case about a target. Its status is `open`, `hidden` or `kept`. */
async function saveCase(tx, { row, ids }, status) {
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
    emit(tx, { companyId, to: { staff: true }, type: 'moderation.changed', schema: z.object({}), data: {} });
    return id;
}

const noticeAbout = ({ row }, caseId, title, body) => ({
    companyId: row.companyId,
    kind: 'moderation',
    subjectType: 'moderation',
    subjectId: caseId,
    title,
    body,
});

/** Hides or restores a target. Its author is told, in place of any earlier notice about the case. */
async function move(tx, target, caseId, state, reason) {
    const moved = await target.moveTo(state);
    await tx.db.updateTable('moderationCases').set({ wasHidden: true }).where('id', '=', caseId).execute();
    await withdrawNotices(tx, moved.companyId, [caseId]);
    const title = `Your ${target.noun} ${state === 'hidden' ? 'was hidden' : 'is back'}`;
    await notifyEach(tx, [{ ...noticeAbout(target, caseId, title, reason), employeeId: moved.authorId }]);
    return moved;
}

async function hideForReview(tx, target, caseId) {
    await move(tx, target, caseId, 'hidden', 'Colleagues reported it, and HR will review it.');
    const title = `A ${target.noun} was hidden after ${REPORTS_THAT_HIDE} reports`;
    const notice = noticeAbout(target, caseId, title, 'Restore it or keep it hidden.');
    await notify(tx, { ...notice, to: { staff: true }, exceptId: target.row.authorId });
}

const reportsIn = (tx, caseId) => tx.db.selectFrom('reports').where('caseId', '=', caseId);

export const addReport = (ctx, viewer, { id, reason, ...ids }) =>
    ctx.transaction(async (tx) => {
        const owner = { reporterId: viewer.id };
        const reportId = await createOnce(tx, { table: 'reports', id, owner }, async (newId) => {
            const target = await lockTarget(tx, viewer, ids);
            if (target.row.state === 'hidden') throw conflict(`This ${target.noun} is already hidden.`);
            const caseId = await saveCase(tx, target, 'open');
            if (await hasAny(reportsIn(tx, caseId).where('reporterId', '=', viewer.id)))
                throw conflict(`You have already reported this ${target.noun}.`, 'already_reported');
            await tx.db
                .insertInto('reports')
                .values({ id: newId, caseId, ...owner, reason, status: 'open', createdAt: tx.now() })
                .execute();
            const open = await countOf(reportsIn(tx, caseId).where('status', '=', 'open'));
            if (open >= REPORTS_THAT_HIDE) await hideForReview(tx, target, caseId);
        });
        return reportById(tx, reportId);
    });

const VERDICTS = {
    hide: { state: 'hidden', status: 'hidden', did: 'Hid', reason: 'HR took it out of the feed.' },
    restore: { state: 'visible', status: 'kept', did: 'Restored', reason: 'HR reviewed it and restored it.' },
};

/** HR's decision, `hide` or `restore`. Either resolves the open reports. Returns the post or comment. */
export const decide = (ctx, viewer, ids, verdict) =>
    ctx.transaction(async (tx) => {
        const { state, status, did, reason } = VERDICTS[verdict];
        const target = await lockTarget(tx, viewer, ids);
        const caseId = await saveCase(tx, target, status);
        await tx.db.updateTable('reports').set({ status: 'resolved' }).where('caseId', '=', caseId).execute();
        if (target.row.state === state) return target.view(target.row);
        await audit(tx, viewer, {
            action: `${target.noun}.${state === 'hidden' ? 'hidden' : 'restored'}`,
            subjectId: target.row.id,
            summary: `${did} a ${target.noun} by ${target.row.authorFullName}`,
        });
        return target.view(await move(tx, target, caseId, state, reason));
    });
