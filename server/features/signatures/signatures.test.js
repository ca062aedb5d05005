import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { PDFDocument } from '@cantoo/pdf-lib';
import { DAY, MINUTE, later, shiftDay } from '../../../rules/days.js';
import { verifyRecords } from '../../core/confirmations/index.js';
import { SAMPLE_PASSWORD as password } from '../../demo/client.js';
import { makePdf } from '../../demo/pdf.js';
import { hasAny } from '../../platform/database/rows.js';
import { EVERYONE, bytesAt, handOut, lockPdf, pagesIn, unzip, uploadPdf } from '../../testing/documents.js';
import { startHub } from '../../testing/hub.js';
import { WITH_POPPLER, firstPagePixels, pdfsig, sealerOf } from '../../testing/seals.js';
import { suiteHub } from '../../testing/suite.js';
import { selfSigned } from './certificate.worker.js';
import { eraseSignatures } from './index.js';

const hub = await suiteHub();

const drawing = [
    [
        [10, 100],
        [200, 30],
        [400, 200],
    ],
    [[500, 50]],
];

const askToSign = (hr, fields) => handOut(hr, { requiresSignature: true, ...fields });
const sign = (person, { id, version }, fields) =>
    person.post(`/documents/${id}/sign`, { version, name: person.fullName, password, ...fields });
const download = async (person, fileId) => bytesAt((await person.get(`/files/${fileId}/link`)).url);
const answersTo = async (person, { id }, query = '') =>
    (await person.get(`/documents/${id}/signatures?${query}`)).items;
const kindsIn = async (hr, { id }) =>
    (await hr.get(`/documents/${id}/confirmations`)).items.map(({ kind }) => kind).reverse();
const addVersion = async (hr, { id }, fields) =>
    hr.post(`/documents/${id}/versions`, { fileId: await uploadPdf(hr, 'Amended'), ...fields });

const withChangedByte = (bytes) => Buffer.from(bytes.with(12, bytes[12] ^ 1));

test('a signed PDF is the original, an evidence page and a seal that one changed byte breaks', async () => {
    const { admin, hire } = await hub.company({ name: 'Acme Łódź' });
    const [owner, colleague] = [await hire({ fullName: 'Їжак 王小明' }), await hire()];
    const bytes = Buffer.from(await makePdf(['Your salary is 1000']));
    const document = await askToSign(admin, { bytes, employeeId: owner.id });
    assert.equal((await owner.get('/attention')).items.length, 1);

    const [signature, again] = await Promise.all([sign(owner, document), sign(owner, document)]);
    assert.deepEqual([again, await sign(owner, document)], [signature, signature]);
    const sealed = await download(owner, signature.signedFileId);
    assert.deepEqual(sealed.subarray(0, bytes.length), bytes);
    const [, evidence, ...more] = await pagesIn(hub.ctx, sealed);
    assert.deepEqual(more, []);
    for (const fact of ['Signed by Їжак 王小明', 'password', hash('sha256', bytes), 'not a qualified one'])
        assert.ok(evidence.includes(fact), fact);
    assert.doesNotMatch(evidence, /new code/);
    assert.deepEqual([await sealerOf(sealed), await sealerOf(withChangedByte(sealed))], ['Acme Łódź', null]);

    assert.deepEqual(await download(admin, signature.signedFileId), sealed);
    await assert.rejects(download(colleague, signature.signedFileId), { status: 404 });
    assert.equal((await owner.get(`/documents/${document.id}/opens`)).items.length, 2);
    assert.deepEqual((await owner.get('/attention')).items, []);
    assert.equal((await admin.get(`/documents/${document.id}/reach`)).acknowledged, 1);
    assert.deepEqual(await kindsIn(admin, document), ['signed']);
    const zip = await unzip(await bytesAt((await owner.get('/document-archives')).url));
    assert.deepEqual(zip['Signed/Contract - signed.pdf'], sealed);
});

test(
    'Poppler finds the PAdES seal valid, and invalid after one changed byte, and draws the same page',
    WITH_POPPLER,
    async () => {
        const { admin } = await hub.company();
        const bytes = Buffer.from(await makePdf(['Your salary is 1000']));
        const { signedFileId } = await sign(admin, await askToSign(admin, { bytes, employeeId: admin.id }));
        const sealed = await download(admin, signedFileId);
        assert.match(
            await pdfsig(hub.ctx, sealed),
            /ETSI.CAdES.detached[^]*Total document signed[^]*Signature is Valid/,
        );
        assert.match(await pdfsig(hub.ctx, withChangedByte(sealed)), /Digest Mismatch/);
        assert.equal(await firstPagePixels(hub.ctx, sealed), await firstPagePixels(hub.ctx, bytes));
    },
);

