import * as z from 'zod';
import { colleagueOf, picturedColleagueSchema } from '../../core/people/index.js';

const nullableText = z.string().nullable();

export const stateField = z.enum(['signed', 'countersigned', 'declined']);

export const signatureSchema = z.object({
    id: z.string(),
    documentId: z.string(),
    version: z.int(),
    employee: picturedColleagueSchema,
    state: stateField,
    reason: nullableText,
    createdAt: z.string(),
    newCodeAt: nullableText.describe('When an admin gave the account a new code, if after the request.'),
    signedFileId: nullableText.describe('The sealed PDF, with the countersignature once there is one.'),
    countersignerName: nullableText,
    countersignedAt: nullableText,
    can: z.object({ countersign: z.boolean() }),
});

const employeeOf = colleagueOf('employee');

export function signatureView(ctx, viewer, row) {
    const state = row.countersignedAt ? 'countersigned' : row.kind;
    return {
        ...row,
        state,
        employee: employeeOf(ctx, viewer, row),
        signedFileId: row.countersignedFileId ?? row.signedFileId,
        can: { countersign: state === 'signed' && Boolean(row.isManaged) && row.employeeId !== viewer.id },
    };
}
