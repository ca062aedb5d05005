import { safeFileName } from '../../../rules/files.js';
import { createOnce } from '../../platform/database/createOnce.js';
import { prepared } from '../../platform/database/prepared.js';
import { inChunks, json } from '../../platform/database/rows.js';
import { Refusal } from '../../platform/errors.js';
import { fileById } from './queries.js';
import { quotaBytesOf } from './quota.js';
import { keepKeys, takeKeys } from './storeKeys.js';

const PUTS_AT_ONCE = 25;

export const keysOf = (variants) => Object.values(variants).map(({ key }) => key);

/** The row of a file whose `sources` give each variant's `size`, with its `bytes` or scratch `path`. */
const rowOf = (ctx, viewer, { purpose, name, mime, sha256, facts, sources }, nextKey) => ({
    companyId: viewer.companyId,
    uploaderId: viewer.id,
    purpose,
    name: safeFileName(name),
    mime,
    sha256,
    facts,
    variants: Object.fromEntries(
        Object.entries(sources).map(([variant, { size }]) => [variant, { key: nextKey(), size }]),
    ),
    quotaBytes: quotaBytesOf(
        purpose,
        Object.values(sources).reduce((sum, { size }) => sum + size, 0),
    ),
    subjectType: null,
    subjectId: null,
    createdAt: ctx.now(),
});

const COLUMNS = [
    'id',
    'companyId',
    'uploaderId',
    'purpose',
    'name',
    'mime',
    'sha256',
    'facts',
    'variants',
    'quotaBytes',
    'createdAt',
];

const insertRow = prepared(({ db }, $) =>
    db.insertInto('files').values(Object.fromEntries(COLUMNS.map((column) => [column, $[column]]))),
);

async function nameFile(tx, row) {
    await insertRow(tx, { ...row, variants: json(row.variants), facts: json(row.facts) });
    await keepKeys(tx, keysOf(row.variants));
}

/** A file's row, or the earlier one where the client's `id` has been sent before. */
async function nameOnce(tx, viewer, id, row) {
    const owner = { uploaderId: viewer.id, sha256: row.sha256 };
    let isNew = false;
    await createOnce(tx, { table: 'files', id, owner }, (newId) => {
        isNew = true;
        return nameFile(tx, Object.assign(row, { id: newId }));
    });
    return isNew ? row : fileById(tx, viewer, id);
}

/**
 * Makes checked uploads' bytes durable, and only then names them. Returns their rows in order. Each belongs to
 * its uploader until a subject claims it. `lastCheck(tx, rows)` can still refuse them all.
 */
export async function saveUploads(ctx, viewer, files, lastCheck) {
    if (files.length === 0) return [];
    const sources = files.flatMap((file) => Object.values(file.sources));
    const keys = await takeKeys(ctx, sources.length);
    const puts = keys.map((key, at) => [key, sources[at]]);
    for (const some of inChunks(puts, PUTS_AT_ONCE)) await ctx.store.put(...some);
    const nameAll = async (tx) => {
        const [unused, rows] = [keys.values(), []];
        for (const file of files) {
            const row = rowOf(tx, viewer, file, () => unused.next().value);
            rows.push(await nameOnce(tx, viewer, file.id, row));
        }
        await lastCheck?.(tx, rows);
        return rows;
    };
    // Bytes that no row names would be erased in a day, but until then they would be outside any quota.
    const eraseAllBut = async (rows) => {
        const named = new Set(rows.flatMap(({ variants }) => keysOf(variants)));
        for (const key of keys) if (!named.has(key)) await ctx.store.remove(key);
    };
    const rows = await ctx.transaction(nameAll).catch(async (error) => {
        if (error instanceof Refusal) await eraseAllBut([]);
        throw error;
    });
    await eraseAllBut(rows);
    return rows;
}

/** Stores scratch PDFs of `{ name, path, size, sha256 }` as the viewer's uploads, as `saveUploads` does. */
export function storeFiles(ctx, viewer, pdfs, lastCheck) {
    const files = pdfs.map(({ name, sha256, path, size }) => ({
        name,
        sha256,
        purpose: 'document',
        mime: 'application/pdf',
        facts: { kind: 'pdf' },
        sources: { full: { path, size } },
    }));
    return saveUploads(ctx, viewer, files, lastCheck);
}
