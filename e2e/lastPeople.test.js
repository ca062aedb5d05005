import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { SAMPLE_PASSWORD } from '../server/demo/client.js';
import { pagesIn } from '../server/testing/documents.js';
import { openMailbox } from '../server/testing/mailbox.js';
import { makePhoto } from '../server/testing/media.js';
import { announce } from '../server/testing/posts.js';
import { pseudoLocales } from '../server/testing/pseudoLanguages.js';
import { answer, compose } from './flows/feed.js';
import { DESK } from './support/browser.js';
import { browserSuite } from './support/suite.js';

const mailbox = await openMailbox();
const { hub, visit } = await browserSuite({ smtpUrl: mailbox.url, locales: pseudoLocales() });
after(mailbox.close);

const MARKUP = '<b>Green</b> lanes';

/** Runs in the page: all that it has stored on the device. */
async function storedOnDevice() {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const stored = [{ ...localStorage }];
    for (const { name } of await indexedDB.databases()) {
        const db = await result(indexedDB.open(name));
        for (const store of db.objectStoreNames)
            stored.push(await result(db.transaction(store).objectStore(store).getAll()));
    }
    return JSON.stringify(stored).replaceAll('\\', '');
}

test('a must-read with a question is mailed in full, and confirmed only online with the right answer', async () => {
    const { admin, hire } = await hub.company();
    const person = await hire();
    const hr = await visit(admin, { viewport: DESK });
    await compose(hr, { 'Title (optional)': 'Forklifts', Message: `Walk on ${MARKUP}.` }, [
        'Announcement',
        'Must read',
        'Full text',
    ]);
    await hr.press('Add a question');
    await hr.fill({ 'Question 1': 'Where do you walk?', 'Answer 1': 'Anywhere', 'Answer 2': MARKUP });
    await hr.press('Publish');
    await hr.sees('Mark the right answer.');
    await hr.choose(MARKUP);
    await hr.press('Publish');
    await answer(hr, 'It goes out now.', 'Publish');
    await hr.role('article').waitFor();
    await hub.settle();
    assert.ok(mailbox.to(person.email).some(({ text }) => text.includes(`Walk on ${MARKUP}.`)));

    const [{ id }] = (await admin.get('/announcements')).items;
    await admin.patch(`/posts/${id}`, { translations: { pl: { text: 'Chodź zielonym pasem.' } } });
    await hr.go(`posts/${id}/edit`);
    await hr.role('group', 'Question 1').getByRole('radio', { name: 'Polski' }).click();
    await hr.fill({ 'Question 1': 'Którędy?', 'Answer 1': 'Wszędzie', 'Answer 2': MARKUP });
    await hr.press(/^Save$/);
    await hr.role('group', 'Question 1').waitFor({ state: 'hidden' });

    const t = hub.ctx.languages.named('pl').translate;
    const reader = await visit(null, { locale: 'pl' });
    await reader.go('sign-in');
    await reader.role('textbox').first().fill(person.email);
    await reader.fill({ [t('Password')]: SAMPLE_PASSWORD });
    await reader.press(t('Sign in'));
    await reader.press(
        t('{count, plural, one {Answer # question to confirm} other {Answer # questions to confirm}}', {
            count: 1,
        }),
    );
    await reader.choose('Wszędzie');
    await reader.goOffline();
    await reader.sees(t('Your answers can be checked only when you are online.'));
    assert.ok(await reader.role('button', t('I have read this')).isDisabled());
    let stored = '';
    for (let tries = 0; !stored.includes('Anywhere'); tries++) {
        assert.ok(tries < 100, 'The must-read is not kept offline.');
        stored = await sleep(100).then(() => reader.page.evaluate(storedOnDevice));
    }
    assert.doesNotMatch(stored, /"right(Choices)?":[^n]/);

    await reader.context.setOffline(false);
    await reader.press(t('I have read this'));
    await reader.role('alert').waitFor();
    await hr.go(`console/reach/post/${id}`);
    await hr.sees('Missed at the first try');
    await hr.sees(/seen · 0 confirmed/);
    await reader.choose(MARKUP);
    await reader.press(t('I have read this'));
    await hr.sees('Everyone has confirmed it.');

    await hr.role('link', 'Reach over time').click();
    await hr.role('button', /^Forklifts.*Day 100%/).waitFor();
});

test("a site's lead prints for the last people and records them as told, and one still confirms", async () => {
    const { admin, site, hire, invite, grant } = await hub.company();
    const { id: siteId } = await site('North');
    const [lead, sam] = [
        await hire({ fullName: 'Lena Lead', siteId }),
        await hire({ fullName: 'Sam Reis', siteId }),
    ];
    await Promise.all([invite({ fullName: 'Ian Vito', siteId }), hire({ fullName: 'Sue South' })]);
    await grant(lead, { permission: 'announce', siteIds: [siteId] });
    const { id } = await announce(admin, MARKUP, { title: 'Safety', requiresAck: true });
    const [lena, reader] = await Promise.all([visit(lead, { viewport: DESK }), visit(sam)]);
    await lena.press('I have read this');
    await lena.sees('You confirmed this');
    await lena.press('Options for this announcement');
    await lena.press('Tell in person');

    async function printed(title) {
        await lena.press(title);
        const [download] = await Promise.all([lena.page.waitForEvent('download'), lena.press('Download')]);
        await lena.press('Close');
        await lena.role('dialog').waitFor({ state: 'hidden' });
        return (await pagesIn(hub.ctx, await readFile(await download.path()))).join('\f');
    }
    assert.ok((await printed('Poster')).includes(MARKUP));
    assert.deepEqual((await printed('Sign-off sheet')).match(/North|Lena|Ian|Sam|Sue/g), [
        'North',
        'Ian',
        'Sam',
    ]);

    await lena.choose('Select all');
    await lena.press('Told in person');
    await lena.sees('Ian Vito, Sam Reis');
    await lena.attach('Add a photo or scan', {
        name: 'sheet.jpg',
        mimeType: 'image/jpeg',
        buffer: await makePhoto({ width: 300, height: 400 }),
    });
    await lena.press('Record 2 people');
    await lena.sees('No one is missing');
    await reader
        .role('article')
        .getByText(/^Told in person on/)
        .waitFor();

    const hr = await visit(null, { viewport: DESK });
    await hr.signIn(admin, undefined, `console/reach/post/${id}`);
    await hr.sees(/1 confirmed · 2 told in person/);
    await reader.press('I have read this');
    await hr.sees(/2 confirmed · 1 told in person/);
    await hr.press(/^2 people told on .*Lena Lead, with a signed sheet/);
    await hr.role('heading', 'Signed sheet').waitFor();
    await reader.go('confirmations');
    await reader.sees(/Told in person on .* Recorded by Lena Lead/);
});
