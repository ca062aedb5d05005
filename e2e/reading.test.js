import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PDFDocument } from '@cantoo/pdf-lib';
import { makePdf } from '../server/demo/pdf.js';
import { handOut, lockPdf, uploadPdf } from '../server/testing/documents.js';
import { openDocument, openDocumentList } from './flows/documents.js';
import { browserSuite } from './support/suite.js';

const { hub, visit } = await browserSuite();
const { admin, hire } = await hub.company();

/** Forty pages, of which the second lies on its side. */
async function handbook() {
    const lineOn = (page) => (page % 15 === 0 ? 'Overtime is paid, and over-time is rare.' : 'Be kind.');
    const pdf = await PDFDocument.load(
        await makePdf(...Array.from({ length: 40 }, (_, at) => [`Chapter ${at + 1}.`, lineOn(at + 1)])),
    );
    pdf.getPage(1).setWidth(1200);
    return Buffer.from(await pdf.save());
}

const markedOn = (visitor, page) =>
    visitor.page.waitForFunction((wanted) => {
        const [range] = CSS.highlights.get('current') ?? [];
        return range?.startContainer.parentElement.closest('.page').dataset.pageNumber === String(wanted);
    }, page);

test('a search opens at its page, where matches are stepped through in the PDF and as text', async () => {
    const person = await hire();
    const { id } = await handOut(admin, {
        title: 'Handbook',
        bytes: await handbook(),
        employeeId: person.id,
        expiresOn: '2099-01-01',
    });
    const locked = await handOut(admin, {
        bytes: await lockPdf(makePdf(['One'], ['A secret']), 'key'),
        employeeId: person.id,
    });
    await hub.settle();
    const ana = await visit(person);
    await openDocumentList(ana);
    await ana.fill({ 'Search titles and text': 'overtime' });
    await ana.press(/^Handbook.*Found on page 15.*Overtime is paid/);
    await ana.sees('Match 1 of 4');
    await markedOn(ana, 15);
    await ana.press('Previous match');
    await ana.sees('Match 4 of 4');
    await markedOn(ana, 30);
    const overflow = await ana
        .role('document', 'PDF pages')
        .evaluate((pages) => pages.scrollWidth - pages.clientWidth);
    assert.equal(overflow, 0);

    await ana.press('Stop finding');
    await ana.sees(/^Valid until/);
    await ana.press('Read as text');
    await ana.role('heading', 'Chapter 30.').waitFor();
    await ana.sees('30 of 40');
    await ana.go(`documents/${id}`);
    await ana.sees('The PDF is the document that counts');
    await ana.sees('30 of 40');
    await ana.press('Find');
    await ana.fill({ 'Find in this document': 'chapter 7' });
    await ana.sees('Match 1 of 1');
    await ana.role('heading', 'Chapter 7.').waitFor();

    await ana.go(`documents/${locked.id}`);
    await ana.fill({ 'PDF password': 'key' });
    await ana.press('Open');
    await ana.press('Find');
    await ana.fill({ 'Find in this document': 'secret' });
    await markedOn(ana, 2);
});

test('a pinned document is read offline, follows its versions, and goes when it is recalled', async () => {
    const person = await hire();
    const { id } = await handOut(admin, { text: 'First terms', employeeId: person.id });
    await hub.settle();
    const ana = await visit(person);
    await openDocument(ana, 'Contract');
    await ana.role('button', 'Read as text').waitFor();
    await ana.choose('Keep offline');
    await ana.sees('Kept offline');
    await ana.press('Back');
    await ana.goOffline();
    await ana.press(/^Contract.*Kept offline/);
    await ana.press('Read as text');
    await ana.sees('First terms');
    await ana.press('Back');
    await Promise.all([ana.page.waitForResponse(/\/opens$/), ana.context.setOffline(false)]);
    assert.deepEqual(
        (await admin.get(`/documents/${id}/opens`)).items.map(({ via }) => via),
        ['offline', 'link'],
    );

    await admin.post(`/documents/${id}/versions`, { fileId: await uploadPdf(admin, 'Page', 'Second terms') });
    await ana.press(/^Contract.*Open to keep offline/);
    await ana.sees('Second terms');
    await ana.press('Back');
    await ana.role('button', /^Contract.*Kept offline/).waitFor();
    await admin.post(`/documents/${id}/recall`);
    await ana.sees('Contract was withdrawn, and is no longer kept offline.');
    await ana.sees('No documents yet');
});
