import { readFileSync } from 'node:fs';
import { appendFile } from 'node:fs/promises';
import { LRUCache } from 'lru-cache';
import { indexRoster } from '../../../../rules/payslipRoster.js';
import { pagesOf } from '../steps.js';

/** Writes the company's people to a scratch file, so that each thread reads them once and not with every task. */
export async function writeRoster(ctx, { companyId }, path) {
    const people = ctx.db.selectFrom('employees').select(['id', 'employeeNumber', 'fullName', 'status']);
    for await (const page of pagesOf(people.where('companyId', '=', companyId), 'employeeNumber'))
        await appendFile(path, `${JSON.stringify(page)}\n`, { mode: 0o600 });
}

const read = (path) =>
    indexRoster(
        readFileSync(path, 'utf8')
            .trim()
            .split('\n')
            .flatMap((line) => JSON.parse(line)),
    );

const indexed = new LRUCache({ max: 2, memoMethod: read });

/** On a thread: the roster that `writeRoster` wrote. */
export const rosterAt = (path) => indexed.memo(path);
