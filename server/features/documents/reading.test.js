import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import fc from 'fast-check';
import { HOUR, later } from '../../../rules/days.js';
import { findable, inContext, matchesIn } from '../../../rules/find.js';
import { makePdf } from '../../demo/pdf.js';
import { bytesAt, EVERYONE, handOut, lockPdf, unzip, uploadPdf } from '../../testing/documents.js';
import { suiteHub } from '../../testing/suite.js';
import { rareWord, tracesOf } from '../../testing/traces.js';

const hub = await suiteHub();

/** A page is a list of `[text, x, y, size?, isBold?]`, drawn in that order. */
async function drawn(...pages) {
    const pdf = await PDFDocument.create();
    const fonts = [StandardFonts.Helvetica, StandardFonts.HelveticaBold].map((font) =>
        pdf.embedStandardFont(font),
    );
    for (const texts of pages) {
        const page = pdf.addPage([595, 842]);
        for (const [text, x, y, size = 11, isBold] of texts)
            page.drawText(text, { x, y, size, lineHeight: 14, font: fonts[isBold ? 1 : 0] });
    }
    return Buffer.from(await pdf.save());
}

const tableAt = (y, rows) =>
    rows.flatMap((cells, row) => cells.map((cell, at) => [cell, 60 + 150 * at, y - 16 * row]));

async function textOf(bytes) {
    const { admin } = await hub.company();
    const { id } = await handOut(admin, { bytes, ...EVERYONE });
    await hub.settle();
    return admin.get(`/documents/${id}/text`);
}

const outline = (blocks) =>
    blocks.map(({ kind, marker, depth, text }) => `${kind}${marker ? ` ${depth} ${marker}` : ''}: ${text}`);

test('a policy reflows into headings, paragraphs and lists, and points to its table', async () => {
    const footer = (page) => [`Leave policy, page ${page}`, 400, 30, 9];
    const column = (name, x) => [
        [1, 2, 3, 4, 5].map((line) => `the ${name} column runs on in its line ${line}`).join('\n'),
        x,
        700,
    ];
    const [left, right] = [column('left', 60), column('right', 320)];
    const { state, pages } = await textOf(
        await drawn(
            [
                footer(1),
                ['Leave', 60, 760, 22],
                ['1. Asking', 60, 720, 11, true],
                [
                    'Everyone who has worked here for a whole year has to be asked by their own manager to re-\nsign the agreement, and the manager then sends the agreement on to HR, who file the agree-\nment.',
                    60,
                    700,
                ],
                ['• Ask early.', 60, 640],
                ['a) In writing.', 85, 626],
                ...tableAt(580, [
                    ['Grade', 'Days'],
                    ['A', '25'],
                ]),
            ],
            [left, right, footer(2)],
            [['The end.', 60, 700], footer(3)],
        ),
    );
    assert.equal(state, 'reflowed');
    assert.deepEqual(outline(pages[0]), [
        'title: Leave',
        'heading: 1. Asking',
        'paragraph: Everyone who has worked here for a whole year has to be asked by their own manager to re-sign the agreement, and the manager then sends the agreement on to HR, who file the agreement.',
        'item 0 •: Ask early.',
        'item 1 a): In writing.',
        'table: Grade Days A 25',
        'paragraph: Leave policy, page 1',
    ]);
    assert.deepEqual(outline(pages[1]), [
        `paragraph: ${[left[0], right[0]].join(' ').replaceAll('\n', ' ')}`,
        'margin: Leave policy, page 2',
    ]);
});

test('tables, forms and locked files are not offered as text', async () => {
    const slip = await drawn([
        ['Pay', 60, 760],
        ...tableAt(700, [
            ['Salary', '160', '2,000.00'],
            ['Tax', '20%', '400.00'],
        ]),
    ]);
    const form = await PDFDocument.load(await makePdf(['Consent', 'Tick the box if you agree.']));
    form.getForm().createCheckBox('agrees').addToPage(form.getPage(0));
    const states = [];
    for (const bytes of [slip, Buffer.from(await form.save()), await lockPdf(makePdf(['Locked']), 'key')])
        states.push((await textOf(bytes)).state);
    assert.deepEqual(states, ['findable', 'findable', 'none']);
});

test('reading the text is an open, once a sitting, and the text goes with its file', async () => {
    const { admin, hire } = await hub.company();
    const [owner, colleague] = [await hire(), await hire()];
    const words = [rareWord(), rareWord(), rareWord()];
    const { id, fileId } = await handOut(admin, { text: words[0], employeeId: owner.id });
    const other = await handOut(admin, { text: words[2], employeeId: owner.id });
    await hub.settle();
    const url = `/documents/${id}/text`;
    await assert.rejects(colleague.get(url), { status: 404 });
    for (const reader of [admin, admin, owner]) await reader.get(url);
    assert.deepEqual(
        (await owner.get(`/documents/${id}/opens`)).items.map(({ opener }) => opener.id),
        [owner.id, admin.id],
    );

    await admin.post(`/documents/${id}/versions`, { fileId: await uploadPdf(admin, 'Page', words[1]) });
    await assert.rejects(owner.get(`${url}?fileId=${fileId}`), { status: 404 });
    await hub.settle();
    assert.deepEqual(outline((await owner.get(url)).pages[0]).at(-1), `paragraph: ${words[1]}`);
    await admin.post(`/documents/${id}/recall`);
    await admin.delete(`/documents/${other.id}`);
    await assert.rejects(owner.get(url), { status: 404 });
    await hub.settle();
    for (const word of words) assert.deepEqual(await tracesOf(hub, word), []);
});

