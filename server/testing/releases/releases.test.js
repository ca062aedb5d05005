import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { cp, readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { moveToPostgres } from '../../backup/move.js';
import { codeOf, openInvites } from '../../core/people/index.js';
import { SAMPLE_PASSWORD } from '../../demo/client.js';
import { digest } from '../../platform/keys.js';
import { openDatabase, withDatabase } from '../../platform/storage.js';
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

test('an invite code and a sign-in from 0.1.0 work on, though the key that its backups hold does not', async (t) => {
    const { madeAt } = JSON.parse(await readFile(join(here, '0.1.0/expected.json')));
    const flags = await emptyPlace(null);
    await cp(join(here, '0.1.0/data'), flags.data, { recursive: true });
    const [{ value: oldKey }, invite, session] = await withDatabase(openDatabase(flags), ({ transaction }) =>
        transaction(async (db) => {
            const first = (table) => db.selectFrom(table).selectAll().executeTakeFirstOrThrow();
            const { id } = await db
                .selectFrom('sessions')
                .select('id')
                .where('ended', '=', false)
                .executeTakeFirst();
            await db
                .updateTable('sessions')
                .set({ refreshHash: digest('kept') })
                .where('id', '=', id)
                .execute();
            await db.updateTable('invites').set({ expiresAt: '2100-01-01T00:00:00.000Z' }).execute();
            return [await first('secrets'), await first('invites'), { id }];
        }),
    );
    const hub = await startHub(flags, { clock: () => Date.parse(madeAt) });
    t.after(hub.close);

    const { nonce } = await openInvites(hub.ctx)
        .select('nonce')
        .where('employeeId', '=', invite.employeeId)
        .executeTakeFirst();
    const code = codeOf(hub.ctx, nonce);
    assert.equal(digest(code), invite.codeHash);
    await hub.anonymous.post('/auth/redeem', { code, password: 'a new password' });
    await hub.anonymous.post('/auth/refresh', { refreshToken: 'kept' });
    const claim = `${session.id}.${Date.parse(madeAt) + 60_000}`;
    const forged = createHmac('sha256', oldKey).update(`access\n${claim}`).digest('base64url');
    await assert.rejects(hub.withToken(`${claim}.${forged}`).get('/me'), { status: 401 });
});

test('the draft payroll of 0.1.0 keeps its review, and its batches can be published and recalled', async () => {
    const { madeAt } = JSON.parse(await readFile(join(here, '0.1.0/expected.json')));
    const flags = await emptyPlace();
    await cp(join(here, '0.1.0/data'), flags.data, { recursive: true });
    if (flags.databaseUrl) await moveToPostgres(settingsOf(flags), quietly);
    const hub = await startHub(flags, { clock: () => Date.parse(madeAt) });
    try {
        const credentials = { email: 'alex@tidewater.example', password: SAMPLE_PASSWORD };
        const hr = hub.withToken((await hub.anonymous.post('/auth/login', credentials)).accessToken);

        const [draft, sent] = (await hr.get('/payslip-batches')).items;
        const { saved, held, conflicts } = await hr.post(`/payslip-batches/${draft.id}/publish`);
        const sentNow = saved.filter(({ state }) => state === 'saved');
        assert.deepEqual([sentNow.length, sentNow.filter(({ netAmount }) => netAmount).length], [23, 22]);
        assert.match(held[0].reason, /^The page belongs to Tomasz Nowak/);
        assert.equal(conflicts[0].rivals.length, 1);
        assert.equal((await hr.get(`/payslip-batches/${draft.id}`)).causes[0].count, 1);

        const { counts } = await hr.post(`/payslip-batches/${sent.id}/recall`);
        assert.deepEqual([counts.recalled, counts.saved, counts.viewed], [sent.counts.saved, 0, 0]);
        const opens = await hr.get(`/payslip-batches/${sent.id}/opens?limit=100`);
        assert.ok(sent.counts.viewed > 0 && opens.items.length === sent.counts.viewed);
    } finally {
        await hub.close();
    }
});
