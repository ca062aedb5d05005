import { lookUp } from '../../../../rules/wording.js';
import { inSteps, pagesOf } from '../../../platform/database/steps.js';
import { conflict, invalid, notFound } from '../../../platform/errors.js';
import { audit } from '../../audit/index.js';
import { entryVisibleTo } from '../access.js';
import { BY_POSITION, NO_REASON, UNCHOSEN, UNSENT, entriesOf, isUnsent, nameOf } from '../entries.js';
import { batchChanged } from '../events.js';
import { saveAndDeliver } from '../publish/deliver.js';
import { WRITES_A_STEP, batchStep, idsInScope, openBatch, updateBatch } from '../store.js';
import { causes, lines, reasons, say } from '../wording.js';
import { independentRuns } from './conflicts.js';

const SECOND_LABEL = 'Additional';

const presumedOwner = (entry) => entry.employeeId ?? entry.suggestedEmployeeId;

const placeOf = (batch, entry, decision) => {
    const sources = batch.kind.isMonthly ? [decision, entry, batch] : [];
    const { year = null, month = null } = sources.find((source) => source.year) ?? {};
    return { employeeId: decision.employeeId ?? presumedOwner(entry), year, month };
};

/** Each decision as `{ decision, entry, place }`. It has no entry where its file is not the viewer's to decide on. */
async function withEntries(ctx, viewer, batch, decisions) {
    const entries = await ctx.db
        .selectFrom('batchEntries')
        .selectAll()
        .where(
            'fileId',
            'in',
            decisions.map(({ fileId }) => fileId),
        )
        .where(entryVisibleTo(viewer, batch.kind))
        .execute();
    const byFile = new Map(
        entries.filter(({ batchId }) => batchId === batch.id).map((one) => [one.fileId, one]),
    );
    return decisions.map((decision) => {
        const entry = byFile.get(decision.fileId);
        return { decision, entry, place: entry && placeOf(batch, entry, decision) };
    });
}

/** Refuses a decision that does not fit its file. Says whether there is anything left to do. */
function isOpen({ kind }, { decision, entry, place }) {
    // Deciding twice, as after a lost reply, does no more than deciding once.
    if (!entry) {
        if (decision.action === 'discard') return false;
        throw invalid(say.notWaiting());
    }
    const { name, state, choice } = entry;
    if (!isUnsent(entry)) {
        if (decision.action !== 'discard' && place.employeeId === entry.employeeId) return false;
        throw conflict(say.alreadySent({ name }));
    }
    if (decision.action === 'assign') {
        // A held file never goes to the owner in its name by default.
        if (!(state === 'held' ? decision : place).employeeId) throw invalid(say.chooseEmployee({ name }));
        if (kind.isMonthly && !place.year) throw invalid(say.chooseMonth({ name }));
    } else if (decision.action !== 'discard' && state !== 'conflict' && !choice) {
        throw conflict(say.noConflict({ name }));
    }
    return true;
}

async function openDecisions(ctx, viewer, batch, decisions) {
    const open = (await withEntries(ctx, viewer, batch, decisions)).filter((one) => isOpen(batch, one));
    const ownerIds = open
        .filter(({ decision }) => decision.action === 'assign')
        .map(({ place }) => place.employeeId);
    const known = await idsInScope(ctx, viewer, batch.kind, ownerIds);
    if (ownerIds.some((id) => !known.has(id))) throw notFound(say.personGone());
    return open;
}

function assigned({ kind }, { decision, entry, place }) {
    const presumed = presumedOwner(entry);
    const changesHands = place.employeeId !== entry.employeeId;
    const placed = {
        ...entry,
        ...place,
        ...UNCHOSEN,
        ...(changesHands && entry.employeeId && kind.asReassigned?.(entry)),
        label: decision.label ?? null,
    };
    // A slip of the hand must not undo the guard. A held file has been looked at, so its assignment stands.
    if (presumed && place.employeeId !== presumed && entry.state !== 'held') {
        const names = { presumed: lookUp('person', presumed), chosen: lookUp('person', place.employeeId) };
        const why = { reason: reasons.anotherOwner(names), cause: causes.anotherOwner().code };
        return { ...placed, ...why, state: 'held', suggestedEmployeeId: presumed };
    }
    const checked = entry.checked && place.employeeId === (entry.suggestedEmployeeId ?? entry.employeeId);
    return { ...placed, ...NO_REASON, state: 'ready', suggestedEmployeeId: null, checked };
}

