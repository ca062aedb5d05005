import { STANDING_LABELS } from '../../../rules/reach.js';
import { excerpt } from '../../../rules/text.js';
import { toCsv } from '../../platform/csv.js';
import { audit } from '../audit/index.js';
import { companyOf } from '../people/index.js';
import { allReaders } from './report.js';

export const describeExport = (subject) => ({
    name: `Reach - ${excerpt(subject.title, 60)}.csv`,
    mime: 'text/csv',
    subject,
});

function columnsFor({ requiresAck }, timeZone) {
    // The Swedish form is YYYY-MM-DD HH:mm, which every spreadsheet reads as a time.
    const clock = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    const time = (instant) => instant && clock.format(Date.parse(instant));
    return Object.entries({
        'Employee number': (row) => row.employeeNumber,
        Name: (row) => row.personFullName,
        'E-mail': (row) => row.email,
        Department: (row) => row.personDepartmentName,
        Status: (row) => STANDING_LABELS[row.standing],
        [`First seen (${timeZone})`]: (row) => time(row.seenAt),
        ...(requiresAck && {
            [`Confirmed (${timeZone})`]: (row) => time(row.acknowledgedAt),
            'Confirmed version': (row) => row.acknowledgedVersion,
        }),
    });
}

/** The whole audience with where each person stands, as a CSV file. */
export async function exportReach(ctx, { viewer }, { subject }) {
    const columns = columnsFor(subject, (await companyOf(ctx, viewer)).timeZone);
    const rows = [];
    for await (const readers of allReaders(ctx, subject))
        rows.push(...readers.map((reader) => columns.map(([, cell]) => cell(reader))));
    const body = await toCsv([columns.map(([title]) => title), ...rows]);
    const summary = `Exported the reach of “${subject.title}”`;
    await ctx.transaction((tx) =>
        audit(tx, viewer, { action: 'reach.exported', subjectId: subject.subjectId, summary }),
    );
    return { body, size: body.length };
}