test('only its holder signs, this version, with their password, and a tap does not do', async () => {
    const { admin, hire } = await hub.company();
    const [owner, colleague] = [await hire(), await hire()];
    const document = await askToSign(admin, { employeeId: owner.id });
    const tap = () => owner.post(`/documents/${document.id}/acknowledge`, { version: 1 });
    await assert.rejects(tap(), { code: 'signature_required' });
    await assert.rejects(
        admin.post(`/documents/${document.id}/told`, { employeeIds: [owner.id], version: 1 }),
        { code: 'signature_required' },
    );
    await assert.rejects(sign(admin, document), { status: 403 });
    const { token } = await admin.post('/api-tokens', { name: 'Script', permissions: ['documents'] });
    await assert.rejects(sign(hub.withToken(token), await askToSign(admin, EVERYONE), { name: 'Ada' }), {
        status: 403,
    });
    await assert.rejects(sign(colleague, document), { status: 404 });
    await assert.rejects(sign(owner, document, { version: 2 }), { code: 'version_outdated' });
    for (const mark of [
        {},
        { drawing: [] },
        {
            drawing: [
                [
                    [1, 1],
                    [1, 999],
                ],
            ],
        },
    ])
        await assert.rejects(sign(owner, document, { name: null, ...mark }), { status: 400 });
    await assert.rejects(sign(owner, await handOut(admin, { employeeId: owner.id, requiresAck: true })), {
        status: 400,
    });

    const guess = () => sign(owner, document, { password: 'a guess' }).catch(({ status }) => status);
    const statuses = new Set();
    while (!statuses.has(429) && statuses.size < 3) statuses.add(await guess());
    assert.deepEqual([...statuses], [403, 429]);
    await assert.rejects(sign(owner, document), { status: 429 });
    assert.deepEqual(await kindsIn(admin, document), []);

    await admin.patch(`/documents/${document.id}`, { requiresSignature: false });
    await tap();
    await assert.rejects(admin.patch(`/documents/${document.id}`, { requiresSignature: true }), {
        status: 409,
    });
    await addVersion(admin, document, { requiresSignature: true, reconfirm: false });
    assert.equal((await admin.get(`/documents/${document.id}/reach`)).acknowledged, 0);
    const { requiresSignature } = await admin.patch(`/documents/${document.id}`, { requiresAck: false });
    assert.equal(requiresSignature, false);
});

test('someone declines, then signs; HR countersigns; and a new version supersedes what cannot be taken back', async () => {
    const { admin, hire } = await hub.company();
    const [ana, ben] = [await hire({ fullName: 'Ana Lima' }), await hire()];
    const policy = await handOut(admin, { ...EVERYONE, title: 'Policy' });
    await admin.patch(`/documents/${policy.id}`, { requiresSignature: true });
    const decline = (person, reason) =>
        person.post(`/documents/${policy.id}/decline`, { version: 1, reason });
    const countersign = (person, { id }) =>
        person.post(`/signatures/${id}/countersign`, { drawing, password });
    await decline(ana, 'No');
    const refusal = await decline(ana, 'Clause 4');
    await assert.rejects(countersign(admin, refusal), { status: 409 });
    assert.deepEqual(
        (await answersTo(admin, policy, 'state=declined')).map(({ reason }) => reason),
        ['Clause 4'],
    );
    assert.deepEqual(await answersTo(ben, policy), []);
    assert.equal((await admin.get(`/documents/${policy.id}/reach`)).acknowledged, 0);
    assert.deepEqual(
        (await admin.get('/notifications')).items.map(({ title }) => title),
        ['Ana Lima declined to sign'],
    );

    const signature = await sign(ana, policy, { name: null, drawing });
    await assert.rejects(decline(ana, 'After all'), { status: 409 });
    await assert.rejects(countersign(ana, signature), { status: 403 });
    await assert.rejects(admin.post(`/documents/${policy.id}/recall`), { code: 'signed' });
    await assert.rejects(admin.delete(`/documents/${policy.id}`), { code: 'signed' });
    await admin.patch(`/documents/${policy.id}`, { title: 'Renamed' });
    const next = await addVersion(admin, policy, { reconfirm: false });
    assert.deepEqual([next.can.withdraw, (await ana.get('/attention')).items.length], [false, 1]);
    await assert.rejects(sign(ben, policy), { code: 'version_outdated' });
    await assert.rejects(countersign(admin, await sign(admin, next)), { status: 403 });

    assert.equal((await admin.get(`/signatures/${signature.id}`)).title, 'Policy');
    await countersign(admin, signature);
    await assert.rejects(countersign(admin, signature), { status: 409 });
    const [{ state, signedFileId }] = await answersTo(ana, policy);
    const sealed = await download(ana, signedFileId);
    assert.equal(state, 'countersigned');
    assert.equal(await sealerOf(sealed), 'Acme');
    assert.match((await pagesIn(hub.ctx, sealed))[1], /Policy .* Signed by Ana Lima .* Countersigned by/);
    assert.deepEqual(await kindsIn(admin, policy), ['declined', 'signed', 'signed', 'countersigned']);

    await hub.ctx.transaction((tx) => eraseSignatures(tx, { documentIds: [policy.id], employeeId: ana.id }));
    for (const fileId of [signedFileId, signature.signedFileId])
        await assert.rejects(download(ana, fileId), { status: 404 });
    assert.equal((await answersTo(admin, policy)).length, 1);
    assert.ok((await verifyRecords(hub.ctx)).every(({ fault }) => !fault));
});

