import * as z from 'zod';
import { pageFields } from '../../platform/http/listFields.js';
import { NO_CONTENT, pageOf } from '../../platform/http/schemas.js';
import { listUnreached, mailFailureSchema, readMailState } from './failures.js';
import { retryLetters } from './letters.js';
import { resumeMail } from './mail.js';

export const routes = [
    {
        method: 'GET',
        url: '/mail',
        access: 'people',
        summary: 'Read how many e-mails wait, and whether the mail server takes them',
        response: z.object({
            sendsMail: z.boolean(),
            waiting: z.int(),
            unreached: z.int(),
            serverFailure: mailFailureSchema,
        }),
        handler: (ctx, { viewer }) => readMailState(ctx, viewer),
    },
    {
        method: 'GET',
        url: '/mail/failures',
        access: 'people',
        summary: 'List the people to whom an e-mail has not gone, with the reason',
        query: z.object(pageFields),
        response: pageOf(
            z.object({
                id: z.string(),
                fullName: z.string(),
                email: z.string().nullable(),
                mailFailure: mailFailureSchema,
                reply: z.string().nullable(),
            }),
        ),
        handler: (ctx, { viewer, query }) => listUnreached(ctx, viewer, query),
    },
    {
        method: 'POST',
        url: '/mail/retry',
        access: 'people',
        summary: 'Try every failed e-mail again now',
        response: NO_CONTENT,
        handler: (ctx, { viewer: { companyId } }) =>
            ctx.transaction(async (tx) => {
                await resumeMail(tx);
                await retryLetters(tx, (eb) => eb('companyId', '=', companyId));
            }),
    },
];
