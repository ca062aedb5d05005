import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, dayIn, instantIn, later } from '../rules/days.js';
import { makePdf } from '../server/demo/pdf.js';
import { announce, twoDepartments } from '../server/testing/posts.js';
import { addressTo, answer, cardOf, compose, fromMenu } from './flows/feed.js';
import { pdfFile } from './flows/documents.js';
import { DESK } from './support/browser.js';
import { browserSuite } from './support/suite.js';

const { hub, visit } = await browserSuite();

test('a must-read goes to one department, is confirmed, edited and confirmed again', async () => {
    const company = await twoDepartments(hub);
    const [hr, sam, lea] = await Promise.all([
        visit(company.admin, { viewport: DESK }),
        visit(company.sam),
        visit(company.lea),
    ]);
    await compose(hr, { 'Title (optional)': 'Remote work', Message: 'Two days a week.' }, [
        'Announcement',
        'Must read',
        'Allow comments',
        'Chosen people',
    ]);
    await hr.press('Publish');
    await hr.sees('Choose who this is for.');
    await addressTo(hr, 'Departments', 'Sales');
    await hr.sees('That is 1 person.');
    await hr.attach('Attach a PDF', {
        name: 'Policy.pdf',
        mimeType: 'application/pdf',
        buffer: await makePdf(['The whole policy']),
    });
    await hr.role('button', 'Remove Policy.pdf').waitFor();
    await hr
        .role('region', 'Preview')
        .filter({ hasText: /Remote work.*Two days a week.*Policy\.pdf/ })
        .waitFor();

    // Backing out of the question publishes nothing and loses nothing.
    await hr.press('Publish');
    await answer(hr, 'Everyone in Sales. That is 1 person.', 'Cancel');
    await hr.press('Back');
    await answer(hr, 'Discard your changes?', 'Keep editing');
    assert.deepEqual((await company.sam.get('/posts')).items, []);
    await hr.press('Publish');
    await answer(hr, 'It goes out now.', 'Publish');

    await sam.sees('Needs your attention');
    assert.equal(await sam.role('button', 'Comment').count(), 0);
    await sam.press(/^Policy\.pdf/);
    await sam.sees('The whole policy');
    await sam.press('Back');
    await sam.press('I have read this');
    await sam.sees('You confirmed this');
    await sam.seesNo('Needs your attention');
    await hr.go('console/announcements');
    await hr.sees('1 of 1 seen · 1 confirmed');

    await fromMenu(hr, 'Remote work', 'Edit');
    await hr.fill({ Message: 'Three days a week.' });
    await hr.press('Save');
    await hr.sees(/· 0 confirmed/);
    await sam.sees('This has changed. Please confirm again.');
    await sam.press('See what changed');
    await answer(sam, /Two\s*Three days a week/, 'Close');
    await sam.press('I have read this');
    await hr.sees('1 of 1 seen · 1 confirmed');
    await fromMenu(sam, 'Three days', 'Ask HR about this');
    await sam.role('heading', 'New request').waitFor();
    await sam.go('feed');

    await lea.sees('No posts yet, be the first.');
    await company.admin.patch(`/people/${company.lea.id}`, { departmentId: company.sales.id });
    await lea.sees('Three days a week.');
    await sam.sees('Three days a week.');
    await company.admin.patch(`/people/${company.sam.id}`, { departmentId: company.legal.id });
    await sam.sees('No posts yet, be the first.');
});

test("a draft is scheduled on the company's clocks, goes out pinned, and HR orders the pins", async () => {
    const timeZone = 'Asia/Tokyo';
    const company = await twoDepartments(hub, { timeZone });
    await announce(company.admin, 'Older pin', { pinned: true });
    const [hr, sam] = await Promise.all([
        visit(company.admin, { viewport: DESK, timezoneId: 'America/Lima' }),
        visit(company.sam),
    ]);
    await hr.go('console/announcements');
    await hr.press('New announcement');
    await hr.fill({ 'Title (optional)': 'Fire drill' });
    await hr.press('Save draft');
    await hr.choose('Drafts');
    await cardOf(hr, 'Fire drill').getByText('Fire drill').click();

    const day = dayIn(timeZone, later(hub.ctx.now(), 2 * DAY));
    for (const choice of ['Pin to the top', 'Later']) await hr.choose(choice);
    await hr.role('radio', 'No end date').waitFor();
    await hr.fill({ Message: 'Meet outside.', 'Goes out: day': '2020-01-01' });
    await hr.press('Schedule');
    await hr.sees('Choose a time in the future.');
    await hr.fill({ 'Goes out: day': day, 'Goes out: time': '08:30' });
    await hr.press('Schedule');
    await answer(hr, /08:30.*Everyone in the company. That is 3 people/, 'Schedule');
    await hr.sees('No drafts');
    await hr.choose('Scheduled');
    await hr.sees(/Goes out .*08:30/);
    await cardOf(hr, 'Fire drill').getByText('Fire drill').click();
    await hr.press('Move to drafts');
    await answer(hr, /will not go out on .*08:30/, 'Keep it scheduled');
    await hr.press('Back');
    const [{ id, publishAt }] = (await company.admin.get('/announcements?state=scheduled')).items;
    assert.equal(publishAt, instantIn(timeZone, day, '08:30'));
    assert.equal(await sam.text('Fire drill').count(), 0);

    await company.admin.patch(`/posts/${id}`, { publishAt: later(hub.ctx.now(), 1000) });
    const firstCard = (text) => sam.page.getByRole('article').first().getByText(text).waitFor();
    await firstCard('Fire drill');
    await hr.sees('Nothing is scheduled');
    await hr.choose('Pinned');
    await hr.press('Move down: Fire drill');
    await firstCard('Older pin');
    await fromMenu(hr, 'Older pin', 'Unpin');
    await firstCard('Fire drill');
    await cardOf(sam, 'Older pin').getByText('Pinned').waitFor({ state: 'hidden' });
});

