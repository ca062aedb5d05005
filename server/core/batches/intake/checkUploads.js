import { MINUTE } from '../../../../rules/days.js';
import { MEGABYTE } from '../../../../rules/files.js';
import { inChunks } from '../../../platform/database/rows.js';
import { megabytesFor, scanPages } from '../../../platform/pdf/index.js';
import { inLanes } from '../../../platform/workers/lanes.js';
import { checkLimits } from './limits.js';
import { say } from './wording.js';
// The threads answer in these phrases too.
import '../guard/wording.js';

const worker = (name) => new URL(`./${name}.worker.js`, import.meta.url);

const FILES_A_TASK = 25;
// Reading a picture takes about as long as reading this many files of text.
const SCAN_WEIGHT = 200;

const bytesOf = (files) => files.reduce((sum, { size = 0 }) => sum + size, 0);
const allowing = (files) => ({
    timeLimitMs: Math.min(20 * MINUTE, MINUTE * (1 + bytesOf(files) / MEGABYTE)),
    // Splitting holds the file twice more.
    megabytes: megabytesFor(2 * Math.max(...files.map(({ size = 0 }) => size))),
});

async function unpackAll(ctx, uploads, { folder }) {
    const files = [];
    for (const { key, kind, ...upload } of uploads) {
        if (kind === 'pdf') files.push({ key, ...upload });
        else if (kind !== 'zip') files.push({ reason: say.notPdf(), ...upload });
        else {
            const used = { files: files.length, inflatedBytes: bytesOf(files) };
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
        if (files.length === 1) return [[{ reason: error.phrase, isUnusable: true }]];
        const verdicts = [];
        for (const file of files) verdicts.push(...(await examineGroup(ctx, [file], job)));
        return verdicts;
    }
}

/** The verdicts on a file whose `unread` pages need OCR first. */
const examineScanned = (ctx, file, unread, job, onRead) =>
    withPaths(ctx, [file], async ([{ path, size, name, folderName }]) => {
        const scans = await scanPages(ctx, { path, size, password: job.password }, unread, {
            priority: 'low',
            onRead,
        });
        const [verdicts] = await examineGroup(ctx, [{ path, size, name, folderName, scans }], job);
        return verdicts;
    });

/** Each file's verdicts. Text comes first: it is quick, and tells how many pictures there are to read. */
async function examineAll(ctx, files, job, onProgress) {
    const outcomes = new Map();
    let [done, total, shown] = [0, files.length, 0];
    const advance = (work) => onProgress((shown = Math.max(shown, (done += work) / total)));
    await inLanes(inChunks(files, FILES_A_TASK), async (group) => {
        for (const [at, outcome] of (await examineGroup(ctx, group, job)).entries()) {
            outcomes.set(group[at], outcome);
            total += SCAN_WEIGHT * (outcome.unread?.length ?? 0);
        }
        await advance(group.length);
    });
    checkLimits({ scannedPages: (total - files.length) / SCAN_WEIGHT });
    const scanned = [...outcomes].filter(([, { unread }]) => unread);
    await inLanes(scanned, async ([file, { unread }]) => {
        outcomes.set(
            file,
            await examineScanned(ctx, file, unread, job, (count) => advance(count * SCAN_WEIGHT)),
        );
    });
    return outcomes;
}

const UNMATCHED = {
    ...{ state: 'unmatched', cause: null, heldPage: null, checked: false },
    ...{ employeeId: null, suggestedEmployeeId: null, fileId: null, sha256: null },
};

/** A checked entry that its kind cannot send after all. It is listed with the reason, and not kept. */
export const asUnusable = (entry, reason) => ({ ...entry, ...UNMATCHED, path: undefined, reason });

/** A verdict with a `path` is on a part of the file. An unusable file is listed and not kept. */
function entryOf({ name, fileId = null, path, size, sha256 = null }, { isUnusable, ...verdict }) {
    const source = isUnusable || verdict.path ? { name } : { name, fileId, path, size, sha256 };
    return { ...UNMATCHED, ...source, ...verdict };
}

/**
 * Unpacks, splits and checks uploads, and writes nothing but scratch files. Resolves to one entry for each file or
 * part, in order: its verdict, with `{ name, fileId, size, sha256 }`. One that is not a stored file yet has a `path`.
 * `job` is the scratch folder with the batch's `password` and `reading`, `{ readerUrl, ... }`: a module whose
 * `kindFor(reading)` says how to read them. Without one, they are personal documents.
 */
export async function checkUploads(ctx, uploads, job, onProgress) {
    const files = await unpackAll(ctx, uploads, job);
    const verdicts = await examineAll(
        ctx,
        files.filter(({ reason }) => !reason),
        job,
        onProgress,
    );
    const entries = files.flatMap((file) =>
        (verdicts.get(file) ?? [{ reason: file.reason, isUnusable: true }]).map((one) => entryOf(file, one)),
    );
    checkLimits({ files: entries.length, splitBytes: bytesOf(entries) });
    return entries;
}
