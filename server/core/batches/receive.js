import { hash, randomUUID } from 'node:crypto';
import { SECOND, later } from '../../../rules/days.js';
import { createOnce } from '../../platform/database/createOnce.js';
import { json } from '../../platform/database/rows.js';
import { inSteps } from '../../platform/database/steps.js';
import { Refusal, invalid } from '../../platform/errors.js';
import { isLimited } from './access.js';
import { batchChanged, batchProgressed } from './events.js';
import { checkUploads } from './intake/checkUploads.js';
import { withScratchFolder } from './intake/scratchFolder.js';
import { publishBatch, startSending } from './publish/sending.js';
import { addEntries, recognise, storedInSteps } from './review/addEntries.js';
import { findConflicts } from './review/conflicts.js';
import { dryRunResult, resultOf } from './review/queries.js';
import { eraseSources, receivingKeyOf, uploadsOf } from './sources.js';
import { auditBatch, batchStep, batchTransaction, idsInScope, senderNow, updateBatch } from './store.js';
import { reasons, say } from './wording.js';

const PROGRESS_EVERY_MS = 250;
const CHECKING_SHARE = 0.6;
const RESUME_AFTER_MS = 5 * SECOND;

function progressReporter(ctx, batch) {
    let toldAt = 0;
    return async (share) => {
        if (Date.now() - toldAt < PROGRESS_EVERY_MS) return;
        toldAt = Date.now();
        await ctx.transaction((tx) => batchProgressed(tx, batch, share));
    };
}

/** The month that most of the files are for. */
function mainPeriodOf(entries, { year: chosenYear = null, month: chosenMonth = null }) {
    const counts = new Map();
    for (const { year, month } of entries)
        if (year) counts.set(year * 100 + month, (counts.get(year * 100 + month) ?? 0) + 1);
    const [[key] = []] = [...counts].sort(([, one], [, other]) => other - one);
    return key ? { year: Math.floor(key / 100), month: key % 100 } : { year: chosenYear, month: chosenMonth };
}

/** A file for someone outside the uploader's scope is no one's, as far as they can tell. */
async function hideOutsiders(ctx, viewer, kind, entries) {
    const peopleOf = ({ employeeId, suggestedEmployeeId }) =>
        [employeeId, suggestedEmployeeId].filter(Boolean);
    const hidden = { state: 'unmatched', reason: reasons.outsideScope(), cause: null, checked: false };
    for await (const some of inSteps(isLimited(viewer, kind) ? entries : [])) {
        const inside = await idsInScope(ctx, viewer, kind, some.flatMap(peopleOf));
        for (const entry of some.filter((one) => peopleOf(one).some((id) => !inside.has(id))))
            Object.assign(entry, hidden, {
                employeeId: null,
                suggestedEmployeeId: null,
                suggestedMinor: null,
            });
    }
}

async function tryOut(ctx, viewer, batch, entries) {
    const [compared, earlier] = [[], new Map()];
    for await (const some of inSteps(entries))
        compared.push(...(await findConflicts(ctx, batch, await recognise(ctx, batch, some), earlier)));
    return dryRunResult(ctx, viewer, batch, compared);
}

async function create(tx, { kind, ...batch }, { password, ...input }) {
    const row = { ...batch, seq: await tx.nextSeq(), counts: json({}), details: json(batch.details) };
    await tx.db.insertInto('batches').values(row).execute();
    const fileIds = json([...input.fileIds, input.amountsFileId].filter(Boolean));
    await tx.db.insertInto('batchSources').values({ batchId: batch.id, fileIds }).execute();
    // A password is not kept, so only the caller can go on with a batch that has one.
    if (password) return;
    const job = { key: receivingKeyOf(batch), runAt: later(tx.now(), RESUME_AFTER_MS) };
    await tx.enqueue(`${kind.type}.receive`, { uploaderId: batch.uploaderId, input }, job);
}

async function save(ctx, viewer, batch, { input, entries, keep }, onProgress) {
    const { id, type, uploaderId, inputHash } = batch;
    await batchTransaction(ctx, viewer, (tx) =>
        createOnce(tx, { table: 'batches', id, owner: { type, uploaderId, inputHash } }, async () => {
            await create(tx, batch, input);
            await keep?.(tx, batch);
        }),
    );
    for await (const some of storedInSteps(ctx, viewer, entries)) {
        await batchStep(ctx, viewer, batch, (tx, sender, open) => addEntries(tx, sender, open, some));
        await onProgress((some.at(-1).position + 1) / entries.length);
    }
    await batchStep(ctx, viewer, batch, async (tx, sender, open) => {
        if (open.isComplete) return;
        await updateBatch(tx, open, { isComplete: true });
        await eraseSources(tx, open);
        if (batch.state === 'published') await auditBatch(tx, sender, 'published', open);
        else if (!input.draft && open.state === 'draft')
            await startSending(tx, sender, open, input.publishAt);
        batchChanged(tx, open);
    });
}