test("a plant's announcer writes to its night shift, and can find no pay anywhere", async () => {
    const company = await hub.company();
    const [north, south] = await Promise.all(['North plant', 'South plant'].map(company.site));
    const groupIds = [(await company.group('Night shift')).id];
    const [nia, dan, sol, pat] = await Promise.all([
        company.hire({ fullName: 'Nia Night', siteId: north.id, groupIds }),
        company.hire({ siteId: north.id }),
        company.hire({ fullName: 'Sol South', siteId: south.id, groupIds }),
        company.hire({ siteId: north.id }),
    ]);
    await company.grant(pat, { permission: 'announce', siteIds: [north.id] });
    const slip = await makePdf([nia.fullName, 'Net pay 4,321.09']);
    const { id: fileId } = await company.admin.upload('document', `${nia.employeeNumber}_2026_04.pdf`, slip);
    const batch = await company.admin.post('/payslip-batches', { fileIds: [fileId] });
    const [payslip] = (await nia.get('/payslips')).items;

    const [announcer, reader] = await Promise.all([visit(pat), visit(nia)]);
    const replies = [];
    announcer.page.on('response', (reply) => {
        if (reply.headers()['content-type']?.includes('json')) replies.push(reply.text().catch(() => ''));
    });
    await compose(announcer, { Message: 'Use gate 2 tonight.' }, ['Announcement', 'Must read']);
    await addressTo(announcer, 'Groups', 'Night shift');
    await announcer.press('Publish');
    await answer(announcer, 'Everyone in Night shift at North plant. That is 1 person.', 'Publish');
    await reader.press('I have read this');
    for (const other of [dan, sol]) assert.deepEqual((await other.get('/posts')).items, []);

    await announcer.go('console');
    await announcer.sees('Drafts, schedule, pins and reach');
    assert.equal(await announcer.text(/payslip|Moderation/i).count(), 0);
    await announcer.press(/^Announcements/);
    await announcer.sees('1 of 1 seen · 1 confirmed');
    const pages = [
        `console/payslips/${batch.id}`,
        `console/people/${nia.id}?segment=payslips`,
        `payslips/${payslip.id}`,
        `files/${payslip.fileId}`,
    ];
    for (const path of pages) {
        await announcer.go(path);
        await announcer.role('heading', /./).first().waitFor();
        await announcer.page.getByRole('progressbar').waitFor({ state: 'hidden' });
        assert.equal(await announcer.text(/4.?321/).count(), 0, path);
    }
    assert.doesNotMatch((await Promise.all(replies)).join(), /4,?321\.09|Sol South/);
    for (const url of [
        `/payslips?employeeId=${nia.id}`,
        `/payslip-batches/${batch.id}`,
        `/files/${payslip.fileId}/link`,
    ])
        assert.doesNotMatch(
            JSON.stringify(await pat.get(url).catch(({ status }) => status)),
            /4321|fileId/,
            url,
        );
});

test("an edit leaves a colleague's changes, and a clash shows both texts", async () => {
    const { admin, sales } = await twoDepartments(hub);
    const { id } = await announce(admin, 'Wrong date');
    const url = `/posts/${id}`;
    const hr = await visit(admin);
    await fromMenu(hr, 'Wrong date', 'Edit');
    await hr.choose('Pin to the top');
    await admin.patch(url, { text: 'Right date', audienceDeptIds: [sales.id] });
    await hr.press('Save');
    await hr.role('heading', 'Feed').waitFor();
    const { text, audienceDeptIds, pinned } = await admin.get(url);
    assert.deepEqual([text, audienceDeptIds, pinned], ['Right date', [sales.id], true]);

    await fromMenu(hr, 'Right date', 'Edit');
    await hr.fill({ Message: 'My words' });
    await admin.patch(url, { text: 'Their words' });
    for (const choice of ['Keep editing', 'Use mine']) {
        assert.equal((await admin.get(url)).text, 'Their words');
        await hr.press('Save');
        await answer(hr, /Their words.*My words/, choice);
    }
    await cardOf(hr, 'My words').waitFor();
    await fromMenu(hr, 'My words', 'Delete');
    await answer(hr, 'kept for the record', 'Delete');
    await hr.sees('No posts yet');
});

test('Back asks while an announcement uploads, a failure loses nothing, and a late success closes no other screen', async () => {
    const { admin } = await hub.company();
    const hr = await visit(admin);
    const uploads = [];
    await hr.page.route('**/files', (route) => uploads.push(route));
    async function publishAndGoBack(choice) {
        const started = hr.page.waitForRequest('**/files');
        await hr.press('Publish');
        await answer(hr, 'It goes out now.', 'Publish');
        await started;
        await hr.press('Back');
        await answer(hr, 'This is still being sent', choice);
    }
    await compose(hr, { Message: 'With a guide' }, ['Announcement']);
    await hr.attach('Attach a PDF', pdfFile('Guide.pdf', await makePdf(['Guide'])));
    await publishAndGoBack('Wait');
    await uploads.pop().fulfill({ status: 415, json: { code: 'wrong_type', message: 'Not this time.' } });
    await hr.sees('Not this time.');
    assert.equal(await hr.field('Message').inputValue(), 'With a guide');

    await publishAndGoBack('Leave anyway');
    await hr.press(/^Notifications/);
    await hr.role('heading', 'Notifications').waitFor();
    await uploads.pop().continue();
    await hr.sees('Published');
    assert.ok(await hr.role('heading', 'Notifications').isVisible());
});
