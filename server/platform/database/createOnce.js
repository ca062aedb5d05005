import { randomUUID } from 'node:crypto';
import { conflict } from '../errors.js';
import { prepared } from './prepared.js';
import { say } from './wording.js';

// Notices, receipts and sockets know a subject by its id alone, so one kind must not take the id of another.
const subjectsWithId = prepared(({ db, registry }, $) =>
    Object.values(registry.subjects)
        .map(({ table }) => db.selectFrom(table).select('id').where('id', '=', $.id))
        .reduce((all, one) => all.unionAll(one)),
);

/**
 * Makes a create repeatable. Runs `create(id)` unless the table already has a row with the client's id.
 * That row counts as the first result only if it matches `owner`, as in `{ authorId }`. Returns the id.
 */
export async function createOnce(tx, { table, id, owner }, create) {
    if (id) {
        await tx.lock(`${table}:${id}`);
        const columns = Object.keys(owner);
        const earlier = await tx.db.selectFrom(table).select(columns).where('id', '=', id).executeTakeFirst();
        if (earlier && columns.every((column) => earlier[column] === owner[column])) return id;
        if (earlier || (await subjectsWithId(tx, { id })).length > 0) throw conflict(say.idInUse());
    }
    const newId = id ?? randomUUID();
    await create(newId);
    return newId;
}
