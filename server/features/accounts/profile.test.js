import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { SAMPLE_PASSWORD, joinWith } from '../../demo/client.js';
import { makePhoto } from '../../testing/media.js';
import { suiteHub } from '../../testing/suite.js';

const hub = await suiteHub();
const { admin, hire } = await hub.company();
const login = ({ email }, password) => hub.anonymous.post('/auth/login', { email, password });

test('changing the password keeps this sign-in, and ends the others and any open code', async () => {
    const person = await hire();
    const elsewhere = hub.withToken((await login(person, SAMPLE_PASSWORD)).accessToken);
    const { inviteCode } = await admin.post(`/people/${person.id}/code`);
    const change = (currentPassword, newPassword) =>
        person.put('/me/password', { currentPassword, newPassword });
    await assert.rejects(change('a guess', 'long enough'), { status: 403, code: 'wrong_password' });
    await assert.rejects(change(SAMPLE_PASSWORD, 'short'), { status: 400 });
    await change(SAMPLE_PASSWORD, 'long enough');

    assert.ok(await person.get('/me'));
    assert.ok(await login(person, 'long enough'));
    await assert.rejects(elsewhere.get('/me'), { status: 401 });
    await assert.rejects(login(person, SAMPLE_PASSWORD), { status: 401 });
    await assert.rejects(joinWith(hub.app, inviteCode), { status: 401 });
});

test('a photo is cut where the crop says; the upload and the photo before are deleted', async () => {
    const person = await hire();
    const old = await person.upload('photo', 'old.jpg', await makePhoto());
    await person.put('/me/photo', { fileId: old.id });
    assert.equal((await person.put('/me/photo', { fileId: old.id })).photoFileId, old.id);
    const [{ variants }] = await hub.ctx.db
        .selectFrom('files')
        .selectAll()
        .where('id', '=', old.id)
        .execute();

    const redCorner = await sharp(await makePhoto({ background: 'blue' }))
        .composite([
            { input: await makePhoto({ width: 220, height: 220, background: 'red' }), gravity: 'northeast' },
        ])
        .toBuffer();
    const upload = await person.upload('photo', 'new.jpg', redCorner);
    const { photoUrl } = await person.put('/me/photo', { fileId: upload.id, crop: { x: 1, y: 0, zoom: 2 } });
    const photo = sharp(await (await fetch(photoUrl)).arrayBuffer());
    const [{ width, height }, { channels }] = [await photo.metadata(), await photo.stats()];
    assert.deepEqual([width, height, channels[0].min > 240, channels[2].max < 15], [200, 200, true, true]);

    for (const { id } of [old, upload])
        await assert.rejects(person.get(`/files/${id}/link`), { status: 404 });
    await hub.settle();
    await assert.rejects(hub.ctx.store.read(variants.full.key), { code: 'ENOENT' });
});

test("another person's upload cannot become a photo", async () => {
    const { id } = await admin.upload('photo', 'a.jpg', await makePhoto());
    await assert.rejects((await hire()).put('/me/photo', { fileId: id }), { status: 400 });
});
