import { readFileSync } from 'node:fs';
import { LRUCache } from 'lru-cache';
import { indexRoster } from '../../../../rules/payslipRoster.js';

const read = (path) =>
    indexRoster(
        readFileSync(path, 'utf8')
            .trim()
            .split('\n')
            .flatMap((line) => JSON.parse(line)),
    );

const indexed = new LRUCache({ max: 2, memoMethod: read });

/** On a thread: the roster that `withWorkplace` wrote. */
export const rosterAt = (path) => indexed.memo(path);
