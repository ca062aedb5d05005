import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { root } from '../../../scripts/lib/run.js';

const query = (selector) =>
    JSON.parse(
        execFileSync('npm', ['query', '--package-lock-only', selector], { cwd: root, maxBuffer: 1e8 }),
    );

test('every package that the server installs takes the oldest Node that it names', () => {
    const [{ engines, dependencies }] = query(':root');
    const oldest = `${engines.node.replace('>=', '')}.0`;
    const refuses = `:attr(engines, [node]):not(:semver(${oldest}, :attr(engines, [node]), satisfies))`;
    const selectors = Object.keys(dependencies).flatMap((name) => [
        `:root > [name="${name}"]${refuses}`,
        `:root > [name="${name}"] ${refuses}`,
    ]);
    assert.deepEqual(
        query(selectors.join(', ')).map(({ pkgid }) => pkgid),
        [],
    );
});
