import { UNPUBLISHED } from '../../../../rules/batches.js';
import { hasAny } from '../../../platform/database/rows.js';
import { conflict, forbidden } from '../../../platform/errors.js';
import { deleteFiles } from '../../files/index.js';
import { withdrawNotices } from '../../notices/index.js';
import { entryVisibleTo, isLimited } from '../access.js';
import { ERASED, UNSENT, changeEntries, entriesOf, fileIdsOf, saveEntries } from '../entries.js';
import { batchChanged } from '../events.js';
import { eraseSources } from '../sources.js';
import {
    WRITES_A_STEP,
    auditBatch,
    batchById,
    batchTransaction,
    storedBatch,
    updateBatch,
} from '../store.js';
import { say } from '../wording.js';
import { cancelSending } from './sending.js';

async function erase(tx, entries, fields) {
    await deleteFiles(tx, fileIdsOf(entries));
    await changeEntries(tx, entries, { ...ERASED, ...fields });
}

/** What these entries had replaced and can return, by file id. One that no batch sent has only its `fileId`. */
async function earlierOf(tx, entries) {
    const ids = entries.map(({ replacesFileId }) => replacesFileId).filter(Boolean);
    if (ids.length === 0) return new Map();
    const kept = await tx.db
        .selectFrom('files')
        .leftJoin('batchEntries', 'batchEntries.fileId', 'files.id')
        .leftJoin('batches', 'batches.id', 'batchEntries.batchId')
        .selectAll('batchEntries')
        .select(['files.id as keptId', 'batches.state as batchState'])
        .where('files.id', 'in', ids)
        .execute();
    return new Map(
        kept
            .filter(
                ({ batchId, state, batchState }) =>
                    !batchId || (state === 'replaced' && batchState === 'published'),
            )
            .map((entry) => [entry.keptId, { ...entry, fileId: entry.keptId }]),
    );
}

/** Takes sent entries back and erases their files. What they had replaced returns. */
export async function recallEntries(tx, actor, kind, entries) {
    const earlier = await earlierOf(tx, entries);
    const recalled = entries.map((entry) => ({ ...entry, earlier: earlier.get(entry.replacesFileId) }));
    await kind.withdraw(tx, actor, recalled);
    await erase(tx, entries, { state: 'recalled' });
    const returned = recalled.map((entry) => entry.earlier).filter((entry) => entry?.batchId);
    await saveEntries(
        tx,
        returned,
        returned.map((entry) => ({ ...entry, state: 'saved' })),
    );
}

/** Erases files that were kept for their return. Whatever replaced one now stands on what that one had replaced. */
async function eraseReplaced(tx, entries) {
    for (const { fileId } of entries.filter(({ replacesFileId }) => replacesFileId)) {
        const below = tx.db.selectFrom('batchEntries').select('replacesFileId').where('fileId', '=', fileId);
        await tx.db
            .updateTable('batchEntries')
            .set({ replacesFileId: below })
            .where('replacesFileId', '=', fileId)
            .execute();
    }
    await erase(tx, entries);
}

// In this order, so that no file of the batch returns in place of another.
const CLOSING = [
    [['replaced'], (tx, batch, entries) => eraseReplaced(tx, entries)],
    [
        ['saved'],
        (tx, { kind, companyId, senderId }, entries) =>
            recallEntries(tx, { id: senderId, companyId }, kind, entries),
    ],
    [UNSENT, (tx, batch, entries) => erase(tx, entries, { state: 'discarded' })],
];

/** Removes a batch that has no files left. */
export async function dropBatch(tx, batch) {
    await batch.kind.forget?.(tx, batch);
    await cancelSending(tx, batch);
    await withdrawNotices(tx, batch.companyId, [batch.id]);
    await tx.db.deleteFrom('batchEntries').where('batchId', '=', batch.id).execute();
    await tx.db.deleteFrom('batches').where('id', '=', batch.id).execute();
}

/** Erases some of a closed batch's files, and says whether there may be more. */
async function closeSome(tx, ref) {
    const batch = await storedBatch(tx, ref);
    if (!['recalled', 'deleted'].includes(batch?.state)) return false;
    for (const [states, close] of CLOSING) {
        const some = entriesOf(tx, batch)
            .selectAll()
            .where('state', 'in', states)
            .where('fileId', 'is not', null);
        const entries = await some.limit(WRITES_A_STEP).execute();
        if (entries.length === 0) continue;
        await close(tx, batch, entries);
        return true;
    }
    if (batch.state === 'deleted') await dropBatch(tx, batch);
    else {
        await tx.db.updateTable('batchEntries').set(ERASED).where('batchId', '=', batch.id).execute();
        await batch.kind.forget?.(tx, batch);
    }
    batchChanged(tx, batch);
    return false;
}

/** The job. */
export const finishClosing =
    (kind) =>
    async (ctx, { id, companyId }) => {
        while (await batchTransaction(ctx, { companyId }, (tx) => closeSome(tx, { kind, id })));
    };

/** Access to all that the batch sent ends with the first commit. The rest finishes by itself after a restart. */
async function close(ctx, viewer, ref, state, check) {
    const job = { id: ref.id, companyId: viewer.companyId };
    await batchTransaction(ctx, viewer, async (tx) => {
        const batch = await batchById(tx, viewer, ref);
        await check(tx, batch);
        await updateBatch(tx, batch, { state, senderId: viewer.id, publishAt: null });
        await batch.kind.endAccess(tx, batch);
        await cancelSending(tx, batch);
        await eraseSources(tx, batch);
        await tx.enqueue(`${batch.kind.type}.close`, job, { key: `batch.close:${batch.id}` });
        batchChanged(tx, batch);
    });
    await finishClosing(ref.kind)(ctx, job);
}

const reachesOutsiders = (tx, viewer, batch) =>
    isLimited(viewer, batch.kind) &&
    hasAny(
        entriesOf(tx, batch)
            .where('state', '=', 'saved')
            .where((eb) => eb.not(entryVisibleTo(viewer, batch.kind)(eb))),
    );

export const recallBatch = (ctx, viewer, ref) =>
    close(ctx, viewer, ref, 'recalled', async (tx, batch) => {
        if (await reachesOutsiders(tx, viewer, batch)) throw forbidden(say.pastScope());
        if (batch.state !== 'recalled') await auditBatch(tx, viewer, 'recalled', batch);
    });

/** Removes a batch that has reached no one, with its files. */
export const deleteDraft = (ctx, viewer, ref) =>
    close(ctx, viewer, ref, 'deleted', (tx, { state }) => {
        if (!UNPUBLISHED.includes(state)) throw conflict(say.isPublished());
    });
