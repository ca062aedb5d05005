import { foldText } from './text.js';

/* Finding words in a text, as search does: whatever their case, accents, hyphens and line breaks. */

const HYPHEN = /[-\u00ad\u2010\u2011]/;
const AROUND = 45;

const folds = new Map();

function foldOf(character) {
    if (!folds.has(character)) {
        const plain = HYPHEN.test(character) ? '' : foldText(character);
        folds.set(character, plain.replace(/\s+/g, ' ').replace(/[‘’]/, "'").replace(/[“”]/, '"'));
    }
    return folds.get(character);
}

/** A text made ready for `matchesIn`: its folded form, and where each of that form's characters came from. */
export function findable(text) {
    const [parts, starts] = [[], []];
    let [at, wasHyphen] = [0, false];
    for (const character of text) {
        const part = foldOf(character);
        const isSkipped = part === ' ' && (parts.at(-1) === ' ' || (wasHyphen && character === '\n'));
        if (part && !isSkipped) {
            parts.push(part);
            for (let count = 0; count < part.length; count++) starts.push(at);
        }
        wasHyphen = HYPHEN.test(character);
        at += character.length;
    }
    // A PDF may give the two letters of the Arabic ligature lam-alef in either order.
    return { text, folded: parts.join('').replace(/\u0644\u0627/g, '\u0627\u0644'), starts };
}

/** The `{ start, end }` of each place where a `findable` text has what is asked. */
export function matchesIn({ text, folded, starts }, asked) {
    const wanted = findable(asked).folded.trim();
    const matches = [];
    if (!wanted) return matches;
    for (let at = folded.indexOf(wanted); at >= 0; at = folded.indexOf(wanted, at + wanted.length)) {
        const last = starts[at + wanted.length - 1];
        const end = last + String.fromCodePoint(text.codePointAt(last)).length;
        if (!(starts[at] < matches.at(-1)?.end)) matches.push({ start: starts[at], end });
    }
    return matches;
}

/** A match with a few whole words on either side: `{ before, words, after }`. */
export function inContext(text, { start, end }) {
    const before =
        start > AROUND
            ? text
                  .slice(start - AROUND, start)
                  .replace(/^\S*\s/, '')
                  .replace(/^\p{Surrogate}?/u, '…')
            : text.slice(0, start);
    const after =
        text.length - end > AROUND
            ? text
                  .slice(end, end + AROUND)
                  .replace(/\s\S*$/, '')
                  .replace(/\p{Surrogate}?$/u, '…')
            : text.slice(end);
    const oneLine = (part) => part.replace(/\s+/g, ' ');
    return { before: oneLine(before), words: oneLine(text.slice(start, end)), after: oneLine(after) };
}
