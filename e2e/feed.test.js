import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makePhoto, makeVideo } from '../server/testing/media.js';
import { announce, twoDepartments } from '../server/testing/posts.js';
import { answer, cardOf, compose, fromMenu } from './flows/feed.js';
import { DESK } from './support/browser.js';
import { stillness } from './support/inPage.js';
import { browserSuite } from './support/suite.js';

const { hub, visit } = await browserSuite();

const photo = async (name) => ({ name, mimeType: 'image/jpeg', buffer: await makePhoto() });

/** The method and path of each request of a visitor from now on. */
function callsOf({ page }) {
    const calls = [];
    page.on('request', (request) => calls.push(`${request.method()} ${new URL(request.url()).pathname}`));
    return calls;
}

test('a post with photos reaches a colleague live, who reacts and comments (acceptance checks 2 and 3)', async () => {
    const company = await twoDepartments(hub);
    await company.admin.post('/posts', { text: 'An older post' });
    const [sam, lea] = await Promise.all([visit(company.sam), visit(company.lea)]);
    await lea.sees('An older post');

    const samCalls = callsOf(sam);
    await compose(sam, { Message: 'Team day, more at https://example.com/day' });
    await sam.attach('Add photos or videos', {
        name: 'long.mp4',
        mimeType: 'video/mp4',
        buffer: await makeVideo(90),
    });
    await sam.sees('Videos can be at most 60 seconds long.');
    assert.ok(!samCalls.includes('POST /files'));

    await sam.attach('Add photos or videos', [await photo('one.jpg'), await photo('two.jpg')]);
    await sam.role('button', 'Remove two.jpg').waitFor();
    await Promise.all([
        sam.page.waitForResponse((reply) => reply.url().endsWith('/posts') && reply.status() === 201),
        sam.press('Publish'),
    ]);
    await lea.sees('Team day', 3000);
    const card = lea.page.getByRole('article').first();
    await card.getByRole('link', { name: 'https://example.com/day' }).waitFor();
    await card
        .getByRole('button', { name: 'Open photo 2 of 2' })
        .locator('img')
        .waitFor({ state: 'attached' });

    // While the first call is held, four more taps come down to one more call.
    let release;
    const held = new Promise((resolve) => (release = resolve));
    await lea.page.route('**/reaction', (route) => held.then(() => route.continue()));
    const leaCalls = callsOf(lea);
    for (const kind of ['Like', 'Like', 'Support', 'Like', 'Celebrate'])
        await card.getByRole('checkbox', { name: kind }).click();
    await card.getByRole('checkbox', { name: 'Celebrate, 1', checked: true }).waitFor();
    release();
    await cardOf(sam, 'Team day').getByRole('checkbox', { name: 'Celebrate, 1', checked: false }).waitFor();
    assert.equal(leaCalls.filter((call) => call.endsWith('/reaction')).length, 2);

    await card.getByRole('button', { name: 'Comment' }).click();
    await lea.fill({ 'Write a comment': 'Lovely day' });
    await lea.press('Send comment');
    await sam.press('1 comment');
    await sam.sees('Lovely day');
    await sam.fill({ 'Write a comment': 'Next year again' });
    await sam.press('Send comment');
    await lea.sees('Next year again');
    await fromMenu(lea, 'Lovely day', 'Edit');
    await lea.fill({ 'Your comment': 'Lovely photos' });
    await answer(lea, 'Edit comment', 'Save');
    await sam.sees('Lovely photos');
    await fromMenu(lea, 'Lovely photos', 'Delete');
    await answer(lea, 'Delete this comment?', 'Delete');
    await sam.seesNo('Lovely photos');

    await fromMenu(sam, 'Team day', 'Edit');
    await sam.fill({ Message: 'Team outing' });
    await sam.press('Remove Photo 2');
    await sam.press('Save');
    await cardOf(lea, /Edited.*Team outing/)
        .getByRole('button', { name: 'Open photo 1 of 1' })
        .waitFor();
    await fromMenu(sam, 'Team outing', 'Delete');
    await answer(sam, 'Delete this post?', 'Delete');
    await lea.sees('No longer available');
    await lea.press('Back');
    const leaver = await company.hire();
    await leaver.post('/posts', { text: 'Goodbye' });
    await company.admin.post(`/people/${leaver.id}/deactivate`);
    await cardOf(lea, /Former employee.*Goodbye/).waitFor();
});

