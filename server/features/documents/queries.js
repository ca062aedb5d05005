import { paginate } from '../../platform/database/paging.js';
import { found } from '../../platform/errors.js';
import { documentVisibleTo } from './access.js';

const documentsFor = (ctx, viewer) =>
    ctx.db.selectFrom('documents').selectAll('documents').where(documentVisibleTo(ctx, viewer));

export const readDocument = async (ctx, viewer, id) =>
    found(await documentsFor(ctx, viewer).where('documents.id', '=', id).executeTakeFirst(), 'document');

export const listDocuments = (ctx, viewer, { employeeId, category, ...page }) =>
    paginate(
        documentsFor(ctx, viewer).where((eb) => eb.and({ employeeId, category })),
        page,
        { by: { 'documents.seq': 'number' } },
    );
