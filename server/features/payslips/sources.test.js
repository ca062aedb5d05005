import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { PDFDocument, PDFName, PDFRawStream, PDFString, decodePDFRawStream } from '@cantoo/pdf-lib';
import { makeZip, slipLines, slipPdf } from '../../demo/payroll.js';
import { makePdf } from '../../demo/pdf.js';
import { lockPdf, scannedPdf } from '../../testing/documents.js';
import { download, namesIn, payrollCompany } from '../../testing/payroll.js';
import { suiteHub } from '../../testing/suite.js';

const hub = await suiteHub();
const APRIL = { year: 2025, month: 4 };
const reasonsIn = (entries) => Object.fromEntries(entries.map(({ name, reason }) => [name, reason]));

/** Every object of a PDF as text, with its streams inflated. */
async function rawObjects(bytes) {
    const { context } = await PDFDocument.load(bytes);
    const textOf = ([, object]) =>
        object instanceof PDFRawStream
            ? `${object.dict} ${Buffer.from(decodePDFRawStream(object).decode())}`
            : String(object);
    return context.enumerateIndirectObjects().map(textOf).join('\n');
}

const drawing = (lines, top = 780) =>
    `BT /F1 11 Tf 14 TL 50 ${top} Td ${lines.map((line) => `(${line}) Tj T*`).join(' ')} ET`;