function checkAndSave(ctx, viewer, identity, input, uploads) {
    const { kind, id, companyId } = identity;
    const report = progressReporter(ctx, identity);
    return withScratchFolder(
        ctx,
        viewer,
        async (scratch) => {
            const { details, reading, complete, keep } = await kind.prepare(ctx, viewer, input, scratch);
            const job = { ...scratch, reading, password: input.password };
            const checked = await checkUploads(ctx, [...uploads, ...input.refused], job, (share) =>
                report(share * CHECKING_SHARE),
            );
            checked.forEach((entry, position) =>
                Object.assign(entry, { batchId: id, companyId, position, label: null }),
            );
            await hideOutsiders(ctx, viewer, kind, checked);
            const entries = (await complete?.(checked)) ?? checked;
            const isAtOnce = !input.draft && !input.publishAt;
            const batch = {
                ...identity,
                ...mainPeriodOf(entries, input),
                details,
                state: isAtOnce ? 'published' : 'draft',
                senderId: isAtOnce ? viewer.id : null,
                publishAt: input.publishAt ?? null,
                isComplete: false,
                createdAt: ctx.now(),
            };
            if (input.dryRun) return tryOut(ctx, viewer, batch, entries);
            await save(ctx, viewer, batch, { input, entries, keep }, (share) =>
                report(CHECKING_SHARE + share * (1 - CHECKING_SHARE)),
            );
            return resultOf(ctx, viewer, batch, input);
        },
        kind.permission,
    );
}

async function receive(ctx, viewer, identity, input) {
    const { kind, id, ...sameCall } = identity;
    const finished = ctx.db
        .selectFrom('batches')
        .select(['id', 'state'])
        .where((eb) => eb.and({ ...sameCall, isComplete: true }));
    if (!input.dryRun && (await finished.where('id', '=', id).executeTakeFirst()))
        return resultOf(ctx, viewer, identity, input);

    const uploads = await uploadsOf(ctx, viewer, kind, input.fileIds);
    const table =
        uploads && input.amountsFileId ? await uploadsOf(ctx, viewer, kind, [input.amountsFileId]) : [];
    if (uploads && table) return checkAndSave(ctx, viewer, identity, input, uploads);

    // The same call with no id, after its sources were erased, has the same result.
    const open = finished.where('state', 'not in', ['recalled', 'deleted']).orderBy('seq', 'desc');
    const earlier = !input.dryRun && (await open.executeTakeFirst());
    if (!earlier) throw invalid(say.uploadGone(), 'file_unavailable');
    const ref = { kind, id: earlier.id };
    if (earlier.state === 'draft' && !input.draft) await publishBatch(ctx, viewer, ref, input);
    return resultOf(ctx, viewer, ref, input);
}

// Calls with the same uploads take turns, since the first to end erases them.
const turns = new Map();

/**
 * Checks a batch of uploads and saves its clean matches. A `draft` keeps them for review and sends nothing; a
 * `dryRun` keeps nothing. Nothing is saved before every file is checked, and sending it again goes on from
 * where it stopped.
 */
export function receiveBatch(ctx, viewer, kind, { id = randomUUID(), ...input }) {
    const inputHash = hash('sha256', json([input.fileIds, ...kind.identityOf(input)]));
    const identity = {
        kind,
        id,
        type: kind.type,
        companyId: viewer.companyId,
        uploaderId: viewer.id,
        inputHash,
    };
    const run = () => receive(ctx, viewer, identity, { ...input, id });
    const turn = (turns.get(inputHash) ?? Promise.resolve()).then(run, run);
    turns.set(inputHash, turn);
    return turn.finally(() => turns.get(inputHash) === turn && turns.delete(inputHash));
}

/** The job: goes on with a batch whose call was cut short. */
export const finishReceiving =
    (kind) =>
    async (ctx, { uploaderId, input }) => {
        const uploader = await senderNow(ctx, uploaderId, kind);
        if (!uploader) return;
        await receiveBatch(ctx, uploader, kind, { ...input, brief: true }).catch((error) => {
            if (!(error instanceof Refusal)) throw error;
        });
    };
