import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../../rules/days.js';
import { MAX_UPLOAD_BYTES, MEGABYTE, MOST_FILES_A_CALL } from '../../../rules/files.js';
import { makePdf } from '../../demo/pdf.js';
import { unavailable } from '../../platform/http/errorReplies.js';
import { suiteHub } from '../../testing/suite.js';
import { readableFile } from './access.js';

const hub = await suiteHub();
const { admin, hire, grant } = await hub.company();
const pdf = await makePdf(['Contract']);
const linkTo = async (file) => (await admin.get(`/files/${file.id}/link`)).url;

async function storedCount() {
    const stored = await readdir(join(hub.ctx.settings.data, 'files'), {
        recursive: true,
        withFileTypes: true,
    });
    return stored.filter((entry) => entry.isFile()).length;
}

test('a link gives the same bytes with no token, answers Range, and lasts five minutes', async () => {
    const url = await linkTo(await admin.upload('document', 'Férias "2027"/契約.pdf', pdf));
    const whole = await fetch(url);
    assert.deepEqual(Buffer.from(await whole.arrayBuffer()), pdf);
    assert.equal(whole.headers.get('cache-control'), 'no-store');
    assert.match(
        decodeURIComponent(whole.headers.get('content-disposition').split("''")[1]),
        /^Férias 2027 契約\.pdf$/,
    );
    const part = await fetch(url, { headers: { range: 'bytes=0-1' } });
    assert.deepEqual([part.status, await part.text()], [206, '%P']);
    assert.equal((await fetch(url, { headers: { range: 'bytes=999999-' } })).status, 416);
    await hub.travel(5 * MINUTE);
    assert.equal((await fetch(url)).status, 403);
});

test('a link is bound to its file, and an unclaimed upload to its uploader', async () => {
    const [one, other] = [
        await admin.upload('document', 'a.pdf', pdf),
        await admin.upload('document', 'b.pdf', pdf),
    ];
    assert.equal((await fetch((await linkTo(one)).replace(one.id, other.id))).status, 404);
    await assert.rejects((await hire({ role: 'hr' })).get(`/files/${one.id}/link`), { status: 404 });
});

test('the type is judged by the bytes', async () => {
    await assert.rejects(admin.upload('document', 'page.pdf', '<html><script>1</script>'), { status: 415 });
    await assert.rejects(admin.upload('document', 'empty.pdf', ''), { status: 400 });
    const offset = await admin.upload('document', 'scan.txt', Buffer.concat([Buffer.alloc(656, ' '), pdf]));
    assert.equal(offset.mime, 'application/pdf');
    await assert.rejects((await hire()).upload('document', 'a.pdf', pdf), { status: 403 });
});

test('an oversize upload is refused and leaves nothing behind', async () => {
    await assert.rejects(
        admin.upload('attachment', 'big.txt', Buffer.alloc(MAX_UPLOAD_BYTES.attachment + 1, 'a')),
        { status: 413 },
    );
    assert.deepEqual(await readdir(join(hub.ctx.settings.data, 'scratch')), []);
});

test('an upload can be repeated, and is swept if nothing claims it', async () => {
    const id = randomUUID();
    assert.deepEqual(
        await admin.upload('document', 'a.pdf', pdf, id),
        await admin.upload('document', 'a.pdf', pdf, id),
    );
    await assert.rejects(admin.upload('document', 'a.pdf', await makePdf(['Other']), id), { status: 409 });
    await hub.travel(8 * DAY);
    await assert.rejects(linkTo({ id }), { status: 404 });
    assert.equal(await storedCount(), 0);
});

test('uploads in a run keep their bytes, and bytes that no row names go within a day, however long the pause', async (t) => {
    const before = await storedCount();
    const ids = Array.from({ length: 70 }, () => randomUUID());
    await Promise.all(ids.map((id) => admin.upload('document', 'a.pdf', pdf, id)));
    await hub.travel(2 * DAY);
    await admin.upload('document', 'a.pdf', pdf, ids[0]);
    assert.equal(await storedCount(), before + 70);
    const { put } = hub.ctx.store;
    const crash = (...files) => put(...files).then(() => Promise.reject(unavailable()));
    t.mock.method(hub.ctx.store, 'put', crash, { times: 1 });
    await assert.rejects(admin.upload('document', 'a.pdf', pdf), { status: 503 });
    assert.equal(await storedCount(), before + 71);
    await hub.travel(DAY);
    assert.equal(await storedCount(), before + 70);
    for (const id of ids) assert.equal((await fetch(await linkTo({ id }))).status, 200);
});

test('a PDF that is cut short is refused, and a whole one with padding is not', async () => {
    await assert.rejects(admin.upload('document', 'cut.pdf', pdf.subarray(0, 200)), {
        status: 400,
        message: /cut short/,
    });
    const padded = Buffer.concat([pdf, Buffer.alloc(20_000)]);
    assert.equal((await admin.upload('document', 'padded.pdf', padded)).size, padded.length);
});

