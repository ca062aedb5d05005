import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../../rules/days.js';
import { makePdf } from '../../demo/pdf.js';
import { bytesAt, EVERYONE, handOut, unzip } from '../../testing/documents.js';
import { suiteHub } from '../../testing/suite.js';

const hub = await suiteHub();

const archiveOf = (viewer, { id }) => viewer.get(`/document-archives?employeeId=${id}`);

test("a leaver's ZIP holds their own documents and payslips byte for byte, and counts as an access", async () => {
    const { admin, hire } = await hub.company();
    const ines = await hire({ fullName: 'Inês Reis', employeeNumber: '000123' });
    const [first, second, payslip] = await Promise.all(['One', 'Two', 'Pay'].map((text) => makePdf([text])));
    const { id } = await handOut(admin, { title: '契約/2025', bytes: first, employeeId: ines.id });
    await handOut(admin, { title: '契約:2025', bytes: second, employeeId: ines.id });
    await handOut(admin, EVERYONE);
    await handOut(admin, { employeeId: admin.id });
    const slip = await admin.upload('document', '000123_2025_04.pdf', payslip);
    await admin.post('/payslip-batches', { fileIds: [slip.id] });
    await admin.post(`/people/${ines.id}/deactivate`);

    const { url, name } = await archiveOf(admin, ines);
    assert.equal(name, 'Inês Reis - documents and payslips.zip');
    const files = await unzip(await bytesAt(url));
    assert.deepEqual(Object.values(files), [first, second, payslip]);
    assert.match(
        Object.keys(files).join(),
        /^Contracts\/契約 2025.pdf,Contracts\/契約 2025 \(2\).pdf,Payslips\/.*2025/,
    );
    const { items } = await admin.get(`/documents/${id}/opens`);
    assert.deepEqual(
        items.map(({ opener, via }) => [opener.id, via]),
        [[admin.id, 'archive']],
    );
});

test("a ZIP's link is for one person's files, lasts five minutes, and is checked again when used", async () => {
    const { admin, hire } = await hub.company();
    const [ana, rui, hr] = [await hire(), await hire(), await hire({ role: 'hr' })];
    await assert.rejects(ana.get('/document-archives'), { status: 404, message: /no files/ });
    const wrong = await handOut(admin, { title: 'Wrong', employeeId: ana.id });
    await handOut(admin, { title: 'Right', employeeId: ana.id });
    await handOut(admin, { employeeId: rui.id });
    for (const other of [rui, (await hub.company()).admin])
        await assert.rejects(archiveOf(other, ana), { status: 404 });

    const [own, demoted] = [await ana.get('/document-archives'), await archiveOf(hr, ana)];
    assert.equal((await fetch(demoted.url.replace(ana.id, rui.id))).status, 404);
    await admin.patch(`/people/${hr.id}`, { role: 'employee' });
    assert.equal((await fetch(demoted.url)).status, 404);
    await admin.post(`/documents/${wrong.id}/recall`);
    assert.deepEqual(Object.keys(await unzip(await bytesAt(own.url))), ['Contracts/Right.pdf']);
    await hub.travel(5 * MINUTE);
    assert.equal((await (await fetch(own.url)).json()).code, 'link_expired');
});
