import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { WRITES_A_STEP } from '../../core/batches/index.js';
import { makeZip, slipLines, slipPdf, uploadAll } from '../../demo/payroll.js';
import { makePdf } from '../../demo/pdf.js';
import { countOf } from '../../platform/database/rows.js';
import { download, namesIn, payrollCompany } from '../../testing/payroll.js';
import { suiteHub } from '../../testing/suite.js';

const hub = await suiteHub();
const APRIL = { year: 2025, month: 4 };
const noticesOf = async (person) => (await person.get('/notifications')).items.map(({ title }) => title);

test('clean matches are saved, an unknown number is listed, and a dry run saves nothing', async () => {
    const { hr, sofia, kwame, omar, payslipsOf, decide } = await payrollCompany(hub);
    const fileIds = await uploadAll(hr, {
        '000123_2025_04.pdf': slipPdf(sofia),
        '125.pdf': slipPdf(omar),
        '999999_2025_04.pdf': makePdf(['Payslip', 'Net pay: 10.00']),
    });
    const lists = { saved: ['000123_2025_04.pdf', '125.pdf'], unmatched: ['999999_2025_04.pdf'] };
    const tried = await hr.post('/payslip-batches', { fileIds, ...APRIL, dryRun: true });
    assert.deepEqual([namesIn(tried), tried.id], [lists, null]);
    assert.deepEqual([await payslipsOf(sofia), (await hr.get('/payslip-batches')).items], [[], []]);

    const batch = await hr.post('/payslip-batches', { fileIds, ...APRIL });
    assert.deepEqual(namesIn(batch), lists);
    assert.equal(batch.unmatched[0].reason, 'No employee has the number 999999.');
    for (const { missing } of [tried, batch])
        assert.deepEqual(missing.map(({ name }) => name).sort(), ['Ada Admin', 'Kwame Mensah']);
    assert.equal((await payslipsOf(omar))[0].netAmount, null);
    assert.equal((await hr.get('/console')).payslipsToReview, 1);

    const assign = { fileId: fileIds[2], action: 'assign' };
    await assert.rejects(decide(batch, assign), /Choose the employee/);
    await assert.rejects(decide(batch, { ...assign, action: 'replace' }), { status: 409 });
    await assert.rejects(decide(batch, { ...assign, employeeId: (await hub.company()).admin.id }), {
        status: 404,
    });
    await assert.rejects(
        decide(batch, { ...assign, employeeId: kwame.id }, { ...assign, fileId: randomUUID() }),
        { status: 400 },
    );
    assert.deepEqual(await payslipsOf(kwame), []);
    for (let tries = 0; tries < 2; tries++) await decide(batch, { ...assign, employeeId: kwame.id });
    assert.deepEqual(
        (await payslipsOf(kwame)).map(({ month }) => month),
        [4],
    );
    await assert.rejects(decide(batch, { ...assign, action: 'discard' }), /Recall it/);
    const { items } = await hr.get(`/payslip-batches/${batch.id}/missing`);
    assert.deepEqual(
        items.map(({ name }) => name),
        ['Ada Admin'],
    );
});

test("someone else's file is held, also when HR assigns it by a slip of the hand", async () => {
    const { hr, sofia, kwame, omar, send, decide, payslipsOf } = await payrollCompany(hub);
    await hr.post(`/people/${omar.id}/deactivate`);
    const swapped = await slipPdf(kwame);
    const batch = await send({
        '000123_2025_04.pdf': swapped,
        '000123_2025_05.pdf': makePdf(slipLines(sofia), slipLines(kwame)),
        '000125_2025_04.pdf': slipPdf(omar),
        'scan0001.pdf': slipPdf(kwame, '2.00'),
    });
    assert.deepEqual(
        batch.held.map(({ reason }) => reason),
        [
            'The page belongs to Kwame Mensah (000124), not to Sofia Almeida (000123).',
            'Page 2 belongs to Kwame Mensah (000124), not to Sofia Almeida (000123).',
            'Omar Haddad is deactivated and cannot open it.',
        ],
    );
    const [{ fileId, suggestedEmployeeId }] = batch.unmatched;
    assert.equal(suggestedEmployeeId, kwame.id);
    assert.deepEqual(
        batch.held.map((entry) => entry.suggestedName),
        ['Kwame Mensah', null, null],
    );
    assert.deepEqual(await download(hr, batch.held[0].fileId), swapped);
    await assert.rejects(download(sofia, batch.held[0].fileId), { status: 404 });

    await assert.rejects(
        decide(batch, { fileId: batch.held[0].fileId, action: 'assign' }),
        /Choose the employee/,
    );
    const after = await decide(
        batch,
        { fileId, action: 'assign', employeeId: sofia.id },
        { fileId: batch.held[0].fileId, action: 'assign', employeeId: kwame.id },
        { fileId: batch.held[1].fileId, action: 'discard' },
    );
    assert.equal(after.held.at(-1).reason, 'It seems to belong to Kwame Mensah, not to Sofia Almeida.');
    assert.deepEqual(await payslipsOf(sofia), []);
    assert.deepEqual(await download(kwame, (await payslipsOf(kwame))[0].fileId), swapped);
    await assert.rejects(download(hr, batch.held[1].fileId), { status: 404 });
});

