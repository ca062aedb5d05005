import * as z from 'zod';
import { categoryField, DOCUMENT_CATEGORIES } from '../../../rules/documents.js';
import { pageOf } from '../../platform/http/schemas.js';
import { colleagueOf, picturedColleagueSchema } from '../../core/people/index.js';
import { reachCountsSchema, receiptFields } from '../../core/confirmations/index.js';

const nullableText = z.string().nullable();

/** What is the same for everyone who sees a document. Events carry this. */
export const sharedDocumentSchema = z.object({
    id: z.string(),
    employeeId: nullableText,
    audienceDeptIds: z.array(z.string()).nullable(),
    audience: z.object({ deptIds: z.array(z.string()).nullable() }).nullable(),
    category: categoryField,
    title: z.string(),
    fileId: z.string(),
    filePath: z.string(),
    version: z.int(),
    note: nullableText,
    requiresAck: z.boolean(),
    ackVersion: z.int(),
    ackDueDay: nullableText,
    expiresOn: nullableText,
    uploadedAt: z.string(),
    recalledAt: nullableText,
});

export const documentSchema = sharedDocumentSchema.extend({
    ...receiptFields,
    employee: picturedColleagueSchema.nullable(),
    isNew: z.boolean(),
    reach: reachCountsSchema.nullable(),
});

const countsSchema = z.object(Object.fromEntries(DOCUMENT_CATEGORIES.map((category) => [category, z.int()])));

export const documentPageSchema = pageOf(documentSchema, { counts: countsSchema.nullable() });

export const versionSchema = z.object({
    fileId: z.string(),
    version: z.int(),
    note: nullableText,
    uploaderName: z.string(),
    uploadedAt: z.string(),
});

const employeeOf = colleagueOf('employee');

export const sharedDocumentView = (row) => ({
    ...row,
    audience: row.employeeId ? null : { deptIds: row.audienceDeptIds },
    filePath: `/files/${row.fileId}/link`,
});

export const documentView = (ctx, viewer, row) => ({
    ...sharedDocumentView(row),
    employee: employeeOf(ctx, viewer, row),
    isNew: Boolean(row.isNew),
    reach: null,
});
