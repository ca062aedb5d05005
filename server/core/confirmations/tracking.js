import { dayIn } from '../../../rules/days.js';
import { inChunks } from '../../platform/database/rows.js';
import { companyOf } from '../people/index.js';
import { tellAudience, tellManagers } from './events.js';
import { giveNotices } from './notices.js';
import { planReminder, reminderTimeOf } from './reminders.js';
import { lockRecord, subjectOf, trackedSubjects } from './subjects.js';
import { nextTerms } from './terms.js';
import { dropOutdated, keepVersions, titleOf } from './versions.js';

/** Whether a change starts a new round of asking: going out, a real change, or becoming a must-read. */
const isAsking = (subject, before) =>
    subject.state !== 'draft' &&
    (!before ||
        before.state === 'draft' ||
        subject.ackVersion > before.ackVersion ||
        (subject.requiresAck && !before.requiresAck));

function nextRow(tx, given, before, terms, { timeZone, seq }) {
    const { id: subjectId, subjectType, companyId, version, isOut, startsAt } = given;
    const firstDay = dayIn(timeZone, (!isOut && startsAt) || tx.now());
    const row = {
        ...{ subjectId, subjectType, companyId, version },
        authorId: given.authorId ?? null,
        employeeId: given.employeeId ?? null,
        audienceId: given.audienceId ?? null,
        title: titleOf(given),
        state: given.isPaused ? 'paused' : isOut ? 'live' : 'draft',
        isMailed: given.isMailed ?? false,
        isUrgent: given.isUrgent ?? false,
        autoRemind: before?.autoRemind ?? true,
        ...nextTerms(before, given, { ...terms, isTimed: isOut && !terms.actorId }, firstDay),
    };
    const round = !before || isAsking(row, before) ? { seq, askedAt: tx.now() } : before;
    const keepsReminder =
        round === before && ['state', 'ackDueDay'].every((name) => row[name] === before[name]);
    const remindAt = keepsReminder ? before.remindAt : reminderTimeOf(tx, row, timeZone);
    return { ...row, seq: round.seq, askedAt: round.askedAt, remindAt };
}

async function storeRows(tx, rows) {
    const given = (eb) =>
        Object.fromEntries(Object.keys(rows[0]).map((name) => [name, eb.ref(`excluded.${name}`)]));
    for (const chunk of inChunks(rows))
        await tx.db
            .insertInto('trackedSubjects')
            .values(chunk)
            .onConflict((clash) => clash.column('subjectId').doUpdateSet(given))
            .execute();
}

/** `saveSubject` for many subjects of one company, on the same terms. */
export async function saveSubjects(tx, list, terms = {}) {
    if (list.length === 0) return [];
    await lockRecord(tx, list[0]);
    const stored = await trackedSubjects(
        tx,
        list.map(({ id }) => id),
    );
    const earlier = new Map(stored.map((subject) => [subject.subjectId, subject]));
    const [{ timeZone }, seqs] = [await companyOf(tx, list[0]), await tx.nextSeqs(list.length)];
    const rows = list.map((given, index) =>
        nextRow(tx, given, earlier.get(given.id), terms, { timeZone, seq: seqs[index] }),
    );
    await storeRows(tx, rows);
    await keepVersions(tx, list);

    const changes = [];
    for (const row of rows) {
        const [subject, before] = [await subjectOf(tx, row), earlier.get(row.subjectId)];
        if (before) await dropOutdated(tx, subject);
        await planReminder(tx, subject, before);
        if (!subject.isLive) continue;
        const change = { subject, before: before?.state === 'draft' ? undefined : before };
        changes.push({ ...change, isAsking: subject.seq !== before?.seq });
        await tellAudience(tx, subject, change.before);
        if (change.before) await tellManagers(tx, subject);
    }
    await giveNotices(tx, changes, terms.actorId);
    return rows.map(({ requiresAck, ackVersion, ackDueDay }) => ({ requiresAck, ackVersion, ackDueDay }));
}

/**
 * Call this in the transaction of every change to an announcement or a document, drafts included. It checks and keeps
 * the terms, keeps the version, and asks and tells whoever should be. Resolves to the terms as they now stand.
 *
 * `subject` is `{ subjectType, id, companyId, authorId, employeeId or audienceId, version, title, text?, format?,
 * translations?, fileIds, isOut, startsAt?, isPaused?, isMailed?, isUrgent? }`.
 * `terms` is `{ requiresAck?, ackDueDay?, askAgain?, actorId? }`; an absent one stays.
 */
export const saveSubject = async (tx, subject, terms) => (await saveSubjects(tx, [subject], terms))[0];
