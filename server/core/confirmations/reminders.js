import { randomUUID } from 'node:crypto';
import { reminderInstant } from '../../../rules/reach.js';
import { createOnce } from '../../platform/database/createOnce.js';
import { conflict } from '../../platform/errors.js';
import { savePresence } from '../live/index.js';
import { notify, rewordNotices } from '../notices/index.js';
import { companyOf } from '../people/index.js';
import { addresseesOf, trackedSubject } from './access.js';
import { tellHr } from './events.js';
import { queueMail } from './mail.js';
import { readersOf } from './standings.js';
import { requestOf } from './wording.js';

const REMINDERS_LISTED = 5;

/** A tracked subject as it is now, held against other changes until the transaction ends. */
export async function lockSubject(tx, subjectId) {
    await tx.lock(`trackedSubjects:${subjectId}`);
    return trackedSubject(tx, subjectId);
}

const amend = (tx, { subjectId }, fields) =>
    tx.db.updateTable('trackedSubjects').set(fields).where('subjectId', '=', subjectId).execute();

const remindersOf = (ctx, { subjectId }) =>
    ctx.db
        .selectFrom('reminders')
        .leftJoin('employees', 'employees.id', 'reminders.senderId')
        .selectAll('reminders')
        .select('employees.fullName as senderName')
        .where('reminders.subjectId', '=', subjectId);

export const recentReminders = (ctx, subject) =>
    remindersOf(ctx, subject)
        .where('reminded', '>', 0)
        .orderBy('seq', 'desc')
        .limit(REMINDERS_LISTED)
        .execute();

const reminderWords = (subject) => ({ title: `Reminder: ${subject.title}`, body: requestOf(subject) });

/** Keeps sent reminders true to their subject's title and due date. */
export const rewordReminders = (tx, subject) =>
    rewordNotices(tx, { ...subject, kind: 'reminder', to: addresseesOf(subject) }, () =>
        reminderWords(subject),
    );

async function sendReminder(
    tx,
    subject,
    { id = randomUUID(), senderId = null, standing = 'missing', departmentId },
) {
    const { companyId, subjectType, subjectId } = subject;
    const missing = await readersOf(tx, subject, { standing, departmentId }).select('employees.id').execute();
    const seq = await tx.nextSeq();
    await tx.db
        .insertInto('reminders')
        .values({ id, seq, subjectId, senderId, reminded: missing.length, createdAt: tx.now() })
        .execute();
    if (missing.length === 0) return;
    const employeeIds = missing.map((person) => person.id);
    await notify(tx, {
        companyId,
        to: { employeeIds },
        kind: 'reminder',
        subjectType,
        subjectId,
        ...reminderWords(subject),
    });
    await queueMail(tx, { subjectId, round: seq, isReminder: true, among: { standing, departmentId } });
    tellHr(tx, subject);
}

/** Reminds those who are missing, or only those with one `standing` or in one department. */
export async function remind(ctx, viewer, { subjectId }, { id, ...among }) {
    await savePresence(ctx);
    return ctx.transaction(async (tx) => {
        const subject = await lockSubject(tx, subjectId);
        if (!subject.isLive) throw conflict('This has been withdrawn, so no one can be reminded of it.');
        const owner = { senderId: viewer.id, subjectId };
        const reminderId = await createOnce(tx, { table: 'reminders', id, owner }, (newId) =>
            sendReminder(tx, subject, { ...among, id: newId, senderId: viewer.id }),
        );
        return remindersOf(tx, subject).where('reminders.id', '=', reminderId).executeTakeFirstOrThrow();
    });
}

/** Sets, moves or cancels a subject's automatic reminder. */
export async function planReminder(tx, subject) {
    const { subjectId, isLive, requiresAck, autoRemind, ackDueDay } = subject;
    const isWanted = isLive && requiresAck && autoRemind && ackDueDay;
    const remindAt = isWanted
        ? reminderInstant((await companyOf(tx, subject)).timeZone, ackDueDay, tx.now())
        : null;
    if (remindAt === (subject.remindAt ?? null)) return;
    const key = `reach.remind:${subjectId}`;
    await amend(tx, subject, { remindAt });
    await (remindAt
        ? tx.enqueue('reach.remind', { subjectId }, { key, runAt: remindAt })
        : tx.cancelJob(key));
}

export const setAutoRemind = (ctx, { subjectId }, autoRemind) =>
    ctx.transaction(async (tx) => {
        const subject = await lockSubject(tx, subjectId);
        if (subject.autoRemind === autoRemind) return;
        await amend(tx, subject, { autoRemind });
        await planReminder(tx, { ...subject, autoRemind });
        tellHr(tx, subject);
    });

/** The job. Clearing `remindAt` in the same transaction makes it happen once. */
export const remindWhenDue = (ctx, { subjectId }) =>
    ctx.transaction(async (tx) => {
        const subject = await lockSubject(tx, subjectId);
        if (!subject.remindAt || subject.remindAt > tx.now()) return;
        await amend(tx, subject, { remindAt: null });
        await sendReminder(tx, subject, {});
    });
