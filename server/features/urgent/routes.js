import * as z from 'zod';
import { audienceSchema } from '../../../rules/audiences.js';
import { idField } from '../../../rules/fields.js';
import { BOARD_STANDINGS } from '../../../rules/urgent.js';
import { peopleField } from '../../core/confirmations/index.js';
import { downloadRoutes } from '../../core/files/index.js';
import { pageFields, searchField } from '../../platform/http/listFields.js';
import { NO_CONTENT, pageOf } from '../../platform/http/schemas.js';
import { postSchema } from '../feed/index.js';
import { giveAllClear } from './allClear.js';
import { markSafe } from './answers.js';
import { readBoard } from './board.js';
import { listInForce, urgentNoticeSchema } from './inForce.js';
import { readOutlook } from './outlook.js';
import { describeList, sendList } from './printout.js';

const nullableText = z.string().nullable();

export const answersSchema = z.object({ safe: z.int(), help: z.int() });

const calledSchema = z.object({
    id: z.string(),
    fullName: z.string(),
    employeeNumber: z.string(),
    phone: nullableText,
    siteName: nullableText,
    standing: z.string().describe('help, waiting or safe'),
    answeredAt: nullableText,
    markedById: nullableText.describe('Who marked them safe, if they did not say so themselves.'),
});

export const routes = [
    {
        method: 'GET',
        url: '/urgent-notices',
        access: 'member',
        summary: 'List the urgent notices in force for the caller, newest first, with their own answers',
        response: z.object({ items: z.array(urgentNoticeSchema) }),
        handler: async (ctx, { viewer }) => ({ items: await listInForce(ctx, viewer) }),
    },
    {
        method: 'POST',
        url: '/urgent-notices/outlook',
        access: 'announce',
        summary: "Count an audience's people who are connected now, and those who have an e-mail address",
        body: z.object({ audience: audienceSchema }),
        response: z.object({
            people: z.int(),
            connected: z.int().nullable().describe('Null where fewer than five have an account.'),
            withAddress: z.int(),
            sendsMail: z.boolean(),
        }),
        handler: (ctx, { viewer, body }) => readOutlook(ctx, viewer, body.audience),
    },
    {
        method: 'GET',
        url: '/posts/:id/roll-call',
        access: 'announce',
        summary: 'List a roll call: those who need help, then those who have not answered, each by site',
        query: z.object({
            ...pageFields,
            q: searchField,
            siteId: idField.optional(),
            standing: z.enum(BOARD_STANDINGS).optional(),
        }),
        response: pageOf(calledSchema, { counts: answersSchema.extend({ waiting: z.int() }) }),
        handler: (ctx, { viewer, params, query }) => readBoard(ctx, viewer, params.id, query),
    },
    ...downloadRoutes({
        url: '/posts/:id/roll-call/list',
        access: 'announce',
        summary: 'Get a link to a PDF of those who are not known to be safe, with their phone numbers',
        query: z.object({ siteId: idField.optional() }),
        describe: describeList,
        send: sendList,
    }),
    {
        method: 'POST',
        url: '/posts/:id/roll-call/safe',
        access: 'announce',
        summary: 'Mark people safe',
        body: z.object({ employeeIds: peopleField }),
        response: NO_CONTENT,
        handler: (ctx, { viewer, params, body }) =>
            markSafe(ctx, viewer, params.id, [...new Set(body.employeeIds)]),
    },
    {
        method: 'POST',
        url: '/posts/:id/all-clear',
        access: 'announce',
        summary: 'End an urgent notice, and tell its audience',
        response: postSchema,
        handler: (ctx, { viewer, params }) => giveAllClear(ctx, viewer, params.id),
    },
];
