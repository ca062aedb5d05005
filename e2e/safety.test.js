import assert from 'node:assert/strict';
import { test } from 'node:test';
import { browserSuite } from './support/suite.js';

const MARKUP = `<img src=x onerror="window.ran=1"><script>window.ran=1</script>`;

const { hub, visit } = await browserSuite();
const { admin, hire } = await hub.company();

test('an admin reads the audit log by topic, and markup in it and in the feed stays text', async () => {
    const person = await hire({ fullName: MARKUP });
    await person.post('/posts', { text: `Hello ${MARKUP}` });
    await admin.patch(`/people/${person.id}`, { role: 'hr' });
    const visitor = await visit(admin);
    await visitor.sees(`Hello ${MARKUP}`);
    await visitor.tab('HR');
    await visitor.press(/^Audit log/);
    await visitor.sees(/^Ada Admin · /);
    await visitor.sees(MARKUP);
    await visitor.press('Filter');
    await visitor.choose('Kiosks');
    await visitor.press('Show results');
    await visitor.sees('Nothing matches');
    assert.equal(await visitor.page.evaluate(() => window.ran), undefined);
});

test('the content security policy stops an injected script, and an upload is never a page', async () => {
    const { page, faults, go, sees } = await visit();
    const policy = (await go('sign-in')).headers()['content-security-policy'];
    assert.match(policy, /default-src 'self';script-src 'self' 'wasm-unsafe-eval';/);
    assert.match(policy, /object-src 'none';base-uri 'none';frame-ancestors 'none'/);
    await sees('Sign in');
    await assert.rejects(page.addScriptTag({ content: 'window.ran = 1' }), /Content Security Policy/);
    assert.match(faults.splice(0).join(), /Content Security Policy/);

    const file = await admin.upload('attachment', 'page.html', `<!doctype html>${MARKUP}`);
    const { url } = await admin.get(`/files/${file.id}/link`);
    await assert.rejects(page.goto(url), /Download is starting|ERR_ABORTED/);
    assert.equal(await page.evaluate(() => window.ran), undefined);
    const { headers } = await fetch(url);
    assert.deepEqual(
        ['content-type', 'x-content-type-options', 'content-security-policy'].map((name) =>
            headers.get(name),
        ),
        ['text/plain', 'nosniff', "default-src 'none'; sandbox"],
    );
});
