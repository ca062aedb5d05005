import { DAY, later } from '../../../rules/days.js';
import { safeFileName } from '../../../rules/files.js';
import { prepared } from '../../platform/database/prepared.js';
import { inChunks } from '../../platform/database/rows.js';
import { invalid } from '../../platform/errors.js';
import { keysOf } from './save.js';
import { say } from './wording.js';

const UNCLAIMED_MS = 7 * DAY;

const unavailable = () => invalid(say.unclaimable(), 'file_unavailable');

const ownUploads = (viewer, ids, purposes) => (eb) =>
    eb.and([eb('id', 'in', ids), eb('uploaderId', '=', viewer.id), eb('purpose', 'in', purposes)]);

/** One of the viewer's own unclaimed uploads, to be read and not kept. */
export async function ownUpload(ctx, viewer, id, purposes) {
    const file = await ctx.db
        .selectFrom('files')
        .selectAll()
        .where(ownUploads(viewer, [id], purposes))
        .where('subjectId', 'is', null)
        .executeTakeFirst();
    if (!file) throw unavailable();
    return file;
}

/** Ties the viewer's own uploads to a subject, whose access rule they then follow. Returns them in order. */
export async function claimFiles(tx, viewer, ids, { purposes, subjectType, subjectId }) {
    if (ids.length === 0) return [];
    const files = await tx.db
        .updateTable('files')
        .set({ subjectType, subjectId })
        .where(ownUploads(viewer, ids, purposes))
        .where('subjectId', 'is', null)
        .returningAll()
        .execute();
    if (files.length < ids.length) throw unavailable();
    const byId = new Map(files.map((file) => [file.id, file]));
    return ids.map((id) => byId.get(id));
}

const moveRow = prepared(({ db }, $) =>
    db
        .updateTable('files')
        .set((eb) => ({
            subjectType: $.subjectType,
            subjectId: $.subjectId,
            name: eb.fn.coalesce(eb.val($.name), 'name'),
        }))
        .where('id', '=', $.id),
);

/** Ties a file that was already claimed to another subject, and perhaps renames it. */
export const moveFile = (tx, id, { name, ...subject }) =>
    moveRow(tx, { ...subject, id, name: name ? safeFileName(name) : null });

/** `moveFile` for a list of `{ id, subjectType, subjectId, name? }`, in few statements. */
export async function moveFiles(tx, moves) {
    for (const chunk of inChunks(moves)) {
        const byId = (eb, column, valueOf = (move) => move[column]) =>
            chunk
                .reduce(
                    (cases, move) => cases.when(move.id).then(valueOf(move) ?? eb.ref(column)),
                    eb.case('id'),
                )
                .else(eb.ref(column))
                .end();
        await tx.db
            .updateTable('files')
            .set((eb) => ({
                subjectType: byId(eb, 'subjectType'),
                subjectId: byId(eb, 'subjectId'),
                name: byId(eb, 'name', ({ name }) => (name ? safeFileName(name) : null)),
            }))
            .where(
                'id',
                'in',
                chunk.map(({ id }) => id),
            )
            .execute();
    }
}

async function deleteWhere(tx, which) {
    const files = await tx.db.deleteFrom('files').where(which).returning('variants').execute();
    const keys = files.flatMap(({ variants }) => keysOf(variants));
    if (keys.length > 0) await tx.enqueue('files.erase', { keys });
}

/** Deletes files. Their links end with the commit, and a job erases their bytes. */
export async function deleteFiles(tx, ids) {
    for (const chunk of inChunks(ids)) await deleteWhere(tx, (eb) => eb('id', 'in', chunk));
}

export const deleteFilesOf = (tx, subjectType, subjectId) =>
    deleteWhere(tx, (eb) => eb.and({ subjectType, subjectId }));

export async function eraseBytes(ctx, { keys }) {
    for (const key of keys) await ctx.store.remove(key);
}

export async function sweepUnclaimed(ctx) {
    await ctx.scratch.sweep(DAY);
    await ctx.transaction((tx) =>
        deleteWhere(tx, (eb) =>
            eb.and([eb('subjectId', 'is', null), eb('createdAt', '<', later(tx.now(), -UNCLAIMED_MS))]),
        ),
    );
}
