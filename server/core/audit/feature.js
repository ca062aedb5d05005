import * as z from 'zod';
import { AUDIT_TOPICS } from '../../../rules/audit.js';
import { lineField, pageFields } from '../../../rules/fields.js';
import { paginate } from '../../platform/database/paging.js';
import { pageOf } from '../../platform/http/schemas.js';

const entrySchema = z.object({
    id: z.string(),
    action: z.string(),
    topic: z.string(),
    actorId: z.string().nullable(),
    actorName: z.string().nullable(),
    subjectId: z.string().nullable(),
    summary: z.string(),
    createdAt: z.string(),
});

function listEntries(ctx, { companyId }, { action, topic, ...page }) {
    const entries = ctx.db
        .selectFrom('auditEntries')
        .leftJoin('employees', 'employees.id', 'actorId')
        .select(['seq as id', 'action', 'topic', 'actorId', 'fullName as actorName', 'subjectId', 'summary'])
        .select('auditEntries.createdAt')
        .where((eb) => eb.and({ 'auditEntries.companyId': companyId, action, topic }));
    return paginate(entries, page, { by: { seq: 'number' } });
}

export const routes = [
    {
        method: 'GET',
        url: '/audit',
        access: 'admin',
        summary: 'List the audit log, newest first',
        query: z.object({
            ...pageFields,
            action: lineField('The action', 64).optional(),
            topic: z.enum(AUDIT_TOPICS).optional(),
        }),
        response: pageOf(entrySchema),
        handler: (ctx, { viewer, query }) => listEntries(ctx, viewer, query),
    },
];
