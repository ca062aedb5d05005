import { plainLabel } from './payslipCells.js';
import { CONTINUED, PAGE_NUMBER, RUN_TOTALS } from './payslipLabels.js';
import { netPayTexts } from './payslipNetPay.js';
import { readPage, resembles } from './payslipPages.js';
import { personLabel } from './payslipRoster.js';

const NO_ONE = 'No employee is identified here.';

function describe(text, roster, pageCount) {
    const lines = text.split(/[\n\t]/).map(plainLabel);
    const [, number, total] = lines.map((line) => PAGE_NUMBER.exec(line)).find(Boolean) ?? [];
    return {
        ...readPage(text, roster),
        isBlank: text === '',
        heading: lines[0].replace(/\d+/g, ''),
        hasNetPay: netPayTexts([text]).length > 0,
        isTotals: lines.some((line) => RUN_TOTALS.test(line)),
        saysContinued: lines.some((line) => CONTINUED.test(line) && !/ (?:on|overleaf)/.test(line)),
        // Numbers that run through the whole file say nothing of where a payslip starts.
        ownNumber: Number(total) === pageCount ? NaN : Number(number),
    };
}

const saysItFollows = (page, part) => page.saysContinued || page.ownNumber === part.pages.length + 1;

const looksLikeNext = (page, part) =>
    page.ownNumber === 1 ||
    (!saysItFollows(page, part) && (page.heading === part.heading || (page.hasNetPay && part.hasNetPay)));

const listed = (groups) =>
    groups.slice(0, 3).map(personLabel).join(', ') + (groups.length > 3 ? ' and others' : '');

/** The `person` whom a first page is for, and the `reason` why HR must look, if any. */
function ownerOf(page, isTrusted) {
    const [people = [], ...more] = page.payees;
    const [person] = people;
    const [stranger] = [...page.strangeNames, ...page.strangeNumbers];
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
    const strangers = [...page.strangeNames, ...page.strangeNumbers];
    if (page.isBlank || page.payees.length > 1 || strangers.some((text) => !part.strangers.includes(text)))
        return false;
    if (page.payees.length === 0) return !page.isTotals && !part.isClosed && !looksLikeNext(page, part);
    const [people] = page.payees;
    // A namesake's name alone continues a payslip only where the page does not start another.
    return people.length === 1
        ? people[0] === part.person
        : part.people.every((one) => people.includes(one)) &&
              part.people.length > 0 &&
              saysItFollows(page, part);
}

/**
 * Divides a combined PDF's page texts into parts of `{ pages, people, person, reason }`, with pages counted from 0.
 * `people` are those whom it may be for.
 * A part with a `reason` waits for HR, and its `person`, if any, is only a suggestion.
 */
export function splitPages(texts, roster) {
    const pages = texts.map((text) => describe(text, roster, texts.length));
    const hasLabels = pages.some(({ isSure }) => isSure);
    const parts = [];
    let part;
    for (const [index, page] of pages.entries()) {
        if (!part || !continues(page, part)) {
            const isTrusted =
                page.isSure || (!hasLabels && !page.isTotals && (!part?.person || looksLikeNext(page, part)));
            part = {
                person: null,
                ...ownerOf(page, isTrusted),
                pages: [],
                people: page.payees.flat(),
                heading: page.heading,
                strangers: [...page.strangeNames, ...page.strangeNumbers],
                isClosed: page.isBlank,
            };
            parts.push(part);
        }
        part.pages.push(index);
        part.hasNetPay ||= page.hasNetPay;
    }
    return parts.map(({ pages: indexes, people, person, reason }) => ({
        pages: indexes,
        people,
        person,
        reason,
    }));
}
