import { dayIn } from '../../../rules/days.js';
import { companyOf } from '../../core/people/index.js';

/** The viewer's company, with `today` in its time zone. */
export async function companyToday(ctx, viewer) {
    const company = await companyOf(ctx, viewer);
    return { ...company, today: dayIn(company.timeZone, ctx.nowMs()) };
}

/** A `where` argument for the rows of a `{ companyId, day }`. */
export const onDay = (companyDay) => (eb) => eb.and(companyDay);

/** Answering and showing take turns, in every process. */
export const lockDay = (tx, { companyId, day }) => tx.lock(`climate:${companyId}:${day}`);

export const readDay = (ctx, companyDay, columns) =>
    ctx.db.selectFrom('climateDays').select(columns).where(onDay(companyDay)).executeTakeFirst();

export const daysBetween = (ctx, companyId, days) =>
    ctx.db
        .selectFrom('climateDays')
        .where('companyId', '=', companyId)
        .where((eb) => eb.between('day', days[0], days.at(-1)))
        .orderBy('day');

export const responseCount = async (ctx, { id, today }) =>
    (await readDay(ctx, { companyId: id, day: today }, ['count']))?.count ?? 0;