test('a second payslip for a month waits for Replace or Keep both, and identical bytes change nothing', async () => {
    const { hr, sofia, send, decide, payslipsOf } = await payrollCompany(hub);
    const [first, corrected, bonus] = await Promise.all(
        ['1.00', '2.00', '3.00'].map((net) => slipPdf(sofia, net)),
    );
    const sendHers = (pdf) => send({ '000123_2025_04.pdf': pdf });
    const original = await sendHers(first);
    const { url } = await sofia.get(`/files/${original.saved[0].fileId}/link`);
    const [before] = await payslipsOf(sofia);
    assert.equal((await sendHers(first)).saved[0].state, 'unchanged');
    const extra = await sendHers(bonus);
    assert.equal(extra.conflicts[0].reason, 'There is already a payslip for April 2025.');
    assert.deepEqual(await payslipsOf(sofia), [before]);

    await decide(extra, { fileId: extra.conflicts[0].fileId, action: 'keepBoth', label: 'Bonus' });
    const correction = await sendHers(corrected);
    await decide(correction, { fileId: correction.conflicts[0].fileId, action: 'replace' });
    const [replaced, kept] = await payslipsOf(sofia);
    assert.deepEqual([replaced.id, replaced.viewedAt, kept.label], [before.id, null, 'Bonus']);
    assert.equal((await fetch(url)).status, 404);
    assert.deepEqual(await download(sofia, replaced.fileId), corrected);
    assert.deepEqual(await noticesOf(sofia), ['Corrected payslip', 'New payslip']);

    const { counts } = await hr.post(`/payslip-batches/${original.id}/recall`);
    assert.deepEqual([counts.replaced, counts.viewed, (await payslipsOf(sofia)).length], [1, 0, 2]);
});

test('a draft sends nothing until it is published', async () => {
    const { hr, sofia, kwame, send, decide, payslipsOf } = await payrollCompany(hub);
    const [hers, newer] = [await slipPdf(sofia), await slipPdf(sofia, '2.00')];
    const files = {
        '000123.pdf': hers,
        '000123 (1).pdf': hers,
        '000123 v2.pdf': newer,
        '000124.pdf': slipPdf(kwame),
    };
    const abandoned = await send({ '000124_2025_01.pdf': slipPdf(kwame, '9.00') }, { draft: true });
    await hr.delete(`/payslip-batches/${abandoned.id}`);
    await assert.rejects(download(hr, abandoned.saved[0].fileId), { status: 404 });

    // Sent again, its files wait in the new batch alone.
    await send({ '000123.pdf': hers }, { ...APRIL, draft: true });
    const draft = await send(files, { ...APRIL, draft: true });
    assert.deepEqual(namesIn(draft), { saved: ['000123.pdf', '000124.pdf'], conflicts: ['000123 v2.pdf'] });
    await decide(draft, { fileId: draft.conflicts[0].fileId, action: 'replace' });
    assert.deepEqual([await payslipsOf(sofia), await noticesOf(sofia)], [[], []]);
    await assert.rejects(download(kwame, draft.saved[1].fileId), { status: 404 });
    const found = await hr.get(`/payslip-batches/${draft.id}/entries?group=saved&q=kwame`);
    assert.deepEqual(
        found.items.map(({ state, name }) => [state, name]),
        [['ready', '000124.pdf']],
    );

    await Promise.all([1, 2].map(() => hr.post(`/payslip-batches/${draft.id}/publish`)));
    assert.deepEqual(await download(sofia, (await payslipsOf(sofia))[0].fileId), newer);
    assert.deepEqual(await noticesOf(sofia), ['New payslip']);
    const { items } = await hr.get('/payslip-batches');
    assert.deepEqual(
        items.map(({ counts }) => [counts.ready, counts.saved, counts.replaced, counts.discarded]),
        [[0, 2, 1, 1]],
    );
    await assert.rejects(hr.delete(`/payslip-batches/${draft.id}`), { status: 409 });
});

