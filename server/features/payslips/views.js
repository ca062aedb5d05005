import * as z from 'zod';
import { toDecimal } from '../../../rules/money.js';

const nullableText = z.string().nullable();

export const payslipSchema = z.object({
    id: z.string(),
    employeeId: z.string(),
    year: z.int(),
    month: z.int(),
    label: nullableText,
    netAmount: nullableText,
    currency: z.string(),
    fileId: z.string(),
    filePath: z.string(),
    checked: z.boolean(),
    viewedAt: nullableText,
    uploadedAt: z.string(),
    can: z.object({ recall: z.boolean() }),
});

export const yearSchema = z.object({
    year: z.int(),
    currency: z.string(),
    count: z.int(),
    knownCount: z.int(),
    netAmount: nullableText,
});

export const recallSchema = payslipSchema
    .pick({ id: true, employeeId: true, year: true, month: true, viewedAt: true })
    .extend({
        recalledAt: z.string(),
        openedBy: z.array(z.object({ employeeId: z.string(), fullName: z.string(), openedAt: z.string() })),
    });

export const withNetAmount = (row) => ({ ...row, netAmount: toDecimal(row.netMinor, row.currency) });

export const payslipView = (row) => ({
    ...withNetAmount(row),
    filePath: `/files/${row.fileId}/link`,
    can: { recall: Boolean(row.isManaged) },
});
