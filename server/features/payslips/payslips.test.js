import assert from 'node:assert/strict';
import { test } from 'node:test';
import { slipPdf } from '../../demo/payroll.js';
import { download, payrollCompany } from '../../testing/payroll.js';
import { suiteHub } from '../../testing/suite.js';

const hub = await suiteHub();

test('a payslip reaches its owner live with no amount in sight, and no one else', async () => {
    const { hr, sofia, kwame, send } = await payrollCompany(hub);
    const stranger = (await hub.company()).admin;
    const [mine, colleague] = [await hub.listen(sofia), await hub.listen(kwame)];
    const pdf = await slipPdf(sofia);
    const batch = await send({ '000123_2025_04.pdf': pdf, 'nobody.pdf': slipPdf(kwame) });
    const [{ fileId, payslipId: id }] = batch.saved;
    await hr.post(`/payslip-batches/${batch.id}/amounts`, { amounts: [{ fileId, netAmount: '1234.50' }] });

    assert.equal((await mine.next('payslip.created')).data.id, id);
    assert.equal((await mine.next('notification.created')).data.body, 'April 2025');
    assert.doesNotMatch(JSON.stringify(await mine.events()), /1,?234\.5|123450/);
    assert.deepEqual(await colleague.events(), []);
    assert.equal((await sofia.get(`/payslips/${id}`)).netAmount, '1234.50');
    assert.deepEqual(await download(sofia, fileId), pdf);
    assert.equal((await sofia.get(`/files/${fileId}/link`)).name, 'Payslip 2025-04 Sofia Almeida.pdf');

    for (const other of [kwame, stranger]) {
        assert.deepEqual(await other.get(`/payslips?employeeId=${sofia.id}`), {
            items: [],
            nextCursor: null,
            years: [],
        });
        const closed = [
            `/payslips/${id}`,
            `/payslips/${id}/opens`,
            `/payslip-archives?year=2025&employeeId=${sofia.id}`,
        ];
        for (const url of [...closed, `/files/${fileId}/link`, `/files/${batch.unmatched[0].fileId}/link`])
            await assert.rejects(other.get(url), { status: 404 }, url);
    }
    for (const action of ['recall', 'publish', 'amounts']) {
        await assert.rejects(sofia.post(`/payslip-batches/${batch.id}/${action}`), { status: 403 });
        await assert.rejects(stranger.post(`/payslip-batches/${batch.id}/${action}`), { status: 404 });
    }
    await assert.rejects(sofia.post(`/payslips/${id}/recall`), { status: 403 });
    await assert.rejects(stranger.post(`/payslips/${id}/recall`), { status: 404 });
    await assert.rejects(stranger.post('/payslip-batches', { fileIds: [fileId] }), { status: 400 });
    assert.deepEqual((await stranger.get('/payslip-batches')).items, []);
});

test("only the owner's open makes it viewed, and every open is in its history", async () => {
    const { hr, sofia, send, payslipsOf } = await payrollCompany(hub);
    const batch = await send({ '000123_2025_04.pdf': slipPdf(sofia) });
    const [{ fileId, payslipId }] = batch.saved;
    await download(hr, fileId);
    assert.equal((await payslipsOf(sofia))[0].viewedAt, null);

    await Promise.all([download(sofia, fileId), download(sofia, fileId)]);
    assert.ok((await payslipsOf(sofia))[0].viewedAt);
    assert.equal((await sofia.get('/notifications')).unreadCount, 0);
    assert.equal((await hr.get('/payslip-batches')).items[0].counts.viewed, 1);
    const { items } = await sofia.get(`/payslips/${payslipId}/opens`);
    assert.deepEqual(
        items.map(({ opener }) => opener.id),
        [sofia.id, sofia.id, hr.id],
    );
});

test('the list runs by year and month, totals the known amounts, and a year comes as one ZIP', async () => {
    const { hr, sofia, send } = await payrollCompany(hub, { currency: 'KWD' });
    const months = ['2025_01', '2024_12', '2025_03', '2025_02'];
    const { id, saved } = await send(
        Object.fromEntries(months.map((month) => [`000123_${month}.pdf`, slipPdf(sofia, month)])),
    );
    const amounts = [saved[0], saved[2]].map(({ fileId }) => ({ fileId, netAmount: '950.125' }));
    await hr.post(`/payslip-batches/${id}/amounts`, { amounts });

    const first = await sofia.get('/payslips?limit=3');
    const { items: rest } = await sofia.get(`/payslips?cursor=${first.nextCursor}`);
    assert.deepEqual(
        [...first.items, ...rest].map(({ month, netAmount }) => [month, netAmount]),
        [
            [3, '950.125'],
            [2, null],
            [1, '950.125'],
            [12, null],
        ],
    );
    assert.deepEqual(first.years, [
        { year: 2025, currency: 'KWD', count: 3, knownCount: 2, netAmount: '1900.250' },
        { year: 2024, currency: 'KWD', count: 1, knownCount: 0, netAmount: null },
    ]);
    const { url, name } = await sofia.get('/payslip-archives?year=2025');
    const zip = await (await fetch(url)).text();
    assert.equal(name, 'Payslips 2025.zip');
    assert.deepEqual([...new Set(zip.match(/(?<=Payslip )20\d\d-\d\d/g))], ['2025-01', '2025-02', '2025-03']);
});

test('a recall ends links and notices, and tells HR who had opened it', async () => {
    const { hr, sofia, kwame, send, payslipsOf } = await payrollCompany(hub);
    const files = { '000123_2025_04.pdf': await slipPdf(sofia), '000124_2025_04.pdf': await slipPdf(kwame) };
    const batch = await send({ ...files, '999_2025_04.pdf': slipPdf(kwame, '1.00') });
    const [hers, his] = batch.saved;
    const listener = await hub.listen(sofia);
    const { url } = await sofia.get(`/files/${hers.fileId}/link`);

    const recalled = await hr.post(`/payslips/${hers.payslipId}/recall`);
    assert.deepEqual(
        recalled.openedBy.map(({ fullName }) => fullName),
        ['Sofia Almeida'],
    );
    assert.deepEqual(await hr.post(`/payslips/${hers.payslipId}/recall`), recalled);
    assert.deepEqual((await listener.next('file.withdrawn')).data, { fileIds: [hers.fileId] });
    assert.equal((await fetch(url)).status, 404);
    assert.deepEqual(await payslipsOf(sofia), []);
    assert.deepEqual((await sofia.get('/notifications')).items, []);
    await assert.rejects(sofia.get(`/payslips/${hers.payslipId}/opens`), { status: 404 });

    await download(kwame, his.fileId);
    const { state, counts } = await hr.post(`/payslip-batches/${batch.id}/recall`);
    assert.deepEqual(
        [state, counts.recalled, counts.discarded, counts.saved, counts.viewed],
        ['recalled', 2, 1, 0, 0],
    );
    assert.deepEqual(await payslipsOf(kwame), []);
    const { items } = await hr.get(`/payslip-batches/${batch.id}/opens`);
    assert.deepEqual(
        items.map(({ opener }) => opener.id),
        [kwame.id, sofia.id],
    );
    assert.equal((await hr.get('/console')).payslipsToReview, 0);
    await assert.rejects(hr.post(`/payslip-batches/${batch.id}/publish`), { status: 409 });
    const actions = (await hr.get('/audit')).items.map(({ action }) => action);
    assert.deepEqual(
        actions.filter((action) => action.endsWith('recalled')),
        ['payslipBatch.recalled', 'payslip.recalled'],
    );

    assert.equal((await send(files)).saved.filter((entry) => entry.state === 'saved').length, 2);
});
