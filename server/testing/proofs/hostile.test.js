import assert from 'node:assert/strict';
import { readFile, readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { ZipFile } from 'yazl';
import { MEGABYTE } from '../../../rules/files.js';
import { makePdf } from '../../demo/pdf.js';
import { newInstallation, startHub } from '../hub.js';
import { spawnHub } from '../process.js';
import { eventually, remoteClient } from '../remote.js';

const MOST_MS = 10_000;
const MOST_MEGABYTES = 500;

const { flags, remove } = await newInstallation();
const founding = await startHub(flags);
const { token } = (await founding.company()).admin;
await founding.close();
const server = await spawnHub({ ...flags, logLevel: 'error' });
after(() => server.stop().then(remove));
const admin = remoteClient(server, token);
const scratchFiles = () => readdir(join(flags.data, 'scratch'));

const send = (path, type, body) =>
    fetch(server.url + path, {
        method: 'POST',
        headers: { authorization: `Bearer ${token()}`, 'content-type': type },
        body,
    }).then(async (reply) => Promise.reject({ status: reply.status, ...(await reply.json()) }));

/** A PNG of a few bytes whose header claims a size. */
async function pngClaiming(side) {
    const png = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
        .png()
        .toBuffer();
    [16, 20].forEach((at) => png.writeUInt32BE(side, at));
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    return png;
}

/** A small ZIP whose last entry inflates to 600 MB. */
function inflating(name, before = {}) {
    const zip = new ZipFile();
    for (const [entry, text] of Object.entries(before)) zip.addBuffer(Buffer.from(text), entry);
    zip.addReadStream(Readable.from(Array(600).fill(Buffer.alloc(MEGABYTE, ' '))), name, {
        compressionLevel: 1,
    });
    zip.end();
    return buffer(zip.outputStream);
}

const XLSX_TYPES = {
    '[Content_Types].xml':
        '<Types><Override PartName="/xl/workbook.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.sheet.main+xml"/></Types>',
};
const [pdf, zipBomb, sheetBomb] = await Promise.all([
    makePdf(['Contract']),
    inflating('900001_2026_01.pdf'),
    inflating('xl/workbook.xml', XLSX_TYPES),
]);
const imported = async (name, bytes) => (await admin.upload('import', name, bytes)).id;

const REFUSED = {
    'a body of 2 MB': [413, () => admin.post('/posts', { text: 'a'.repeat(2 * MEGABYTE) })],
    'JSON nested 400,000 deep': [
        400,
        () => send('/posts', 'application/json', `{"text":${'['.repeat(4e5)}${']'.repeat(4e5)}}`),
    ],
    'JSON that sets a prototype': [
        400,
        () => send('/posts', 'application/json', '{"text":"a","__proto__":{"pinned":true}}'),
    ],
    'JSON cut short': [400, () => send('/posts', 'application/json', '{"text":')],
    'a list of 400,000 wrong ids': [
        400,
        () => admin.post('/posts', { text: 'a', fileIds: Array(4e5).fill(0) }),
    ],
    'a body of another type': [415, () => send('/posts', 'application/xml', '<post/>')],
    'a form with no boundary': [400, () => send('/files', 'multipart/form-data', 'purpose=media')],
    'an upload of 26 MB as an attachment': [
        413,
        () => admin.upload('attachment', 'a.txt', Buffer.alloc(26 * MEGABYTE, 'a')),
    ],
    'an image of 3,600 megapixels': [
        413,
        async () => admin.upload('media', 'a.png', await pngClaiming(60_000)),
    ],
    'an image that lacks its pixels': [
        400,
        async () => admin.upload('media', 'a.png', await pngClaiming(9000)),
    ],
    'a PDF cut short': [400, () => admin.upload('document', 'a.pdf', pdf.subarray(0, pdf.length / 2))],
    'a drawing with a script': [
        415,
        () => admin.upload('media', 'a.svg', '<svg xmlns="http://www.w3.org/2000/svg" onload="1"/>'),
    ],
    'a sheet that inflates to 600 MB': [
        413,
        async () => admin.post('/people/import', { fileId: await imported('a.xlsx', sheetBomb) }),
    ],
};

for (const [input, [status, attempt]] of Object.entries(REFUSED))
    test(`${input} is refused quickly`, { timeout: MOST_MS }, () =>
        assert.rejects(attempt, { status, message: /\w/ }),
    );

test('a ZIP entry that inflates to 600 MB is set aside unread', { timeout: MOST_MS }, async () => {
    const { unmatched } = await admin.post('/payslip-batches', {
        fileIds: [await imported('a.zip', zipBomb)],
    });
    assert.match(unmatched[0].reason, /larger than the limit/);
});

test('an abandoned upload leaves nothing behind', async () => {
    const headers = { authorization: `Bearer ${token()}`, 'content-type': 'multipart/form-data; boundary=b' };
    const upload = request(`${server.url}/files`, { method: 'POST', headers }).on('error', () => {});
    const part = (naming) => `--b\r\ncontent-disposition: form-data; ${naming}\r\n\r\n`;
    upload.write(
        `${part('name="purpose"')}attachment\r\n${part('name="file"; filename="a.txt"')}${'a'.repeat(5 * MEGABYTE)}`,
    );
    await eventually(async () => assert.equal((await scratchFiles()).length, 1));
    upload.destroy();
    await eventually(async () => assert.deepEqual(await scratchFiles(), []));
});

test(
    `through all that, the server's memory stayed under ${MOST_MEGABYTES} MB`,
    { skip: process.platform !== 'linux' },
    async (t) => {
        await admin.get('/health');
        const peak =
            /VmHWM:\s+(\d+)/.exec(await readFile(`/proc/${server.child.pid}/status`, 'utf8'))[1] / 1024;
        t.diagnostic(`Peak: ${Math.round(peak)} MB`);
        assert.ok(peak < MOST_MEGABYTES);
    },
);
