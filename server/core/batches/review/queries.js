import { ENTRY_GROUPS } from '../../../../rules/batches.js';
import { wordsOf } from '../../../../rules/text.js';
import { paginate } from '../../../platform/database/paging.js';
import { countAll, countOf } from '../../../platform/database/rows.js';
import { paginateSorted } from '../../../platform/database/sorting.js';
import { inSteps, pagesOf } from '../../../platform/database/steps.js';
import { word, wordAll } from '../../../platform/wording.js';
import { inScope, CURRENT_STATUSES } from '../../permissions/index.js';
import { batchVisibleTo, entryVisibleTo, isLimited } from '../access.js';
import { BY_POSITION, OWNED, entriesOf } from '../entries.js';
import { batchById, batchesFor } from '../store.js';
import { withRivals } from './conflicts.js';
import { asStored, batchView, entryView } from './views.js';

const SERVED = [...OWNED, 'unchanged'];
const LISTS = ['saved', 'unmatched', 'conflicts', 'held'];
const MISSING_FIELDS = ['id as employeeId', 'fullName as name', 'employeeNumber', 'status'];

export const visibleEntriesOf = (ctx, viewer, batch) =>
    entriesOf(ctx, batch).where(entryVisibleTo(viewer, batch.kind));

/** The stored counts are of everyone, so for someone whose right is limited they are counted anew. */
async function shownBatch(ctx, viewer, batch) {
    if (!isLimited(viewer, batch.kind)) return batchView(batch, viewer.language);
    const states = await visibleEntriesOf(ctx, viewer, batch)
        .select((eb) => ['state', countAll(eb), eb.fn.count('viewedAt').as('viewed')])
        .groupBy('state')
        .execute();
    const counts = Object.fromEntries(states.map(({ state, count }) => [state, count]));
    return batchView(
        {
            ...batch,
            counts: { ...counts, viewed: states.find(({ state }) => state === 'saved')?.viewed },
        },
        viewer.language,
    );
}

export async function listBatches(ctx, viewer, kind, page) {
    const rows = await paginate(batchesFor(ctx, viewer, kind), page, { by: { 'batches.seq': 'number' } });
    return {
        ...rows,
        items: await Promise.all(rows.items.map((row) => shownBatch(ctx, viewer, { ...row, kind }))),
    };
}

/** The figure for the HR Console: files that nothing will send until someone acts. */
export const countWaiting = (kind) => (ctx, viewer) =>
    countOf(
        ctx.db
            .selectFrom('batchEntries')
            .innerJoin('batches', 'batches.id', 'batchEntries.batchId')
            .where('batchEntries.companyId', '=', viewer.companyId)
            .where('subjectId', 'is', null)
            .where('fileId', 'is not', null)
            .where(batchVisibleTo(kind)(ctx, viewer))
            .where(entryVisibleTo(viewer, kind))
            .where((eb) => eb('batches.state', '!=', 'scheduled').or('batchEntries.state', '!=', 'ready')),
    );

const isAbsent = (query) => (eb) => eb(query.select(eb.lit(1).as('one')).limit(1), 'is', null);

/** The viewer's current employees with no file in the batch, and nothing in its slot from elsewhere. */
function missingFrom(ctx, viewer, batch) {
    const { companyId, kind, year, month } = batch;
    const own = entriesOf(ctx, batch)
        .whereRef('employeeId', '=', 'employees.id')
        .where('state', 'in', SERVED);
    const sent = ctx.db
        .selectFrom(kind.sentLike(ctx, batch))
        .whereRef('sent.employeeId', '=', 'employees.id')
        .$if(kind.isMonthly, (all) => all.where((eb) => eb.and({ year, month })));
    return ctx.db
        .selectFrom('employees')
        .where('employees.companyId', '=', companyId)
        .where('status', 'in', CURRENT_STATUSES)
        .where(inScope(viewer, kind.permission))
        .where(isAbsent(own))
        .where(isAbsent(sent));
}

export async function listMissing(ctx, viewer, ref, page) {
    const people = missingFrom(ctx, viewer, await batchById(ctx, viewer, ref)).select(MISSING_FIELDS);
    return paginate(people, page, {
        by: { 'employees.sortName': 'string', 'employees.id': 'string' },
        direction: 'asc',
    });
}

const namedEntriesOf = (ctx, viewer, batch) =>
    visibleEntriesOf(ctx, viewer, batch)
        .leftJoin('employees', 'employees.id', 'batchEntries.employeeId')
        .leftJoin('employees as suggested', 'suggested.id', 'suggestedEmployeeId')
        .selectAll('batchEntries')
        .select([
            'employees.fullName as employeeName',
            'employees.employeeNumber',
            'employees.status as employeeStatus',
        ])
        .select(['suggested.fullName as suggestedName', 'suggested.employeeNumber as suggestedNumber']);

