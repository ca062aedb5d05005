import { paginate } from '../../platform/database/paging.js';
import { wordIndex } from '../../platform/database/search.js';
import { forbidden, found } from '../../platform/errors.js';
import { wasOpenedBy } from '../../core/opens/index.js';
import { withColleague } from '../../core/people/index.js';
import { reachCounts, withReceipt, withTerms } from '../../core/confirmations/index.js';
import { hasSignatureFor } from '../signatures/index.js';
import { heldBy, managedBy, recordVisibleTo } from './access.js';
import { documentView } from './views.js';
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

export const withDetails =
    (ctx, viewer, reader = viewer) =>
    (documents) =>
        documents
            .selectAll('documents')
            .$call(withColleague('documents.employeeId', 'employee'))
            .$call(withTerms('documents'))
            .$call(withReceipt('documents', reader.id))
            .select((eb) => [
                heldBy(viewer)(eb).as('isAddressed'),
                managedBy(viewer)(eb).as('isManaged'),
                hasSignatureFor(ctx, viewer, 'documents.id')(eb).as('hasSignatures'),
                wasOpenedBy(viewer.id, 'documents.fileId')(eb).as('wasOpened'),
            ]);

export async function readDocument(ctx, viewer, id) {
    const row = await recordOf(ctx, viewer, id).$call(withDetails(ctx, viewer)).executeTakeFirst();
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
