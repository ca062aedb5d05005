import { mentionsOn } from './payslipMentions.js';
import { wordsOf } from './text.js';

const peopleIn = (mentions) => new Set(mentions.flatMap(({ people }) => people));
const isKnown = ({ people }) => people.length > 0;
const withRole = (mentions, ...roles) => mentions.filter(({ role }) => roles.includes(role));

/** A test of whether one of a mention's people is also among `others`, at most `reach` lines away. */
function nearTo(others, reach) {
    const places = new Set(others.flatMap(({ people, line }) => people.map(({ id }) => `${id} ${line}`)));
    return ({ people, line }) =>
        people.some(({ id }) => reach.some((distance) => places.has(`${id} ${line - distance}`)));
}

/** Namesakes are told apart by a number on the page, and numbers that differ only in zeros by a name. */
function narrowed(mentions, evidence) {
    const backed = peopleIn(evidence);
    return mentions.map((mention) => {
        const people = mention.people.filter((person) => backed.has(person));
        return people.length > 0 ? { ...mention, people } : mention;
    });
}

const groupsOf = (mentions) => [
    ...new Map(mentions.map(({ people }) => [people.map(({ id }) => id).join(), people])).values(),
];

/**
 * Whom a page is about.
 * - `payees`: one list for each person that it seems to pay, which has several people where they are namesakes.
 * - `isSure`: whether labels say so, as against a name that just stands there.
 * - `mentioned`: everyone on it, but for managers and contacts; `numbered`: those with a labelled number.
 * - `strangeNumbers`, `strangeNames`: what it labels as the payee's, though no employee has it.
 */
export function readPage(text, roster) {
    const all = mentionsOn(text, roster);
    const isOthers = nearTo(withRole(all.names, 'other'), [0, 1]);
    const ownNames = withRole(all.names, 'payee', 'named', 'plain');
    const named = peopleIn(ownNames);
    const ownNumbers = withRole(all.numbers, 'payee', 'named', 'plain').filter(
        (number) => !isOthers(number) || number.people.some((person) => named.has(person)),
    );
    const telling = ownNumbers.filter(
        ({ role, text: number }) => role !== 'plain' || /^0\d|\p{L}/u.test(number),
    );
    const numbers = narrowed(withRole(ownNumbers, 'payee').filter(isKnown), ownNames);
    const names = narrowed(ownNames.filter(isKnown), telling).filter(({ isPartial }) => !isPartial);

    const hasNumber = nearTo(ownNumbers, [0]);
    const payeeNames = names.filter((name) => name.role === 'payee' || hasNumber(name));
    const isNamedAlready = payeeNames.length > 0 || [...peopleIn(numbers)].some((one) => named.has(one));
    const sure = [...numbers, ...payeeNames, ...(isNamedAlready ? [] : withRole(names, 'named'))];
    const unsure = [...names, ...ownNumbers.filter(({ isAlone }) => isAlone)];
    const strangers = (mentions) => mentions.filter((one) => !isKnown(one)).map((one) => one.text);
    return {
        payees: groupsOf(sure.length > 0 ? sure : unsure),
        isSure: sure.length > 0,
        mentioned: peopleIn([...ownNames, ...telling]),
        numbered: peopleIn(numbers),
        strangeNumbers: strangers(ownNumbers).map((number) => `no. ${number}`),
        strangeNames: strangers(names.length > 0 ? withRole(ownNames, 'payee') : ownNames),
    };
}

/** Whether a name on a page could be another spelling of this person's, as Bob Smith is of Robert Smith. */
export const resembles = (text, { fullName }) =>
    wordsOf(text).some((word) => word.length > 2 && wordsOf(fullName).includes(word));
