import { DOCUMENT_CATEGORIES } from '../../../rules/documents.js';
import { isStaff } from '../../../rules/roles.js';
import { paginate } from '../../platform/database/paging.js';
import { wordIndex } from '../../platform/database/search.js';
import { found } from '../../platform/errors.js';
import { wasOpenedBy } from '../../core/opens/index.js';
import { personById, withColleague } from '../../core/people/index.js';
import { reachCounts, withReceipt } from '../../core/confirmations/index.js';
import { documentVisibleTo, recordVisibleTo, waysToHold } from './access.js';
import { documentView } from './views.js';

export const documentWords = wordIndex('documentWords');

export const lockDocument = (tx, id) => tx.lock(`documents:${id}`);

export const documentsOf = (ctx, rule) => ctx.db.selectFrom('documents').where(rule);

/** A document that the viewer may know of, as it is stored, or a 404. */
export const documentById = async (ctx, viewer, id) =>
    found(
        await documentsOf(ctx, recordVisibleTo(ctx, viewer))
            .selectAll()
            .where('id', '=', id)
            .executeTakeFirst(),
        'document',
    );

const withDetails = (ctx, viewer) => (documents) =>
    documents
        .selectAll('documents')
        .$call(withColleague('documents.employeeId', 'employee'))
        .$call(withReceipt('documents', viewer.id))
        .select((eb) =>
            eb
                .or(waysToHold(ctx, viewer).map((way) => way(eb)))
                .and(eb.not(wasOpenedBy(viewer.id, 'documents.fileId')(eb)))
                .as('isNew'),
        );

/** Each way has an index of its own, which one condition with an OR would not use. */
function heldBy(ctx, person) {
    const [own, shared] = waysToHold(ctx, person).map((way) =>
        documentsOf(ctx, way).select('documents.seq').where('documents.companyId', '=', person.companyId),
    );
    return (eb) => eb('documents.seq', 'in', own.unionAll(shared));
}

// With GROUP BY, SQLite would walk the whole company's index of categories.
const countByCategory = (documents) =>
    documents
        .select(({ fn }) =>
            DOCUMENT_CATEGORIES.map((category) =>
                fn.countAll().filterWhere('category', '=', category).as(category),
            ),
        )
        .executeTakeFirstOrThrow();

/** The page that `pageOf(query)` cuts from documents, as the viewer is shown it. */
export async function pageOfDocuments(ctx, viewer, documents, pageOf) {
    const { items, nextCursor } = await pageOf(documents.$call(withDetails(ctx, viewer)));
    return { items: items.map((row) => documentView(ctx, viewer, row)), nextCursor, counts: null };
}

const KINDS = {
    personal: (eb) => eb('documents.employeeId', 'is not', null),
    shared: (eb) => eb('documents.employeeId', 'is', null),
};

/** A person's documents with their counts, or for HR with no `employeeId` those of the whole company. */
export async function listDocuments(ctx, viewer, { employeeId, category, kind, recalled, q, ...page }) {
    const isForHr = isStaff(viewer) && employeeId !== viewer.id;
    if (!isForHr && (employeeId ?? viewer.id) !== viewer.id)
        return { items: [], nextCursor: null, counts: null };
    const person = isForHr ? employeeId && (await personById(ctx, viewer, employeeId)) : viewer;

    // One person's few documents are quicker read than looked up among everyone's matches.
    const pageOf = (documents) =>
        q && !person
            ? documentWords.find(ctx, documents, 'documents.seq', q, page)
            : paginate(documents, page, { by: { 'documents.seq': 'number' } });
    const rule = recalled ? recordVisibleTo : documentVisibleTo;
    const matching = documentsOf(ctx, rule(ctx, viewer))
        .$if(Boolean(recalled), (all) => all.where('documents.recalledAt', 'is not', null))
        .$if(Boolean(person), (all) => all.where(heldBy(ctx, person)))
        .$if(Boolean(kind), (all) => all.where(KINDS[kind]))
        .$if(Boolean(q && person), (all) => all.where(documentWords.has(ctx, 'documents.seq', q)));
    const chosen = matching.$if(Boolean(category), (all) => all.where('documents.category', '=', category));
    return {
        ...(await pageOfDocuments(ctx, viewer, chosen, pageOf)),
        counts: person && !page.cursor ? await countByCategory(matching) : null,
    };
}

export async function readDocument(ctx, viewer, id) {
    const row = await documentsOf(ctx, recordVisibleTo(ctx, viewer))
        .$call(withDetails(ctx, viewer))
        .where('documents.id', '=', id)
        .executeTakeFirst();
    return documentView(ctx, viewer, found(row, 'document'));
}

/** For HR, adds how far a document has got. */
export async function withReach(ctx, viewer, document) {
    if (!isStaff(viewer) || document.recalledAt) return document;
    return { ...document, reach: (await reachCounts(ctx, viewer, [document.id])).get(document.id) };
}

export async function listVersions(ctx, viewer, id, page) {
    await documentById(ctx, viewer, id);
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

export const fileIdsOf = async (ctx, id) =>
    (await ctx.db.selectFrom('documentVersions').select('id').where('documentId', '=', id).execute()).map(
        (version) => version.id,
    );
