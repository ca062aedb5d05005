import * as z from 'zod';
import { audienceListFields } from './audiences.js';
import { dayField, emailField, idField, lineField } from './fields.js';
import { languageField } from './languages.js';
import { GRANTABLE } from './permissions.js';
import { ROLES } from './roles.js';
import { faults } from './wording.js';

const say = faults('personField', {
    notARole: 'The role is one of {roles}.',
    notAPhone: 'Enter a phone number such as +1 555 0100.',
});

export const MOST_CHANGED_AT_ONCE = 1000;

const MOST_GROUPS = 200;
const MOST_GRANTS = 40;

/** A department, a site or a group. */
export const unitSchema = z.object({ id: idField.optional(), name: lineField('The name', 80) });

const idsField = (most) =>
    z
        .array(idField)
        .max(most)
        .transform((ids) => [...new Set(ids)].sort());

const placeFields = { departmentId: idField.nullable(), siteId: idField.nullable() };

// A form's empty field is no value.
const orNone = (field) =>
    z.preprocess((value) => (typeof value === 'string' && !value.trim() ? null : value), field.nullable());

const personFields = {
    employeeNumber: lineField('The employee number', 32),
    fullName: lineField('The full name', 120),
    email: orNone(emailField),
    phone: orNone(lineField('The phone number', 40).regex(/\p{Nd}/u, say.notAPhone())),
    leavingDay: orNone(dayField),
    filesUntilDay: orNone(dayField),
    ...placeFields,
    language: languageField.nullable(),
    groupIds: idsField(MOST_GROUPS),
    role: z.enum(ROLES, { error: say.notARole({ roles: ROLES.join(', ') }) }),
};

export const newPersonSchema = z.object({
    ...personFields,
    id: idField.optional(),
    email: personFields.email.default(null),
    phone: personFields.phone.default(null),
    leavingDay: personFields.leavingDay.default(null),
    filesUntilDay: personFields.filesUntilDay.default(null),
    departmentId: personFields.departmentId.default(null),
    siteId: personFields.siteId.default(null),
    language: personFields.language.default(null),
    groupIds: personFields.groupIds.default([]),
    role: personFields.role.default('employee'),
});

export const personChangeSchema = z.object(personFields).partial();

export const moveSchema = z
    .object({ ...placeFields, addGroupIds: personFields.groupIds, removeGroupIds: personFields.groupIds })
    .partial()
    .extend({ ids: idsField(MOST_CHANGED_AT_ONCE) });

export const grantSchema = z.object({
    permission: z.enum(GRANTABLE),
    siteIds: audienceListFields.siteIds.default(null),
    deptIds: audienceListFields.deptIds.default(null),
});

export const grantsSchema = z.object({ grants: z.array(grantSchema).max(MOST_GRANTS) });
