import * as z from 'zod';
import { idField, pageFields, searchField } from '../../../rules/fields.js';
import { MOST_SEEN_A_CALL, NO_DEPARTMENT, REASONS, STANDINGS } from '../../../rules/reach.js';
import { NO_CONTENT, pageOf } from '../../platform/http/schemas.js';
import { downloadRoutes } from '../files/index.js';
import { subjectFor } from './access.js';
import { listMustReads } from './attention.js';
import { describeExport, exportReach } from './export.js';
import { acknowledge, recordSeen } from './receipts.js';
import { remind, setAutoRemind } from './reminders.js';
import { listReaders, readReach } from './report.js';
import { mustReadSchema, reachSchema, readerSchema, receiptSchema, reminderSchema } from './views.js';

const versionField = z.int32({ error: 'Say which version was read.' }).min(1);
const departmentField = z.union([idField, z.literal(NO_DEPARTMENT)]).optional();
const sightingSchema = z.object({ id: idField, version: versionField.optional() });

export const routes = [
    {
        method: 'POST',
        url: '/seen',
        access: 'member',
        summary: "Record that announcements or documents were on the caller's screen",
        body: z.object({ subjects: z.array(sightingSchema).min(1).max(MOST_SEEN_A_CALL) }),
        response: z.object({ receipts: z.array(receiptSchema) }),
        handler: async (ctx, { viewer, body }) => ({
            receipts: await recordSeen(ctx, viewer, body.subjects),
        }),
    },
    {
        method: 'GET',
        url: '/attention',
        access: 'member',
        summary: 'List what the caller has yet to confirm, soonest due first',
        query: z.object(pageFields),
        response: pageOf(mustReadSchema),
        handler: (ctx, { viewer, query }) => listMustReads(ctx, viewer, query),
    },
];

/** The routes that confirm one type of subject and report its reach, below a prefix such as `/posts`. */
export function reachRoutes(subjectType, prefix) {
    const subjectOf = (ctx, { viewer, params }) => subjectFor(ctx, viewer, subjectType, params.id);
    const forHr = ({ url, handler, ...route }) => ({
        ...route,
        url: `${prefix}/:id/${url}`,
        access: 'staff',
        handler: async (ctx, call) => handler(ctx, await subjectOf(ctx, call), call),
    });
    return [
        {
            method: 'POST',
            url: `${prefix}/:id/acknowledge`,
            access: 'member',
            summary: `Confirm having read a version of a ${subjectType}`,
            body: z.object({ version: versionField }),
            response: receiptSchema,
            handler: (ctx, { viewer, params, body }) =>
                acknowledge(ctx, viewer, subjectType, params.id, body),
        },
        forHr({
            method: 'GET',
            url: 'reach',
            summary: `Count who has seen and confirmed a ${subjectType}, and why others have not`,
            response: reachSchema,
            handler: readReach,
        }),
        forHr({
            method: 'PATCH',
            url: 'reach',
            summary: 'Turn the automatic reminder before the due date on or off',
            body: z.object({ autoRemind: z.boolean() }),
            response: NO_CONTENT,
            handler: (ctx, subject, { body }) => setAutoRemind(ctx, subject, body.autoRemind),
        }),
        forHr({
            method: 'GET',
            url: 'reach/people',
            summary: `List a ${subjectType}'s audience by name, with where each person stands`,
            query: z.object({
                ...pageFields,
                q: searchField,
                standing: z.enum([...STANDINGS, 'missing', 'done']).optional(),
                departmentId: departmentField,
            }),
            response: pageOf(readerSchema),
            handler: (ctx, subject, { viewer, query }) => listReaders(ctx, viewer, subject, query),
        }),
        ...downloadRoutes({
            url: `${prefix}/:id/reach/export`,
            access: 'staff',
            summary: `Get a link to a ${subjectType}'s audience as CSV, with where each person stands`,
            describe: async (ctx, call) => describeExport(await subjectOf(ctx, call)),
            send: exportReach,
        }),
        forHr({
            method: 'POST',
            url: 'remind',
            summary: 'Remind those who are missing, or only some of them',
            body: z.object({
                id: idField.optional(),
                standing: z.enum([...REASONS, 'missing']).optional(),
                departmentId: departmentField,
            }),
            response: reminderSchema,
            handler: (ctx, subject, { viewer, body }) => remind(ctx, viewer, subject, body),
        }),
    ];
}
