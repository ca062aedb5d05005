import { randomUUID } from 'node:crypto';
import { conflict } from '../errors.js';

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
        if (earlier) throw conflict('That id is already in use.');
    }
    const newId = id ?? randomUUID();
    await create(newId);
    return newId;
}
