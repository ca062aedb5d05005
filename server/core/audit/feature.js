import * as z from 'zod';
import { AUDIT_TOPICS } from './topics.js';
import { dayField, idField, lineField } from '../../../rules/fields.js';
import { sortField } from '../../platform/database/sorting.js';
import { pageFields } from '../../platform/http/listFields.js';
import { pageOf } from '../../platform/http/schemas.js';
import { namesIn } from '../../platform/lookups.js';
import { downloadRoutes } from '../files/index.js';
import { describeExport, exportEntries } from './export.js';
import { AUDIT_SORTS, listEntries } from './queries.js';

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

const filterSchema = z.object({
    action: lineField('The action', 64).optional(),
    topic: z.enum(AUDIT_TOPICS).optional(),
    personId: idField.optional(),
    from: dayField.optional(),
    to: dayField.optional(),
    sort: sortField(AUDIT_SORTS, '-time'),
});

export const lookups = { kiosk: namesIn('kiosks', 'label') };

export const routes = [
    {
        method: 'GET',
        url: '/audit',
        access: 'administer',
        summary: 'List the audit log, newest first; personId finds what was done by or to someone',
        query: filterSchema.extend(pageFields),
        response: pageOf(entrySchema),
        handler: (ctx, { viewer, query }) => listEntries(ctx, viewer, query),
    },
    ...downloadRoutes({
        url: '/audit/export',
        access: 'administer',
        summary: 'Get a link to the entries that pass the same filters, as CSV',
        query: filterSchema,
        describe: describeExport,
        send: exportEntries,
    }),
];

export { holdings } from './holdings.js';
