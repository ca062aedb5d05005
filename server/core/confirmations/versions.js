import { randomUUID } from 'node:crypto';
import { plainText } from '../../../rules/markdown.js';
import { excerpt } from '../../../rules/text.js';
import { inChunks, json } from '../../platform/database/rows.js';
import { deleteFiles, moveFile } from '../files/index.js';
import { contentHashOf } from './hashes.js';
import { CONFIRMING_KINDS } from './lineKinds.js';

/*
 * A version is what a subject said: its title, text, translations and files, under their hash. It never changes, and is kept
 * while it can be confirmed or once it has been. A document that is renamed has two under one number.
 */

const KEPT = 'confirmedVersion';

/** What a version is called: an announcement with no title goes by its first words. */
export const titleOf = (version) => version.title ?? excerpt(plainText(version) ?? '', 60);

const versionsOf = (ctx, subjectIds) =>
    ctx.db.selectFrom('subjectVersions').selectAll('subjectVersions').where('subjectId', 'in', subjectIds);

const linesOf = (eb) =>
    eb
        .selectFrom('recordLines')
        .select('number')
        .whereRef('recordLines.subjectId', '=', 'subjectVersions.subjectId')
        .whereRef('recordLines.version', '=', 'subjectVersions.version')
        .whereRef('recordLines.contentHash', '=', 'subjectVersions.contentHash');

const isConfirmed = (eb) => eb.exists(linesOf(eb));

/** A `where` argument: no later text has the same number. */
export const isLastOfItsNumber = (eb) =>
    eb.not(
        eb.exists(
            eb
                .selectFrom('subjectVersions as later')
                .select('later.id')
                .whereRef('later.subjectId', '=', 'subjectVersions.subjectId')
                .whereRef('later.version', '=', 'subjectVersions.version')
                .whereRef('later.seq', '>', 'subjectVersions.seq'),
        ),
    );

export const fileIdsIn = (versions) => [
    ...new Set(versions.flatMap(({ files }) => files.flatMap(({ fileId }) => fileId ?? []))),
];

async function filesById(tx, ids) {
    const files = new Map();
    for (const chunk of inChunks(ids)) {
        const rows = tx.db.selectFrom('files').select(['id as fileId', 'name', 'mime', 'sha256']);
        for (const file of await rows.where('id', 'in', chunk).execute()) files.set(file.fileId, file);
    }
    return files;
}

/** Keeps what each of these `{ id, version, title, text, format, translations, fileIds }` says now. */
export async function keepVersions(tx, contents) {
    const known = await filesById(
        tx,
        contents.flatMap(({ fileIds }) => fileIds),
    );
    const seq = await tx.nextSeq();
    const rows = contents.map(
        ({ id: subjectId, version, title, text = null, format = null, translations = null, fileIds }) => {
            const files = fileIds.map((id) => known.get(id));
            const contentHash = contentHashOf({ title, text, files, format, translations });
            const words = { title, text, format, translations: json(translations) };
            return { id: randomUUID(), seq, subjectId, version, contentHash, ...words, files: json(files) };
        },
    );
    for (const chunk of inChunks(rows))
        await tx.db
            .insertInto('subjectVersions')
            .values(chunk)
            .onConflict((clash) =>
                clash.columns(['subjectId', 'version', 'contentHash']).doUpdateSet({ seq }),
            )
            .execute();
}

/** What someone who confirms this number agrees to. */
export const versionNumbered = (ctx, subjectId, version) =>
    versionsOf(ctx, [subjectId]).where('version', '=', version).orderBy('seq', 'desc').executeTakeFirst();

/** The versions of these subjects that someone confirmed, the earliest of each first. */
export async function confirmedVersionsOf(ctx, subjectIds) {
    const versions = [];
    for (const chunk of inChunks(subjectIds))
        versions.push(
            ...(await versionsOf(ctx, chunk).where(isConfirmed).orderBy('version').orderBy('seq').execute()),
        );
    return versions;
}

/** The earlier version that the viewer confirmed. No other is shown: HR may have taken something out of it. */
export async function confirmedVersion(ctx, viewer, subjectId) {
    const last = await versionsOf(ctx, [subjectId])
        .where((eb) =>
            eb.exists(linesOf(eb).where('employeeId', '=', viewer.id).where('kind', 'in', CONFIRMING_KINDS)),
        )
        .select((eb) =>
            eb
                .selectFrom('trackedSubjects')
                .select('version')
                .where('subjectId', '=', subjectId)
                .as('latest'),
        )
        .orderBy('version', 'desc')
        .executeTakeFirst();
    return last?.version < last?.latest ? last : undefined;
}

/** Takes files from a subject's readers: those of a kept version go to the record, and the rest are deleted. */
export async function discardFiles(tx, subjectId, fileIds) {
    if (fileIds.length === 0) return;
    const versions = await versionsOf(tx, [subjectId]).execute();
    for (const id of fileIds) {
        const holder = versions.find(({ files }) => files.some(({ fileId }) => fileId === id));
        await (holder
            ? moveFile(tx, id, { subjectType: KEPT, subjectId: holder.id })
            : deleteFiles(tx, [id]));
    }
}

/** The files that readers no longer have, and that the record keeps. */
export const keptFilesOf = (ctx, { subjectId }) =>
    ctx.db
        .selectFrom('subjectVersions')
        .innerJoin('files', 'files.subjectId', 'subjectVersions.id')
        .select(['files.id as fileId', 'name', 'mime', 'version'])
        .where('subjectVersions.subjectId', '=', subjectId)
        .where(isConfirmed)
        .orderBy('version')
        .execute();

/** Drops the versions that no one confirmed, but for those that the `where` argument `isOpen` spares. */
export async function dropUnconfirmed(tx, subjectIds, isOpen = (eb) => eb.lit(false)) {
    for (const chunk of inChunks(subjectIds)) {
        const dropped = await tx.db
            .deleteFrom('subjectVersions')
            .where('subjectId', 'in', chunk)
            .where((eb) => eb.not(eb.or([isConfirmed(eb), isOpen(eb)])))
            .returning(['id', 'subjectId'])
            .execute();
        if (dropped.length === 0) continue;
        const subjectIdOf = new Map(dropped.map(({ id, subjectId }) => [id, subjectId]));
        const orphans = tx.db.selectFrom('files').select(['id', 'subjectId']);
        for (const file of await orphans.where('subjectId', 'in', [...subjectIdOf.keys()]).execute())
            await discardFiles(tx, subjectIdOf.get(file.subjectId), [file.id]);
    }
}

/** Drops the versions of a subject that can no longer be confirmed, and never were. */
export const dropOutdated = (tx, { subjectId, requiresAck, ackVersion, version }) =>
    dropUnconfirmed(tx, [subjectId], (eb) =>
        eb('version', '>=', requiresAck ? ackVersion : version).and(isLastOfItsNumber(eb)),
    );

/** Leaves only the hash of each file in these subjects' versions. */
export async function forgetFiles(tx, subjectIds) {
    for (const { id, files } of await confirmedVersionsOf(tx, subjectIds))
        await tx.db
            .updateTable('subjectVersions')
            .set({ files: json(files.map(({ sha256 }) => ({ sha256 }))) })
            .where('id', '=', id)
            .execute();
}