test('an offline open is recorded once, at its own time, even after a recall', async () => {
    const { admin, hire } = await hub.company();
    const [reader, other] = [await hire(), await hire()];
    const { id, fileId, filePath } = await handOut(admin, EVERYONE);
    await reader.get(filePath);
    const opens = async () => (await admin.get(`/documents/${id}/opens`)).items;
    const openedAt = later((await opens())[0].openedAt, 1);
    await admin.post(`/documents/${id}/recall`);
    await assert.rejects(other.post(`/documents/${id}/opens`, { fileId, openedAt }), { status: 404 });
    for (const when of [openedAt, openedAt, later(openedAt, 9 * HOUR)])
        await reader.post(`/documents/${id}/opens`, { fileId, openedAt: when });
    const [ahead, offline, ...rest] = await opens();
    assert.deepEqual([offline.via, offline.openedAt, rest.length], ['offline', openedAt, 1]);
    assert.ok(ahead.openedAt < later(openedAt, HOUR));
});

test('a search gives the page and its words, and HR finds and sorts by person', async () => {
    const { admin, hire } = await hub.company();
    const [zoe, abe] = [await hire({ fullName: 'Zoë Quill' }), await hire({ fullName: 'Abe Stone' })];
    const bytes = await makePdf(['Terms', 'A notice.'], ['Leaving', 'Your Notice Period is one month.']);
    await handOut(admin, { title: 'b terms', bytes, employeeId: zoe.id });
    await handOut(admin, { title: 'C letter', text: 'Nothing', employeeId: abe.id });
    await handOut(admin, { title: 'A guide', text: 'Write with a quill.', ...EVERYONE });
    await hub.settle();
    const matchFor = async (person, q) => (await person.get(`/documents?q=${q}`)).items[0].match;
    const context = { before: 'Leaving Your ', words: 'Notice Period', after: ' is one month.' };
    assert.deepEqual(await matchFor(zoe, 'notice period'), { page: 2, term: 'notice period', context });
    assert.deepEqual(await matchFor(admin, 'month leav'), { page: 2, term: 'month', context: null });

    async function titles(query, cursor = '') {
        const { items, nextCursor } = await admin.get(`/documents?limit=1&${query}${cursor}`);
        return (
            items.map(({ title }) => title[0]).join('') +
            (nextCursor ? await titles(query, `&cursor=${nextCursor}`) : '')
        );
    }
    const lists = {
        'q=quill': 'Ab',
        'q=zoe': 'b',
        'q=quill&sort=-title': 'bA',
        'sort=title': 'AbC',
        'sort=person': 'CbA',
        'q=!': '',
    };
    for (const [query, wanted] of Object.entries(lists)) assert.equal(await titles(query), wanted, query);
});

test("a company's own category files, counts and zips documents, and is no other company's", async () => {
    const { admin, hire } = await hub.company();
    const [owner, stranger] = [await hire(), (await hub.company()).admin];
    const { id: category } = await admin.post('/document-categories', { name: 'Review' });
    for (const name of ['review', 'Policy'])
        await assert.rejects(admin.post('/document-categories', { name }), { status: 409 });
    await assert.rejects(handOut(stranger, { category, ...EVERYONE }), { status: 400 });
    const batch = { fileIds: [await uploadPdf(stranger, 'Page')], title: 'Reviews', category };
    await assert.rejects(stranger.post('/document-batches', batch), { status: 400 });

    await handOut(admin, { title: 'Spring', category, employeeId: owner.id });
    await admin.patch(`/document-categories/${category}`, { name: 'Reviews', isRetired: true });
    assert.deepEqual((await owner.get('/document-categories')).items, [
        { id: category, name: 'Reviews', isRetired: true },
    ]);
    const { items, counts } = await owner.get(`/documents?category=${category}`);
    assert.deepEqual([items.length, counts[category]], [1, 1]);
    assert.ok(
        'Reviews/Spring.pdf' in (await unzip(await bytesAt((await owner.get('/document-archives')).url))),
    );
});

test('find ignores case, accents, hyphens and line breaks, and its matches never overlap', () => {
    const found = (text, asked) =>
        matchesIn(findable(text), asked).map(({ start, end }) => text.slice(start, end));
    assert.deepEqual(found('Wi-Fi, wifi, WI-\nFI', 'wifi'), ['Wi-Fi', 'wifi', 'WI-\nFI']);
    assert.deepEqual(found('Die  Straße\nin Łódź', 'strasse in lodz'), ['Straße\nin Łódź']);
    assert.deepEqual(found('Maß', 's'), ['ß']);
    const texts = fc.string({ unit: fc.constantFrom(...'aAsßé -\n😀ﬁ'), maxLength: 150, size: 'max' });
    const holds = (text, asked) =>
        matchesIn(findable(text), asked.slice(0, 2).toWellFormed()).every(
            (match, at, all) =>
                match.start >= (all[at - 1]?.end ?? 0) &&
                Object.values(inContext(text, match)).every((part) => part.isWellFormed()),
        );
    fc.assert(fc.property(texts, texts, holds), { seed: 18 });
});
