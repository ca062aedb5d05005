import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { PDFDocument } from '@cantoo/pdf-lib';
import { DAY, HOUR, dayIn, shiftDay } from '../../../rules/days.js';
import { makePdf } from '../../demo/pdf.js';
import { EVERYONE, bytesAt, handOut, lockPdf, pagesIn } from '../../testing/documents.js';
import { makePhoto } from '../../testing/media.js';
import { suiteHub } from '../../testing/suite.js';

const hub = await suiteHub();
const inDays = (count) => shiftDay(dayIn('UTC', hub.ctx.now()), count);
const licence = await makePdf(['Licence']);

const ask = (hr, fields) =>
    hr.post('/document-requests', { title: 'Licence', category: 'certificate', ...fields });
const attach = async (person, bytes) => (await person.upload('attachment', 'page', bytes)).id;
async function send(person, request, { pages = [licence], ...fields } = {}) {
    const fileIds = await Promise.all(pages.map((bytes) => attach(person, bytes)));
    return person.post(`/document-requests/${request.id}/submissions`, { fileIds, ...fields });
}
const accept = (hr, { id }, body = {}) => hr.post(`/document-submissions/${id}/accept`, body);
const fileOf = async (viewer, fileId) => bytesAt((await viewer.get(`/files/${fileId}/link`)).url);
const askedOf = async (person) => (await person.get('/me/document-requests')).items;
const tableOf = async (hr, query = '') =>
    (await hr.get(`/required-documents?${query}`)).items.map(
        ({ employee, standing }) => `${employee.fullName} ${standing}`,
    );
async function noticesOf(person) {
    await hub.settle();
    return (await person.get('/notifications')).items.map(({ title }) => title);
}

test('photos and PDFs become one upright PDF, once, and what cannot be read is refused with the cause', async () => {
    const { admin, hire } = await hub.company({ timeZone: 'UTC' });
    const ana = await hire();
    const request = await ask(admin, { employeeId: ana.id });
    const pages = [await makePhoto({ orientation: 6 }), await makePhoto(), await lockPdf(licence, '')];
    const body = { id: randomUUID(), fileIds: await Promise.all(pages.map((page) => attach(ana, page))) };
    const url = `/document-requests/${request.id}/submissions`;
    const sent = await ana.post(url, body);
    assert.equal((await ana.post(url, body)).fileId, sent.fileId);
    const bytes = await fileOf(admin, sent.fileId);
    const isTall = (await PDFDocument.load(bytes)).getPages().map((one) => one.getHeight() > one.getWidth());
    assert.deepEqual(isTall, [true, false, true]);
    assert.match((await pagesIn(hub.ctx, bytes))[2], /Licence/);
    await assert.rejects(fileOf(ana, body.fileIds[0]), { status: 404 });

    const refusals = [
        [{ pages: [await lockPdf(licence, 'secret')] }, /needs a password/],
        [{ pages: ['%PDF-1.7 nothing %%EOF'] }, /damaged/],
        [{ pages: ['Words'] }, /not a PDF or a photo/],
        [{ pages: [] }, /Choose a PDF/],
        [{ expiresOn: inDays(-1) }, /has passed/],
    ];
    for (const [fields, message] of refusals) await assert.rejects(send(ana, request, fields), { message });

    const second = await send(ana, request);
    assert.deepEqual(await fileOf(admin, second.fileId), Buffer.from(licence));
    await assert.rejects(fileOf(admin, sent.fileId), { status: 404 });
    await assert.rejects(accept(admin, sent), { status: 409 });
    assert.deepEqual(await noticesOf(admin), ['A document to check']);
});

test('returned, accepted, renewed by itself, and recalled', async () => {
    const { admin, hire } = await hub.company({ timeZone: 'UTC' });
    const ana = await hire({ fullName: 'Ana' });
    const request = await ask(admin, { employeeId: ana.id, needsExpiry: true, dueDay: inDays(5) });
    const state = async () => {
        const [{ standing, dueDay, reason }] = await askedOf(ana);
        return [standing, dueDay, reason];
    };
    await assert.rejects(send(ana, request), { message: /date on which it expires/ });
    const blurred = await send(ana, request, { expiresOn: inDays(90) });
    assert.equal((await admin.get('/console')).documentsToCheck, 1);
    await assert.rejects(admin.delete(`/document-requests/${request.id}`), { status: 409 });
    await admin.post(`/document-submissions/${blurred.id}/return`, { reason: 'Blurred' });
    assert.deepEqual(await state(), ['missing', inDays(5), 'Blurred']);
    await assert.rejects(fileOf(admin, blurred.fileId), { status: 404 });

    const expiresOn = inDays(32);
    const { documentId } = await accept(admin, await send(ana, request, { expiresOn: inDays(90) }), {
        expiresOn,
    });
    assert.deepEqual(await state(), ['valid', null, null]);
    const renewals = async () => (await noticesOf(ana)).filter((title) => /renewed/.test(title)).length;
    await hub.travel(HOUR);
    assert.equal(await renewals(), 0);
    await hub.travel(2 * DAY);
    assert.deepEqual([await state(), await renewals()], [['expiring', expiresOn, null], 1]);
    await hub.travel(31 * DAY);
    assert.deepEqual([await tableOf(admin, 'standing=expired'), await renewals()], [['Ana expired'], 1]);

    await accept(admin, await send(ana, request, { expiresOn: inDays(365) }));
    const { items } = await ana.get('/documents');
    assert.deepEqual(
        items.map((one) => [one.id, one.category, one.version, one.expiresOn]),
        [[documentId, 'certificate', 2, inDays(365)]],
    );
    await admin.post(`/documents/${documentId}/recall`);
    assert.deepEqual(await tableOf(admin), ['Ana missing']);
    await accept(admin, await send(ana, request, { expiresOn: inDays(365) }));
    await admin.delete(`/document-requests/${request.id}`);
    assert.deepEqual([await askedOf(ana), (await ana.get('/documents')).items.length], [[], 1]);
});

