import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE_PASSWORD } from '../server/demo/client.js';
import { makePdf } from '../server/demo/pdf.js';
import { lockPdf, pagesIn } from '../server/testing/documents.js';
import { sealerOf } from '../server/testing/seals.js';
import { download, openDocument, pdfFile } from './flows/documents.js';
import { drawName } from './flows/signatures.js';
import { DESK } from './support/browser.js';
import { browserSuite } from './support/suite.js';

const { hub, visit } = await browserSuite();

test('HR asks for a signature; the employee declines, then draws it; HR countersigns; the copy is sealed', async () => {
    const { admin, hire } = await hub.company();
    const person = await hire({ fullName: 'Sofia Almeida' });
    const [hr, sofia] = await Promise.all([visit(admin, { viewport: DESK }), visit(person)]);
    const contract = await makePdf(['Your working week is 38 hours.']);

    await hr.go(`console/upload?employeeId=${person.id}`);
    await hr.attach('Choose a PDF', pdfFile('Locked.pdf', await lockPdf(contract, 'sesame')));
    await hr.choose('Contract');
    await hr.choose(/^Ask for a signature/);
    await hr.press('Send document');
    await hr.sees('it is protected by a password');
    await hr.press('Remove Locked.pdf');
    await hr.attach('Choose a PDF', pdfFile('Contract.pdf', Buffer.from(contract)));
    await hr.press('Send document');
    await hr.sees('Document sent');
    const [{ id }] = (await person.get('/documents')).items;
    await hr.go(`documents/${id}/signatures`);
    await hr.sees('No signatures here');

    await openDocument(sofia, 'Contract');
    await sofia.sees('HR asks you to sign.');
    await sofia.goOffline();
    await sofia.sees('Signing needs a connection.');
    assert.ok(await sofia.role('button', 'Sign').isDisabled());
    await sofia.context.setOffline(false);
    await sofia.press('Decline');
    await sofia.fill({ Reason: 'We agreed on 36 hours' });
    await sofia.press('Decline to sign');
    await sofia.sees('You declined to sign.');
    await hr.sees('We agreed on 36 hours');

    await sofia.press('Sign');
    await sofia.choose('Draw');
    await sofia.fill({ 'Your password': 'not it' });
    await sofia.press('Sign');
    await sofia.sees('Draw or type your name.');
    await drawName(sofia);
    await sofia.press('Sign');
    await sofia
        .role('alert')
        .filter({ hasText: /password/ })
        .waitFor();
    await sofia.fill({ 'Your password': SAMPLE_PASSWORD });
    await sofia.press('Sign');
    await sofia.sees('You signed this on');

    await hr.role('row', /Sofia Almeida Signed/).click();
    await hr.press('Countersign');
    await hr.fill({ 'Your full name': 'Ada Admin', 'Your password': SAMPLE_PASSWORD });
    const refetched = sofia.page.waitForResponse(
        async (reply) =>
            reply.url().includes('/signatures?') && (await reply.text()).includes('countersigned"'),
    );
    await hr.press('Countersign');
    await hr.sees('Countersigned by Ada Admin');

    await refetched;
    await sofia.press('Signed copy');
    await sofia.sees('38 hours');
    const { name, bytes } = await download(sofia, 'Download');
    assert.equal(name, 'Contract - signed.pdf');
    assert.equal(await sealerOf(bytes), 'Acme');
    assert.match((await pagesIn(hub.ctx, bytes))[1], /Signed by Sofia Almeida .* Countersigned by Ada Admin/);
    const [{ drawing }] = await hub.ctx.db
        .selectFrom('signatures')
        .select('drawing')
        .where('authorId', '=', person.id)
        .execute();
    assert.ok(drawing[0].length > 20);
});
