import { foldText, wordsOf } from './text.js';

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

/** "Sofia Almeida (000103)". */
export const personLabel = ({ fullName, employeeNumber }) => `${fullName} (${employeeNumber})`;

/** Finds people of `{ id, employeeNumber, fullName }` by number. Each answer lists everyone who fits. */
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

/** Finds people by name: its words in any order, or its first and last word alone. */
function nameIndex(people) {
    const [full, short] = [new Map(), new Map()];
    const vocabulary = new Set();
    for (const person of people) {
        const words = wordsOf(person.fullName);
        words.forEach((word) => vocabulary.add(word));
        add(full, inAnyOrder(words), person);
        if (words.length > 2) add(short, inAnyOrder([words[0], words.at(-1)]), person);
    }

    function longestAt(words, start) {
        let end = start;
        while (end - start < MOST_NAME_WORDS && vocabulary.has(words[end])) end++;
        for (; end > start; end--) {
            const key = inAnyOrder(words.slice(start, end));
            const fitting = [...(full.get(key) ?? NOBODY), ...(short.get(key) ?? NOBODY)];
            if (fitting.length > 0) return { start, end, people: fitting };
        }
        return null;
    }

    /** Each name among folded words, as `{ start, end, people }`. */
    return (words) => {
        const names = [];
        for (let at = 0; at < words.length;) {
            const name = longestAt(words, at);
            if (name) names.push(name);
            at = name?.end ?? at + 1;
        }
        return names;
    };
}

export const indexRoster = (people) => ({ ...numberIndex(people), namesIn: nameIndex(people) });
