import * as z from 'zod';
import { pageOf } from '../../platform/http/schemas.js';
import { AUDIENCE_LISTS, loadAudience } from '../../core/audiences/index.js';
import { colleagueOf, picturedColleagueSchema } from '../../core/people/index.js';
import { reachCountsSchema, receiptFields } from '../../core/confirmations/index.js';
import { abilitiesOver } from './access.js';

const nullableText = z.string().nullable();

/** What is the same for everyone who sees a document. Events carry this. */
export const sharedDocumentSchema = z.object({
    id: z.string(),
    employeeId: nullableText,
    category: z.string(),
    title: z.string(),
    fileId: z.string(),
    filePath: z.string(),
    version: z.int(),
    revision: z.int(),
    note: nullableText,
    requiresAck: z.boolean(),
    requiresSignature: z.boolean(),
    ackVersion: z.int(),
    ackDueDay: nullableText,
    expiresOn: nullableText,
    uploadedAt: z.string(),
    recalledAt: nullableText,
});

export const documentSchema = sharedDocumentSchema.extend({
    ...receiptFields,
    employee: picturedColleagueSchema.nullable(),
    /** Only for those who manage a shared document: readers do not learn who else is in it. */
    audience: z
        .object(Object.fromEntries(AUDIENCE_LISTS.map((list) => [list, z.array(z.string()).nullable()])))
        .nullable(),
    isAddressed: z.boolean(),
    /** In someone else's file: whether that person has confirmed it. */
    holderConfirmed: z.boolean().nullable(),
    isNew: z.boolean(),
    /** Whether a version has a signature that the viewer may see. */
    hasSignatures: z.boolean(),
    can: z.object({
        manage: z.boolean(),
        edit: z.boolean(),
        withdraw: z.boolean(),
        seeAllOpens: z.boolean(),
        askHr: z.boolean(),
    }),
    reach: reachCountsSchema.nullable(),
    /** In a search result: the page that has the words, the `term` to find there, and what stands around it. */
    match: z
        .object({
            page: z.int(),
            term: z.string(),
            context: z.object({ before: z.string(), words: z.string(), after: z.string() }).nullable(),
        })
        .nullable(),
});

const countsSchema = z.record(z.string(), z.int());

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
    requiresSignature: Boolean(row.requiresSignature),
    filePath: `/files/${row.fileId}/link`,
});

export async function documentView(ctx, viewer, row) {
    const [isAddressed, isManaged] = [Boolean(row.isAddressed), Boolean(row.isManaged)];
    return {
        ...sharedDocumentView(row),
        employee: employeeOf(ctx, viewer, row),
        audience: isManaged && !row.employeeId ? await loadAudience(ctx, row.audienceId) : null,
        isAddressed,
        requiresAck: Boolean(row.requiresAck),
        hasSignatures: Boolean(row.hasSignatures),
        holderConfirmed: null,
        isNew: isAddressed && !row.wasOpened,
        can: abilitiesOver(viewer, { ...row, isAddressed, isManaged }),
        reach: null,
        match: null,
    };
}

/** A document that was read with its holder's receipt, which must not pass for the viewer's. */
export const inAnothersFile = (view) => ({
    ...view,
    ...Object.fromEntries(Object.keys(receiptFields).map((field) => [field, null])),
    holderConfirmed: Boolean(view.acknowledgedAt),
});
