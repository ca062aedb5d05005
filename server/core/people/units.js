import { EVERYONE } from '../../../rules/audiences.js';
import { foldText } from '../../../rules/text.js';
import { createOnce } from '../../platform/database/createOnce.js';
import { paginate } from '../../platform/database/paging.js';
import { hasAny } from '../../platform/database/rows.js';
import { conflict, found } from '../../platform/errors.js';
import { accessChanged } from '../../platform/events.js';
import {
    ANY_SCOPE,
    can,
    inScope,
    scopesOf,
    CURRENT_STATUSES,
    FORMER_STATUSES,
} from '../permissions/index.js';
import { tellOfMany, tellOfRoster } from './events.js';
import { lockRoster } from './queries.js';
import { say } from './wording.js';

/** The kinds of unit that a company is made of. A person has one department, one site, and any number of groups. */
export const UNITS = {
    department: { table: 'departments', list: 'deptIds', column: 'employees.departmentId' },
    site: { table: 'sites', list: 'siteIds', column: 'employees.siteId' },
    group: { table: 'groups', list: 'groupIds', column: 'groupMembers.groupId' },
};

const unitsOf = (ctx, { companyId }, kind) =>
    ctx.db
        .selectFrom(UNITS[kind].table)
        .select(['id', 'companyId', 'name'])
        .where('companyId', '=', companyId);

const unitById = async (ctx, viewer, kind, id) =>
    found(await unitsOf(ctx, viewer, kind).where('id', '=', id).executeTakeFirst(), say.gone({ kind }));

/** Adds to each unit how many current and former members it has. One who has a right counts their own people. */
async function withCounts(ctx, viewer, kind, units, permission = 'directory') {
    if (units.length === 0) return units;
    const { column } = UNITS[kind];
    const counts = await ctx.db
        .selectFrom('employees')
        .$if(kind === 'group', (people) =>
            people.innerJoin('groupMembers', 'groupMembers.employeeId', 'employees.id'),
        )
        .select(({ fn }) => [
            `${column} as id`,
            fn.countAll().filterWhere('status', 'in', CURRENT_STATUSES).as('memberCount'),
            fn.countAll().filterWhere('status', 'in', FORMER_STATUSES).as('formerCount'),
        ])
        .where('employees.companyId', '=', viewer.companyId)
        .where(
            column,
            'in',
            units.map(({ id }) => id),
        )
        .$if(can(viewer, permission, ANY_SCOPE), (people) => people.where(inScope(viewer, permission)))
        .groupBy(column)
        .execute();
    const byId = new Map(counts.map((count) => [count.id, count]));
    return units.map((unit) => ({ ...unit, memberCount: 0, formerCount: 0, ...byId.get(unit.id) }));
}

const readUnit = async (ctx, viewer, kind, id) =>
    (await withCounts(ctx, viewer, kind, [await unitById(ctx, viewer, kind, id)]))[0];

/** Every `{ id, name }` of one kind, by name. */
export const unitNames = (ctx, viewer, kind) => unitsOf(ctx, viewer, kind).orderBy('sortName').execute();

/** With a `permission`, only the units that the viewer may choose when they use it. */
export async function listUnits(ctx, viewer, kind, { permission, ...page }) {
    const { table, list } = UNITS[kind];
    const units = unitsOf(ctx, viewer, kind).$if(Boolean(permission), (all) =>
        all.where((eb) =>
            eb.or(
                scopesOf(viewer, permission).map((scope) =>
                    scope[list] ? eb('id', 'in', scope[list]) : eb.lit(true),
                ),
            ),
        ),
    );
    const { items, nextCursor } = await paginate(units, page, {
        by: { [`${table}.sortName`]: 'string' },
        direction: 'asc',
    });
    return { items: await withCounts(ctx, viewer, kind, items, permission), nextCursor };
}

async function freeName(tx, viewer, kind, id, name) {
    const sortName = foldText(name);
    if (await hasAny(unitsOf(tx, viewer, kind).where('sortName', '=', sortName).where('id', '!=', id)))
        throw conflict(say.unitNameTaken({ kind, name }));
    return { name, sortName };
}

export const addUnit = (ctx, viewer, kind, { id, name }) =>
    ctx.transaction(async (tx) => {
        await lockRoster(tx, viewer);
        const { table } = UNITS[kind];
        const owner = { companyId: viewer.companyId };
        const unitId = await createOnce(tx, { table, id, owner }, async (newId) => {
            const names = await freeName(tx, viewer, kind, newId, name);
            await tx.db
                .insertInto(table)
                .values({ id: newId, ...owner, ...names })
                .execute();
            tellOfRoster(tx, viewer);
        });
        return readUnit(tx, viewer, kind, unitId);
    });

export const renameUnit = (ctx, viewer, kind, id, { name }) =>
    ctx.transaction(async (tx) => {
        await lockRoster(tx, viewer);
        const { table, list } = UNITS[kind];
        const unit = await readUnit(tx, viewer, kind, id);
        await tx.db
            .updateTable(table)
            .set(await freeName(tx, viewer, kind, id, name))
            .where('id', '=', id)
            .execute();
        // The feed shows an author's department, and neither of the others.
        (kind === 'department' ? tellOfMany : tellOfRoster)(tx, viewer, {
            audience: { ...EVERYONE, [list]: [id] },
        });
        return { ...unit, name };
    });

async function disband(tx, id) {
    const members = await tx.db
        .deleteFrom('groupMembers')
        .where('groupId', '=', id)
        .returning('employeeId')
        .execute();
    accessChanged(
        tx,
        members.map(({ employeeId }) => employeeId),
    );
}

async function vacate(tx, kind, { id, memberCount }) {
    if (memberCount > 0) throw conflict(say.unitNotEmpty({ kind }));
    const column = `${kind}Id`;
    await tx.db
        .updateTable('employees')
        .set({ [column]: null })
        .where(column, '=', id)
        .execute();
}

/** Audiences and grants keep the removed id, which then names no one: they never widen. */
export const removeUnit = (ctx, viewer, kind, id) =>
    ctx.transaction(async (tx) => {
        await lockRoster(tx, viewer);
        const unit = await readUnit(tx, viewer, kind, id);
        await (kind === 'group' ? disband(tx, id) : vacate(tx, kind, unit));
        await tx.db.deleteFrom(UNITS[kind].table).where('id', '=', id).execute();
        tellOfRoster(tx, viewer);
    });