test("the table follows membership, and a site's holder has their own people alone", async () => {
    const company = await hub.company();
    const { admin, hire } = company;
    const [north, south] = [await company.site('North'), await company.site('South')];
    const { id: departmentId } = await company.department('Yard');
    const ana = await hire({ fullName: 'Ana', siteId: north.id, departmentId });
    const bo = await hire({ fullName: '=Bo', siteId: south.id, departmentId });
    const cy = await hire({ fullName: 'Cy', siteId: north.id });
    await company.grant(cy, { permission: 'documents', siteIds: [north.id] });
    const request = await ask(admin, { audience: { deptIds: [departmentId] } });
    const [anas, bos] = [await send(ana, request), await send(bo, request)];
    await assert.rejects(send(cy, request), { status: 403 });
    await assert.rejects(ask(cy, EVERYONE), { status: 403 });
    await assert.rejects(cy.delete(`/document-requests/${request.id}`), { status: 403 });
    await assert.rejects(accept(cy, bos), { status: 404 });
    await assert.rejects(fileOf(cy, bos.fileId), { status: 404 });
    await accept(cy, anas);

    await admin.patch(`/people/${cy.id}`, { departmentId });
    await admin.patch(`/people/${bo.id}`, { departmentId: null });
    await admin.patch(`/people/${ana.id}`, { siteId: south.id });
    assert.ok((await noticesOf(cy)).includes('HR asks you for a document'));
    assert.equal((await noticesOf(ana)).filter((title) => /asks/.test(title)).length, 1);
    assert.deepEqual(await tableOf(cy), ['Cy missing']);
    assert.deepEqual(await tableOf(admin, `siteId=${south.id}&sort=number`), ['Ana valid', '=Bo waiting']);
    const { counts } = await admin.get(`/required-documents?requestId=${request.id}`);
    assert.deepEqual(counts, { valid: 1, expiring: 0, expired: 0, waiting: 1, missing: 1 });
    for (const sort of ['name', '-department', 'site', 'document', 'expires']) {
        const { nextCursor } = await admin.get(`/required-documents?sort=${sort}&limit=2`);
        assert.equal((await tableOf(admin, `sort=${sort}&cursor=${nextCursor}`)).length, 1, sort);
    }
    const csvOf = async (hr) => String(await bytesAt((await hr.get('/required-documents/export')).url));
    assert.match(await csvOf(admin), /"'=Bo",,"South","Licence","Waiting"/);
    assert.doesNotMatch(await csvOf(cy), /Ana|Bo/);

    await assert.rejects(accept(cy, await send(cy, request)), { status: 403 });
    await admin.post(`/people/${ana.id}/deactivate`);
    await assert.rejects(ask(admin, { employeeId: ana.id }), { status: 409 });
    assert.deepEqual(await tableOf(admin, 'q=ana'), []);
    const alone = await accept(admin, await send(admin, await ask(admin, { employeeId: admin.id })));
    assert.equal(alone.status, 'accepted');
});

test("an attachment is saved to the file, and a document answers a request under the document's own rule", async () => {
    const company = await hub.company();
    const { admin, hire } = company;
    const [ana, bo, clerk] = [await hire(), await hire(), await hire()];
    await company.grant(clerk, { permission: 'requests' });
    const fileId = await attach(ana, await makePhoto());
    const fields = { type: 'document', title: 'Letter', description: 'Please', fileIds: [fileId] };
    const url = `/requests/${(await ana.post('/requests', fields)).id}`;
    const filing = { id: randomUUID(), fileId, title: 'Address', category: 'other' };
    const filed = await admin.post(`${url}/filings`, filing);
    assert.equal((await admin.post(`${url}/filings`, filing)).fileId, filed.fileId);
    assert.equal((await PDFDocument.load(await fileOf(ana, filed.fileId))).getPageCount(), 1);
    await fileOf(clerk, fileId);

    const others = await handOut(admin, { employeeId: bo.id });
    const stolen = { ...filing, id: randomUUID(), fileId: others.fileId };
    await assert.rejects(admin.post(`${url}/filings`, stolen), { status: 404 });
    await assert.rejects(admin.post(`${url}/answers`, { documentId: others.id }), { status: 400 });
    await admin.post(`${url}/answers`, { documentId: filed.id });
    const [answer] = (await ana.get(url)).timeline.at(-1).files;
    assert.deepEqual([answer.name, answer.fileId], ['Address.pdf', filed.fileId]);
    await assert.rejects(fileOf(clerk, answer.fileId), { status: 404 });
});
