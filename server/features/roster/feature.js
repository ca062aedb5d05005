import * as z from 'zod';
import { MEGABYTE } from '../../../rules/files.js';
import { welcomeLettersSchema } from '../../../rules/roster.js';
import { word } from '../../platform/wording.js';
import { downloadRoutes } from '../../core/files/index.js';
import { exportCodes } from './codes.js';
import { importRoster } from './import.js';
import { joiningSchema, readJoining } from './joining.js';
import { makeLetters } from './letters/make.js';
import { endRun, latestRun, runSchema, runSubject, startRun } from './letters/runs.js';
import { reportSchema } from './report.js';
import { say } from './wording.js';
import { rosterImportSchema } from './inputs.js';

export { holdings } from './holdings.js';

export const subjects = { welcomeLetters: runSubject };

export const jobs = { 'roster.makeLetters': makeLetters, 'roster.endLetters': endRun };

export const routes = [
    {
        method: 'POST',
        url: '/people/import',
        access: 'people',
        summary: 'Add and update people from a CSV or XLSX file; with dryRun, only say what that would do',
        body: rosterImportSchema,
        bodyLimit: 8 * MEGABYTE,
        response: reportSchema,
        handler: (ctx, { viewer, body }) => importRoster(ctx, viewer, body),
    },
    {
        method: 'GET',
        url: '/joining',
        access: 'directory',
        summary: "Count how many of the caller's people have joined, by site and department, worst first",
        response: joiningSchema,
        handler: (ctx, { viewer }) => readJoining(ctx, viewer),
    },
    {
        method: 'POST',
        url: '/welcome-letters',
        access: 'people',
        tokens: false,
        summary: 'Start to make a PDF of welcome letters, in place of your last',
        body: welcomeLettersSchema,
        status: 202,
        response: runSchema,
        handler: (ctx, { viewer, body }) => startRun(ctx, viewer, body),
    },
    {
        method: 'GET',
        url: '/welcome-letters',
        access: 'people',
        tokens: false,
        summary: 'Read how far your welcome letters are',
        response: z.object({ run: runSchema.nullable() }),
        handler: async (ctx, { viewer }) => ({ run: await latestRun(ctx, viewer) }),
    },
    ...downloadRoutes({
        url: '/invite-codes',
        access: 'people',
        tokens: false,
        summary: 'Get a link to the codes of everyone who has not joined, as CSV; expired ones are renewed',
        describe: (ctx, { viewer }) => ({
            name: `${word(say.codesFile(), viewer.language)}.csv`,
            mime: 'text/csv',
        }),
        send: exportCodes,
    }),
];
