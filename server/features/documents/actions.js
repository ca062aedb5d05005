import { createOnce } from '../../platform/database/createOnce.js';
import { emit } from '../../platform/events.js';
import { claimFiles } from '../files/index.js';
import { notifyEach } from '../notifications/index.js';
import { personById } from '../people/index.js';
import { readDocument } from './queries.js';
import { documentSchema } from './views.js';

export const giveDocument = (ctx, viewer, { id, ...fields }) =>
    ctx.transaction(async (tx) => {
        const { companyId } = viewer;
        const { employeeId, fileId, title } = fields;
        const owner = { uploaderId: viewer.id };
        const documentId = await createOnce(tx, { table: 'documents', id, owner }, async (newId) => {
            const subject = { subjectType: 'document', subjectId: newId };
            await personById(tx, viewer, employeeId);
            await claimFiles(tx, viewer, [fileId], { purposes: ['document'], ...subject });
            const document = {
                ...fields,
                ...owner,
                id: newId,
                seq: await tx.nextSeq(),
                companyId,
                version: 1,
                uploadedAt: tx.now(),
            };
            await tx.db.insertInto('documents').values(document).execute();
            const to = { staff: true, employeeIds: [employeeId] };
            emit(tx, { companyId, to, type: 'document.created', schema: documentSchema, data: document });
            await notifyEach(tx, [
                { companyId, employeeId, kind: 'document', ...subject, title: 'New document', body: title },
            ]);
        });
        return readDocument(tx, viewer, documentId);
    });
