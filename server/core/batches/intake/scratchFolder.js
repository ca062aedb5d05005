import { appendFile, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { pagesOf } from '../../../platform/database/steps.js';
import { inScope } from '../../permissions/index.js';

/** Writes the company's people to a scratch file, so that each thread reads them once and not with every task. */
async function writeRoster(ctx, viewer, permission, path) {
    const people = ctx.db
        .selectFrom('employees')
        .select(['id', 'employeeNumber', 'fullName', 'status'])
        .select((eb) =>
            eb
                .case()
                .when(permission ? inScope(viewer, permission)(eb) : eb.lit(true))
                .then(eb.lit(0))
                .else(eb.lit(1))
                .end()
                .as('isOutside'),
        );
    for await (const page of pagesOf(people.where('companyId', '=', viewer.companyId), {
        employeeNumber: 'string',
    }))
        await appendFile(path, `${JSON.stringify(page)}\n`, { mode: 0o600 });
}

/**
 * Calls `use` with what the threads need to check a company's files: a scratch folder with its roster in it. No
 * reason names the people over whom the viewer lacks the `permission`.
 */
export const withScratchFolder = (ctx, viewer, use, permission) =>
    ctx.scratch.use(async (newPath) => {
        const folder = newPath();
        const rosterPath = join(folder, 'roster');
        await mkdir(folder, { mode: 0o700 });
        await writeRoster(ctx, viewer, permission, rosterPath);
        return use({ folder, rosterPath });
    });
