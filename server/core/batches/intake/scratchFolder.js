import { appendFile, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { pagesOf } from '../../../platform/database/steps.js';

/** Writes the company's people to a scratch file, so that each thread reads them once and not with every task. */
async function writeRoster(ctx, { companyId }, path) {
    const people = ctx.db.selectFrom('employees').select(['id', 'employeeNumber', 'fullName', 'status']);
    for await (const page of pagesOf(people.where('companyId', '=', companyId), { employeeNumber: 'string' }))
        await appendFile(path, `${JSON.stringify(page)}\n`, { mode: 0o600 });
}

/** Calls `use` with what the threads need to check a company's files: a scratch folder with its roster in it. */
export const withScratchFolder = (ctx, viewer, use) =>
    ctx.scratch.use(async (newPath) => {
        const folder = newPath();
        const rosterPath = join(folder, 'roster');
        await mkdir(folder, { mode: 0o700 });
        await writeRoster(ctx, viewer, rosterPath);
        return use({ folder, rosterPath });
    });
