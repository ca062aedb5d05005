import { wordsOf } from '../../../../rules/text.js';
import { FORM_WORD, NAMED_AFTER, SECTION, TITLE } from './labels.js';

const CAPITALISED = String.raw`\p{Lu}[\p{L}'’.-]*`;
const NAME = new RegExp(
    `^${CAPITALISED},?(?: (?:${CAPITALISED}|d[aeio]s?|van|von|de[lr])){0,3} ${CAPITALISED}$`,
    'u',
);
const WITH_STREET = /^([^\d,]+),? (\d+\w? \p{Lu}\p{L}+ \p{Lu}.*)/u;
const ADDRESS = /^\d+\w?,? \p{L}{2}|\p{L}{3},? \d{1,4}\w?$/u;

/** Whether a text is written as a person's name is. A firm's or a heading may be too. */
export function looksLikeName(text) {
    if (text.length > 50 || !NAME.test(text)) return false;
    const words = wordsOf(text);
    const isHeading = [FORM_WORD, SECTION].some((pattern) => pattern.test(words.join(' ')));
    return !isHeading && !words.some((word) => NAMED_AFTER.test(word));
}

/**
 * The lines of a page that begin with what could be a name: `{ text, line, hasAddress, hasTitle }`. One with
 * only a figure beside it is a pay item.
 */
export function namesStandingIn(lines) {
    const rows = lines.map((line) => line.split('\t'));
    return rows.flatMap(([first, second], line) => {
        const [, text = first, street] = WITH_STREET.exec(first) ?? [];
        if (!looksLikeName(text) || (!street && /^\W*\d/.test(second ?? ''))) return [];
        const hasAddress = Boolean(street) || ADDRESS.test(rows[line + 1]?.[0] ?? '');
        return [{ text, line, hasAddress, hasTitle: TITLE.test(wordsOf(text)[0]) }];
    });
}
