import { inSteps, pagesOf } from '../../platform/database/steps.js';
import { conflict, invalid } from '../../platform/errors.js';
import { personById } from '../../core/people/index.js';
import { advance } from './advance.js';
import { takeSpareAmount } from './amounts.js';
import { auditBatch, auditRelease } from './audits.js';
import { openBatch, resultOf } from './batchQueries.js';
import { BY_POSITION, UNCHOSEN, entriesOf, isUnsent } from './entries.js';
import { batchChanged } from './events.js';
import { namesOf } from './queries.js';
import { WRITES_A_STEP, payrollStep } from './steps.js';

const SECOND_LABEL = 'Additional';
const DECISIONS_A_STEP = 5;

const entryOfFile = (ctx, batch, fileId) =>
    entriesOf(ctx, batch).selectAll().where('fileId', '=', fileId).executeTakeFirst();

const presumedOwner = (entry) => entry.employeeId ?? entry.suggestedEmployeeId;

const placeOf = (batch, entry, decision) => {
    const { year, month } = [decision, entry, batch].find((source) => source.year) ?? {};
    return { employeeId: decision.employeeId ?? presumedOwner(entry), year, month };
};

/** Refuses a decision that does not fit its file. Says whether there is anything left to do. */
async function isOpen(ctx, viewer, batch, entry, decision) {
    // Deciding twice, as after a lost reply, does no more than deciding once.
    if (!entry) {
        if (decision.action === 'discard') return false;
        throw invalid('That file is not waiting in this batch.');
    }
    const { name, state, choice } = entry;
    const place = placeOf(batch, entry, decision);
    if (!isUnsent(entry)) {
        if (decision.action !== 'discard' && place.employeeId === entry.employeeId) return false;
        throw conflict(`${name} has been sent. Recall it to take it back.`);
    }
    if (decision.action === 'assign') {
        // A held file never goes to the owner in its name by default.
        if (!(state === 'held' ? decision : place).employeeId)
            throw invalid(`Choose the employee for ${name}.`);
        if (!place.year) throw invalid(`Choose the year and month of ${name}.`);
        await personById(ctx, viewer, place.employeeId);
    } else if (decision.action !== 'discard' && state !== 'conflict' && !choice) {
        throw conflict(`${name} is not a second payslip for its month. Assign or discard it.`);
    }
    return true;
}

async function assigned(tx, viewer, batch, entry, decision) {
    const place = placeOf(batch, entry, decision);
    const presumed = presumedOwner(entry);
    const placed = {
        ...entry,
        ...place,
        ...UNCHOSEN,
        label: decision.label ?? null,
        // An amount belongs to the person, and does not follow the file.
        netMinor: place.employeeId === presumed || !entry.employeeId ? entry.netMinor : null,
    };
    // A slip of the hand must not undo the guard. A held file has been looked at, so its assignment stands.
    if (presumed && place.employeeId !== presumed && entry.state !== 'held') {
        const names = await namesOf(tx, [presumed, place.employeeId]);
        const reason = `It seems to belong to ${names.get(presumed)}, not to ${names.get(place.employeeId)}.`;
        return { ...placed, state: 'held', reason, suggestedEmployeeId: presumed };
    }
    if (entry.state === 'held') await auditRelease(tx, viewer, placed);
    const netMinor = placed.netMinor ?? (await takeSpareAmount(tx, batch, place.employeeId));
    const checked = entry.checked && place.employeeId === (entry.suggestedEmployeeId ?? entry.employeeId);
    return { ...placed, state: 'ready', reason: null, suggestedEmployeeId: null, netMinor, checked };
}

function decided(tx, viewer, batch, entry, decision) {
    const { action, label, replacesFileId } = decision;
    if (action === 'assign') return assigned(tx, viewer, batch, entry, decision);
    if (action === 'discard') return { ...entry, state: 'discarded', reason: null };
    return {
        ...entry,
        state: 'ready',
        reason: null,
        choice: action,
        replacesFileId: (action === 'replace' && replacesFileId) || null,
        label: label ?? (action === 'keepBoth' ? SECOND_LABEL : null),
    };
}

/** Applies HR's decisions in order. If one of them does not fit, none is applied. */
export async function resolveBatch(ctx, viewer, id, decisions) {
    const eachOpen = async (within, some, use) => {
        const batch = await openBatch(within, viewer, id);
        for (const decision of some) {
            const entry = await entryOfFile(within, batch, decision.fileId);
            if (await isOpen(within, viewer, batch, entry, decision)) await use(batch, entry, decision);
        }
        return batch;
    };
    const planned = new Set();
    for await (const some of inSteps(decisions, WRITES_A_STEP)) {
        // A later decision on the same file depends on what the earlier one does.
        const firsts = some.filter(({ fileId }) => !planned.has(fileId) && planned.add(fileId));
        await eachOpen(ctx, firsts, () => {});
    }
    for await (const some of inSteps(decisions, DECISIONS_A_STEP)) {
        await payrollStep(ctx, viewer, async (tx) => {
            const apply = async (batch, entry, decision) =>
                advance(tx, batch, [entry], [await decided(tx, viewer, batch, entry, decision)]);
            batchChanged(tx, await eachOpen(tx, some, apply));
        });
    }
    return resultOf(ctx, viewer, id);
}

/** Calls `change(tx, entries)` on a batch's entries in some states, a few in each transaction. */
export async function changeEntries(ctx, viewer, batch, states, change) {
    const matching = (within) => entriesOf(within, batch).where('state', 'in', states);
    for await (const page of pagesOf(matching(ctx).select('position'), BY_POSITION, WRITES_A_STEP)) {
        await payrollStep(ctx, viewer, async (tx) => {
            const positions = page.map(({ position }) => position);
            await change(
                tx,
                await matching(tx)
                    .selectAll()
                    .where('position', 'in', positions)
                    .orderBy('position')
                    .execute(),
            );
        });
    }
}

/** Sends what is ready in a draft. Files that HR decides on afterwards go out as they are decided. */
export async function publishBatch(ctx, viewer, id) {
    const batch = await payrollStep(ctx, viewer, async (tx) => {
        const draft = await openBatch(tx, viewer, id);
        await tx.db.updateTable('payslipBatches').set({ state: 'published' }).where('id', '=', id).execute();
        if (draft.state === 'draft') await auditBatch(tx, viewer, 'published', draft);
        return draft;
    });
    await changeEntries(ctx, viewer, batch, ['ready'], async (tx, entries) => {
        const published = await openBatch(tx, viewer, id);
        const reviewed = entries.map((entry) => ({ ...entry, isReviewed: true }));
        const mayClash = ({ choice, employeeId }) =>
            choice === 'replace' && entries.filter((other) => other.employeeId === employeeId).length > 1;
        const together = reviewed.filter((entry) => !mayClash(entry));
        for (const some of [together, ...reviewed.filter(mayClash).map((entry) => [entry])])
            await advance(tx, published, some, some);
    });
    await ctx.transaction((tx) => batchChanged(tx, batch));
    return resultOf(ctx, viewer, id);
}
