import { json } from '../../platform/database/rows.js';
import { callTheRoll } from '../live/index.js';
import { addresseesOf } from './access.js';
import { tellAudience, tellHr } from './events.js';
import { queueMail } from './mail.js';
import { lockSubject, planReminder, rewordReminders } from './reminders.js';

const AUDIENCE_FIELDS = ['isLive', 'employeeId', 'audienceDeptIds'];
const SHOWN_FIELDS = [...AUDIENCE_FIELDS, 'title', 'requiresAck', 'ackVersion', 'ackDueDay'];

const differs = (before, after, fields) => fields.some((field) => json(before[field]) !== json(after[field]));

/**
 * Starts or updates the tracking of a published subject. Call it in the transaction of the release and of
 * every later change. Raising `ackVersion` asks everyone to confirm again.
 */
export async function trackReach(tx, { id: subjectId, subjectType, companyId, title, version, ...given }) {
    const { authorId = null, employeeId = null, audienceDeptIds = null, ackDueDay = null } = given;
    const before = await lockSubject(tx, subjectId);
    const terms = { requiresAck: Boolean(given.requiresAck), ackVersion: given.ackVersion ?? 1, ackDueDay };
    const isAsking =
        !before || terms.ackVersion > before.ackVersion || (terms.requiresAck && !before.requiresAck);
    const subject = {
        autoRemind: true,
        ...before,
        ...{ subjectId, subjectType, companyId, authorId, title, version, employeeId, audienceDeptIds },
        ...terms,
        ...(isAsking && { seq: await tx.nextSeq(), askedAt: tx.now() }),
        isLive: true,
    };
    const row = { ...subject, audienceDeptIds: json(audienceDeptIds) };
    await tx.db
        .insertInto('trackedSubjects')
        .values(row)
        .onConflict((clash) => clash.column('subjectId').doUpdateSet(row))
        .execute();

    if (isAsking || differs(before, subject, AUDIENCE_FIELDS)) {
        callTheRoll(tx, companyId, addresseesOf(subject));
        if (subject.requiresAck) await queueMail(tx, { subjectId, round: subject.seq });
    }
    if (isAsking || differs(before, subject, ['isLive', 'requiresAck', 'ackDueDay']))
        await planReminder(tx, subject);
    if (before && differs(before, subject, ['title', 'requiresAck', 'ackDueDay']))
        await rewordReminders(tx, subject);
    if (!before || differs(before, subject, SHOWN_FIELDS)) tellAudience(tx, subject, before);
    tellHr(tx, subject);
}

/** Stops asking for a subject that was deleted, hidden or recalled. Its receipts are kept, and `trackReach` resumes. */
export async function stopReach(tx, subjectId) {
    const subject = await lockSubject(tx, subjectId);
    if (!subject) return;
    await tx.db
        .updateTable('trackedSubjects')
        .set({ isLive: false })
        .where('subjectId', '=', subjectId)
        .execute();
    await planReminder(tx, { ...subject, isLive: false });
    tellHr(tx, subject);
}
