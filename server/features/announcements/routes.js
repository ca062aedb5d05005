import * as z from 'zod';
import { idField } from '../../../rules/fields.js';
import { languageField } from '../../../rules/languages.js';
import { MOST_PINS } from '../../../rules/posts.js';
import { MOST_CHOICES, MOST_QUESTIONS } from '../../../rules/questions.js';
import { sortField } from '../../platform/database/sorting.js';
import { NO_CONTENT, pageOf } from '../../platform/http/schemas.js';
import { postSchema } from '../feed/index.js';
import { missesSchema } from '../questions/index.js';
import { answersSchema } from '../urgent/index.js';
import { reachCountsSchema, reachRoutes } from '../../core/confirmations/index.js';
import { pageFields, searchField } from '../../platform/http/listFields.js';
import { SHELF_NAMES, SORTS, listAnnouncements } from './list.js';
import { orderPins } from './pins.js';
import { confirmedVersionSchema, readConfirmedVersion } from './versions.js';
import { writingRoutes } from './writingRoutes.js';

/** What a reader chose for each question, in their order. */
const choicesField = z.array(z.int().min(0).lt(MOST_CHOICES)).max(MOST_QUESTIONS);

export const routes = [
    {
        method: 'GET',
        url: '/announcements',
        access: 'announce',
        summary:
            'List or search the published, scheduled, draft or pinned announcements that the caller manages, with their reach',
        query: z.object({
            ...pageFields,
            state: z.enum(SHELF_NAMES).default('published'),
            q: searchField,
            sort: sortField(SORTS).unwrap().optional(),
        }),
        response: pageOf(
            postSchema.extend({
                audienceGroupIds: z.array(z.string()).nullable(),
                reach: reachCountsSchema.nullable(),
            }),
        ),
        handler: (ctx, { viewer, query }) => listAnnouncements(ctx, viewer, query),
    },
    {
        method: 'PUT',
        url: '/pins',
        access: 'announce',
        summary: 'Put pinned announcements in order, the first on top',
        body: z.object({ ids: z.array(idField).min(1).max(MOST_PINS) }),
        response: NO_CONTENT,
        handler: (ctx, { viewer, body }) => orderPins(ctx, viewer, [...new Set(body.ids)]),
    },
    {
        method: 'GET',
        url: '/posts/:id/confirmed-version',
        access: 'member',
        summary: 'Read the earlier version of an announcement that the caller confirmed',
        response: confirmedVersionSchema,
        handler: (ctx, { viewer, params }) => readConfirmedVersion(ctx, viewer, params.id),
    },
    ...writingRoutes,
    ...reachRoutes('post', '/posts', {
        confirmFields: {
            choices: choicesField.optional(),
            answer: z.enum(['safe', 'help']).optional().describe('For a roll call. It can be given again.'),
            language: languageField
                .nullish()
                .describe(
                    "The translation that was read, or null for the original. If absent, the caller's.",
                ),
        },
        reachFields: { questions: missesSchema, answers: answersSchema.nullable() },
    }),
];
