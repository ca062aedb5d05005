import { continuesUnnamed, isAboutRun, looksLikeNext, outline, saysItFollows } from './continuation.js';
import { strangerBeside } from './ownership.js';
import { haveSameForm, strangersOn } from './page.js';
import { personLabel } from './roster.js';
import { holding } from './wording.js';

// A payslip and its duplicate. A name on more first pages than that is the accountant's.
const MOST_FIRST_PAGES = 2;
const MOST_LISTED = 3;

const listed = (people) => ({
    names: people.slice(0, MOST_LISTED).map(personLabel),
    more: Math.max(0, people.length - MOST_LISTED),
});

function holdOnNameless(page) {
    const [text] = strangersOn(page);
    if (page.isUnreadable) return holding.unreadable({ page: 0 });
    if (page.isCrowded) return holding.crowded({ page: 0 });
    if (text) return holding.noEmployee({ text });
    return isAboutRun(page) ? holding.summary({ page: 0 }) : holding.noOne();
}

/** The `person` whom a first page is for, and the `hold` for which HR must look, if any. */
function ownerOf(page, { isTrusted, hasOwnNumbers }) {
    const [people = [], ...more] = page.payees;
    const [person] = people;
    if (!person || page.isUnreadable || isAboutRun(page)) return { hold: holdOnNameless(page) };
    if (more.length > 0) return { hold: holding.several(listed(page.payees.flat())) };
    if (page.isCrowded) return { hold: holding.crowded({ page: 0 }) };
    if (people.length > 1) return { hold: holding.namesakes(listed(people)) };

    const owner = personLabel(person);
    const isNumberSettled = hasOwnNumbers || page.numbered.has(person);
    const text = strangerBeside(person, page) ?? (isNumberSettled ? null : page.strangeNumbers[0]);
    if (text) return { person, hold: holding.alsoStranger({ page: 0, owner, text }) };
    return { person, hold: isTrusted ? null : holding.onlyMentioned({ owner }) };
}

function continues(page, { run, people: owners }) {
    const [first] = run;
    const [people = []] = page.payees;
    const isOwners = owners.length > 0 && owners.every((one) => people.includes(one));
    if (people.length === 0 || (!isOwners && page.isAside && !page.showsPay))
        return continuesUnnamed(page, run);
    if (!isOwners || page.payees.length > 1 || page.isCrowded || page.isUnreadable || isAboutRun(page))
        return false;
    const isNew = (text) => text && !first.text.includes(text);
    if (strangersOn(page).some(isNew) || isNew(strangerBeside(owners[0], page))) return false;
    // A namesake's name, or a loose one, continues a payslip only where the page does not start another.
    if (people.length > 1) return saysItFollows(page, run);
    if (page.isLoose || first.isLoose) return !looksLikeNext(page, run);
    // The same form without their label or number is a stranger's payslip, which they may have signed.
    return page.isSure || !first.isSure || saysItFollows(page, run) || !haveSameForm(page, first);
}

const looksLikeOwn = ({ showsPay, isAside, hasTotals, standsAlone, unknownNames }) =>
    showsPay && !isAside && !hasTotals && !unknownNames.some(({ isPerson }) => isPerson || !standsAlone);

/** Whether payroll numbers people in its own way, so that a number which no employee has is no cause for doubt. */
function numbersInOwnWay(pages) {
    const named = pages.filter(
        ({ named: people, strangeNumbers }) => people.size > 0 && strangeNumbers.length > 0,
    );
    const owners = new Set(named.map(({ payees }) => payees[0]?.[0]));
    const isEachOnce = owners.size === new Set(named.map(({ strangeNumbers }) => strangeNumbers[0])).size;
    return owners.size > 1 && isEachOnce && pages.every(({ numbered }) => numbered.size === 0);
}

/**
 * Divides a combined PDF's read pages into parts of `{ pages, people, person, hold }`, with pages counted from 0.
 * `people` are those whom it may be for. A part with a `hold` waits for HR, and its `person`, if any, is only a
 * suggestion.
 */
export function splitPages(readPages) {
    const pages = outline(readPages);
    const hasLabels = pages.some(({ isSure }) => isSure);
    const parts = [];
    const firstPages = new Map();
    for (const [index, page] of pages.entries()) {
        let part = parts.at(-1);
        const looksFirst = !page.isLabelled && (!part?.people.length || looksLikeNext(page, part.run));
        const people = page.payees.flat();
        if (looksFirst) people.forEach((one) => firstPages.set(one, (firstPages.get(one) ?? 0) + 1));
        if (!part || !continues(page, part)) {
            const isLikeOthers = looksFirst || parts.slice(-3).some(({ run }) => haveSameForm(page, run[0]));
            const isClear = page.isSure || (!hasLabels && isLikeOthers);
            parts.push((part = { run: [], pages: [], people, isClear }));
        }
        part.pages.push(index);
        part.run.push(page);
    }
    const hasOwnNumbers = numbersInOwnWay(pages);
    const signers = new Set(
        pages.flatMap(({ named, payees }) =>
            [...named].filter((one) => payees.length > 1 || !payees[0]?.includes(one)),
        ),
    );
    const partCounts = new Map();
    for (const { people } of parts)
        people.forEach((one) => partCounts.set(one, (partCounts.get(one) ?? 0) + 1));
    return parts.map(({ run: [first], pages: indexes, people, isClear }) => {
        // A file may mix layouts. Whoever signs a summary has a payslip of their own too.
        const isOnlyPayslip = looksLikeOwn(first) && partCounts.get(people[0]) === 1;
        const isTrusted = (isClear || isOnlyPayslip) && !first.isLoose;
        const { person = null, hold } = ownerOf(first, { isTrusted, hasOwnNumbers });
        const isBystander =
            (!first.isLabelled && firstPages.get(person) > MOST_FIRST_PAGES) ||
            (!first.isSure && !first.standsAlone && signers.has(person));
        return {
            pages: indexes,
            people,
            ...(isBystander ? { person: null, hold: holding.noOne() } : { person, hold }),
        };
    });
}
