import * as z from 'zod';
import { idField, pageFields } from '../../../rules/fields.js';
import { yearField } from '../../../rules/payslipInputs.js';
import { isStaff } from '../../../rules/roles.js';
import { pageOf } from '../../platform/http/schemas.js';
import { archiveRoutes } from '../../core/files/index.js';
import { opensRoute } from '../../core/opens/index.js';
import { listPayslips, openersOf, payslipById, payslipFilesOf } from './queries.js';
import { anyPayslip, recallPayslip } from './recall.js';
import { payslipSchema, payslipView, recallSchema, yearSchema } from './views.js';

export const payslipRoutes = [
    {
        method: 'GET',
        url: '/payslips',
        access: 'member',
        summary: "List the caller's payslips, or for HR an employee's, newest month first",
        query: z.object({ ...pageFields, employeeId: idField.optional() }),
        response: pageOf(payslipSchema, { years: z.array(yearSchema) }),
        handler: (ctx, { viewer, query }) => listPayslips(ctx, viewer, query),
    },
    {
        method: 'GET',
        url: '/payslips/:id',
        access: 'member',
        summary: 'Read a payslip',
        response: payslipSchema,
        handler: async (ctx, { viewer, params }) => payslipView(await payslipById(ctx, viewer, params.id)),
    },
    {
        method: 'POST',
        url: '/payslips/:id/recall',
        access: 'staff',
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
        async scope(ctx, viewer, id) {
            await (isStaff(viewer) ? anyPayslip : payslipById)(ctx, viewer, id);
            return { subjectIds: [id] };
        },
    }),
    ...archiveRoutes({
        url: '/payslip-archives',
        access: 'member',
        summary:
            "Get a 5-minute link to a year of the caller's payslips, or for HR an employee's, as one ZIP",
        query: z.object({ year: z.coerce.number().pipe(yearField), employeeId: idField.optional() }),
        gather: async (ctx, viewer, { year, employeeId = viewer.id }) => ({
            name: `Payslips ${year}`,
            entries: await payslipFilesOf(ctx, viewer, employeeId, year),
        }),
    }),
];
