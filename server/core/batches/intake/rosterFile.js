import { readFileSync } from 'node:fs';
import { LRUCache } from 'lru-cache';
import { indexRoster } from '../guard/roster.js';

const read = (path) =>
    indexRoster(
        readFileSync(path, 'utf8')
            .trim()
            .split('\n')
            .flatMap((line) => JSON.parse(line)),
    );

const indexed = new LRUCache({ max: 2, memoMethod: read });

/** On a thread: the roster that `withScratchFolder` wrote. */
export const rosterAt = (path) => indexed.memo(path);
