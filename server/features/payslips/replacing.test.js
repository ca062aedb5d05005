import assert from 'node:assert/strict';
import { test } from 'node:test';
import { slipPdf } from '../../demo/payroll.js';
import { download, payrollCompany } from '../../testing/payroll.js';
import { suiteHub } from '../../testing/suite.js';

const hub = await suiteHub();

/** Sofia has April's payslip, which prints 1.00. Each other file is known by what it prints. */
async function withApril() {
    const company = await payrollCompany(hub);
    const { hr, sofia, send, decide, payslipsOf } = company;
    const pdfs = new Map();
    async function sendHers(nets, options) {
        for (const net of nets) pdfs.set(net, await slipPdf(sofia, net));
        const files = nets.map((net, at) => [`000123_2025_04 v${at + 1}.pdf`, pdfs.get(net)]);
        return send(Object.fromEntries(files), options);
    }
    async function printedOn(fileId) {
        const bytes = await download(hr, fileId);
        return [...pdfs].find(([, pdf]) => pdf.equals(bytes))[0];
    }
    await sendHers(['1.00']);
    return {
        ...company,
        sendHers,
        decideFirst: (batch, decision) => decide(batch, { fileId: batch.conflicts[0].fileId, ...decision }),
        publish: ({ id }) => hr.post(`/payslip-batches/${id}/publish`),
        async held() {
            const pairs = (await payslipsOf(sofia)).map(async ({ label, fileId }) => [
                label ?? 'Regular',
                await printedOn(fileId),
            ]);
            return (await Promise.all(pairs)).sort();
        },
    };
}

const rivalLabelled = ({ conflicts: [{ rivals }] }, wanted) =>
    rivals.find(({ label }) => label === wanted).fileId;

test('a corrected bonus replaces the bonus, and leaves the regular payslip', async () => {
    const { sendHers, decideFirst, held } = await withApril();
    await decideFirst(await sendHers(['2.00']), { action: 'keepBoth', label: 'Bonus' });
    const correction = await sendHers(['3.00']);
    await decideFirst(correction, { action: 'replace', replacesFileId: rivalLabelled(correction, 'Bonus') });
    assert.deepEqual(await held(), [
        ['Bonus', '3.00'],
        ['Regular', '1.00'],
    ]);
});

test('a draft’s file that replaces another of its files takes on that one’s decision', async () => {
    const { sendHers, decideFirst, publish, held } = await withApril();
    let draft = await sendHers(['2.00', '3.00', '4.00', '5.00'], { draft: true });
    draft = await decideFirst(draft, { action: 'keepBoth', label: 'Bonus' });
    draft = await decideFirst(draft, { action: 'replace', replacesFileId: rivalLabelled(draft, 'Bonus') });
    draft = await decideFirst(draft, { action: 'replace' });
    assert.deepEqual(draft.conflicts[0].rivals.map(({ name }) => name).sort(), [
        '000123_2025_04 v2.pdf',
        '000123_2025_04 v3.pdf',
    ]);
    await decideFirst(draft, { action: 'replace' });
    assert.deepEqual(await held(), [['Regular', '1.00']]);
    await publish(draft);
    assert.deepEqual(await held(), [
        ['Bonus', '3.00'],
        ['Regular', '5.00'],
    ]);
});

test('a draft that corrects a whole run replaces each person’s own payslip', async () => {
    const { hr, sofia, kwame, omar, send, decide, payslipsOf } = await payrollCompany(hub);
    const people = [sofia, kwame, omar];
    const run = (net) =>
        Object.fromEntries(people.map((one) => [`${one.employeeNumber}_2025_04.pdf`, slipPdf(one, net)]));
    const first = await send(run('1.00'));
    const draft = await send(run('2.00'), { draft: true });
    await decide(draft, ...draft.conflicts.map(({ fileId }) => ({ fileId, action: 'replace' })));
    await hr.post(`/payslip-batches/${draft.id}/publish`);
    for (const [at, person] of people.entries()) {
        const payslips = await payslipsOf(person);
        assert.deepEqual(
            payslips.map(({ id }) => id),
            [first.saved[at].payslipId],
        );
        assert.deepEqual(await download(hr, payslips[0].fileId), await slipPdf(person, '2.00'));
    }
    assert.deepEqual(
        (await kwame.get('/notifications')).items.map(({ title }) => title),
        ['Corrected payslip'],
    );
});

