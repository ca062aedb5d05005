import { mentionsOn } from './mentions.js';
import { netPaysOn } from './netPay.js';
import { textOfCells, wordsOf } from '../../../../rules/text.js';

// The share of their words that two payslips from one program have in common, in any language.
const SAME_FORM = 0.6;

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

/**
 * Whom a page of cells is about, with its `text` and `netPays`.
 * - `payees`: one list for each person that it seems to pay, which has several people where they are namesakes.
 * - `isSure`: whether a label (`isLabelled`) or their number says so, as against a name that just stands there.
 * - `isLoose`: whether it only has a name that could be a stranger's too.
 * - `mentioned`: everyone on it, but for managers and contacts; `numbered`: those with a labelled number.
 * - `strangeNumbers`, `strangeNames`: what it labels as the payee's, though no employee has it.
 */
export function readPage(cells, roster) {
    const own = ownMentions(mentionsOn(cells, roster));
    const telling = tellingNumbers(own);
    const numbers = narrowed(withRole(own.numbers, 'payee').filter(isKnown), own.names);
    const names = narrowed(own.names.filter(isKnown), telling);
    const clearNames = names.filter(({ isLoose }) => !isLoose);

    const hasNumber = nearTo(
        telling.filter(({ isExact }) => isExact),
        [0],
    );
    const payeeNames = clearNames.filter((name) => name.role === 'payee' || hasNumber(name));
    const isNamedAlready = payeeNames.length > 0 || numbers.some(({ isBacked }) => isBacked);
    // The strongest kind of evidence that the page has decides.
    const sure = [
        [...numbers, ...payeeNames, ...(isNamedAlready ? [] : withRole(clearNames, 'named'))],
        withRole(names, 'payee', 'named'),
        names.filter(({ isBacked }) => isBacked),
    ].find((mentions) => mentions.length > 0);
    const payees = sure ?? [...names, ...own.numbers.filter(({ isAlone }) => isAlone)];
    const strangers = (mentions) => mentions.filter((one) => !isKnown(one)).map((one) => one.text);
    return {
        text: textOfCells(cells),
        netPays: netPaysOn(cells),
        payees: groupsOf(payees),
        isSure: Boolean(sure),
        isLabelled: payees.some(({ role }) => role !== 'plain'),
        isLoose: payees.every(({ isLoose }) => isLoose),
        mentioned: peopleIn([...own.names, ...telling]),
        numbered: peopleIn(numbers),
        strangeNumbers: strangers(own.numbers).map((number) => `no. ${number}`),
        strangeNames: strangers(clearNames.length > 0 ? withRole(own.names, 'payee') : own.names),
    };
}

export const strangersOn = ({ strangeNames, strangeNumbers }) => [...strangeNames, ...strangeNumbers];

/** Whether two read pages are one form, filled in twice. */
export function haveSameForm(...pages) {
    const [one, other] = pages.map(({ text }) => new Set(wordsOf(text.replace(/\d/g, ' '))));
    return [...one].filter((word) => other.has(word)).length >= SAME_FORM * Math.max(one.size, other.size);
}

/** Whether a name on a page could be another spelling of this person's, as Bob Smith is of Robert Smith. */
export const resembles = (text, { fullName }) =>
    wordsOf(text).some((word) => word.length > 2 && wordsOf(fullName).includes(word));
