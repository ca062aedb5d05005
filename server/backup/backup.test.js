import assert from 'node:assert/strict';
import { cp, readFile, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import { generateIdentity, identityToRecipient } from 'age-encryption';
import { DAY } from '../../rules/days.js';
import { SAMPLE_PASSWORD } from '../demo/client.js';
import { makePdf } from '../demo/pdf.js';
import { deleteFiles } from '../core/files/index.js';
import { contentsOf, emptyPlace, quietly, settingsOf, withoutWaysIn } from '../testing/contents.js';
import { startHub } from '../testing/hub.js';
import { runCli } from '../testing/process.js';
import { download } from '../testing/remote.js';
import { suiteHub } from '../testing/suite.js';
import { backUp } from './backup.js';
import { restore } from './restore.js';

const hub = await suiteHub();
const { data, databaseUrl } = hub.ctx.settings;
const live = { data, databaseUrl };
const { admin, invite } = await hub.company();
const pdf = await makePdf(['Contract']);
const shelf = (await emptyPlace(null)).data;
const storedPath = (folder, key) => join(folder, 'files', key.slice(0, 2), key);

async function uploaded() {
    const { id } = await admin.upload('document', 'a.pdf', pdf);
    const { variants } = await hub.ctx.db
        .selectFrom('files')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirst();
    return { id, path: storedPath(data, variants.full.key) };
}

async function backupNamed(name, output = quietly) {
    await backUp(settingsOf(live), join(shelf, name), output);
    return join(shelf, name);
}

test('the commands copy a running server whole, with progress, for its owner alone', async () => {
    await uploaded();
    await admin.post('/posts', { text: 'Before the backup' });
    await hub.settle();
    const [file, target] = [join(shelf, 'whole.tar'), await emptyPlace()];
    const backup = await runCli(['backup', '--data', data, file], live);
    assert.match(backup.stderr, /Files: 1 of 1/);
    assert.equal((await runCli(['restore', '--data', target.data, file], target)).code, 0);
    const [copy, original] = [await contentsOf(target), withoutWaysIn(await contentsOf(live))];
    // The running server notes in the background who is online.
    assert.deepEqual(copy, { ...original, tables: { ...original.tables, presence: copy.tables.presence } });
    const written = (await readdir(target.data, { recursive: true })).map((name) => join(target.data, name));
    for (const path of [file, ...written]) assert.equal((await stat(path)).mode & 0o077, 0, path);
});

test('a file that is deleted during a backup is in it, and is erased afterwards', async () => {
    const { id, path } = await uploaded();
    async function report(step) {
        if (step !== 'Copying the files') return;
        await hub.ctx.transaction((tx) => deleteFiles(tx, [id]));
        await hub.settle();
    }
    const target = await emptyPlace();
    await restore(settingsOf(target), await backupNamed('busy.tar', { ...quietly, report }), quietly);
    const restored = await startHub(target);
    const { accessToken } = await restored.anonymous.post('/auth/refresh', {
        refreshToken: admin.refreshToken,
    });
    assert.deepEqual(await download(restored.withToken(accessToken), id).finally(restored.close), pdf);
    await hub.settle();
    await assert.rejects(stat(path), { code: 'ENOENT' });
});

test('a restored server erases nothing that was stored after its backup', async () => {
    await uploaded();
    const target = await emptyPlace();
    await restore(settingsOf(target), await backupNamed('earlier.tar'), quietly);
    // The same file in both places stands for a bucket that they share.
    const { path } = await uploaded();
    const shared = storedPath(target.data, basename(path));
    await cp(path, shared);
    const restored = await startHub(target);
    await restored.travel(2 * DAY).finally(restored.close);
    assert.deepEqual(await readFile(shared), pdf);
});

test('an encrypted backup opens with any one of its keys, and with no other', async () => {
    const keys = await Promise.all([1, 2, 3].map(() => generateIdentity()));
    const [, second, stranger] = keys.map((key, at) => join(shelf, `key${at}.txt`));
    for (const [at, key] of keys.entries())
        await writeFile(join(shelf, `key${at}.txt`), `# a key\r\n${key}\r\n`);
    const recipients = await Promise.all(keys.slice(0, 2).map(identityToRecipient));
    const file = await backupNamed('secret.age', { ...quietly, recipients });
    const flags = recipients.flatMap((recipient) => ['--recipient', recipient]);
    assert.equal((await runCli(['backup', ...flags, file], live)).code, 0);
    const bytes = await readFile(file);
    assert.equal(bytes.includes(admin.email), false);

    const target = await emptyPlace();
    const attempt = (identity, from = file) => restore(settingsOf(target), from, { ...quietly, identity });
    await assert.rejects(attempt(), /--identity FILE/);
    await assert.rejects(attempt(stranger), /not encrypted to a key in/);
    await assert.rejects(attempt(file), /not a key file/);
    await writeFile(join(shelf, 'cut.age'), bytes.subarray(0, -1));
    await assert.rejects(attempt(second, join(shelf, 'cut.age')), /is damaged/);
    await assert.rejects(backupNamed('typo.age', { ...quietly, recipients: ['age1typo'] }), /--recipient/);
    assert.equal((await runCli(['restore', '--identity', second, file], target)).code, 0);
    assert.deepEqual((await contentsOf(target)).files, (await contentsOf(live)).files);
});

test('a backup gives no way into the live server', async () => {
    await invite();
    await admin.post('/welcome-letters');
    await hub.settle();
    const { fileId: letters } = (await admin.get('/welcome-letters')).run;
    const { variants } = await hub.ctx.db
        .selectFrom('files')
        .selectAll()
        .where('id', '=', letters)
        .executeTakeFirst();
    const file = await backupNamed('stolen.tar');
    const bytes = await readFile(file);
    const { value: key } = await hub.ctx.db.selectFrom('secrets').selectAll().executeTakeFirst();
    const { nonce, codeHash } = await hub.ctx.db.selectFrom('invites').selectAll().executeTakeFirst();
    for (const secret of [key, nonce, codeHash, admin.refreshToken, variants.full.key])
        assert.equal(bytes.includes(secret), false);

    const target = await emptyPlace();
    await restore(settingsOf(target), file, quietly);
    const copy = await startHub(target);
    const login = { email: admin.email, password: SAMPLE_PASSWORD };
    const { accessToken } = await copy.anonymous.post('/auth/login', login).finally(copy.close);
    assert.equal(hub.ctx.keys.unseal('access', accessToken), null);
});

test('restore refuses a damaged backup before it writes, and a place that holds data', async () => {
    const file = await backupNamed('sound.tar');
    const sound = await readFile(file);
    const flipped = (at) => sound.with(at, sound[at] ^ 1);
    const target = settingsOf(await emptyPlace());
    const damaged = [
        flipped(2000),
        flipped(sound.indexOf('%PDF-') + 20),
        flipped(sound.indexOf('files/') + 8),
        sound.subarray(0, sound.length / 2),
        sound.subarray(0, sound.lastIndexOf('checksum')),
        pdf,
        '',
    ];
    for (const bytes of damaged) {
        await writeFile(join(shelf, 'damaged.tar'), bytes);
        await assert.rejects(restore(target, join(shelf, 'damaged.tar'), quietly), /is damaged/);
        assert.deepEqual(await readdir(target.data, { recursive: true }), ['scratch']);
    }
    await assert.rejects(restore(target, join(shelf, 'absent.tar'), quietly), { code: 'ENOENT' });
    await assert.rejects(restore(settingsOf(live), file, quietly), /already holds data/);
    if (databaseUrl) await assert.rejects(restore({ ...target, databaseUrl }, file, quietly), /holds tables/);
});

test('backup replaces only an earlier backup, and needs an installation', async () => {
    await backupNamed('again.tar');
    await backupNamed('again.tar');
    await writeFile(join(shelf, 'notes.txt'), 'Keep me');
    await assert.rejects(backupNamed('notes.txt'), /not an earlier backup/);
    await assert.rejects(backupNamed('absent/folder.tar'), { code: 'ENOENT' });
    await assert.rejects(
        backUp(settingsOf(await emptyPlace()), join(shelf, 'x.tar'), quietly),
        /no installation/,
    );
});

test('a file that the store has cut or lost is named, and once it is gone everything else is backed up', async () => {
    const { path } = await uploaded();
    await writeFile(path, 'cut');
    await assert.rejects(backupNamed('lacking.tar'), /files\/.* has 3 bytes/);
    await rm(path);
    await assert.rejects(backupNamed('lacking.tar'), /was written, but lacks 1 files/);
    await restore(settingsOf(await emptyPlace()), join(shelf, 'lacking.tar'), quietly);
});
