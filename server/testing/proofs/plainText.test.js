import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import Papa from 'papaparse';
import yauzl from 'yauzl';
import { makePdf } from '../../demo/pdf.js';
import { openMailbox } from '../mailbox.js';
import { suiteHub } from '../suite.js';

const NASTY = '=1+1,"<b>x</b>" ../..\\a\r\nBcc: spy@example.com';
const ON_ONE_LINE = NASTY.replace('\r\n', ' ');

const mailbox = await openMailbox();
after(mailbox.close);
const hub = await suiteHub({ smtpUrl: mailbox.url });
const { admin, invite, department } = await hub.company({ name: NASTY });
const person = await invite({ fullName: NASTY, departmentId: (await department(NASTY)).id });
const file = await admin.upload('document', `${NASTY}.pdf`, await makePdf(['Contract']));
const fields = {
    fileId: file.id,
    title: NASTY,
    category: 'contract',
    employeeId: person.id,
    requiresAck: true,
};
const document = await admin.post('/documents', fields);
const follow = async (url) => fetch((await admin.get(url)).url);

test('in exported tables, a name is one cell and never a formula', async () => {
    for (const url of ['/invite-codes', `/documents/${document.id}/reach/export`]) {
        const { data: rows } = Papa.parse(await (await follow(url)).text(), { skipEmptyLines: true });
        assert.deepEqual([rows.length, rows[1].length], [2, rows[0].length]);
        assert.ok(rows[1].includes(`'${ON_ONE_LINE}`), url);
        assert.deepEqual(
            rows[1].filter((cell) => /^[=+@-]/.test(cell)),
            [],
        );
    }
});

test('in headers and ZIP entries, a name stays one plain file name', async () => {
    const archive = `/document-archives?employeeId=${person.id}`;
    for (const url of [`/files/${file.id}/link`, archive, `/documents/${document.id}/reach/export`]) {
        const { headers, body } = await follow(url);
        await buffer(body);
        assert.equal(headers.get('bcc'), null);
        assert.match(
            headers.get('content-disposition'),
            /^\w+; filename="?[^"/\\<>]+"?(; filename\*=[^;]+)?$/,
        );
    }
    const zip = await promisify(yauzl.fromBuffer)(await buffer((await follow(archive)).body));
    const { fileName } = await new Promise((resolve, reject) => zip.on('entry', resolve).on('error', reject));
    assert.match(fileName.split('/').at(-1), /^=1\+1.*spy@example\.com.*\.pdf$/);
});

test('in e-mail, names and titles add no header and no recipient', async () => {
    await hub.settle();
    assert.deepEqual([...new Set(mailbox.messages.map(({ to }) => to))], [person.email]);
    assert.ok(mailbox.messages.some(({ subject }) => subject.includes(ON_ONE_LINE)));
});
