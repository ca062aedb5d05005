import { randomUUID } from 'node:crypto';
import { DAY, later } from '../../../rules/days.js';
import { safeFileName } from '../../../rules/files.js';
import { createOnce } from '../../platform/database/createOnce.js';
import { prepared } from '../../platform/database/prepared.js';
import { inChunks, json } from '../../platform/database/rows.js';
import { fileById } from './queries.js';

const PUTS_AT_ONCE = 16;

export const keysOf = (variants) => Object.values(variants).map(({ key }) => key);

/** The row of a file whose `sources` give each variant's scratch `{ path, size }`. */
const rowOf = (ctx, viewer, { purpose, name, mime, sha256, facts, sources }) => ({
    id: randomUUID(),
    companyId: viewer.companyId,
    uploaderId: viewer.id,
    purpose,
    name: safeFileName(name),
    mime,
    sha256,
    facts,
    variants: Object.fromEntries(
        Object.entries(sources).map(([variant, { size }]) => [variant, { key: randomUUID(), size }]),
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

/**
 * Makes the files' bytes durable, and only then calls `name(tx, rows, insert)`. A job to erase the bytes is
 * set beforehand and cancelled by `insert`, so that a crash or a failure leaves nothing behind for long.
 */
async function storeThenName(ctx, viewer, files, name) {
    const rows = files.map((file) => rowOf(ctx, viewer, file));
    const keys = rows.flatMap(({ variants }) => keysOf(variants));
    const paths = files.flatMap(({ sources }) => Object.values(sources).map(({ path }) => path));
    await ctx.transaction((tx) =>
        tx.enqueue('files.erase', { keys }, { key: keys[0], runAt: later(tx.now(), DAY) }),
    );
    for (const indexes of inChunks([...keys.keys()], PUTS_AT_ONCE)) {
        await Promise.all(indexes.map((index) => ctx.store.put(keys[index], paths[index])));
    }
    return ctx.transaction((tx) =>
        name(tx, rows, async (named) => {
            for (const row of named)
                await insertRow(tx, { ...row, variants: json(row.variants), facts: json(row.facts) });
            await tx.cancelJob(keys[0]);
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
    const saved = [];
    for (const chunk of inChunks(pdfs, 200)) {
        const files = chunk.map(({ path, size, ...pdf }) => ({
            ...pdf,
            purpose: 'document',
            mime: 'application/pdf',
            facts: { kind: 'pdf' },
            sources: { full: { path, size } },
        }));
        await storeThenName(ctx, viewer, files, (tx, rows, insert) =>
            insert(rows).then(() => saved.push(...rows)),
        );
    }
    return saved;
}