test('an upload that is not a form with a purpose and a file is told what it lacks', async () => {
    const form = new FormData();
    form.append('purpose', 'document');
    await assert.rejects(admin.post('/files', form), { status: 400, message: 'The upload has no file.' });
    await assert.rejects(admin.post('/files', {}), { status: 415 });
    await assert.rejects(admin.upload('other', 'a.pdf', pdf), { status: 400, message: /purpose/ });
});

function formOf(files) {
    const form = new FormData();
    for (const { bytes, ...fields } of files) {
        Object.entries({ purpose: 'document', ...fields }).forEach((field) => form.append(...field));
        form.append('file', new Blob([bytes]), 'upload.pdf');
    }
    return form;
}

test('files of any size that share a call keep their own names and bytes, and a bad one stops no other', async () => {
    const padded = (size) => Buffer.concat([pdf, Buffer.alloc(size - pdf.length)]);
    const good = [pdf.length, MEGABYTE - 1, MEGABYTE, MEGABYTE + 1, 3 * MEGABYTE].map((size) => ({
        id: randomUUID(),
        name: `${size}.pdf`,
        bytes: padded(size),
    }));
    const form = formOf([{ bytes: 'Notes', name: 'notes.pdf' }, ...good, { bytes: '' }]);
    const { items } = await admin.post('/files/many', form);
    assert.deepEqual(
        items.map(({ file, message }) => message ?? file.name),
        ['This file is not a PDF.', ...good.map(({ name }) => name), 'This file is empty.'],
    );
    assert.deepEqual((await admin.post('/files/many', form)).items, items);
    await hub.travel(2 * DAY);
    for (const file of good)
        assert.ok(file.bytes.equals(Buffer.from(await (await fetch(await linkTo(file))).arrayBuffer())));
    assert.deepEqual(await readdir(join(hub.ctx.settings.data, 'scratch')), []);
});

test('a shared call that is empty, too long or cut short saves nothing', async () => {
    const before = await storedCount();
    const several = (count) => formOf(Array(count).fill({ bytes: pdf }));
    await assert.rejects(admin.post('/files/many', several(MOST_FILES_A_CALL + 9)), {
        status: 413,
        message: /at most 25 files/,
    });
    const fieldsAlone = several(1);
    fieldsAlone.delete('file');
    await assert.rejects(admin.post('/files/many', fieldsAlone), { status: 400, message: /no file/ });

    const whole = new Response(several(3));
    const body = Buffer.from(await whole.arrayBuffer());
    for (let length = body.length - 60; length > 0; length -= 97) {
        const reply = await admin.send(
            'POST',
            '/files/many',
            body.subarray(0, length),
            Object.fromEntries(whole.headers),
        );
        assert.equal(reply.status, 400, `cut at ${length}`);
    }
    assert.equal(await storedCount(), before);
});

test('each person has a quota for a day and in all, which refused bytes do not get past', async () => {
    const [person, colleague] = [await hire(), await hire()];
    const upload = (who) => who.upload('attachment', 'a.txt', 'words');
    const { id } = await upload(person);
    const weigh = (megabytes) =>
        hub.ctx.transaction(({ db }) =>
            db
                .updateTable('files')
                .set({ quotaBytes: megabytes * MEGABYTE })
                .where('id', '=', id)
                .execute(),
        );
    await weigh(500);
    const before = await storedCount();
    await assert.rejects(upload(person), {
        status: 413,
        code: 'quota_reached',
        message: /500 MB in 24 hours/,
    });
    assert.equal(await storedCount(), before);
    await upload(colleague);
    await hub.travel(DAY + MINUTE);
    await upload(person);
    await weigh(5000);
    await assert.rejects(upload(person), { code: 'quota_reached', message: /5,000 MB/ });
});

test('PDFs and imports need a right that uses them', async () => {
    const statuses = {};
    for (const permission of ['announce', 'documents', 'payslips', 'requests']) {
        const holder = await hire();
        await grant(holder, { permission });
        const uploads = [holder.upload('document', 'a.pdf', pdf), holder.upload('import', 'a.csv', 'a,b')];
        statuses[permission] = (await Promise.allSettled(uploads)).map(({ reason }) => reason?.status ?? 201);
    }
    assert.deepEqual(statuses, {
        announce: [201, 403],
        documents: [201, 201],
        payslips: [201, 201],
        requests: [403, 403],
    });
});

test("a kiosk reads no one's files but their photo", async () => {
    const { id } = await admin.upload('document', 'rules.pdf', pdf);
    await admin.post('/documents', { fileId: id, title: 'Rules', category: 'other', employeeId: admin.id });
    const { companyId } = await admin.get('/me');
    assert.equal(await readableFile(hub.ctx, { id: admin.id, companyId, role: 'kiosk' }, id), undefined);
});
