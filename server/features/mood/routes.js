import * as z from 'zod';
import { dayField } from '../../../rules/fields.js';
import { MOOD_DAYS, moodSchema } from '../../../rules/mood.js';
import { pageOf } from '../../platform/http/schemas.js';
import { picturedColleagueSchema } from '../../core/people/index.js';
import { pageFields } from '../../platform/http/listFields.js';
import { listSignedNotes, readClimate } from './climate.js';
import { listMoods, saveMood } from './entries.js';

const entrySchema = z.object({
    id: z.string(),
    companyId: z.string(),
    employeeId: z.string(),
    departmentId: z.string().nullable(),
    day: z.string(),
    score: z.int(),
    note: z.string().nullable(),
    anonymous: z.boolean(),
    createdAt: z.string(),
});

const averageSchema = z.object({ average: z.number().nullable(), band: z.enum(['low', 'high']).nullable() });
const figureSchema = averageSchema.extend({ day: z.string(), covers: z.int() });

const climateSchema = z.object({
    minGroup: z.int(),
    today: figureSchema.extend({ count: z.int(), heldBack: z.boolean() }),
    trend: z.array(figureSchema),
    departments: z.array(averageSchema.extend({ id: z.string(), name: z.string(), heldBack: z.boolean() })),
    notes: z.array(z.string()),
});

export const routes = [
    {
        method: 'GET',
        url: '/mood',
        access: 'member',
        summary: "List the caller's own moods, newest first",
        query: z.object({ ...pageFields, limit: pageFields.limit.default(MOOD_DAYS) }),
        response: pageOf(entrySchema),
        handler: (ctx, { viewer, query }) => listMoods(ctx, viewer, query),
    },
    {
        method: 'PUT',
        url: '/mood',
        access: 'member',
        summary: "Log or replace the caller's mood of a day",
        body: moodSchema,
        response: entrySchema,
        handler: (ctx, { viewer, body }) => saveMood(ctx, viewer, body),
    },
    {
        method: 'GET',
        url: '/climate',
        access: 'climate',
        summary:
            "Read a day's climate. A figure that has been read moves again only after a group of answers",
        query: z.object({ day: dayField.optional() }),
        response: climateSchema,
        handler: (ctx, { viewer, query }) => readClimate(ctx, viewer, query),
    },
    {
        method: 'GET',
        url: '/climate/signed-notes',
        access: 'climate',
        summary: 'List the notes that people chose to sign, without scores',
        query: z.object(pageFields),
        response: pageOf(
            z.object({ id: z.string(), day: z.string(), text: z.string(), author: picturedColleagueSchema }),
        ),
        handler: (ctx, { viewer, query }) => listSignedNotes(ctx, viewer, query),
    },
];
