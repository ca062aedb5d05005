import { instantIn, shiftDay } from '../../../rules/days.js';
import { lookUp } from '../../../rules/wording.js';
import { paginateSorted } from '../../platform/database/sorting.js';
import { wordFields } from '../../platform/wording.js';
import { companyOf } from '../people/index.js';

export const AUDIT_SORTS = { time: { createdAt: 'string', seq: 'number' } };

/** Each half is read from its own index, so the cost follows the person's entries and not the whole log. */
function byOrAbout(ctx, personId) {
    const where = (column) => ctx.db.selectFrom('auditEntries').select('seq').where(column, '=', personId);
    return where('actorId').union(where('aboutId'));
}

/** A query over the entries that pass the filters. `from` and `to` are the company's days, and both count. */
export async function entriesMatching(ctx, viewer, { action, topic, personId, from, to }) {
    const { timeZone } = await companyOf(ctx, viewer);
    return ctx.db
        .selectFrom('auditEntries')
        .select(['seq as id', 'action', 'topic', 'actorId', 'actorType', 'subjectId', 'summary', 'createdAt'])
        .where((eb) => eb.and({ companyId: viewer.companyId, action, topic }))
        .$if(Boolean(personId), (all) => all.where('seq', 'in', byOrAbout(ctx, personId)))
        .$if(Boolean(from), (all) => all.where('createdAt', '>=', instantIn(timeZone, from)))
        .$if(Boolean(to), (all) => all.where('createdAt', '<', instantIn(timeZone, shiftDay(to, 1))));
}

/** Entries with their summaries and actors' names in the viewer's language. */
export function wordEntries(ctx, viewer, entries) {
    const named = entries.map((entry) => ({
        ...entry,
        actorName: entry.actorId && lookUp(entry.actorType, entry.actorId),
    }));
    return wordFields(ctx, named, ['actorName', 'summary'], viewer.language);
}

/** A page of `entriesMatching`. With no day to start from, the order of writing stands in for time: its indexes hold it. */
export function pageOfEntries(entries, query) {
    const sorts = query.from || query.to ? AUDIT_SORTS : { time: { seq: 'number' } };
    return paginateSorted(entries, query, sorts);
}

export async function listEntries(ctx, viewer, query) {
    const page = await pageOfEntries(await entriesMatching(ctx, viewer, query), query);
    return { ...page, items: await wordEntries(ctx, viewer, page.items) };
}
