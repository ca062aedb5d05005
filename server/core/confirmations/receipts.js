import { sql } from 'kysely';
import { receiptUnder } from '../../../rules/reach.js';
import { conflict, invalid } from '../../platform/errors.js';
import { markRead } from '../notices/index.js';
import { findSubject, subjectFor } from './access.js';
import { tellHr, tellReader } from './events.js';

// Seeing a post says nothing of the comments under it, so their notices stay unread.
const KINDS_ANSWERED_BY_SEEING = ['announcement', 'document', 'reminder'];

/**
 * Adds the viewer's `seenAt`, `acknowledgedAt` and `acknowledgedVersion` to a query over `table`.
 * These are subqueries because a join makes PostgreSQL scan a paged table.
 * Rows for which `isTracked` is false have no receipt, and are not looked up.
 */
export const withReceipt =
    (table, viewerId, isTracked = sql`true`) =>
    (query) =>
        query.select(({ selectFrom }) => {
            const own = selectFrom('receipts')
                .whereRef('receipts.subjectId', '=', `${table}.id`)
                .where('receipts.employeeId', '=', viewerId);
            const current = own.whereRef('receipts.acknowledgedVersion', '>=', `${table}.ackVersion`);
            const read = (receipt, name) =>
                sql`case when ${isTracked} then ${receipt.select(`receipts.${name}`)} end`.as(name);
            return [read(own, 'seenAt'), read(own, 'acknowledgedVersion'), read(current, 'acknowledgedAt')];
        });

/** Applies `change(receipt)`, which gives the fields to set or nothing, and returns the receipt as its owner reads it. */
async function amendReceipt(tx, viewer, subject, change) {
    const { subjectType, subjectId } = subject;
    const key = { subjectId, employeeId: viewer.id };
    const before = await tx.db
        .selectFrom('receipts')
        .selectAll()
        .where((eb) => eb.and(key))
        .executeTakeFirst();
    const fields = change(before ?? { seenVersion: 0 });
    const after = { ...key, ...before, ...fields };
    const receipt = { subjectType, subjectId, ...receiptUnder(subject, after) };
    if (!fields) return receipt;
    await tx.db
        .insertInto('receipts')
        .values(after)
        .onConflict((clash) => clash.columns(Object.keys(key)).doUpdateSet(fields))
        .execute();
    tellReader(tx, viewer, receipt);
    tellHr(tx, subject);
    return receipt;
}

const seeing = (tx, version, { seenAt = tx.now(), seenVersion }) =>
    version > seenVersion ? { seenAt, seenVersion: version } : null;

const readNotices = (tx, viewer, subjects) =>
    subjects.length > 0 &&
    markRead(tx, viewer, {
        subjectIds: subjects.map(({ subjectId }) => subjectId),
        kinds: KINDS_ANSWERED_BY_SEEING,
    });

/** Records that these `{ id, version? }` were on the viewer's screen. What is gone, or not theirs to see, is passed over. */
export const recordSeen = (ctx, viewer, sightings) =>
    ctx.transaction(async (tx) => {
        await tx.lock(`receipts:${viewer.id}`);
        const [receipts, upToDate] = [[], []];
        for (const { id, version = Infinity } of sightings) {
            const subject = await findSubject(tx, viewer, id);
            if (!subject?.isLive) continue;
            const shown = Math.min(version, subject.version);
            receipts.push(await amendReceipt(tx, viewer, subject, (old) => seeing(tx, shown, old)));
            if (shown >= subject.ackVersion) upToDate.push(subject);
        }
        await readNotices(tx, viewer, upToDate);
        return receipts;
    });

function checkConfirmable(subject, version) {
    if (!subject.requiresAck || !subject.isLive) throw invalid('This does not need confirming.');
    if (version > subject.version) throw invalid('That version does not exist.');
    if (version < subject.ackVersion)
        throw conflict('This has changed. Read the new version and confirm again.', 'version_outdated');
}

export const acknowledge = (ctx, viewer, subjectType, id, { version }) =>
    ctx.transaction(async (tx) => {
        await tx.lock(`receipts:${viewer.id}`);
        const subject = await subjectFor(tx, viewer, subjectType, id);
        checkConfirmable(subject, version);
        await readNotices(tx, viewer, [subject]);
        const confirmation = { acknowledgedAt: tx.now(), acknowledgedVersion: version };
        return amendReceipt(tx, viewer, subject, (old) =>
            version > (old.acknowledgedVersion ?? 0)
                ? { ...seeing(tx, version, old), ...confirmation }
                : null,
        );
    });
