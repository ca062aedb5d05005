import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shiftDay } from '../rules/days.js';
import { makePdf } from '../server/demo/pdf.js';
import { EVERYONE, handOut, lockPdf, unzip, uploadPdf } from '../server/testing/documents.js';
import { download, openDocument, openDocumentList, pdfFile } from './flows/documents.js';
import { DESK } from './support/browser.js';
import { browserSuite } from './support/suite.js';

const { hub, visit } = await browserSuite();

test('a policy goes to a department, is confirmed, replaced, confirmed again and recalled', async () => {
    const { admin, hire, department } = await hub.company();
    const sales = await department('Sales');
    const [hr, ana] = await Promise.all([
        visit(admin, { viewport: DESK }),
        visit(await hire({ fullName: 'Ana Reis', departmentId: sales.id })),
    ]);
    await openDocumentList(ana);
    await ana.sees('No documents yet');

    await hr.go('console/documents');
    await hr.press('Upload a document');
    await hr.press('Send document');
    for (const fault of ['Choose a PDF.', 'Choose a category.', 'Choose who receives it.'])
        await hr.sees(fault);
    await hr.attach('Choose a PDF', pdfFile('notes.pdf', Buffer.from('Not a PDF')));
    await hr.fill({ Title: 'Travel rules' });
    for (const choice of ['Policy', 'Several people', 'Chosen people', 'Ask for confirmation'])
        await hr.choose(choice);
    await hr.press(/^Departments/);
    await hr.choose(/^Sales/);
    await hr.press('Send document');
    await hr.sees('This file is not a PDF.');
    await hr.press('Remove notes.pdf');
    await hr.attach('Choose a PDF', pdfFile('rules.pdf', await makePdf(['Take the train'])));
    await hr.press('Send document');

    await ana.press(/^Travel rules.*Please confirm/);
    await ana.sees('Take the train');
    await ana.press('I have read this');
    await ana.sees('You confirmed this on');
    await hr.role('row', /Travel rules/).click();
    await hr.sees('1 of 1 seen · 1 confirmed');

    await hr.press('Upload a new version');
    await hr.sees('This replaces version 1');
    await hr.page.evaluate(
        (bytes) => {
            const dataTransfer = new DataTransfer();
            dataTransfer.items.add(new File([Uint8Array.from(bytes)], 'rules.pdf'));
            window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
        },
        [...(await makePdf(['Flights are fine']))],
    );
    await hr.fill({ 'What changed': 'You may fly' });
    await hr.page.route('**/files', (route) => route.abort(), { times: 4 });
    await hr.press('Send new version');
    await hr.press('Tap to retry');
    await ana.sees('Flights are fine');
    await ana.seesNo('Take the train');
    await ana.sees('New in version 2: You may fly');
    await ana.press('I have read this');
    await hr.sees('1 of 1 seen · 1 confirmed');

    await hr.press(/^Recall/);
    await hr.sees('Recall this document?');
    await hr.press('Recall');
    await hr.sees('Who had opened it');
    await hr.sees('Ana Reis');
    await ana.sees('No longer available');
    await ana.press('Back');
    await ana.sees('No documents yet');
});

test('an employee finds a document, sees who opened it, reads it offline and asks HR about it', async () => {
    const { admin, hire } = await hub.company();
    const person = await hire({ fullName: 'Ana Reis' });
    const contract = await handOut(admin, {
        title: 'My terms',
        text: 'Ninety days of probation',
        employeeId: person.id,
    });
    await handOut(admin, { title: 'Handbook', category: 'policy', ...EVERYONE });
    await admin.get(contract.filePath);
    await hub.settle();

    const ana = await visit(person);
    await openDocumentList(ana);
    await ana.choose('Policies · 1');
    await ana.seesNo('My terms');
    await ana.choose(/^All/);
    await ana.fill({ 'Search titles and text': 'probation' });
    await ana.press(/^My terms.*Found on page 1.*New/);
    await ana.sees('Ninety days of probation');
    await ana.press('More');
    await ana.press(/^Who opened this/);
    for (const opener of ['Ada Admin', 'Ana Reis (you)']) await ana.sees(opener);
    await ana.press('Close');
    await ana.press('Back');
    await ana.role('button', /^My terms(?!.*New)/).waitFor();

    await ana.goOffline();
    await ana.fill({ 'Search titles and text': 'terms' });
    await ana.sees('only titles are searched');
    await ana.press(/^My terms/);
    await ana.sees('Ninety days of probation');
    await ana.press('Download');
    await ana.sees('Downloading and sharing need a connection.');
    await ana.context.setOffline(false);
    assert.equal((await download(ana, 'Download')).name, 'My terms.pdf');

    await ana.press('More');
    await ana.press(/^Ask HR about this/);
    assert.match(await ana.field('Title').inputValue(), /My terms/);

    const path = `/documents/${contract.id}`;
    const refetched = ana.page.waitForResponse(
        async (reply) => reply.url().endsWith(path) && (await reply.json()).version === 2,
    );
    await admin.post(`${path}/versions`, { fileId: await uploadPdf(admin, 'Sixty days') });
    await refetched;
    // Nothing shows that no request was made.
    await ana.page.waitForTimeout(300);
    assert.equal((await person.get(path)).isNew, true);
    await ana.press('Back');
    await ana.sees('Sixty days');
});

