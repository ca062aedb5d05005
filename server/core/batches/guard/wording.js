import { phrases } from '../../../../rules/wording.js';

export const say = phrases('guard', {
    someoneElse: 'another employee',
    namesAnother: 'This document names {name}, and not the person that it is for.',
});

/**
 * Declares why files wait, each as `[cause, reason]`. The cause heads a group that HR can settle at once, and the
 * reason tells of one file. Each maker takes the reason's parameters, and returns `{ cause, reason }`.
 */
export function holds(topic, pairs) {
    const column = (at) => Object.fromEntries(Object.entries(pairs).map(([name, pair]) => [name, pair[at]]));
    const [causes, reasons] = [phrases(`${topic}.cause`, column(0)), phrases(topic, column(1))];
    return Object.fromEntries(
        Object.keys(pairs).map((name) => [
            name,
            (params) => ({ cause: causes[name](), reason: reasons[name](params) }),
        ]),
    );
}

// A file of one page has the `page` 0.
const PAGE = '{page, plural, =0 {The page} one {Page #} other {Page #}}';

export const holding = holds('guard', {
    anothers: ['Belongs to another employee', `${PAGE} belongs to {other}, not to {owner}.`],
    alsoAnother: ['Names a second employee', `${PAGE} also identifies {other}.`],
    strangers: ['Is for someone who is not on the roster', `${PAGE} is for "{text}", not for {owner}.`],
    alsoStranger: ['Has a second name or number', `${PAGE} identifies {owner}, but also says "{text}".`],
    unnamedPay: ['Shows pay, but not whose', `${PAGE} shows pay, and does not name {owner}.`],
    unnamed: ['Does not say whose it is', `${PAGE} does not name {owner}.`],
    crowded: ["Lists several people's pay", `${PAGE} lists the pay of several people.`],
    summary: ['Sums up the payroll', `${PAGE} is about the whole payroll, not about one person.`],
    unreadable: ['Is a scan that cannot be read', `${PAGE} is a scan that cannot be read.`],
    noEmployee: ['Fits no employee', '"{text}" fits no employee.'],
    noOne: ['Identifies no employee', 'No employee is identified here.'],
    several: [
        'Has several people on one page',
        '{more, plural, =0 {Several people are on one page: {names}.} one {Several people are on one page: {names}, and one more.} other {Several people are on one page: {names}, and # more.}}',
    ],
    namesakes: [
        'Fits people who share a name',
        '{more, plural, =0 {It could be any of {names}.} one {It could be any of {names}, or one more.} other {It could be any of {names}, or of # more.}}',
    ],
    onlyMentioned: [
        'Has a name with no label, or part of one',
        'It mentions {owner}, but may not be theirs.',
    ],
    deactivated: ['Is for someone who has left', '{name} is deactivated and cannot open it.'],
});
