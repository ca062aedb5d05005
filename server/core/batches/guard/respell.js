import { foldText } from '../../../../rules/text.js';

/* OCR knows English letters alone, and mixes up some of those. This puts back the names that it garbles so. */

const WORD = /[\p{L}\d]{3,}/gu;
const ALIKE = { i: '[il1]', l: '[il1]', o: '[o0]', m: '(?:m|rn)' };
const patterns = new WeakMap();

const letterPattern = (letter) => (/[a-z]/.test(letter) ? (ALIKE[letter] ?? letter) : '.{1,2}');

/** The words of the roster's names by their first letter, each with a pattern of how OCR may read it. */
function patternsOf({ people }) {
    const byInitial = new Map();
    const words = people.flatMap(
        ({ fullName }) =>
            fullName
                .normalize('NFC')
                .toLowerCase()
                .match(/\p{Script=Latin}{3,}/gu) ?? [],
    );
    for (const word of new Set(words)) {
        const initial = foldText(word)[0];
        if (!byInitial.has(initial)) byInitial.set(initial, []);
        byInitial
            .get(initial)
            .push({ word, pattern: new RegExp(`^${[...word].map(letterPattern).join('')}$`) });
    }
    return byInitial;
}

function respelled(read, roster) {
    const folded = foldText(read);
    if (!/^\p{Lu}/u.test(read) || roster.isNameWord(folded)) return read;
    const fitting =
        patterns
            .get(roster)
            .get(folded[0])
            ?.filter(({ pattern }) => pattern.test(folded)) ?? [];
    return fitting.length === 1 ? read[0] + fitting[0].word.slice(1) : read;
}

export function respell(cells, roster) {
    if (!patterns.has(roster)) patterns.set(roster, patternsOf(roster));
    for (const cell of cells) cell.text = cell.text.replace(WORD, (word) => respelled(word, roster));
}