test("HR renews what expires, deletes a document, and downloads a leaver's file", async () => {
    const { admin, hire } = await hub.company();
    const rui = await hire({ fullName: 'Rui Paz' });
    const inDays = (count) => shiftDay(hub.ctx.now(), count);
    const bytes = await makePdf(['Licence']);
    const licence = await handOut(admin, {
        title: 'Licence',
        category: 'certificate',
        bytes,
        employeeId: rui.id,
        expiresOn: inDays(12),
    });
    await handOut(admin, { title: 'Draft', employeeId: rui.id });

    const hr = await visit(admin);
    await hr.tab('HR Console');
    await hr.press(/^Expiring soon/);
    await hr.press(/^Licence.*Rui Paz.*Expires in 1\d days/);
    await hr.press('Edit details');
    await hr.fill({ Title: 'Forklift licence', 'Expires on': inDays(400) });
    await admin.patch(`/documents/${licence.id}`, { title: 'Truck licence', requiresAck: true });
    await hr.press('Save changes');
    await hr.sees('Theirs, saved');
    await hr.press('Use mine');
    await hr.role('button', 'Open the PDF').waitFor();
    assert.equal((await admin.get(`/documents/${licence.id}`)).requiresAck, true);

    await admin.post(`/people/${rui.id}/deactivate`);
    await hr.press('Rui Paz’s file');
    await hr.press(/^Draft/);
    await hr.sees('Rui Paz has left. This is kept in their file');
    await hr.press('Delete');
    await hr.sees('Any version that someone has confirmed is kept');
    await hr.press('Delete');
    await hr.sees('Document deleted');
    await hr.choose('Details');
    const archive = await download(hr, 'Download their files as a ZIP');
    assert.equal(archive.name, 'Rui Paz - documents and payslips.zip');
    assert.deepEqual(await unzip(archive.bytes), { 'Certificates/Forklift licence.pdf': bytes });
    await hr.go('console/expiring');
    await hr.sees('Nothing expires soon');
});

test("a plant's clerk is stopped from sending the wrong file, and a locked one is confirmed only once open", async () => {
    const { hire, site, grant } = await hub.company();
    const siteId = (await site('North')).id;
    const [person, ada] = [await hire(), await hire({ fullName: 'Ada Quill', siteId })];
    await hire({ fullName: 'Bo Tarn', siteId });
    await grant(person, { permission: 'documents', siteIds: [siteId] });
    const [clerk, reader] = await Promise.all([visit(person, { viewport: DESK }), visit(ada)]);
    await clerk.go(`console/people/${ada.id}`);
    await clerk.sees('No documents yet');
    await clerk.seesNo('Payslips');
    await clerk.press('Upload a document');
    await clerk.attach(
        'Choose a PDF',
        pdfFile('Bo_Tarn_rise.pdf', await makePdf(['Rise', 'Employee: Bo Tarn'])),
    );
    for (const choice of ['Other', 'Ask for confirmation']) await clerk.choose(choice);
    await clerk.press('Send document');
    await clerk.sees('Page 1 of this file names Bo Tarn');
    const middleOf = async (locator) => locator.boundingBox().then(({ x, width }) => x + width / 2);
    const [dialog, main] = [
        clerk.role('button', 'Go back'),
        clerk.page.getByRole('main', { includeHidden: true }),
    ];
    assert.equal(await middleOf(dialog), await middleOf(main));
    await clerk.press('Go back');
    await clerk.press('Remove Bo_Tarn_rise.pdf');
    await clerk.attach(
        'Choose a PDF',
        pdfFile('Pay_rise.pdf', await lockPdf(makePdf(['Four per cent']), 'key')),
    );
    await clerk.press('Send document');
    await clerk.role('button', /^Pay rise.*Not confirmed/).waitFor();

    await openDocument(reader, 'Pay rise');
    await reader.sees('This PDF is locked');
    await reader.seesNo('I have read this');
    await reader.fill({ 'PDF password': 'key' });
    await reader.press('Open');
    await reader.press('I have read this');
    await reader.sees('You confirmed this on');
});
