import { UNSENT } from '../../../rules/payslips.js';
import { json } from '../../platform/database/rows.js';

/* An entry is one file of a batch, with what became of it. A batch keeps the count of each state. */

const KEY = ['batchId', 'position'];
const CHANGING = [
    ...['state', 'name', 'fileId', 'sha256', 'employeeId', 'year', 'month', 'reason', 'checked'],
    ...[
        'suggestedEmployeeId',
        'netMinor',
        'suggestedMinor',
        'choice',
        'replacesFileId',
        'label',
        'payslipId',
    ],
];
const COLUMNS = [...KEY, 'companyId', ...CHANGING];

/** The fields of an entry for which HR has chosen neither to replace nor to keep both. */
export const UNCHOSEN = { choice: null, replacesFileId: null, label: null };

export const BY_POSITION = { 'payslipEntries.position': 'number' };

export const entriesOf = (ctx, batch) => ctx.db.selectFrom('payslipEntries').where('batchId', '=', batch.id);

/** It names no batch, or SQLite would walk through all of that batch's entries. */
export const entriesWithFiles = (ctx, fileIds) =>
    ctx.db.selectFrom('payslipEntries').selectAll().where('fileId', 'in', fileIds).execute();

/** The company's files that wait in any batch. */
export const waitingEntries = (ctx, { companyId }) =>
    ctx.db
        .selectFrom('payslipEntries')
        .where('companyId', '=', companyId)
        .where('payslipId', 'is', null)
        .where('fileId', 'is not', null);

export const isUnsent = ({ state }) => UNSENT.includes(state);

/** Takes one from a batch's count for each of `removed`, and adds one for each of `added`. Both hold `{ batchId, state }`. */
export async function recount(tx, removed, added = []) {
    const changes = [...removed.map((one) => [one, -1]), ...added.map((one) => [one, 1])];
    for (const id of new Set(changes.map(([{ batchId }]) => batchId))) {
        const batch = tx.db.selectFrom('payslipBatches').select('counts').where('id', '=', id);
        const { counts } = await batch.executeTakeFirstOrThrow();
        for (const [{ batchId, state }, change] of changes)
            if (batchId === id) counts[state] = (counts[state] ?? 0) + change;
        await tx.db
            .updateTable('payslipBatches')
            .set({ counts: json(counts) })
            .where('id', '=', id)
            .execute();
    }
}

/** Writes entries, in place of what they were `before`. */
export async function saveEntries(tx, before, entries) {
    if (entries.length === 0) return;
    const rows = entries.map((entry) => Object.fromEntries(COLUMNS.map((key) => [key, entry[key] ?? null])));
    const update = (eb) => Object.fromEntries(CHANGING.map((key) => [key, eb.ref(`excluded.${key}`)]));
    await tx.db
        .insertInto('payslipEntries')
        .values(rows)
        .onConflict((clash) => clash.columns(KEY).doUpdateSet(update))
        .execute();
    await recount(tx, before, entries);
}
