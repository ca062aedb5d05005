import { randomUUID } from 'node:crypto';
import { inChunks } from '../../platform/database/rows.js';
import { storedPhrase } from '../../platform/wording.js';
import { addresseesOf } from '../audiences/index.js';
import { queuePush } from '../delivery/index.js';
import { inboxChanged } from './inbox.js';

// Each person's copy lands on another page of the index, so a larger step would keep feed reads waiting.
const RECIPIENTS_A_STEP = 100;
const RECIPIENTS_A_PUSH = 1000;

const copyOf = ({ seq, subjectType }, employeeId) => ({ employeeId, noticeSeq: seq, subjectType });

async function insertNotices(tx, contents) {
    const seqs = await tx.nextSeqs(contents.length);
    const notices = contents.map(
        ({ companyId, kind, subjectType, subjectId, parentId = null, title, body }, index) => ({
            seq: seqs[index],
            id: randomUUID(),
            companyId,
            kind,
            subjectType,
            subjectId,
            parentId,
            title: storedPhrase(title),
            body: body ? storedPhrase(body) : null,
            createdAt: tx.now(),
        }),
    );
    await tx.db.insertInto('notices').values(notices).execute();
    return notices;
}

/**
 * Gives each of these notices to its one `employeeId`, inside the transaction.
 * A notice is `{ companyId, kind, subjectType, subjectId, parentId?, title, body? }`, with phrases for
 * its words. `parentId` is what the subject is shown inside, as a comment is in its post: opening that reads the notice too.
 */
export async function notifyEach(tx, contents) {
    for (const chunk of inChunks(contents)) {
        const notices = await insertNotices(tx, chunk);
        const rows = chunk.map(({ employeeId }, index) => copyOf(notices[index], employeeId));
        await tx.db.insertInto('notifications').values(rows).execute();
        await queuePush(
            tx,
            notices.map(({ seq }) => seq),
        );
    }
}

/** Gives one notice to everyone that `to` names, less `exceptId`. A job does the work, so the caller need not wait. */
export async function notify(tx, content) {
    const [{ seq }] = await insertNotices(tx, [content]);
    const { companyId, to, exceptId = null } = content;
    await tx.enqueue('notifications.deliver', { seq, companyId, to, exceptId });
}

/** Gives one notice to a few people, inside the transaction. */
export async function notifyNow(tx, content, employeeIds) {
    const [{ seq }] = await insertNotices(tx, [content]);
    await queuePush(tx, [seq], await giveCopies(tx, seq, employeeIds));
}

/** The `{ employeeId, title }` of each notice about a subject that one of these people has. */
export const noticesHeld = (ctx, subjectId, employeeIds) =>
    ctx.db
        .selectFrom('notifications')
        .innerJoin('notices', 'notices.seq', 'notifications.noticeSeq')
        .select(['notifications.employeeId', 'notices.title'])
        .where('notices.subjectId', '=', subjectId)
        .where('notifications.employeeId', 'in', employeeIds)
        .execute();

const recipientsOf = async (ctx, { companyId, to, exceptId }) =>
    (await addresseesOf(ctx, companyId, to)).filter((id) => id !== exceptId);

/** Resolves to those of these people who lacked the notice. */
async function giveCopies(tx, seq, employeeIds) {
    const notice = await tx.db.selectFrom('notices').selectAll().where('seq', '=', seq).executeTakeFirst();
    if (!notice) return [];
    const added = await tx.db
        .insertInto('notifications')
        .values(employeeIds.map((employeeId) => copyOf(notice, employeeId)))
        .onConflict((clash) => clash.doNothing())
        .returning('employeeId')
        .execute();
    return added.map(({ employeeId }) => employeeId);
}

export async function deliverNotice(ctx, { seq, ...address }) {
    for (const group of inChunks(await recipientsOf(ctx, address), RECIPIENTS_A_PUSH)) {
        const added = [];
        for (const employeeIds of inChunks(group, RECIPIENTS_A_STEP))
            added.push(...(await ctx.transaction((tx) => giveCopies(tx, seq, employeeIds))));
        if (added.length > 0) await ctx.transaction((tx) => queuePush(tx, [seq], added));
    }
}

/** Takes back every notice about these subjects. People's copies mean nothing without it, and a job clears them. */
export async function withdrawNotices(tx, companyId, subjectIds) {
    for (const chunk of inChunks(subjectIds)) {
        const holders = await tx.db
            .selectFrom('notices')
            .innerJoin('notifications', 'notifications.noticeSeq', 'notices.seq')
            .select('employeeId')
            .where('subjectId', 'in', chunk)
            .execute();
        const gone = await tx.db
            .deleteFrom('notices')
            .where('subjectId', 'in', chunk)
            .returning('seq')
            .execute();
        if (holders.length === 0) continue;
        await tx.enqueue('notifications.clear', { seqs: gone.map(({ seq }) => seq) });
        inboxChanged(tx, companyId, {
            employeeIds: [...new Set(holders.map(({ employeeId }) => employeeId))],
        });
    }
}

export async function clearCopies(ctx, { seqs }) {
    const clearSome = (chunk) =>
        ctx.transaction(({ db }) => {
            const some = db
                .selectFrom('notifications')
                .select(['employeeId', 'noticeSeq'])
                .where('noticeSeq', 'in', chunk)
                .limit(RECIPIENTS_A_STEP);
            return db
                .deleteFrom('notifications')
                .where((eb) => eb(eb.refTuple('employeeId', 'noticeSeq'), 'in', some))
                .executeTakeFirst();
        });
    for (const chunk of inChunks(seqs)) while ((await clearSome(chunk)).numDeletedRows > 0);
}
