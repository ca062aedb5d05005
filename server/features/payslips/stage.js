import { inChunks } from '../../platform/database/rows.js';
import { deleteFiles, moveFile, storeFiles } from '../../core/files/index.js';
import { advance } from './advance.js';
import { openBatch } from './batchQueries.js';
import { entriesOf, isUnsent, recount, waitingEntries } from './entries.js';
import { batchChanged } from './events.js';
import { WRITES_A_STEP, payrollStep } from './steps.js';

const FILES_A_STORE = 4 * WRITES_A_STEP;

export const OWN_SUBJECTS = ['payslip', 'payslipBatch'];

const fileIdsOf = (entries) => entries.map(({ fileId }) => fileId).filter(Boolean);

/** Notices uploads that are a payslip's file already, as when a batch is sent again, or that have gone. */
export async function recognise(ctx, entries) {
    const ids = fileIdsOf(entries);
    if (ids.length === 0) return entries;
    const files = await ctx.db
        .selectFrom('files')
        .leftJoin('payslipEntries as entry', 'entry.fileId', 'files.id')
        .select(['files.id', 'entry.name', 'employeeId', 'year', 'month', 'checked', 'payslipId'])
        .where('files.id', 'in', ids)
        .where((eb) => eb('subjectType', 'is', null).or('subjectType', 'in', OWN_SUBJECTS))
        .execute();
    const byId = new Map(files.map(({ id, ...sent }) => [id, sent]));
    return entries.map((entry) => {
        const sent = byId.get(entry.fileId);
        if (!entry.fileId || (sent && !sent.payslipId)) return entry;
        const outcome = sent
            ? { ...sent, state: 'unchanged', reason: null }
            : { state: 'unmatched', reason: 'This file was removed while the batch ran. Upload it again.' };
        return { ...entry, ...outcome, fileId: null };
    });
}

async function dropIfEmpty(tx, batch) {
    if (await entriesOf(tx, batch).select('position').limit(1).executeTakeFirst()) return;
    await tx.db.deleteFrom('payslipSpareAmounts').where('batchId', '=', batch.id).execute();
    await tx.db
        .deleteFrom('payslipBatches')
        .where('id', '=', batch.id)
        .where('isComplete', '=', true)
        .execute();
}

/** A file that waits in an earlier batch and is sent again waits in the new one alone. */
async function supersede(tx, batch, entries) {
    const hashes = entries.map(({ sha256 }) => sha256).filter(Boolean);
    if (hashes.length === 0) return;
    const waiting = await waitingEntries(tx, batch).selectAll().where('sha256', 'in', hashes).execute();
    const stale = waiting.filter(
        (old) =>
            old.batchId !== batch.id &&
            entries.some(({ name, sha256 }) => name === old.name && sha256 === old.sha256),
    );
    if (stale.length === 0) return;
    const reused = new Set(fileIdsOf(entries));
    for (const id of fileIdsOf(stale).filter((one) => reused.has(one)))
        await moveFile(tx, id, { subjectType: null, subjectId: null });
    await deleteFiles(
        tx,
        fileIdsOf(stale).filter((id) => !reused.has(id)),
    );
    await tx.db.deleteFrom('payslipEntries').where('fileId', 'in', fileIdsOf(stale)).execute();
    await recount(tx, stale);
    for (const id of new Set(stale.map(({ batchId }) => batchId))) {
        await dropIfEmpty(tx, { id });
        batchChanged(tx, { ...batch, id });
    }
}

/** Gives the entries that came out of a ZIP or a combined PDF stored files of their own. */
async function withStoredFiles(ctx, viewer, entries) {
    const loose = entries.filter(({ path }) => path);
    const stored = await storeFiles(ctx, viewer, loose);
    const ids = new Map(loose.map((entry, at) => [entry, stored[at].id]));
    return entries.map((entry) => ({
        ...entry,
        fileId: ids.get(entry) ?? entry.fileId,
        isUpload: !entry.path,
    }));
}

/** The entries with their files, a step's worth at a time. The next files go to disk meanwhile. */
export async function* storedInSteps(ctx, viewer, entries) {
    const store = (some) => Promise.allSettled([withStoredFiles(ctx, viewer, some)]);
    const [first, ...rest] = inChunks(entries, FILES_A_STORE);
    let storing = store(first);
    try {
        for (const next of [...rest, []]) {
            const [{ value, reason }] = await storing;
            if (reason) throw reason;
            storing = store(next);
            yield* inChunks(value, WRITES_A_STEP);
        }
    } finally {
        await storing;
    }
}

/** Adds checked entries to a batch, in one transaction. Those that an earlier try added are left as they are. */
export const stage = (ctx, viewer, batchId, entries) =>
    payrollStep(ctx, viewer, async (tx) => {
        const batch = await openBatch(tx, viewer, batchId);
        const done = await entriesOf(tx, batch)
            .select('position')
            .where(
                'position',
                'in',
                entries.map(({ position }) => position),
            )
            .execute();
        const isDone = (entry) => done.some(({ position }) => position === entry.position);
        await deleteFiles(tx, fileIdsOf(entries.filter((entry) => isDone(entry) && !entry.isUpload)));

        const fresh = await recognise(
            tx,
            entries.filter((entry) => !isDone(entry)),
        );
        await supersede(tx, batch, fresh);
        const waiting = (await advance(tx, batch, [], fresh)).filter(isUnsent);
        for (const id of fileIdsOf(waiting))
            await moveFile(tx, id, { subjectType: 'payslipBatch', subjectId: batchId });
    });
