import { conflict, forbidden, found } from '../../platform/errors.js';
import { audit } from '../audit/index.js';
import { ANY_SCOPE, can, inScope } from '../permissions/index.js';
import { viewerOfSession } from '../sessions/index.js';
import { batchVisibleTo, isLimited } from './access.js';
import { lines, monthOf, say } from './wording.js';

/*
 * A batch is a row of `batches` with its `kind`. Its `state` is `draft`, `scheduled` (for `publishAt`), `published`,
 * `recalled`, or `deleted` until its files are gone. `senderId` is who last published or scheduled it.
 */

// Few enough that a feed read does not wait long behind one transaction.
export const WRITES_A_STEP = 50;

export const batchesFor = (ctx, viewer, kind) =>
    ctx.db
        .selectFrom('batches')
        .innerJoin('employees', 'employees.id', 'uploaderId')
        .selectAll('batches')
        .select('fullName as uploaderName')
        .where(batchVisibleTo(kind)(ctx, viewer));

export const batchById = async (ctx, viewer, { kind, id }) => ({
    ...found(await batchesFor(ctx, viewer, kind).where('batches.id', '=', id).executeTakeFirst(), say.gone()),
    kind,
});

/** A batch that can still be changed. */
export async function openBatch(ctx, viewer, ref) {
    const batch = await batchById(ctx, viewer, ref);
    if (batch.state === 'recalled') throw conflict(say.isRecalled());
    return batch;
}

/** Before any access rule. */
export async function storedBatch(ctx, { kind, id }) {
    const row = await ctx.db.selectFrom('batches').selectAll().where('id', '=', id).executeTakeFirst();
    return row && { ...row, kind };
}

export const updateBatch = (tx, { id }, fields) =>
    tx.db.updateTable('batches').set(fields).where('id', '=', id).execute();

/** A transaction in which no one else changes the company's batches, or what they have sent. */
export const batchTransaction = (ctx, { companyId }, work) =>
    ctx.transaction(async (tx) => {
        await tx.lock(`batches:${companyId}`);
        return work(tx);
    });

/** Someone as they are now, if they may still send batches of this kind. */
export async function senderNow(ctx, id, kind) {
    const person = await ctx.db
        .selectFrom('employees')
        .select(['id', 'companyId', 'role', 'grants', 'status'])
        .where('id', '=', id)
        .executeTakeFirst();
    return person.status !== 'deactivated' && can(person, kind.permission, ANY_SCOPE) ? person : undefined;
}

/** One step of long work on an open batch, as `work(tx, sender, batch)`. It stops when the viewer loses their right. */
export const batchStep = (ctx, viewer, ref, work) =>
    batchTransaction(ctx, viewer, async (tx) => {
        const sender = await (viewer.tokenId
            ? viewerOfSession(tx, viewer.sessionId)
            : senderNow(tx, viewer.id, ref.kind));
        if (!sender) throw forbidden(say.rightEnded());
        return work(tx, sender, await openBatch(tx, sender, ref));
    });

/** Of these ids, the company's people over whom the viewer holds the kind's right. */
export async function idsInScope(ctx, viewer, kind, ids) {
    const wanted = [...new Set(ids.filter(Boolean))];
    if (wanted.length === 0) return new Set();
    const people = await ctx.db
        .selectFrom('employees')
        .select(['id', 'companyId'])
        .where('id', 'in', wanted)
        .$if(isLimited(viewer, kind), (all) => all.where(inScope(viewer, kind.permission)))
        .execute();
    return new Set(people.filter(({ companyId }) => companyId === viewer.companyId).map(({ id }) => id));
}

export const auditBatch = (tx, actor, action, batch) =>
    audit(tx, actor, {
        action: `${batch.kind.type}.${action}`,
        subjectId: batch.id,
        summary: lines[action]({ item: batch.kind.item, period: monthOf(batch) }),
    });
