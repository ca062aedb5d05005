import { OWNED, entriesOf, entriesWithFiles, saveEntries, updateBatch } from '../../../core/batches/index.js';
import { inChunks, json } from '../../../platform/database/rows.js';
import { payslipChanged } from '../events.js';
import { say } from '../wording.js';

/*
 * A batch keeps its table of net amounts by person, so that an amount finds whichever file turns out to be theirs.
 * An entry has up to three amounts: `netMinor`, which its owner sees; `suggestedMinor`, which its PDF prints; and
 * `tableMinor`, the table's, while that waits for HR.
 */

const MOST_PROBLEMS = 50;

const shown = (problems) =>
    problems.length > MOST_PROBLEMS
        ? [
              ...problems.slice(0, MOST_PROBLEMS),
              { row: null, message: say.moreProblems({ count: problems.length - MOST_PROBLEMS }) },
          ]
        : problems;

/** The table's amount waits where the PDF prints another, or where it would change a payslip sent earlier. */
export function withTableAmount(entry, minor) {
    const { state, netMinor = null, suggestedMinor = null } = entry;
    if (minor === null || minor === netMinor) return { ...entry, netMinor, tableMinor: null };
    const waits = state === 'unchanged' || (suggestedMinor !== null && suggestedMinor !== minor);
    return waits
        ? { ...entry, netMinor, tableMinor: minor }
        : { ...entry, netMinor: minor, tableMinor: null };
}

/** Gives a table's amounts to the entries that are surely someone's, and their only one. */
export function shareOut({ amounts, problems }, entries) {
    const isOwned = ({ state, employeeId }) =>
        [...OWNED, 'unchanged'].includes(state) && amounts.has(employeeId);
    const [firsts, several] = [new Map(), new Map()];
    for (const entry of entries.filter(isOwned)) {
        const first = firsts.get(entry.employeeId) ?? entry;
        firsts.set(entry.employeeId, first);
        if (first.sha256 !== entry.sha256)
            several.set(entry.employeeId, { first: first.name, second: entry.name });
    }
    const unclear = [...several.values()].map((names) => ({ row: null, message: say.sharedAmount(names) }));
    return {
        entries: entries.map((entry) =>
            isOwned(entry) && !several.has(entry.employeeId)
                ? withTableAmount(entry, amounts.get(entry.employeeId))
                : entry,
        ),
        problems: shown([...problems, ...unclear]),
    };
}

export async function keepTable(tx, batch, amounts) {
    for (const some of inChunks([...amounts])) {
        await tx.db
            .insertInto('payslipTableAmounts')
            .values(some.map(([employeeId, netMinor]) => ({ batchId: batch.id, employeeId, netMinor })))
            .onConflict((clash) =>
                clash
                    .columns(['batchId', 'employeeId'])
                    .doUpdateSet((eb) => ({ netMinor: eb.ref('excluded.netMinor') })),
            )
            .execute();
    }
}

/** Drops the batch's table, or only the rows of some people. */
export const dropTableRows = (tx, batch, employeeIds) =>
    tx.db
        .deleteFrom('payslipTableAmounts')
        .where('batchId', '=', batch.id)
        .$if(Boolean(employeeIds), (rows) => rows.where('employeeId', 'in', employeeIds))
        .execute();

export const keepProblems = (tx, batch, amountProblems) =>
    updateBatch(tx, batch, { details: json({ ...batch.details, amountProblems }) });

export async function forgetTable(tx, batch) {
    await dropTableRows(tx, batch);
    await keepProblems(tx, batch, []);
}

/** Sets the amounts of the payslips that these entries are, or repeat, and of the entries that sent those. */
async function amendPayslips(tx, entries) {
    const amounts = new Map(entries.map(({ sentFileId, netMinor }) => [sentFileId, netMinor]));
    const senders = (await entriesWithFiles(tx, [...amounts.keys()])).filter(
        ({ state }) => state === 'saved',
    );
    if (senders.length === 0) return;
    const amended = senders.map((entry) => ({ ...entry, netMinor: amounts.get(entry.fileId) }));
    await saveEntries(tx, senders, amended);
    const entryAmount = tx.db
        .selectFrom('batchEntries')
        .select('netMinor')
        .whereRef('batchEntries.fileId', '=', 'payslips.fileId');
    const payslips = await tx.db
        .updateTable('payslips')
        .set({ netMinor: entryAmount })
        .where(
            'id',
            'in',
            senders.map(({ subjectId }) => subjectId),
        )
        .where('recalledAt', 'is', null)
        .returning(['id', 'companyId', 'employeeId'])
        .execute();
    payslips.forEach((payslip) => payslipChanged(tx, 'updated', payslip));
}

/** Saves the entries whose amounts are not as they were `before`. Says whether a sent payslip's has changed. */
export async function saveAmounts(tx, before, after) {
    const differs = (field, at) => before[at][field] !== after[at][field];
    const isChanged = (entry, at) => differs('netMinor', at) || differs('tableMinor', at);
    await saveEntries(tx, before.filter(isChanged), after.filter(isChanged));
    const sent = after.filter(({ sentFileId }, at) => sentFileId && differs('netMinor', at));
    await amendPayslips(tx, sent);
    return sent.length > 0;
}

/** After HR's decisions about these people's files, gives the table's amount to each who now has just one. */
export async function fillFromTable(tx, batch, employeeIds) {
    if (employeeIds.length === 0) return;
    const rows = await tx.db
        .selectFrom('payslipTableAmounts')
        .selectAll()
        .where('batchId', '=', batch.id)
        .where('employeeId', 'in', employeeIds)
        .execute();
    if (rows.length === 0) return;
    const amounts = new Map(rows.map(({ employeeId, netMinor }) => [employeeId, netMinor]));
    const before = await entriesOf(tx, batch).selectAll().where('employeeId', 'in', employeeIds).execute();
    const { entries } = shareOut({ amounts, problems: [] }, before);
    await saveAmounts(tx, before, entries);
}
