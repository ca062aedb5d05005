import { found } from '../../platform/errors.js';
import { recordOpen } from '../../core/opens/index.js';
import { isAmong, personById } from '../../core/people/index.js';
import { recordSeen } from '../../core/confirmations/index.js';
import { holdersOf } from './access.js';

/** A document in the words of the audit log. */
export async function describe(ctx, document) {
    const { employeeId, title, version } = document;
    const whose = employeeId ? ` of ${(await personById(ctx, document, employeeId)).fullName}` : '';
    return `${version > 1 ? `version ${version} of ` : ''}the document "${title}"${whose}`;
}

/** Runs whenever someone is handed the file of one of a document's versions. */
export const noteOpening = (ctx, viewer, file, via) =>
    ctx.transaction(async (tx) => {
        const row = await tx.db
            .selectFrom('documentVersions')
            .innerJoin('documents', 'documents.id', 'documentId')
            .select(['documents.id', 'companyId', 'employeeId', 'audienceDeptIds', 'title'])
            .select('documentVersions.version')
            .where('documentVersions.id', '=', file.id)
            .executeTakeFirst();
        const document = found(row, 'file');
        const what = await describe(tx, document);
        await recordOpen(tx, viewer, {
            subjectType: 'document',
            subjectId: document.id,
            fileId: file.id,
            via,
            summary: via === 'archive' ? `Downloaded ${what} in a ZIP` : `Opened ${what}`,
        });
        if (isAmong(viewer, holdersOf(document))) await recordSeen(tx, viewer, [document]);
    });
