import { wordsOf } from '../../../../rules/text.js';
import { continuesUnnamed, isAboutRun, outline } from './continuation.js';
import { strangersOn } from './page.js';
import { personLabel } from './roster.js';
import { holding } from './wording.js';

/* A page that shows pay goes to a person only when it is shown to be theirs, and theirs alone. */

/** Whether a name could be another spelling of this person's, as Bob Smith is of Robert Smith. */
const resembles = (text, { fullName }) =>
    wordsOf(text).some((word) => word.length > 2 && wordsOf(fullName).includes(word));

/** What a page that has `owner` on it says against being theirs: a name or number that it gives as someone else's. */
export function strangerBeside(owner, page) {
    // Beside their number, payroll may spell their name in its own way.
    const isSpelling = (name) => page.numbered.has(owner) && !page.named.has(owner) && resembles(name, owner);
    const name = page.strangeNames.find((one) => !isSpelling(one));
    // Beside their whole name, it may know them by a number of its own.
    if (name || page.isSure) return name ?? (page.isLoose ? page.strangeNumbers[0] : undefined);
    // With no label, theirs may be the signature, or follow "Prepared by" in some other language.
    const outranks = ({ isPerson }) => page.isAside || (isPerson && !page.standsAlone);
    return page.showsPay ? page.unknownNames.find(outranks)?.text : undefined;
}

/** A number with no clear label shows whose a page is only where the page has no one else. */
const hasOnlyNumberOf = (owner, page) =>
    page.mentioned.size === 1 &&
    page.mentioned.has(owner) &&
    strangersOn(page).length === 0 &&
    page.unknownNames.length === 0;

const isFor = (owner, page) =>
    page.payees.length > 0
        ? page.payees.every((people) => people.includes(owner))
        : hasOnlyNumberOf(owner, page);

function faultOnOwn(owner, page) {
    const stranger = strangerBeside(owner, page);
    if (page.isCrowded) return [holding.crowded];
    if (page.showsPay && isAboutRun(page)) return [holding.summary];
    return stranger && [holding.alsoStranger, { text: stranger }];
}

function faultOnOther(owner, page, run, isStrict) {
    const [other] = page.payees.find((people) => !people.includes(owner)) ?? [];
    // A letter may speak of a colleague.
    const isSpokenOf = page.isAside && !page.showsPay && run.length > 0;
    if (other && !isSpokenOf) {
        const isShared = page.payees.some((people) => people.includes(owner));
        return [isShared ? holding.alsoAnother : holding.anothers, { other: personLabel(other) }];
    }
    if (run.length > 0 && continuesUnnamed(page, run)) {
        run.push(page);
        return null;
    }
    const [stranger] = strangersOn(page);
    if (page.isUnreadable) return [holding.unreadable];
    if (stranger) return [holding.strangers, { text: stranger }];
    if (!page.showsPay) return isStrict && page.text !== '' && [holding.unnamed];
    if (page.isCrowded) return [holding.crowded];
    return [isAboutRun(page) ? holding.summary : holding.unnamedPay];
}

/**
 * Judges a file's read pages as `owner`'s: `{ isChecked, hold }`. A `hold` of `{ reason, cause, heldPage }` says why
 * it must wait. Where `isStrict`, a page with no pay on it must be shown to be theirs too.
 */
export function judgeFile(owner, readPages, { isStrict = false } = {}) {
    const pages = readPages.length > 1 ? outline(readPages) : readPages;
    let run = [];
    for (const [index, page] of pages.entries()) {
        const isOwn = isFor(owner, page) && !page.isUnreadable;
        if (isOwn) run = [page];
        const [hold, params] =
            (isOwn ? faultOnOwn(owner, page) : faultOnOther(owner, page, run, isStrict)) || [];
        if (!hold) continue;
        const place = { page: pages.length > 1 ? index + 1 : 0, owner: personLabel(owner) };
        return { isChecked: false, hold: { ...hold({ ...place, ...params }), heldPage: index + 1 } };
    }
    return { isChecked: run.length > 0, hold: null };
}

/** Where read pages are for another employee and do not name `owner`: `{ person, page }`. Otherwise null. */
export function anotherOn(pages, owner) {
    const isTheirs = (page) =>
        page.payees.flat().includes(owner) || (page.mentioned.has(owner) && !page.isSure);
    const index = pages.some(isTheirs) ? -1 : pages.findIndex(({ payees }) => payees.length > 0);
    return index < 0 ? null : { person: pages[index].payees[0][0], page: index + 1 };
}
