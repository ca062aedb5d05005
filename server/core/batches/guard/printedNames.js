import { BESIDE_NAME, NAMED_AFTER, TITLE } from './labels.js';
import { monthOfWord } from './dates.js';
import { isInitial } from './roster.js';
import { wordsOf } from '../../../../rules/text.js';

const WORD = /[\p{L}\p{N}\p{M}]+/gu;
const MOST_WORDS_BETWEEN = 3;

const tokensOf = (text) =>
    [...text.matchAll(WORD)].flatMap(({ 0: raw, index }) =>
        wordsOf(raw).map((word) => ({ word, raw, from: index, to: index + raw.length })),
    );

const isNameLike = ({ raw, word }) =>
    /^\p{Lu}\P{N}*$/u.test(raw) && (isInitial(word) || !BESIDE_NAME.test(word));

/** Initials, and such words as "da" and "van". */
const isMinor = ({ word }) => /^\p{L}{1,3}$/u.test(word);

/** The words that go on with a name, as "Ana" does before the employee "Maria Silva". */
function wordsAround({ start, end }, tokens, text) {
    const [before, after] = [tokens[start - 1], tokens[end]];
    const isClose = (one, other) => /^(?:\.? |-)$/.test(text.slice(one.to, other.from));
    const nextIsLabel = after && /^[\p{L} .]{1,24}:/u.test(text.slice(after.from, after.from + 25));
    return [
        before && isClose(before, tokens[start]) && before,
        after && !nextIsLabel && isClose(tokens[end - 1], after) && after,
    ].filter((token) => token && isNameLike(token) && !isInitial(token.word) && !monthOfWord(token.word));
}

/** The longest stretch from a token on whose two ends could be of one employee's name. */
function partlyNamedAt(start, tokens, text, roster) {
    const first = tokens[start];
    let found = null;
    for (let at = start + 1; at < tokens.length && at - start <= MOST_WORDS_BETWEEN + 1; at++) {
        const last = tokens[at];
        if (!/^(?:[.,]? |[.'’-])$/.test(text.slice(tokens[at - 1].to, last.from))) break;
        if (![first, last].some(({ word }) => !isInitial(word) && roster.isNameWord(word))) continue;
        const isShortened = isInitial(first.word) || isInitial(last.word);
        const fitsBetween = (token) => isMinor(token) || (!isShortened && isNameLike(token));
        if (![first, last].every(isNameLike) || !tokens.slice(start + 1, at).every(fitsBetween)) continue;
        const name = {
            start,
            end: at + 1,
            people: roster.partlyNamed([first.word, last.word]),
            isLoose: true,
        };
        if (name.people.length > 0 && !(isShortened && wordsAround(name, tokens, text).length > 0))
            found = name;
    }
    return found;
}

/** A first name and a surname may each have a cell of their own. */
function acrossCells({ text, left, above }, roster) {
    return [left, above].filter(Boolean).flatMap((neighbour) => {
        const words = wordsOf(`${neighbour.text} ${text}`);
        const [{ start, end, people } = {}] = roster.namesIn(words);
        return end - start === words.length ? [{ from: 0, to: text.length, people, isLoose: false }] : [];
    });
}

/**
 * Employees' names in a cell's text, as `{ from, to, people, isLoose }`. `from` takes in a title such as "Ms". A
 * loose one could be theirs or a stranger's: it has words added, left out or cut to initials.
 */
export function printedNames(cell, roster) {
    const { text } = cell;
    if (!wordsOf(text).some((word) => roster.isNameWord(word) && /\D/.test(word))) return [];
    const tokens = tokensOf(text);
    const withSurroundings = (name) => {
        const around = wordsAround(name, tokens, text);
        return { isLoose: around.length > 0, ...name, around };
    };
    const names = roster.namesIn(tokens.map(({ word }) => word)).map(withSurroundings);
    const settled = new Set(
        names.flatMap(({ start, end, isLoose }) => (isLoose ? [] : tokens.slice(start, end))),
    );
    for (const [at, token] of tokens.entries()) {
        const name = !settled.has(token) && partlyNamedAt(at, tokens, text, roster);
        if (name && !settled.has(tokens[name.end - 1])) names.push(withSurroundings(name));
    }
    if (names.length === 0) return acrossCells(cell, roster);
    return names
        .filter(({ around }) => !around.some(({ word }) => NAMED_AFTER.test(word)))
        .map(({ start, end, people, isLoose }) => ({
            from: tokens[TITLE.test(tokens[start - 1]?.word) ? start - 1 : start].from,
            to: tokens[end - 1].to,
            isOneWord: end - start === 1,
            people,
            isLoose,
        }));
}