function decided(batch, open) {
    const { action, label, replacesFileId } = open.decision;
    if (action === 'assign') return assigned(batch, open);
    if (action === 'discard') return { ...open.entry, ...NO_REASON, state: 'discarded' };
    return {
        ...open.entry,
        ...NO_REASON,
        state: 'ready',
        choice: action,
        replacesFileId: (action === 'replace' && replacesFileId) || null,
        label: label ?? (action === 'keepBoth' && batch.kind.isMonthly ? SECOND_LABEL : null),
    };
}

/** Records that someone overruled the guard. */
const auditRelease = (tx, sender, batch, { entry, place }) =>
    audit(tx, sender, {
        action: `${batch.type}.released`,
        subjectId: batch.id,
        summary: lines.released({ name: nameOf(entry), owner: lookUp('person', place.employeeId) }),
    });

const peopleOf = ({ entry, place }) => [entry?.employeeId, place?.employeeId].filter(Boolean);

async function saveChanged(tx, sender, batch, before, after) {
    await saveAndDeliver(
        tx,
        sender,
        batch,
        before,
        after.map((entry) => ({ ...entry, isDecided: true })),
    );
    const employeeIds = [...before, ...after].map(({ employeeId }) => employeeId).filter(Boolean);
    await batch.kind.afterDecisions?.(tx, batch, [...new Set(employeeIds)]);
}

/** Decisions that concern different files and people are applied together. */
async function apply(tx, sender, batch, decisions) {
    const all = await withEntries(tx, sender, batch, decisions);
    for (const run of independentRuns(all, (one) => [one.decision.fileId, ...peopleOf(one)])) {
        const open = await openDecisions(
            tx,
            sender,
            batch,
            run.map(({ decision }) => decision),
        );
        for (const one of open)
            if (one.entry.state === 'held' && one.decision.action === 'assign')
                await auditRelease(tx, sender, batch, one);
        await saveChanged(
            tx,
            sender,
            batch,
            open.map(({ entry }) => entry),
            open.map((one) => decided(batch, one)),
        );
    }
}

/** Applies HR's decisions in order. If one of them does not fit, none is applied. */
export async function resolveBatch(ctx, viewer, ref, decisions) {
    const batch = await openBatch(ctx, viewer, ref);
    const planned = new Set();
    // A later decision on the same file depends on what the earlier one does.
    const firsts = decisions.filter(({ fileId }) => !planned.has(fileId) && planned.add(fileId));
    for await (const some of inSteps(firsts)) await openDecisions(ctx, viewer, batch, some);
    for await (const some of inSteps(decisions, WRITES_A_STEP))
        await batchStep(ctx, viewer, ref, (tx, sender, open) => apply(tx, sender, open, some));
    await ctx.transaction((tx) => batchChanged(tx, batch));
}

/** Moves every file that has not been sent to another month. A file that waits for another reason still does. */
export async function changeMonth(ctx, viewer, ref, period) {
    const elsewhere = (within) =>
        entriesOf(within, ref)
            .where('state', 'in', UNSENT)
            .where('fileId', 'is not', null)
            .where(entryVisibleTo(viewer, ref.kind))
            .where((eb) => eb.or([eb('year', 'is', null), eb.not(eb.and(period))]));
    const moved = (entry) =>
        ref.kind.asMoved({
            ...entry,
            ...period,
            ...UNCHOSEN,
            ...(entry.state === 'conflict' && { ...NO_REASON, state: 'ready' }),
        });
    await batchStep(ctx, viewer, ref, (tx, sender, batch) => updateBatch(tx, batch, period));
    for await (const page of pagesOf(elsewhere(ctx).select('position'), BY_POSITION, WRITES_A_STEP)) {
        await batchStep(ctx, viewer, ref, async (tx, sender, batch) => {
            const positions = page.map(({ position }) => position);
            const entries = await elsewhere(tx)
                .selectAll()
                .where('position', 'in', positions)
                .orderBy('position')
                .execute();
            await saveChanged(tx, sender, batch, entries, entries.map(moved));
        });
    }
    await batchStep(ctx, viewer, ref, (tx, sender, batch) => batchChanged(tx, batch));
}
