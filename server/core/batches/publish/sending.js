import { UNPUBLISHED } from '../../../../rules/batches.js';
import { MINUTE, later } from '../../../../rules/days.js';
import { lookUp } from '../../../../rules/wording.js';
import { conflict, invalid } from '../../../platform/errors.js';
import { notify } from '../../notices/index.js';
import { entriesOf } from '../entries.js';
import { batchChanged, reviewersOf } from '../events.js';
import { independentRuns } from '../review/conflicts.js';
import {
    WRITES_A_STEP,
    auditBatch,
    batchStep,
    batchTransaction,
    senderNow,
    storedBatch,
    updateBatch,
} from '../store.js';
import { say } from '../wording.js';
import { saveAndDeliver } from './deliver.js';

const jobKeyOf = ({ id }) => `batch.send:${id}`;

export const cancelSending = (tx, batch) => tx.cancelJob(jobKeyOf(batch));

/** A mistyped year must not send a payroll at once. */
export function checkPublishAt(ctx, publishAt) {
    if (publishAt && publishAt < later(ctx.now(), -MINUTE)) throw invalid(say.timePassed());
}

/** Publishes a batch, or schedules it. From this commit on, a job sees to it that what is ready goes out. */
export async function startSending(tx, sender, batch, publishAt) {
    const isLater = Boolean(publishAt) && publishAt > tx.now();
    if (isLater && !UNPUBLISHED.includes(batch.state)) throw conflict(say.tooLateToSchedule());
    const state = isLater ? 'scheduled' : 'published';
    await updateBatch(tx, batch, { state, senderId: sender.id, publishAt: isLater ? publishAt : null });
    if (batch.state !== 'published') await auditBatch(tx, sender, state, batch);
    const job = { key: jobKeyOf(batch), ...(isLater && { runAt: publishAt }) };
    await tx.enqueue(`${batch.kind.type}.send`, { id: batch.id, companyId: batch.companyId }, job);
    batchChanged(tx, batch);
}

/** Leaves a batch whose sender has left or lost their right to those who still have it. */
async function handBack(tx, batch) {
    const state = batch.state === 'scheduled' ? 'draft' : batch.state;
    await updateBatch(tx, batch, { state, senderId: null, publishAt: null });
    await notify(tx, {
        companyId: batch.companyId,
        to: reviewersOf(batch),
        kind: batch.kind.item,
        subjectType: batch.kind.type,
        subjectId: batch.id,
        title: say.stopped(),
        body: say.stoppedWhy({ name: lookUp('person', batch.senderId) }),
    });
}

const isDue = (tx, { state, publishAt }) =>
    state === 'published' || (state === 'scheduled' && publishAt <= tx.now());

/** Sends some of what is ready, and says whether there may be more. */
async function sendSome(tx, ref) {
    const batch = await storedBatch(tx, ref);
    if (!batch?.senderId || !isDue(tx, batch)) return false;
    const ready = await entriesOf(tx, batch)
        .selectAll()
        .where('state', '=', 'ready')
        .orderBy('position')
        .limit(WRITES_A_STEP)
        .execute();
    const sender = await senderNow(tx, batch.senderId, batch.kind);
    if (!sender && (ready.length > 0 || batch.state === 'scheduled')) await handBack(tx, batch);
    if (sender && batch.state === 'scheduled') {
        batch.state = 'published';
        await updateBatch(tx, batch, { state: 'published' });
        await auditBatch(tx, sender, 'published', batch);
    }
    if (!sender || ready.length === 0) {
        batchChanged(tx, batch);
        return false;
    }
    const reviewed = ready.map((entry) => ({ ...entry, isReviewed: true }));
    for (const run of independentRuns(reviewed, ({ employeeId }) => [employeeId]))
        await saveAndDeliver(tx, sender, batch, run, run);
    return true;
}

/** The job. */
export const sendWhenDue =
    (kind) =>
    async (ctx, { id, companyId }) => {
        while (await batchTransaction(ctx, { companyId }, (tx) => sendSome(tx, { kind, id })));
    };

/** Sends what is ready, now or at `publishAt`. Files that HR decides on after that go out as they are decided. */
export async function publishBatch(ctx, viewer, ref, { publishAt }) {
    checkPublishAt(ctx, publishAt);
    await batchStep(ctx, viewer, ref, (tx, sender, batch) => {
        const planned = batch.state === 'draft' ? batch.publishAt : null;
        return startSending(tx, sender, batch, publishAt === undefined ? planned : publishAt);
    });
    await sendWhenDue(ref.kind)(ctx, { ...viewer, id: ref.id });
}

/** Makes a scheduled batch a draft again. */
export const unscheduleBatch = (ctx, viewer, ref) =>
    batchStep(ctx, viewer, ref, async (tx, sender, batch) => {
        if (batch.state === 'published') throw conflict(say.isPublished());
        await updateBatch(tx, batch, { state: 'draft', senderId: null, publishAt: null });
        await cancelSending(tx, batch);
        if (batch.state === 'scheduled') await auditBatch(tx, sender, 'unscheduled', batch);
        batchChanged(tx, batch);
    });
