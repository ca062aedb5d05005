import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, dayIn, instantIn, later } from '../rules/days.js';
import { makePdf } from '../server/demo/pdf.js';
import { announce, twoDepartments } from '../server/testing/posts.js';
import { answer, cardOf, compose, fromMenu } from './flows/feed.js';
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
        'Departments',
    ]);
    await hr.press('Publish');
    await hr.sees('Choose at least one department, or everyone.');
    await hr.choose('Sales');
    await hr.sees('Reaches 1 person');
    await hr.attach('Attach a PDF', {
        name: 'Policy.pdf',
        mimeType: 'application/pdf',
        buffer: await makePdf(['The whole policy']),
    });
    await hr.role('button', 'Remove Policy.pdf').waitFor();
    await hr.press('Preview');
    await answer(hr, /Remote work.*Two days a week.*Policy\.pdf/, 'Close');

    // Backing out of the question publishes nothing and loses nothing.
    await hr.press('Publish');
    await answer(hr, 'It goes to Sales (1 person) now.', 'Cancel');
    await hr.press('Back');
    await answer(hr, 'Discard your changes?', 'Keep editing');
    assert.deepEqual((await company.sam.get('/posts')).items, []);
    await hr.press('Publish');
    await answer(hr, 'It goes to Sales', 'Publish');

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
    await hr.fill({ Message: 'Fire drill' });
    await hr.press('Save draft');
    await hr.choose('Drafts');
    await hr.press(/^Fire drill/);

    const day = dayIn(timeZone, later(hub.ctx.now(), 2 * DAY));
    for (const choice of ['Pin to the top', 'Later']) await hr.choose(choice);
    await hr.fill({ 'Goes out: day': '2020-01-01' });
    await hr.press('Schedule');
    await hr.sees('Choose a time in the future.');
    await hr.fill({ 'Goes out: day': day, 'Goes out: time': '08:30' });
    await hr.press('Schedule');
    await answer(hr, /everyone in the company \(3 people\) on .*08:30/, 'Schedule');
    await hr.sees('No drafts');
    await hr.choose('Scheduled');
    await hr.sees(/Goes out .*08:30/);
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
