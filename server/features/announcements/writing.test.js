import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { test } from 'node:test';
import { HOUR, later } from '../../../rules/days.js';
import { verifyRecords } from '../../core/confirmations/index.js';
import { bytesAt, pagesIn } from '../../testing/documents.js';
import { announce, noticesOf, texts, twoDepartments, uploadPdf, uploadPhoto } from '../../testing/posts.js';
import { suiteHub } from '../../testing/suite.js';

const hub = await suiteHub();

const found = async (person, q) => (await person.get(`/posts?q=${q}`)).items.length;

const SPANISH = { title: 'Muelle', text: '**Cerrado** hoy' };
const FORMATTED = { title: 'Dock', format: 'markdown', requiresAck: true };

test('each reader gets their own words, and the record says which were confirmed', async () => {
    const { admin, sam, lea, sales } = await twoDepartments(hub);
    await sam.put('/me/language', { language: 'es' });
    const counts = async (audience) => (await admin.post('/announcements/languages', { audience })).items;
    assert.deepEqual(await counts({ deptIds: null }), [
        { code: 'en', count: 2 },
        { code: 'es', count: 1 },
    ]);
    assert.deepEqual(await counts({ deptIds: [sales.id] }), [{ code: 'es', count: 1 }]);

    const translations = { pl: { text: 'Zamknięte' }, es: SPANISH };
    const { id } = await announce(admin, '**Shut** today: [map](https://hidden.example)', {
        ...FORMATTED,
        translations,
    });
    await hub.settle();
    const inFeed = async (reader) => (await reader.get('/posts')).items[0];
    assert.deepEqual((await inFeed(sam)).translations, {
        es: {
            ...SPANISH,
            blocks: [{ kind: 'paragraph', spans: [{ text: 'Cerrado', bold: true }, { text: ' hoy' }] }],
        },
    });
    assert.equal((await inFeed(lea)).translations, null);
    const [[his], [hers]] = await Promise.all([sam, lea].map(noticesOf));
    assert.deepEqual([his.body, hers.body], ['Cerrado hoy', 'Shut today: map']);
    assert.match(his.title, /Muelle/);
    assert.equal((await sam.get('/attention')).items[0].title, 'Muelle');
    assert.deepEqual(
        await Promise.all(['cerrado', 'zamkniete', 'shut', 'hidden'].map((q) => found(lea, q))),
        [1, 1, 1, 0],
    );

    const url = `/posts/${id}`;
    await assert.rejects(sam.post(`${url}/acknowledge`, { version: 1, language: 'fr' }), { status: 400 });
    await sam.post(`${url}/acknowledge`, { version: 1 });
    await lea.post(`${url}/acknowledge`, { version: 1, language: null });
    const { items: lines } = await admin.get(`${url}/confirmations`);
    assert.deepEqual(
        lines.map(({ details }) => details),
        ['{"language":"en"}', '{"language":"es"}'],
    );
    assert.deepEqual(lines[1].remarks, ['Language: Español']);
    const certificate = await bytesAt((await admin.get(`${url}/certificate`)).url);
    assert.match(
        (await pagesIn(hub.ctx, certificate)).join(' '),
        /Shut today: map.*Muelle\s+Cerrado hoy.*Language: Español/s,
    );
    assert.ok((await verifyRecords(hub.ctx)).every(({ fault }) => !fault));
    await hub.ctx.transaction(({ db }) =>
        db.updateTable('subjectVersions').set({ translations: null }).where('subjectId', '=', id).execute(),
    );
    assert.ok((await verifyRecords(hub.ctx)).some(({ fault }) => /altered/.test(fault)));
});

