import { lookUp } from '../../../rules/wording.js';
import { clockIn } from '../../../rules/days.js';
import { lightFormat } from 'date-fns';
import { abilitiesOver, companyOf, personById } from '../../core/people/index.js';
import { letterheadOf } from '../../core/company/index.js';
import { canSeeSubject } from '../../platform/subjects.js';
import { found } from '../../platform/errors.js';
import { writePdf } from '../../platform/pdf/writer.js';
import { word, wordFields } from '../../platform/wording.js';
import { shownHoldings } from './holdings.js';
import { say } from './wording.js';

const UNSPOKEN = /^(at|text|id|files|details|contentHash)$|Id$/;

async function readAll(ctx, viewer, person) {
    const sections = [];
    for (const { key, title, rowsOf } of shownHoldings(ctx)) {
        const rows = (await rowsOf(ctx, person, viewer).execute()).sort((one, other) =>
            one.at < other.at ? -1 : 1,
        );
        const said = await wordFields(
            ctx,
            rows.map((row) => ({ ...row, text: row.text ?? '' })),
            ['text'],
            viewer.language,
        );
        sections.push({ key, title: title(), rows: said });
    }
    return sections;
}

/** A row's words, and below them its other values by their names in the JSON. */
function linesOf(row) {
    const facts = Object.entries(row).filter(
        ([name, value]) => !UNSPOKEN.test(name) && value !== null && typeof value !== 'object',
    );
    return [row.text, facts.map((fact) => fact.join(': ')).join(' · ')].filter(Boolean).join('\n');
}

async function readablePdf(ctx, viewer, person, timeZone, sections) {
    const timeOf = (at = '') =>
        at.includes('T') ? lightFormat(clockIn(timeZone, at), 'yyyy-MM-dd HH:mm') : at;
    const columns = [
        { title: say.when(), share: 0.22 },
        { title: say.what(), share: 0.78 },
    ];
    const blocks = sections
        .filter(({ rows }) => rows.length > 0)
        .flatMap(({ title, rows }) => [
            { heading: title },
            { table: { columns, rows: rows.map((row) => [timeOf(row.at), linesOf(row)]) } },
        ]);
    const title = say.exportTitle({ name: person.fullName });
    return writePdf(
        ctx,
        {
            title,
            letterhead: await letterheadOf(ctx, viewer),
            blocks: [{ title }, { note: say.exportNote({ timeZone }) }, ...blocks],
        },
        viewer.language,
    );
}

/** The files that go with the holdings, of those that the viewer may still open. */
async function filesOf(ctx, viewer, person) {
    const entries = [];
    for (const holding of shownHoldings(ctx)) {
        const folder = word(holding.title(), viewer.language);
        for (const entry of (await holding.filesOf?.(ctx, person, viewer)) ?? []) {
            const file =
                entry.fileId &&
                (await ctx.db
                    .selectFrom('files')
                    .selectAll()
                    .where('id', '=', entry.fileId)
                    .executeTakeFirst());
            if (entry.make || (file && (await canSeeSubject(ctx, viewer, file.subjectType, file.subjectId))))
                entries.push({ name: file?.name, ...entry, folder });
        }
    }
    return entries;
}

/** For `archiveRoutes`: all that is held about a person, as a PDF, as JSON and as its files. */
export async function gatherPersonalData(ctx, viewer, { employeeId = viewer.id }) {
    const person = await personById(ctx, viewer, employeeId);
    found(viewer.id === person.id || abilitiesOver(viewer, person).exportData, say.noPerson());
    let reading;
    const sections = () => (reading ??= readAll(ctx, viewer, person));
    const asJson = async () =>
        Buffer.from(
            JSON.stringify(
                Object.fromEntries((await sections()).map(({ key, rows }) => [key, rows])),
                null,
                2,
            ),
        );
    const asPdf = async () =>
        readablePdf(ctx, viewer, person, (await companyOf(ctx, viewer)).timeZone, await sections());
    return {
        name: say.exportTitle({ name: lookUp('person', person.id) }),
        entries: [
            { name: 'data.pdf', make: asPdf },
            { name: 'data.json', make: asJson },
            ...(await filesOf(ctx, viewer, person)),
        ],
    };
}
