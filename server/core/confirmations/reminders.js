import { randomUUID } from 'node:crypto';
import { lookUp } from '../../../rules/wording.js';
import { createOnce } from '../../platform/database/createOnce.js';
import { conflict } from '../../platform/errors.js';
import { queueLetters } from '../delivery/index.js';
import { notify } from '../notices/index.js';
import { tellManagers } from './events.js';
import { letterAbout } from './letters.js';
import { asOfToday, idsOf, isReachable, readersOf } from './standings.js';
import { amendSubjects, lockSubject } from './subjects.js';
import { say } from './wording.js';
import { reminderInstant } from './reminderTime.js';

const REMINDERS_LISTED = 5;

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

async function sendReminder(
    tx,
    subject,
    { id = randomUUID(), senderId = null, standing = 'missing', ...units },
) {
    const { companyId, subjectType, subjectId } = subject;
    const missing = readersOf(tx, await asOfToday(tx, subject), { standing, ...units });
    const employeeIds = await idsOf(missing.where(isReachable(tx)));
    const seq = await tx.nextSeq();
    await tx.db
        .insertInto('reminders')
        .values({ id, seq, subjectId, senderId, reminded: employeeIds.length, createdAt: tx.now() })
        .execute();
    if (employeeIds.length === 0) return;
    await notify(tx, {
        companyId,
        to: { employeeIds },
        kind: 'reminder',
        subjectType,
        subjectId,
        title: say.reminder({ title: lookUp('subject', subjectId) }),
        body: lookUp('subject', subjectId, 'request'),
    });
    await queueLetters(tx, letterAbout(subject, 'reminder', employeeIds));
    await tellManagers(tx, subject);
}

/** Reminds those who are missing and can be reached, or only those with one `standing` or in some units. */
export const remind = (ctx, viewer, { subjectId }, { id, ...among }) =>
    ctx.transaction(async (tx) => {
        const subject = await lockSubject(tx, subjectId);
        if (!subject?.isLive) throw conflict(say.withdrawn());
        const owner = { senderId: viewer.id, subjectId };
        const reminderId = await createOnce(tx, { table: 'reminders', id, owner }, (newId) =>
            sendReminder(tx, subject, { ...among, id: newId, senderId: viewer.id }),
        );
        return remindersOf(tx, subject).where('reminders.id', '=', reminderId).executeTakeFirstOrThrow();
    });

/** When a subject's automatic reminder should go, if at all. */
export const reminderTimeOf = (ctx, { state, requiresAck, autoRemind, ackDueDay }, timeZone) =>
    state === 'live' && requiresAck && autoRemind && ackDueDay
        ? reminderInstant(timeZone, ackDueDay, ctx.now())
        : null;

/** Sets, moves or cancels the job for a subject's `remindAt`. */
export async function planReminder(tx, { subjectId, remindAt }, before) {
    if (remindAt === (before?.remindAt ?? null)) return;
    const key = `reach.remind:${subjectId}`;
    await (remindAt
        ? tx.enqueue('reach.remind', { subjectId }, { key, runAt: remindAt })
        : tx.cancelJob(key));
}

export const setAutoRemind = (ctx, { subjectId, timeZone }, autoRemind) =>
    ctx.transaction(async (tx) => {
        const subject = await lockSubject(tx, subjectId);
        if (!subject || subject.autoRemind === autoRemind) return;
        const remindAt = reminderTimeOf(tx, { ...subject, autoRemind }, timeZone);
        await amendSubjects(tx, [subjectId], { autoRemind, remindAt });
        await planReminder(tx, { subjectId, remindAt }, subject);
        await tellManagers(tx, subject);
    });

/** The job. Clearing `remindAt` in the same transaction makes it happen once. */
export const remindWhenDue = (ctx, { subjectId }) =>
    ctx.transaction(async (tx) => {
        const subject = await lockSubject(tx, subjectId);
        if (!subject?.remindAt || subject.remindAt > tx.now()) return;
        await amendSubjects(tx, [subjectId], { remindAt: null });
        await sendReminder(tx, subject, {});
    });
