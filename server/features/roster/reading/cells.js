import { bestLanguage } from '../../../../rules/languages.js';
import { wordsOf } from '../../../../rules/text.js';

const NOTHING = /^(\W*|0|#?n\/?a|null|none|nil|nan|unknown|tbd|no ?e-?mail|keine?)$/i;
const SUFFIX = /^(jr|sr|ii|iii|iv|phd|md|mba|cpa|esq|rn)\.?$/i;

/** A cell's text, unless it only says that there is none. */
export const given = (text = '') => (/^\p{ASCII}*$/u.test(text) && NOTHING.test(text) ? undefined : text);

/** Mail programs copy an address as "mailto:a@b.c" or "Al <a@b.c>". */
export const addressIn = (text) =>
    given(text) && (/<([^<>]+)>$/.exec(text)?.[1] ?? text).replace(/^mailto:/i, '');

/** "Quill, Ada" and "Ada Quill (00123)" are Ada Quill. "Ada Quill, Jr." stays as it is. */
export function inSpokenOrder(name) {
    const parts = name
        .replace(/\([^()]*\)$/, (remark) => (/\d|leave|terminated/i.test(remark) ? '' : remark))
        .split(',')
        .map((part) => part.trim())
        .filter(Boolean);
    const [names, suffixes] = [false, true].map((is) => parts.filter((part) => SUFFIX.test(part) === is));
    return [names.length === 2 ? `${names[1]} ${names[0]}` : names.join(', '), ...suffixes].join(', ');
}

/** A shift called "2" or "B" takes its column's title. */
export const groupsIn = (title, text) =>
    text
        .split(/[,;|]/)
        .map((name) => given(name.trim()))
        .filter(Boolean)
        .map((name) => (/^(\d+|[A-Z])$/.test(name) ? `${title} ${name}` : name));

/** Returns a function from "es-MX", "Spanish" or "Español" to one of these codes, or undefined. */
export function languageReader(codes) {
    const keyOf = (text) => wordsOf(text.split(/[(,]/)[0]).join(' ');
    const named = new Map(
        codes.flatMap((locale) => {
            const names = new Intl.DisplayNames(locale, { type: 'language' });
            return codes.map((code) => [keyOf(names.of(code)), code]).reverse();
        }),
    );
    return (text) =>
        text ? (named.get(keyOf(text)) ?? bestLanguage([text.replace('_', '-')], codes)) : undefined;
}
