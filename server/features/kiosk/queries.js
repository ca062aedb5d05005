import { wordsOf } from '../../../rules/text.js';
import { paginate } from '../../platform/database/paging.js';
import { found } from '../../platform/errors.js';
import { peopleIn } from '../../core/audiences/index.js';
import { pageOfPeople } from '../../core/people/index.js';
import { say } from './wording.js';

const kiosksOf = (ctx, { companyId }) =>
    ctx.db.selectFrom('kiosks').selectAll().where('companyId', '=', companyId);

export const kioskById = async (ctx, viewer, id) =>
    found(await kiosksOf(ctx, viewer).where('id', '=', id).executeTakeFirst(), say.gone());

export const listKiosks = (ctx, viewer, page) =>
    paginate(kiosksOf(ctx, viewer).where('active', '=', true), page, { by: { 'kiosks.seq': 'number' } });

/** Matches names and numbers alone, and lists no one unasked: anyone may walk up to a kiosk. */
export function searchPeople(ctx, viewer, { q = '', ...page }) {
    const words = wordsOf(q);
    if (words.length === 0) return { items: [], nextCursor: null };
    const holds = (eb, word) =>
        eb.or([
            ctx.dialect.contains('sortName', word),
            eb(eb.fn('lower', ['employeeNumber']), 'like', `%${word}%`),
        ]);
    const matches = peopleIn(ctx, viewer.companyId)
        .select(['id', 'fullName', 'employeeNumber', 'photoFileId'])
        .where((eb) => eb.and(words.map((word) => holds(eb, word))));
    return pageOfPeople(ctx, viewer, matches, { ...page, q });
}
