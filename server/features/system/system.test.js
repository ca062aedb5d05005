import assert from 'node:assert/strict';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { HOUR, MINUTE } from '../../../rules/days.js';
import { MEGABYTE } from '../../../rules/files.js';
import { SAMPLE_PASSWORD } from '../../demo/client.js';
import { diskOf } from '../../platform/disk.js';
import { emptyPlace } from '../../testing/contents.js';
import { startHub } from '../../testing/hub.js';
import { suiteHub } from '../../testing/suite.js';

const flags = await emptyPlace(null);
const hub = await suiteHub(flags);
const { admin, hire } = await hub.company();
const FULL = { status: 507, code: 'disk_full' };

const diskWith = (freeMegabytes, size = 100_000) =>
    diskOf(flags.data, async () => ({ bsize: MEGABYTE, blocks: size, bavail: freeMegabytes }));

test('a second server on a SQLite folder is refused, until the first has stopped', async () => {
    const place = await emptyPlace(null);
    const first = await startHub(place);
    await assert.rejects(startHub(place).finally(first.close), /Another HR Hub server is using/);
    await (await startHub(place)).close();
});

test('as the disk fills, admins are told, then uploads stop, then all but the essential writes', async () => {
    const [hr, person] = [await hire({ role: 'hr' }), await hire()];
    const state = async () => (await hub.anonymous.get('/health')).disk;
    const warnings = async (reader) =>
        (await reader.get('/notifications')).items
            .filter(({ kind }) => kind === 'server')
            .map(({ title }) => title);
    hub.ctx.disk = diskWith(3000);
    assert.equal(await state(), 'ok');

    hub.ctx.disk = diskWith(1000);
    await hub.travel(MINUTE);
    await hub.travel(HOUR);
    assert.equal(await state(), 'low');
    assert.deepEqual([await warnings(admin), await warnings(hr)], [["The server's disk is nearly full"], []]);
    const file = await person.upload('attachment', 'a.txt', 'words');

    hub.ctx.disk = diskWith(300);
    assert.equal(await state(), 'full');
    await assert.rejects(person.upload('attachment', 'b.txt', 'words'), FULL);
    const post = await person.post('/posts', { text: 'Still room for words' });

    hub.ctx.disk = diskWith(50);
    await assert.rejects(person.post('/posts', { text: 'No more' }), FULL);
    await hub.anonymous.post('/auth/login', { email: person.email, password: SAMPLE_PASSWORD });
    await person.get(`/files/${file.id}/link`);
    await person.delete(`/posts/${post.id}`);
    await admin.post(`/people/${person.id}/deactivate`);
});

test('the reserve is given up piece by piece while the disk is full, and filled again when there is room', async () => {
    const reserved = async () => (await stat(join(flags.data, 'reserve'))).size / MEGABYTE;
    const disk = diskWith(100, 128);
    const fails = (count, code) => async () =>
        count-- > 0 && Promise.reject(Object.assign(new Error(), { code }));
    await disk.fillReserve();
    await disk.withReserve(fails(2, 'SQLITE_FULL'));
    await assert.rejects(disk.withReserve(fails(1, 'OTHER')));
    await diskWith(10, 128).fillReserve();
    assert.equal(await reserved(), 6);
    await assert.rejects(disk.withReserve(fails(Infinity, 'SQLITE_FULL')), { code: 'SQLITE_FULL' });
    await disk.fillReserve();
    assert.equal(await reserved(), 8);
});
