import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE, SECOND, later } from '../../../rules/days.js';
import { makeZip, slipLines, slipPdf, uploadAll } from '../../demo/payroll.js';
import { makePdf } from '../../demo/pdf.js';
import { openMailbox } from '../../testing/mailbox.js';
import { download, namesIn, payrollCompany } from '../../testing/payroll.js';
import { suiteHub } from '../../testing/suite.js';
import { rareWord, tracesOf } from '../../testing/traces.js';

const mailbox = await openMailbox();
const hub = await suiteHub({ smtpUrl: mailbox.url });
after(() => mailbox.close());

const APRIL = { year: 2025, month: 4 };
const urlOf = ({ id }, rest = '') => `/payslip-batches/${id}${rest}`;
const slipsOf = (...people) =>
    Object.fromEntries(people.map((one) => [`${one.employeeNumber}.pdf`, slipPdf(one)]));
const countsOf = (payslipsOf, ...people) =>
    Promise.all(people.map(async (one) => (await payslipsOf(one)).length));

/** Lets `count` transactions of the server through and fails the rest, as if it died, until `restore`. */
function dieAfter(t, count) {
    const { lock } = hub.ctx.dialect;
    let seen = 0;
    t.mock.method(hub.ctx.log, 'error', () => {});
    const { mock } = t.mock.method(hub.ctx.dialect, 'lock', (db, name) =>
        name.startsWith('batches:') && ++seen > count
            ? Promise.reject(new Error('The server died.'))
            : lock(db, name),
    );
    return async () => {
        await hub.settle();
        mock.restore();
        await hub.travel(20 * SECOND);
    };
}

test('receiving, publishing and recalling finish by themselves, and access ends with the first commit', async (t) => {
    const { hr, sofia, kwame, send, payslipsOf } = await payrollCompany(hub);
    const draft = await send(slipsOf(sofia), { ...APRIL, draft: true });
    let restart = dieAfter(t, 1);
    await assert.rejects(hr.post(urlOf(draft, '/publish')), { status: 500 });
    await restart();
    const [{ fileId }] = await payslipsOf(sofia);

    const { url } = await sofia.get(`/files/${fileId}/link`);
    restart = dieAfter(t, 1);
    await assert.rejects(hr.post(urlOf(draft, '/recall')), { status: 500 });
    assert.deepEqual([(await fetch(url)).status, await payslipsOf(sofia)], [404, []]);
    assert.deepEqual((await sofia.get('/notifications')).items, []);
    await restart();
    assert.equal((await hr.get(urlOf(draft))).counts.recalled, 1);

    restart = dieAfter(t, 2);
    await assert.rejects(send(slipsOf(kwame), APRIL), { status: 500 });
    assert.deepEqual(await payslipsOf(kwame), []);
    await restart();
    assert.equal((await payslipsOf(kwame)).length, 1);
});

test('sources are erased once their batch is made, and a recall leaves no amount, label or page', async () => {
    const { hr, sofia, kwame, omar, decide, payslipsOf } = await payrollCompany(hub);
    const [inTable, label] = [rareWord(), rareWord()];
    const fileIds = await uploadAll(hr, {
        'all.pdf': makePdf(slipLines(sofia, '73,914.62'), slipLines(kwame)),
        'more.zip': makeZip([
            ['000125.pdf', await slipPdf(omar)],
            ['000123.pdf', await slipPdf(sofia, '5.00')],
        ]),
        'net.csv': `No,Net\n123,73914.62\n${inTable},1`,
    });
    const call = { fileIds: fileIds.slice(0, 2), amountsFileId: fileIds[2], ...APRIL };
    const batch = await hr.post('/payslip-batches', call);
    for (const id of fileIds) await assert.rejects(download(hr, id), { status: 404 });
    assert.equal((await hr.post('/payslip-batches', call)).id, batch.id);
    await decide(batch, { fileId: batch.conflicts[0].fileId, action: 'keepBoth', label });
    await hr.post(urlOf(batch, '/amounts'), { acceptSuggestions: true });
    assert.deepEqual(await countsOf(payslipsOf, sofia, kwame, omar), [2, 1, 1]);

    await hr.post(urlOf(batch, '/recall'));
    assert.deepEqual(await tracesOf(hub, inTable, label, ':7391462'), []);
    assert.deepEqual(
        await hub.ctx.db.selectFrom('files').select('id').where('uploaderId', '=', hr.id).execute(),
        [],
    );
    await assert.rejects(hr.post('/payslip-batches', call), { status: 400 });
});

