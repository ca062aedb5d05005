import { prepared } from '../../platform/database/prepared.js';
import { lineHashOf } from './hashes.js';

/*
 * Each company has one record: lines that are only ever added, numbered from 1, each hashed with the one before.
 * A line has ids and hashes and no names. Its `kind` is `confirmed`, or `carried` for a confirmation made before the
 * record began. `details` is JSON text for whatever else a kind of line says, and is hashed as it is stored.
 * The head repeats the last line's number and hash, so that a line taken off the end is missed.
 */

export const EMPTY_HEAD = { number: 0, hash: '' };

const headRows = prepared(({ db }, $) =>
    db.selectFrom('recordHeads').select(['number', 'hash']).where('companyId', '=', $.companyId),
);

export const headOf = async (ctx, { companyId }) => (await headRows(ctx, { companyId }))[0] ?? EMPTY_HEAD;

/** Adds a line. The caller holds `lockRecord`. */
export async function appendLine(tx, facts) {
    const previous = await headOf(tx, facts);
    const line = { details: null, ...facts, number: previous.number + 1 };
    const head = { number: line.number, hash: lineHashOf(previous.hash, line) };
    await tx.db
        .insertInto('recordLines')
        .values({ ...line, ...head })
        .execute();
    await tx.db
        .insertInto('recordHeads')
        .values({ companyId: line.companyId, ...head })
        .onConflict((clash) => clash.column('companyId').doUpdateSet(head))
        .execute();
}
