import { sql } from 'kysely';
import { isAddressedTo } from '../../../rules/reach.js';
import { countAll } from '../../platform/database/rows.js';
import { audienceWithReceipts, hasConfirmed, hasSeen } from './standings.js';

/*
 * HR's lists show the figures of many subjects at once, so these avoid looking up 10,000 people for each.
 * A small audience is counted person by person. For a large one, all receipts are counted from their index,
 * and those of the few people outside it are taken off.
 */

/** How many people of each status each department has. */
const headcountsOf = (ctx, companyId) =>
    ctx.db
        .selectFrom('employees')
        .select(['departmentId', 'status', countAll])
        .where('companyId', '=', companyId)
        .groupBy(['departmentId', 'status'])
        .execute();

const total = (groups) => groups.reduce((sum, { count }) => sum + count, 0);

const figures =
    (subject) =>
    ({ fn }) => [
        fn.countAll().filterWhere(hasSeen(subject)).as('seen'),
        fn.countAll().filterWhere(hasConfirmed(subject)).as('acknowledged'),
    ];

const countInsiders = (ctx, subject) =>
    audienceWithReceipts(ctx, subject)
        .select((eb) => eb.fn.countAll().as('audience'))
        .select(figures(subject))
        .executeTakeFirstOrThrow();

function countAllButOutsiders(ctx, subject) {
    const { subjectId, companyId, audienceDeptIds } = subject;
    const receipts = ctx.db
        .selectFrom('receipts')
        .where('subjectId', '=', subjectId)
        .select(figures(subject));
    const outsiders = ctx.db
        .selectFrom('employees')
        .select('id')
        .where('companyId', '=', companyId)
        .where((eb) =>
            eb.or([
                eb('status', '=', sql.lit('deactivated')),
                ...(audienceDeptIds
                    ? [eb('departmentId', 'is', null), eb('departmentId', 'not in', audienceDeptIds)]
                    : []),
            ]),
        );
    const difference = (name) => sql`whole.${sql.ref(name)} - part.${sql.ref(name)}`.as(name);
    return ctx.db
        .selectFrom([receipts.as('whole'), receipts.where('employeeId', 'in', outsiders).as('part')])
        .select(['seen', 'acknowledged'].map(difference))
        .executeTakeFirstOrThrow();
}

async function countSubject(ctx, subject, headcounts) {
    const audience = total(
        headcounts.filter((group) => group.status !== 'deactivated' && isAddressedTo(subject, group)),
    );
    if (audience * 2 <= total(headcounts)) return countInsiders(ctx, subject);
    return { audience, ...(await countAllButOutsiders(ctx, subject)) };
}

/** For HR's lists: a Map from each tracked subject among `ids` to its `{ audience, seen, acknowledged }`. */
export async function reachCounts(ctx, { companyId }, ids) {
    const counts = new Map();
    if (ids.length === 0) return counts;
    const subjects = await ctx.db
        .selectFrom('trackedSubjects')
        .selectAll()
        .where('subjectId', 'in', ids)
        .execute();
    const headcounts = subjects.some(({ employeeId }) => !employeeId)
        ? await headcountsOf(ctx, companyId)
        : [];
    for (const subject of subjects.filter((one) => one.companyId === companyId)) {
        counts.set(subject.subjectId, await countSubject(ctx, subject, headcounts));
    }
    return counts;
}