test('a draft publishes both files that HR kept, and holds back one whose month was filled meanwhile', async () => {
    const { hr, sofia, kwame, send, decide, payslipsOf } = await payrollCompany(hub);
    const files = {
        '123.pdf': slipPdf(sofia),
        '123 bonus.pdf': slipPdf(sofia, '2.00'),
        '124.pdf': slipPdf(kwame),
    };
    const draft = await send(files, {
        ...APRIL,
        draft: true,
        refused: [{ name: 'a.txt', reason: 'Not a PDF.' }],
    });
    await decide(draft, { fileId: draft.conflicts[0].fileId, action: 'keepBoth' });
    await send({ '124.pdf': slipPdf(kwame, '3.00') }, APRIL);

    const published = await hr.post(`/payslip-batches/${draft.id}/publish`);
    assert.deepEqual(namesIn(published), {
        saved: ['123.pdf', '123 bonus.pdf'],
        unmatched: ['a.txt'],
        conflicts: ['124.pdf'],
    });
    assert.deepEqual(
        (await payslipsOf(sofia)).map(({ label }) => label),
        ['Additional', null],
    );
});

test('a batch that is interrupted, repeated or sent twice at once makes one payslip and one notice each', async (t) => {
    const { hr, sofia, payslipsOf } = await payrollCompany(hub);
    const months = Array.from(
        { length: 2 * WRITES_A_STEP },
        (_, at) => `${2005 + Math.floor(at / 12)}_${(at % 12) + 1}`,
    );
    const zip = await makeZip([
        ...(await Promise.all(
            months.map(async (month) => [`000123_${month}.pdf`, await slipPdf(sofia, month)]),
        )),
        ['999_2025_04.pdf', await makePdf(['Payslip'])],
    ]);
    const fileIds = await uploadAll(hr, {
        '000123_2025_04.pdf': slipPdf(sofia),
        'all.zip': zip,
        'x.pdf': makePdf(['X']),
    });
    const [id, total] = [randomUUID(), months.length + 1];

    const { nextSeqs } = hub.ctx.dialect;
    let steps = 0;
    const failing = t.mock.method(hub.ctx.dialect, 'nextSeqs', (db, count) =>
        count === WRITES_A_STEP && ++steps === 3
            ? Promise.reject(new Error('The disk is full.'))
            : nextSeqs(db, count),
    );
    t.mock.method(hub.ctx.log, 'error', () => {});
    await assert.rejects(hr.post('/payslip-batches', { id, fileIds }), { status: 500 });
    failing.mock.restore();
    assert.equal((await hr.get(`/payslip-batches/${id}`)).counts.saved, WRITES_A_STEP);
    const unclaimed = hub.ctx.db
        .selectFrom('files')
        .where('uploaderId', '=', hr.id)
        .where('subjectId', 'is', null);
    assert.equal(await countOf(unclaimed.where('id', 'not in', fileIds)), 0);

    const results = await Promise.all([id, id].map(() => hr.post('/payslip-batches', { id, fileIds })));
    assert.deepEqual(await hr.post('/payslip-batches', { id, fileIds }), results[0]);
    results.push(...(await Promise.all([1, 2].map(() => hr.post('/payslip-batches', { fileIds })))));
    for (const { saved } of results)
        assert.deepEqual([saved.length, saved[0].name], [total, '000123_2025_04.pdf']);
    const { years } = await hr.get(`/payslips?employeeId=${sofia.id}`);
    assert.equal(
        years.reduce((sum, { count }) => sum + count, 0),
        total,
    );
    assert.equal(
        await countOf(hub.ctx.db.selectFrom('notifications').where('employeeId', '=', sofia.id)),
        total,
    );
    assert.equal((await hr.get('/console')).payslipsToReview, 2);
    assert.ok((await download(sofia, (await payslipsOf(sofia))[0].fileId)).includes('%PDF'));
    await assert.rejects(hr.post('/payslip-batches', { id, fileIds: fileIds.slice(0, 1) }), { status: 409 });

    assert.equal((await hr.post(`/payslip-batches/${id}/recall`)).counts.recalled, total);
    assert.deepEqual(await payslipsOf(sofia), []);
});
