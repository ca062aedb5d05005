import * as z from 'zod';
import { idField } from '../../../rules/fields.js';
import { erasureSchema, monthsField } from '../../../rules/retention.js';
import { archiveRoutes } from '../../core/files/index.js';
import { pageFields } from '../../platform/http/listFields.js';
import { NO_CONTENT, pageOf } from '../../platform/http/schemas.js';
import { erasePerson, previewErasure } from './erasure.js';
import { gatherPersonalData } from './export.js';
import { countDue, eraseDue, listDue, readPeriods, setHold, setPeriods } from './retention.js';

/** `payslips`, or a category of documents. */
const retentionKindField = z.string().regex(/^[\w-]{1,36}$/);

const periodsSchema = z.object({
    periods: z.array(z.object({ kind: retentionKindField, months: monthsField })).max(200),
});

const access = 'administer';
const periodsView = z.object({
    periods: z.array(z.object({ kind: z.string(), name: z.string(), months: z.int().nullable() })),
});
const keptSchema = z.object({
    kind: z.string(),
    name: z.string(),
    count: z.int(),
    keptUntil: z.string().nullable(),
});

export const figures = { dueForErasure: { access, count: countDue } };

export const routes = [
    ...archiveRoutes({
        url: '/personal-data',
        access: ['member', 'leaver'],
        summary: 'Get a link to all that is held about the caller, or for HR about a leaver, as a ZIP',
        query: z.object({ employeeId: idField.optional() }),
        gather: gatherPersonalData,
    }),
    {
        method: 'GET',
        url: '/retention',
        access,
        summary: 'Read the retention periods, in months from leaving',
        response: periodsView,
        handler: (ctx, { viewer }) => readPeriods(ctx, viewer),
    },
    {
        method: 'PATCH',
        url: '/retention',
        access,
        summary: 'Set retention periods, or with null months remove them',
        body: periodsSchema,
        response: periodsView,
        handler: (ctx, { viewer, body }) => setPeriods(ctx, viewer, body),
    },
    {
        method: 'GET',
        url: '/retention/due',
        access,
        summary: 'List what has outlived its retention period, by person and kind, the oldest first',
        query: z.object(pageFields),
        response: pageOf(
            keptSchema.extend({
                id: z.string(),
                employeeId: z.string(),
                fullName: z.string(),
                leftOn: z.string(),
            }),
        ),
        handler: (ctx, { viewer, query }) => listDue(ctx, viewer, query),
    },
    {
        method: 'POST',
        url: '/retention/erase',
        access,
        summary: 'Erase some of what is due',
        body: z.object({
            items: z.array(z.object({ employeeId: idField, kind: retentionKindField })).max(1000),
        }),
        response: NO_CONTENT,
        handler: (ctx, { viewer, body }) => eraseDue(ctx, viewer, body),
    },
    {
        method: 'PUT',
        url: '/people/:id/hold',
        access,
        summary: "Put a hold on a person's data, which stops all erasing, or lift it",
        body: z.object({ isHeld: z.boolean() }),
        response: NO_CONTENT,
        handler: (ctx, { viewer, params, body }) => setHold(ctx, viewer, params.id, body),
    },
    {
        method: 'GET',
        url: '/people/:id/erasure',
        access,
        summary: 'See what erasing a person would take, and what stands in its way',
        response: z.object({
            parts: z.array(z.object({ name: z.string(), count: z.int(), isKept: z.boolean() })),
            required: z.array(keptSchema),
            isHeld: z.boolean(),
            canErase: z.boolean(),
        }),
        handler: (ctx, { viewer, params }) => previewErasure(ctx, viewer, params.id),
    },
    {
        method: 'POST',
        url: '/people/:id/erase',
        access,
        summary: 'Erase a deactivated person for good',
        body: erasureSchema.partial(),
        response: NO_CONTENT,
        handler: (ctx, { viewer, params, body }) => erasePerson(ctx, viewer, params.id, body),
    },
];
