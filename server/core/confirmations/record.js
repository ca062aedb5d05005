import { prepared } from '../../platform/database/prepared.js';
import { inChunks } from '../../platform/database/rows.js';
import { conflict } from '../../platform/errors.js';
import { lineHashOf } from './hashes.js';
import { versionNumbered } from './versions.js';
import { say } from './wording.js';

/*
 * Each company has one record: lines that are only ever added, numbered from 1, each hashed with the one before.
 * A line has ids and hashes and no names. Its `kind` is `confirmed`, `carried` for a confirmation made before the
 * record began, or a feature's own. `details` is JSON text for whatever else a line says, and is hashed as it is stored.
 * The head repeats the last line's number and hash, so that a line taken off the end is missed.
 */

export const EMPTY_HEAD = { number: 0, hash: '' };

const headRows = prepared(({ db }, $) =>
    db.selectFrom('recordHeads').select(['number', 'hash']).where('companyId', '=', $.companyId),
);

export const headOf = async (ctx, { companyId }) => (await headRows(ctx, { companyId }))[0] ?? EMPTY_HEAD;

/** Adds lines of one company, whose `details` are objects. The caller holds `lockRecord`. */
export async function appendLines(tx, list) {
    if (list.length === 0) return;
    const [{ companyId }] = list;
    let head = await headOf(tx, { companyId });
    const lines = list.map(({ details = {}, ...facts }) => {
        const text = JSON.stringify(details);
        const line = { ...facts, details: text === '{}' ? null : text, number: head.number + 1 };
        head = { number: line.number, hash: lineHashOf(head.hash, line) };
        return { ...line, ...head };
    });
    for (const chunk of inChunks(lines)) await tx.db.insertInto('recordLines').values(chunk).execute();
    await tx.db
        .insertInto('recordHeads')
        .values({ companyId, ...head })
        .onConflict((clash) => clash.column('companyId').doUpdateSet(head))
        .execute();
}

/** What every line about a version of a subject says, as of now. */
export async function factsOf(tx, { companyId, subjectType, subjectId }, version) {
    const content = await versionNumbered(tx, subjectId, version);
    if (!content) throw conflict(say.outdated(), 'version_outdated');
    const { contentHash } = content;
    return { companyId, subjectType, subjectId, version, contentHash, confirmedAt: tx.now() };
}

/** Adds a line of a feature's own `kind`, which confirms nothing. `subject` is from `lockConfirmable` or a hook. */
export const appendLine = async (tx, subject, { version, ...line }) =>
    appendLines(tx, [{ ...(await factsOf(tx, subject, version)), ...line }]);
