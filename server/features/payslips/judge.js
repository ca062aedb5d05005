import { periodLabel } from '../../../rules/payslips.js';
import { UNCHOSEN, entriesOf } from './entries.js';
import { livePayslips } from './queries.js';

const slotOf = ({ employeeId, year, month }) => `${employeeId} ${year} ${month}`;

/** For each month of these entries' owners: its payslips, and the batch's other files that are ready for it. */
async function rivalsOf(ctx, batch, entries) {
    const rivals = new Map(entries.map((entry) => [slotOf(entry), []]));
    if (entries.length === 0) return rivals;
    const positions = new Set(entries.map(({ position }) => position));
    const valuesOf = (key) => [...new Set(entries.map((entry) => entry[key]))];
    const sameMonths = (eb) =>
        eb.and(['employeeId', 'year', 'month'].map((key) => eb(key, 'in', valuesOf(key))));
    const payslips = await livePayslips(ctx).selectAll().where(sameMonths).orderBy('seq').execute();
    const others = await entriesOf(ctx, batch).selectAll().where(sameMonths).execute();
    const ready = others.filter(({ state, position }) => state === 'ready' && !positions.has(position));
    for (const rival of [...ready, ...payslips]) rivals.get(slotOf(rival))?.push(rival);
    return rivals;
}

/** The rivals that can give way. A payslip that a ready file is to replace counts as that file. */
const replaceable = (rivals, batch) =>
    rivals.filter(({ id, fileId }) =>
        id ? !rivals.some(({ replacesFileId }) => replacesFileId === fileId) : batch.state === 'draft',
    );

/** The one that HR named; failing that the only one, or the month's regular payslip. */
function meantBy({ replacesFileId }, rivals) {
    if (replacesFileId) return rivals.find(({ fileId }) => fileId === replacesFileId);
    const fitting = rivals.length === 1 ? rivals : rivals.filter(({ label }) => label === null);
    return fitting.length === 1 ? fitting[0] : undefined;
}

const inConflict = (entry, reason) => ({ ...entry, ...UNCHOSEN, state: 'conflict', reason });

function replacing(entry, rivals) {
    const replaces = meantBy(entry, rivals);
    if (!replaces) {
        const cause = entry.replacesFileId
            ? 'What it was to replace has changed since.'
            : `There are several payslips for ${periodLabel(entry)}.`;
        return inConflict(entry, `${cause} Choose which one it replaces.`);
    }
    // In place of another file of the draft, it does whatever that file was to do.
    const { choice, replacesFileId } = replaces.id ? { ...entry, replacesFileId: replaces.fileId } : replaces;
    return { ...entry, replaces, choice, replacesFileId, label: entry.label ?? replaces.label };
}

function judgeOne(entry, rivals, batch) {
    const twin = rivals.find(({ sha256 }) => sha256 === entry.sha256);
    if (twin && (twin.id || entry.state === 'ready')) {
        const isRepeat = !twin.id && batch.state === 'draft';
        return isRepeat
            ? { ...entry, state: 'discarded', reason: `The same file as ${twin.name}.` }
            : { ...entry, state: 'unchanged', reason: null, payslipId: twin.id ?? null };
    }
    if (entry.state !== 'ready' || rivals.length === 0 || entry.choice === 'keepBoth') return entry;
    if (entry.choice === 'replace') return replacing(entry, replaceable(rivals, batch));
    return inConflict(
        entry,
        rivals[0].id || batch.state !== 'draft'
            ? `There is already a payslip for ${periodLabel(entry)}.`
            : `This batch has another file for ${periodLabel(entry)}: ${rivals[0].name}.`,
    );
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
 * one for a month is a `conflict` until HR has chosen. Where HR chose to replace, `replaces` is the payslip,
 * or the batch's other entry, that gives way. `earlier` carries a dry run's entries from step to step.
 */
export async function judge(ctx, batch, entries, earlier = new Map()) {
    const isPlaced = ({ state, employeeId, year }) => ['ready', 'held'].includes(state) && employeeId && year;
    const rivals = await rivalsOf(ctx, batch, entries.filter(isPlaced));
    return entries.map((entry) => {
        if (!isPlaced(entry)) return entry;
        const slot = slotOf(entry);
        const before = earlier.get(slot) ?? [];
        // The review has settled how a draft's files stand to each other.
        const counts = (rival) => !entry.isReviewed || rival.batchId !== batch.id;
        const judged = judgeOne(entry, [...rivals.get(slot), ...before].filter(counts), batch);
        if (judged.state === 'ready') earlier.set(slot, [...before, judged]);
        return judged;
    });
}
