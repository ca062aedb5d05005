import * as z from 'zod';
import { toDecimal } from '../../../rules/money.js';
import { ENTRY_GROUPS } from '../../../rules/payslips.js';

const STATES = Object.values(ENTRY_GROUPS).flat();
const COUNTED = [...STATES, 'viewed'];
const [text, number] = [z.string().nullable(), z.int().nullable()];

export const entrySchema = z.object({
    position: z.int(),
    name: z.string(),
    state: z.enum(STATES),
    fileId: text,
    payslipId: text,
    employeeId: text,
    suggestedEmployeeId: text,
    employeeName: text,
    suggestedName: text,
    year: number,
    month: number,
    label: text,
    choice: text,
    rivals: z
        .array(z.object({ fileId: z.string(), label: text, name: text }))
        .describe('What a conflict could replace: payslips, and with a `name` other files of the draft.'),
    reason: text,
    checked: z.boolean(),
    netAmount: text,
    suggestedAmount: text,
    viewedAt: text,
});

export const missingSchema = z.object({
    employeeId: z.string(),
    name: z.string(),
    employeeNumber: z.string(),
    status: z.string(),
});

const batchFields = {
    id: text,
    state: z.enum(['draft', 'published', 'recalled', 'dryRun']),
    year: number,
    month: number,
    currency: z.string(),
    createdAt: z.string(),
};
const amountProblems = z.array(z.object({ row: number, message: z.string() }));

export const batchSchema = z.object({
    ...batchFields,
    isComplete: z.boolean(),
    uploaderName: z.string(),
    counts: z.object(Object.fromEntries(COUNTED.map((name) => [name, z.int()]))),
});

export const summarySchema = batchSchema.extend({
    amountProblems,
    missingCount: z.int(),
    uncheckedCount: z.int(),
    noAmountCount: z.int(),
    suggestionCount: z.int(),
});

const entries = z.array(entrySchema);

export const resultSchema = z.object({
    ...batchFields,
    amountProblems,
    saved: entries,
    unmatched: entries,
    conflicts: entries,
    held: entries,
    missing: z.array(missingSchema),
});

export const batchView = (batch) => ({
    ...batch,
    counts: Object.fromEntries(COUNTED.map((name) => [name, batch.counts[name] ?? 0])),
});

export const entryView = ({ currency }, entry) =>
    Object.assign(entry, {
        netAmount: toDecimal(entry.netMinor, currency),
        suggestedAmount: toDecimal(entry.suggestedMinor, currency),
    });
