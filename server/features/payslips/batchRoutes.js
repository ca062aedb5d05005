import * as z from 'zod';
import { pageFields, searchField } from '../../../rules/fields.js';
import { MEGABYTE } from '../../../rules/files.js';
import { amountsSchema, decisionsSchema, newBatchSchema } from '../../../rules/payslipInputs.js';
import { ENTRY_GROUPS } from '../../../rules/payslips.js';
import { NO_CONTENT, pageOf } from '../../platform/http/schemas.js';
import { opensRoute } from '../../core/opens/index.js';
import { setAmounts } from './amounts.js';
import { batchById, batchSummary, listBatches, listEntries, listMissing } from './batchQueries.js';
import { batchSchema, entrySchema, missingSchema, resultSchema, summarySchema } from './batchViews.js';
import { entriesOf } from './entries.js';
import { deleteDraft, recallBatch } from './recall.js';
import { receiveBatch } from './receive.js';
import { publishBatch, resolveBatch } from './resolve.js';

// Room for a decision or an amount for each of a full batch's files.
const bodyLimit = 4 * MEGABYTE;

export const batchRoutes = [
    {
        method: 'POST',
        url: '/payslip-batches',
        summary: 'Check uploaded payslips and save the clean matches',
        body: newBatchSchema,
        bodyLimit,
        status: 201,
        response: resultSchema,
        handler(ctx, { viewer, body, reply }) {
            if (body.dryRun) reply.code(200);
            return receiveBatch(ctx, viewer, body);
        },
    },
    {
        method: 'GET',
        url: '/payslip-batches',
        summary: 'List payslip batches, newest first',
        query: z.object(pageFields),
        response: pageOf(batchSchema),
        handler: (ctx, { viewer, query }) => listBatches(ctx, viewer, query),
    },
    {
        method: 'GET',
        url: '/payslip-batches/:id',
        summary: "Read a batch's figures",
        response: summarySchema,
        handler: (ctx, { viewer, params }) => batchSummary(ctx, viewer, params.id),
    },
    {
        method: 'GET',
        url: '/payslip-batches/:id/entries',
        summary: "List one group of a batch's files; `q` searches their owners",
        query: z.object({ ...pageFields, group: z.enum(Object.keys(ENTRY_GROUPS)), q: searchField }),
        response: pageOf(entrySchema),
        handler: (ctx, { viewer, params, query }) => listEntries(ctx, viewer, params.id, query),
    },
    {
        method: 'GET',
        url: '/payslip-batches/:id/missing',
        summary: "List the employees who have no payslip for a batch's month",
        query: z.object(pageFields),
        response: pageOf(missingSchema),
        handler: (ctx, { viewer, params, query }) => listMissing(ctx, viewer, params.id, query),
    },
    {
        method: 'POST',
        url: '/payslip-batches/:id/resolve',
        summary: 'Decide on the files that wait in a batch',
        body: decisionsSchema,
        bodyLimit,
        response: resultSchema,
        handler: (ctx, { viewer, params, body }) => resolveBatch(ctx, viewer, params.id, body.decisions),
    },
    {
        method: 'POST',
        url: '/payslip-batches/:id/amounts',
        summary: "Set a batch's net amounts from a table, from its PDFs or as typed",
        body: amountsSchema,
        bodyLimit,
        response: summarySchema,
        handler: (ctx, { viewer, params, body }) => setAmounts(ctx, viewer, params.id, body),
    },
    {
        method: 'POST',
        url: '/payslip-batches/:id/publish',
        summary: 'Send the payslips that are ready in a draft',
        response: resultSchema,
        handler: (ctx, { viewer, params }) => publishBatch(ctx, viewer, params.id),
    },
    {
        method: 'POST',
        url: '/payslip-batches/:id/recall',
        summary: 'Take back every payslip of a batch',
        response: summarySchema,
        handler: (ctx, { viewer, params }) => recallBatch(ctx, viewer, params.id),
    },
    {
        method: 'DELETE',
        url: '/payslip-batches/:id',
        summary: 'Delete a draft',
        response: NO_CONTENT,
        handler: (ctx, { viewer, params }) => deleteDraft(ctx, viewer, params.id),
    },
    opensRoute({
        url: '/payslip-batches/:id/opens',
        summary: "List who opened a batch's payslips, also after a recall",
        async scope(ctx, viewer, id) {
            const sent = entriesOf(ctx, await batchById(ctx, viewer, id)).where('state', '!=', 'unchanged');
            return { subjectIds: sent.select('payslipId') };
        },
    }),
].map((route) => ({ ...route, access: 'staff' }));
