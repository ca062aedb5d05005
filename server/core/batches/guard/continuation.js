import { plainLabel } from './cells.js';
import { FIGURE, hasNetLabel } from './figures.js';
import { CONTINUED, GOES_ON, PAGE_NUMBER, SECTION, SO_FAR_SECTION, TOTALS, WHOLE_RUN } from './labels.js';
import { haveSameForm, strangersOn } from './page.js';

/* Whether a page goes on with the pages before it. A run is the pages of one payslip or letter so far. */

// A longer line is a message, as in "All employees are invited".
const HEADING_WORDS = 7;
// A page that comes after nearly everyone's first page is part of the form.
const NEARLY_ALL = 0.8;

const isHeading = (label) => label.split(' ').length <= HEADING_WORDS;
const withoutDigits = (label) => label.replace(/ ?\d+/g, '');

/** Whether a page is about the whole payroll. One that labels its payee is theirs, whatever else it says. */
export const isAboutRun = ({ text, isSure }) =>
    !isSure && text.split(/[\n\t]/).some((cell) => isHeading(cell) && WHOLE_RUN.test(plainLabel(cell)));

function outlineOf(page, index, pages) {
    const labels = page.text
        .split(/[\n\t]/)
        .map(plainLabel)
        .filter(Boolean);
    const [, number, total] = labels.map((label) => PAGE_NUMBER.exec(label)).find(Boolean) ?? [];
    const goesOn = labels.some((label) => GOES_ON.test(label));
    return {
        ...page,
        headings: labels.filter((label) => !PAGE_NUMBER.test(label)).map(withoutDigits),
        hasTotals: labels.some((label) => TOTALS.test(label)),
        isBlank: page.text === '' && !page.isUnreadable,
        hasNetPay: hasNetLabel(page.text),
        goesOn,
        saysContinued: labels.some((label) => CONTINUED.test(label) && !GOES_ON.test(label)),
        number: Number(number),
        countsFile: Number(total) === pages.length || (!total && Number(number) === index + 1),
    };
}

/** The headings of the nameless pages that follow the page of nearly every payee. */
function usualSequels(pages) {
    const payeeOf = (page) => page?.payees[0]?.[0];
    const owners = new Set(pages.map(payeeOf).filter(Boolean));
    const followed = new Map();
    let owner;
    for (const page of pages) {
        const [heading] = page.headings;
        if (payeeOf(page) || strangersOn(page).length > 0) owner = payeeOf(page);
        else if (owner && heading) followed.set(heading, (followed.get(heading) ?? new Set()).add(owner));
    }
    const least = Math.max(2, NEARLY_ALL * owners.size);
    return new Set([...followed].flatMap(([heading, some]) => (some.size >= least ? [heading] : [])));
}

/** A file's read pages, with what each says about its place. */
export function outline(readPages) {
    const pages = readPages.map(outlineOf);
    const sequels = usualSequels(pages);
    // Numbers that run through everyone's pages say nothing of where a payslip starts.
    const isShared =
        new Set(pages.flatMap(({ payees, isAside }) => (isAside ? [] : (payees[0]?.[0] ?? [])))).size > 1;
    const runsThrough =
        isShared &&
        pages.every(({ number, countsFile }) => !number || countsFile) &&
        pages.some(({ number }) => number > 2 || number === pages.length);
    for (const page of pages) {
        page.isUsualSequel = sequels.has(page.headings[0]);
        if (runsThrough) page.number = NaN;
    }
    return pages;
}

const printed = (run) => run.filter(({ isBlank }) => !isBlank);

/** Whether its number, or a word such as "continued" on it or on the page before, says so. */
export const saysItFollows = (page, run) =>
    page.number === (printed(run).at(-1)?.number || printed(run).length) + 1 ||
    page.saysContinued ||
    (printed(run).at(-1)?.goesOn ?? false);

const isPaidAgain = (page, run) => page.hasNetPay && run.some(({ hasNetPay }) => hasNetPay);

/** Whether a page has the look of the start of another payslip. */
export const looksLikeNext = (page, run) =>
    page.number === 1 ||
    (!saysItFollows(page, run) &&
        ((isPaidAgain(page, run) && !SO_FAR_SECTION.test(headingOf(page, run))) ||
            haveSameForm(page, run[0])));

/** Its first line, after the letterhead that the first page has too. */
const headingOf = (page, [first]) =>
    page.headings.find((heading, at) => heading !== first.headings[at]) ?? '';

/** A table that has not come to its net pay, a sentence, or numbered clauses, run over the edge of the page. */
function runsOver(page, run) {
    const before = printed(run).at(-1);
    const [firstLine] = page.text.split('\n');
    const isOpenTable = before.showsPay && !run.some(({ hasNetPay }) => hasNetPay) && !page.hasTotals;
    if (isOpenTable && (page.hasNetPay || FIGURE.test(firstLine))) return true;
    if (/\p{Ll},?$/u.test(before.text) && /^\p{Ll}+ \p{L}/u.test(firstLine)) return true;
    const [clauses, earlier] = [page, before].map(
        ({ text }) => text.match(/^\d{1,2}(?=\.? \p{Lu})/gmu) ?? [],
    );
    return !page.showsPay && earlier.length > 0 && Number(clauses[0]) === Number(earlier.at(-1)) + 1;
}

/** Whether there is evidence that a page which names no payee continues a run, and none that it is someone else's. */
export function continuesUnnamed(page, run) {
    if (page.isBlank) return true;
    if (printed(run).length === 0 || page.isUnreadable || page.isCrowded || isAboutRun(page)) return false;
    const isNew = (text) => !run.some((earlier) => earlier.text.includes(text));
    if (strangersOn(page).some(isNew) || looksLikeNext(page, run)) return false;
    const isKnownToRun = (person) => run.some(({ mentioned }) => mentioned.has(person));
    if (page.showsPay && ![...page.mentioned].every(isKnownToRun)) return false;

    const names = page.unknownNames.filter(({ text }) => isNew(text));
    if (names.some(({ hasAddress, isPerson }) => hasAddress || isPerson || isPaidAgain(page, run)))
        return !page.showsPay && saysItFollows(page, run);
    if (saysItFollows(page, run) || strangersOn(page).length > 0) return true;
    return (
        names.length === 0 &&
        (page.isUsualSequel || SECTION.test(headingOf(page, run)) || runsOver(page, run))
    );
}
