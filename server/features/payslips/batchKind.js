import * as z from 'zod';
import { idField } from '../../../rules/fields.js';
import { toDecimal } from '../../../rules/money.js';
import { NO_REASON, OWNED, periodFields, periodOf } from '../../core/batches/index.js';
import { companyOf } from '../../core/people/index.js';
import { word } from '../../platform/wording.js';
import { readAmounts } from './amounts/readTable.js';
import { fillFromTable, forgetTable, keepTable, shareOut, withTableAmount } from './amounts/sharing.js';
import { deliverPayslips, hidePayslipsOf, withdrawPayslips } from './delivery.js';
import { livePayslips } from './queries.js';
import { payslipReading } from './reading/index.js';
import { holding } from './reading/wording.js';

const text = z.string().nullable();

async function prepare(ctx, viewer, { year, month, amountsFileId }, scratch) {
    const period = year ? { year, month } : null;
    const { currency } = await companyOf(ctx, viewer);
    const details = { currency, period, amountProblems: [] };
    const reading = payslipReading({ period, currency });
    if (!amountsFileId) return { details, reading };
    const table = await readAmounts(ctx, viewer, amountsFileId, { ...scratch, currency });
    return {
        details,
        reading,
        complete(checked) {
            const { entries, problems } = shareOut(table, checked);
            details.amountProblems = problems;
            return entries;
        },
        keep: (tx, batch) => keepTable(tx, batch, table.amounts),
    };
}

const MONTH_CAUSES = Object.values(holding).map((hold) => hold().cause.code);

/** In another month, a file waits if it prints a different one, and no longer waits for the month that it had. */
function asMoved(entry) {
    if (entry.state !== 'ready' && !MONTH_CAUSES.includes(entry.cause)) return entry;
    const [printed, given] = [periodOf(entry.printedPeriod ?? entry), periodOf(entry)];
    if (printed === given) return { ...entry, ...NO_REASON, state: 'ready' };
    const { reason, cause } = holding.printed({ printed, given });
    return { ...entry, state: 'held', reason, cause: cause.code };
}

const isWaiting = (eb) => eb('tableMinor', 'is not', null).and('state', 'in', [...OWNED, 'unchanged']);

const views = {
    batchFields: {
        currency: z.string(),
        amountProblems: z.array(z.object({ row: z.int().nullable(), message: z.string() })),
    },
    batch: ({ details: { currency, amountProblems } }, language) => ({
        currency,
        amountProblems: amountProblems.map(({ row, message }) => ({ row, message: word(message, language) })),
    }),
    entryFields: {
        payslipId: text,
        printedPeriod: z.object({ year: z.int(), month: z.int() }).nullable(),
        netAmount: text,
        suggestedAmount: text.describe('The net pay that the PDF prints.'),
        tableAmount: text.describe(
            "The table's amount, while it waits because it differs from one of those two.",
        ),
    },
    entry: (
        { subjectId = null, printedPeriod = null, netMinor = null, suggestedMinor = null, tableMinor = null },
        { details },
    ) => ({
        payslipId: subjectId,
        printedPeriod,
        netAmount: toDecimal(netMinor, details.currency),
        suggestedAmount: toDecimal(suggestedMinor, details.currency),
        tableAmount: toDecimal(tableMinor, details.currency),
    }),
    figureFields: { noAmountCount: z.int(), suggestionCount: z.int(), waitingAmountCount: z.int() },
    figures(eb) {
        const lacking = eb('state', 'in', OWNED).and('netMinor', 'is', null);
        return [
            eb.fn.countAll().filterWhere(lacking).as('noAmountCount'),
            eb.fn
                .count('suggestedMinor')
                .filterWhere(lacking.and('tableMinor', 'is', null))
                .as('suggestionCount'),
            eb.fn.countAll().filterWhere(isWaiting(eb)).as('waitingAmountCount'),
        ];
    },
    groups: { amounts: isWaiting },
};

/** Batches of payslips. core/batches/pipeline.js describes each part. */
export const payslipBatches = {
    type: 'payslipBatch',
    item: 'payslip',
    fileSubject: 'payslip',
    permission: 'payslips',
    url: '/payslip-batches',

    inputFields: { ...periodFields, amountsFileId: idField.nullish() },
    identityOf: ({ year, month, amountsFileId }) => [year ? { year, month } : null, amountsFileId],
    prepare,

    isMonthly: true,
    sentLike: (ctx) =>
        livePayslips(ctx)
            .select(['id as subjectId', 'seq', 'batchId', 'employeeId', 'year', 'month', 'label'])
            .select(['fileId', 'sha256', 'netMinor'])
            .as('sent'),
    asUnchanged(entry, { netMinor }) {
        const offered = entry.tableMinor ?? entry.netMinor ?? null;
        return withTableAmount({ state: 'unchanged', netMinor }, offered);
    },
    asResent: ({ netMinor, tableMinor }, old) =>
        (netMinor ?? tableMinor ?? null) === null || (old.netMinor !== null && tableMinor === old.netMinor)
            ? { netMinor: old.netMinor, tableMinor: old.tableMinor }
            : {},
    // An amount belongs to the person, and does not follow the file.
    asReassigned: () => ({ netMinor: null, tableMinor: null }),
    asMoved,
    afterDecisions: fillFromTable,

    deliver: deliverPayslips,
    endAccess: hidePayslipsOf,
    withdraw: withdrawPayslips,
    forget: forgetTable,
    views,
};
