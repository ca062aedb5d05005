import * as z from 'zod';
import { pageFields } from '../../../rules/fields.js';
import { departmentSchema } from '../../../rules/people.js';
import { NO_CONTENT, pageOf } from '../../platform/http/schemas.js';
import { addDepartment, listDepartments, removeDepartment, renameDepartment } from './departments.js';
import { departmentViewSchema } from './views.js';

export const departmentRoutes = [
    {
        method: 'GET',
        url: '/departments',
        access: 'member',
        summary: 'List departments, by name',
        query: z.object({ ...pageFields, limit: pageFields.limit.unwrap().default(100) }),
        response: pageOf(departmentViewSchema),
        handler: (ctx, { viewer, query }) => listDepartments(ctx, viewer, query),
    },
    {
        method: 'POST',
        url: '/departments',
        access: 'admin',
        summary: 'Add a department',
        body: departmentSchema,
        status: 201,
        response: departmentViewSchema,
        handler: (ctx, { viewer, body }) => addDepartment(ctx, viewer, body),
    },
    {
        method: 'PATCH',
        url: '/departments/:id',
        access: 'admin',
        summary: 'Rename a department',
        body: departmentSchema.pick({ name: true }),
        response: departmentViewSchema,
        handler: (ctx, { viewer, params, body }) => renameDepartment(ctx, viewer, params.id, body),
    },
    {
        method: 'DELETE',
        url: '/departments/:id',
        access: 'admin',
        summary: 'Remove an empty department',
        response: NO_CONTENT,
        handler: (ctx, { viewer, params }) => removeDepartment(ctx, viewer, params.id),
    },
];
