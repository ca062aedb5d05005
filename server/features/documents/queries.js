import { DOCUMENT_CATEGORIES } from '../../../rules/documents.js';
import { paginate } from '../../platform/database/paging.js';
import { wordIndex } from '../../platform/database/search.js';
import { forbidden, found } from '../../platform/errors.js';
import { wasOpenedBy } from '../../core/opens/index.js';
import { personInScope, withColleague } from '../../core/people/index.js';
import { ANY_SCOPE, can } from '../../core/permissions/index.js';
import { reachCounts, withReceipt, withTerms } from '../../core/confirmations/index.js';
import { documentVisibleTo, heldBy, managedBy, recordVisibleTo, waysToHold } from './access.js';
import { categoriesOf } from './categories.js';
import { documentView, inAnothersFile } from './views.js';
import { say } from './wording.js';

export const documentWords = wordIndex('documentWords');

export const lockDocument = (tx, id) => tx.lock(`documents:${id}`);

export const documentsOf = (ctx, rule) => ctx.db.selectFrom('documents').where(rule);

const recordOf = (ctx, viewer, id) =>
    documentsOf(ctx, recordVisibleTo(ctx, viewer)).where('documents.id', '=', id);

/** The row of a document that the viewer manages. One that they only read is a 403, and any other a 404. */
export async function managedDocument(ctx, viewer, id) {
    const row = await recordOf(ctx, viewer, id)
        .selectAll()
        .select((eb) => managedBy(viewer)(eb).as('isManaged'))
        .executeTakeFirst();
    if (!found(row, say.gone()).isManaged) throw forbidden(say.notYours());
    return row;
}

const withDetails =
    (viewer, reader = viewer) =>
    (documents) =>
        documents
            .selectAll('documents')
            .$call(withColleague('documents.employeeId', 'employee'))
            .$call(withTerms('documents'))
            .$call(withReceipt('documents', reader.id))
            .select((eb) => [
                heldBy(viewer)(eb).as('isAddressed'),
                managedBy(viewer)(eb).as('isManaged'),
                wasOpenedBy(viewer.id, 'documents.fileId')(eb).as('wasOpened'),
            ]);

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

/** The page that `pageOf(query)` cuts from documents, as the viewer is shown it: from the file of `holder`, if given. */
export async function pageOfDocuments(ctx, viewer, documents, pageOf, holder) {
    const { items, nextCursor } = await pageOf(documents.$call(withDetails(viewer, holder)));
    const views = await Promise.all(items.map((row) => documentView(ctx, viewer, row)));
    return { items: holder ? views.map(inAnothersFile) : views, nextCursor, counts: null };
}

const KINDS = {
    personal: (eb) => eb('documents.employeeId', 'is not', null),
    shared: (eb) => eb('documents.employeeId', 'is', null),
};

/** A person's documents with their counts, or with no `employeeId` all those that the viewer manages. */
export async function listDocuments(ctx, viewer, { employeeId, category, kind, recalled, q, ...page }) {
    const isForHr = can(viewer, 'documents', ANY_SCOPE) && employeeId !== viewer.id;
    if (!isForHr && (employeeId ?? viewer.id) !== viewer.id)
        return { items: [], nextCursor: null, counts: null };
    const person = isForHr
        ? employeeId && (await personInScope(ctx, viewer, 'documents', employeeId))
        : viewer;

    // One person's few documents are quicker read than looked up among everyone's matches.
    const pageOf = (documents) =>
        q && !person
            ? documentWords.find(ctx, documents, 'documents.seq', q, page)
            : paginate(documents, page, { by: { 'documents.seq': 'number' } });
    const rule = recalled ? recordVisibleTo : documentVisibleTo;
    const matching = documentsOf(ctx, rule(ctx, viewer))
        .$if(Boolean(recalled), (all) => all.where('documents.recalledAt', 'is not', null))
        .where(person ? inFileOf(ctx, person) : managedBy(viewer))
        .$if(Boolean(kind), (all) => all.where(KINDS[kind]))
        .$if(Boolean(q && person), (all) => all.where(documentWords.has(ctx, 'documents.seq', q)));
    const chosen = matching.$if(Boolean(category), (all) => all.where('documents.category', '=', category));
    return {
        ...(await pageOfDocuments(ctx, viewer, chosen, pageOf, isForHr ? person : undefined)),
        counts:
            person && !page.cursor ? await countByCategory(matching, await categoriesOf(ctx, viewer)) : null,
    };
}

export async function readDocument(ctx, viewer, id) {
    const row = await recordOf(ctx, viewer, id).$call(withDetails(viewer)).executeTakeFirst();
    return documentView(ctx, viewer, found(row, say.gone()));
}

/** For those who manage it, adds how far a document has got. */
export async function withReach(ctx, viewer, document) {
    if (!document.can.edit) return document;
    return { ...document, reach: (await reachCounts(ctx, viewer, [document.id])).get(document.id) };
}

export async function listVersions(ctx, viewer, id, page) {
    await readDocument(ctx, viewer, id);
    const versions = ctx.db
        .selectFrom('documentVersions')
        .innerJoin('employees', 'employees.id', 'uploaderId')
        .select([
            'documentVersions.id as fileId',
            'version',
            'note',
            'uploadedAt',
            'fullName as uploaderName',
        ])
        .where('documentId', '=', id);
    return paginate(versions, page, { by: { version: 'number' } });
}
