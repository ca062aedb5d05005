import { randomUUID } from 'node:crypto';
import { safeFileName } from '../../../rules/files.js';
import { createOnce } from '../../platform/database/createOnce.js';
import { prepared } from '../../platform/database/prepared.js';
import { inChunks, json } from '../../platform/database/rows.js';
import { fileById } from './queries.js';
import { keepKeys, takeKeys } from './storeKeys.js';

const PUTS_AT_ONCE = 16;

export const keysOf = (variants) => Object.values(variants).map(({ key }) => key);

/** The row of a file whose `sources` give each variant's scratch `{ path, size }`. */
const rowOf = (ctx, viewer, { purpose, name, mime, sha256, facts, sources }, nextKey) => ({
    id: randomUUID(),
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
    'createdAt',
];

const insertRow = prepared(({ db }, $) =>
    db.insertInto('files').values(Object.fromEntries(COLUMNS.map((column) => [column, $[column]]))),
);

/** Makes the files' bytes durable, and only then calls `name(tx, rows, insert)`. Without `insert`, they are erased. */
async function storeThenName(ctx, viewer, files, name) {
    const paths = files.flatMap(({ sources }) => Object.values(sources).map(({ path }) => path));
    const keys = await takeKeys(ctx, paths.length);
    const unused = keys.values();
    const rows = files.map((file) => rowOf(ctx, viewer, file, () => unused.next().value));
    for (const indexes of inChunks([...keys.keys()], PUTS_AT_ONCE)) {
        await Promise.all(indexes.map((index) => ctx.store.put(keys[index], paths[index])));
    }
    return ctx.transaction((tx) =>
        name(tx, rows, async (named) => {
            for (const row of named)
                await insertRow(tx, { ...row, variants: json(row.variants), facts: json(row.facts) });
            await keepKeys(tx, keys);
        }),
    );
}

/** Stores a checked upload. It belongs to its uploader until a subject claims it. */
export const saveUpload = (ctx, viewer, { id, ...file }) =>
    storeThenName(ctx, viewer, [file], async (tx, [row], insert) => {
        const owner = { uploaderId: viewer.id, sha256: file.sha256 };
        let created;
        await createOnce(tx, { table: 'files', id, owner }, (newId) =>
            insert([(created = { ...row, id: newId })]),
        );
        return created ?? fileById(tx, viewer, id);
    });

/** Stores scratch PDFs of `{ name, path, size, sha256 }` as the viewer's uploads. Returns their rows in order. */
export async function storeFiles(ctx, viewer, pdfs) {
    if (pdfs.length === 0) return [];
    const files = pdfs.map(({ name, sha256, path, size }) => ({
        name,
        sha256,
        purpose: 'document',
        mime: 'application/pdf',
        facts: { kind: 'pdf' },
        sources: { full: { path, size } },
    }));
    return storeThenName(ctx, viewer, files, (tx, rows, insert) => insert(rows).then(() => rows));
}
