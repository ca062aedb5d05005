import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { HOUR, dayIn, later, shiftDay } from '../rules/days.js';
import { makePdf } from '../server/demo/pdf.js';
import { readPdfTextAt } from '../server/platform/pdf/index.js';
import { DESK } from './support/browser.js';
import { recordNotifications } from './support/notifications.js';
import { browserSuite } from './support/suite.js';

const { hub, visit } = await browserSuite();

const bell = (visitor, count) => visitor.role('button', `Notifications, ${count} unread`).waitFor();
const reason = (hr, label, count) => hr.role('button', new RegExp(`^${label}.* ${count}$`)).waitFor();
const attention = (visitor) => visitor.role('region', 'Needs your attention');

test('HR follows a must-read live, reminds those missing and exports the list', async () => {
    const { admin, department, hire, invite } = await hub.company();
    const { id: departmentId } = await department('Sales');
    const sam = await hire({ fullName: 'Sam Reis', departmentId });
    await hire({ fullName: 'Lea Roth', departmentId });
    await invite({ fullName: 'Ian Vito', departmentId });
    const reader = await visit(sam);
    await reader.tab('Profile');
    const { id } = await admin.post('/posts', {
        isAnnouncement: true,
        requiresAck: true,
        ackDueDay: shiftDay(dayIn('UTC', hub.ctx.now()), 1),
        title: 'Fire drill',
        text: 'Meet at the north gate.',
        audienceDeptIds: [departmentId],
    });
    await reader.role('tab', 'Feed, 1 new').waitFor();

    const hr = await visit(null, { viewport: DESK });
    await hr.signIn(admin, undefined, `console/reach/post/${id}`);
    await reason(hr, 'Never signed in', 1);
    await reason(hr, 'Has not seen it', 2);
    await hr.role('button', 'Remind 2 people').waitFor();

    await reader.tab('Feed');
    await attention(reader).getByText('Due tomorrow').waitFor();
    await reason(hr, 'Seen but not confirmed', 1);
    await bell(reader, 0);

    await hr.press(/^Seen but not confirmed/);
    await hr.sees('Sam Reis');
    await hr.press('Remind 1 person');
    await hr.press('Send reminder');
    await hr.sees('Reminded 1 person');
    await hr.press(/^Show:/);
    await hr.press(/^Everyone/);
    await hr.fill({ 'Search by name or number': 'roth' });
    await hr.seesNo('Sam Reis');
    await hr.sees('Lea Roth');
    await hr.press('Back');
    await hr.sees('Ada Admin reminded 1 person');

    await bell(reader, 1);
    await reader.press(/^Notifications,/);
    await reader.press(/^Unread, Reminder, .*Reminder: Fire drill/);
    await reader.press('I have read this');
    await reader.sees('You confirmed this');
    await hr.sees('1 of 3 seen · 1 confirmed');

    const [download] = await Promise.all([hr.page.waitForEvent('download'), hr.press('Export as CSV')]);
    assert.equal(download.suggestedFilename(), 'Reach - Fire drill.csv');
    assert.match(
        await readFile(await download.path(), 'utf8'),
        /Ian Vito.*Never signed in.*Sam Reis.*"Confirmed"/s,
    );
});

test("a leaver's confirmation of an earlier version is on the certificate, even after deleting", async () => {
    const { admin, hire } = await hub.company({ timeZone: 'Asia/Tokyo' });
    const [leaver, stayer] = [await hire({ fullName: 'Νίκος Παππάς' }), await hire({ fullName: 'Sam Reis' })];
    const { id } = await admin.post('/posts', {
        isAnnouncement: true,
        requiresAck: true,
        title: 'Safety',
        text: 'Wear a helmet.',
    });
    const reader = await visit(leaver);
    await reader.press('I have read this');
    await reader.sees('You confirmed this');
    await reader.tab('Profile');
    await reader.press(/^My confirmations/);
    const [{ confirmedAt }] = (await admin.get(`/posts/${id}/confirmations`)).items;
    const inTokyo = later(confirmedAt, 9 * HOUR).slice(11, 16);
    await reader.sees(new RegExp(`Version 1, .*, ${inTokyo}`));

    await admin.patch(`/posts/${id}`, { text: 'Wear boots too.' });
    await stayer.post(`/posts/${id}/acknowledge`, { version: 2 });
    await admin.post(`/people/${leaver.id}/deactivate`);
    const hr = await visit(null, { viewport: DESK });
    await hr.signIn(admin, undefined, `console/reach/post/${id}`);
    await hr.sees('1 of 1 seen · 1 confirmed');
    await hr.press(/^Confirmed, then left or moved/);
    await hr.sees(new RegExp(`Version 1, .*, ${inTokyo}`));
    await hr.text('Νίκος Παππάς').click();
    await hr.sees('Changed since');

    await admin.delete(`/posts/${id}`);
    await hr.go('console/deleted-must-reads');
    await hr.press(/^Safety/);
    const [download] = await Promise.all([
        hr.page.waitForEvent('download'),
        hr.press('Download the certificate'),
    ]);
    assert.equal(download.suggestedFilename(), 'Confirmations - Safety.pdf');
    const { pages } = await readPdfTextAt(hub.ctx, await download.path());
    assert.match(
        pages.join(' ').replace(/\s+/g, ' '),
        new RegExp(`Wear a helmet.*Νίκος Παππάς .* ${inTokyo}:.*Left the company.*Wear boots too.*Sam Reis`),
    );
});

