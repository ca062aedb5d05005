import { respell } from './respell.js';
import { paysSeveral, standsAlone } from './crowding.js';
import { FIGURE, showsPay } from './figures.js';
import { looksLikeName, namesStandingIn } from './unknownNames.js';
import { mentionsOn } from './mentions.js';
import { wordsOf } from '../../../../rules/text.js';
import { textOfCells } from '../../../platform/pdf/cellText.js';

// The share of their words that two payslips from one program have in common, in any language.
const SAME_FORM = 0.6;
const PROSE_WORDS = 8;

const peopleIn = (mentions) => new Set(mentions.flatMap(({ people }) => people));
const isKnown = ({ people }) => people.length > 0;
const withRole = (mentions, ...roles) => mentions.filter(({ role }) => roles.includes(role));

/** A test of whether one of a mention's people is also among `others`, one of `reach` lines further up. */
function nearTo(others, reach) {
    const places = new Set(others.flatMap(({ people, line }) => people.map(({ id }) => `${id} ${line}`)));
    return ({ people, line }) =>
        people.some(({ id }) => reach.some((distance) => places.has(`${id} ${line - distance}`)));
}

/** A number on the page settles a namesake or a loose name, and a name settles numbers that differ only in zeros. */
function narrowed(mentions, evidence) {
    const backed = peopleIn(evidence);
    return mentions.map((mention) => {
        const people = mention.people.filter((person) => backed.has(person));
        return people.length > 0 ? { ...mention, people, isBacked: true, isLoose: false } : mention;
    });
}

const groupsOf = (mentions) => [
    ...new Map(mentions.map(({ people }) => [people.map(({ id }) => id).join(), people])).values(),
];

/** A page's mentions, but for those of managers and contacts. */
function ownMentions({ names: allNames, numbers }) {
    const names = withRole(allNames, 'payee', 'named', 'plain');
    const named = peopleIn(names);
    const isOthers = nearTo(withRole(allNames, 'other'), [0, 1]);
    return {
        names,
        numbers: withRole(numbers, 'payee', 'named', 'plain').filter(
            (number) => !isOthers(number) || number.people.some((person) => named.has(person)),
        ),
    };
}

/** The numbers that are unlikely to be a quantity or a code: by their label, their form or the name beside them. */
function tellingNumbers({ numbers, names }) {
    const hasName = nearTo(names, [-1, 0, 1]);
    return numbers.filter(
        (number) => number.role === 'payee' || number.isMarked || (number.text.length > 2 && hasName(number)),
    );
}

/** Of names with no label, those after the last figure are signatures, and those in a sentence are spoken of. */
function foremost(mentions, lastFigure) {
    const standing = mentions.filter(({ cell }) => wordsOf(cell.text).length < PROSE_WORDS);
    const above = standing.filter(({ line }) => lastFigure < 0 || line <= lastFigure);
    return above.length > 0 ? { payees: above } : { payees: mentions, isAside: true };
}

/** The strongest kind of evidence that the page has decides whom it pays. */
function payeesAmong(own, telling, lines) {
    const numbers = narrowed(withRole(own.numbers, 'payee').filter(isKnown), own.names);
    const names = narrowed(own.names.filter(isKnown), telling);
    const clearNames = names.filter(({ isLoose }) => !isLoose);
    const hasNumber = nearTo(
        telling.filter(({ isExact }) => isExact),
        [0],
    );
    const payeeNames = clearNames.filter((name) => name.role === 'payee' || hasNumber(name));
    const isNamedAlready = payeeNames.length > 0 || numbers.some(({ isBacked }) => isBacked);
    const sure = [
        [...numbers, ...payeeNames, ...(isNamedAlready ? [] : withRole(clearNames, 'named'))],
        withRole(names, 'payee', 'named'),
        names.filter(({ isBacked }) => isBacked),
    ].find((mentions) => mentions.length > 0);
    if (sure) return { payees: sure, numbers, isSure: true };
    const plain = [...names, ...own.numbers.filter(({ isAlone }) => isAlone)];
    return {
        numbers,
        isSure: false,
        ...foremost(
            plain,
            lines.findLastIndex((line) => FIGURE.test(line)),
        ),
    };
}

/** A name with no label that is no employee's. One with a title, or an employee's first name, is surely a person's. */
const unknownNamesOn = (lines, { names }, roster) =>
    namesStandingIn(lines)
        .filter(({ line, text }) => !names.some((name) => name.line === line && text.includes(name.text)))
        .map((name) => ({ ...name, isPerson: name.hasTitle || roster.isFirstName(wordsOf(name.text)[0]) }));

/**
 * A read page: what a page of cells says about whose it is. `scan` is what OCR made of it, if anything.
 * - `text`, `showsPay`, `isUnreadable`, and `isCrowded` where it has the pay of several people.
 * - `payees`: one list for each person that it seems to pay, which has several people where they are namesakes.
 * - `isSure`: whether a label (`isLabelled`) or their number says so, as against a name that just stands there.
 * - `isAside`: whether they only stand at its foot or in a sentence; `standsAlone`: with no words before them.
 * - `isLoose`: whether it only has a name that could be a stranger's too.
 * - `mentioned`: everyone on it, but for managers and contacts; `named` and `numbered`: those with their name, or a
 *   labelled number, on it.
 * - `strangeNumbers`, `strangeNames`: what it labels as the payee's, though no employee has it.
 * - `unknownNames`: what could be other people's names.
 */
export function readPage(cells, roster, scan) {
    if (scan) respell(cells, roster);
    const text = textOfCells(cells);
    const lines = text.split('\n');
    const all = mentionsOn(cells, roster);
    const own = ownMentions(all);
    const telling = tellingNumbers(own);
    const { payees, numbers, isSure, isAside = false } = payeesAmong(own, telling, lines);
    const hasClearName = own.names.some((name) => isKnown(name) && !name.isLoose);
    // Beside a labelled employee, "Name" may be a pay item's, and "Paid to" a bank's.
    const isRival = ({ role, text: name }) =>
        !(hasClearName && isSure) || (role === 'payee' && looksLikeName(name));
    const strangers = (mentions) => mentions.filter((one) => !isKnown(one)).map((one) => one.text);
    return {
        text,
        // What could not be read may be pay.
        showsPay: showsPay(text) || Boolean(scan?.isPartial),
        isUnreadable: scan?.isUnreadable ?? false,
        isCrowded: paysSeveral(own, lines),
        payees: groupsOf(payees),
        isSure,
        isAside,
        standsAlone: payees.some(standsAlone),
        isLabelled: payees.some(({ role }) => role !== 'plain'),
        isLoose: payees.every(({ isLoose }) => isLoose),
        mentioned: peopleIn([...own.names, ...telling]),
        named: peopleIn(own.names),
        numbered: peopleIn(numbers),
        strangeNumbers: strangers(own.numbers),
        strangeNames: strangers(own.names.filter(isRival)),
        unknownNames: unknownNamesOn(lines, all, roster),
    };
}

export const strangersOn = ({ strangeNames, strangeNumbers }) => [...strangeNames, ...strangeNumbers];

/** Whether two read pages are one form, filled in twice. */
export function haveSameForm(...pages) {
    const [one, other] = pages.map(({ text }) => new Set(wordsOf(text.replace(/\d/g, ' '))));
    return [...one].filter((word) => other.has(word)).length >= SAME_FORM * Math.max(one.size, other.size);
}
