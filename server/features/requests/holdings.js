import { phrases } from '../../../rules/wording.js';
import { forgetInAudit } from '../../core/audit/index.js';
import { deleteFilesOf } from '../../core/files/index.js';
import { withdrawNotices } from '../../core/notices/index.js';

const say = phrases('requestErasure', { requests: 'Requests', messages: 'Messages about requests' });

const requestsOf = (ctx, { id }) => ctx.db.selectFrom('requests').where('employeeId', '=', id);
const entriesOf = (ctx, person) =>
    ctx.db.selectFrom('requestEvents').where('requestId', 'in', requestsOf(ctx, person).select('id'));

export const holdings = {
    requests: {
        title: say.requests,
        rowsOf: (ctx, person) =>
            requestsOf(ctx, person).select([
                'id',
                'createdAt as at',
                'title as text',
                'description',
                'type',
                'startDate',
                'endDate',
                'status',
                'outcome',
            ]),
        filesOf: (ctx, person) =>
            ctx.db
                .selectFrom('files')
                .select('id as fileId')
                .where('subjectType', '=', 'request')
                .where('subjectId', 'in', requestsOf(ctx, person).select('id'))
                .execute(),
        async erase(tx, { person }) {
            const ids = (await requestsOf(tx, person).select('id').execute()).map(({ id }) => id);
            for (const id of ids) {
                await deleteFilesOf(tx, 'request', id);
                await tx.db.deleteFrom('requestEvents').where('requestId', '=', id).execute();
            }
            await tx.db.deleteFrom('requests').where('employeeId', '=', person.id).execute();
            await withdrawNotices(tx, person.companyId, ids);
            await forgetInAudit(tx, ids);
        },
    },
    requestMessages: {
        title: say.messages,
        rowsOf: (ctx, person) =>
            entriesOf(ctx, person)
                .select(['createdAt as at', 'text', 'requestId', 'authorId'])
                .where('text', 'is not', null),
    },
};
