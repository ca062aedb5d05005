import * as z from 'zod';
import { ENTRY_GROUPS } from '../../../rules/batches.js';
import { lineField } from '../../../rules/fields.js';
import { MEGABYTE } from '../../../rules/files.js';
import { NO_CONTENT, pageOf } from '../../platform/http/schemas.js';
import { opensRoute } from '../opens/index.js';
import { decisionsSchema, newBatchSchema, publishSchema, monthField, yearField } from './inputs.js';
import { deleteDraft, recallBatch } from './publish/recall.js';
import { checkPublishAt, publishBatch, unscheduleBatch } from './publish/sending.js';
import { sortField } from '../../platform/database/sorting.js';
import { pageFields, searchField } from '../../platform/http/listFields.js';
import { receiveBatch } from './receive.js';
import { changeMonth, resolveBatch } from './review/decisions.js';
import {
    ENTRY_SORTS,
    batchSummary,
    listBatches,
    listEntries,
    listMissing,
    resultOf,
    visibleEntriesOf,
} from './review/queries.js';
import { schemasOf } from './review/views.js';
import { batchById } from './store.js';

// Room for a decision or an amount for each of a full batch's files.
const bodyLimit = 4 * MEGABYTE;

/** A POST to `action` that runs `act(ctx, viewer, ref, body)` on a batch, and answers with its figures. */
export const actionRoute = (kind, action, { act, ...route }) => ({
    method: 'POST',
    url: `${kind.url}/:id/${action}`,
    access: kind.permission,
    bodyLimit,
    response: schemasOf(kind).summary,
    async handler(ctx, { viewer, params: { id }, body }) {
        await act(ctx, viewer, { kind, id }, body);
        return (route.response ? resultOf : batchSummary)(ctx, viewer, { kind, id }, body);
    },
    ...route,
});

export function batchRoutes(kind) {
    const { url, item } = kind;
    const schemas = schemasOf(kind);
    const onBatch =
        (act) =>
        (ctx, { viewer, params: { id }, query }) =>
            act(ctx, viewer, { kind, id }, query);
    const groups = Object.keys({ ...ENTRY_GROUPS, ...kind.views.groups });
    return [
        {
            method: 'POST',
            url,
            summary: `Check uploaded ${item}s and save the clean matches`,
            body: newBatchSchema(kind),
            bodyLimit,
            status: 201,
            response: schemas.result,
            handler(ctx, { viewer, body, reply }) {
                checkPublishAt(ctx, body.publishAt);
                if (body.dryRun) reply.code(200);
                return receiveBatch(ctx, viewer, kind, body);
            },
        },
        {
            method: 'GET',
            url,
            summary: `List ${item} batches, newest first`,
            query: z.object(pageFields),
            response: pageOf(schemas.batch),
            handler: (ctx, { viewer, query }) => listBatches(ctx, viewer, kind, query),
        },
        {
            method: 'GET',
            url: `${url}/:id`,
            summary: "Read a batch's figures",
            response: schemas.summary,
            handler: onBatch(batchSummary),
        },
        {
            method: 'GET',
            url: `${url}/:id/entries`,
            summary: "List one group of a batch's files; `q` searches their owners",
            query: z.object({
                ...pageFields,
                group: z.enum(groups),
                cause: lineField('The cause', 100).optional(),
                q: searchField,
                sort: sortField(ENTRY_SORTS, 'position'),
            }),
            response: pageOf(schemas.entry),
            handler: onBatch(listEntries),
        },
        {
            method: 'GET',
            url: `${url}/:id/missing`,
            summary: `List the employees who got no such ${item}`,
            query: z.object(pageFields),
            response: pageOf(schemas.missing),
            handler: onBatch(listMissing),
        },
        actionRoute(kind, 'resolve', {
            summary: 'Decide on the files that wait in a batch',
            body: decisionsSchema,
            response: schemas.result,
            act: (ctx, viewer, ref, { decisions }) => resolveBatch(ctx, viewer, ref, decisions),
        }),
        kind.isMonthly &&
            actionRoute(kind, 'month', {
                summary: 'Move the files that a batch has not sent to another month',
                body: z.object({ year: yearField, month: monthField }),
                act: changeMonth,
            }),
        actionRoute(kind, 'publish', {
            summary: 'Send the files that are ready, now or at `publishAt`',
            body: publishSchema,
            response: schemas.result,
            act: publishBatch,
        }),
        actionRoute(kind, 'unschedule', {
            summary: 'Make a scheduled batch a draft again',
            act: unscheduleBatch,
        }),
        actionRoute(kind, 'recall', { summary: `Take back every ${item} of a batch`, act: recallBatch }),
        {
            method: 'DELETE',
            url: `${url}/:id`,
            summary: 'Delete a batch that has not been published',
            response: NO_CONTENT,
            handler: onBatch(deleteDraft),
        },
        opensRoute({
            url: `${url}/:id/opens`,
            summary: 'List who opened the files that a batch sent, also after a recall',
            async scope(ctx, viewer, id) {
                const entries = visibleEntriesOf(ctx, viewer, await batchById(ctx, viewer, { kind, id }));
                return { fileIds: entries.where('state', '!=', 'unchanged').select('sentFileId') };
            },
        }),
    ]
        .filter(Boolean)
        .map((route) => ({ ...route, access: kind.permission }));
}
