import * as z from 'zod';
import { REASONS, STANDINGS } from '../../../rules/reach.js';
import { word } from '../../platform/wording.js';
import { mailFailureSchema } from '../delivery/index.js';
import { picturedColleagueSchema } from '../people/index.js';
import { remarksOn } from './hooks.js';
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

export const reachCountsSchema = z.object({ audience: z.int(), seen: z.int(), acknowledged: z.int() });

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
});

export const readerSchema = picturedColleagueSchema.extend({
    seenDay: nullableText,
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
    hash: z.string(),
});

export const ownLineSchema = lineSchema.extend({
    title: z.string(),
    state: z.string(),
    isOutdated: z.boolean(),
    remarks: z.array(z.string()),
});

export const ownLineView = (ctx, viewer, line) => ({
    ...line,
    remarks: remarksOn(ctx, line).map((remark) => word(remark, viewer.language)),
    title: titleOf(line),
    isOutdated: line.version < line.ackVersion,
});

export const changeSchema = z.object(subjectFields);

export const nothingSchema = z.object({});