test("sending a draft's files again keeps HR's decisions, and the review can change their month", async () => {
    const { hr, sofia, kwame, omar, send, decide, payslipsOf } = await payrollCompany(hub);
    const files = { ...slipsOf(sofia, omar), 'unknown.pdf': makePdf(['Payslip']) };
    const first = await send(files, { ...APRIL, draft: true });
    await decide(
        first,
        { fileId: first.unmatched[0].fileId, action: 'assign', employeeId: kwame.id },
        { fileId: first.saved[1].fileId, action: 'discard' },
    );
    await hr.post(urlOf(first, '/amounts'), { amounts: [{ fileId: first.saved[0].fileId, netAmount: '7' }] });
    const again = await send(files, { ...APRIL, draft: true });
    assert.deepEqual(namesIn(again), { saved: ['000123.pdf', 'unknown.pdf'] });
    assert.deepEqual([again.saved[0].netAmount, again.saved[1].employeeId], ['7.00', kwame.id]);
    await assert.rejects(hr.get(urlOf(first)), { status: 404 });

    await send({ '124.pdf': slipPdf(kwame) }, { year: 2025, month: 5 });
    const moved = await hr.post(urlOf(again, '/month'), { year: 2025, month: 5 });
    assert.deepEqual([moved.month, moved.counts.ready, moved.counts.conflict], [5, 1, 1]);
    await hr.post(urlOf(again, '/publish'));
    assert.equal((await payslipsOf(sofia))[0].month, 5);
});

test("a batch's new month releases the files that print it, and holds those that print another", async () => {
    const { hr, sofia, kwame, send } = await payrollCompany(hub);
    const printing = (person, month) => slipPdf(person, '1.00', `Pay period: ${month} 2025`);
    const files = { '123.pdf': printing(sofia, 'January'), '124.pdf': printing(kwame, 'April') };
    const draft = await send(files, { ...APRIL, draft: true });
    assert.deepEqual(namesIn(draft), { saved: ['124.pdf'], held: ['123.pdf'] });
    await hr.post(urlOf(draft, '/month'), { year: 2025, month: 1 });
    const published = await hr.post(urlOf(draft, '/publish'));
    assert.deepEqual(namesIn(published), { saved: ['123.pdf'], held: ['124.pdf'] });
    assert.equal(published.held[0].reason, 'It prints April 2025, but would be sent as January 2025.');
});

test('a deleted draft leaves neither its title nor the names of its files', async () => {
    const { hr, sofia } = await payrollCompany(hub);
    const [title, name] = [rareWord(), rareWord()];
    const fileIds = await uploadAll(hr, { [`123 ${name}.pdf`]: slipPdf(sofia) });
    const { id } = await hr.post('/document-batches', { fileIds, title, category: 'other', draft: true });
    await download(hr, fileIds[0]);
    assert.match((await hr.get('/audit?topic=opens')).items[0].summary, new RegExp(name));
    await hr.delete(`/document-batches/${id}`);
    assert.deepEqual(await tracesOf(hub, title, name), []);
});

