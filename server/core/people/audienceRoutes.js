import * as z from 'zod';
import { audienceSchema } from '../../../rules/audiences.js';
import { pageFields, searchField } from '../../platform/http/listFields.js';
import { pageOf } from '../../platform/http/schemas.js';
import { extentOf, inAudience, peopleIn } from '../audiences/index.js';
import { can, inScope, CURRENT_STATUSES } from '../permissions/index.js';
import { matchingWords, pageOfPeople, peopleInScope } from './queries.js';
import { employeeSchema } from './views.js';

const PERMISSIONS = ['announce', 'documents'];

// These only read. They are POSTs because an audience can name more people than an address can hold.
const audienceFields = { audience: audienceSchema, permission: z.enum(PERMISSIONS) };

async function preview(ctx, viewer, { audience, permission }) {
    const counts = await peopleIn(ctx, viewer.companyId, audience)
        .where(inScope(viewer, permission))
        .select(({ fn }) => [
            fn.countAll().as('count'),
            fn.countAll().filterWhere('status', '=', 'invited').as('neverSignedIn'),
        ])
        .executeTakeFirstOrThrow();
    const named = audience.employeeIds
        ? await peopleInScope(ctx, viewer, permission)
              .where('employees.id', 'in', audience.employeeIds)
              .orderBy('employees.sortName')
              .execute()
        : [];
    return { ...counts, named, isAllowed: can(viewer, permission, await extentOf(ctx, audience)) };
}

function listMembers(ctx, viewer, { audience, permission, q, ...page }) {
    const people = peopleInScope(ctx, viewer, permission)
        .where('status', 'in', CURRENT_STATUSES)
        .where(inAudience(audience))
        .where(matchingWords(ctx, q));
    return pageOfPeople(ctx, viewer, people, { ...page, q });
}

export const audienceRoutes = [
    {
        method: 'POST',
        url: '/audiences/preview',
        access: PERMISSIONS,
        summary:
            "Count an audience's people among the caller's own, and say whether the caller may address it",
        body: z.object(audienceFields),
        response: z.object({
            count: z.int(),
            neverSignedIn: z.int(),
            isAllowed: z.boolean(),
            named: z.array(z.object({ id: z.string(), fullName: z.string() })),
        }),
        handler: (ctx, { viewer, body }) => preview(ctx, viewer, body),
    },
    {
        method: 'POST',
        url: '/audiences/people',
        access: PERMISSIONS,
        summary: "List and search an audience's people among the caller's own, by name",
        body: z.object({ ...audienceFields, ...pageFields, q: searchField }),
        response: pageOf(employeeSchema),
        handler: (ctx, { viewer, body }) => listMembers(ctx, viewer, body),
    },
];
