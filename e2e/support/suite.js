import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';
import { startHub } from '../../server/testing/hub.js';
import { launchBrowser, openVisitor } from './browser.js';

/**
 * A real server and a browser for one test file. `visit(person)` opens a signed-in visitor, and `visit()` a
 * guest. Visitors close after each test, which fails if any of their pages threw.
 */
export async function browserSuite(flags) {
    const [hub, browser] = await Promise.all([startHub(flags), launchBrowser()]);
    const visitors = [];
    afterEach(async () => {
        const closing = visitors.splice(0);
        await Promise.all(closing.map(({ context }) => context.close()));
        assert.deepEqual(
            closing.flatMap(({ faults }) => faults),
            [],
        );
    });
    after(async () => {
        await browser.close();
        await hub.close();
    });
    async function visit(person, options) {
        const visitor = await openVisitor(browser, hub.url, options);
        visitors.push(visitor);
        if (person) await visitor.signIn(person);
        return visitor;
    }
    return { hub, visit };
}
