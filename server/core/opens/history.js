import * as z from 'zod';
import { mapPage, paginate } from '../../platform/database/paging.js';
import { pageFields } from '../../platform/http/listFields.js';
import { pageOf } from '../../platform/http/schemas.js';
import { audit } from '../audit/index.js';
import { colleagueOf, picturedColleagueSchema, withColleague } from '../people/index.js';

const openSchema = z.object({
    id: z.string(),
    subjectId: z.string(),
    fileId: z.string(),
    via: z.enum(['link', 'archive', 'offline']),
    openedAt: z.string(),
    opener: picturedColleagueSchema,
});

const openerOf = colleagueOf('opener');

/**
 * Notes that the viewer was handed one version of a subject's file: in its history, and as `summary` in the
 * audit log. `via` is what `onFileLink` was given.
 */
export const recordOpen = (
    ctx,
    viewer,
    { subjectType, subjectId, fileId, via = 'link', openedAt, summary },
) =>
    ctx.transaction(async (tx) => {
        await tx.db
            .insertInto('opens')
            .values({
                seq: await tx.nextSeq(),
                subjectId,
                fileId,
                openerId: viewer.id,
                via,
                openedAt: openedAt ?? tx.now(),
            })
            .execute();
        await audit(tx, viewer, { action: `${subjectType}.opened`, subjectId, summary });
    });

/** A query for the viewer's own opens of one file. */
export const ownOpens = (ctx, viewer, fileId) =>
    ctx.db.selectFrom('opens').where('openerId', '=', viewer.id).where('opens.fileId', '=', fileId);

export const forgetOpens = (tx, subjectId) =>
    tx.db.deleteFrom('opens').where('subjectId', '=', subjectId).execute();

/** A `where` argument: this person has opened the file whose id is in `column`. */
export const wasOpenedBy = (employeeId, column) => (eb) =>
    eb(
        eb
            .selectFrom('opens')
            .select('opens.fileId')
            .where('opens.openerId', '=', employeeId)
            .whereRef('opens.fileId', '=', column)
            .limit(1),
        'is not',
        null,
    );

/**
 * The route that lists who opened something, newest first. `scope(ctx, viewer, id)` refuses, or resolves to
 * `{ subjectIds or fileIds, openerId? }`: a list of ids or a query for them, and the one person whose opens may
 * be shown. With `fileIds`, the opens of other versions are left out.
 */
export const opensRoute = ({ url, access = ['member', 'leaver'], summary, scope }) => ({
    method: 'GET',
    url,
    access,
    summary,
    query: z.object(pageFields),
    response: pageOf(openSchema),
    async handler(ctx, { viewer, params, query }) {
        const { subjectIds, fileIds, openerId } = await scope(ctx, viewer, params.id);
        const opens = ctx.db
            .selectFrom('opens')
            .selectAll('opens')
            .$call(withColleague('opens.openerId', 'opener'))
            .where(fileIds ? 'opens.fileId' : 'opens.subjectId', 'in', fileIds ?? subjectIds)
            .$if(Boolean(openerId), (all) => all.where('opens.openerId', '=', openerId));
        return mapPage(await paginate(opens, query, { by: { 'opens.seq': 'number' } }), (row) => ({
            ...row,
            id: String(row.seq),
            opener: openerOf(ctx, viewer, row),
        }));
    },
});
