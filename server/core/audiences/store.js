import { LRUCache } from 'lru-cache';
import { EVERYONE, isEveryone } from '../../../rules/audiences.js';
import { inChunks } from '../../platform/database/rows.js';
import { digest } from '../../platform/keys.js';
import { AUDIENCE_LISTS } from './access.js';

/*
 * A row names its audience in an `audienceId` column, where null is everyone. A stored audience never changes, and
 * its id is the hash of its value: equal audiences have equal ids, and one that has been read can be remembered.
 * It keeps the id of a department, site or group that is removed, which then matches no one, so it never widens.
 */

const MOST_REMEMBERED_IDS = 200_000;

const entriesOf = (audience) =>
    AUDIENCE_LISTS.flatMap((name, list) => (audience[name] ?? []).map((entryId) => ({ list, entryId })));

const remembered = new LRUCache({
    maxSize: MOST_REMEMBERED_IDS,
    sizeCalculation: (one) => entriesOf(one).length,
});

/** Stores an audience, and returns its id. */
export async function saveAudience(tx, audience) {
    if (isEveryone(audience)) return null;
    const id = digest(JSON.stringify(AUDIENCE_LISTS.map((list) => audience[list]?.toSorted() ?? null)));
    const given = Object.fromEntries(AUDIENCE_LISTS.map((list) => [list, Boolean(audience[list])]));
    const isNew = await tx.db
        .insertInto('audiences')
        .values({ id, ...given })
        .onConflict((clash) => clash.doNothing())
        .returning('id')
        .executeTakeFirst();
    if (!isNew) return id;
    for (const entries of inChunks(entriesOf(audience)))
        await tx.db
            .insertInto('audienceEntries')
            .values(entries.map((entry) => ({ audienceId: id, ...entry })))
            .execute();
    return id;
}

export async function loadAudience(ctx, id) {
    if (id === null) return EVERYONE;
    if (remembered.has(id)) return remembered.get(id);
    const entries = await ctx.db
        .selectFrom('audienceEntries')
        .select(['list', 'entryId'])
        .where('audienceId', '=', id)
        .orderBy('entryId')
        .execute();
    if (entries.length === 0) throw new Error(`The audience ${id} is not stored.`);
    const audience = { ...EVERYONE };
    for (const { list, entryId } of entries) (audience[AUDIENCE_LISTS[list]] ??= []).push(entryId);
    remembered.set(id, audience);
    return audience;
}
