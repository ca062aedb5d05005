import * as z from 'zod';
import { unitSchema } from '../../../rules/people.js';
import { GRANTABLE } from '../../../rules/permissions.js';
import { pageFields } from '../../platform/http/listFields.js';
import { NO_CONTENT, pageOf } from '../../platform/http/schemas.js';
import { UNITS, addUnit, listUnits, removeUnit, renameUnit } from './units.js';
import { unitViewSchema } from './views.js';

export const unitRoutes = Object.entries(UNITS).flatMap(([kind, { table }]) => [
    {
        method: 'GET',
        url: `/${table}`,
        // A group's name can say something of its members.
        access: kind === 'group' ? 'directory' : ['member', 'directory'],
        summary: `List ${table}, by name; with a permission, those that the caller may use it for`,
        query: z.object({
            ...pageFields,
            limit: pageFields.limit.unwrap().default(100),
            permission: z.enum(GRANTABLE).optional(),
        }),
        response: pageOf(unitViewSchema),
        handler: (ctx, { viewer, query }) => listUnits(ctx, viewer, kind, query),
    },
    {
        method: 'POST',
        url: `/${table}`,
        access: 'people',
        summary: `Add a ${kind}`,
        body: unitSchema,
        status: 201,
        response: unitViewSchema,
        handler: (ctx, { viewer, body }) => addUnit(ctx, viewer, kind, body),
    },
    {
        method: 'PATCH',
        url: `/${table}/:id`,
        access: 'people',
        summary: `Rename a ${kind}`,
        body: unitSchema.pick({ name: true }),
        response: unitViewSchema,
        handler: (ctx, { viewer, params, body }) => renameUnit(ctx, viewer, kind, params.id, body),
    },
    {
        method: 'DELETE',
        url: `/${table}/:id`,
        access: 'people',
        summary: kind === 'group' ? 'Remove a group' : `Remove an empty ${kind}`,
        response: NO_CONTENT,
        handler: (ctx, { viewer, params }) => removeUnit(ctx, viewer, kind, params.id),
    },
]);
