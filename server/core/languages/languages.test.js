import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { bestLanguage } from '../../../rules/languages.js';
import { translatorOf } from '../../../rules/translator.js';
import { allMessages } from '../../../scripts/lib/messages.js';
import { faultOfTranslation, loadCatalogues } from '../../platform/catalogues.js';
import { startHub } from '../../testing/hub.js';
import { pseudoLocales } from '../../testing/pseudoLanguages.js';

const hub = await startHub({ locales: pseudoLocales() });
after(hub.close);

const messages = Object.entries(allMessages()).flatMap(([part, list]) =>
    list.map((message) => [part, message]),
);
const builtIn = loadCatalogues().filter(({ code }) => code !== 'en');
const inLanguage = (code, message, params) => hub.ctx.languages.named(code).translate(message, params);

test('no catalogue lacks a translation: run `npm run locales`, and fill what is empty', () => {
    for (const catalogue of builtIn) {
        const missing = messages.filter(([part, message]) => !catalogue[part][message]);
        assert.equal(
            missing.length,
            0,
            `${catalogue.code} lacks ${missing.length}, such as ${missing[0]?.[1]}`,
        );
    }
});

test('no message or translation is malformed', () => {
    const faultsOf = ({ code, locale }, pairs) =>
        pairs.map(([message, text]) => [code, message, faultOfTranslation(message, text, locale)]);
    const faults = [
        ...faultsOf(
            { code: 'en', locale: 'en' },
            messages.map(([, message]) => [message, message]),
        ),
        ...builtIn.flatMap((one) =>
            faultsOf(
                one,
                Object.entries({ ...one.app, ...one.server }).filter(([, text]) => text),
            ),
        ),
    ];
    assert.deepEqual(
        faults.filter(([, , fault]) => fault),
        [],
    );
});

test('a translation needs the parameters, choices and formats of the English, and its own plural forms', () => {
    const files = '{count, plural, one {# file} other {# files}}';
    for (const [message, translation, fault] of [
        [files, '{count, plural, one {# plik} few {# pliki} many {# plików} other {# pliku}}', undefined],
        [files, '{count, plural, one {# plik} other {# pliku}}', '{count} lacks few, many'],
        [files, '{count, plural, one {# plik}', 'it is not ICU MessageFormat'],
        ['Hello {name}', 'Cześć {imie}', 'its parameters must be: name'],
        ['Remove {name}', "l'{name} d'ici", 'its parameters must be: name'],
        ['{kind, select, a {A} other {B}}', '{kind, select, other {B}}', '{kind} lacks a'],
        ['{due, date, day}', '{due, number, money}', '{due} has another format than in English'],
    ])
        assert.equal(faultOfTranslation(message, translation, 'pl'), fault, translation);
});

test('a company’s folder changes single messages, and a faulty file stops the start with its name', (t) => {
    const folder = mkdtempSync(join(tmpdir(), 'hr-hub-test-'));
    t.after(() => rmSync(folder, { recursive: true }));
    const loadWith = (name, text) => {
        writeFileSync(join(folder, name), text);
        return () => loadCatalogues(folder);
    };
    const [english] = loadWith('en.json', `\ufeff${JSON.stringify({ app: { Feed: 'News', Back: '' } })}`)();
    assert.deepEqual([english.name, english.app], ['English', { Feed: 'News' }]);
    assert.throws(loadWith('uk.json', '{'), /uk\.json cannot be used/);
    assert.throws(loadWith('uk.json', '{"locale":"uk"}'), /uk\.json cannot be used.*name/s);
    assert.throws(loadWith('uk.json', '{"name":"U","locale":"uk","app":{"Hi {a}":"{b}"}}'), /"Hi \{a\}"/);
    assert.throws(loadWith('Ukrainian.json', '{}'), /such as uk\.json/);
    assert.throws(() => loadCatalogues(join(folder, 'absent')), /HR_HUB_LOCALES/);
});

test('the best language is the first that is served, exactly or by its base', () => {
    const codes = ['en', 'pt', 'pt-BR', 'zh-Hant'];
    assert.deepEqual(
        [['ja', 'pt-br', 'en'], ['pt-PT'], ['zh'], ['*']].map((tags) => bestLanguage(tags, codes)),
        ['pt-BR', 'pt', 'zh-Hant', undefined],
    );
});

test('on a screen, a name keeps its own direction inside a right-to-left sentence', () => {
    const t = translatorOf(hub.ctx.languages.named('qab'), { isolates: true });
    assert.equal(
        t('{count, plural, other {{name} #}} {name}', { count: 3, name: 'A.' }),
        '\u2068A.\u2069 3 \u2068A.\u2069',
    );
});

test('the app’s part of a catalogue is public, compressed and cacheable', async () => {
    const get = (url, headers) => hub.app.inject({ url, headers });
    const reply = await get('/languages/qab', { 'accept-encoding': 'gzip' });
    const catalogue = JSON.parse(gunzipSync(reply.rawPayload));
    assert.deepEqual(
        [catalogue.direction, catalogue.app.Back, catalogue.server],
        ['rtl', inLanguage('qab', 'Back'), undefined],
    );
    assert.deepEqual((await get('/languages/qab')).json(), catalogue);
    assert.equal((await get('/languages/qab', { 'if-none-match': reply.headers.etag })).statusCode, 304);
    assert.equal((await get('/languages/xx')).statusCode, 404);
});

test('a person reads the language they chose, else their device’s, else their company’s', async () => {
    const { admin, hire } = await hub.company();
    const person = await hire();
    async function assertReads(code, header) {
        const headers = {
            authorization: `Bearer ${person.token()}`,
            ...(header && { 'accept-language': header }),
        };
        const { message } = (await hub.app.inject({ url: '/notifications?limit=500', headers })).json();
        const fault = inLanguage(code, 'The most allowed is {most, number}.', { most: 100 });
        assert.equal(message, inLanguage(code, '{field}: {fault}', { field: 'limit', fault }));
    }
    await assertReads('en');
    await hub.ctx.transaction(({ db }) =>
        db.updateTable('companies').set({ language: 'qaa' }).where('id', '=', admin.companyId).execute(),
    );
    await assertReads('qaa', 'ja');
    await assertReads('qab', 'en;q=0.2, ja, qab-EG;q=0.8');
    await assertReads('qab');
    await person.put('/me/language', { language: 'en' });
    await assertReads('en', 'qab');
    await assert.rejects(person.put('/me/language', { language: 'xx' }), /languages are en, /);
    await admin.patch(`/people/${person.id}`, { language: 'qaa' });
    await assertReads('qaa', 'qab');
});

test('one notice reaches each device, and each inbox, in its reader’s language', async () => {
    const { admin, hire } = await hub.company();
    const codes = ['en', 'qaa', 'qab'];
    const people = [];
    for (const language of codes) people.push(await hire({ language }));
    const devices = await Promise.all(people.map((person) => hub.listen(person)));
    await admin.post('/posts', { isAnnouncement: true, requiresAck: true, text: 'Fire drill' });
    const titles = [];
    for (const [at, person] of people.entries()) {
        const { title } = (await devices[at].next('notification.created')).data;
        assert.equal((await person.get('/notifications')).items[0].title, title);
        titles.push(title);
        devices[at].close();
    }
    assert.equal(new Set(titles).size, codes.length, titles.join());
});
