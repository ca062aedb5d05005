import { standingNamed } from '../../../rules/reach.js';
import { excerpt } from '../../../rules/text.js';
import { lookUp } from '../../../rules/wording.js';
import { toCsv } from '../../platform/csv.js';
import { word } from '../../platform/wording.js';
import { audit } from '../audit/index.js';
import { clockIn } from './clock.js';
import { allReaders } from './report.js';
import { column, say } from './wording.js';

export const describeExport = (subject, language) => ({
    name: `${word(say.exportName({ title: excerpt(subject.title, 60) }), language)}.csv`,
    mime: 'text/csv',
    subject,
});

/** A confirmation that HR has since outdated goes in columns of its own, so that no row contradicts its status. */
function columnsFor({ requiresAck, ackVersion, version, timeZone }, language) {
    const time = clockIn(timeZone, 'short');
    const ifConfirmed = (isCurrent, cell) => (row) =>
        row.acknowledgedVersion && row.acknowledgedVersion >= ackVersion === isCurrent ? cell(row) : null;
    const [when, which] = [(row) => time(row.acknowledgedAt), (row) => row.acknowledgedVersion];
    return [
        [column.number(), (row) => row.employeeNumber],
        [column.name(), (row) => row.personFullName],
        [column.email(), (row) => row.email],
        [column.department(), (row) => row.personDepartmentName],
        [column.status(), (row) => word(standingNamed[row.standing](), language)],
        [column.seen({ timeZone }), (row) => row.seenDay],
        ...(requiresAck
            ? [
                  [column.confirmed({ timeZone }), ifConfirmed(true, when)],
                  [column.confirmedVersion(), ifConfirmed(true, which)],
                  [column.confirmedEarlier({ timeZone }), ifConfirmed(false, when)],
                  [column.earlierVersion(), ifConfirmed(false, which)],
              ]
            : []),
        [column.currentVersion(), () => version],
        [column.site(), (row) => row.siteName],
        [column.told(), (row) => row.toldDay],
    ];
}

/** The whole audience, and those who confirmed and are gone from it, with where each stands, as a CSV file. */
export async function exportReach(ctx, { viewer }, { subject }) {
    const columns = columnsFor(subject, viewer.language);
    const rows = [];
    for await (const readers of allReaders(ctx, viewer, subject))
        rows.push(...readers.map((reader) => columns.map(([, cell]) => cell(reader))));
    const body = await toCsv([columns.map(([title]) => word(title, viewer.language)), ...rows]);
    const { subjectId } = subject;
    const summary = say.exported({ title: lookUp('subject', subjectId) });
    await ctx.transaction((tx) => audit(tx, viewer, { action: 'reach.exported', subjectId, summary }));
    return { body, size: body.length };
}