async function shownEntries(ctx, viewer, batch, entries) {
    const reasoned = entries.filter(({ reason }) => reason);
    const words = await wordAll(
        ctx,
        reasoned.map(({ reason }) => reason),
        viewer.language,
    );
    reasoned.forEach((entry, at) => (entry.reason = words[at]));
    return (await withRivals(ctx, batch, entries)).map((entry) => entryView(batch, entry));
}

export const ENTRY_SORTS = {
    position: BY_POSITION,
    name: { 'batchEntries.name': 'string', ...BY_POSITION },
    employee: { 'employees.sortName': 'string null', ...BY_POSITION },
};

export async function listEntries(ctx, viewer, ref, { group, cause, q, ...page }) {
    const batch = await batchById(ctx, viewer, ref);
    const entries = namedEntriesOf(ctx, viewer, batch)
        .where(batch.kind.views.groups?.[group] ?? ((eb) => eb('state', 'in', ENTRY_GROUPS[group])))
        .$if(Boolean(cause), (all) => all.where('cause', '=', cause))
        .where((eb) =>
            eb.and(wordsOf(q ?? '').map((one) => ctx.dialect.contains('employees.searchText', one))),
        );
    const rows = await paginateSorted(entries.select('employees.sortName'), page, ENTRY_SORTS);
    return { ...rows, items: await shownEntries(ctx, viewer, batch, rows.items) };
}

async function causesOf(viewer, entries) {
    const held = entries.where('state', '=', 'held').where('cause', 'is not', null);
    const causes = await held.select(['cause', countAll]).groupBy('cause').orderBy('count', 'desc').execute();
    return causes.map((row) => ({ ...row, title: word({ code: row.cause, params: {} }, viewer.language) }));
}

/** A batch with the figures that its review shows. */
export async function batchSummary(ctx, viewer, ref) {
    const batch = await batchById(ctx, viewer, ref);
    const entries = visibleEntriesOf(ctx, viewer, batch);
    const figures = await entries
        .select(({ fn, eb }) => [
            fn
                .countAll()
                .filterWhere(eb('state', 'in', OWNED).and('checked', '=', false))
                .as('uncheckedCount'),
            ...(batch.kind.views.figures?.(eb) ?? []),
        ])
        .executeTakeFirstOrThrow();
    const leavers = ctx.db
        .selectFrom('employees')
        .select('id')
        .where((eb) => eb.and({ companyId: batch.companyId, status: 'deactivated' }));
    return {
        ...(await shownBatch(ctx, viewer, batch)),
        ...figures,
        causes: await causesOf(viewer, entries),
        deactivatedCount: await countOf(
            entries.where('employeeId', 'in', leavers).where('state', 'in', ['ready', 'saved']),
        ),
        missingCount: await countOf(missingFrom(ctx, viewer, batch)),
    };
}

async function listsOf(ctx, viewer, batch, entryPages) {
    const lists = { saved: [], unmatched: [], conflicts: [], held: [], missing: [] };
    const served = new Set();
    for await (const entries of entryPages) {
        for (const entry of await shownEntries(ctx, viewer, batch, entries)) {
            lists[LISTS.find((name) => ENTRY_GROUPS[name].includes(entry.state))]?.push(entry);
            if (SERVED.includes(entry.state)) served.add(entry.employeeId);
        }
    }
    const missing = missingFrom(ctx, viewer, batch).select(MISSING_FIELDS);
    for await (const people of pagesOf(missing, { employeeNumber: 'string' }))
        lists.missing.push(...people.filter(({ employeeId }) => !served.has(employeeId)));
    return lists;
}

const NO_LISTS = Object.fromEntries([...LISTS, 'missing'].map((name) => [name, null]));

/** A batch with every one of its files, as scripts get it. A `brief` one leaves the lists out. */
export async function resultOf(ctx, viewer, ref, { brief }) {
    const batch = await batchById(ctx, viewer, ref);
    const pages = pagesOf(namedEntriesOf(ctx, viewer, batch), BY_POSITION);
    return {
        ...(await shownBatch(ctx, viewer, batch)),
        ...(brief ? NO_LISTS : await listsOf(ctx, viewer, batch, pages)),
    };
}

export const dryRunResult = async (ctx, viewer, batch, entries) => ({
    ...batchView({ ...batch, counts: {} }, viewer.language),
    ...(await listsOf(ctx, viewer, batch, inSteps(entries.map(asStored)))),
    id: null,
    state: 'dryRun',
});