test('a confirmation made offline counts, unless the text has changed meanwhile', async () => {
    const { admin, hire } = await hub.company();
    const reader = await visit(await hire());
    const { id } = await admin.post('/posts', {
        isAnnouncement: true,
        requiresAck: true,
        title: 'Hours',
        text: 'From 8.',
    });
    const confirmed = async () => (await admin.get(`/posts/${id}/reach`)).acknowledged;
    async function confirmOffline(meanwhile) {
        await reader.role('button', 'I have read this').waitFor();
        await reader.goOffline();
        await reader.press('I have read this');
        await reader.sees('Pending: your confirmation');
        await meanwhile();
        await reader.context.setOffline(false);
    }

    await confirmOffline(() => admin.patch(`/posts/${id}`, { text: 'From 7.', askAgain: true }));
    await reader.sees('Read the new version and confirm again.');
    await reader.sees('From 7.');
    assert.equal(await confirmed(), 0);

    await confirmOffline(async () => assert.equal(await confirmed(), 0));
    await reader.sees('You confirmed this');
    await attention(reader).waitFor({ state: 'hidden' });
    assert.equal(await confirmed(), 1);
});

test('notices raise notifications by kind, open their subject and go away with it', async () => {
    const { admin, hire } = await hub.company();
    const person = await hire();
    const [allowed, denied] = [await visit(), await visit(person)];
    await allowed.context.addInitScript(recordNotifications);
    await allowed.signIn(person, undefined, 'notifications/settings');
    await allowed.sees('This device shows notifications.');
    await Promise.all([
        allowed.page.waitForResponse(/notifications\/settings$/),
        allowed.choose('Announcements'),
    ]);
    await denied.tab('Profile');

    const news = await admin.post('/posts', { isAnnouncement: true, title: 'Picnic', text: 'On Friday.' });
    await bell(denied, 1);
    const { id: fileId } = await admin.upload('document', 'policy.pdf', await makePdf(['Travel policy']));
    const policy = {
        fileId,
        title: 'Travel policy',
        category: 'policy',
        requiresAck: true,
        audience: { deptIds: null },
    };
    const { id } = await admin.post('/documents', policy);
    await denied.role('tab', 'Documents, 1 new').waitFor();
    await allowed.page.waitForFunction(() => globalThis.raised.length > 0);
    assert.deepEqual(await allowed.page.evaluate(() => globalThis.raised.map(({ body }) => body)), [
        'Travel policy',
    ]);

    await allowed.page.evaluate(() => globalThis.raised[0].dispatchEvent(new Event('click')));
    await allowed.press('I have read this');
    await allowed.sees('You confirmed this');
    const { seen, acknowledged } = await admin.get(`/documents/${id}/reach`);
    assert.deepEqual([seen, acknowledged], [1, 1]);

    await bell(denied, 1);
    await denied.press(/^Notifications,/);
    await denied.choose(/^Unread/);
    await denied.role('button', /^Unread, Announcement, .*Picnic/).waitFor();
    await denied.press('Mark all read');
    await denied.sees('You are all caught up');
    await denied.choose('All');
    await denied.sees('Picnic');
    await admin.delete(`/posts/${news.id}`);
    await denied.seesNo('Picnic');
});
