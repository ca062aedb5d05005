import { excerpt } from '../../../rules/text.js';
import { BOARD_STANDINGS } from '../../../rules/urgent.js';
import { lookUp } from '../../../rules/wording.js';
import { audit } from '../../core/audit/index.js';
import { letterheadOf } from '../../core/company/index.js';
import { companyOf } from '../../core/people/index.js';
import { groupBy } from '../../platform/database/rows.js';
import { writePdf } from '../../platform/pdf/writer.js';
import { word } from '../../platform/wording.js';
import { BY_SITE, managedRollCall, rollOf } from './board.js';
import { say } from './wording.js';

const SHARES = { name: 0.36, number: 0.14, phone: 0.24, notes: 0.26 };

export async function describeList(ctx, { viewer, params }) {
    const subject = await managedRollCall(ctx, viewer, params.id);
    const name = word(say.fileName({ title: excerpt(subject.title, 60) }), viewer.language);
    return { name: `${name}.pdf`, mime: 'application/pdf', subject };
}

const siteBlocks = ([siteName, people]) => [
    { text: siteName ?? say.noSite() },
    {
        table: {
            columns: Object.entries(SHARES).map(([name, share]) => ({ title: say[name](), share })),
            rows: people.map((one) => [one.fullName, one.employeeNumber, one.phone ?? '', '']),
        },
    },
];

const standingBlocks = (standing, people) => [
    { heading: say.standing({ standing }) },
    ...[...groupBy(people, ({ siteName }) => siteName)].flatMap(siteBlocks),
];

/** Those who are not known to be safe, read in one statement so that no one falls between two lists. */
export async function sendList(ctx, { viewer, query }, { subject }) {
    const roll = rollOf(ctx, viewer, subject, query).selectAll();
    const ordered = Object.keys(BY_SITE).reduce((some, column) => some.orderBy(column), roll);
    const people = groupBy(await ordered.execute(), ({ standing }) => standing);
    const counts = Object.fromEntries(BOARD_STANDINGS.map((one) => [one, people.get(one)?.length ?? 0]));
    const blocks = [
        { title: say.rollCall() },
        { heading: subject.title },
        { text: say.tally(counts) },
        ...['help', 'waiting']
            .filter((one) => people.has(one))
            .flatMap((one) => standingBlocks(one, people.get(one))),
    ];
    const { timeZone } = await companyOf(ctx, viewer);
    const clock = { timeZone, dateStyle: 'medium', timeStyle: 'short' };
    const footer = say.printedAt({ time: new Date(ctx.now()).toLocaleString(viewer.language.locale, clock) });
    const { subjectId, title } = subject;
    const summary = say.printedList({ title: lookUp('subject', subjectId) });
    await ctx.transaction((tx) => audit(tx, viewer, { action: 'reach.exported', subjectId, summary }));
    const letterhead = await letterheadOf(ctx, subject);
    const body = await writePdf(ctx, { title, letterhead, footer, blocks }, viewer.language);
    return { body, size: body.length };
}
