import * as z from 'zod';
import { idField } from '../../../../rules/fields.js';
import { parseAmount } from '../../../../rules/money.js';
import { BATCH_LIMITS } from '../../../../rules/files.js';
import { audit } from '../../../core/audit/index.js';
import {
    BY_POSITION,
    OWNED,
    WRITES_A_STEP,
    actionRoute,
    batchChanged,
    batchStep,
    entriesOf,
    entryVisibleTo,
    openBatch,
    monthOf,
    withScratchFolder,
} from '../../../core/batches/index.js';
import { deleteFiles } from '../../../core/files/index.js';
import { inSteps, pagesOf } from '../../../platform/database/steps.js';
import { invalid } from '../../../platform/errors.js';
import { readAmounts } from './readTable.js';
import { dropTableRows, keepProblems, keepTable, saveAmounts, shareOut } from './sharing.js';
import { payslipBatches } from '../batchKind.js';
import { say } from '../wording.js';

const amountsSchema = z.object({
    amountsFileId: idField.optional(),
    acceptSuggestions: z.boolean().default(false),
    acceptTable: z.boolean().default(false).describe("Takes the table's amounts that wait."),
    amounts: z
        .array(z.object({ fileId: idField, netAmount: z.string().max(60).nullable() }))
        .max(BATCH_LIMITS.files)
        .default([]),
});

/** An unchanged entry has no file of its own, and goes by that of the payslip. */
const fileOf = ({ fileId, sentFileId }) => fileId ?? sentFileId;

const amendable = (ctx, viewer, batch) =>
    entriesOf(ctx, batch)
        .selectAll()
        .where(entryVisibleTo(viewer, batch.kind))
        .where((eb) =>
            eb('state', '=', 'unchanged').or(eb('fileId', 'is not', null).and('state', '!=', 'replaced')),
        );

function typedAmount({ fileId, netAmount }, known, currency) {
    if (!known.has(fileId)) throw invalid(say.notInBatch());
    const { minor = null, problem } = netAmount === null ? {} : parseAmount(netAmount, currency, '.');
    if (problem) throw invalid(problem);
    return [fileId, minor];
}

async function applyTable(ctx, viewer, batch, fileId, entries) {
    const table = await withScratchFolder(
        ctx,
        viewer,
        (scratch) => readAmounts(ctx, viewer, fileId, { ...scratch, currency: batch.details.currency }),
        'payslips',
    );
    const shared = shareOut(table, entries);
    await batchStep(ctx, viewer, batch, async (tx, sender, open) => {
        await keepTable(tx, open, table.amounts);
        await keepProblems(tx, open, shared.problems);
        await deleteFiles(tx, [fileId]);
    });
    return shared.entries;
}

/** The amount that HR has settled on for an entry, if they have. Typed ones win. */
function chosenFor(entry, typed, { acceptSuggestions, acceptTable }) {
    const { state, netMinor, suggestedMinor, tableMinor } = entry;
    if (typed.has(fileOf(entry))) return typed.get(fileOf(entry));
    if (tableMinor !== null) return acceptTable ? tableMinor : undefined;
    return acceptSuggestions && OWNED.includes(state) && netMinor === null
        ? (suggestedMinor ?? undefined)
        : undefined;
}

/** An entry that has changed hands since it was read keeps what it has. */
async function saveChanges(tx, sender, batch, changes) {
    const byPosition = new Map(changes.map((change) => [change.position, change]));
    const current = await amendable(tx, sender, batch)
        .where('position', 'in', [...byPosition.keys()])
        .execute();
    const before = current.filter(
        ({ position, employeeId }) => byPosition.get(position).employeeId === employeeId,
    );
    // The table must not undo a choice at the next decision.
    const chosenIds = changes
        .filter(({ isChosen, employeeId }) => isChosen && employeeId)
        .map((one) => one.employeeId);
    if (chosenIds.length > 0) await dropTableRows(tx, batch, chosenIds);
    const amended = (entry) => {
        const { netMinor, tableMinor } = byPosition.get(entry.position);
        return { ...entry, netMinor, tableMinor };
    };
    return saveAmounts(tx, before, before.map(amended));
}

/** Sets a batch's net amounts from a table, from what its PDFs print, or as typed. */
async function setAmounts(ctx, viewer, ref, { amountsFileId, amounts, ...accepted }) {
    const batch = await openBatch(ctx, viewer, ref);
    const entries = [];
    for await (const page of pagesOf(amendable(ctx, viewer, batch), BY_POSITION)) entries.push(...page);
    const known = new Set(entries.map(fileOf));
    const typed = new Map(amounts.map((amount) => typedAmount(amount, known, batch.details.currency)));

    const tabled = amountsFileId ? await applyTable(ctx, viewer, batch, amountsFileId, entries) : entries;
    const changes = tabled.flatMap((entry, at) => {
        const netMinor = chosenFor(entry, typed, accepted);
        if (netMinor !== undefined) return { ...entry, netMinor, tableMinor: null, isChosen: true };
        return entry === entries[at] ? [] : entry;
    });
    let isAudited = false;
    for await (const some of inSteps(changes, WRITES_A_STEP)) {
        isAudited = await batchStep(ctx, viewer, ref, async (tx, sender, open) => {
            if (!(await saveChanges(tx, sender, open, some)) || isAudited) return isAudited;
            const summary = say.amended({ period: monthOf(batch) });
            await audit(tx, sender, { action: 'payslipBatch.amended', subjectId: batch.id, summary });
            return true;
        });
    }
    await ctx.transaction((tx) => batchChanged(tx, batch));
}

export const amountsRoute = actionRoute(payslipBatches, 'amounts', {
    summary: "Set a batch's net amounts from a table, from its PDFs or as typed",
    body: amountsSchema,
    act: setAmounts,
});
