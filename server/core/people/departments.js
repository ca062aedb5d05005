import { foldText } from '../../../rules/text.js';
import { createOnce } from '../../platform/database/createOnce.js';
import { paginate } from '../../platform/database/paging.js';
import { countAll, hasAny } from '../../platform/database/rows.js';
import { conflict, found } from '../../platform/errors.js';
import { peopleAmong } from './audiences.js';
import { tellOfEveryone, tellStaff } from './events.js';
import { lockRoster } from './queries.js';

const departmentsOf = (ctx, { companyId }) =>
    ctx.db.selectFrom('departments').where('departments.companyId', '=', companyId);

const withMembers = (ctx, viewer) =>
    departmentsOf(ctx, viewer)
        .selectAll('departments')
        .select(
            peopleAmong(ctx, viewer.companyId, { everyone: true })
                .whereRef('employees.departmentId', '=', 'departments.id')
                .select(countAll)
                .as('memberCount'),
        );

const departmentById = async (ctx, viewer, id) =>
    found(await withMembers(ctx, viewer).where('id', '=', id).executeTakeFirst(), 'department');

/** Every department's `{ id, name }`, by name. */
export const departmentNames = (ctx, viewer) =>
    departmentsOf(ctx, viewer).select(['id', 'name']).orderBy('sortName').execute();

export const listDepartments = (ctx, viewer, page) =>
    paginate(withMembers(ctx, viewer), page, { by: { 'departments.sortName': 'string' }, direction: 'asc' });

async function freeName(tx, viewer, id, name) {
    const sortName = foldText(name);
    if (await hasAny(departmentsOf(tx, viewer).where('sortName', '=', sortName).where('id', '!=', id))) {
        throw conflict(`There is already a department named ${name}.`);
    }
    return { name, sortName };
}

export const addDepartment = (ctx, viewer, { id, name }) =>
    ctx.transaction(async (tx) => {
        await lockRoster(tx, viewer);
        const owner = { companyId: viewer.companyId };
        const departmentId = await createOnce(tx, { table: 'departments', id, owner }, async (newId) => {
            const names = await freeName(tx, viewer, newId, name);
            await tx.db
                .insertInto('departments')
                .values({ id: newId, ...owner, ...names })
                .execute();
            tellStaff(tx, viewer);
        });
        return departmentById(tx, viewer, departmentId);
    });

export const renameDepartment = (ctx, viewer, id, { name }) =>
    ctx.transaction(async (tx) => {
        await lockRoster(tx, viewer);
        const department = await departmentById(tx, viewer, id);
        await tx.db
            .updateTable('departments')
            .set(await freeName(tx, viewer, id, name))
            .where('id', '=', id)
            .execute();
        tellOfEveryone(tx, viewer, { deptIds: [id] });
        return { ...department, name };
    });

/** Audiences keep the removed id, which then names no one: they never widen. */
export const removeDepartment = (ctx, viewer, id) =>
    ctx.transaction(async (tx) => {
        await lockRoster(tx, viewer);
        const { memberCount } = await departmentById(tx, viewer, id);
        if (memberCount > 0) throw conflict('Move its people to another department first.');
        await tx.db
            .updateTable('employees')
            .set({ departmentId: null })
            .where('departmentId', '=', id)
            .execute();
        await tx.db.deleteFrom('departments').where('id', '=', id).execute();
        tellStaff(tx, viewer);
    });
