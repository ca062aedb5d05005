import { sql } from 'kysely';
import { receiptUnder } from '../../../rules/reach.js';
import { conflict, found, invalid } from '../../platform/errors.js';
import { markRead } from '../notices/index.js';
import { findReadable } from './access.js';
import { tellManagers, tellReader } from './events.js';
import { runHooks } from './hooks.js';
import { appendLines, factsOf } from './record.js';
import { lockRecord, subjectOf } from './subjects.js';
import { say } from './wording.js';

/* A receipt is where one person stands with one subject now. The record has each step that led there. */

// Seeing a post says nothing of the comments under it, so their notices stay unread.
const KINDS_ANSWERED_BY_SEEING = ['announcement', 'urgent', 'document', 'reminder'];

/**
 * Adds a person's `seenAt`, `acknowledgedAt` and `acknowledgedVersion` to a query over `table`.
 * These are subqueries because a join makes PostgreSQL scan a paged table.
 * Rows for which `isTracked` is false have no receipt, and are not looked up.
 */
export const withReceipt =
    (table, personId, isTracked = sql`true`) =>
    (query) =>
        query.select(({ selectFrom }) => {
            const own = selectFrom('receipts')
                .whereRef('receipts.subjectId', '=', `${table}.id`)
                .where('receipts.employeeId', '=', personId);
            const current = own
                .innerJoin('trackedSubjects', 'trackedSubjects.subjectId', 'receipts.subjectId')
                .whereRef('receipts.acknowledgedVersion', '>=', 'trackedSubjects.ackVersion');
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
    const fields = await change(before ?? { seenVersion: 0 });
    const after = { ...key, ...before, ...fields };
    const receipt = { subjectType, subjectId, ...receiptUnder(subject, after) };
    if (!fields) return receipt;
    await tx.db
        .insertInto('receipts')
        .values(after)
        .onConflict((clash) => clash.columns(Object.keys(key)).doUpdateSet(fields))
        .execute();
    tellReader(tx, viewer, receipt);
    await tellManagers(tx, await subjectOf(tx, subject));
    return receipt;
}

/** `seenAt` is the first sight since HR last asked. */
const seeing = (tx, { ackVersion }, version, { seenAt, seenVersion }) =>
    version > seenVersion
        ? { seenAt: seenVersion >= ackVersion ? seenAt : tx.now(), seenVersion: version }
        : null;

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
            const subject = await findReadable(tx, viewer, id);
            if (subject?.state !== 'live') continue;
            const shown = Math.min(version, subject.version);
            receipts.push(await amendReceipt(tx, viewer, subject, (old) => seeing(tx, subject, shown, old)));
            if (shown >= subject.ackVersion) upToDate.push(subject);
        }
        await readNotices(tx, viewer, upToDate);
        return receipts;
    });

function checkConfirmable(subject, version) {
    if (!subject.requiresAck || subject.state !== 'live') throw invalid(say.notAsked());
    if (version > subject.version) throw invalid(say.noVersion());
    if (version < subject.ackVersion) throw conflict(say.outdated(), 'version_outdated');
}

/** A subject that the viewer may confirm in this version, held against changes until the transaction ends. */
export async function lockConfirmable(tx, viewer, { subjectType, subjectId, version }) {
    await tx.lock(`receipts:${viewer.id}`);
    await lockRecord(tx, viewer);
    const subject = await findReadable(tx, viewer, subjectId);
    found(subject?.subjectType === subjectType, say.gone({ subjectType }));
    checkConfirmable(subject, version);
    return subject;
}

/** Counts the viewer as having confirmed, with a line of `kind` unless they already had. Resolves to `{ receipt, isNew }`. */
export async function confirm(tx, viewer, subject, { version, kind = 'confirmed', details }) {
    await readNotices(tx, viewer, [subject]);
    let isNew = false;
    const receipt = await amendReceipt(tx, viewer, subject, async (old) => {
        isNew = version > (old.acknowledgedVersion ?? 0);
        if (!isNew) return null;
        const facts = await factsOf(tx, subject, version);
        await appendLines(tx, [{ ...facts, kind, employeeId: viewer.id, details }]);
        return {
            ...seeing(tx, subject, version, old),
            acknowledgedAt: facts.confirmedAt,
            acknowledgedVersion: version,
        };
    });
    return { receipt, isNew };
}

export async function acknowledge(ctx, viewer, subjectType, subjectId, body) {
    const { version } = body;
    const outcome = await ctx.transaction(async (tx) => {
        const subject = await lockConfirmable(tx, viewer, { subjectType, subjectId, version });
        const { refusal, ...details } = await runHooks(tx, 'check', { viewer, subject, body });
        if (refusal) return { refusal };
        const { receipt, isNew } = await confirm(tx, viewer, subject, { version, details });
        await runHooks(tx, 'saved', { viewer, subject, body, isNew });
        return { receipt };
    });
    if (outcome.refusal) throw outcome.refusal;
    return outcome.receipt;
}
