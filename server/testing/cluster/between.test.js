import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { sql } from 'kysely';
import { startPgBouncer } from '../../../scripts/lib/pgbouncer.js';
import { startPostgres } from '../../../scripts/lib/postgres.js';
import { s3Store } from '../../platform/store/s3.js';
import { emptyPlace } from '../contents.js';
import { startHub } from '../hub.js';

/* What lies between a server and its database or store: a pooler, and a network that fails now and then. */

test('behind a default PgBouncer the server starts, keeps its settings and hears its events', async (t) => {
    const postgres = await startPostgres();
    const pooler = await startPgBouncer(postgres.url);
    t.after(() => pooler.stop().finally(postgres.stop));
    const hub = await startHub({ ...(await emptyPlace(null)), databaseUrl: pooler.url });
    try {
        const { admin } = await hub.company();
        const listener = await hub.listen(admin, 'feed');
        await admin.post('/posts', { text: 'Pooled' });
        assert.equal((await listener.next('post.created')).data.text, 'Pooled');
        const { rows } = await sql`select current_setting('jit') as jit,
            current_setting('idle_in_transaction_session_timeout') as idle`.execute(hub.ctx.db);
        assert.deepEqual(rows, [{ jit: 'off', idle: '30s' }]);
    } finally {
        await hub.close();
    }
});

const FAULTS = {
    reset: (request) => request.socket.resetAndDestroy(),
    busy: (request, reply) => reply.writeHead(503).end(),
    denied: (request, reply) => reply.writeHead(403).end(),
    cut: (request, reply, bytes) =>
        reply
            .writeHead(200, { 'content-length': bytes.length })
            .write(bytes.subarray(0, 1000), () => setTimeout(() => reply.destroy(), 20)),
};

/** A store of one file, on a bucket that meets each request with the next of `faults`, while there are any. */
async function flakyStore(t, options) {
    const faults = [];
    let stored = Buffer.alloc(0);
    const server = createServer(async (request, reply) => {
        const [start = 0, last = stored.length] = (request.headers.range?.match(/\d+/g) ?? []).map(Number);
        const wanted = stored.subarray(start, last + 1);
        const sent = await buffer(request);
        if (faults.length > 0) return FAULTS[faults.shift()](request, reply, wanted);
        if (request.method === 'PUT') stored = sent;
        return reply.end(wanted);
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    t.after(() => server.close().closeAllConnections());
    const endpoint = `http://127.0.0.1:${server.address().port}`;
    const settings = { endpoint, bucket: 'b', accessKeyId: 'a', secretAccessKey: 's', region: 'r' };
    return { faults, store: await s3Store(settings, null, options) };
}

test('the store rides out resets and refusals, and a cut download goes on where it stopped', async (t) => {
    const { faults, store } = await flakyStore(t);
    const [bytes, path] = [randomBytes(5000), join((await emptyPlace(null)).data, 'file')];
    await writeFile(path, bytes);
    faults.push('reset', 'busy', 'busy', 'reset');
    await store.put(['key', { path }]);
    faults.push('reset', 'cut', 'busy', 'cut');
    assert.deepEqual(await buffer(await store.read('key')), bytes);
    faults.push('cut');
    assert.deepEqual(
        await buffer(await store.read('key', { start: 10, end: 2999 })),
        bytes.subarray(10, 3000),
    );
});

test('it gives up at once on a refusal that will not pass, and on others when its patience ends', async (t) => {
    const { faults, store } = await flakyStore(t, { patienceMs: 100 });
    faults.push('denied');
    await assert.rejects(store.remove('key'), /answered 403/);
    faults.push(...Array(20).fill('reset'));
    await assert.rejects(store.remove('key'), { code: 'STORE_UNAVAILABLE' });
});