test('a decision to replace holds for the file that HR saw, and for no later one', async () => {
    const { sendHers, decideFirst, publish, held } = await withApril();
    const draft = await sendHers(['2.00'], { draft: true });
    await decideFirst(draft, { action: 'replace' });
    await decideFirst(await sendHers(['3.00']), { action: 'replace' });
    const { conflicts } = await publish(draft);
    assert.match(conflicts[0].reason, /has changed since/);
    assert.deepEqual(await held(), [['Regular', '3.00']]);
});

test('with several labelled payslips and none named, nothing is replaced', async () => {
    const { hr, sofia, payslipsOf, sendHers, decideFirst, held } = await withApril();
    const [regular] = await payslipsOf(sofia);
    await decideFirst(await sendHers(['2.00']), { action: 'keepBoth', label: 'Bonus' });
    await decideFirst(await sendHers(['3.00']), { action: 'keepBoth', label: 'Advance' });
    await hr.post(`/payslips/${regular.id}/recall`);
    const { conflicts } = await decideFirst(await sendHers(['4.00']), { action: 'replace' });
    assert.match(conflicts[0].reason, /several payslips for April 2025/);
    assert.deepEqual(await held(), [
        ['Advance', '3.00'],
        ['Bonus', '2.00'],
    ]);
});

test('the audit log has who overruled the guard or changed a sent amount, and no amount', async () => {
    const { hr, sofia, kwame, send, decide } = await payrollCompany(hub);
    const batch = await send({ '000123_2025_04.pdf': slipPdf(kwame) });
    const [{ fileId }] = batch.held;
    await decide(batch, { fileId, action: 'assign', employeeId: sofia.id });
    await hr.post(`/payslip-batches/${batch.id}/amounts`, { amounts: [{ fileId, netAmount: '12.00' }] });
    assert.deepEqual(
        (await hr.get('/audit?topic=payslips')).items.map(({ summary }) => summary),
        [
            'Changed net amounts in a batch of payslips for April 2025',
            'Assigned the held file 000123_2025_04.pdf to Sofia Almeida',
            'Published a batch of payslips for April 2025',
        ],
    );
});

test('recalling a wrong correction brings back what it replaced, with its own amount and opens', async () => {
    const { hr, sofia, payslipsOf, sendHers, decideFirst, held } = await withApril();
    const [{ id: firstId }] = (await hr.get('/payslip-batches')).items;
    await hr.post(`/payslip-batches/${firstId}/amounts`, { acceptSuggestions: true });
    const [original] = await payslipsOf(sofia);
    await download(sofia, original.fileId);
    const correct = async (net) => decideFirst(await sendHers([net]), { action: 'replace' });
    const [second, third, fourth] = [await correct('2.00'), await correct('3.00'), await correct('4.00')];
    await assert.rejects(download(sofia, original.fileId), { status: 404 });
    const opensIn = async (url) => (await hr.get(`${url}/opens`)).items.length;
    assert.deepEqual(
        [await opensIn(`/payslip-batches/${firstId}`), await opensIn(`/payslip-batches/${second.id}`)],
        [1, 0],
    );

    for (let tries = 0; tries < 2; tries++) await hr.post(`/payslips/${fourth.saved[0].payslipId}/recall`);
    assert.deepEqual(await held(), [['Regular', '3.00']]);
    await hr.post(`/payslip-batches/${second.id}/recall`);
    await hr.post(`/payslip-batches/${third.id}/recall`);
    const [back, ...others] = await payslipsOf(sofia);
    assert.deepEqual([back.fileId, back.netAmount, others], [original.fileId, '1.00', []]);
    assert.equal(await opensIn(`/payslips/${back.id}`), 1);
    const { counts } = await hr.get(`/payslip-batches/${firstId}`);
    assert.deepEqual([counts.saved, counts.viewed, counts.replaced], [1, 1, 0]);
    assert.deepEqual(await download(sofia, back.fileId), await slipPdf(sofia, '1.00'));
});
