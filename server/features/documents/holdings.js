import { DOCUMENT_CATEGORIES, documentFileName } from '../../../rules/documents.js';
import { phrases } from '../../../rules/wording.js';
import { forgetInAudit } from '../../core/audit/index.js';
import { eraseVersions } from '../../core/confirmations/index.js';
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
            rowsOf: (ctx, category) =>
                ctx.db
                    .selectFrom('documents')
                    .select('employeeId')
                    .where('category', '=', category)
                    .where('recalledAt', 'is', null),
        },
        async erase(tx, { person, actor, kind: category }) {
            const documents = await documentsOf(tx, person)
                .selectAll()
                .where((eb) => eb.and({ category }))
                .execute();
            const ids = documents.map(({ id }) => id);
            for (const document of documents) await eraseDocument(tx, actor, document);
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
