import { withScratchFolder } from './scratchFolder.js';

const worker = new URL('./examine.worker.js', import.meta.url);

/** `{ person, page, reason }` where a stored PDF names another employee and not its recipient. Otherwise null. */
export const namesAnother = (ctx, viewer, file, employeeId) =>
    withScratchFolder(ctx, viewer, ({ rosterPath }) =>
        ctx.store.withPath(file.variants.full.key, (path) =>
            ctx.workers.run(worker, 'findAnother', { path, rosterPath, employeeId }),
        ),
    );
