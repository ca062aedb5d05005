import { randomUUID } from 'node:crypto';
import { readFile, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { MINUTE } from '../../rules/days.js';
import { backUp } from '../backup/backup.js';
import { quietly } from './contents.js';

/** A word that is nowhere else, and that a word index stores whole. */
export const rareWord = () => `q${randomUUID().replaceAll('-', '').slice(0, 15)}`;

async function backupOf({ settings }) {
    const file = join(tmpdir(), `hr-hub-${randomUUID()}.tar`);
    await backUp(settings, file, quietly);
    return readFile(file).finally(() => rm(file));
}

async function* placesOf(hub) {
    const { db, settings } = hub.ctx;
    await hub.settle();
    yield ['a backup', await backupOf(hub.ctx)];
    await hub.travel(MINUTE);
    for (const { name } of await db.introspection.getTables())
        yield [`the table ${name}`, JSON.stringify(await db.selectFrom(name).selectAll().execute())];
    for (const entry of await readdir(settings.data, { recursive: true, withFileTypes: true })) {
        const path = join(entry.parentPath, entry.name);
        if (entry.isFile()) yield [relative(settings.data, path), await readFile(path).catch(() => '')];
    }
}

/**
 * Where any of some texts can still be found, as a list of "TEXT in PLACE": in the bytes of a backup taken now,
 * and a minute later in a table or in the bytes of the data folder. It moves the server's clock by that minute.
 */
export async function tracesOf(hub, ...texts) {
    const traces = [];
    for await (const [place, bytes] of placesOf(hub))
        traces.push(...texts.filter((text) => bytes.includes(text)).map((text) => `${text} in ${place}`));
    return traces;
}
