import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MEGABYTE } from '../rules/files.js';
import { makePdf } from '../server/demo/pdf.js';
import { DESK } from './support/browser.js';
import { recordNotifications } from './support/notifications.js';
import { browserSuite } from './support/suite.js';

const { hub, visit } = await browserSuite();

const pdf = async (name) => ({
    name: `${name}.pdf`,
    mimeType: 'application/pdf',
    buffer: await makePdf([name]),
});

test('time off from the form to a decision, across the date line (acceptance checks 4, 5 and 6)', async () => {
    const { hire, department } = await hub.company();
    const { id: departmentId } = await department('Sales');
    await department('Legal');
    const person = await hire({ fullName: 'Sam Reis', departmentId });
    const hr = await visit(await hire({ fullName: 'Hana Kim', role: 'hr' }), {
        viewport: DESK,
        timezoneId: 'Pacific/Pago_Pago',
    });
    const sam = await visit(null, { timezoneId: 'Pacific/Kiritimati' });
    await sam.context.addInitScript(recordNotifications);
    await sam.signIn(person);
    await hr.tab('HR Console');
    await hr.sees('Hello, Hana');
    await hr.seesNo('Needs your attention');

    await sam.tab('Requests');
    await sam.sees('No requests yet');
    await sam.press('New request');
    await sam.fill({
        Title: 'Spring break',
        Description: 'Covered.',
        'Start date': '2031-03-01',
        'End date': '2031-02-28',
    });
    await sam.press('Send request');
    await sam.sees('The end date cannot be before the start date.');
    assert.deepEqual((await person.get('/requests')).items, []);
    await sam.fill({ 'End date': '2031-03-03' });
    await sam.attach('Attach files', { ...(await pdf('Scan')), buffer: Buffer.alloc(26 * MEGABYTE) });
    await sam.sees('Scan.pdf is larger than the limit of 25 MB.');
    await sam.attach('Attach files', await pdf('Cover plan'));
    await sam.press('Send request');

    await hr.press('1 request to pick up');
    await hr.press('Filter');
    await hr.press(/^Department:/);
    await hr.choose(/^Legal/);
    await hr.press('Show results');
    await hr.fill({ 'Search by person or title': 'reis' });
    await hr.page.waitForURL(/q=reis/);
    await hr.page.reload();
    await hr.sees('No requests here');
    assert.equal(await hr.role('textbox', 'Search by person or title').inputValue(), 'reis');
    await hr.press('Filter');
    await hr.press('Department: Legal');
    await hr.choose(/^Sales/);
    await hr.press('Show results');
    await hr.role('row', /Spring break.*1 Mar 2031/).click();
    for (const visitor of [sam, hr]) await visitor.sees('1 Mar 2031 to 3 Mar 2031 · 3 days');
    await hr.press(/^Cover plan\.pdf/);
    await hr.sees(/^Cover plan$/);
    await hr.press('Back');
    await hr.press('Start working on it');
    await hr.sees('With Hana Kim');
    await hr.fill({ Reply: 'Checking the rota.' });
    await hr.attach('Attach files', await pdf('Rota'));
    await hr.press('Send message');

    await sam.page.waitForFunction(() => window.raised.length === 2);
    assert.deepEqual(await sam.page.evaluate(() => window.raised.map(({ title }) => title)), [
        'In progress: Spring break',
        'New message: Spring break',
    ]);
    await sam.press(/Spring break.*Unread/);
    await sam.sees('Hana Kim set it to In progress');
    await sam.sees('Checking the rota.');
    await sam.sees('Rota.pdf');
    assert.equal(await sam.role('button', /Cancel/).count(), 0);

    await sam.fill({ 'Message to HR': 'Thank you.' });
    await sam.press('Send message');
    await hr.sees('Thank you.');
    await sam.page.waitForFunction(() => document.querySelector('[aria-label="Message to HR"]').value === '');
    await hr.press('Approve');
    await hr.fill({ 'Note to Sam Reis (optional)': 'Enjoy it.' });
    await hr.press('Approve');
    await sam.sees('Enjoy it.');
    await hr.press(/^Assign:/);
    await hr.press('Ada Admin');
    await sam.sees('Assigned to Ada Admin');
    await hr.press('Mark as done');
    await sam.sees('Approved, done');
});

test('offline, requests are read and queued; a refused one is edited, sent once and cancelled', async () => {
    const { admin, hire } = await hub.company();
    const person = await hire();
    const earlier = await person.post('/requests', {
        type: 'other',
        title: 'Parking',
        description: 'Any space?',
    });
    await admin.post(`/requests/${earlier.id}/messages`, { text: 'Bay 12 is free.' });
    const post = await admin.post('/posts', { text: 'New hours', isAnnouncement: true });
    const sam = await visit(person);
    await sam.go(`requests/new?subjectType=post&subjectId=${post.id}&title=New hours`);
    await sam.sees('About an announcement');
    await sam.fill({ Description: 'From when?' });
    await sam.attach('Attach files', await pdf('My rota'));
    await sam.goOffline();
    await sam.press('Send request');
    await sam.sees('Pending');
    await sam.press('Discard');
    await sam.sees('It has not been sent.');
    await sam.press('Cancel');
    await sam.press(/Parking/);
    await sam.sees('Bay 12 is free.');
    await sam.press('Back');

    await admin.delete(`/posts/${post.id}`);
    await sam.context.setOffline(false);
    await sam.sees('This linked item is not available.');
    await sam.press('Edit');
    await sam.press('Remove the link');
    await sam.press('Send request');
    await sam.press(/New hours.*Open/);
    await sam.sees('My rota.pdf');
    await sam.press('Cancel request');
    await sam.sees('Cancel this request?');
    await sam.press('Cancel request');
    await sam.sees(/set it to Cancelled/);
    const { items } = await person.get('/requests');
    assert.deepEqual(
        items.map(({ description, status }) => [description, status]),
        [
            ['From when?', 'cancelled'],
            ['Any space?', 'open'],
        ],
    );
});

test('discarding a request whose reply was lost does not claim that it was never sent', async () => {
    const person = await (await hub.company()).hire();
    const sam = await visit(person);
    await sam.go('requests/new');
    await sam.choose('Other');
    await sam.fill({ Title: 'Parking', Description: 'Any space?' });
    await sam.context.route(/\/requests(\?|$)/, async (route) => {
        if (route.request().method() === 'POST') await route.fetch();
        await route.abort();
    });
    await Promise.all([
        sam.page.waitForEvent('requestfailed', (request) => request.method() === 'POST'),
        sam.press('Send request'),
    ]);
    await sam.goOffline();
    await sam.press('Discard');
    await sam.sees(/^It may have arrived already/);
    assert.equal((await person.get('/requests')).items.length, 1);
});
