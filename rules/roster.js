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

export const welcomeLettersSchema = z.object({
    id: idField.optional(),
    onlyNotJoined: z.boolean().default(true),
    onlyWithoutEmail: z.boolean().default(false),
    siteId: idField.nullable().default(null),
    departmentId: idField.nullable().default(null),
});
