import * as z from 'zod';
import { AUDIT_TOPICS } from '../../../rules/audit.js';
import { lineField, pageFields } from '../../../rules/fields.js';
import { lookUp } from '../../../rules/wording.js';
import { paginate } from '../../platform/database/paging.js';
import { pageOf } from '../../platform/http/schemas.js';
import { namesIn } from '../../platform/lookups.js';
import { wordFields } from '../../platform/wording.js';

const entrySchema = z.object({
    id: z.string(),
    action: z.string(),
    topic: z.string(),
    actorId: z.string().nullable(),
    actorType: z.string().nullable(),
    actorName: z.string().nullable(),
    subjectId: z.string().nullable(),
    summary: z.string(),
    createdAt: z.string(),
});

async function listEntries(ctx, { companyId, language }, { action, topic, ...page }) {
    const entries = ctx.db
        .selectFrom('auditEntries')
        .select(['seq as id', 'action', 'topic', 'actorId', 'actorType', 'subjectId', 'summary', 'createdAt'])
        .where((eb) => eb.and({ companyId, action, topic }));
    const { items, nextCursor } = await paginate(entries, page, { by: { seq: 'number' } });
    const named = items.map((entry) => ({
        ...entry,
        actorName: entry.actorId && lookUp(entry.actorType, entry.actorId),
    }));
    return { items: await wordFields(ctx, named, ['actorName', 'summary'], language), nextCursor };
}

export const lookups = { kiosk: namesIn('kiosks', 'label') };

export const routes = [
    {
        method: 'GET',
        url: '/audit',
        access: 'administer',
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
