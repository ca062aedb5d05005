import { addMonths, lightFormat, parseISO } from 'date-fns';
import { sql } from 'kysely';
import { dayIn } from '../../../rules/days.js';
import { lookUp } from '../../../rules/wording.js';
import { audit } from '../../core/audit/index.js';
import { companyOf, lockRoster, personById, tellOfRoster } from '../../core/people/index.js';
import { paginate } from '../../platform/database/paging.js';
import { countOf } from '../../platform/database/rows.js';
import { conflict, invalid } from '../../platform/errors.js';
import { wordFields } from '../../platform/wording.js';
import { retainedKinds } from './holdings.js';
import { say } from './wording.js';

const monthsFrom = (day, months) => lightFormat(addMonths(parseISO(day), months), 'yyyy-MM-dd');

/** Each kind with its `months`, or null. Where it has some, what belongs to those who left before `leftBefore` is due. */
async function periodsOf(ctx, viewer) {
    const stored = await ctx.db
        .selectFrom('retentionPeriods')
        .selectAll()
        .where('companyId', '=', viewer.companyId)
        .execute();
    const today = dayIn((await companyOf(ctx, viewer)).timeZone, ctx.now());
    return (await retainedKinds(ctx, viewer)).map((kind) => {
        const months = stored.find((period) => period.kind === kind.kind)?.months ?? null;
        return { ...kind, months, leftBefore: months === null ? null : monthsFrom(today, -months) };
    });
}

const setPeriodsOf = async (ctx, viewer) =>
    (await periodsOf(ctx, viewer)).filter(({ months }) => months !== null);
const rowsOf = (ctx, { holding, kind }) => holding.retained.rowsOf(ctx, kind);
const named = (ctx, viewer, rows) => wordFields(ctx, rows, ['name'], viewer.language);

export const readPeriods = async (ctx, viewer) => ({
    periods: await named(ctx, viewer, await periodsOf(ctx, viewer)),
});

export const setPeriods = (ctx, viewer, { periods }) =>
    ctx.transaction(async (tx) => {
        await lockRoster(tx, viewer);
        const { companyId } = viewer;
        const known = await periodsOf(tx, viewer);
        for (const { kind, months } of periods) {
            const before = known.find((period) => period.kind === kind);
            if (!before) throw invalid(say.unknownKind());
            if (before.months === months) continue;
            await tx.db
                .deleteFrom('retentionPeriods')
                .where((eb) => eb.and({ companyId, kind }))
                .execute();
            if (months !== null)
                await tx.db.insertInto('retentionPeriods').values({ companyId, kind, months }).execute();
            const summary = (months === null ? say.periodRemoved : say.periodSet)({
                kind: before.name,
                months,
            });
            await audit(tx, viewer, { action: 'company.retention', summary });
        }
        tellOfRoster(tx, viewer);
        return readPeriods(tx, viewer);
    });

/** A query, as `due`, with a row for each person and kind that has fallen due; or null where no period is set. */
function dueRows(ctx, { companyId }, periods) {
    const queries = periods.map((period) =>
        ctx.db
            .selectFrom('employees')
            .select([
                'id as employeeId',
                'fullName',
                'sortName',
                'leftOn',
                sql`cast(${period.kind} as text)`.as('kind'),
            ])
            .select(
                rowsOf(ctx, period)
                    .clearSelect()
                    .select(({ fn }) => fn.countAll().as('count'))
                    .whereRef('employeeId', '=', 'employees.id')
                    .as('count'),
            )
            .where((eb) => eb.and({ companyId, status: 'deactivated' }))
            .where('heldAt', 'is', null)
            .where('leftOn', '<', period.leftBefore),
    );
    if (queries.length === 0) return null;
    return ctx.db
        .selectFrom(queries.reduce((all, one) => all.unionAll(one)).as('due'))
        .where('due.count', '>', 0);
}

export async function countDue(ctx, viewer) {
    const due = dueRows(ctx, viewer, await setPeriodsOf(ctx, viewer));
    return due ? countOf(due) : 0;
}

export async function listDue(ctx, viewer, page) {
    const periods = await setPeriodsOf(ctx, viewer);
    const due = dueRows(ctx, viewer, periods);
    if (!due) return { items: [], nextCursor: null };
    const by = { 'due.leftOn': 'string', 'due.employeeId': 'string', 'due.kind': 'string' };
    const { items, nextCursor } = await paginate(due.selectAll(), page, { by, direction: 'asc' });
    const rowOf = (row) => {
        const { name, months } = periods.find(({ kind }) => kind === row.kind);
        return {
            ...row,
            id: `${row.employeeId} ${row.kind}`,
            name,
            keptUntil: monthsFrom(row.leftOn, months),
        };
    };
    return { items: await named(ctx, viewer, items.map(rowOf)), nextCursor };
}

const isDue = (person, { leftBefore }) => person.status === 'deactivated' && person.leftOn < leftBefore;

/** What a person has that must still be kept, as `{ kind, name, count, keptUntil }`. */
export async function stillRequiredOf(ctx, viewer, person) {
    const required = [];
    for (const period of (await setPeriodsOf(ctx, viewer)).filter((one) => !isDue(person, one))) {
        const count = await countOf(rowsOf(ctx, period).clearSelect().where('employeeId', '=', person.id));
        const keptUntil = person.status === 'deactivated' ? monthsFrom(person.leftOn, period.months) : null;
        if (count > 0) required.push({ ...period, count, keptUntil });
    }
    return required;
}

/** Erases what an admin has approved, each in a transaction of its own. What is no longer due is refused. */
export async function eraseDue(ctx, viewer, { items }) {
    for (const { employeeId, kind } of items)
        await ctx.transaction(async (tx) => {
            await lockRoster(tx, viewer);
            const person = await personById(tx, viewer, employeeId);
            const period = (await setPeriodsOf(tx, viewer)).find((one) => one.kind === kind);
            if (!period || person.heldAt || !isDue(person, period))
                throw conflict(say.notDue({ name: person.fullName }));
            await period.holding.erase(tx, { person, actor: viewer, kind });
            const summary = say.dueErased({ name: lookUp('person', person.id), kind: period.name });
            await audit(tx, viewer, { action: 'person.retention', subjectId: person.id, summary });
        });
}

export const setHold = (ctx, viewer, id, { isHeld }) =>
    ctx.transaction(async (tx) => {
        await lockRoster(tx, viewer);
        if (Boolean((await personById(tx, viewer, id)).heldAt) === isHeld) return;
        await tx.db
            .updateTable('employees')
            .set({ heldAt: isHeld ? tx.now() : null })
            .where('id', '=', id)
            .execute();
        const summary = (isHeld ? say.held : say.released)({ name: lookUp('person', id) });
        await audit(tx, viewer, { action: 'person.hold', subjectId: id, summary });
        tellOfRoster(tx, viewer);
    });
