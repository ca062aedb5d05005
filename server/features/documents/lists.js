import { DOCUMENT_CATEGORIES } from '../../../rules/documents.js';
import { wordsOf } from '../../../rules/text.js';
import { paginate, toPage } from '../../platform/database/paging.js';
import { paginateSorted } from '../../platform/database/sorting.js';
import { matchingWords, personInScope } from '../../core/people/index.js';
import { ANY_SCOPE, can } from '../../core/permissions/index.js';
import { documentVisibleTo, managedBy, recordVisibleTo, waysToHold } from './access.js';
import { categoriesOf } from './categories.js';
import { withMatches } from './pages.js';
import { documentsOf, documentWords, withDetails } from './queries.js';
import { documentView, inAnothersFile } from './views.js';

const BY_SEQ = { 'documents.seq': 'number' };

export const DOCUMENT_SORTS = {
    sent: BY_SEQ,
    title: { 'documents.sortTitle': 'string', ...BY_SEQ },
    person: { 'documents.sortOwner': 'string null', ...BY_SEQ },
    expires: { 'documents.expiresOn': 'string null', ...BY_SEQ },
};

export const NEWEST_FIRST = '-sent';

const SORT_VALUES = {
    title: ({ fn }) => fn('lower', ['title']).as('sortTitle'),
    person: ({ selectFrom }) =>
        selectFrom('employees')
            .select('sortName')
            .whereRef('employees.id', '=', 'documents.employeeId')
            .as('sortOwner'),
};

const KINDS = {
    personal: (eb) => eb('documents.employeeId', 'is not', null),
    shared: (eb) => eb('documents.employeeId', 'is', null),
};

/** `heldBy` for a list. Each way has an index of its own, which one condition with an OR would not use. */
function inFileOf(ctx, person) {
    const [own, shared] = waysToHold(person).map((way) =>
        documentsOf(ctx, way).select('documents.seq').where('documents.companyId', '=', person.companyId),
    );
    return (eb) => eb('documents.seq', 'in', own.unionAll(shared));
}

// With GROUP BY, SQLite would walk the whole company's index of categories.
const countByCategory = (documents, own) =>
    documents
        .select(({ fn }) =>
            [...DOCUMENT_CATEGORIES, ...own.map(({ id }) => id)].map((category) =>
                fn.countAll().filterWhere('category', '=', category).as(category),
            ),
        )
        .executeTakeFirstOrThrow();

const ownerMatches =
    (ctx, { companyId }, q) =>
    (eb) =>
        wordsOf(q).length === 0
            ? eb.lit(false)
            : eb(
                  'documents.employeeId',
                  'in',
                  ctx.db
                      .selectFrom('employees')
                      .select('id')
                      .where('companyId', '=', companyId)
                      .where(matchingWords(ctx, q)),
              );

/** Among a whole company's documents, the words and the owners each have an index. Their pages are merged. */
async function newestMatches(ctx, viewer, documents, q, page) {
    const pages = [
        await documentWords.find(ctx, documents, 'documents.seq', q, page),
        await paginate(documents.where(ownerMatches(ctx, viewer, q)), page, { by: BY_SEQ }),
    ];
    const bySeq = new Map(pages.flatMap(({ items }) => items).map((row) => [row.seq, row]));
    const rows = [...bySeq.values()].sort((one, other) => other.seq - one.seq);
    const merged = toPage(rows, page.limit, ({ seq }) => [seq]);
    return { ...merged, nextCursor: merged.nextCursor ?? pages[0].nextCursor ?? pages[1].nextCursor };
}

function sortedPage(ctx, documents, details, page) {
    const value = SORT_VALUES[page.sort.replace('-', '')];
    const sortable = value
        ? ctx.db.selectFrom(documents.selectAll().select(value).as('documents'))
        : documents;
    return paginateSorted(sortable.$call(details), page, DOCUMENT_SORTS);
}

const inCategory = (category) => (documents) =>
    category ? documents.where('documents.category', '=', category) : documents;

async function shown(ctx, viewer, { items, nextCursor }, q) {
    const views = await Promise.all(items.map((row) => documentView(ctx, viewer, row)));
    return { items: q ? await withMatches(ctx, views, q) : views, nextCursor, counts: null };
}

/** A page of documents that the viewer manages. `q` finds by title, text or owner. */
export async function pageOfManaged(ctx, viewer, managed, { q, category, ...page }) {
    const documents = managed.$call(inCategory(category));
    const details = withDetails(ctx, viewer);
    if (q && page.sort === NEWEST_FIRST)
        return shown(ctx, viewer, await newestMatches(ctx, viewer, documents.$call(details), q, page), q);
    const matching = documents.$if(Boolean(q), (all) =>
        all.where((eb) =>
            eb.or([ownerMatches(ctx, viewer, q)(eb), documentWords.has(ctx, 'documents.seq', q)(eb)]),
        ),
    );
    return shown(ctx, viewer, await sortedPage(ctx, matching, details, page), q);
}

/** One person's few documents are quicker read than looked up among everyone's matches. */
async function pageOfFile(ctx, viewer, person, visible, { q, category, ...page }) {
    const matching = visible
        .where(inFileOf(ctx, person))
        .$if(Boolean(q), (all) => all.where(documentWords.has(ctx, 'documents.seq', q)));
    const rows = await sortedPage(
        ctx,
        matching.$call(inCategory(category)),
        withDetails(ctx, viewer, person),
        page,
    );
    const { items, nextCursor } = await shown(ctx, viewer, rows, q);
    return {
        items: person.id === viewer.id ? items : items.map(inAnothersFile),
        nextCursor,
        counts: page.cursor ? null : await countByCategory(matching, await categoriesOf(ctx, viewer)),
    };
}

/** A person's documents with their counts, or with no `employeeId` all those that the viewer manages. */
export async function listDocuments(ctx, viewer, { employeeId, kind, recalled, ...asked }) {
    const isForHr = can(viewer, 'documents', ANY_SCOPE) && employeeId !== viewer.id;
    if (!isForHr && (employeeId ?? viewer.id) !== viewer.id)
        return { items: [], nextCursor: null, counts: null };
    const rule = recalled ? recordVisibleTo : documentVisibleTo;
    const visible = documentsOf(ctx, rule(ctx, viewer))
        .$if(Boolean(recalled), (all) => all.where('documents.recalledAt', 'is not', null))
        .$if(Boolean(kind), (all) => all.where(KINDS[kind]));
    if (isForHr && !employeeId) return pageOfManaged(ctx, viewer, visible.where(managedBy(viewer)), asked);
    const person = isForHr ? await personInScope(ctx, viewer, 'documents', employeeId) : viewer;
    return pageOfFile(ctx, viewer, person, visible, asked);
}
