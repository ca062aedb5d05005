import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import Database from 'better-sqlite3';
import { format, resolveConfig } from 'prettier';
import { sqlitePathOf } from '../../platform/storage.js';
import { version } from '../../version.js';
import { contentsOf, fillWithDemo } from '../contents.js';
import { startHub } from '../hub.js';
import { readingsOf } from './readings.js';

// Writes this version's data folder from the sample company, and what later versions must still read in it.
const folder = fileURLToPath(new URL(`./${version}/`, import.meta.url));
const flags = { data: join(folder, 'data') };
await rm(folder, { recursive: true, force: true });
await mkdir(folder);
await fillWithDemo(flags);

const madeAt = new Date().toISOString();
const hub = await startHub(flags);
await hub.settle();
const readings = await readingsOf(hub).finally(hub.close);
const { files } = await contentsOf(flags);
const filepath = join(folder, 'expected.json');
const style = { ...(await resolveConfig(filepath)), filepath };
await writeFile(filepath, await format(JSON.stringify({ madeAt, readings, files }), style));
// Small pages keep a database of many small tables small.
new Database(sqlitePathOf(flags))
    .exec('pragma journal_mode = delete; pragma page_size = 1024; vacuum')
    .close();
console.log(`Wrote ${folder}`);
