import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, later } from '../rules/days.js';
import { announce, twoDepartments } from '../server/testing/posts.js';
import { answer, cardOf, compose, fromMenu, select } from './flows/feed.js';
import { DESK } from './support/browser.js';
import { browserSuite } from './support/suite.js';

const { hub, visit } = await browserSuite();

const MARKUP = '<img src=x onerror=alert(1)> [x](javascript:alert(1))';

const inSpanish = hub.ctx.languages.named('es').translate;

const weightOf = (text) =>
    text.evaluate((element) => element.ownerDocument.defaultView.getComputedStyle(element).fontWeight);

test('HR formats and translates a must-read, and a reader confirms it in their language, offline', async () => {
    const company = await twoDepartments(hub);
    await company.sam.put('/me/language', { language: 'es' });
    const [hr, sam, lea] = await Promise.all([
        visit(company.admin, { viewport: DESK }),
        visit({ ...company.sam, feedTitle: inSpanish('Feed') }),
        visit(company.lea),
    ]);
    const words = { 'Title (optional)': 'Dock 3', Message: `Rules\nWear a vest\nSee the map\n\n${MARKUP}` };
    await compose(hr, words, ['Announcement', 'Must read']);
    for (const [some, tool] of [
        ['Rules', 'Heading'],
        ['Wear a vest\nSee the map', 'Bulleted list'],
        ['vest', 'Bold'],
        ['map', 'Add a link'],
    ]) {
        await select(hr, 'Message', some);
        await hr.press(tool);
    }
    await hr.fill({ 'Web address, e-mail or phone number': 'maps.example/dock' });
    await answer(hr, 'Add a link', 'Add');
    const preview = hr.role('region', 'Preview');
    await preview.getByRole('link', { name: 'map' }).waitFor();
    assert.equal(
        await hr.field('Message').inputValue(),
        `# Rules\n- Wear a **vest**\n- See the [map](https://maps.example/dock)\n\n${MARKUP}`,
    );

    await hr.press(/^Español.*1 person reads this language.*Missing/);
    await hr.fill({ 'Title: Español': 'Muelle 3', 'Message: Español': 'Lleva **chaleco**' });
    await hr.fill({ 'Title (optional)': 'Dock three' });
    await hr.role('button', /^Español.*Outdated/).waitFor();
    await hr.press('Still correct');
    await hr.press(/^Español.*Translated/);
    await hr.press(/^As seen by/);
    await hr.press(/Sam Reis/);
    await preview.getByText('chaleco').waitFor();

    hr.page.once('dialog', (dialog) => dialog.accept());
    await hr.page.reload();
    await hr.sees('This is what you had not yet sent.');
    await hr.press('Publish');
    await answer(hr, 'It goes out now.', 'Publish');

    const card = cardOf(lea, 'Dock three');
    await card.getByRole('heading', { name: 'Rules' }).waitFor();
    assert.equal(await weightOf(card.getByText('vest', { exact: true })), '700');
    await card.getByText(MARKUP).waitFor();
    assert.deepEqual(await card.getByRole('link').allInnerTexts(), ['map']);

    await cardOf(sam, 'Muelle 3').getByText('chaleco').waitFor();
    await sam.goOffline();
    await sam.press(inSpanish('Show the original'));
    await cardOf(sam, 'Dock three').waitFor();
    await sam.press(inSpanish('Show the translation'));
    await sam.press(inSpanish('I have read this'));
    await sam.context.setOffline(false);
    await hr.go('console/announcements');
    await hr.sees(/1 confirmed/);
    const [{ id }] = (await company.admin.get('/announcements?q=chaleco')).items;
    const [line] = (await company.admin.get(`/posts/${id}/confirmations`)).items;
    assert.deepEqual(JSON.parse(line.details), { language: 'es' });

    await company.admin.patch(`/posts/${id}`, { text: 'Wear **boots**' });
    await sam.sees(inSpanish('The original has changed since this was translated.'));
    await sam.press(inSpanish('See what changed'));
    assert.doesNotMatch(
        await sam.page.getByRole('dialog').filter({ hasText: 'boots' }).innerText(),
        /\*|maps\.example/,
    );
});

test('an old post keeps its stars, and is duplicated, kept as a template and ended', async () => {
    const { admin, sam } = await twoDepartments(hub);
    await announce(admin, 'Menu: *fish* today', { title: 'Canteen' });
    const [hr, reader] = await Promise.all([visit(admin, { viewport: DESK }), visit(sam)]);
    await reader.sees('Menu: *fish* today');
    await hr.go('console/announcements');
    await hr.fill({ 'Search announcements': 'nothing' });
    await hr.sees('Nothing found');
    await hr.fill({ 'Search announcements': 'fish' });
    await fromMenu(hr, 'Canteen', 'Duplicate');
    await select(hr, 'Message', 'today');
    await hr.press('Bold');
    await hr.fill({ 'Title (optional)': 'Friday' });
    await hr.press('Keep as a template');
    await answer(hr, 'Everyone who may announce', 'Save');
    await hr.choose('On a date');
    await hr.press('Publish');
    await answer(hr, 'It goes out now.', 'Publish');
    const copy = cardOf(reader, 'Friday');
    await copy.getByText('Menu: *fish* today').waitFor();
    assert.equal(await weightOf(copy.getByText('today', { exact: true })), '700');

    const [{ id, endsAt }] = (await admin.get('/posts')).items;
    assert.ok(Date.parse(endsAt) > Date.now() + 12 * DAY);
    await admin.patch(`/posts/${id}`, { endsAt: later(hub.ctx.now(), 500) });
    await copy.waitFor({ state: 'hidden' });
    await reader.press('Search');
    await reader.fill({ 'Search posts': 'friday' });
    await copy.getByText(/^Ended/).waitFor();

    await hr.press('New announcement');
    await hr.press('Use a template');
    await answer(hr, 'Templates', 'Friday');
    await hr.role('region', 'Preview').getByText('Menu: *fish* today').waitFor();
});

test('an unsent form comes back until it is discarded, and not after signing out', async () => {
    const { sam } = await twoDepartments(hub);
    const writer = await visit(sam);
    writer.page.on('dialog', (dialog) => dialog.accept());
    const comesBack = async () => {
        await writer.fill({ Message: 'Half a thought' });
        await writer.page.reload();
        await writer.sees('This is what you had not yet sent.');
        assert.equal(await writer.field('Message').inputValue(), 'Half a thought');
    };
    await compose(writer, {});
    await comesBack();
    await writer.press('Start over');
    assert.equal(await writer.field('Message').inputValue(), '');
    await comesBack();
    await writer.press('Back');
    await answer(writer, 'Discard your changes?', 'Discard');
    await compose(writer, {});
    await comesBack();

    await writer.go('profile');
    await writer.press('Sign out');
    await writer.role('button', 'Sign in').waitFor();
    await writer.signIn(sam);
    await compose(writer, {});
    await writer.page.reload();
    await writer.role('heading', 'New post').waitFor();
    assert.equal(await writer.field('Message').inputValue(), '');
});
