import { setImmediate as nextTurn } from 'node:timers/promises';
import { STANDINGS } from '../../../rules/collecting.js';
import { toCsv } from '../../platform/csv.js';
import { word } from '../../platform/wording.js';
import { audit } from '../../core/audit/index.js';
import { pageOfStandings } from './standings.js';
import { say } from './wording.js';

const ROWS_A_TURN = 1000;
const TITLES = ['number', 'name', 'department', 'site', 'document', 'status', 'expiresOn', 'dueDay'];

export const describeExport = (ctx, { viewer }) => ({
    name: `${word(say.fileName(), viewer.language)}.csv`,
    mime: 'text/csv',
});

export async function exportStandings(ctx, { viewer, query }) {
    const worded = (phrase) => word(phrase, viewer.language);
    const labels = new Map(STANDINGS.map((standing) => [standing, worded(say.standing({ standing }))]));
    const rows = [TITLES.map((title) => worded(say[title]()))];
    let cursor;
    do {
        const asked = { ...query, limit: ROWS_A_TURN, cursor };
        const page = await pageOfStandings(ctx, viewer, asked, { isPictured: false });
        for (const { employee, title, standing, expiresOn, dueDay } of page.items) {
            const person = [employee.employeeNumber, employee.fullName, employee.departmentName];
            rows.push([...person, employee.siteName, title, labels.get(standing), expiresOn, dueDay]);
        }
        cursor = page.nextCursor;
        await nextTurn();
    } while (cursor);
    await ctx.transaction((tx) =>
        audit(tx, viewer, { action: 'documents.exported', summary: say.exported() }),
    );
    const body = await toCsv(rows);
    return { body, size: body.length };
}
