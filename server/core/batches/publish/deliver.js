import { randomUUID } from 'node:crypto';
import { deleteFiles } from '../../files/index.js';
import { isLimited } from '../access.js';
import { ERASED, changeEntries, entriesWithFiles, fileIdsOf, saveEntries } from '../entries.js';
import { findConflicts } from '../review/conflicts.js';
import { idsInScope } from '../store.js';
import { causes, reasons } from '../wording.js';

const isReady = ({ state }) => state === 'ready';

/** People may have moved since the batch was checked. */
async function holdOutsiders(tx, sender, kind, entries) {
    if (!isLimited(sender, kind)) return entries;
    const inside = await idsInScope(
        tx,
        sender,
        kind,
        entries.map(({ employeeId }) => employeeId),
    );
    const held = { state: 'held', reason: reasons.outsideScope(), cause: causes.outsideScope().code };
    return entries.map((entry) =>
        isReady(entry) && !inside.has(entry.employeeId) ? { ...entry, ...held } : entry,
    );
}

async function deliver(tx, sender, batch, entries) {
    if (entries.length === 0) return;
    const replaced = await entriesWithFiles(tx, fileIdsOf(entries.flatMap(({ replaces }) => replaces ?? [])));
    await changeEntries(tx, replaced, { state: 'replaced' });
    for (const entry of entries) {
        const subjectId = entry.replaces?.subjectId ?? randomUUID();
        Object.assign(entry, { state: 'saved', subjectId, sentFileId: entry.fileId, sentAt: tx.now() });
    }
    await batch.kind.deliver(tx, sender, batch, entries);
}

/**
 * Saves entries in place of what they were `before`, after comparing them with what their owners have. In a
 * published batch those that are ready reach their owners. No two of them may replace the same thing.
 */
export async function saveAndDeliver(tx, sender, batch, before, entries) {
    const allowed = await holdOutsiders(tx, sender, batch.kind, entries);
    const compared = (await findConflicts(tx, batch, allowed)).map((entry) => ({ ...entry }));
    const ousted = compared.map(({ replaces }) => replaces).filter((rival) => rival && !rival.isSent);
    const all = [...compared, ...ousted.map((entry) => ({ ...entry, state: 'replaced', isDecided: true }))];
    if (batch.state === 'published') await deliver(tx, sender, batch, compared.filter(isReady));

    const spent = all.filter(({ state }) => ['unchanged', 'discarded', 'replaced'].includes(state));
    // An upload stays until the batch is complete, so that an interrupted call can be made again.
    await deleteFiles(tx, fileIdsOf(spent.filter(({ isUpload }) => !isUpload)));
    for (const entry of spent)
        Object.assign(
            entry,
            entry.state === 'unchanged' ? { fileId: null } : { ...ERASED, reason: entry.reason },
        );
    await saveEntries(tx, [...before, ...ousted], all);
    return all;
}
