import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { DAY, HOUR } from '../../../../rules/days.js';
import { joinWith } from '../../../demo/client.js';
import { readPdfTextAt } from '../../../platform/pdf/index.js';
import { makePhoto } from '../../../testing/media.js';
import { pseudoLocales } from '../../../testing/pseudoLanguages.js';
import { scanQr } from '../../../testing/qr.js';
import { suiteHub } from '../../../testing/suite.js';

const hub = await suiteHub({ locales: pseudoLocales() });

async function makeLetters(admin, choice) {
    await admin.post('/welcome-letters', choice);
    await hub.settle();
    return (await admin.get('/welcome-letters')).run;
}

/** The text of each page, and what the QR codes on some of them say. */
const read = (admin, { fileId }, scanned = []) =>
    hub.ctx.scratch.use(async (newPath) => {
        const [path, { url }] = [newPath(), await admin.get(`/files/${fileId}/link`)];
        await writeFile(path, Buffer.from(await (await fetch(url)).arrayBuffer()));
        const links = [];
        for (const index of scanned) links.push(await scanQr(path, index));
        return { links, pages: (await readPdfTextAt(hub.ctx, path)).pages };
    });

test('a page a person, by site and department, in their language, with a code that works for its full time', async () => {
    const { admin, invite, hire, site, department } = await hub.company({ name: 'Quill Works' });
    const logo = await admin.upload('photo', 'logo.jpg', await makePhoto({ width: 90, height: 30 }));
    await admin.patch('/company', { logoFileId: logo.id });
    const [york, leeds, paint] = [await site('York'), await site('Leeds'), await department('Paint')];
    await invite({ fullName: 'Ada Quill', siteId: york.id, email: null });
    await hub.travel(15 * DAY);
    const zoe = await invite({ fullName: 'Zoë Łuk', siteId: leeds.id, departmentId: paint.id });
    await invite({ fullName: '王小明 '.repeat(30), siteId: leeds.id, language: 'qaa' });
    await hire({ fullName: 'Has Joined', siteId: york.id });
    await hub.travel(13 * DAY);

    const run = await makeLetters(admin);
    assert.deepEqual([run.state, run.done, run.total], ['ready', 3, 3]);
    const { pages, links } = await read(admin, run, [0, 2]);
    assert.equal(pages.length, 3);
    assert.match(pages[0], /^Quill Works\nZoë Łuk\n.*\nLeeds · Paint\n[^]*2\. Choose a password/);
    assert.ok(pages[0].replace('-', '').includes(zoe.inviteCode));
    assert.ok(pages[1].includes('王小明') && !pages[1].includes('password'));

    await hub.travel(13 * DAY);
    const joined = await Promise.all(
        links.map((link) => joinWith(hub.app, new URL(link).searchParams.get('code'))),
    );
    assert.deepEqual(
        joined.map(({ fullName }) => fullName),
        ['Zoë Łuk', 'Ada Quill'],
    );
    const { sites, ...all } = await admin.get('/joining');
    assert.deepEqual(
        [all.joined, all.total, sites.map(({ name, joined: count, total }) => `${name} ${count}/${total}`)],
        [4, 5, ['Leeds 1/2', 'York 2/2', 'null 1/1']],
    );
});

test('someone who has joined gets a way to sign in, and no code', async () => {
    const { admin, hire, site } = await hub.company();
    const siteId = (await site('York')).id;
    const person = await hire({ siteId });
    await assert.rejects(admin.post('/welcome-letters'), { status: 400, message: /no one/ });
    const { links } = await read(admin, await makeLetters(admin, { onlyNotJoined: false, siteId }), [0]);
    assert.deepEqual(links, [`${hub.url}/app/sign-in`]);
    assert.deepEqual(
        await hub.ctx.db.selectFrom('invites').selectAll().where('employeeId', '=', person.id).execute(),
        [],
    );
});

test('the file is its maker’s alone, is audited, and goes after an hour or with the next', async () => {
    const { admin, invite, hire } = await hub.company();
    const [other] = [await hire({ role: 'admin' }), await invite(), await invite({ email: null })];
    const linkTo = (person, { fileId }) => person.get(`/files/${fileId}/link`);
    const first = await makeLetters(admin, { onlyWithoutEmail: true });
    await assert.rejects(linkTo(other, first), { status: 404 });
    await linkTo(admin, first);
    assert.deepEqual(
        (await admin.get('/audit?topic=exports')).items.map(({ summary }) => summary),
        ['Downloaded 1 welcome letter', 'Made 1 welcome letter'],
    );
    await admin.post('/welcome-letters');
    const last = await makeLetters(admin);
    const stored = hub.ctx.db.selectFrom('files').select('id').where('uploaderId', '=', admin.id);
    assert.deepEqual(await stored.execute(), [{ id: last.fileId }]);
    await hub.travel(HOUR);
    await hub.settle();
    assert.deepEqual([await stored.execute(), await admin.get('/welcome-letters')], [[], { run: null }]);
});
