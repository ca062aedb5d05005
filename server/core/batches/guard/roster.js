import { foldText, wordsOf } from '../../../../rules/text.js';
import { say } from './wording.js';

const MOST_NAME_WORDS = 12;
const NOBODY = [];

const atomsOf = (number) => foldText(number).match(/\p{N}+|\p{L}+/gu) ?? [];
const unpadded = (atoms) => atoms.map((atom) => atom.replace(/^0+(?=\d)/, '')).join(' ');
const inAnyOrder = (words) => [...words].sort().join(' ');
const isWord = (atom) => /^\p{L}/u.test(atom);

function add(map, key, person) {
    if (map.has(key)) map.get(key).push(person);
    else map.set(key, [person]);
}

/** "Sofia Almeida (000103)", unless they are outside the sender's scope. */
export const personLabel = ({ fullName, employeeNumber, isOutside }) =>
    isOutside ? say.someoneElse() : `${fullName} (${employeeNumber})`;

/** Finds people by number. Each answer lists everyone who fits. */
function numberIndex(people) {
    const [exact, loose] = [new Map(), new Map()];
    const [prefixes, suffixes] = [new Set(), new Set()];
    for (const person of people) {
        const atoms = atomsOf(person.employeeNumber);
        if (atoms.length === 0) continue;
        add(exact, atoms.join(' '), person);
        add(loose, unpadded(atoms), person);
        if (atoms.length > 1 && isWord(atoms[0])) prefixes.add(atoms[0]);
        if (atoms.length > 1 && isWord(atoms.at(-1))) suffixes.add(atoms.at(-1));
    }
    return {
        /** The letters that this company's numbers start and end with. */
        prefixes,
        suffixes,
        /** As written, but for case and separators. */
        numberedExactly: (text) => exact.get(atomsOf(text).join(' ')) ?? NOBODY,
        /** The same, or failing that with other leading zeros. */
        numbered(text) {
            const atoms = atomsOf(text);
            return exact.get(atoms.join(' ')) ?? loose.get(unpadded(atoms)) ?? NOBODY;
        },
    };
}

export const isInitial = (word) => /^[a-zα-ωа-я]$/.test(word);

/** Payroll programs write Müller as Mueller, and O'Brien as OBrien. */
function spellingsOf({ fullName }) {
    const other = fullName.replace(/[äöü]/gi, '$&e').replace(/['’]/g, '');
    return other === fullName ? [fullName] : [fullName, other];
}

function addOnce(map, words, person) {
    const key = inAnyOrder(words);
    if (map.get(key)?.at(-1) !== person) add(map, key, person);
}

/** The first word of each name with each later one, and the same with one of them cut to its initial. */
function pairIndex(names) {
    const pairs = new Map();
    for (const { person, words } of names) {
        const [first, last] = [words[0], words.at(-1)];
        for (const word of words.slice(1).filter((one) => one.length > 3 || one === last)) {
            addOnce(pairs, [first, word], person);
            addOnce(pairs, [first[0], word], person);
            if (word === last) addOnce(pairs, [first, word[0]], person);
        }
    }
    return pairs;
}

/** Finds people by name: its words in any order, or its first and last word alone. Middle initials do not count. */
function nameIndex(people) {
    const names = people.flatMap((person) =>
        spellingsOf(person).map((name) => ({ person, words: wordsOf(name) })),
    );
    const whole = new Map();
    const vocabulary = new Set();
    const firstNames = new Set(names.map(({ words }) => words[0]));
    let pairs;
    for (const { person, words } of names) {
        words.forEach((word) => vocabulary.add(word));
        addOnce(whole, words, person);
        if (words.length > 2) addOnce(whole, [words[0], words.at(-1)], person);
    }

    function longestAt(words, start) {
        const goesOn = (at) => vocabulary.has(words[at]) || (at > start && isInitial(words[at]));
        let end = start;
        while (end - start < MOST_NAME_WORDS && goesOn(end)) end++;
        for (; end > start; end--) {
            const all = words.slice(start, end);
            const spelled = all.filter((word, at) => at === 0 || at === all.length - 1 || !isInitial(word));
            const fitting = whole.get(inAnyOrder(all)) ?? whole.get(inAnyOrder(spelled));
            if (fitting) return { start, end, people: fitting };
        }
        return null;
    }

    return {
        /** Each name among folded words, as `{ start, end, people }`. */
        namesIn(words) {
            const found = [];
            for (let at = 0; at < words.length;) {
                const name = longestAt(words, at);
                if (name) found.push(name);
                at = name?.end ?? at + 1;
            }
            return found;
        },
        isFirstName: (word) => firstNames.has(word),
        isNameWord: (word) => vocabulary.has(word),
        /** Whose name two folded words could be part of, as `k mensah` and `ines maria` are. */
        partlyNamed: (pair) => (pairs ??= pairIndex(names)).get(inAnyOrder(pair)) ?? NOBODY,
    };
}

/** A roster finds people of `{ id, employeeNumber, fullName, status, isOutside }` by number and by name. */
export const indexRoster = (people) => ({ people, ...numberIndex(people), ...nameIndex(people) });
