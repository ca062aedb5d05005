import * as z from 'zod';
import { idField } from '../../../rules/fields.js';
import { countersignSchema, declineSchema, signSchema } from '../../../rules/signatures.js';
import { pageFields } from '../../platform/http/listFields.js';
import { pageOf } from '../../platform/http/schemas.js';
import { readDocument } from '../documents/index.js';
import { answerById, listAnswers, titleAsAnswered } from './queries.js';
import { countersign, declineDocument, signDocument } from './signing.js';
import { inTurn } from './turns.js';
import { signatureSchema, signatureView, stateField } from './views.js';

// None names a permission, which would open it to API tokens: only a person signs.
export const routes = [
    {
        method: 'POST',
        url: '/documents/:id/sign',
        access: 'member',
        summary: 'Sign a version of a document with a typed or drawn name, and the password',
        body: signSchema,
        response: signatureSchema,
        handler: (ctx, { viewer, params, body }) => inTurn(() => signDocument(ctx, viewer, params.id, body)),
    },
    {
        method: 'POST',
        url: '/documents/:id/decline',
        access: 'member',
        summary: 'Decline to sign a version of a document, with a reason',
        body: declineSchema,
        response: signatureSchema,
        handler: (ctx, { viewer, params, body }) => declineDocument(ctx, viewer, params.id, body),
    },
    {
        method: 'GET',
        url: '/signatures/:id',
        access: 'member',
        summary: 'Read a signature or a refusal, with the title that its document had',
        response: signatureSchema.extend({ title: z.string() }),
        async handler(ctx, { viewer, params }) {
            const answer = await answerById(ctx, viewer, params.id);
            return { ...signatureView(ctx, viewer, answer), title: await titleAsAnswered(ctx, answer) };
        },
    },
    {
        method: 'POST',
        url: '/signatures/:id/countersign',
        access: 'member',
        summary: 'Countersign, for the company, what an employee has signed',
        body: countersignSchema,
        response: signatureSchema,
        handler: (ctx, { viewer, params, body }) => inTurn(() => countersign(ctx, viewer, params.id, body)),
    },
    {
        method: 'GET',
        url: '/documents/:id/signatures',
        access: ['member', 'leaver'],
        summary:
            "List who signed or declined a document, newest first: the caller's own answers, or for HR everyone's",
        query: z.object({ ...pageFields, employeeId: idField.optional(), state: stateField.optional() }),
        response: pageOf(signatureSchema),
        async handler(ctx, { viewer, params, query }) {
            await readDocument(ctx, viewer, params.id);
            return listAnswers(ctx, viewer, params.id, query);
        },
    },
];
