import { UNPUBLISHED } from '../../../../rules/batches.js';
import { hasAny } from '../../../platform/database/rows.js';
import { deleteFiles, moveFiles } from '../../files/index.js';
import { batchVisibleTo, entryVisibleTo } from '../access.js';
import { entriesOf, fileIdsOf, recount } from '../entries.js';
import { batchChanged } from '../events.js';
import { dropBatch } from '../publish/recall.js';
import { storedBatch } from '../store.js';
import { periodOf } from '../wording.js';

const DECIDED_FIELDS = [
    ...['state', 'employeeId', 'suggestedEmployeeId', 'reason', 'cause', 'checked', 'isDecided'],
    ...['choice', 'replacesFileId', 'label'],
];

const keyOf = ({ name, sha256 }) => `${sha256} ${name}`;

/** The same files in other batches, where they still wait or where HR has dropped them from a draft. */
async function earlierTries(tx, sender, batch, entries) {
    const hashes = entries.map(({ sha256 }) => sha256).filter(Boolean);
    if (hashes.length === 0) return [];
    const unsent = await tx.db
        .selectFrom('batchEntries')
        .selectAll()
        .select((eb) =>
            eb
                .selectFrom('batches')
                .select('batches.state')
                .whereRef('batches.id', '=', 'batchEntries.batchId')
                .where(batchVisibleTo(batch.kind)(tx, sender))
                .as('batchState'),
        )
        .where('companyId', '=', batch.companyId)
        .where('subjectId', 'is', null)
        .where('sha256', 'in', hashes)
        .where(entryVisibleTo(sender, batch.kind))
        .execute();
    const keys = new Set(entries.map(keyOf));
    const isOpen = ({ batchState, fileId }) =>
        UNPUBLISHED.includes(batchState) || (batchState === 'published' && fileId);
    return unsent.filter((old) => old.batchId !== batch.id && keys.has(keyOf(old)) && isOpen(old));
}

/** A month that HR has chosen anew counts for more than one that they had set on the file. */
function withDecision(entry, old, { kind, details }, oldBatch) {
    const keepsOwner = old.isDecided || old.employeeId === entry.employeeId;
    const inherited = { ...entry, ...(keepsOwner && kind.asResent?.(entry, old)) };
    if (!old.isDecided) return inherited;
    for (const field of DECIDED_FIELDS) inherited[field] = old[field];
    const isNewMonth =
        entry.year && periodOf(details.period ?? {}) !== periodOf(oldBatch.details.period ?? {});
    if (!isNewMonth) Object.assign(inherited, { year: old.year, month: old.month });
    // Its rivals are looked for again.
    if (old.state === 'conflict') return { ...inherited, state: 'ready', reason: null };
    return old.fileId ? inherited : { ...inherited, state: 'discarded' };
}

/** A file that is sent again waits in the new batch alone, and keeps what HR had decided about it. */
export async function takeOverResent(tx, sender, batch, entries) {
    const stale = await earlierTries(tx, sender, batch, entries);
    if (stale.length === 0) return entries;
    const reused = new Set(fileIdsOf(entries));
    const [kept, dropped] = [true, false].map((is) => fileIdsOf(stale).filter((id) => reused.has(id) === is));
    await moveFiles(
        tx,
        kept.map((id) => ({ id, subjectType: null, subjectId: null })),
    );
    await deleteFiles(tx, dropped);
    await recount(tx, stale);

    const oldBatches = new Map();
    for (const id of new Set(stale.map(({ batchId }) => batchId))) {
        const old = await storedBatch(tx, { kind: batch.kind, id });
        const positions = stale.filter(({ batchId }) => batchId === id).map(({ position }) => position);
        await tx.db
            .deleteFrom('batchEntries')
            .where('batchId', '=', id)
            .where('position', 'in', positions)
            .execute();
        // Files that could not be used are listed again by the new batch.
        const rest = entriesOf(tx, old).where('sha256', 'is not', null);
        if (old.isComplete && !(await hasAny(rest))) await dropBatch(tx, old);
        batchChanged(tx, old);
        oldBatches.set(id, old);
    }
    const byKey = new Map(stale.map((old) => [keyOf(old), old]));
    return entries.map((entry) => {
        const old = entry.fileId && byKey.get(keyOf(entry));
        return old ? withDecision(entry, old, batch, oldBatches.get(old.batchId)) : entry;
    });
}