test('a scheduled batch goes out at its time, with an e-mail that has no amount', async () => {
    const { hr, sofia, kwame, send, payslipsOf } = await payrollCompany(hub);
    const publishAt = later(hub.ctx.now(), MINUTE);
    await assert.rejects(send(slipsOf(sofia), { ...APRIL, publishAt: '2020-01-01T00:00:00Z' }), /has passed/);
    const batch = await send(slipsOf(sofia), { ...APRIL, publishAt });
    const cancelled = await send(slipsOf(kwame), { ...APRIL, publishAt });
    await hr.post(urlOf(batch, '/amounts'), { acceptSuggestions: true });
    assert.equal((await hr.post(urlOf(cancelled, '/unschedule'))).state, 'draft');
    await hub.settle();
    assert.deepEqual([batch.state, batch.publishAt, await payslipsOf(sofia)], ['scheduled', publishAt, []]);
    assert.equal((await hr.get('/console')).payslipsToReview, 1);

    const mailed = mailbox.to(sofia.email).length;
    await hub.travel(MINUTE);
    assert.deepEqual(await countsOf(payslipsOf, sofia, kwame), [1, 0]);
    const { subject, text } = await mailbox.waitFor(sofia.email, mailed + 1);
    assert.equal(subject, 'Your payslip for April 2025');
    assert.match(text, /Your payslip for April 2025 is ready/);
    assert.doesNotMatch(text, /1,?500\.00/);
    await assert.rejects(hr.post(urlOf(batch, '/unschedule')), { status: 409 });
    await assert.rejects(hr.post(urlOf(batch, '/publish'), { publishAt: later(publishAt, MINUTE) }), {
        status: 409,
    });
});

test('a batch stops when its sender is deactivated, and the others are told', async (t) => {
    const { hr, hire, sofia, kwame, payslipsOf } = await payrollCompany(hub);
    const sender = await hire({ role: 'hr', fullName: 'Hana Reyes' });
    const sendAs = async (person, more) =>
        sender.post('/payslip-batches', {
            fileIds: await uploadAll(sender, slipsOf(person)),
            ...APRIL,
            ...more,
        });
    const scheduled = await sendAs(sofia, { publishAt: later(hub.ctx.now(), 10 * SECOND) });
    const underWay = await sendAs(kwame, { draft: true });
    const restart = dieAfter(t, 1);
    await assert.rejects(sender.post(urlOf(underWay, '/publish')), { status: 500 });
    await hr.post(`/people/${sender.id}/deactivate`);
    await restart();
    assert.deepEqual(await countsOf(payslipsOf, sofia, kwame), [0, 0]);
    assert.equal((await hr.get(urlOf(scheduled))).state, 'draft');
    const notices = (await hr.get('/notifications')).items.filter(
        ({ title }) => title === 'A batch was not sent',
    );
    assert.match(notices[1].body, /^Hana Reyes can no longer send it/);

    await hr.post(`/people/${kwame.id}/deactivate`);
    const { saved } = await hr.post(urlOf(underWay, '/publish'));
    assert.deepEqual([saved[0].state, saved[0].employeeStatus], ['saved', 'deactivated']);
    assert.equal((await hr.get(urlOf(underWay))).deactivatedCount, 1);
});

