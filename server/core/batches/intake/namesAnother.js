import { megabytesFor, scanPages } from '../../../platform/pdf/index.js';
import { say } from '../guard/wording.js';
import { withScratchFolder } from './scratchFolder.js';

const worker = new URL('./examine.worker.js', import.meta.url);

// HR is waiting, and a personal document says whose it is at its start.
const [MOST_PAGES, MOST_SCANS] = [50, 2];

async function anotherIn(ctx, source) {
    const find = (scans) =>
        ctx.workers.run(
            worker,
            'findAnother',
            { ...source, mostPages: MOST_PAGES, scans },
            { megabytes: megabytesFor(source.size) },
        );
    const first = await find();
    const { another } = first.unread
        ? await find(await scanPages(ctx, source, first.unread.slice(0, MOST_SCANS)))
        : first;
    return another && { ...another, reason: say.namesAnother({ name: another.person.fullName }) };
}

/** `{ person, page, reason }` where a stored PDF names another employee and not its recipient. Otherwise null. */
export const namesAnother = (ctx, viewer, { variants: { full } }, employeeId) =>
    withScratchFolder(ctx, viewer, ({ rosterPath }) =>
        ctx.store.withPath(full.key, (path) =>
            anotherIn(ctx, { path, size: full.size, rosterPath, employeeId }),
        ),
    );
