import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makePdf } from '../server/demo/pdf.js';
import { handOut } from '../server/testing/documents.js';
import { twoDepartments } from '../server/testing/posts.js';
import { pdfFile } from './flows/documents.js';
import { addressTo, answer, compose, fromMenu } from './flows/feed.js';
import { browserSuite } from './support/suite.js';

const { hub, visit } = await browserSuite();

/** The next call to a path reaches the server, and its reply does not come back. */
const loseReply = ({ page }, path) =>
    page.route(`**${path}`, async (route) => {
        if (route.request().method() !== 'POST') return route.fallback();
        await route.fetch();
        await route.abort();
        return page.unroute(`**${path}`);
    });

test('an announcement that is changed after a lost reply ends as it was last written', async () => {
    const { admin, lea } = await twoDepartments(hub);
    const hr = await visit(admin);
    await compose(hr, { Message: 'First words' }, ['Announcement']);
    await loseReply(hr, '/posts');
    await hr.press('Publish');
    await answer(hr, 'Publish this announcement?', 'Publish');
    await hr.sees('Cannot reach the server');
    await hr.fill({ Message: 'For Sales alone' });
    await addressTo(hr, 'Departments', 'Sales');
    await hr.press('Publish');
    await answer(hr, 'Publish this announcement?', 'Publish');
    await hr.sees('Published');
    assert.deepEqual(
        (await admin.get('/posts')).items.map(({ text }) => text),
        ['For Sales alone'],
    );
    assert.deepEqual((await lea.get('/posts')).items, []);
});

test('a document that is readdressed after a lost reply is not called sent', async () => {
    const { admin, sam, lea } = await twoDepartments(hub);
    const hr = await visit(admin);
    async function addressTo({ fullName }) {
        await hr.press(/^Employee:/);
        await hr.press(new RegExp(`^${fullName}`));
    }
    await hr.go('console/upload');
    await hr.attach('Choose a PDF', pdfFile('Letter.pdf', await makePdf(['Letter'])));
    await hr.choose('Other');
    await addressTo(sam);
    await loseReply(hr, '/documents');
    await hr.press('Send document');
    await hr.sees('Cannot reach the server');
    await addressTo(lea);
    await hr.press('Tap to retry');
    await hr.sees('An earlier try went through');
    await addressTo(sam);
    await hr.press('Send document');
    await hr.sees('Document sent');
    assert.equal((await admin.get('/documents')).items.length, 1);
});

test('an optional date can be cleared', async () => {
    const { admin, sam } = await twoDepartments(hub);
    const { id } = await handOut(admin, { employeeId: sam.id, expiresOn: '2099-01-01' });
    const hr = await visit(admin);
    await hr.go(`console/documents/${id}/edit`);
    await hr.press('Clear Expires on');
    await hr.press('Save changes');
    await hr.sees('Changes saved');
    assert.equal((await admin.get(`/documents/${id}`)).expiresOn, null);
});

test('a tap beside a dialog closes it only while nothing is typed, and a sign-in takes its dialogs along', async () => {
    const { admin, sam } = await twoDepartments(hub);
    await admin.post('/posts', { text: 'Lunch is late' });
    const reader = await visit(sam);
    const tapBeside = () => reader.page.mouse.click(195, 40);
    await fromMenu(reader, 'Lunch is late', 'Report');
    await reader.field('What is wrong?').click();
    await tapBeside();
    await reader.seesNo('Report this post');

    await fromMenu(reader, 'Lunch is late', 'Report');
    await reader.fill({ 'What is wrong?': 'It is not' });
    await tapBeside();
    await reader.page.waitForTimeout(500);
    assert.equal(await reader.field('What is wrong?').inputValue(), 'It is not');
    await admin.post(`/people/${sam.id}/deactivate`);
    await reader.sees('Access removed, contact HR');
    await reader.seesNo('Report this post');
});
