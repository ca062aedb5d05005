import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { freePort } from '../../../scripts/lib/ports.js';
import { startPostgres } from '../../../scripts/lib/postgres.js';
import { startSeaweed } from '../../../scripts/lib/seaweed.js';
import { SAMPLE_PASSWORD } from '../../demo/client.js';
import { contentsOf, emptyPlace, fillWithDemo, withoutWaysIn } from '../contents.js';
import { startHub } from '../hub.js';
import { runCli } from '../process.js';

const [postgres, seaweed] = await Promise.all([startPostgres(), startSeaweed()]);
const original = await emptyPlace(null);
const severalMachines = async () => emptyPlace(postgres.url, await seaweed.newBucket());
const moved = { ...(await severalMachines()), data: original.data };
after(async () => {
    await seaweed.stop();
    postgres.stop();
});
await fillWithDemo(original);
let contents;

async function succeed(...command) {
    const { code, stderr } = await runCli(...command);
    assert.equal(code, 0, stderr);
}

test('a SQLite installation moves to PostgreSQL and S3 whole, once its server has stopped', async () => {
    const running = await startHub(original);
    await running.settle();
    assert.match(
        (await runCli(['move-to-postgres'], moved).finally(running.close)).stderr,
        /^Stop the server/,
    );
    contents = await contentsOf(original);
    await succeed(['move-to-postgres'], moved);
    assert.deepEqual(await contentsOf(moved), contents);
    assert.equal(existsSync(join(original.data, 'hr-hub.sqlite')), false);
});

test('a backup of PostgreSQL and S3 restores into either kind of installation', async () => {
    const file = join(original.data, 'backup.tar');
    await succeed(['backup', file], moved);
    for (const target of [await emptyPlace(null), await severalMachines()]) {
        await succeed(['restore', file], target);
        assert.deepEqual(await contentsOf(target), withoutWaysIn(contents));
    }
});

test('after the move, passwords, search, files and the order of new rows carry on', async (t) => {
    const hub = await startHub(moved);
    t.after(hub.close);
    const { accessToken } = await hub.anonymous.post('/auth/login', {
        email: 'sofia@tidewater.example',
        password: SAMPLE_PASSWORD,
    });
    const sofia = hub.withToken(accessToken);
    const { id } = await sofia.post('/posts', { text: 'Moved at last' });
    assert.equal((await sofia.get('/posts')).items[0].id, id);
    assert.match((await sofia.get('/posts?q=route+plann')).items[0].text, /route planner/);

    const { store } = hub.ctx;
    const [key] = Object.keys(contents.files);
    assert.deepEqual(
        await store.withPath(key, readFile),
        await readFile(join(original.data, 'files', key.slice(0, 2), key)),
    );
    await store.remove(key);
    await assert.rejects(store.read(key), { code: 'ENOENT' });
});

test('a database or store that cannot be used stops the start, naming the setting', async () => {
    const nowhere = `127.0.0.1:${await freePort()}`;
    const faults = [
        [{ databaseUrl: `postgres://hr:hunter2@${nowhere}/hr` }, /ECONNREFUSED.*HR_HUB_DATABASE_URL/],
        [{ s3Endpoint: `http://${nowhere}` }, /ECONNREFUSED.*HR_HUB_S3_ENDPOINT/],
        [{ s3SecretAccessKey: 'hunter2' }, /403.*the keys/],
        [{ s3Bucket: 'absent' }, /404.*"absent" exists/],
    ];
    for (const [fault, message] of faults) {
        const { stderr } = await runCli(['serve'], { ...moved, ...fault });
        assert.match(stderr, message);
        assert.doesNotMatch(stderr, /hunter2/);
    }
});
