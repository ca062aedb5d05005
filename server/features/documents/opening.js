import { found } from '../../platform/errors.js';
import { noteViewed } from '../../core/batches/index.js';
import { recordSeen } from '../../core/confirmations/index.js';
import { recordOpen } from '../../core/opens/index.js';
import { heldBy } from './access.js';
import { describe, say } from './wording.js';

/** Runs whenever someone is handed the file of one of a document's versions. */
export const noteOpening = (ctx, viewer, file, via = 'link') =>
    ctx.transaction(async (tx) => {
        const row = await tx.db
            .selectFrom('documentVersions')
            .innerJoin('documents', 'documents.id', 'documentId')
            .select(['documents.id', 'documents.employeeId', 'documentVersions.version'])
            .select((eb) => heldBy(viewer)(eb).as('isAddressed'))
            .where('documentVersions.id', '=', file.id)
            .executeTakeFirst();
        const document = found(row, say.gone());
        const summary = say.opened({ document: describe(document), via });
        await recordOpen(tx, viewer, {
            subjectType: 'document',
            subjectId: document.id,
            fileId: file.id,
            via,
            summary,
        });
        if (document.isAddressed) await recordSeen(tx, viewer, [document]);
        if (document.employeeId === viewer.id) await noteViewed(tx, viewer, file.id);
    });
