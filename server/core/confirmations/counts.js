import { sql } from 'kysely';
import { isEveryone } from '../../../rules/audiences.js';
import { countOf, hasAny } from '../../platform/database/rows.js';
import { peopleIn } from '../audiences/index.js';
import { audienceWithReceipts, hasConfirmed, hasDone, hasSeen, unaskedAuthorOf } from './standings.js';
import { trackedSubjects } from './subjects.js';
import { FORMER_STATUSES } from '../permissions/index.js';

/*
 * HR's lists show the figures of many subjects at once, so these avoid looking up 10,000 people for each.
 * A chosen audience is counted person by person. For the whole company, all receipts are counted from their index,
 * and those of the few people who do not count are taken off.
 */

const figures =
    (subject) =>
    ({ fn }) => [
        fn.countAll().filterWhere(hasSeen(subject)).as('seen'),
        fn.countAll().filterWhere(hasConfirmed(subject)).as('acknowledged'),
    ];

const countPeople = (people, subject) =>
    people
        .select((eb) => eb.fn.countAll().as('audience'))
        .select(figures(subject))
        .executeTakeFirstOrThrow();

async function countEveryone(ctx, subject, headcount) {
    const { subjectId, companyId } = subject;
    const authorId = unaskedAuthorOf(subject) ?? '';
    const receipts = ctx.db
        .selectFrom('receipts')
        .where('subjectId', '=', subjectId)
        .select(figures(subject));
    const leavers = ctx.db
        .selectFrom('employees')
        .select('id')
        .where('companyId', '=', companyId)
        .where('status', 'in', FORMER_STATUSES.map(sql.lit));
    const difference = (name) => sql`whole.${sql.ref(name)} - part.${sql.ref(name)}`.as(name);
    const all = await ctx.db
        .selectFrom([receipts.as('whole'), receipts.where('employeeId', 'in', leavers).as('part')])
        .select(['seen', 'acknowledged'].map(difference))
        .executeTakeFirstOrThrow();
    const author = await countPeople(
        audienceWithReceipts(ctx, { ...subject, authorId: null })
            .where('employees.id', '=', authorId)
            .where((eb) => eb.not(hasConfirmed(subject))),
        subject,
    );
    return { ...all, audience: headcount - author.audience, seen: all.seen - author.seen };
}

const countTold = (ctx, subject) => {
    const told = ctx.db
        .selectFrom('toldPeople')
        .select('employeeId')
        .where('subjectId', '=', subject.subjectId)
        .where('version', '>=', subject.ackVersion);
    const people = audienceWithReceipts(ctx, subject).where('employees.id', 'in', told);
    return hasAny(told).then((isAny) =>
        isAny ? countOf(people.where((eb) => eb.not(hasDone(subject)))) : 0,
    );
};

/** For HR's lists: a Map from each subject among `ids` that has gone out to its `{ audience, seen, acknowledged, told }`. */
export async function reachCounts(ctx, { companyId }, ids) {
    const counts = new Map();
    let headcount;
    for (const subject of await trackedSubjects(ctx, ids)) {
        if (subject.companyId !== companyId || subject.state === 'draft') continue;
        const figuresOfIt = isEveryone(subject.audience)
            ? countEveryone(ctx, subject, (headcount ??= await countOf(peopleIn(ctx, companyId))))
            : countPeople(audienceWithReceipts(ctx, subject), subject);
        counts.set(subject.subjectId, { ...(await figuresOfIt), told: await countTold(ctx, subject) });
    }
    return counts;
}
