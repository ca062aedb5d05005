import * as z from 'zod';
import { rosterImportSchema } from '../../../rules/people.js';
import { ROLES } from '../../../rules/roles.js';
import { downloadRoutes } from '../../core/files/index.js';
import { exportCodes } from './codes.js';
import { importRoster } from './import.js';

const nullableText = z.string().nullable();

const entrySchema = z.object({
    row: z.int(),
    id: nullableText,
    employeeNumber: z.string(),
    fullName: z.string(),
    email: z.string(),
    departmentName: nullableText,
    role: z.enum(ROLES),
});

export const routes = [
    {
        method: 'POST',
        url: '/people/import',
        access: 'people',
        summary: 'Add and update people from a CSV or XLSX file; with dryRun, only say what that would do',
        body: rosterImportSchema,
        response: z.object({
            created: z.array(entrySchema.extend({ inviteCode: nullableText })),
            updated: z.array(entrySchema.extend({ changed: z.array(z.string()) })),
            problems: z.array(z.object({ row: z.int(), message: z.string() })),
            unchanged: z.int(),
            newDepartments: z.array(z.string()),
            columns: z.array(z.string()),
        }),
        handler: (ctx, { viewer, body }) => importRoster(ctx, viewer, body),
    },
    ...downloadRoutes({
        url: '/invite-codes',
        access: 'people',
        summary: 'Get a link to the codes of everyone who has not joined, as CSV; expired ones are renewed',
        describe: () => ({ name: 'Invite codes.csv', mime: 'text/csv' }),
        send: exportCodes,
    }),
];
