import { readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { root } from './run.js';

const LEAST_PERCENT = 95;

/** The code that runs only with PostgreSQL or an S3 store. The cluster stage measures it. */
export const CLUSTER_CODE = [
    'server/platform/{bus,database}/postgres.js',
    'server/platform/database/copy.js',
    'server/platform/store/s3.js',
    'server/backup/move.js',
];

/** The arguments that make c8 measure some files, loaded or not, into coverage/. */
export const coverageArgs = ({ include, exclude = [] }) => [
    '--all',
    '--merge-async',
    '--reporter=json-summary',
    '--reporter=html',
    ...include.map((pattern) => `--include=${pattern}`),
    ...['**/*.test.js', 'server/testing/**', ...exclude].map((pattern) => `--exclude=${pattern}`),
];

/** Prints the last run's line coverage, and throws if it is too low, or any access rule has a branch untested. */
export function checkCoverage() {
    const { total, ...files } = JSON.parse(readFileSync(join(root, 'coverage/coverage-summary.json')));
    const measured = Object.entries(files).map(([path, { lines, branches }]) =>
        path.endsWith('access.js')
            ? [path, Math.min(lines.pct, branches.pct), 100]
            : [path, lines.pct, LEAST_PERCENT],
    );
    const lacking = measured.filter(([, percent, least]) => percent < least);
    for (const [path, percent] of lacking) console.log(`  ${percent}% ${relative(root, path)}`);
    const { pct, covered, total: all } = total.lines;
    console.log(`Line coverage: ${pct}% (${covered} of ${all}). See coverage/index.html.`);
    if (pct < LEAST_PERCENT) throw new Error(`Line coverage must be ${LEAST_PERCENT}% or more.`);
    if (lacking.some(([path]) => path.endsWith('access.js')))
        throw new Error('Every branch of an access.js must be tested.');
}
