import { createHash, randomUUID } from 'node:crypto';
import { createOnce } from '../../platform/database/createOnce.js';
import { json } from '../../platform/database/rows.js';
import { inSteps } from '../../platform/database/steps.js';
import { invalid } from '../../platform/errors.js';
import { companyOf } from '../../core/people/index.js';
import { keepSpareAmounts, shareOut, shownProblems } from './amounts.js';
import { auditBatch } from './audits.js';
import { batchById, dryRunResult, resultOf } from './batchQueries.js';
import { checkLimits, checkUploads, withScratchFolder } from '../../core/batches/index.js';
import { readAmounts } from './amountSheet.js';
import { batchChanged, batchProgressed } from './events.js';
import { judge } from './judge.js';
import { OWN_SUBJECTS, recognise, stage, storedInSteps } from './stage.js';
import { payrollStep } from './steps.js';

const PROGRESS_EVERY_MS = 250;
const CHECKING_SHARE = 0.6;

const NO_AMOUNTS = { amounts: new Map(), problems: [] };

/** The caller's own uploads, in order. Those of an earlier try may belong to a batch or a payslip by now. */
async function uploadsOf(ctx, viewer, fileIds) {
    checkLimits({ payslips: fileIds.length });
    const uploads = [];
    for await (const ids of inSteps([...new Set(fileIds)])) {
        const files = await ctx.db.selectFrom('files').selectAll().where('id', 'in', ids).execute();
        const byId = new Map(files.map((file) => [file.id, file]));
        for (const { id, name, sha256, facts, variants, ...file } of ids.map((one) => byId.get(one) ?? {})) {
            const isFree = [null, ...OWN_SUBJECTS].includes(file.subjectType);
            if (file.uploaderId !== viewer.id || !isFree || !['document', 'import'].includes(file.purpose))
                throw invalid('A file is missing or already in use. Upload it again.', 'file_unavailable');
            uploads.push({ fileId: id, name, sha256, kind: facts.kind, ...variants.full });
        }
    }
    checkLimits({ bytes: uploads.reduce((sum, { size }) => sum + size, 0) });
    return uploads;
}

function progressReporter(ctx, batch) {
    let toldAt = 0;
    return async (share) => {
        if (Date.now() - toldAt < PROGRESS_EVERY_MS) return;
        toldAt = Date.now();
        await ctx.transaction((tx) => batchProgressed(tx, batch, share));
    };
}

/** The month that most of the files are for. */
function mainPeriodOf(entries, chosen) {
    const counts = new Map();
    for (const { year, month } of entries)
        if (year) counts.set(year * 100 + month, (counts.get(year * 100 + month) ?? 0) + 1);
    const [[key] = []] = [...counts].sort(([, one], [, other]) => other - one);
    return key ? { year: Math.floor(key / 100), month: key % 100 } : (chosen ?? { year: null, month: null });
}

async function tryOut(ctx, batch, entries) {
    const [judged, earlier] = [[], new Map()];
    for await (const some of inSteps(entries))
        judged.push(...(await judge(ctx, batch, await recognise(ctx, some), earlier)));
    return dryRunResult(ctx, batch, judged);
}

async function save(ctx, viewer, batch, { entries, spare }, onProgress) {
    const { id, uploaderId, inputHash } = batch;
    await payrollStep(ctx, viewer, (tx) =>
        createOnce(tx, { table: 'payslipBatches', id, owner: { uploaderId, inputHash } }, async () => {
            const row = {
                ...batch,
                seq: await tx.nextSeq(),
                counts: json({}),
                amountProblems: json(batch.amountProblems),
            };
            await tx.db.insertInto('payslipBatches').values(row).execute();
        }),
    );
    await keepSpareAmounts(ctx, batch, spare);
    for await (const some of storedInSteps(ctx, viewer, entries)) {
        await stage(ctx, viewer, id, some);
        await onProgress((some.at(-1).position + 1) / entries.length);
    }
    await payrollStep(ctx, viewer, async (tx) => {
        await tx.db.updateTable('payslipBatches').set({ isComplete: true }).where('id', '=', id).execute();
        if (batch.state === 'published')
            await auditBatch(tx, viewer, 'published', await batchById(tx, viewer, id));
        batchChanged(tx, batch);
    });
}

/**
 * Checks a batch of uploads and saves its clean matches. A `draft` keeps them for review and sends nothing; a
 * `dryRun` keeps nothing. Nothing is saved before every file is checked, and sending it again goes on from
 * where it stopped.
 */
export async function receiveBatch(ctx, viewer, { id = randomUUID(), fileIds, year, month, ...options }) {
    const period = year ? { year, month } : null;
    const { currency } = await companyOf(ctx, viewer);
    const inputHash = createHash('sha256')
        .update(json([fileIds, period, options.amountsFileId]))
        .digest('hex');
    const identity = { id, companyId: viewer.companyId, uploaderId: viewer.id, inputHash };
    const finished = ctx.db
        .selectFrom('payslipBatches')
        .select('id')
        .where((eb) => eb.and({ ...identity, isComplete: true }));
    if (!options.dryRun && (await finished.executeTakeFirst())) return resultOf(ctx, viewer, id);

    const uploads = await uploadsOf(ctx, viewer, fileIds);
    const report = progressReporter(ctx, identity);
    return withScratchFolder(ctx, viewer, async (workplace) => {
        const job = { ...workplace, period, currency, password: options.password };
        const table = options.amountsFileId
            ? await readAmounts(ctx, viewer, options.amountsFileId, job)
            : NO_AMOUNTS;
        const checked = await checkUploads(ctx, [...uploads, ...options.refused], job, (share) =>
            report(share * CHECKING_SHARE),
        );
        checked.forEach((entry, position) =>
            Object.assign(entry, { batchId: id, companyId: viewer.companyId, position }),
        );
        const shared = shareOut(table, checked);
        const batch = {
            ...identity,
            ...mainPeriodOf(checked, period),
            currency,
            state: options.draft ? 'draft' : 'published',
            isComplete: false,
            amountProblems: shownProblems(shared.problems),
            createdAt: ctx.now(),
        };
        if (options.dryRun) return tryOut(ctx, batch, shared.entries);
        await save(ctx, viewer, batch, shared, (share) =>
            report(CHECKING_SHARE + share * (1 - CHECKING_SHARE)),
        );
        return resultOf(ctx, viewer, id);
    });
}
