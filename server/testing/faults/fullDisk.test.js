import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { SAMPLE_PASSWORD } from '../../demo/client.js';
import { emptyPlace } from '../contents.js';
import { spawnHub } from '../process.js';
import { download, eventually, remoteClient } from '../remote.js';

const DISK_BYTES = 64 * 1024 * 1024;
const FULL = { status: 507, code: 'disk_full' };

/** Runs a command with a small disk at `folder`, in a mount namespace of its own. Linux only. */
const onSmallDisk = (folder) => [
    ...['unshare', '--map-root-user', '--mount', 'sh', '-c'],
    `mount -t tmpfs -o size=${DISK_BYTES} tmpfs "$0" && exec "$@" 2>"$0/log"`,
    folder,
];

test(
    'on a full disk writes are refused, people still get in, read and delete, and with room again nothing is lost',
    { timeout: 20_000 },
    async (t) => {
        const { data } = await emptyPlace(null);
        const server = await spawnHub({ data }, { under: onSmallDisk(data) });
        t.after(() => server.stop('SIGKILL'));
        const disk = `/proc/${server.child.pid}/root${data}`;
        const { accessToken } = await remoteClient(server).post('/auth/setup', {
            token: await eventually(() => /token=(\S+)/.exec(server.printed())[1]),
            name: 'Acme',
            adminName: 'Ada',
            adminEmail: 'ada@example.com',
            password: SAMPLE_PASSWORD,
        });
        const admin = remoteClient(server, () => accessToken);
        const notes = Buffer.from(randomBytes(100_000).toString('hex'));
        const kept = await admin.upload('attachment', 'notes.txt', notes);
        const leaver = await admin.post('/people', {
            employeeNumber: '2',
            fullName: 'Bo',
            email: 'bo@example.com',
        });
        const spare = await admin.post('/posts', { text: 'Spare' });
        const saved = [await admin.post('/posts', { text: 'Before' })];

        await assert.rejects(writeFile(join(disk, 'ballast'), Buffer.alloc(DISK_BYTES)), { code: 'ENOSPC' });
        await assert.rejects(admin.upload('attachment', 'more.txt', notes), FULL);
        let post;
        await assert.rejects(async () => {
            for (;;) saved.unshift(await admin.post('/posts', (post = { id: randomUUID(), text: 'During' })));
        }, FULL);
        assert.equal((await admin.get('/health')).disk, 'full');
        const login = { email: 'ada@example.com', password: SAMPLE_PASSWORD };
        let { refreshToken } = await remoteClient(server).post('/auth/login', login);
        for (let call = 0; call < 200; call++)
            ({ refreshToken } = await remoteClient(server).post('/auth/refresh', { refreshToken }));
        await admin.post(`/people/${leaver.id}/deactivate`);
        await admin.delete(`/posts/${spare.id}`);
        assert.deepEqual(await download(admin, kept.id), notes);
        assert.equal((await admin.get('/posts')).items[0].id, saved[0].id);
        assert.deepEqual(await readdir(join(disk, 'scratch')), []);

        await rm(join(disk, 'ballast'));
        saved.unshift(await admin.post('/posts', post));
        const idsOf = (posts) => posts.slice(0, 100).map(({ id }) => id);
        assert.deepEqual(idsOf((await admin.get('/posts?limit=100')).items), idsOf(saved));
        assert.deepEqual(
            await download(admin, (await admin.upload('attachment', 'more.txt', notes)).id),
            notes,
        );
    },
);
