import * as z from 'zod';
import { REASONS, STANDINGS } from '../../../rules/reach.js';
import { mailFailureSchema } from '../delivery/index.js';
import { picturedColleagueSchema } from '../people/index.js';
import { titleOf } from './versions.js';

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

export const owedSchema = mustReadSchema.extend({ toldDay: nullableText });

export const reachCountsSchema = z.object({
    audience: z.int(),
    seen: z.int(),
    acknowledged: z.int(),
    told: z.int().describe('Told in person, and not among those who did what was asked.'),
});

export const tellingSchema = z.object({
    id: z.string(),
    day: z.string(),
    told: z.int(),
    recorderName: z.string(),
    fileId: nullableText,
    createdAt: z.string(),
});

export const inPersonSchema = mustReadSchema.extend({
    version: z.int(),
    askedDay: z.string(),
    tellings: z.array(tellingSchema),
});

const paceFields = { audience: z.int(), day: z.int(), week: z.int() };
const unitPacesSchema = z.array(z.object({ id: z.string(), name: z.string(), ...paceFields }));

export const trendsSchema = z.object({
    announcements: z.array(
        mustReadSchema
            .pick({ subjectId: true, title: true, askedAt: true })
            .extend({ ...paceFields, hour: z.int().nullable() }),
    ),
    sites: unitPacesSchema,
    groups: unitPacesSchema,
});

export const reminderSchema = z.object({
    id: z.string(),
    reminded: z.int(),
    senderName: nullableText,
    createdAt: z.string(),
});

const byReason = z.object(Object.fromEntries(REASONS.map((reason) => [reason, z.int()])));
const tallySchema = reachCountsSchema.extend({ missing: byReason, remindable: byReason });
const breakdownSchema = z.array(tallySchema.extend({ id: nullableText, name: nullableText }));

export const reachSchema = tallySchema.extend({
    ...mustReadSchema.shape,
    requiresAck: z.boolean(),
    isLive: z.boolean(),
    autoRemind: z.boolean(),
    remindAt: nullableText,
    sendsMail: z.boolean(),
    state: z.string(),
    version: z.int(),
    timeZone: z.string(),
    apart: z.int(),
    hasRecord: z.boolean(),
    mailFailures: z.int(),
    departments: breakdownSchema,
    sites: breakdownSchema,
    groups: breakdownSchema,
    keptFiles: z.array(
        z.object({ fileId: z.string(), name: z.string(), mime: z.string(), version: z.int() }),
    ),
    reminders: z.array(reminderSchema),
    tellings: z.array(tellingSchema),
});

export const readerSchema = picturedColleagueSchema.extend({
    seenDay: nullableText,
    toldDay: nullableText,
    acknowledgedAt: nullableText,
    acknowledgedVersion: z.int().nullable(),
    employeeNumber: z.string(),
    siteName: nullableText,
    standing: z.enum(STANDINGS),
    onlineDay: nullableText,
    pushDevices: z.int(),
    mailFailure: mailFailureSchema,
});

export const lineSchema = z.object({
    ...subjectFields,
    number: z.int(),
    kind: z.string(),
    employeeId: z.string(),
    fullName: z.string(),
    version: z.int(),
    confirmedAt: z.string(),
    contentHash: z.string(),
    details: nullableText.describe('JSON text, as it is hashed.'),
    remarks: z.array(z.string()),
    hash: z.string(),
});

export const ownLineSchema = lineSchema.extend({
    title: z.string(),
    state: z.string(),
    isOutdated: z.boolean(),
});

export const ownLineView = (line) => ({
    ...line,
    title: titleOf(line),
    isOutdated: line.version < line.ackVersion,
});

export const changeSchema = z.object(subjectFields);

export const nothingSchema = z.object({});
