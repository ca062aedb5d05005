import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { PDFDocument, degrees } from '@cantoo/pdf-lib';
import { pageTexts } from './text.worker.js';

const folder = mkdtempSync(join(tmpdir(), 'hr-hub-test-'));
after(() => rmSync(folder, { recursive: true }));

function read(bytes, options) {
    const path = join(folder, 'file.pdf');
    writeFileSync(path, bytes);
    return pageTexts({ path, ...options });
}

async function pdfOf(draw) {
    const pdf = await PDFDocument.create();
    draw(pdf.addPage([595, 842]), pdf);
    return pdf.save();
}

test('text is read as it is laid out, whatever order it is drawn in and however the page is turned', async () => {
    const cells = [
        ['Employee no.', 0, 0],
        ['Net pay', 0, 1],
        ['1,234.50 €', 1, 1],
        ['000123', 1, 0],
    ];
    const upright = (column, row) => ({ x: 50 + column * 200, y: 700 - row * 14 });
    const turned = (column, row) => ({ x: 50 + row * 14, y: 50 + column * 200, rotate: degrees(90) });
    for (const placeOf of [upright, turned]) {
        const bytes = await pdfOf((page) =>
            cells.forEach(([text, ...at]) => page.drawText(text, { size: 11, ...placeOf(...at) })),
        );
        assert.deepEqual((await read(bytes)).pages, ['Employee no.\t000123\nNet pay\t1,234.50 €']);
    }
});

test('a word stays whole where each of its letters is placed by itself', async () => {
    const bytes = await pdfOf((page, pdf) => {
        const font = pdf.embedStandardFont('Helvetica');
        const key = page.node.newFontDictionary('F', font.ref);
        const letters = [...'Sofia Almeida'].map(
            (one) => `(${one}) Tj ${font.widthOfTextAtSize(one, 13)} 0 Td`,
        );
        const line = (y) => `BT ${key} 13 Tf 1 0 0 1 50 ${y} Tm ${letters.join(' ')} ET`;
        page.node.addContentStream(
            pdf.context.register(
                pdf.context.stream(
                    [700, 688, 676, 664].map(line).join(' ') + ` BT ${key} 13 Tf 500 664 Td (9) Tj ET`,
                ),
            ),
        );
    });
    assert.deepEqual((await read(bytes)).pages, [`${Array(4).fill('Sofia Almeida').join('\n')}\t9`]);
});

test('form fields are read, and text beyond the edges is kept apart', async () => {
    const bytes = await pdfOf((page, pdf) => {
        page.drawText('Employee:', { x: 50, y: 700, size: 11 });
        page.drawText('Hidden', { x: 50, y: -200, size: 11 });
        const field = pdf.getForm().createTextField('name');
        field.setText('Inês Carvalho');
        field.addToPage(page, { x: 200, y: 695, width: 200, height: 18 });
    });
    const { pages, uncropped } = await read(bytes);
    assert.deepEqual(
        [pages, uncropped],
        [['Employee:\tInês Carvalho'], ['Employee:\tInês Carvalho\nHidden']],
    );
});

test('locked, scanned and damaged files are told apart', async () => {
    const locked = await pdfOf((page, pdf) => {
        page.drawText('Secret');
        pdf.encrypt({ userPassword: 'open', ownerPassword: 'owner' });
    });
    const states = [
        await read(locked),
        await read(locked, { password: 'wrong' }),
        await read(locked, { password: 'open' }),
        await read(await pdfOf((page) => page.drawCircle())),
        await read('%PDF-1.4 and nothing more', { password: 'open' }),
    ];
    assert.deepEqual(
        states.map(({ state }) => state),
        ['locked', 'locked', 'text', 'scanned', 'damaged'],
    );
});
