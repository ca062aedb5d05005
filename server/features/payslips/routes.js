import * as z from 'zod';
import { idField, pageFields } from '../../../rules/fields.js';
import { pageOf } from '../../platform/http/schemas.js';
import { listPayslips, payslipById } from './queries.js';
import { payslipSchema, payslipView, yearSchema } from './views.js';

export const routes = [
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
];