test('a signed copy of a shared policy is retained under its category, and then erased', async () => {
    const { admin, hire } = await hub.company();
    const [leaver, stayer] = [await hire(), await hire()];
    const policy = await askToSign(admin, { ...EVERYONE, category: 'policy' });
    for (const person of [leaver, stayer]) await sign(person, policy);
    const { retained, erase } = hub.ctx.registry.holdings.documents;
    const isRetained = (kind) => hasAny(retained.rowsOf(hub.ctx, kind).where('employeeId', '=', leaver.id));
    assert.deepEqual([await isRetained('policy'), await isRetained('contract')], [true, false]);
    const person = { id: leaver.id, companyId: leaver.company.id };
    for (const [kind, left] of [
        ['contract', 2],
        ['policy', 1],
    ]) {
        await hub.ctx.transaction((tx) => erase(tx, { person, actor: admin, kind }));
        assert.equal((await answersTo(admin, policy)).length, left);
    }
});

test('the evidence says so where an admin gave a new code after the request', async () => {
    const { admin, hire } = await hub.company();
    const owner = await hire();
    const document = await askToSign(admin, { employeeId: owner.id });
    const chosen = 'chosen by another';
    const { inviteCode: code } = await admin.post(`/people/${owner.id}/code`);
    const holder = hub.withToken(
        (await hub.anonymous.post('/auth/redeem', { code, password: chosen })).accessToken,
    );
    const { signedFileId, newCodeAt } = await sign(holder, document, { name: 'Someone', password: chosen });
    assert.ok(newCodeAt);
    assert.match(
        (await pagesIn(hub.ctx, await download(holder, signedFileId)))[1],
        /An admin gave this account a new code/,
    );
});

test('a PDF that cannot be signed is refused with the cause when the signature is asked for', async () => {
    const { admin, hire } = await hub.company();
    const owner = await hire();
    const to = { employeeId: owner.id };
    const plain = Buffer.from(await makePdf(['Contract']));
    const offset = await askToSign(admin, {
        ...to,
        bytes: Buffer.concat([Buffer.from('Printer junk\n'), plain]),
    });
    const sealed = await download(owner, (await sign(owner, offset)).signedFileId);
    assert.equal(await sealerOf(sealed), 'Acme');

    const form = await PDFDocument.load(plain);
    form.catalog.getOrCreateAcroForm().dict.set(form.context.obj('XFA'), form.context.obj([]));
    const locked = await lockPdf(plain, 'sesame');
    for (const [bytes, message] of [
        [locked, /password/],
        [sealed, /already has a digital signature/],
        [await form.save({ updateFieldAppearances: false }), /XFA/],
        [
            Buffer.from(plain.toString('latin1').replace(/startxref\s+\d+/, 'startxref\n7'), 'latin1'),
            /damaged/,
        ],
        [Buffer.concat([plain, Buffer.alloc(26 * 1024 * 1024, ' ')]), /over 25 MB/],
    ])
        await assert.rejects(askToSign(admin, { ...to, bytes }), { code: 'not_signable', message });
    const unasked = await handOut(admin, { ...to, bytes: locked });
    await assert.rejects(admin.patch(`/documents/${unasked.id}`, { requiresSignature: true }), {
        code: 'not_signable',
    });
    const { id: fileId } = await admin.upload('document', 'new.pdf', locked);
    await assert.rejects(admin.post(`/documents/${offset.id}/versions`, { fileId }), {
        code: 'not_signable',
    });
});

