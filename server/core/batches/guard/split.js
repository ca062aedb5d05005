import { plainLabel } from './cells.js';
import { CONTINUED, PAGE_NUMBER, RUN_TOTALS } from './labels.js';
import { haveSameForm, resembles, strangersOn } from './page.js';
import { personLabel } from './roster.js';

const NO_ONE = 'No employee is identified here.';
// A payslip and its duplicate. A name on more first pages than that is the accountant's.
const MOST_FIRST_PAGES = 2;

function describe(page, pageCount) {
    const lines = page.text
        .split(/[\n\t]/)
        .map(plainLabel)
        .filter(Boolean);
    const [, number, total] = lines.map((line) => PAGE_NUMBER.exec(line)).find(Boolean) ?? [];
    return {
        ...page,
        isBlank: page.text === '',
        heading: lines[0]?.replace(/\d+/g, ''),
        hasNetPay: page.netPays.length > 0,
        isTotals: lines.some((line) => RUN_TOTALS.test(line)),
        saysContinued: lines.some((line) => CONTINUED.test(line) && !/ (?:on|overleaf)/.test(line)),
        // Numbers that run through the whole file say nothing of where a payslip starts.
        ownNumber: Number(total) === pageCount ? NaN : Number(number),
    };
}

const saysItFollows = (page, part) => page.saysContinued || page.ownNumber === part.pages.length + 1;

const repeats = (page, { first, hasNetPay }) =>
    (page.hasNetPay && hasNetPay) || page.heading === first.heading || haveSameForm(page, first);

const looksLikeNext = (page, part) =>
    page.ownNumber === 1 || (!saysItFollows(page, part) && repeats(page, part));

const listed = (groups) =>
    groups.slice(0, 3).map(personLabel).join(', ') + (groups.length > 3 ? ' and others' : '');

/** The `person` whom a first page is for, and the `reason` why HR must look, if any. */
function ownerOf(page, isTrusted) {
    const [people = [], ...more] = page.payees;
    const [person] = people;
    const [stranger] = strangersOn(page);
    if (page.isBlank) return { reason: 'There is no text here to say whose it is.' };
    if (!person) return { reason: stranger ? `"${stranger}" fits no employee.` : NO_ONE };
    if (more.length > 0) return { reason: `Several people are on one page: ${listed(page.payees.flat())}.` };
    if (people.length > 1) return { reason: `It could be any of ${listed(people)}.` };

    const [doubt] = [
        ...page.strangeNames.filter((name) => !resembles(name, person)),
        ...(page.numbered.has(person) ? [] : page.strangeNumbers),
    ];
    if (doubt) return { person, reason: `It identifies ${personLabel(person)}, but also says "${doubt}".` };
    return {
        person,
        reason: isTrusted ? null : `It mentions ${personLabel(person)}, but may not be theirs.`,
    };
}

function continues(page, part) {
    const isNew = (text) => !strangersOn(part.first).includes(text);
    if (page.isBlank || page.payees.length > 1 || strangersOn(page).some(isNew)) return false;
    if (page.payees.length === 0) return !page.isTotals && !part.first.isBlank && !looksLikeNext(page, part);
    const [people] = page.payees;
    if (part.people.length === 0 || !part.people.every((one) => people.includes(one))) return false;
    // A namesake's name, or a loose one, continues a payslip only where the page does not start another.
    if (people.length > 1) return saysItFollows(page, part);
    if (page.isLoose || part.first.isLoose) return !looksLikeNext(page, part);
    // The same form without their label or number is a stranger's payslip, which they may have signed.
    return page.isSure || !part.first.isSure || saysItFollows(page, part) || !haveSameForm(page, part.first);
}

/**
 * Divides a combined PDF's read pages into parts of `{ pages, people, person, reason }`, with pages counted from 0.
 * `people` are those whom it may be for.
 * A part with a `reason` waits for HR, and its `person`, if any, is only a suggestion.
 */
export function splitPages(readPages) {
    const pages = readPages.map((page) => describe(page, readPages.length));
    const hasLabels = pages.some(({ isSure }) => isSure);
    const parts = [];
    const firstPages = new Map();
    for (const [index, page] of pages.entries()) {
        let part = parts.at(-1);
        const looksFirst = !page.isLabelled && (!part?.people.length || looksLikeNext(page, part));
        const people = page.payees.flat();
        if (looksFirst) people.forEach((one) => firstPages.set(one, (firstPages.get(one) ?? 0) + 1));
        if (!part || !continues(page, part)) {
            const isClear = page.isSure || (looksFirst && !hasLabels && !page.isTotals);
            parts.push((part = { first: page, pages: [], people, isTrusted: isClear && !page.isLoose }));
        }
        part.pages.push(index);
        part.hasNetPay ||= page.hasNetPay;
    }
    const isEverywhere = (person) => firstPages.get(person) > MOST_FIRST_PAGES;
    return parts.map(({ first, pages: indexes, people, isTrusted }) => {
        const { person = null, reason } = ownerOf(first, isTrusted);
        const isBystander = !first.isLabelled && isEverywhere(person);
        return {
            pages: indexes,
            people,
            ...(isBystander ? { person: null, reason: NO_ONE } : { person, reason }),
        };
    });
}
