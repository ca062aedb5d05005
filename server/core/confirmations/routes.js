import * as z from 'zod';
import { idField } from '../../../rules/fields.js';
import { MOST_SEEN_A_CALL, REASONS } from '../../../rules/reach.js';
import { sortField } from '../../platform/database/sorting.js';
import { pageFields, searchField } from '../../platform/http/listFields.js';
import { NO_CONTENT, pageOf } from '../../platform/http/schemas.js';
import { downloadRoutes } from '../files/index.js';
import { managedSubject, personFor } from './access.js';
import { listMustReads } from './attention.js';
import { personCertificate, sendCertificate, subjectCertificate } from './certificates.js';
import { describeExport, exportReach } from './export.js';
import { peopleField, unitFields, versionField } from './fields.js';
import { inPersonRoutes } from './inPersonRoutes.js';
import { linesOfPerson, linesOfSubject, listDeleted, pageOfLines } from './lines.js';
import { acknowledge, recordSeen } from './receipts.js';
import { remind, setAutoRemind } from './reminders.js';
import { READER_SORTS, listReaders, readReach } from './report.js';
import { forReport } from './standings.js';
import { MANAGING_PERMISSIONS, SUBJECT_TYPES } from './subjectTypes.js';
import { readTrends } from './trends.js';
import {
    lineSchema,
    mustReadSchema,
    owedSchema,
    ownLineSchema,
    ownLineView,
    reachSchema,
    readerSchema,
    receiptSchema,
    reminderSchema,
    trendsSchema,
} from './views.js';

const sightingSchema = z.object({ id: idField, version: versionField.optional() });

export const routes = [
    {
        method: 'POST',
        url: '/seen',
        access: ['member', 'leaver'],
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
        response: pageOf(owedSchema),
        handler: (ctx, { viewer, query }) => listMustReads(ctx, viewer, viewer, query),
    },
    {
        method: 'GET',
        url: '/reach-trends',
        access: 'announce',
        summary: 'Count how soon the announcements of the last 90 days were seen, and where they were not',
        response: trendsSchema,
        handler: (ctx, { viewer }) => readTrends(ctx, viewer),
    },
    {
        method: 'GET',
        url: '/deleted-must-reads',
        access: MANAGING_PERMISSIONS,
        summary: 'List the deleted announcements and documents whose confirmed versions the record keeps',
        query: z.object(pageFields),
        response: pageOf(mustReadSchema),
        handler: (ctx, { viewer, query }) => listDeleted(ctx, viewer, query),
    },
    {
        method: 'GET',
        url: '/people/:id/attention',
        access: ['member', 'leaver'],
        summary: 'List what a person has yet to confirm, soonest due first',
        query: z.object(pageFields),
        response: pageOf(owedSchema),
        handler: async (ctx, { viewer, params, query }) =>
            listMustReads(ctx, viewer, await personFor(ctx, viewer, params.id), query),
    },
    {
        method: 'GET',
        url: '/people/:id/confirmations',
        access: ['member', 'leaver'],
        summary: 'List all that a person has confirmed, the newest first',
        query: z.object(pageFields),
        response: pageOf(ownLineSchema),
        handler: async (ctx, { viewer, params, query }) =>
            pageOfLines(
                ctx,
                viewer,
                linesOfPerson(ctx, viewer, await personFor(ctx, viewer, params.id)),
                query,
                ownLineView,
            ),
    },
    ...downloadRoutes({
        url: '/people/:id/certificate',
        access: ['member', 'leaver'],
        summary: 'Get a link to a PDF of all that a person has confirmed',
        describe: async (ctx, { viewer, params }) =>
            personCertificate(await personFor(ctx, viewer, params.id), viewer.language),
        send: sendCertificate,
    }),
];

/**
 * The routes that confirm one type of subject and report its reach, below a prefix such as `/posts`.
 * `confirmFields` and `reachFields` are the zod fields that `confirmHooks` add to the call and to the report.
 */
export function reachRoutes(subjectType, prefix, { confirmFields, reachFields = {} } = {}) {
    const access = SUBJECT_TYPES[subjectType].permission;
    const subjectOf = async (ctx, { viewer, params }) =>
        forReport(ctx, await managedSubject(ctx, viewer, subjectType, params.id));
    const forManagers = ({ url, handler, ...route }) => ({
        ...route,
        url: `${prefix}/:id/${url}`,
        access,
        handler: async (ctx, call) => handler(ctx, await subjectOf(ctx, call), call),
    });
    return [
        {
            method: 'POST',
            url: `${prefix}/:id/acknowledge`,
            access: 'member',
            summary: `Confirm having read a version of a ${subjectType}`,
            body: z.object({ version: versionField, ...confirmFields }),
            response: receiptSchema,
            handler: (ctx, { viewer, params, body }) =>
                acknowledge(ctx, viewer, subjectType, params.id, body),
        },
        forManagers({
            method: 'GET',
            url: 'reach',
            summary: `Count who has seen and confirmed a ${subjectType}, and why others have not`,
            response: reachSchema.extend(reachFields),
            handler: (ctx, subject, { viewer }) => readReach(ctx, viewer, subject),
        }),
        forManagers({
            method: 'PATCH',
            url: 'reach',
            summary: 'Turn the automatic reminder before the due date on or off',
            body: z.object({ autoRemind: z.boolean() }),
            response: NO_CONTENT,
            handler: (ctx, subject, { body }) => setAutoRemind(ctx, subject, body.autoRemind),
        }),
        forManagers({
            method: 'GET',
            url: 'reach/people',
            summary: `List a ${subjectType}'s audience by name, with where each person stands`,
            query: z.object({
                ...pageFields,
                q: searchField,
                sort: sortField(READER_SORTS, 'name'),
                standing: z
                    .enum([...REASONS, 'told', 'seen', 'confirmed', 'missing', 'done', 'apart'])
                    .optional(),
                ...unitFields,
            }),
            response: pageOf(readerSchema),
            handler: (ctx, subject, { viewer, query }) => listReaders(ctx, viewer, subject, query),
        }),
        forManagers({
            method: 'GET',
            url: 'confirmations',
            summary: `List every confirmation of a ${subjectType}, with leavers, movers and earlier versions`,
            query: z.object(pageFields),
            response: pageOf(lineSchema),
            handler: (ctx, subject, { viewer, query }) =>
                pageOfLines(ctx, viewer, linesOfSubject(ctx, viewer, subject), query),
        }),
        ...downloadRoutes({
            url: `${prefix}/:id/reach/export`,
            access,
            summary: `Get a link to a ${subjectType}'s audience as CSV, with where each person stands`,
            describe: async (ctx, call) => describeExport(await subjectOf(ctx, call), call.viewer.language),
            send: exportReach,
        }),
        ...downloadRoutes({
            url: `${prefix}/:id/certificate`,
            access,
            summary: `Get a link to a PDF of a ${subjectType}'s confirmed versions, and who confirmed each`,
            describe: async (ctx, call) =>
                subjectCertificate(await subjectOf(ctx, call), call.viewer.language),
            send: sendCertificate,
        }),
        forManagers({
            method: 'POST',
            url: 'remind',
            summary: 'Remind those who are missing, or only some of them',
            body: z.object({
                id: idField.optional(),
                standing: z.enum([...REASONS, 'missing']).optional(),
                employeeIds: peopleField.optional(),
                ...unitFields,
            }),
            response: reminderSchema,
            handler: (ctx, subject, { viewer, body }) => remind(ctx, viewer, subject, body),
        }),
        ...inPersonRoutes(subjectType, prefix),
    ];
}
