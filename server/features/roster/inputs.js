import * as z from 'zod';
import { idField } from '../../../rules/fields.js';
import { ROSTER_FIELDS } from '../../../rules/roster.js';

export const MOST_STATUS_QUESTIONS = 50;
const MOST_PEOPLE = 100_000;

const cellField = z.string().max(1000);
const titlesField = z.union([cellField, z.array(cellField).max(20), z.null()]);
const idsField = z.array(idField).max(MOST_PEOPLE).default([]);

export const rosterImportSchema = z.object({
    fileId: idField,
    dryRun: z.boolean().default(false),
    mailInvites: z.boolean().default(true),
    columns: z
        .object(Object.fromEntries(ROSTER_FIELDS.map((field) => [field, titlesField.optional()])))
        .default({}),
    statuses: z
        .array(z.object({ title: cellField, value: cellField, isActive: z.boolean() }))
        .max(MOST_STATUS_QUESTIONS)
        .default([]),
    changeRoles: z.boolean().default(true),
    confirmIds: idsField,
    deactivateIds: idsField,
});
