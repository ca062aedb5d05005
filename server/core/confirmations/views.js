import * as z from 'zod';
import { REASONS, STANDINGS } from '../../../rules/reach.js';
import { picturedColleagueSchema } from '../people/index.js';

const nullableText = z.string().nullable();

/** The viewer's own receipt, as fields of a post or a document. */
export const receiptFields = {
    seenAt: nullableText,
    acknowledgedAt: nullableText,
    acknowledgedVersion: z.int().nullable(),
};

const subjectFields = { subjectType: z.string(), subjectId: z.string() };

export const receiptSchema = z.object({ ...subjectFields, ...receiptFields });

export const mustReadSchema = z.object({
    ...subjectFields,
    seq: z.int(),
    title: z.string(),
    ackVersion: z.int(),
    ackDueDay: nullableText,
    askedAt: z.string(),
});

export const reachCountsSchema = z.object({ audience: z.int(), seen: z.int(), acknowledged: z.int() });

export const reminderSchema = z.object({
    id: z.string(),
    reminded: z.int(),
    senderName: nullableText,
    createdAt: z.string(),
});

const tallySchema = reachCountsSchema.extend({
    missing: z.object(Object.fromEntries(REASONS.map((reason) => [reason, z.int()]))),
});

export const reachSchema = tallySchema.extend({
    ...mustReadSchema.shape,
    requiresAck: z.boolean(),
    isLive: z.boolean(),
    autoRemind: z.boolean(),
    remindAt: nullableText,
    sendsMail: z.boolean(),
    departments: z.array(tallySchema.extend({ id: nullableText, name: nullableText })),
    reminders: z.array(reminderSchema),
});

export const readerSchema = picturedColleagueSchema.extend({
    ...receiptFields,
    employeeNumber: z.string(),
    standing: z.enum(STANDINGS),
    onlineAt: nullableText,
    pushDevices: z.int(),
});

export const changeSchema = z.object(subjectFields);

export const nothingSchema = z.object({});
