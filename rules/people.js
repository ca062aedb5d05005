import * as z from 'zod';
import { emailField, idField, lineField } from './fields.js';
import { ROLES } from './roles.js';

export const PERSON_STATUSES = ['invited', 'active', 'deactivated'];

export const departmentSchema = z.object({
    id: idField.optional(),
    name: lineField('The department name', 80),
});

const personFields = {
    employeeNumber: lineField('The employee number', 32),
    fullName: lineField('The full name', 120),
    email: emailField,
    departmentId: idField.nullable(),
    role: z.enum(ROLES, { error: `The role is one of ${ROLES.join(', ')}.` }),
};

export const newPersonSchema = z.object({
    ...personFields,
    id: idField.optional(),
    departmentId: personFields.departmentId.default(null),
    role: personFields.role.default('employee'),
});

export const personChangeSchema = z.object(personFields).partial();

export const newCodeSchema = z.object({ byMailOnly: z.boolean().default(false) });

export const rosterImportSchema = z.object({
    fileId: idField,
    dryRun: z.boolean().default(false),
    mailInvites: z.boolean().default(true),
});
