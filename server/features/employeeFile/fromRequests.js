import { randomUUID } from 'node:crypto';
import { documentFileName } from '../../../rules/documents.js';
import { safeFileName } from '../../../rules/files.js';
import { lookUp } from '../../../rules/wording.js';
import { createOnce } from '../../platform/database/createOnce.js';
import { hasAny } from '../../platform/database/rows.js';
import { found, invalid } from '../../platform/errors.js';
import { audit } from '../../core/audit/index.js';
import { fileById } from '../../core/files/index.js';
import { personInScope } from '../../core/people/index.js';
import { checkCategory, giveDocuments, readDocument } from '../documents/index.js';
import { sendMessage, visibleRequestRow } from '../requests/index.js';
import { bindAsPdf } from './binding.js';
import { say } from './wording.js';

/* What passes between a person's request to HR and their file. Both take the sight of one and the right over the other. */

const authorOf = async (ctx, viewer, requestId) =>
    personInScope(ctx, viewer, 'documents', (await visibleRequestRow(ctx, viewer, requestId)).employeeId);

const auditDocument = (tx, viewer, verb, { id, employeeId }) =>
    audit(tx, viewer, {
        action: `document.${verb}`,
        subjectId: id,
        summary: say[verb]({ title: lookUp('document', id), owner: lookUp('person', employeeId) }),
    });

/** The file gets a copy as a PDF, so that each keeps its own readers and its own retention. */
export async function fileAttachment(ctx, viewer, requestId, { id = randomUUID(), fileId, ...details }) {
    const { id: employeeId } = await authorOf(ctx, viewer, requestId);
    const owner = { uploaderId: viewer.id, employeeId };
    if (await hasAny(ctx.db.selectFrom('documents').where((eb) => eb.and({ id, ...owner }))))
        return readDocument(ctx, viewer, id);

    await checkCategory(ctx, viewer, details.category);
    const file = await fileById(ctx, viewer, fileId);
    found(file?.subjectType === 'request' && file.subjectId === requestId, say.attachmentGone());
    await bindAsPdf(ctx, viewer, { title: details.title, files: [file] }, (tx, copyId) =>
        createOnce(tx, { table: 'documents', id, owner }, async () => {
            const [document] = await giveDocuments(tx, viewer, details, [{ id, employeeId, fileId: copyId }]);
            await auditDocument(tx, viewer, 'filed', document);
        }),
    );
    return readDocument(ctx, viewer, id);
}

/** The message names the document's own file. So only its readers open it, each opening is recorded, and a recall holds. */
export async function answerWithDocument(ctx, viewer, requestId, { id, documentId }) {
    const author = await authorOf(ctx, viewer, requestId);
    const document = await readDocument(ctx, viewer, documentId);
    if (document.employeeId !== author.id || document.recalledAt) throw invalid(say.notTheirs());
    const file = found(await fileById(ctx, viewer, document.fileId), say.submissionGone());
    async function link(tx) {
        await auditDocument(tx, viewer, 'answered', document);
        return [{ ...file, name: safeFileName(documentFileName(document)) }];
    }
    return sendMessage(ctx, viewer, requestId, { id }, link);
}
