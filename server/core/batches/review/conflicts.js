import { UNPUBLISHED } from '../../../../rules/batches.js';
import { NO_REASON, UNCHOSEN, entriesOf } from '../entries.js';
import { monthOf, periodOf, reasons } from '../wording.js';

/* An entry's rivals are what else has its slot: things that were sent (`isSent`), and the batch's ready entries. */

const slotOf = (one) => `${one.employeeId} ${periodOf(one)}`;
const isDraft = ({ state }) => UNPUBLISHED.includes(state);

async function rivalsOf(ctx, batch, entries) {
    const rivals = new Map(entries.map((entry) => [slotOf(entry), []]));
    if (entries.length === 0) return rivals;
    const positions = new Set(entries.map(({ position }) => position));
    const keys = batch.kind.isMonthly ? ['employeeId', 'year', 'month'] : ['employeeId'];
    const valuesOf = (key) => [...new Set(entries.map((entry) => entry[key]))];
    const sameSlots = (eb) => eb.and(keys.map((key) => eb(key, 'in', valuesOf(key))));
    const sent = await ctx.db
        .selectFrom(batch.kind.sentLike(ctx, batch))
        .selectAll()
        .where(sameSlots)
        .execute();
    const others = await entriesOf(ctx, batch).selectAll().where(sameSlots).execute();
    for (const other of others)
        if (other.state === 'ready' && !positions.has(other.position)) rivals.get(slotOf(other))?.push(other);
    for (const one of sent.sort((first, second) => first.seq - second.seq))
        rivals.get(slotOf(one))?.push({ ...one, isSent: true });
    return rivals;
}

/** The rivals that can give way. A sent one that a ready file is to replace counts as that file. */
const replaceable = (rivals, batch) =>
    rivals.filter(({ isSent, fileId }) =>
        isSent ? !rivals.some(({ replacesFileId }) => replacesFileId === fileId) : isDraft(batch),
    );

/** The one that HR named; failing that the only one, or the one with no label. */
function meantBy({ replacesFileId }, rivals) {
    if (replacesFileId) return rivals.find(({ fileId }) => fileId === replacesFileId);
    const fitting = rivals.length === 1 ? rivals : rivals.filter(({ label }) => label === null);
    return fitting.length === 1 ? fitting[0] : undefined;
}

const inConflict = (entry, reason, params) => ({
    ...entry,
    ...UNCHOSEN,
    state: 'conflict',
    reason: reason({ period: monthOf(entry), ...params }),
});

function replacing(entry, rivals) {
    const replaces = meantBy(entry, rivals);
    if (!replaces)
        return inConflict(entry, entry.replacesFileId ? reasons.rivalChanged : reasons.severalSent);
    // In place of another file of the draft, it does whatever that file was to do.
    const { choice, replacesFileId } = replaces.isSent
        ? { ...entry, replacesFileId: replaces.fileId }
        : replaces;
    return { ...entry, replaces, choice, replacesFileId, label: entry.label ?? replaces.label };
}

/** An entry whose bytes its owner has already, as `sent`. */
export const asUnchanged = (kind, entry, sent) => ({
    ...entry,
    ...NO_REASON,
    ...kind.asUnchanged?.(entry, sent),
    state: 'unchanged',
    subjectId: sent.subjectId ?? null,
    sentFileId: sent.fileId,
});

function compare(entry, rivals, batch) {
    const twin = rivals.find(({ sha256 }) => sha256 === entry.sha256);
    if (twin && (twin.isSent || entry.state === 'ready')) {
        return !twin.isSent && isDraft(batch)
            ? { ...entry, state: 'discarded', reason: reasons.repeat({ name: twin.name }) }
            : asUnchanged(batch.kind, entry, twin);
    }
    if (entry.state !== 'ready' || rivals.length === 0 || entry.choice === 'keepBoth') return entry;
    if (entry.choice === 'replace') return replacing(entry, replaceable(rivals, batch));
    return rivals[0].isSent || !isDraft(batch)
        ? inConflict(entry, reasons.oneSent)
        : inConflict(entry, reasons.oneInBatch, { name: rivals[0].name });
}

/** Gives each entry its `rivals`: for a conflict, what it could replace. */
export async function withRivals(ctx, batch, entries) {
    const isConflict = ({ state }) => state === 'conflict';
    const rivals = await rivalsOf(ctx, batch, entries.filter(isConflict));
    for (const entry of entries) {
        const own = isConflict(entry) ? replaceable(rivals.get(slotOf(entry)), batch) : [];
        entry.rivals = own.map(({ fileId, label, name = null }) => ({ fileId, label, name }));
    }
    return entries;
}

/**
 * Compares entries with what their owners already have. One whose bytes are there is `unchanged`, and a second
 * one for a slot is a `conflict` until HR has chosen. Where HR chose to replace, `replaces` is the rival that gives
 * way. `earlier` carries a dry run's entries from step to step.
 */
export async function findConflicts(ctx, batch, entries, earlier = new Map()) {
    const isPlaced = ({ state, employeeId, year }) =>
        ['ready', 'held'].includes(state) && employeeId && (year || !batch.kind.isMonthly);
    const rivals = await rivalsOf(ctx, batch, entries.filter(isPlaced));
    return entries.map((entry) => {
        if (!isPlaced(entry)) return entry;
        const slot = slotOf(entry);
        const before = earlier.get(slot) ?? [];
        // The review has settled how a draft's files stand to each other.
        const counts = (rival) => !entry.isReviewed || rival.batchId !== batch.id;
        const compared = compare(entry, [...rivals.get(slot), ...before].filter(counts), batch);
        if (compared.state === 'ready') earlier.set(slot, [...before, compared]);
        return compared;
    });
}

/** A list in runs, in order, none of which has two items that share one of `keysOf(item)`. */
export function independentRuns(list, keysOf) {
    const runs = [];
    let taken;
    for (const item of list) {
        const keys = keysOf(item).filter(Boolean);
        if (!taken || keys.some((key) => taken.has(key))) {
            runs.push([]);
            taken = new Set();
        }
        keys.forEach((key) => taken.add(key));
        runs.at(-1).push(item);
    }
    return runs;
}