test('someone with a limited right reaches, and is told of, only their own people', async () => {
    const { hr, hire, site, grant, sofia, kwame, omar, send, payslipsOf } = await payrollCompany(hub);
    const plant = await site('Plant');
    const [clerk, mover] = [
        await hire(),
        await hire({ fullName: 'Mia Mover', employeeNumber: '900', siteId: plant.id }),
    ];
    await hr.patch(`/people/${sofia.id}`, { siteId: plant.id });
    await grant(clerk, { permission: 'payslips', siteIds: [plant.id] });
    const listener = await hub.listen(clerk);
    const others = await send(slipsOf(omar), APRIL);

    const fileIds = await uploadAll(clerk, {
        ...slipsOf(sofia, mover, kwame),
        '000123_2025_05.pdf': slipPdf(omar),
        '000123_2025_06.pdf': makePdf(slipLines(sofia), slipLines(kwame)),
    });
    const draft = await clerk.post('/payslip-batches', { fileIds, ...APRIL, draft: true });
    assert.deepEqual([namesIn(draft).saved, draft.missing], [['000123.pdf', '900.pdf'], []]);
    const assign = { fileId: fileIds[2], action: 'assign', employeeId: kwame.id };
    await assert.rejects(clerk.post(urlOf(draft, '/resolve'), { decisions: [assign] }), { status: 404 });

    await hr.patch(`/people/${mover.id}`, { siteId: null });
    await assert.rejects(download(clerk, fileIds[1]), { status: 404 });
    const published = await clerk.post(urlOf(draft, '/publish'));
    assert.deepEqual(await countsOf(payslipsOf, sofia, mover, kwame), [1, 0, 0]);
    assert.equal((await hr.get(urlOf(draft))).counts.held, published.counts.held + 1);
    const shown = [
        published,
        await clerk.get('/payslip-batches'),
        await clerk.get(urlOf(draft)),
        await listener.events(),
    ];
    const outsiders = [kwame, omar, mover].flatMap(({ id, fullName }) => [id, fullName]);
    for (const text of [...outsiders, others.id]) assert.ok(!JSON.stringify(shown).includes(text), text);

    await clerk.post(urlOf(draft, '/amounts'), { acceptSuggestions: true });
    assert.equal((await clerk.get(`/payslips?employeeId=${sofia.id}`)).items[0].netAmount, '1500.00');
    const [line] = (await hr.get('/audit?topic=opens')).items;
    assert.deepEqual([line.summary, line.actorName], ['Read the net pay of Sofia Almeida', clerk.fullName]);
    assert.deepEqual((await clerk.get(`/payslips?employeeId=${omar.id}`)).items, []);
    await hr.patch(`/people/${sofia.id}`, { siteId: null });
    await assert.rejects(clerk.post(urlOf(draft, '/recall')), { status: 403 });
});

test('personal documents go the same way: split, reviewed, counted, replaced and recalled', async () => {
    const { hr, sofia, kwame, omar } = await payrollCompany(hub);
    const page = ({ fullName, employeeNumber }, note = 'Tax withheld: 10.00') => [
        `Employee: ${fullName}`,
        `Employee no.: ${employeeNumber}`,
        note,
    ];
    const details = { title: 'Tax statement 2025', category: 'certificate', requiresAck: true };
    const send = async (files) =>
        hr.post('/document-batches', { fileIds: await uploadAll(hr, files), ...details });
    const documentsOf = async (person) => (await person.get('/documents')).items;
    const first = await send({
        'all.pdf': makePdf(page(sofia), page(kwame)),
        '125.pdf': makePdf(page(kwame, 'Other')),
    });
    const url = `/document-batches/${first.id}`;
    assert.deepEqual([first.saved.length, namesIn(first).held], [2, ['125.pdf']]);
    assert.ok(first.missing.some(({ employeeId }) => employeeId === omar.id));
    await assert.rejects(hr.get(urlOf(first)), { status: 404 });
    const [hers] = await documentsOf(sofia);
    assert.deepEqual(
        [hers.id, hers.title, hers.requiresAck],
        [first.saved[0].documentId, details.title, true],
    );
    const bytes = await download(sofia, hers.fileId);
    await sofia.post(`/documents/${hers.id}/acknowledge`, { version: 1 });
    assert.equal((await hr.get(url)).counts.viewed, 1);

    const correction = await send({ '123.pdf': makePdf(page(sofia, 'Corrected')) });
    const [{ fileId, reason }] = correction.conflicts;
    assert.equal(reason, 'They already have a document with this title.');
    await hr.post(`/document-batches/${correction.id}/resolve`, {
        decisions: [{ fileId, action: 'replace' }],
    });
    assert.deepEqual(
        (await documentsOf(sofia)).map((one) => [one.id, one.fileId]),
        [[hers.id, fileId]],
    );
    await hr.post(`/document-batches/${correction.id}/recall`);
    assert.deepEqual(await download(sofia, (await documentsOf(sofia))[0].fileId), bytes);
    await assert.rejects(download(hr, fileId), { status: 404 });

    await hr.post(`/documents/${first.saved[1].documentId}/recall`);
    assert.equal((await hr.get(url)).counts.saved, 1);
    assert.equal((await hr.post(`${url}/recall`)).counts.recalled, 2);
    await hub.settle();
    assert.deepEqual([await documentsOf(sofia), (await sofia.get('/notifications')).items], [[], []]);
});