test('a translation is outdated until it follows the original, and adding one asks no one again', async () => {
    const { admin, sam } = await twoDepartments(hub);
    const { id, format, blocks } = await announce(admin, '*Shut*', { title: 'Dock', requiresAck: true });
    assert.deepEqual([format, blocks], ['plain', null]);
    const url = `/posts/${id}`;
    await sam.post(`${url}/acknowledge`, { version: 1 });
    const [line] = (await admin.get(`${url}/confirmations`)).items;
    assert.deepEqual(
        [line.contentHash, line.details],
        [hash('sha256', '{"title":"Dock","text":"*Shut*","files":[]}'), null],
    );

    const after = async (fields) => {
        const { version, ackVersion, translations } = await admin.patch(url, fields);
        return [version, ackVersion, Boolean(translations?.es.isOutdated)];
    };
    assert.deepEqual(await after({ translations: { es: SPANISH } }), [2, 1, false]);
    assert.deepEqual(await after({ translations: { es: SPANISH }, format: 'plain' }), [2, 1, false]);
    assert.deepEqual(await after({ text: 'Open' }), [3, 3, true]);
    assert.deepEqual(await after({ pinned: true }), [3, 3, true]);
    assert.deepEqual(await after({ translations: { es: { ...SPANISH, isOutdated: false } } }), [3, 3, false]);
    assert.deepEqual(await after({ text: 'Half', translations: { es: { text: 'Medio' } } }), [4, 4, false]);
    assert.deepEqual(await after({ translations: null }), [5, 5, false]);

    const refused = [
        { translations: { xx: SPANISH } },
        { translations: { es: { text: 'a'.repeat(2001) } } },
        { translations: { es: { text: ' ' } } },
        { translations: { es: SPANISH }, language: 'es' },
        { text: '#', format: 'markdown' },
    ];
    for (const fields of refused) await assert.rejects(admin.patch(url, fields), { status: 400 });
    for (const fields of [{ format: 'markdown' }, { translations: { es: SPANISH } }])
        await assert.rejects(sam.post('/posts', { text: 'Hi', ...fields }), { status: 403 });
});

test('an announcement that ends leaves the feed and its pin, and stays in search', async () => {
    const { admin, sam } = await twoDepartments(hub);
    await assert.rejects(announce(admin, 'Late', { endsAt: hub.ctx.now() }), { status: 400 });
    const { id } = await announce(admin, 'Canteen', { pinned: true, endsAt: later(hub.ctx.now(), HOUR) });
    const listener = await hub.listen(sam, 'feed');
    await hub.travel(HOUR);
    await listener.events();
    assert.equal(listener.heard.findLast(({ type }) => type === 'post.updated').data.hasEnded, true);
    assert.deepEqual(await sam.get('/posts'), { pinned: [], items: [], nextCursor: null });
    assert.equal(await found(sam, 'canteen'), 1);
    await admin.patch(`/posts/${id}`, { endsAt: null });
    assert.deepEqual(texts((await sam.get('/posts')).items), ['Canteen']);
});

test('a duplicate has files of its own, and HR finds and sorts drafts', async () => {
    const { admin, sales } = await twoDepartments(hub);
    const fileIds = [await uploadPhoto(admin), await uploadPdf(admin)];
    const fields = { ...FORMATTED, translations: { es: SPANISH }, audienceDeptIds: [sales.id] };
    const source = await announce(admin, '**Shut**', { ...fields, fileIds, pinned: true });
    const copy = await admin.post(`/posts/${source.id}/duplicate`, {});
    for (const name of ['text', ...Object.keys(fields)]) assert.deepEqual(copy[name], source[name], name);
    assert.deepEqual([copy.state, copy.pinned, copy.media.length], ['draft', false, 1]);
    await admin.delete(`/posts/${source.id}`);
    await hub.settle();
    const { url } = await admin.get(`/files/${copy.attachments[0].fileId}/link`);
    assert.match(await (await fetch(url)).text(), /^%PDF/);

    for (const title of ['apples', 'Zoo']) await announce(admin, 'Soon', { title, draft: true });
    const titles = async (query) =>
        (await admin.get(`/announcements?${query}`)).items.map(({ title }) => title);
    assert.deepEqual(await titles('state=draft&sort=title'), ['apples', 'Dock', 'Zoo']);
    assert.deepEqual(await titles('state=draft&q=cerrado'), ['Dock']);
    assert.equal(await found(admin, 'cerrado'), 0);
    await admin.patch(`/posts/${copy.id}`, { draft: false });
    assert.deepEqual(await titles('q=cerrado'), ['Dock']);
});

test('a template can be posted as it is, and needs some words', async () => {
    const { admin } = await hub.company();
    const content = { ...FORMATTED, text: '**Shut**', translations: { es: SPANISH } };
    await assert.rejects(admin.post('/post-templates', { content: {} }), { status: 400 });
    const { id } = await admin.post('/post-templates', { content });
    const [template] = (await admin.get('/post-templates')).items;
    assert.deepEqual([template.name, template.content], ['Dock', content]);
    await admin.post('/posts', { ...template.content, isAnnouncement: true });
    await admin.delete(`/post-templates/${id}`);
    assert.deepEqual((await admin.get('/post-templates')).items, []);
});
