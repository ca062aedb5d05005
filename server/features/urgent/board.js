import { sql } from 'kysely';
import { BOARD_STANDINGS } from '../../../rules/urgent.js';
import { inAudience } from '../../core/audiences/index.js';
import { managedSubject } from '../../core/confirmations/index.js';
import { matchingWords } from '../../core/people/index.js';
import { inScope, CURRENT_STATUSES } from '../../core/permissions/index.js';
import { prepared } from '../../platform/database/prepared.js';
import { countAll } from '../../platform/database/rows.js';
import { paginateSorted } from '../../platform/database/sorting.js';
import { invalid } from '../../platform/errors.js';
import { say } from './wording.js';

export const BY_SITE = { siteKey: 'string', sortName: 'string', id: 'string' };

const rollCallRows = prepared(({ db }, $) =>
    db.selectFrom('posts').select('rollCall').where('id', '=', $.subjectId),
);

export const hasRollCall = async (ctx, subject) => Boolean((await rollCallRows(ctx, subject))[0]?.rollCall);

export async function managedRollCall(ctx, viewer, id) {
    const subject = await managedSubject(ctx, viewer, 'post', id);
    if (!(await hasRollCall(ctx, subject))) throw invalid(say.noRollCall());
    return subject;
}

/** The audience, less a sender who has not answered. Whoever needs help stays, even if they have moved out of it. */
const isCalled =
    ({ audience, authorId }) =>
    (eb) =>
        eb.or([
            eb('answer', '=', 'help'),
            eb.and([
                eb('employees.status', 'in', CURRENT_STATUSES),
                inAudience(audience)(eb),
                eb('employees.id', '!=', authorId).or('answer', 'is not', null),
            ]),
        ]);

/** A query over the people of a roll call, each with their `standing`. */
export function rollOf(ctx, viewer, subject, { q, siteId } = {}) {
    const people = ctx.db
        .selectFrom('employees')
        .leftJoin('rollCallAnswers as given', (join) =>
            join.on('given.postId', '=', subject.subjectId).onRef('given.employeeId', '=', 'employees.id'),
        )
        .leftJoin('sites', 'sites.id', 'employees.siteId')
        .select(['employees.id', 'fullName', 'employees.sortName', 'employeeNumber', 'phone', 'answeredAt'])
        .select([
            'sites.name as siteName',
            sql`coalesce(sites.name, '')`.as('siteKey'),
            sql`coalesce(answer, 'waiting')`.as('standing'),
            sql`nullif(given."authorId", employees.id)`.as('markedById'),
        ])
        .where('employees.companyId', '=', subject.companyId)
        .where(isCalled(subject))
        .where(inScope(viewer, 'announce'))
        .$if(Boolean(siteId), (some) => some.where('employees.siteId', '=', siteId))
        .where(matchingWords(ctx, q));
    return ctx.db.selectFrom(people.as('roll'));
}

/** `{ help, waiting, safe }`. */
export async function tallyOf(roll) {
    const rows = await roll.select(['standing', countAll]).groupBy('standing').execute();
    const countFor = (name) => rows.find(({ standing }) => standing === name)?.count ?? 0;
    return Object.fromEntries(BOARD_STANDINGS.map((name) => [name, countFor(name)]));
}

export const withStanding = (roll, standing) => roll.selectAll().where('standing', '=', standing);

/** A page of the board: those who need help, then those who have not answered, then the safe, each by site. */
export async function readBoard(ctx, viewer, id, { standing, limit, cursor, ...filter }) {
    const roll = rollOf(ctx, viewer, await managedRollCall(ctx, viewer, id), filter);
    const runs = (standing ? [standing] : BOARD_STANDINGS).map((one) => withStanding(roll, one));
    const page = await paginateSorted(runs, { limit, cursor, sort: 'site' }, { site: BY_SITE });
    return { ...page, counts: await tallyOf(roll) };
}

/** The confirmations' `report` hook. */
export async function reportAnswers(ctx, { viewer, subject }) {
    const isAsked = await hasRollCall(ctx, subject);
    return { answers: isAsked ? await tallyOf(rollOf(ctx, viewer, subject)) : null };
}
