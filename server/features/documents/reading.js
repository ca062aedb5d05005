import * as z from 'zod';
import { later, MINUTE } from '../../../rules/days.js';
import { idField, instantField } from '../../../rules/fields.js';
import { hasAny } from '../../platform/database/rows.js';
import { found } from '../../platform/errors.js';
import { NO_CONTENT } from '../../platform/http/schemas.js';
import { ownOpens, recordOpen } from '../../core/opens/index.js';
import { documentVisibleTo } from './access.js';
import { noteOpening } from './opening.js';
import { pagesOf } from './pages.js';
import { documentsOf } from './queries.js';
import { describe, say } from './wording.js';

// As long as a link lasts: to turn from the PDF to its text is not a second open.
const ONE_SITTING_MS = 5 * MINUTE;

const textSchema = z.object({
    fileId: z.string(),
    state: z.enum(['pending', 'reflowed', 'findable', 'none']),
    pages: z.array(
        z.array(
            z.object({ kind: z.string(), text: z.string(), marker: z.string().nullable(), depth: z.int() }),
        ),
    ),
});

async function readText(ctx, viewer, id, { fileId: wantedId }) {
    const row = await documentsOf(ctx, documentVisibleTo(ctx, viewer))
        .select(['fileId', 'textState'])
        .where('documents.id', '=', id)
        .$if(Boolean(wantedId), (one) => one.where('fileId', '=', wantedId))
        .executeTakeFirst();
    const { fileId, textState } = found(row, say.gone());
    if (!textState || textState === 'none') return { fileId, state: textState ?? 'pending', pages: [] };
    const pages = await pagesOf(ctx, id);
    const recent = ownOpens(ctx, viewer, fileId).where('openedAt', '>', later(ctx.now(), -ONE_SITTING_MS));
    if (!(await hasAny(recent))) await noteOpening(ctx, viewer, { id: fileId });
    const whole = (block) => ({ marker: null, depth: 0, ...block });
    return { fileId, state: textState, pages: pages.map((blocks) => blocks.map(whole)) };
}

/**
 * Only someone who was handed the file can have kept it. That they may no longer read it is no reason to refuse:
 * after a recall, HR most wants to know.
 */
const noteOfflineOpen = (ctx, viewer, id, { fileId, openedAt: claimed }) =>
    ctx.transaction(async (tx) => {
        await tx.lock(`opens:${viewer.id}`);
        const opens = ownOpens(tx, viewer, fileId).where('opens.subjectId', '=', id);
        const first = await opens
            .innerJoin('documents', 'documents.id', 'opens.subjectId')
            .leftJoin('documentVersions', 'documentVersions.id', 'opens.fileId')
            .select(['documents.id', 'documents.employeeId', 'documentVersions.version', 'openedAt'])
            .orderBy('opens.seq')
            .limit(1)
            .executeTakeFirst();
        // A device's clock may be wrong.
        const [, openedAt] = [found(first, say.gone()).openedAt, claimed, tx.now()].sort();
        if (await hasAny(opens.where('via', '=', 'offline').where('openedAt', '=', openedAt))) return;
        const summary = say.opened({
            document: describe({ ...first, version: first.version ?? 1 }),
            via: 'offline',
        });
        await recordOpen(tx, viewer, {
            subjectType: 'document',
            subjectId: id,
            fileId,
            via: 'offline',
            openedAt,
            summary,
        });
    });

export const readingRoutes = [
    {
        method: 'GET',
        url: '/documents/:id/text',
        access: ['member', 'leaver'],
        summary: "Read a document's text, page by page. It counts as an open",
        query: z.object({ fileId: idField.optional() }),
        response: textSchema,
        handler: (ctx, { viewer, params, query }) => readText(ctx, viewer, params.id, query),
    },
    {
        method: 'POST',
        url: '/documents/:id/opens',
        access: ['member', 'leaver'],
        summary: 'Record that the caller opened a kept copy while offline',
        body: z.object({ fileId: idField, openedAt: instantField }),
        response: NO_CONTENT,
        handler: (ctx, { viewer, params, body }) => noteOfflineOpen(ctx, viewer, params.id, body),
    },
];