test('the list holds still for a reader who has scrolled, pins fold, and search and the filter narrow it', async () => {
    const { admin, sam, lea } = await twoDepartments(hub);
    await lea.post('/posts', { text: 'Boas férias' });
    for (let number = 1; number <= 25; number++) await lea.post('/posts', { text: `Post ${number}.` });
    const reader = await visit(sam);
    await reader.sees('Post 25.');
    await reader.page.mouse.move(200, 500);
    await reader.page.mouse.wheel(0, 700);
    const top = async () => (await cardOf(reader, 'Post 20.').boundingBox()).y;
    while ((await top()) > 400) await reader.page.waitForTimeout(50);
    await reader.page.evaluate(stillness);
    const before = await top();

    await lea.post('/posts', { text: 'Fresh news' });
    await reader.role('button', 'New posts').waitFor();
    assert.equal(await top(), before);
    assert.equal(await reader.text('Fresh news').count(), 0);
    await reader.press('New posts');
    await reader.sees('Fresh news');

    for (const number of [1, 2, 3, 4, 5]) await announce(admin, `Pin ${number}.`, { pinned: true });
    await cardOf(reader, 'Pin 5.').getByText('New', { exact: true }).waitFor();
    await reader.role('button', 'Show 2 more pinned').waitFor();
    assert.equal(await reader.text('Pin 1.').count(), 0);
    await reader.press('Show 2 more pinned');
    await reader.sees('Pin 1.');

    await reader.press('Search');
    await reader.fill({ 'Search posts': 'FERIAS' });
    await reader.sees('Boas férias');
    await reader.choose('Announcements');
    await reader.sees('Nothing found');
    await reader.press('Close search');
    await reader.sees('Pin 5.');
    assert.equal(await reader.text('Fresh news').count(), 0);
});

test('a refused post keeps its text and can be rewritten, and one written offline waits', async () => {
    const { sam: author, lea } = await twoDepartments(hub);
    const sam = await visit(author);
    await compose(sam, { Message: 'Holiday snap' });
    await sam.attach('Add photos or videos', {
        name: 'broken.jpg',
        mimeType: 'image/jpeg',
        buffer: Buffer.from('not a photo'),
    });
    await sam.role('button', 'Remove broken.jpg').waitFor();
    await sam.press('Publish');
    await sam.role('button', 'Tap to retry').waitFor();
    await sam.press('Edit');
    assert.equal(await sam.field('Message').inputValue(), 'Holiday snap');
    await sam.press('Remove broken.jpg');

    await sam.goOffline();
    await sam.press('Publish');
    await cardOf(sam, /Pending.*Holiday snap/).waitFor();

    // The first text goes out while it is being corrected, so the correction follows as an edit.
    await sam.press('Edit');
    await sam.fill({ Message: 'Holiday story' });
    const listener = await hub.listen(lea, 'feed');
    await sam.context.setOffline(false);
    await listener.next('post.created');
    await sam.press('Publish');
    await cardOf(sam, /Edited.*Holiday story/)
        .getByRole('checkbox', { name: 'Like' })
        .waitFor();
    assert.equal((await lea.get('/posts')).items.length, 1);
});

test('reports hide a post live, its author is told, and HR restores it', async () => {
    const company = await twoDepartments(hub);
    const { id: postId } = await company.sam.post('/posts', { text: 'Tickets for sale' });
    for (const other of [await company.hire(), await company.hire()])
        await other.post('/reports', { postId, reason: 'Spam' });
    const [hr, sam, lea] = await Promise.all([
        visit(company.admin, { viewport: DESK }),
        visit(company.sam),
        visit(company.lea),
    ]);
    await hr.go('console/moderation');
    await hr.sees('2 reports');

    await fromMenu(lea, 'Tickets for sale', 'Report');
    await lea.fill({ 'What is wrong?': 'Advertising' });
    await lea.press('Send report');
    await lea.seesNo('Tickets for sale');
    await hr.sees('Hidden until reviewed');
    await hr.sees('Advertising');
    await sam.press(/^Notifications/);
    await sam.press(/Your post was hidden/);
    await sam.sees('hidden until HR has reviewed it');

    await hr.press('Restore');
    await hr.sees('Nothing to review');
    await lea.sees('Tickets for sale');
    await sam.sees('HR has reviewed this and restored it.');
});

test("a comment's notice opens at that comment and reads the post's others, and times grow older", async () => {
    const { sam, lea } = await twoDepartments(hub);
    const { id } = await sam.post('/posts', { text: 'Ideas?' });
    const say = (person, text) => person.post(`/posts/${id}/comments`, { text });
    for (let count = 0; count < 20; count++) await say(sam, `Before ${count}`);
    await say(lea, 'A garden');
    for (let count = 0; count < 32; count++) await say(sam, `After ${count}`);
    await say(lea, 'A gym');
    const author = await visit();
    await author.page.clock.install();
    await author.signIn(sam);
    await author.sees('Just now');
    await author.page.clock.fastForward('02:00');
    await author.sees('2 min ago');

    await author.press(/^Notifications/);
    await author.press(/A garden/);
    const comment = await cardOf(author, 'A garden').elementHandle();
    await author.page.waitForFunction((card) => {
        const { top, bottom } = card.getBoundingClientRect();
        return top > 0 && bottom < innerHeight;
    }, comment);
    await author.go('feed');
    await author.role('button', 'Notifications, 0 unread').waitFor();
    assert.equal((await sam.get('/notifications')).unreadCount, 0);
});
