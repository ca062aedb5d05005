import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/lib/browser.js';
import { SAMPLE_PASSWORD } from '../../server/demo/client.js';

export const PHONE = { width: 390, height: 844 };
export const DESK = { width: 1280, height: 800 };

export const launchBrowser = async () =>
    chromium.launch({
        executablePath: await findChromium(),
        args: ['--disable-gpu', '--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
    });

/** A string matches a whole name, and a pattern any part. */
const named = (name) => ({ name, exact: true });

/** One person's browser, worked by the roles and names that a screen reader would announce. */
export async function openVisitor(browser, url, { viewport = PHONE, ...options } = {}) {
    const context = await browser.newContext({ viewport, reducedMotion: 'reduce', ...options });
    const page = await context.newPage();
    page.setDefaultTimeout(20_000);
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack));
    page.on(
        'console',
        (message) =>
            /Content Security Policy|noSuchGlyph|^\w*Error/.test(message.text()) &&
            faults.push(message.text()),
    );

    // Screens beneath the current one stay in the page, hidden from assistive technology.
    const current = page.locator('*:not([aria-hidden="true"], [aria-hidden="true"] *)');
    const text = (content) => page.getByText(content).and(current).filter({ visible: true });
    const role = (kind, name) => page.getByRole(kind, named(name));
    const field = (label) => page.getByLabel(label, { exact: true }).and(current).filter({ visible: true });

    const visitor = {
        page,
        context,
        faults,
        text,
        role,
        field,
        go: (path) => page.goto(`${url}/app/${path}`),
        /** With a dialog open, its button is the last of that name. */
        press: (name) => role('button', name).last().click(),
        tab: (title) => role('tab', new RegExp(`^${title}`)).click(),
        choose: (name) =>
            role('radio', name).or(role('checkbox', name)).or(role('switch', name)).last().click(),
        async fill(values) {
            for (const [label, value] of Object.entries(values)) await field(label).last().fill(value);
        },
        /** Presses a button that opens the file chooser. A file is a path or `{ name, mimeType, buffer }`. */
        async attach(button, files) {
            const [chooser] = await Promise.all([page.waitForEvent('filechooser'), visitor.press(button)]);
            await chooser.setFiles(files);
        },
        /** A first visit fetches the other screens a moment after the first has shown. */
        hasWholeApp: () => page.waitForFunction(() => navigator.serviceWorker.controller),
        goOffline: () => visitor.hasWholeApp().then(() => context.setOffline(true)),
        /** All but the one that names the device, which outlasts a sign-in. */
        signInCookies: async () => (await context.cookies()).filter(({ name }) => name !== 'hr_hub_device'),
        sees: (content, timeout) => text(content).first().waitFor({ timeout }),
        seesNo: (content) => text(content).first().waitFor({ state: 'hidden' }),
        /** Signs in, and arrives at `path` or else the feed, whose title depends on the person's language. */
        async signIn({ email, feedTitle = 'Feed' }, password = SAMPLE_PASSWORD, path = 'sign-in') {
            await visitor.go(path);
            await visitor.fill({ 'E-mail or employee number': email, Password: password });
            await visitor.press('Sign in');
            await role('heading', path === 'sign-in' ? feedTitle : /^(?!HR Hub$)/)
                .first()
                .waitFor();
        },
    };
    return visitor;
}
