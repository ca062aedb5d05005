import { forgetInAudit } from '../../core/audit/index.js';
import { deleteFilesOf } from '../../core/files/index.js';
import { withdrawNotices } from '../../core/notices/index.js';
import { say } from './wording.js';

const sentBy = (ctx, { id }) =>
    ctx.db.selectFrom('documentSubmissions').where('documentSubmissions.employeeId', '=', id);

async function deleteOwn(tx, table, person) {
    const rows = await tx.db.deleteFrom(table).where('employeeId', '=', person.id).returning('id').execute();
    const ids = rows.map(({ id }) => id);
    await withdrawNotices(tx, person.companyId, ids);
    await forgetInAudit(tx, ids);
    return ids;
}

// What was accepted is a document, and is exported, retained and erased as one.
export const holdings = {
    documentRequests: {
        title: say.requestsHeld,
        rowsOf: (ctx, { id, companyId }) =>
            ctx.db
                .selectFrom('documentRequests')
                .select(['id', 'createdAt as at', 'title as text', 'category', 'dueDay'])
                .where((eb) => eb.and({ companyId, employeeId: id })),
        async erase(tx, { person }) {
            for (const id of await deleteOwn(tx, 'documentSubmissions', person))
                await deleteFilesOf(tx, 'documentSubmission', id);
            await deleteOwn(tx, 'documentRequests', person);
        },
    },
    documentSubmissions: {
        title: say.submissionsHeld,
        rowsOf: (ctx, person) =>
            sentBy(ctx, person)
                .innerJoin('documentRequests', 'documentRequests.id', 'requestId')
                .select(['documentSubmissions.createdAt as at', 'title as text'])
                .select(['status', 'expiresOn', 'reason']),
        filesOf: (ctx, person) =>
            sentBy(ctx, person).select('fileId').where('status', '=', 'waiting').execute(),
    },
};
