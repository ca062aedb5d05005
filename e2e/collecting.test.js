import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makePhoto } from '../server/testing/media.js';
import { DESK } from './support/browser.js';
import { browserSuite } from './support/suite.js';

const { hub, visit } = await browserSuite();

const photo = async (name) => ({ name, mimeType: 'image/jpeg', buffer: await makePhoto() });

test('a licence is asked for, photographed offline, returned, accepted, and sent back in a request', async () => {
    const { hire } = await hub.company();
    const person = await hire({ fullName: 'Sam Reis' });
    const sam = await visit(person);
    const hr = await visit(await hire({ fullName: 'Hana Kim', role: 'hr' }), { viewport: DESK });
    await hr.go('console/required');
    await hr.press('Ask for a document');
    await hr.fill({ Title: 'Forklift licence', 'Send by': '2090-01-01' });
    await hr.choose('Several people');
    await hr.choose(/^Ask for its expiry date/);
    await hr.press('Send request');
    const table = hr.role('grid', 'Required documents');
    await table.getByText('Missing').first().waitFor();

    async function send() {
        await sam.attach('Choose a PDF or photos', [await photo('front.jpg'), await photo('back.jpg')]);
        await sam.fill({ 'Expires on': '2091-05-01' });
        await sam.press('Send to HR');
    }
    await sam.sees('Send it to HR');
    await sam.goOffline();
    await sam.press(/Forklift licence/);
    await sam.press('Send to HR');
    await sam.sees('Choose a PDF, or add a photo of each page.');
    await send();
    await sam.sees('Pending');
    await sam.context.setOffline(false);
    await sam.sees('Sent. HR will check it.');

    await table.getByText('Waiting').click();
    await hr.press('Return');
    await hr.fill({ Reason: 'The back is blurred.' });
    await hr.press('Return');
    await sam.sees('HR returned it: The back is blurred.');
    await send();
    await table.getByText('Waiting').click();
    await hr.press('Accept');
    await hr.fill({ 'Expires on': '2091-06-01' });
    await hr.press('Accept');
    await sam.sees('Accepted. It is in your documents.');
    await table.getByText('Valid', { exact: true }).waitFor();

    const { id: fileId } = await person.upload('attachment', 'Permit.jpg', await makePhoto());
    const fields = { type: 'document', title: 'A copy', description: 'Of my licence.', fileIds: [fileId] };
    const { id } = await person.post('/requests', fields);
    await hr.go(`requests/${id}`);
    await hr.press('Save to their file');
    await hr.press('Save');
    await hr.sees('Saved');
    await hr.press('Send from their file');
    await hr.press('Forklift licence');
    await hr.sees('Forklift licence.pdf');
    const { items } = await person.get('/documents');
    assert.deepEqual(
        items.map(({ title, expiresOn }) => [title, expiresOn]),
        [
            ['Permit', null],
            ['Forklift licence', '2091-06-01'],
        ],
    );
});
