import * as z from 'zod';
import { idField, pageFields, searchField } from '../../../rules/fields.js';
import {
    PERSON_STATUSES,
    newCodeSchema,
    newPersonSchema,
    personChangeSchema,
} from '../../../rules/people.js';
import { ROLES } from '../../../rules/roles.js';
import { pageOf } from '../../platform/http/schemas.js';
import { addPerson, changePerson, deactivatePerson, reactivatePerson } from './actions.js';
import { giveNewCode } from './codes.js';
import { listPeople, readPerson } from './queries.js';
import { employeeSchema } from './views.js';

const withCodeSchema = employeeSchema.extend({ inviteCode: z.string().nullable() });

export const peopleRoutes = [
    {
        method: 'GET',
        url: '/people',
        access: 'staff',
        summary: 'List and search people, by name',
        query: z.object({
            ...pageFields,
            q: searchField,
            departmentId: idField.optional(),
            status: z.enum(PERSON_STATUSES).optional(),
            role: z.enum(ROLES).optional(),
        }),
        response: pageOf(employeeSchema),
        handler: (ctx, { viewer, query }) => listPeople(ctx, viewer, query),
    },
    {
        method: 'POST',
        url: '/people',
        access: 'admin',
        summary: 'Invite a person',
        body: newPersonSchema,
        status: 201,
        response: withCodeSchema,
        handler: (ctx, { viewer, body }) => addPerson(ctx, viewer, body),
    },
    {
        method: 'GET',
        url: '/people/:id',
        access: 'staff',
        summary: 'Read a person',
        response: employeeSchema,
        handler: (ctx, { viewer, params }) => readPerson(ctx, viewer, params.id),
    },
    {
        method: 'PATCH',
        url: '/people/:id',
        access: 'admin',
        summary: 'Change a person',
        body: personChangeSchema,
        response: employeeSchema,
        handler: (ctx, { viewer, params, body }) => changePerson(ctx, viewer, params.id, body),
    },
    {
        method: 'POST',
        url: '/people/:id/deactivate',
        access: 'admin',
        summary: "End a person's access",
        response: employeeSchema,
        handler: (ctx, { viewer, params }) => deactivatePerson(ctx, viewer, params.id),
    },
    {
        method: 'POST',
        url: '/people/:id/reactivate',
        access: 'admin',
        summary: "Restore a person's access; one who never joined gets a new code",
        response: withCodeSchema,
        handler: (ctx, { viewer, params }) => reactivatePerson(ctx, viewer, params.id),
    },
    {
        method: 'POST',
        url: '/people/:id/code',
        access: 'admin',
        summary: 'Give a new code for a lost invite or password',
        body: newCodeSchema,
        response: withCodeSchema,
        handler: (ctx, { viewer, params, body }) => giveNewCode(ctx, viewer, params.id, body),
    },
];
