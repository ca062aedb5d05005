import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PDFDocument, PDFString } from '@cantoo/pdf-lib';
import { MINUTE } from '../rules/days.js';
import { makePdf } from '../server/demo/pdf.js';
import { handOut, lockPdf } from '../server/testing/documents.js';
import { download } from './flows/documents.js';
import { browserSuite } from './support/suite.js';

const { hub, visit } = await browserSuite();
const { admin, hire } = await hub.company();
const person = await hire();

async function read(visitor, bytes, title) {
    const { id } = await handOut(admin, { title, bytes, employeeId: person.id });
    await visitor.go(`documents/${id}`);
}

/** A file with a script to run on opening, and Japanese text whose character map is not in the file. */
async function pdfWithScriptAndJapanese() {
    const pdf = await PDFDocument.create();
    const { context } = pdf;
    const page = pdf.addPage();
    const FontDescriptor = { Type: 'FontDescriptor', FontName: 'HeiseiMin-W3', Flags: 4 };
    const system = { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Japan1'), Supplement: 2 };
    const font = {
        Type: 'Font',
        Subtype: 'Type0',
        BaseFont: 'HeiseiMin-W3',
        Encoding: 'UniJIS-UCS2-H',
        DescendantFonts: [
            {
                Type: 'Font',
                Subtype: 'CIDFontType0',
                BaseFont: 'HeiseiMin-W3',
                CIDSystemInfo: system,
                FontDescriptor,
            },
        ],
    };
    page.node.setFontDictionary(context.obj('Mincho'), context.register(context.obj(font)));
    page.node.addContentStream(
        context.register(context.stream('BT /Mincho 40 Tf 60 740 Td <59517D04> Tj ET')),
    );
    pdf.addJavaScript('greeting', 'app.alert("A script ran")');
    return Buffer.from(await pdf.save());
}

test('a long file draws only what is in view, and can be scrolled, jumped through, zoomed and saved', async () => {
    const bytes = await makePdf(...Array.from({ length: 117 }, (_, index) => [`Chapter ${index + 1}.`]));
    const ana = await visit(person);
    await read(ana, bytes, 'عقد 契約: Договор');
    await ana.sees('Chapter 1.');
    await ana.sees('1 of 117');
    assert.ok((await ana.page.locator('canvas').count()) < 10);

    await ana.press(/Go to a page$/);
    await ana.fill({ Page: '118' });
    await ana.press('Go');
    await ana.sees('Enter a page from 1 to 117.');
    await ana.fill({ Page: '90' });
    await ana.press('Go');
    await ana.sees('Chapter 90.');
    const pages = ana.role('document', 'PDF pages');
    await pages.evaluate((element) => element.scrollTo(0, element.scrollHeight));
    await ana.sees('Chapter 117.');

    const overflow = () => pages.evaluate((element) => element.scrollWidth - element.clientWidth);
    assert.equal(await overflow(), 0);
    await ana.press('Zoom in');
    assert.ok((await overflow()) > 0);
    await ana.press('Zoom out');
    assert.equal(await overflow(), 0);
    assert.deepEqual(await download(ana, 'Download'), { name: 'عقد 契約 Договор.pdf', bytes });
});

test('locked, damaged and scripted files, and a link that expires on the way', async () => {
    const ana = await visit(person);
    await ana.context.addInitScript(() => {
        navigator.canShare = () => true;
        navigator.share = async (shared) => (window.shared = shared);
    });
    await read(ana, await lockPdf(await makePdf(['For your eyes']), 'sésame'));
    await ana.fill({ 'PDF password': 'guess' });
    await ana.press('Open');
    await ana.sees('That password does not open it.');
    await ana.fill({ 'PDF password': 'sésame' });
    await ana.press('Open');
    await ana.sees('For your eyes');

    const damaged = '%PDF-1.7\nNothing of use\n%%EOF';
    await read(ana, Buffer.from(damaged), 'Damaged');
    await ana.sees('This file cannot be displayed');
    await ana.press('Share');
    const shared = await ana.page.evaluate(async () => {
        const {
            files: [file],
            ...rest
        } = window.shared;
        return { name: file.name, text: await file.text(), rest };
    });
    assert.deepEqual(shared, { name: 'Damaged.pdf', text: damaged, rest: {} });

    const [origins, dialogs, statuses] = [new Set(), [], []];
    ana.context.on('request', (request) => origins.add(new URL(request.url()).origin));
    ana.page.on('dialog', (dialog) => dialogs.push(dialog.message()));
    ana.page.on('response', (reply) => reply.url().includes('/content/') && statuses.push(reply.status()));
    await ana.page.route('**/content/**', (route) => hub.travel(5 * MINUTE).then(() => route.continue()), {
        times: 1,
    });
    await read(ana, await pdfWithScriptAndJapanese());
    await ana.sees('契約');
    assert.deepEqual([[...origins], dialogs, statuses], [[hub.url], [], [403, 200]]);
});
