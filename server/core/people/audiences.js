import { EVERYONE } from '../../../rules/audiences.js';
import { WHOLE_COMPANY } from '../permissions/index.js';
import { isStaff } from '../../../rules/roles.js';
import { countOf } from '../../platform/database/rows.js';
import { invalid } from '../../platform/errors.js';

/*
 * An audience is a list of department ids, or null for everyone, kept in an `audienceDeptIds` column.
 * It is matched against where people are now, so joiners and movers gain and lose access by themselves.
 */

/** An audience as the `to` of an event or a notice. */
export const audienceOf = (deptIds) => (deptIds ? { deptIds } : { everyone: true });

/** A `where` argument: the audience in `column` includes someone of this department (which may be null). */
export const audienceIncludes = (ctx, column, departmentId) => (eb) =>
    eb.or([eb(column, 'is', null), ctx.dialect.jsonHas(column, departmentId)]);

/** Whether a viewer is among the people that `to` names. */
export const isAmong = (viewer, { everyone, staff, deptIds, employeeIds }) =>
    Boolean(
        everyone ||
        (staff && isStaff(viewer)) ||
        deptIds?.includes(viewer.departmentId) ||
        employeeIds?.includes(viewer.id),
    );

/** A query over the current employees, invited ones included, that `to` names. */
export const peopleAmong = (ctx, companyId, { everyone, staff, deptIds = [], employeeIds = [] }) =>
    ctx.db
        .selectFrom('employees')
        .where('employees.companyId', '=', companyId)
        .where('employees.status', '!=', 'deactivated')
        .$if(!everyone, (people) =>
            people.where((eb) =>
                eb.or(
                    [
                        ['employees.role', staff ? ['hr', 'admin'] : []],
                        ['employees.departmentId', deptIds],
                        ['employees.id', employeeIds],
                    ]
                        .filter(([, values]) => values.length > 0)
                        .map(([column, values]) => eb(column, 'in', values)),
                ),
            ),
        );

/** Refuses ids that are not departments of the viewer's company. */
export async function checkDepartments(ctx, { companyId }, ids) {
    if (!ids?.length) return;
    const known = ctx.db.selectFrom('departments').where('companyId', '=', companyId).where('id', 'in', ids);
    if ((await countOf(known)) < ids.length) throw invalid('A chosen department does not exist.');
}

export const fromOldAddress = ({ everyone, staff, deptIds, ...address }) => ({
    ...address,
    ...((everyone || deptIds) && { audience: { ...EVERYONE, deptIds: everyone ? null : deptIds } }),
    ...(staff && { permission: 'moderate', over: WHOLE_COMPANY }),
});
