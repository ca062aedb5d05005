import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withoutNote } from '../rules/translator.js';
import { allMessages } from '../scripts/lib/messages.js';
import { SAMPLE_PASSWORD } from '../server/demo/client.js';
import { slipPdf } from '../server/demo/payroll.js';
import { payrollCompany } from '../server/testing/payroll.js';
import { pseudoLocales } from '../server/testing/pseudoLanguages.js';
import { browserSuite } from './support/suite.js';

const { hub, visit } = await browserSuite({ locales: pseudoLocales() });

/** Runs in the page: all that it shows or tells a screen reader, but for the pages of a PDF. */
const everythingSaid = () =>
    [...document.querySelectorAll('[dir="auto"], [aria-label], [placeholder]')]
        .flatMap((element) => [
            element.dir === 'auto' && element.textContent,
            element.ariaLabel,
            element.placeholder,
        ])
        .filter(Boolean);

const wordsIn = (texts) => texts.flatMap((text) => text.toLowerCase().match(/\p{L}{3,}/gu) ?? []);

/** The words of the English messages that a language does not share, less those of names in the test. */
function englishFor({ app, server }, names) {
    const known = new Set(wordsIn([...Object.values(app), ...Object.values(server), ...names]));
    const english = wordsIn(Object.values(allMessages()).flat().map(withoutNote));
    return new Set(english.filter((word) => !known.has(word)));
}

async function fromInviteToPayslip(code) {
    const language = hub.ctx.languages.named(code);
    const t = language.translate;
    const company = await payrollCompany(hub);
    const person = await company.admin.post('/people', {
        fullName: 'Zofia Wójcik',
        employeeNumber: '000777',
        email: `zofia@${code}.example`,
    });
    const post = await company.admin.post('/posts', {
        isAnnouncement: true,
        requiresAck: true,
        title: 'Próbna ewakuacja',
        text: 'Zbiórka przy bramie.',
    });
    await company.send({ '000777_2025_04.pdf': slipPdf(person, '1,234.50') });
    const {
        fullName,
        company: { name },
    } = await company.admin.get('/me');
    const english = englishFor(language, [fullName, name, person.email, 'HR Hub PDF']);

    const zofia = await visit(null, { locale: code });
    const said = [];
    async function reads(role, name) {
        await zofia.role(role, name).first().waitFor();
        said.push(...(await zofia.page.evaluate(everythingSaid)));
    }
    await zofia.go(`invite?code=${person.inviteCode}`);
    await zofia.press(t('Join'));
    await reads('button', t('Join'));
    await zofia.fill({ [t('New password')]: SAMPLE_PASSWORD });
    await zofia.press(t('Join'));
    await reads('button', t('I have read this'));
    await zofia.press(t('I have read this'));
    await zofia.role('button', t('I have read this')).waitFor({ state: 'hidden' });
    await reads('heading', t('Feed'));
    await zofia.tab(t('Documents'));
    const april = new RegExp(
        new Date('2025-04-15').toLocaleDateString(language.locale, { month: 'long', year: 'numeric' }),
        'i',
    );
    await reads('button', april);
    await zofia.press(april);
    await zofia.sees('Employee: Zofia Wójcik');
    await reads('button', t('Back'));

    assert.equal((await company.admin.get(`/posts/${post.id}/reach`)).acknowledged, 1);
    assert.deepEqual(
        said.filter((text) => wordsIn([text]).some((word) => english.has(word))),
        [],
    );
}

test('from an invite to a confirmed must-read and an opened payslip in Polish, with no English', () =>
    fromInviteToPayslip('pl'));

test('a choice applies at once, keeps what was typed, turns the layout, and becomes the person’s own', async () => {
    const { name, translate: t } = hub.ctx.languages.named('qab');
    const person = await (await hub.company()).hire();
    const visitor = await visit();
    const fetched = new Set();
    visitor.page.on('request', (request) => fetched.add(/\/languages\/(.+)/.exec(request.url())?.[1]));
    await visitor.go('sign-in');
    await visitor.fill({ 'E-mail or employee number': person.email, Password: 'not my password' });
    await visitor.press(/^Language/);
    await visitor.choose(name);
    await visitor.press(t('Sign in'));
    await visitor.sees(t('Wrong e-mail or password.'));
    await visitor.fill({ [t('Password')]: SAMPLE_PASSWORD });
    await Promise.all([visitor.page.waitForResponse('**/me/language'), visitor.press(t('Sign in'))]);
    assert.equal((await person.get('/me')).language, 'qab');
    const leftOf = async (title) => (await visitor.role('tab', t(title)).boundingBox()).x;
    assert.ok((await leftOf('Feed')) > (await leftOf('Profile')));
    assert.deepEqual([...fetched].filter(Boolean), ['en', 'qab']);

    await visitor.goOffline();
    await visitor.page.reload();
    await visitor.tab(t('Profile'));
    await visitor.context.setOffline(false);
    await visitor.press(new RegExp(`^${t('Language')}`));
    await visitor.choose(t('Same as this device'));
    await visitor.role('heading', 'Profile').waitFor();
});

test('the browser app can be added to a home screen', async () => {
    const { page, go } = await visit();
    await go('');
    const address = await page.locator('link[rel="manifest"]').evaluate((link) => link.href);
    const { icons, display } = await (await fetch(address)).json();
    assert.equal(display, 'standalone');
    for (const { src } of icons)
        assert.equal((await fetch(new URL(src, address))).headers.get('content-type'), 'image/png');
});
