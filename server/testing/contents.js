import { createHash } from 'node:crypto';
import { pipeline } from 'node:stream/promises';
import { after } from 'node:test';
import pino from 'pino';
import { buildDemo } from '../demo/build.js';
import { readSettings } from '../platform/settings.js';
import { openDatabase, openFiles, withDatabase } from '../platform/storage.js';
import { newInstallation } from './hub.js';

export const settingsOf = (flags) => readSettings({ logLevel: 'error', ...flags }, {});
export const quietly = { log: pino({ level: 'silent' }), report: () => {} };

/** The flags of an empty installation that is removed after the test, or the test file, that asks. */
export async function emptyPlace(postgresUrl, more) {
    const { flags, remove } = await newInstallation(postgresUrl);
    after(remove);
    return { ...flags, ...more };
}

/** Writes the sample company into an installation, and stops its server. */
export async function fillWithDemo(flags) {
    const { app } = await buildDemo(settingsOf(flags));
    await app.close();
}

// The keys of JSON values come back from PostgreSQL in another order.
const byKey = (key, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).sort()) : value;

const NOT_COMPARED = /^(counter|jobHolds|\w+_(data|idx|content|docsize|config|vocabulary))$/;

// A backup leaves these out.
const isSpareKey = (table, row) => table === 'jobs' && row.name === 'files.eraseUnnamed';

async function rowsOf(db, { name, columns }) {
    const rows = await db.selectFrom(name).selectAll().execute();
    const isWordIndex = columns.some((column) => column.name === 'words');
    const plain = (row) => (isWordIndex ? row.words.replaceAll("'", '').split(' ').sort() : row);
    return rows
        .filter((row) => !isSpareKey(name, row))
        .map((row) => JSON.stringify(plain(row), byKey))
        .sort();
}

async function digestsOf(db, store) {
    const digests = {};
    for (const { variants } of await db.selectFrom('files').select('variants').execute()) {
        for (const { key } of Object.values(variants)) {
            const hash = createHash('sha256');
            await pipeline(await store.read(key), hash);
            digests[key] = hash.digest('hex');
        }
    }
    return digests;
}

/** Every row and the digest of every stored file, in a form that is the same on both databases and stores. */
export async function contentsOf(flags) {
    const settings = settingsOf(flags);
    const { store } = await openFiles(settings);
    return withDatabase(openDatabase(settings, quietly.log), async ({ db }) => {
        const tables = {};
        for (const table of await db.introspection.getTables())
            if (!NOT_COMPARED.test(table.name)) tables[table.name] = await rowsOf(db, table);
        return { tables, files: await digestsOf(db, store) };
    });
}

/** What a backup keeps of those contents. */
export const withoutWaysIn = ({ tables, files }) => ({
    tables: { ...tables, secrets: [], invites: [], attempts: [] },
    files,
});
