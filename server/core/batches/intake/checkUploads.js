import { MINUTE, SECOND } from '../../../../rules/days.js';
import { MEGABYTE } from '../../../../rules/files.js';
import { inChunks } from '../../../platform/database/rows.js';
import { checkLimits } from './limits.js';

const worker = (name) => new URL(`./${name}.worker.js`, import.meta.url);

const FILES_A_TASK = 25;
// Few enough that a photo for the feed does not wait behind a whole payroll.
const TASKS_AT_ONCE = 4;

const bytesOf = (files) => files.reduce((sum, { size = 0 }) => sum + size, 0);
const allowing = (files) => ({
    timeLimitMs: Math.min(20 * MINUTE, 30 * SECOND * (1 + bytesOf(files) / MEGABYTE)),
});

async function unpackAll(ctx, uploads, { folder }) {
    const files = [];
    for (const { key, kind, ...upload } of uploads) {
        if (kind === 'pdf') files.push({ key, ...upload });
        else if (kind !== 'zip') files.push({ reason: 'This file is not a PDF.', ...upload });
        else {
            const used = { payslips: files.length, inflatedBytes: bytesOf(files) };
            const unpack = (path) =>
                ctx.workers.run(
                    worker('unzip'),
                    'unpack',
                    { path, name: upload.name, folder, used },
                    allowing([upload]),
                );
            for (const file of await ctx.store.withPath(key, unpack)) files.push(file);
        }
    }
    return files;
}

const withPaths = (ctx, [file, ...rest], use, ready = []) => {
    if (!file) return use(ready);
    const next = (path) => withPaths(ctx, rest, use, [...ready, { ...file, path }]);
    return file.key ? ctx.store.withPath(file.key, next) : next(file.path);
};

/** One file that takes too much time or memory must not stop those that share its task. */
async function examineGroup(ctx, files, job) {
    try {
        return await withPaths(ctx, files, (local) =>
            ctx.workers.run(worker('examine'), 'examine', { ...job, files: local }, allowing(files)),
        );
    } catch (error) {
        if (error.code !== 'too_complex') throw error;
        if (files.length === 1) return [[{ reason: error.message, isUnusable: true }]];
        const verdicts = [];
        for (const file of files) verdicts.push(...(await examineGroup(ctx, [file], job)));
        return verdicts;
    }
}

/** A verdict with a `path` is on a part of the file. An unusable file is listed and not kept. */
function entryOf(file, verdict) {
    const source = verdict.isUnusable ? { name: file.name } : verdict.path ? verdict : file;
    return {
        name: source.name,
        fileId: source.fileId ?? null,
        path: source.path,
        size: source.size,
        sha256: source.sha256 ?? null,
        state: verdict.state ?? 'unmatched',
        reason: verdict.reason,
        employeeId: verdict.employeeId ?? null,
        suggestedEmployeeId: verdict.suggestedEmployeeId ?? null,
        year: verdict.year ?? null,
        month: verdict.month ?? null,
        checked: verdict.checked ?? false,
        suggestedMinor: verdict.suggestedMinor ?? null,
        netMinor: null,
        label: null,
    };
}

/**
 * Unpacks, splits and checks uploads, and writes nothing but scratch files. Resolves to one entry for each
 * payslip, in order. One that is not a stored file yet has a `path`. `job` is the workplace with the batch's
 * `period`, `password` and `currency`.
 */
export async function checkUploads(ctx, uploads, { reading, ...options }, onProgress) {
    const job = { ...options, ...reading };
    const files = await unpackAll(ctx, uploads, job);
    const readable = files.filter(({ reason }) => !reason);
    const groups = inChunks(readable, FILES_A_TASK);
    const verdicts = new Map();
    async function work() {
        for (const group of groups) {
            (await examineGroup(ctx, group, job)).forEach((each, at) => verdicts.set(group[at], each));
            await onProgress(verdicts.size / readable.length);
        }
    }
    // Every task must have ended before a refusal removes the scratch folder.
    const outcomes = await Promise.allSettled(Array.from({ length: TASKS_AT_ONCE }, work));
    for (const { reason } of outcomes) if (reason) throw reason;

    const entries = files.flatMap((file) =>
        (verdicts.get(file) ?? [{ reason: file.reason, isUnusable: true }]).map((one) => entryOf(file, one)),
    );
    checkLimits({ payslips: entries.length });
    return entries;
}
