import { UNDECIDED } from '../../../rules/batches.js';
import { lookUp } from '../../../rules/wording.js';
import { json } from '../../platform/database/rows.js';

/*
 * An entry is one file of a batch, with what became of it. Its `state` is one of
 * - `unmatched`, `held`, `conflict`: it waits for HR, with a `reason`; held ones also share a `cause`
 * - `ready`: it goes when the batch is published
 * - `saved`: its owner has it, as the subject `subjectId`
 * - `unchanged`: its owner had these bytes already
 * - `replaced`: another took its place. If it had been sent, its file is kept, and returns if that one is recalled
 * - `discarded`, `recalled`
 * `sentFileId` outlasts the file, so that its opens can still be found. A batch keeps the count of each state.
 */

/** The states in which an entry has not reached anyone yet. */
export const UNSENT = ['ready', ...UNDECIDED];

/** The states in which it is known whose it is. */
export const OWNED = ['ready', 'saved', 'conflict'];

const KEY = ['batchId', 'position'];
const CHANGING = [
    ...['state', 'name', 'fileId', 'sha256', 'employeeId', 'suggestedEmployeeId', 'year', 'month', 'label'],
    ...['reason', 'cause', 'heldPage', 'checked', 'isDecided', 'choice', 'replacesFileId'],
    ...['subjectId', 'sentFileId', 'sentAt', 'viewedAt', 'netMinor', 'suggestedMinor', 'tableMinor'],
    'printedPeriod',
];
const COLUMNS = [...KEY, 'companyId', ...CHANGING];

/** The fields of an entry for which HR has chosen neither to replace nor to keep both. */
export const UNCHOSEN = { choice: null, replacesFileId: null, label: null };

/** The fields of an entry that does not wait. */
export const NO_REASON = { reason: null, cause: null, heldPage: null };

/** The fields of an entry whose file is erased: nothing that the file said stays. */
export const ERASED = {
    ...NO_REASON,
    ...UNCHOSEN,
    fileId: null,
    netMinor: null,
    suggestedMinor: null,
    tableMinor: null,
    printedPeriod: null,
};

export const BY_POSITION = { 'batchEntries.position': 'number' };

export const entriesOf = (ctx, batch) =>
    ctx.db.selectFrom('batchEntries').where('batchEntries.batchId', '=', batch.id);

/** It names no batch, or SQLite would walk through all of that batch's entries. */
export const entriesWithFiles = async (ctx, fileIds) =>
    fileIds.length === 0
        ? []
        : ctx.db.selectFrom('batchEntries').selectAll().where('fileId', 'in', fileIds).execute();

/** An entry's file name in a stored phrase, which keeps nothing of a deleted batch. */
export const nameOf = ({ batchId, position }) => lookUp('batchEntry', `${batchId} ${position}`);

export async function entryNames(ctx, ids) {
    const keys = ids.map((id) => id.split(' '));
    const entries = await ctx.db
        .selectFrom('batchEntries')
        .select([...KEY, 'name'])
        .where((eb) =>
            eb.or(keys.map(([batchId, position]) => eb.and({ batchId, position: Number(position) }))),
        )
        .execute();
    return entries.map((entry) => ({ id: nameOf(entry).id, name: entry.name }));
}

export const fileIdsOf = (entries) => entries.map(({ fileId }) => fileId).filter(Boolean);

export const isUnsent = ({ state }) => UNSENT.includes(state);

const talliesOf = ({ state, viewedAt }) => (state === 'saved' && viewedAt ? [state, 'viewed'] : [state]);

/** Takes the `removed` entries from their batches' counts, and adds the `added` ones. */
export async function recount(tx, removed, added = []) {
    const changes = [...removed.map((one) => [one, -1]), ...added.map((one) => [one, 1])];
    for (const id of new Set(changes.map(([{ batchId }]) => batchId))) {
        const batch = tx.db.selectFrom('batches').select('counts').where('id', '=', id);
        const { counts } = await batch.executeTakeFirstOrThrow();
        for (const [entry, change] of changes.filter(([{ batchId }]) => batchId === id))
            for (const tally of talliesOf(entry)) counts[tally] = (counts[tally] ?? 0) + change;
        await tx.db
            .updateTable('batches')
            .set({ counts: json(counts) })
            .where('id', '=', id)
            .execute();
    }
}

const rowOf = (entry) => ({
    ...Object.fromEntries(COLUMNS.map((key) => [key, entry[key] ?? null])),
    reason: json(entry.reason) ?? null,
    printedPeriod: json(entry.printedPeriod) ?? null,
    isDecided: Boolean(entry.isDecided),
});

/** Writes entries, in place of what they were `before`. */
export async function saveEntries(tx, before, entries) {
    if (entries.length === 0) return;
    const update = (eb) => Object.fromEntries(CHANGING.map((key) => [key, eb.ref(`excluded.${key}`)]));
    await tx.db
        .insertInto('batchEntries')
        .values(entries.map(rowOf))
        .onConflict((clash) => clash.columns(KEY).doUpdateSet(update))
        .execute();
    await recount(tx, before, entries);
}

/** Saves the same fields, or those that `fields(entry)` gives, on each of these entries. */
export const changeEntries = (tx, entries, fields) =>
    saveEntries(
        tx,
        entries,
        entries.map((entry) => ({ ...entry, ...(typeof fields === 'function' ? fields(entry) : fields) })),
    );
