import { excerpt } from '../../../rules/text.js';
import { lookUp } from '../../../rules/wording.js';
import { groupBy } from '../../platform/database/rows.js';
import { pagesOf } from '../../platform/database/steps.js';
import { writePdf } from '../../platform/pdf/writer.js';
import { word } from '../../platform/wording.js';
import { audit } from '../audit/index.js';
import { letterheadOf } from '../company/index.js';
import { unitNames } from '../people/index.js';
import { ownPeople } from './access.js';
import { contentOf, pathOf } from './content.js';
import { BY_NAME } from './report.js';
import { readersOf } from './standings.js';
import { inPerson, printed, requestOf } from './wording.js';

/* What goes on paper for the people whom the app does not reach, as the blocks of platform/pdf/writer.js. */

const SHARES = { name: 0.36, number: 0.14, day: 0.16, signature: 0.34 };
const SIGNING_ROOM = 30;
// A longer text is set smaller, so that it shares one page with its code.
const LARGE_TEXT_MAX = 600;

export const describePrintout = (kind, subject, language) => ({
    name: `${word(inPerson[`${kind}Name`]({ title: excerpt(subject.title, 60) }), language)}.pdf`,
    mime: 'application/pdf',
    subject,
});

async function print(ctx, subject, blocks, language) {
    const footer = inPerson.version({ version: subject.version });
    const body = await writePdf(
        ctx,
        { title: subject.title, letterhead: await letterheadOf(ctx, subject), footer, blocks },
        language,
    );
    return { body, size: body.length };
}

/** The code holds the subject's address and no key: it leads to sign-in, and confirms nothing. */
export async function sendPoster(ctx, { viewer, query }, { subject }) {
    const language = query.language ? ctx.languages.named(query.language) : viewer.language;
    const { title, text } = await contentOf(ctx, subject, language);
    const link = `${viewer.origin}/app${pathOf(ctx, subject)}`;
    const isLong = text?.length > LARGE_TEXT_MAX;
    const blocks = [
        ...(title ? [{ banner: title }] : []),
        ...(text ? [{ [isLong ? 'text' : 'lead']: text }] : []),
        { qr: { text: link, size: isLong ? 120 : 190 } },
        { caption: requestOf(subject) },
        { caption: inPerson.scan() },
        { caption: link },
    ];
    return print(ctx, subject, blocks, language);
}

/** A Map from each unit of a kind, or null for none, to its missing people by name. Someone in two groups is in both. */
async function missingBy(ctx, viewer, subject, { by, ...units }) {
    const missing = readersOf(ctx, subject, { ...units, standing: 'missing' })
        .where(ownPeople(viewer, subject))
        .select(['employees.id', 'fullName', 'employeeNumber', 'siteId', 'departmentId']);
    const people = [];
    for await (const page of pagesOf(missing, BY_NAME)) people.push(...page);
    if (by !== 'group') return groupBy(people, (person) => person[`${by}Id`]);
    const memberships = await ctx.db
        .selectFrom('groupMembers')
        .selectAll()
        .where('employeeId', 'in', missing.clearSelect().select('employees.id'))
        .execute();
    const own = groupBy(
        memberships.filter(({ groupId }) => (units.groupId ?? groupId) === groupId),
        ({ employeeId }) => employeeId,
    );
    const rows = people.flatMap((person) =>
        (own.get(person.id) ?? [{ groupId: null }]).map(({ groupId }) => ({ ...person, groupId })),
    );
    return groupBy(rows, ({ groupId }) => groupId);
}

const sheetOf = (subject, unitName, people) => [
    { title: inPerson.sheetTitle() },
    { heading: subject.title },
    { text: unitName },
    { text: inPerson.declaration() },
    {
        table: {
            columns: Object.entries(SHARES).map(([name, share]) => ({ title: printed[name](), share })),
            rows: people.map(({ fullName, employeeNumber }) => [fullName, employeeNumber, '', '']),
            rowHeight: SIGNING_ROOM,
        },
    },
];

/** Each site, group or department starts a page, to be handed to whoever will go round. */
export async function sendSheet(ctx, { viewer, query }, { subject }) {
    const people = await missingBy(ctx, viewer, subject, query);
    const units = [
        ...(await unitNames(ctx, subject, query.by)),
        { id: null, name: inPerson.noUnit({ by: query.by }) },
    ];
    const sheets = units
        .filter(({ id }) => people.has(id))
        .flatMap(({ id, name }) => [{ newPage: true }, ...sheetOf(subject, name, people.get(id))]);
    const blocks =
        sheets.length > 0 ? sheets.slice(1) : [{ heading: subject.title }, { text: inPerson.noneMissing() }];
    const { subjectId } = subject;
    const summary = inPerson.printedSheet({ title: lookUp('subject', subjectId) });
    await ctx.transaction((tx) => audit(tx, viewer, { action: 'reach.exported', subjectId, summary }));
    return print(ctx, subject, blocks, viewer.language);
}
