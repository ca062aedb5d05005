import * as z from 'zod';
import { idField } from './fields.js';

/** What a roster's column can be taken for. */
export const ROSTER_FIELDS = [
    'employeeNumber',
    'fullName',
    'firstName',
    'lastName',
    'email',
    'phone',
    'site',
    'department',
    'groups',
    'language',
    'status',
    'leavingDay',
    'role',
];

/** The fields that several columns can hold at once. */
export const REPEATABLE_FIELDS = ['groups', 'status'];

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

export const welcomeLettersSchema = z.object({
    id: idField.optional(),
    onlyNotJoined: z.boolean().default(true),
    onlyWithoutEmail: z.boolean().default(false),
    siteId: idField.nullable().default(null),
    departmentId: idField.nullable().default(null),
});