/** As report generators write it: one list of resources for all pages, links between them, and a title. */
async function entangled(people, pageOf) {
    const pdf = await PDFDocument.create();
    const { context } = pdf;
    pdf.setTitle(people.map(({ fullName }) => fullName).join());
    const Font = {
        F1: context.register(context.obj({ Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' })),
    };
    const resources = context.nextRef();
    const form = (content, more) =>
        context.register(context.stream(content, { Subtype: 'Form', BBox: [0, 0, 595, 2000], ...more }));
    const XObject = { Logo: form(drawing(['Acme'], 820), { Resources: resources }) };
    people.forEach((person, at) => {
        XObject[`Text${at}`] = form(drawing(slipLines(person, `${at}111.11`)));
        XObject[`X${at}`] = form(`/Text${at} Do`, at % 2 ? { Resources: resources } : {});
    });
    context.assign(resources, context.obj({ Font, XObject }));
    const pages = people.map(() => pdf.addPage([595, 842]));
    pages.forEach((page, at) => {
        const next = (at + 1) % pages.length;
        const link = {
            Subtype: 'Link',
            Rect: [0, 0, 9, 9],
            P: page.ref,
            Dest: [pages[next].ref, 'Fit'],
            NM: PDFString.of('next'),
        };
        const content = context.register(context.stream(pageOf?.(at) ?? `/Logo Do /X${at} Do`));
        const own = { Resources: resources, Contents: content, Annots: context.obj([link]) };
        Object.entries(own).forEach(([key, value]) => page.node.set(PDFName.of(key), value));
    });
    return Buffer.from(await pdf.save());
}

test('a combined PDF is split, and a part holds no trace of anyone else', async () => {
    const { hr, sofia, kwame, omar, send } = await payrollCompany(hub);
    const people = [sofia, kwame, omar];
    const files = { 'payroll.pdf': await entangled(people) };
    const { saved } = await send(files, APRIL);
    assert.deepEqual(
        saved.map(({ employeeId }) => employeeId),
        people.map(({ id }) => id),
    );
    for (const [at, { fileId }] of saved.entries()) {
        const raw = await rawObjects(await download(hr, fileId));
        assert.match(raw, /Acme/);
        assert.deepEqual(raw.match(/Sofia|Kwame|Omar|00012\d|\d111\.11/g), [
            people[at].fullName.split(' ')[0],
            people[at].employeeNumber,
            `${at}111.11`,
        ]);
    }
    assert.deepEqual(
        (await send(files, APRIL)).saved.map(({ state }) => state),
        Array(3).fill('unchanged'),
    );
});

test("a combined form keeps each person's filled fields, and no one else's", async () => {
    const { hr, sofia, kwame, send } = await payrollCompany(hub);
    const pdf = await PDFDocument.create();
    for (const { fullName, employeeNumber } of [sofia, kwame]) {
        const field = pdf.getForm().createTextField(`people.no${employeeNumber}`);
        field.setText(`Employee: ${fullName}`);
        field.addToPage(pdf.addPage(), { x: 50, y: 700, width: 300, height: 18 });
    }
    const { saved } = await send({ 'form.pdf': Buffer.from(await pdf.save()) }, APRIL);
    const raw = await rawObjects(await download(hr, saved[0].fileId));
    const isIn = (text) => raw.toLowerCase().replaceAll('00', '').includes(Buffer.from(text).toString('hex'));
    assert.deepEqual([isIn('Sofia'), isIn('Kwame'), raw.includes('/AcroForm')], [true, false, true]);
});

test('pages that are cut from one sheet are not split', async () => {
    const { sofia, kwame, send } = await payrollCompany(hub);
    const sheet = `${drawing(slipLines(sofia), 1600)} ${drawing(slipLines(kwame), 700)}`;
    const pdf = await entangled([sofia, kwame], (at) => `1 0 0 1 0 ${at ? 0 : -900} cm ${sheet}`);
    const batch = await send({ 'payroll.pdf': pdf }, APRIL);
    assert.deepEqual(namesIn(batch), { unmatched: ['payroll.pdf'] });
    assert.match(batch.unmatched[0].reason, /cut from larger sheets/);
});

test('continuation pages stay with their person, and doubtful pages wait for HR', async () => {
    const { sofia, kwame, omar, invite, send, decide } = await payrollCompany(hub);
    const namesake = await invite({ fullName: 'Omar Haddad' });
    const pdf = makePdf(
        slipLines(sofia),
        ['Year to date', 'Manager: Kwame Mensah'],
        ['Payslip', 'Employee: Omar Haddad'],
        [...slipLines(kwame), ...slipLines(omar)],
        slipLines({ fullName: 'John Stranger', employeeNumber: '777' }),
    );
    const batch = await send({ 'April 2025.pdf': lockPdf(pdf, 'secret') }, { password: 'secret' });
    assert.deepEqual(namesIn(batch), {
        saved: ['April 2025 (pages 1-2).pdf'],
        unmatched: ['April 2025 (page 5).pdf'],
        held: ['April 2025 (page 3).pdf', 'April 2025 (page 4).pdf'],
    });
    const part = await PDFDocument.load(await download(sofia, batch.saved[0].fileId));
    assert.equal(part.getPageCount(), 2);
    const { saved } = await decide(batch, {
        fileId: batch.held[0].fileId,
        action: 'assign',
        employeeId: namesake.id,
    });
    assert.deepEqual([saved[1].employeeId, saved[1].month], [namesake.id, 4]);

    const undated = await send({
        'payroll.pdf': makePdf(slipLines(sofia), slipLines(kwame)),
        'list.pdf': makePdf([...slipLines(kwame), ...slipLines(omar)]),
    });
    assert.match(undated.unmatched[0].reason, /no month/);
    assert.match(undated.held[0].reason, /Several people/);
    await assert.rejects(
        decide(undated, { fileId: undated.unmatched[0].fileId, action: 'assign' }),
        /Choose the year/,
    );
});

test('a scan or a locked file is saved as not checked, and a password lets it be checked', async () => {
    const { sofia, kwame, send } = await payrollCompany(hub);
    const files = {
        '000123.pdf': await lockPdf(slipPdf(kwame), 'secret'),
        '000124.pdf': await scannedPdf(),
        'scan.pdf': await scannedPdf(),
    };
    const blind = await send(files, { ...APRIL, dryRun: true });
    assert.deepEqual(
        blind.saved.map(({ checked }) => checked),
        [false, false],
    );
    assert.match(blind.unmatched[0].reason, /no text to say whose/);
    const batch = await send(
        { ...files, '000123_2025_05.pdf': lockPdf(slipPdf(sofia), '') },
        { ...APRIL, password: 'secret' },
    );
    assert.deepEqual(namesIn(batch).held, ['000123.pdf']);
    assert.deepEqual(
        batch.saved.map(({ checked }) => checked),
        [false, true],
    );
});

test('one bad file in a ZIP never stops the rest', async () => {
    const { sofia, kwame, send } = await payrollCompany(hub);
    const hers = await slipPdf(sofia);
    const zip = await makeZip([
        ['2025-03/000123.pdf', hers],
        ['Março/000124 Março 2025.PDF', await slipPdf(kwame)],
        ['__MACOSX/2025-03/._000123.pdf', 'clutter'],
        ['notes.txt', 'Thanks'],
        ['000125_2025_03.pdf', '%PDF-1.4 and nothing more'],
    ]);
    const torn = Buffer.from(zip).fill(0, zip.length - 30);
    const batch = await send({ 'march.zip': zip, 'torn.zip': torn, 'list.csv': 'a,b\n1,2' });
    assert.deepEqual(
        batch.saved.map(({ month }) => month),
        [3, 3],
    );
    assert.deepEqual(await download(sofia, batch.saved[0].fileId), hers);
    assert.deepEqual(reasonsIn(batch.unmatched), {
        'notes.txt': 'This file is not a PDF.',
        '000125_2025_03.pdf': 'This PDF is damaged and cannot be opened.',
        'torn.zip': 'This ZIP is damaged and cannot be opened.',
        'list.csv': 'This file is not a PDF.',
    });
});

test('a folder in a ZIP never overrules the month that HR chose', async () => {
    const { sofia, kwame, omar, send } = await payrollCompany(hub);
    const zip = makeZip([
        ['Export 2025-05-02/000123.pdf', await slipPdf(sofia)],
        ['Export 2025-05-02/000124_2025_04.pdf', await slipPdf(kwame)],
        ['April 2025/000125.pdf', await slipPdf(omar)],
    ]);
    const { saved, unmatched } = await send({ 'april.zip': zip }, APRIL);
    assert.deepEqual(
        saved.map(({ month }) => month),
        [4, 4],
    );
    assert.deepEqual(reasonsIn(unmatched), {
        '000123.pdf': 'Its folder says May 2025, but April 2025 was chosen.',
    });
});

test('a file counts as checked only where its text names the person who gets it', async () => {
    const { sofia, kwame, omar, send, decide } = await payrollCompany(hub);
    const files = {
        '000123.pdf': makePdf(['Payslip']),
        '000124.pdf': slipPdf(omar),
        '000125.pdf': slipPdf(sofia),
    };
    const batch = await send(files, APRIL);
    const assignments = [omar, kwame].map(({ id }, at) => ({
        fileId: batch.held[at].fileId,
        action: 'assign',
        employeeId: id,
    }));
    const { saved } = await decide(batch, ...assignments);
    assert.deepEqual(
        saved.map(({ checked }) => checked),
        [false, true, false],
    );
});

test('a batch past a limit is refused with the cause, and nothing is saved', async () => {
    const { hr, sofia, send } = await payrollCompany(hub);
    const hers = await slipPdf(sofia);
    const declaring = async (size) => {
        const zip = await makeZip([['000124_2025_04.pdf', Buffer.concat([hers, Buffer.alloc(50_000)])]]);
        zip.writeUInt32LE(size, zip.indexOf('PK\x01\x02', 0, 'latin1') + 24);
        return zip;
    };
    await assert.rejects(send({ '000123_2025_04.pdf': hers, 'big.zip': declaring(2 ** 31) }), {
        status: 413,
        message: /unpack to more than/,
    });
    const fileIds = Array.from({ length: 10_001 }, () => randomUUID());
    await assert.rejects(hr.post('/payslip-batches', { fileIds }), {
        status: 413,
        message: /at most 10,000 files/,
    });
    await assert.rejects(send({ '000123.pdf': hers }, { year: 2025 }), { status: 400 });
    assert.deepEqual((await hr.get('/payslip-batches')).items, []);

    const { unmatched } = await send({ 'lying.zip': declaring(100), 'large.zip': declaring(2 ** 28) });
    assert.match(unmatched[0].reason, /damaged inside the ZIP/);
    assert.match(unmatched[1].reason, /larger than the limit/);
});

test('a file that is too much for its thread is listed, and its neighbours are saved', async (t) => {
    const { sofia, kwame, send } = await payrollCompany(hub);
    const { run } = hub.ctx.workers;
    t.mock.method(hub.ctx.workers, 'run', (url, name, input, options) =>
        input.files?.some((file) => file.name === '000124.pdf')
            ? Promise.reject(Object.assign(new Error('Too complex.'), { code: 'too_complex' }))
            : run(url, name, input, options),
    );
    const batch = await send({ '000123.pdf': slipPdf(sofia), '000124.pdf': slipPdf(kwame) }, APRIL);
    assert.deepEqual(namesIn(batch), { saved: ['000123.pdf'], unmatched: ['000124.pdf'] });
});
