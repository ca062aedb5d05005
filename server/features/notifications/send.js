import { randomUUID } from 'node:crypto';
import { inChunks } from '../../platform/database/rows.js';
import { peopleAmong } from '../people/index.js';
import { inboxChanged } from './inbox.js';
import { sendPush } from './push.js';

const RECIPIENTS_A_STEP = 500;

const copyOf = ({ seq, subjectType }, employeeId) => ({ employeeId, noticeSeq: seq, subjectType });

async function insertNotices(tx, contents) {
    const seqs = await tx.nextSeqs(contents.length);
    const notices = contents.map(({ companyId, kind, subjectType, subjectId, title, body = '' }, index) => ({
        seq: seqs[index],
        id: randomUUID(),
        companyId,
        kind,
        subjectType,
        subjectId,
        title,
        body,
        createdAt: tx.now(),
    }));
    await tx.db.insertInto('notices').values(notices).execute();
    return notices;
}

/**
 * Gives each of these notices to its one `employeeId`, inside the transaction.
 * A notice is `{ companyId, kind, subjectType, subjectId, title, body? }`.
 */
export async function notifyEach(tx, contents) {
    for (const chunk of inChunks(contents)) {
        const notices = await insertNotices(tx, chunk);
        const rows = chunk.map(({ employeeId }, index) => copyOf(notices[index], employeeId));
        await tx.db.insertInto('notifications').values(rows).execute();
        await sendPush(
            tx,
            notices.map((notice, index) => ({ notice, employeeIds: [chunk[index].employeeId] })),
        );
    }
}

/** Gives one notice to everyone that `to` names, less `exceptId`. A job does the work, so the caller need not wait. */
export async function notify(tx, { to, exceptId = null, ...content }) {
    const [{ seq }] = await insertNotices(tx, [content]);
    await tx.enqueue('notifications.deliver', { seq, companyId: content.companyId, to, exceptId });
}

async function recipientsOf(ctx, { companyId, to: { employeeIds = [], ...groups }, exceptId }) {
    const ids = new Set();
    for (const to of [groups, ...[...inChunks(employeeIds)].map((chunk) => ({ employeeIds: chunk }))]) {
        for (const { id } of await peopleAmong(ctx, companyId, to).select('id').execute()) ids.add(id);
    }
    ids.delete(exceptId);
    return [...ids];
}

export async function deliverNotice(ctx, { seq, ...address }) {
    for (const employeeIds of inChunks(await recipientsOf(ctx, address), RECIPIENTS_A_STEP)) {
        await ctx.transaction(async (tx) => {
            const notice = await tx.db
                .selectFrom('notices')
                .selectAll()
                .where('seq', '=', seq)
                .executeTakeFirst();
            if (!notice) return;
            const added = await tx.db
                .insertInto('notifications')
                .values(employeeIds.map((employeeId) => copyOf(notice, employeeId)))
                .onConflict((clash) => clash.doNothing())
                .returning('employeeId')
                .execute();
            await sendPush(tx, [{ notice, employeeIds: added.map(({ employeeId }) => employeeId) }]);
        });
    }
}

/** Takes back every notice about these subjects. */
export async function withdrawNotices(tx, companyId, subjectIds) {
    for (const chunk of inChunks(subjectIds)) {
        const notices = tx.db.selectFrom('notices').select('seq').where('subjectId', 'in', chunk);
        const holders = await tx.db
            .deleteFrom('notifications')
            .where('noticeSeq', 'in', notices)
            .returning('employeeId')
            .execute();
        await tx.db.deleteFrom('notices').where('subjectId', 'in', chunk).execute();
        if (holders.length > 0)
            inboxChanged(tx, companyId, [...new Set(holders.map(({ employeeId }) => employeeId))]);
    }
}
