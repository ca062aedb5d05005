import assert from 'node:assert/strict';
import { cp, readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { moveToPostgres } from '../../backup/move.js';
import { version } from '../../version.js';
import { contentsOf, emptyPlace, quietly, settingsOf } from '../contents.js';
import { startHub } from '../hub.js';
import { readingsOf } from './readings.js';

const here = fileURLToPath(new URL('./', import.meta.url));
const releases = (await readdir(here)).filter((name) => /^\d/.test(name));

async function columnsOf({ ctx }) {
    const tables = await ctx.db.introspection.getTables();
    return tables
        .flatMap(({ name, columns }) => columns.map((column) => `${name}.${column.name} ${column.dataType}`))
        .sort();
}

test('this version has a data folder, from "node server/testing/releases/make.js"', () =>
    assert.ok(releases.includes(version)));

for (const release of releases) {
    test(`the data of ${release} opens whole, with the tables that a new installation has`, async () => {
        const { madeAt, readings, files } = JSON.parse(await readFile(join(here, release, 'expected.json')));
        const flags = await emptyPlace();
        await cp(join(here, release, 'data'), flags.data, { recursive: true });
        if (flags.databaseUrl) await moveToPostgres(settingsOf(flags), quietly);

        const [hub, fresh] = [await startHub(flags, { clock: () => Date.parse(madeAt) }), await startHub()];
        try {
            assert.deepEqual(await columnsOf(hub), await columnsOf(fresh));
            assert.deepEqual(await readingsOf(hub), readings);
            assert.deepEqual((await contentsOf(flags)).files, files);
        } finally {
            await Promise.all([hub.close(), fresh.close()]);
        }
    });
}
