import { hasAny } from '../../platform/database/rows.js';
import { companyOf } from '../../core/people/index.js';

/** Each step, with the rows of the company that show it done. */
const STEPS = {
    people: (rowsOf, viewer) => rowsOf('employees').where('id', '!=', viewer.id),
    invite: (rowsOf, viewer) => STEPS.people(rowsOf, viewer).where('passwordHash', 'is not', null),
    announce: (rowsOf) => rowsOf('posts').where('isAnnouncement', '=', true).where('state', '=', 'visible'),
    payslips: (rowsOf) => rowsOf('payslips'),
};

/** `[{ step, isDone }]`, or none once all are done or an admin has hidden them. */
export async function firstSteps(ctx, viewer) {
    if ((await companyOf(ctx, viewer)).firstStepsHiddenAt) return [];
    const rowsOf = (table) => ctx.db.selectFrom(table).where('companyId', '=', viewer.companyId);
    const steps = await Promise.all(
        Object.entries(STEPS).map(async ([step, proof]) => ({
            step,
            isDone: await hasAny(proof(rowsOf, viewer)),
        })),
    );
    return steps.every(({ isDone }) => isDone) ? [] : steps;
}
