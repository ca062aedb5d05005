import * as z from 'zod';
import { unitNames } from '../../core/people/index.js';
import { inScope, CURRENT_STATUSES } from '../../core/permissions/index.js';

const counts = { joined: z.int(), total: z.int() };
const unitsSchema = z.array(z.object({ id: z.string().nullable(), name: z.string().nullable(), ...counts }));

export const joiningSchema = z.object({ ...counts, sites: unitsSchema, departments: unitsSchema });

const worstFirst = (one, other) =>
    one.joined / one.total - other.joined / other.total || other.total - one.total;

async function countsBy(ctx, viewer, kind) {
    const column = `employees.${kind}Id`;
    const rows = await ctx.db
        .selectFrom('employees')
        .select(({ fn }) => [
            `${column} as id`,
            fn.countAll().filterWhere('status', '=', 'active').as('joined'),
            fn.countAll().as('total'),
        ])
        .where('employees.companyId', '=', viewer.companyId)
        .where('status', 'in', CURRENT_STATUSES)
        .where(inScope(viewer, 'directory'))
        .groupBy(column)
        .execute();
    const names = new Map((await unitNames(ctx, viewer, kind)).map(({ id, name }) => [id, name]));
    return rows.map((row) => ({ ...row, name: names.get(row.id) ?? null })).sort(worstFirst);
}

/** How many of the viewer's people have joined: in all, and in each site and department. */
export async function readJoining(ctx, viewer) {
    const [sites, departments] = await Promise.all(
        ['site', 'department'].map((kind) => countsBy(ctx, viewer, kind)),
    );
    const sum = (count) => sites.reduce((total, site) => total + site[count], 0);
    return { joined: sum('joined'), total: sum('total'), sites, departments };
}
