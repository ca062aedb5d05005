import * as z from 'zod';
import { idField } from '../../../rules/fields.js';
import { pageOf } from '../../platform/http/schemas.js';
import { archiveRoutes } from '../../core/files/index.js';
import { opensRoute } from '../../core/opens/index.js';
import { pageFields } from '../../platform/http/listFields.js';
import { noteAmountsRead } from './opening.js';
import { lastFileOf, listPayslips, openersOf, payslipById, payslipFilesOf } from './queries.js';
import { recallPayslip } from './recall.js';
import { payslipSchema, payslipView, recallSchema, yearSchema } from './views.js';
import { say } from './wording.js';
import { yearField } from '../../core/batches/index.js';

export const payslipRoutes = [
    {
        method: 'GET',
        url: '/payslips',
        access: ['member', 'leaver', 'payslips'],
        summary: "List the caller's payslips, or for HR an employee's, newest month first",
        query: z.object({ ...pageFields, employeeId: idField.optional() }),
        response: pageOf(payslipSchema, { years: z.array(yearSchema) }),
        async handler(ctx, { viewer, query }) {
            const page = await listPayslips(ctx, viewer, query);
            await noteAmountsRead(ctx, viewer, query.employeeId ?? viewer.id, page.years);
            return page;
        },
    },
    {
        method: 'GET',
        url: '/payslips/:id',
        access: ['member', 'leaver', 'payslips'],
        summary: 'Read a payslip',
        response: payslipSchema,
        async handler(ctx, { viewer, params }) {
            const payslip = payslipView(await payslipById(ctx, viewer, params.id));
            await noteAmountsRead(ctx, viewer, payslip.employeeId, [payslip]);
            return payslip;
        },
    },
    {
        method: 'POST',
        url: '/payslips/:id/recall',
        access: 'payslips',
        summary: 'Take back a payslip, and learn who had opened it',
        response: recallSchema,
        async handler(ctx, { viewer, params }) {
            const payslip = await recallPayslip(ctx, viewer, params.id);
            return { ...payslip, openedBy: await openersOf(ctx, payslip) };
        },
    },
    opensRoute({
        url: '/payslips/:id/opens',
        summary: 'List who opened a payslip; for HR, also after a recall',
        scope: async (ctx, viewer, id) => ({ fileIds: [await lastFileOf(ctx, viewer, id)] }),
    }),
    ...archiveRoutes({
        url: '/payslip-archives',
        access: ['member', 'leaver'],
        summary:
            "Get a 5-minute link to a year of the caller's payslips, or for HR an employee's, as one ZIP",
        query: z.object({ year: z.coerce.number().pipe(yearField), employeeId: idField.optional() }),
        gather: async (ctx, viewer, { year, employeeId = viewer.id }) => ({
            name: say.archive({ year: String(year) }),
            entries: await payslipFilesOf(ctx, viewer, employeeId, year),
        }),
    }),
];
