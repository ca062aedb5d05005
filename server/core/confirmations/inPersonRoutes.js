import * as z from 'zod';
import { dayField, idField } from '../../../rules/fields.js';
import { languageField } from '../../../rules/languages.js';
import { sortField } from '../../platform/database/sorting.js';
import { pageFields, searchField } from '../../platform/http/listFields.js';
import { NO_CONTENT, pageOf } from '../../platform/http/schemas.js';
import { downloadRoutes } from '../files/index.js';
import { checkLanguage } from '../languages/index.js';
import { tellableSubject } from './access.js';
import { peopleField, unitFields, versionField } from './fields.js';
import { describePrintout, sendPoster, sendSheet } from './printouts.js';
import { READER_SORTS, listReaders } from './report.js';
import { forReport } from './standings.js';
import { SUBJECT_TYPES } from './subjectTypes.js';
import { listTellings, recordTelling, takeBackTelling } from './telling.js';
import { inPersonSchema, readerSchema, tellingSchema } from './views.js';

/** The routes for reaching people in person. Each deals only with those over whom the caller has the right. */
export function inPersonRoutes(subjectType, prefix) {
    const access = SUBJECT_TYPES[subjectType].permission;
    const subjectOf = async (ctx, { viewer, params }) =>
        forReport(ctx, await tellableSubject(ctx, viewer, subjectType, params.id));
    const routeOf = ({ url, handler, ...route }) => ({
        ...route,
        url: `${prefix}/:id/${url}`,
        access,
        handler: async (ctx, call) => handler(ctx, await subjectOf(ctx, call), call),
    });
    const printout = (kind, { url, ...route }) =>
        downloadRoutes({
            ...route,
            url: `${prefix}/:id/${url}`,
            access,
            async describe(ctx, call) {
                checkLanguage(ctx, call.query.language);
                return describePrintout(kind, await subjectOf(ctx, call), call.viewer.language);
            },
        });
    return [
        routeOf({
            method: 'GET',
            url: 'told',
            summary: `Read a ${subjectType}'s title and version, and when people were told of it in person`,
            response: inPersonSchema,
            handler: async (ctx, subject, { viewer }) => ({
                ...subject,
                tellings: await listTellings(ctx, viewer, subject),
            }),
        }),
        routeOf({
            method: 'GET',
            url: 'told/people',
            summary: `List the caller's people who are missing from a ${subjectType}, or were told in person`,
            query: z.object({
                ...pageFields,
                ...unitFields,
                q: searchField,
                sort: sortField(READER_SORTS, 'name'),
                standing: z.enum(['missing', 'told']).default('missing'),
            }),
            response: pageOf(readerSchema),
            handler: (ctx, subject, { viewer, query }) => listReaders(ctx, viewer, subject, query),
        }),
        routeOf({
            method: 'POST',
            url: 'told',
            summary: `Record that people were told of a ${subjectType} in person`,
            body: z.object({
                id: idField.optional(),
                employeeIds: peopleField,
                version: versionField,
                day: dayField.optional().describe('Today, unless it is given.'),
                fileId: idField.optional().describe('The signed sheet, uploaded as an `attachment`.'),
            }),
            tokens: false,
            status: 201,
            response: tellingSchema,
            handler: (ctx, subject, { viewer, body }) => recordTelling(ctx, viewer, subject, body),
        }),
        routeOf({
            method: 'POST',
            url: 'told/take-back',
            summary: 'Count people as missing again who were recorded as told by mistake',
            body: z.object({ employeeIds: peopleField }),
            tokens: false,
            response: NO_CONTENT,
            handler: (ctx, subject, { viewer, body }) => takeBackTelling(ctx, viewer, subject, body),
        }),
        ...printout('poster', {
            url: 'poster',
            summary: `Get a link to a poster of a ${subjectType}, with a QR code that opens it`,
            query: z.object({ language: languageField.optional() }),
            send: sendPoster,
        }),
        ...printout('sheet', {
            url: 'sign-off-sheet',
            summary: `Get a link to a sheet on which those missing from a ${subjectType} can sign`,
            query: z.object({ ...unitFields, by: z.enum(['site', 'group', 'department']).default('site') }),
            send: sendSheet,
        }),
    ];
}
