import { ENTRY_GROUPS, OWNED } from '../../../rules/payslips.js';
import { wordsOf } from '../../../rules/text.js';
import { mapPage, paginate } from '../../platform/database/paging.js';
import { countOf } from '../../platform/database/rows.js';
import { pagesOf } from '../../platform/database/steps.js';
import { conflict, found } from '../../platform/errors.js';
import { batchVisibleTo } from './access.js';
import { batchView, entryView } from './batchViews.js';
import { BY_POSITION, entriesOf } from './entries.js';
import { withRivals } from './judge.js';
import { livePayslips } from './queries.js';

const SERVED = [...OWNED, 'unchanged'];
const NOT_STORED = { payslipId: null, employeeName: null, suggestedName: null, choice: null, viewedAt: null };
const ARRAYS = ['saved', 'unmatched', 'conflicts', 'held'];

const batchesFor = (ctx, viewer) =>
    ctx.db
        .selectFrom('payslipBatches')
        .innerJoin('employees', 'employees.id', 'uploaderId')
        .selectAll('payslipBatches')
        .select('fullName as uploaderName')
        .where(batchVisibleTo(ctx, viewer));

export const batchById = async (ctx, viewer, id) =>
    found(await batchesFor(ctx, viewer).where('payslipBatches.id', '=', id).executeTakeFirst(), 'batch');

/** A batch that can still be changed. */
export async function openBatch(ctx, viewer, id) {
    const batch = await batchById(ctx, viewer, id);
    if (batch.state === 'recalled') throw conflict('This batch has been recalled.');
    return batch;
}

export const listBatches = async (ctx, viewer, page) =>
    mapPage(
        await paginate(batchesFor(ctx, viewer), page, { by: { 'payslipBatches.seq': 'number' } }),
        batchView,
    );

const isAbsent = (query) => (eb) => eb(query.select(eb.lit(1).as('one')).limit(1), 'is', null);

/** Current employees with no file in the batch, and no payslip for its month from another. */
function missingFrom(ctx, batch) {
    const theirs = (query, table) => query.whereRef(`${table}.employeeId`, '=', 'employees.id');
    const { companyId, year, month } = batch;
    return ctx.db
        .selectFrom('employees')
        .where('employees.companyId', '=', companyId)
        .where('status', '!=', 'deactivated')
        .where(isAbsent(theirs(entriesOf(ctx, batch), 'payslipEntries').where('state', 'in', SERVED)))
        .$if(year !== null, (people) =>
            people.where(
                isAbsent(theirs(livePayslips(ctx), 'payslips').where((eb) => eb.and({ year, month }))),
            ),
        );
}

const MISSING_FIELDS = ['id as employeeId', 'fullName as name', 'employeeNumber', 'status'];

export async function listMissing(ctx, viewer, id, page) {
    const people = missingFrom(ctx, await batchById(ctx, viewer, id)).select(MISSING_FIELDS);
    return paginate(people, page, {
        by: { 'employees.sortName': 'string', 'employees.id': 'string' },
        direction: 'asc',
    });
}

const fullEntriesOf = (ctx, batch) =>
    ctx.db
        .selectFrom('payslipEntries')
        .leftJoin('employees', 'employees.id', 'payslipEntries.employeeId')
        .leftJoin('employees as suggested', 'suggested.id', 'suggestedEmployeeId')
        .leftJoin('payslips', 'payslips.id', 'payslipEntries.payslipId')
        .selectAll('payslipEntries')
        .select(['employees.fullName as employeeName', 'suggested.fullName as suggestedName', 'viewedAt'])
        .where('payslipEntries.batchId', '=', batch.id);

export async function listEntries(ctx, viewer, id, { group, q, ...page }) {
    const batch = await batchById(ctx, viewer, id);
    const entries = fullEntriesOf(ctx, batch)
        .where('state', 'in', ENTRY_GROUPS[group])
        .where((eb) =>
            eb.and(wordsOf(q ?? '').map((word) => ctx.dialect.contains('employees.searchText', word))),
        );
    const rows = await paginate(entries, page, {
        by: BY_POSITION,
        direction: 'asc',
    });
    await withRivals(ctx, batch, rows.items);
    return mapPage(rows, (entry) => entryView(batch, entry));
}

/** A batch with the figures that its review shows. */
export async function batchSummary(ctx, viewer, id) {
    const batch = await batchById(ctx, viewer, id);
    const figures = await entriesOf(ctx, batch)
        .select(({ fn }) => [
            fn.countAll().filterWhere('checked', '=', false).as('uncheckedCount'),
            fn.countAll().filterWhere('netMinor', 'is', null).as('noAmountCount'),
            fn.count('suggestedMinor').filterWhere('netMinor', 'is', null).as('suggestionCount'),
        ])
        .where('state', 'in', OWNED)
        .executeTakeFirstOrThrow();
    return { ...batchView(batch), ...figures, missingCount: await countOf(missingFrom(ctx, batch)) };
}

async function resultFrom(ctx, batch, entryPages) {
    const result = { ...batchView(batch), saved: [], unmatched: [], conflicts: [], held: [], missing: [] };
    const served = new Set();
    for await (const entries of entryPages) {
        for (const entry of await withRivals(ctx, batch, entries)) {
            result[ARRAYS.find((name) => ENTRY_GROUPS[name].includes(entry.state))]?.push(
                entryView(batch, entry),
            );
            if (SERVED.includes(entry.state)) served.add(entry.employeeId);
        }
    }
    for await (const people of pagesOf(missingFrom(ctx, batch).select(MISSING_FIELDS), {
        employeeNumber: 'string',
    }))
        result.missing.push(...people.filter(({ employeeId }) => !served.has(employeeId)));
    return result;
}

/** A batch with every one of its files, as scripts get it. */
export async function resultOf(ctx, viewer, id) {
    const batch = await batchById(ctx, viewer, id);
    return resultFrom(ctx, batch, pagesOf(fullEntriesOf(ctx, batch), BY_POSITION));
}

export const dryRunResult = async (ctx, batch, entries) => ({
    ...(await resultFrom(ctx, { ...batch, counts: {} }, [
        entries.map((entry) => ({ ...NOT_STORED, ...entry })),
    ])),
    id: null,
    state: 'dryRun',
});
