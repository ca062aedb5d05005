import * as z from 'zod';
import { STANDINGS } from '../../../rules/collecting.js';
import { picturedColleagueSchema } from '../../core/people/index.js';

const nullableText = z.string().nullable();

export const requestSchema = z.object({
    id: z.string(),
    title: z.string(),
    category: z.string(),
    employeeId: nullableText,
    dueDay: nullableText,
    needsExpiry: z.boolean(),
    createdAt: z.string(),
});

/** How one person stands with one request. `submissionId` is what waits for HR, and `documentId` what is in the file. */
export const standingSchema = z.object({
    id: z.string(),
    requestId: z.string(),
    title: z.string(),
    standing: z.enum(STANDINGS),
    isOwed: z.boolean(),
    dueDay: nullableText,
    needsExpiry: z.boolean(),
    expiresOn: nullableText,
    documentId: nullableText,
    submissionId: nullableText,
    fileId: nullableText,
    reason: nullableText,
});

export const personStandingSchema = standingSchema.extend({
    employee: picturedColleagueSchema.extend({ employeeNumber: z.string(), siteName: nullableText }),
    can: z.object({ stopAsking: z.boolean() }),
});

export const countsSchema = z.object(Object.fromEntries(STANDINGS.map((standing) => [standing, z.int()])));

export const submissionViewSchema = z.object({
    id: z.string(),
    requestId: z.string(),
    title: z.string(),
    employee: picturedColleagueSchema,
    status: z.enum(['waiting', 'accepted', 'returned', 'replaced']),
    fileId: nullableText,
    expiresOn: nullableText,
    reason: nullableText,
    documentId: nullableText,
    createdAt: z.string(),
    can: z.object({ decide: z.boolean() }),
});
