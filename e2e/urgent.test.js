import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE_PASSWORD } from '../server/demo/client.js';
import { eventually } from '../server/testing/remote.js';
import { DESK } from './support/browser.js';
import { browserSuite } from './support/suite.js';

const { hub, visit } = await browserSuite();

const coverOf = (visitor) => visitor.role('dialog', 'Urgent notice');
const rowOf = (hr, name) => hr.page.getByRole('row').filter({ hasText: name });

test('a roll call goes out in three taps, is answered offline and changed, and ends with the all-clear', async () => {
    const { admin, hire } = await hub.company();
    const sam = await hire({ fullName: 'Sam Reis' });
    const lea = await hire({ fullName: 'Lea Roth', phone: '+44 7700 900123' });
    const [hr, reader] = await Promise.all([visit(admin, { viewport: DESK }), visit(sam)]);
    await reader.hasWholeApp();
    await hr.go('console');
    await hr.press(/^Urgent notice/);
    await hr.choose('Leave the building');
    await hr.sees('Nothing wakes a closed phone, and e-mail is not set up.');
    await hr.press('Send now');

    await coverOf(reader).getByText('Leave the building now').waitFor();
    await reader.page.keyboard.press('Escape');
    await reader.goOffline();
    await reader.page.waitForTimeout(500);
    await reader.page.reload();
    await coverOf(reader).getByRole('button', { name: 'I need help' }).click();
    await coverOf(reader).getByText('has not reached HR yet').waitFor();
    await reader.context.setOffline(false);
    await coverOf(reader)
        .getByText('You said that you need help. If you are in danger, call the emergency number.')
        .waitFor();
    await rowOf(hr, 'Sam Reis').getByText('Needs help').waitFor();
    await hr.role('button', 'Call Lea Roth on +44 7700 900123').waitFor();

    await reader.press('Close');
    assert.equal(await reader.role('checkbox', /^Celebrate/).count(), 0);
    await reader.press('I am safe');
    await rowOf(hr, 'Sam Reis').getByText('Safe').waitFor();

    const late = await visit();
    await late.signIn(lea, undefined, 'documents');
    await coverOf(late).waitFor();
    await rowOf(hr, 'Lea Roth').getByRole('checkbox').click();
    await hr.press('Mark safe');
    await hr.role('dialog', 'Mark Lea Roth safe?').getByRole('button', { name: 'Mark safe' }).click();
    await coverOf(late).getByText('HR has marked you safe.').waitFor();

    await hr.press('All clear');
    await hr.press('Give the all-clear');
    await coverOf(late).waitFor({ state: 'hidden' });
    await reader.sees(/^All clear since/);
});

test('a notice is read in translation and confirmed, takes private replies, and becomes a roll call', async () => {
    const { admin, hire } = await hub.company();
    const sam = await hire({ fullName: 'Sam Reis' });
    const { id } = await admin.post('/posts', {
        ...{ isAnnouncement: true, urgent: true, privateReplies: true, language: 'de' },
        ...{ text: 'Halle 2 ist gesperrt', translations: { en: { text: 'Hall 2 is <b>closed</b>' } } },
    });
    const [hr, reader] = await Promise.all([visit(admin), visit()]);
    await reader.signIn(sam, undefined, `posts/${id}`);
    await coverOf(reader).getByText('Hall 2 is <b>closed</b>').waitFor();
    await coverOf(reader).getByRole('button', { name: 'Show the original' }).click();
    await coverOf(reader).getByText('Halle 2 ist gesperrt').waitFor();
    await coverOf(reader).getByRole('button', { name: 'I have read this' }).click();
    await reader.sees(/^You confirmed this/);

    await hr.press('Private replies');
    await reader.fill({ 'Write a private reply': 'My keys are in there' });
    await reader.press('Send comment');
    await hr.press('Reply to Sam Reis');
    await hr.fill({ 'Your reply': 'We will fetch them' });
    await hr.press('Send');
    await hr.sees('Private, to Sam Reis');
    await reader.sees('We will fetch them');

    await hr.go(`posts/${id}/edit`);
    await hr.choose(/^Roll call/);
    await hr.sees('Connected now');
    await hr.press(/^Save/);
    await coverOf(reader).getByRole('button', { name: 'I am safe' }).click();
    await coverOf(reader).waitFor({ state: 'hidden' });
});

test('a roll call is answered in Polish, offline, and reaches the board', async () => {
    const { admin, hire } = await hub.company();
    const sam = await hire({ fullName: 'Sam Reis' });
    await sam.put('/me/language', { language: 'pl' });
    const { id } = await admin.post('/posts', {
        ...{ isAnnouncement: true, urgent: true, rollCall: true, language: 'en' },
        ...{ text: 'Leave hall 2', translations: { pl: { text: 'Opuść halę 2' } } },
    });
    const t = hub.ctx.languages.named('pl').translate;
    const reader = await visit(null, { locale: 'pl' });
    await reader.go('sign-in');
    await reader.role('textbox').first().fill(sam.email);
    await reader.fill({ [t('Password')]: SAMPLE_PASSWORD });
    await reader.press(t('Sign in'));
    const cover = reader.role('dialog', t('Urgent notice'));
    await cover.getByText('Opuść halę 2').waitFor();

    await reader.goOffline();
    await cover.getByRole('button', { name: t('I need help') }).click();
    await reader.context.setOffline(false);
    await cover
        .getByText(t('You said that you need help. If you are in danger, call the emergency number.'))
        .waitFor();
    assert.doesNotMatch(await cover.innerText(), /help|safe|notice/i);
    await eventually(async () => assert.equal((await admin.get(`/posts/${id}/roll-call`)).counts.help, 1));
});
