import { inChunks } from '../../../platform/database/rows.js';
import { deleteFiles, moveFiles, storeFiles } from '../../files/index.js';
import { entriesOf, fileIdsOf, isUnsent } from '../entries.js';
import { saveAndDeliver } from '../publish/deliver.js';
import { deleteUnclaimed } from '../sources.js';
import { WRITES_A_STEP } from '../store.js';
import { reasons } from '../wording.js';
import { asUnchanged } from './conflicts.js';
import { takeOverResent } from './resent.js';

const FILES_A_STORE = 2 * WRITES_A_STEP;

/** Notices uploads that have been sent already, as when a call is made again, or that have gone. */
export async function recognise(ctx, { kind }, entries) {
    const ids = fileIdsOf(entries);
    if (ids.length === 0) return entries;
    const files = await ctx.db
        .selectFrom('files')
        .leftJoin('batchEntries as entry', 'entry.fileId', 'files.id')
        .select(['files.id as fileId', 'subjectType', 'entry.subjectId', 'state', 'netMinor'])
        .select(['entry.name', 'employeeId', 'year', 'month', 'checked'])
        .where('files.id', 'in', ids)
        .execute();
    const byId = new Map(files.map((file) => [file.fileId, file]));
    return entries.map((entry) => {
        const file = byId.get(entry.fileId);
        const isFree = file && (!file.subjectType || (file.subjectType === kind.type && isUnsent(file)));
        if (!entry.fileId || isFree) return entry;
        if (file?.state !== 'saved')
            return { ...entry, state: 'unmatched', reason: reasons.removed(), fileId: null };
        const { name, employeeId, year, month, checked } = file;
        return { ...asUnchanged(kind, entry, file), name, employeeId, year, month, checked, fileId: null };
    });
}

/** Gives the entries that came out of a ZIP or a combined PDF stored files of their own. */
async function withStoredFiles(ctx, viewer, entries) {
    const parts = entries.filter(({ path }) => path);
    const stored = await storeFiles(ctx, viewer, parts);
    const ids = new Map(parts.map((entry, at) => [entry, stored[at].id]));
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
    let [storing, unused] = [store(first), []];
    try {
        for (const next of [...rest, []]) {
            const [{ value, reason }] = await storing;
            if (reason) throw reason;
            [storing, unused] = [store(next), value];
            yield* inChunks(value, WRITES_A_STEP);
            unused = [];
        }
    } finally {
        // Where the batch stops early, the parts that it did not take must not linger as uploads.
        const [{ value: ahead = [] }] = await storing;
        const parts = fileIdsOf([...unused, ...ahead].filter(({ isUpload }) => !isUpload));
        if (parts.length > 0) await ctx.transaction((tx) => deleteUnclaimed(tx, parts));
    }
}

/** Adds checked entries to a batch. Those that an earlier try added are left as they are. */
export async function addEntries(tx, sender, batch, entries) {
    const added = await entriesOf(tx, batch)
        .select('position')
        .where('position', '>=', entries[0].position)
        .where('position', '<=', entries.at(-1).position)
        .execute();
    const isAdded = (entry) => added.some(({ position }) => position === entry.position);
    await deleteFiles(tx, fileIdsOf(entries.filter((entry) => isAdded(entry) && !entry.isUpload)));

    const fresh = await recognise(
        tx,
        batch,
        entries.filter((entry) => !isAdded(entry)),
    );
    const saved = await saveAndDeliver(tx, sender, batch, [], await takeOverResent(tx, sender, batch, fresh));
    const subject = { subjectType: batch.type, subjectId: batch.id };
    await moveFiles(
        tx,
        fileIdsOf(saved.filter(isUnsent)).map((id) => ({ id, ...subject })),
    );
}
