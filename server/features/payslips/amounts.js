import { parseAmount } from '../../../rules/money.js';
import { OWNED } from '../../../rules/payslips.js';
import { json } from '../../platform/database/rows.js';
import { inSteps, pagesOf } from '../../platform/database/steps.js';
import { invalid } from '../../platform/errors.js';
import { auditBatch } from './audits.js';
import { batchSummary, openBatch } from './batchQueries.js';
import { withScratchFolder } from '../../core/batches/index.js';
import { readAmounts } from './amountSheet.js';
import { BY_POSITION, entriesOf, entriesWithFiles, saveEntries } from './entries.js';
import { batchChanged, payslipChanged } from './events.js';
import { WRITES_A_STEP, payrollStep } from './steps.js';

const MOST_PROBLEMS = 50;

export const shownProblems = (problems) =>
    problems.length > MOST_PROBLEMS
        ? [
              ...problems.slice(0, MOST_PROBLEMS),
              { row: null, message: `And ${problems.length - MOST_PROBLEMS} more.` },
          ]
        : problems;

/**
 * Gives a table's amounts to the entries that are surely someone's, and their only one. `spare` holds the amounts
 * of people with no such entry, for a file that HR assigns to them later.
 */
export function shareOut({ amounts, problems }, entries) {
    const isOwned = ({ state, employeeId }) => OWNED.includes(state) && amounts.has(employeeId);
    const [firsts, several] = [new Map(), new Map()];
    for (const entry of entries.filter(isOwned)) {
        const first = firsts.get(entry.employeeId) ?? entry;
        firsts.set(entry.employeeId, first);
        if (first.sha256 !== entry.sha256) several.set(entry.employeeId, [first.name, entry.name]);
    }
    const unclear = [...several.values()].map((names) => ({
        row: null,
        message: `One amount cannot be for both ${names.join(' and ')}. Type theirs.`,
    }));
    return {
        entries: entries.map((entry) =>
            isOwned(entry) && !several.has(entry.employeeId)
                ? { ...entry, netMinor: amounts.get(entry.employeeId) }
                : entry,
        ),
        spare: [...amounts].filter(([employeeId]) => !firsts.has(employeeId)),
        problems: [...problems, ...unclear],
    };
}

export async function keepSpareAmounts(ctx, batch, spare) {
    for await (const some of inSteps(spare)) {
        await ctx.transaction(({ db }) =>
            db
                .insertInto('payslipSpareAmounts')
                .values(some.map(([employeeId, netMinor]) => ({ batchId: batch.id, employeeId, netMinor })))
                .onConflict((clash) =>
                    clash
                        .columns(['batchId', 'employeeId'])
                        .doUpdateSet((eb) => ({ netMinor: eb.ref('excluded.netMinor') })),
                )
                .execute(),
        );
    }
}

/** The amount that the batch's table gave for an employee who had no file, once. */
export async function takeSpareAmount(tx, batch, employeeId) {
    const spare = tx.db
        .deleteFrom('payslipSpareAmounts')
        .where((eb) => eb.and({ batchId: batch.id, employeeId }));
    return (await spare.returning('netMinor').executeTakeFirst())?.netMinor ?? null;
}

/** Sets amounts by file id, on the entries and on the payslips that they have become. */
async function writeAmounts(ctx, viewer, batch, amounts) {
    for await (const fileIds of inSteps([...amounts.keys()], WRITES_A_STEP)) {
        await payrollStep(ctx, viewer, async (tx) => {
            const before = (await entriesWithFiles(tx, fileIds)).filter(
                ({ batchId }) => batchId === batch.id,
            );
            const entries = before.map((entry) => ({ ...entry, netMinor: amounts.get(entry.fileId) }));
            await saveEntries(tx, before, entries);
            for (const { payslipId: id, netMinor, ...entry } of entries.filter(
                ({ payslipId }) => payslipId,
            )) {
                await tx.db.updateTable('payslips').set({ netMinor }).where('id', '=', id).execute();
                payslipChanged(tx, 'updated', { ...entry, id });
            }
        });
    }
}

function typedAmount({ fileId, netAmount }, known, currency) {
    if (!known.has(fileId)) throw invalid('That file is not in this batch.');
    const { minor = null, problem } = netAmount === null ? {} : parseAmount(netAmount, currency, '.');
    if (problem) throw invalid(problem);
    return [fileId, minor];
}

async function applyTable(ctx, viewer, batch, fileId, entries) {
    const table = await withScratchFolder(ctx, viewer, (workplace) =>
        readAmounts(ctx, viewer, fileId, { ...workplace, currency: batch.currency }),
    );
    const shared = shareOut(table, entries);
    await keepSpareAmounts(ctx, batch, shared.spare);
    const amountProblems = json(shownProblems(shared.problems));
    await ctx.transaction(({ db }) =>
        db.updateTable('payslipBatches').set({ amountProblems }).where('id', '=', batch.id).execute(),
    );
    return shared.entries;
}

/** Sets a batch's net amounts from a table, from what its PDFs print, or as typed. Typed ones come last and win. */
export async function setAmounts(ctx, viewer, id, { amountsFileId, acceptSuggestions, amounts }) {
    const batch = await openBatch(ctx, viewer, id);
    const entries = [];
    for await (const page of pagesOf(
        entriesOf(ctx, batch).selectAll().where('fileId', 'is not', null),
        BY_POSITION,
    ))
        entries.push(...page);
    const known = new Map(entries.map(({ fileId, netMinor }) => [fileId, netMinor]));
    const typed = new Map(amounts.map((amount) => typedAmount(amount, known, batch.currency)));

    const changes = new Map();
    for (const entry of amountsFileId
        ? await applyTable(ctx, viewer, batch, amountsFileId, entries)
        : entries) {
        const suggested = acceptSuggestions && OWNED.includes(entry.state) ? entry.suggestedMinor : null;
        const minor = typed.has(entry.fileId) ? typed.get(entry.fileId) : (entry.netMinor ?? suggested);
        if (minor !== known.get(entry.fileId)) changes.set(entry.fileId, minor);
    }
    if (entries.some(({ fileId, payslipId }) => payslipId && changes.has(fileId)))
        await ctx.transaction((tx) => auditBatch(tx, viewer, 'amended', batch));
    await writeAmounts(ctx, viewer, batch, changes);
    await ctx.transaction((tx) => batchChanged(tx, batch));
    return batchSummary(ctx, viewer, id);
}
