import { ROSTER_COLUMNS } from '../../../rules/rosterColumns.js';
import { foldText } from '../../../rules/text.js';
import { inSteps, pagesOf } from '../../platform/database/steps.js';
import { readTable } from '../../platform/tables/index.js';
import { word } from '../../platform/wording.js';
import { audit } from '../../core/audit/index.js';
import { ownUpload } from '../../core/files/index.js';
import { tellOfMany, tellOfRoster } from '../../core/people/index.js';
import { entryOf, layoutOf } from './entries.js';
import { rosterPlanner } from './plan.js';
import { departmentIds, saveChanges, saveNewPeople } from './save.js';
import { say } from './wording.js';

/** Maps a long list a piece at a time, so that other calls are answered meanwhile. */
async function inTurns(list, work) {
    const results = [];
    for await (const chunk of inSteps(list)) results.push(...(await work(chunk)));
    return results;
}

async function plannerFor(ctx, { companyId }) {
    const planner = rosterPlanner();
    const people = ctx.db
        .selectFrom('employees')
        .leftJoin('departments', 'departments.id', 'employees.departmentId')
        .select([
            'employees.id',
            'employeeNumber',
            'fullName',
            'email',
            'role',
            'status',
            'name as departmentName',
        ])
        .where('employees.companyId', '=', companyId);
    for await (const page of pagesOf(people, { employeeNumber: 'string' })) page.forEach(planner.know);
    return planner;
}

async function newDepartmentsIn(ctx, viewer, steps) {
    const known = await departmentIds(ctx, viewer);
    const fresh = new Map();
    for (const name of new Set(steps.map(({ entry, changes }) => (entry ?? changes).departmentName))) {
        const key = name && foldText(name);
        if (key && !known.has(key) && !fresh.has(key)) fresh.set(key, name);
    }
    return [...fresh.values()];
}

/** Each turn commits by itself. An import that is cut short is finished by running it again. */
async function apply(ctx, viewer, { additions, updates }, mailInvites) {
    const saved = {
        additions: await inTurns(additions, (steps) => saveNewPeople(ctx, viewer, steps, { mailInvites })),
        updates: await inTurns(updates, (steps) => saveChanges(ctx, viewer, steps)),
    };
    await ctx.transaction(async (tx) => {
        const added = saved.additions.filter(({ id }) => id).length;
        const summary = say.imported({ added, updated: updates.length });
        await audit(tx, viewer, { action: 'people.imported', summary });
        const tell = updates.length > 0 ? tellOfMany : tellOfRoster;
        tell(tx, viewer);
    });
    return saved;
}

const NOT_GIVEN = { id: null, inviteCode: null, departmentName: null, role: 'employee' };

export async function importRoster(ctx, viewer, { fileId, dryRun, mailInvites }) {
    const table = await readTable(ctx, await ownUpload(ctx, viewer, fileId, ['import']), ROSTER_COLUMNS);
    const layout = layoutOf(table);
    const { decide } = await plannerFor(ctx, viewer);
    const steps = await inTurns(table.rows, (records) =>
        records.map((record) => ({ row: record.row, ...decide(record.row, entryOf(record, layout)) })),
    );
    const matched = steps.filter(({ person }) => person);
    const plan = {
        additions: steps.filter(({ entry }) => entry),
        updates: matched.filter(({ changes }) => Object.keys(changes).length > 0),
    };
    const newDepartments = await newDepartmentsIn(ctx, viewer, [...plan.additions, ...plan.updates]);
    const { additions, updates } = dryRun ? plan : await apply(ctx, viewer, plan, mailInvites);
    return {
        created: additions
            .filter(({ entry }) => entry)
            .map(({ entry, ...step }) => ({ ...NOT_GIVEN, ...step, ...entry })),
        updated: updates.map(({ row, person, changes }) => ({
            row,
            ...person,
            ...changes,
            changed: Object.keys(changes),
        })),
        problems: [...steps, ...additions]
            .filter(({ problem }) => problem)
            .map(({ row, problem }) => ({ row, message: word(problem, viewer.language) })),
        unchanged: matched.length - updates.length,
        newDepartments,
        columns: layout.titles,
    };
}
