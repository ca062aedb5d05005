import { lookUp } from '../../../rules/wording.js';
import { recordOpen } from '../../core/opens/index.js';
import { signatureVisibleTo } from './access.js';
import { loadSuppliedIdentity } from './identity.js';
import { refuseInstead } from './protection.js';
import { say } from './wording.js';

export { holdings } from './holdings.js';
export { routes } from './routes.js';

const LINE_KINDS = ['signed', 'declined', 'countersigned'];

/** Opening a sealed copy is an access to its document. */
async function noteOpening(ctx, viewer, file, via) {
    const marks = ctx.db.selectFrom('signatures').select(['documentId', 'employeeId']);
    const { documentId, employeeId } = await marks.where('id', '=', file.subjectId).executeTakeFirstOrThrow();
    const summary = say.opened({ title: lookUp('document', documentId), name: lookUp('person', employeeId) });
    await recordOpen(ctx, viewer, {
        subjectType: 'document',
        subjectId: documentId,
        fileId: file.id,
        via,
        summary,
    });
}

export const subjects = {
    signature: { table: 'signatures', visibleTo: signatureVisibleTo, onFileLink: noteOpening },
};

export const confirmHooks = {
    check: refuseInstead(say.tapIsNotEnough),
    checkTelling: refuseInstead(say.tellingIsNotEnough),
    remark: ({ kind }) => LINE_KINDS.includes(kind) && say.remark({ kind }),
};

export const attach = (app, ctx) => loadSuppliedIdentity(ctx);
