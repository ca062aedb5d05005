import * as z from 'zod';
import { idField } from '../../../rules/fields.js';
import { grantsSchema, moveSchema, newPersonSchema, personChangeSchema } from '../../../rules/people.js';
import { GRANTABLE } from '../../../rules/permissions.js';
import { ROLES } from '../../../rules/roles.js';
import { sortField } from '../../platform/database/sorting.js';
import { pageFields, searchField } from '../../platform/http/listFields.js';
import { NO_CONTENT, pageOf } from '../../platform/http/schemas.js';
import { abilitiesOver } from './abilities.js';
import { addPerson, changePerson, deactivatePerson, reactivatePerson } from './actions.js';
import { giveNewCode } from './codes.js';
import { setGrants } from './grants.js';
import { movePeople } from './moves.js';
import { PEOPLE_SORTS, listPeople, personInScope } from './queries.js';
import { PERSON_STATUSES, employeeSchema, employeeView } from './views.js';

const newCodeSchema = z.object({ byMailOnly: z.boolean().default(false) });

const withCodeSchema = employeeSchema.extend({ inviteCode: z.string().nullable() });

export const peopleRoutes = [
    {
        method: 'GET',
        url: '/people',
        access: 'directory',
        summary: "List, search and sort the caller's people; a number typed in full comes first",
        query: z.object({
            ...pageFields,
            q: searchField,
            sort: sortField(PEOPLE_SORTS, 'name'),
            departmentId: idField.optional(),
            siteId: idField.optional(),
            groupId: idField.optional(),
            hasRights: z.stringbool().optional(),
            permission: z.enum([...GRANTABLE, 'directory']).default('directory'),
            status: z.enum(PERSON_STATUSES).optional(),
            role: z.enum(ROLES).optional(),
        }),
        response: pageOf(employeeSchema),
        handler: (ctx, { viewer, query }) => listPeople(ctx, viewer, query),
    },
    {
        method: 'POST',
        url: '/people',
        access: 'people',
        summary: 'Invite a person',
        body: newPersonSchema,
        status: 201,
        response: withCodeSchema,
        handler: (ctx, { viewer, body }) => addPerson(ctx, viewer, body),
    },
    {
        method: 'GET',
        url: '/people/:id',
        access: 'directory',
        summary: 'Read a person, and what the caller may do about them',
        response: employeeSchema.extend({ can: z.record(z.string(), z.boolean()) }),
        async handler(ctx, { viewer, params }) {
            const person = await personInScope(ctx, viewer, 'directory', params.id);
            return { ...employeeView(ctx, viewer, person), can: abilitiesOver(viewer, person) };
        },
    },
    {
        method: 'PATCH',
        url: '/people/:id',
        access: 'people',
        summary: 'Change a person',
        body: personChangeSchema,
        response: employeeSchema,
        handler: (ctx, { viewer, params, body }) => changePerson(ctx, viewer, params.id, body),
    },
    {
        method: 'PATCH',
        url: '/people',
        access: 'people',
        summary: 'Change the department, site or groups of many people',
        body: moveSchema,
        response: NO_CONTENT,
        handler: (ctx, { viewer, body }) => movePeople(ctx, viewer, body),
    },
    {
        method: 'PUT',
        url: '/people/:id/grants',
        access: 'administer',
        summary: "Replace an employee's rights",
        body: grantsSchema,
        response: employeeSchema,
        handler: (ctx, { viewer, params, body }) => setGrants(ctx, viewer, params.id, body),
    },
    {
        method: 'POST',
        url: '/people/:id/deactivate',
        access: 'people',
        summary: "End a person's access",
        response: employeeSchema,
        handler: (ctx, { viewer, params }) => deactivatePerson(ctx, viewer, params.id),
    },
    {
        method: 'POST',
        url: '/people/:id/reactivate',
        access: 'people',
        summary: "Restore a person's access; one who never joined gets a new code",
        response: withCodeSchema,
        handler: (ctx, { viewer, params }) => reactivatePerson(ctx, viewer, params.id),
    },
    {
        method: 'POST',
        url: '/people/:id/code',
        access: 'people',
        summary: 'Give a new code for a lost invite or password',
        body: newCodeSchema,
        response: withCodeSchema,
        handler: (ctx, { viewer, params, body }) => giveNewCode(ctx, viewer, params.id, body),
    },
];