test('a batch asks each person to sign, and its recall spares what was signed and leaves no empty version', async () => {
    const { admin, hire } = await hub.company();
    const people = [];
    for (const employeeNumber of ['101', '102', '103', '104', '105'])
        people.push(await hire({ employeeNumber }));
    const [signer, idler, amended, resent, locked] = people;
    async function send(to, fields) {
        const fileIds = [];
        for (const person of to) {
            const pdf = makePdf([`Employee no.: ${person.employeeNumber}`, `One of ${to.length}`]);
            const bytes = await (person === locked ? lockPdf(pdf, 'sesame') : pdf);
            fileIds.push((await admin.upload('document', `${person.employeeNumber}.pdf`, bytes)).id);
        }
        return admin.post('/document-batches', {
            fileIds,
            title: 'Raise',
            category: 'contract',
            requiresSignature: true,
            ...fields,
        });
    }
    const documentsOf = async (person) => (await person.get('/documents')).items;
    await assert.rejects(send([signer], { ackDueDay: '2020-01-01' }), { status: 400 });
    const ackDueDay = shiftDay(hub.ctx.now(), 5);
    const batch = await send(people, { ackDueDay });
    assert.equal(batch.saved.length, 4);
    assert.match(batch.unmatched[0].reason, /cannot be signed: it is protected/);
    const [document] = await documentsOf(signer);
    assert.deepEqual([document.requiresSignature, document.ackDueDay], [true, ackDueDay]);
    const { signedFileId } = await sign(signer, document);
    await idler.post(`/documents/${(await documentsOf(idler))[0].id}/decline`, {
        version: 1,
        reason: 'Not mine',
    });
    await addVersion(admin, (await documentsOf(amended))[0]);
    const second = await send([resent]);
    await admin.post(`/document-batches/${second.id}/resolve`, {
        decisions: [{ fileId: second.conflicts[0].fileId, action: 'replace' }],
    });

    await admin.post(`/document-batches/${batch.id}/recall`);
    assert.deepEqual(await documentsOf(idler), []);
    for (const fileId of [document.fileId, signedFileId])
        assert.ok((await download(signer, fileId)).length > 0);
    for (const person of [amended, resent]) {
        const { items } = await person.get(`/documents/${(await documentsOf(person))[0].id}/versions`);
        assert.deepEqual(
            items.map(({ version }) => version),
            [2],
        );
    }
    const reasons = hub.ctx.db.selectFrom('signatures').select('reason').where('employeeId', '=', idler.id);
    assert.deepEqual(await reasons.execute(), []);
});

test("an operator's certificate seals until it expires, and a wrong file stops the start", async (t) => {
    const folder = await mkdtemp(join(tmpdir(), 'hr-hub-seal-'));
    t.after(() => rm(folder, { recursive: true }));
    const [sealFile, now] = [join(folder, 'seal.pem'), new Date().toISOString()];
    const make = (name) => selfSigned({ name, from: later(now, -DAY), until: later(now, 5 * MINUTE) });
    const [own, other] = [await make('From the operator'), await make('Another')];
    await writeFile(sealFile, own.key + other.certificates[0]);
    await assert.rejects(
        startHub({ sealFile, memory: true, data: folder }),
        /HR_HUB_SEAL_FILE.*belongs to its key/,
    );

    await writeFile(sealFile, [...other.certificates, own.key, ...own.certificates].join(''));
    const operated = await startHub({ sealFile });
    t.after(() => operated.close());
    const { admin } = await operated.company({ name: 'Acme' });
    async function sealNow() {
        const { signedFileId } = await sign(admin, await askToSign(admin, { employeeId: admin.id }));
        return sealerOf(await download(admin, signedFileId));
    }
    assert.equal(await sealNow(), 'From the operator');
    await operated.travel(6 * MINUTE);
    assert.equal(await sealNow(), 'Acme');
});
