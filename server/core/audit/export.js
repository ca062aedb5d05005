import { setImmediate as nextTurn } from 'node:timers/promises';
import { lightFormat } from 'date-fns/lightFormat';
import { clockIn } from '../../../rules/days.js';
import { toCsv } from '../../platform/csv.js';
import { hasAny } from '../../platform/database/rows.js';
import { invalid } from '../../platform/errors.js';
import { word } from '../../platform/wording.js';
import { companyOf } from '../people/index.js';
import { entriesMatching, pageOfEntries, wordEntries } from './queries.js';
import { audit } from './record.js';
import { say } from './wording.js';

const MOST_EXPORTED = 250_000;
const ROWS_A_TURN = 500;

export async function describeExport(ctx, { viewer, query }) {
    const entries = await entriesMatching(ctx, viewer, query);
    if (await hasAny(entries.offset(MOST_EXPORTED))) throw invalid(say.tooMany({ most: MOST_EXPORTED }));
    return { name: `${word(say.fileName(), viewer.language)}.csv`, mime: 'text/csv', entries };
}

export async function exportEntries(ctx, { viewer, query }, { entries }) {
    const { timeZone } = await companyOf(ctx, viewer);
    const phrases = [say.server(), say.when({ timeZone }), say.who(), say.what(), say.action()];
    const [server, ...titles] = phrases.map((phrase) => word(phrase, viewer.language));
    const rows = [];
    let cursor;
    do {
        const page = await pageOfEntries(entries, { ...query, limit: ROWS_A_TURN, cursor });
        for (const { createdAt, actorName, summary, action } of await wordEntries(ctx, viewer, page.items)) {
            const when = lightFormat(clockIn(timeZone, createdAt), 'yyyy-MM-dd HH:mm:ss');
            rows.push([when, actorName ?? server, summary, action]);
        }
        cursor = page.nextCursor;
        await nextTurn();
    } while (cursor);
    const summary = say.exported({ count: rows.length });
    await ctx.transaction((tx) => audit(tx, viewer, { action: 'audit.exported', summary }));
    const body = await toCsv([titles, ...rows]);
    return { body, size: body.length };
}
