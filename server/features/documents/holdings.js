import { DOCUMENT_CATEGORIES, documentFileName } from '../../../rules/documents.js';
import { phrases } from '../../../rules/wording.js';
import { forgetInAudit } from '../../core/audit/index.js';
import { eraseVersions } from '../../core/confirmations/index.js';
import { eraseSignatures } from '../signatures/index.js';
import { categoriesOf, categoryName } from './categories.js';
import { eraseDocument } from './withdrawal.js';

const say = phrases('documentErasure', { title: 'Documents', opens: 'Files opened' });

const documentsOf = (ctx, { id, companyId }) =>
    ctx.db.selectFrom('documents').where((eb) => eb.and({ companyId, employeeId: id }));
const liveOf = (ctx, person) => documentsOf(ctx, person).where('recalledAt', 'is', null);

export const holdings = {
    documents: {
        title: say.title,
        rowsOf: (ctx, person) =>
            liveOf(ctx, person).select([
                'id',
                'uploadedAt as at',
                'title as text',
                'category',
                'note',
                'version',
                'expiresOn',
            ]),
        filesOf: async (ctx, person) =>
            (await liveOf(ctx, person).selectAll().execute()).map((document) => ({
                fileId: document.fileId,
                name: documentFileName(document),
            })),
        retained: {
            kindsOf: async (ctx, viewer) =>
                [...DOCUMENT_CATEGORIES, ...(await categoriesOf(ctx, viewer)).map(({ id }) => id)].map(
                    (kind) => ({ kind, name: categoryName(kind) }),
                ),
            /** A person's signed copy of a shared document is retained as if it were their own. */
            rowsOf(ctx, category) {
                const filed = ctx.db
                    .selectFrom('documents')
                    .where('category', '=', category)
                    .where('recalledAt', 'is', null);
                const signed = filed
                    .innerJoin('signatures', 'signatures.documentId', 'documents.id')
                    .select('signatures.employeeId')
                    .where('documents.employeeId', 'is', null)
                    .where('signatures.kind', '=', 'signed');
                return ctx.db
                    .selectFrom(filed.select('employeeId').unionAll(signed).as('held'))
                    .select('employeeId');
            },
        },
        async erase(tx, { person, actor, kind: category }) {
            const documents = await documentsOf(tx, person)
                .selectAll()
                .where((eb) => eb.and({ category }))
                .execute();
            const ids = documents.map(({ id }) => id);
            for (const document of documents) await eraseDocument(tx, actor, document);
            const filed = tx.db
                .selectFrom('documents')
                .select('id')
                .where((eb) => eb.and({ companyId: person.companyId, category }));
            await eraseSignatures(tx, { documentIds: filed, employeeId: person.id });
            await eraseVersions(tx, ids);
            await forgetInAudit(tx, ids);
        },
    },
    opens: {
        title: say.opens,
        isKept: true,
        rowsOf: (ctx, { id }) =>
            ctx.db
                .selectFrom('opens')
                .innerJoin('files', 'files.id', 'opens.fileId')
                .select(['openedAt as at', 'files.name as text'])
                .where('openerId', '=', id),
    },
};
