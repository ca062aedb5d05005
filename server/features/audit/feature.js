import * as z from 'zod';
import { lineField, pageFields } from '../../../rules/fields.js';
import { paginate } from '../../platform/database/paging.js';
import { pageOf } from '../../platform/http/schemas.js';

const entrySchema = z.object({
    id: z.string(),
    action: z.string(),
    actorId: z.string().nullable(),
    actorName: z.string().nullable(),
    subjectId: z.string().nullable(),
    summary: z.string(),
    createdAt: z.string(),
});

export const routes = [
    {
        method: 'GET',
        url: '/audit',
        access: 'admin',
        summary: 'List the audit log, newest first',
        query: z.object({ ...pageFields, action: lineField('The action', 64).optional() }),
        response: pageOf(entrySchema),
        handler: (ctx, { viewer, query }) =>
            paginate(
                ctx.db
                    .selectFrom('auditEntries')
                    .leftJoin('employees', 'employees.id', 'actorId')
                    .select([
                        'seq as id',
                        'action',
                        'actorId',
                        'fullName as actorName',
                        'subjectId',
                        'summary',
                    ])
                    .select('auditEntries.createdAt')
                    .where('auditEntries.companyId', '=', viewer.companyId)
                    .$if(Boolean(query.action), (entries) => entries.where('action', '=', query.action)),
                query,
                { by: { seq: 'number' } },
            ),
    },
];
