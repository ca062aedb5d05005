import { audienceWithReceipts, hasConfirmed, hasSeen } from './standings.js';

const countSubject = (ctx, subject) =>
    audienceWithReceipts(ctx, subject)
        .select(({ fn }) => [
            fn.countAll().as('audience'),
            fn.countAll().filterWhere(hasSeen(subject)).as('seen'),
            fn.countAll().filterWhere(hasConfirmed(subject)).as('acknowledged'),
        ])
        .executeTakeFirstOrThrow();

/** For HR's lists: a Map from each tracked subject among `ids` to its `{ audience, seen, acknowledged }`. */
export async function reachCounts(ctx, { companyId }, ids) {
    const counts = new Map();
    if (ids.length === 0) return counts;
    const subjects = await ctx.db
        .selectFrom('trackedSubjects')
        .selectAll()
        .where('subjectId', 'in', ids)
        .execute();
    for (const subject of subjects.filter((one) => one.companyId === companyId)) {
        counts.set(subject.subjectId, await countSubject(ctx, subject));
    }
    return counts;
}
