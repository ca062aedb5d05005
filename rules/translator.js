import { setupI18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';

/*
 * A catalogue is `{ code, name, locale, direction, firstDay, app, server }`. The last two map each English message, in
 * ICU MessageFormat, to its translation. A message that needs telling apart ends in a note, as in `Open [verb]`.
 */

export const ENGLISH_CATALOGUE = {
    code: 'en',
    name: 'English',
    locale: 'en-GB',
    direction: 'ltr',
    firstDay: 1,
    app: {},
    server: {},
};

const DATE = /\{\s*(\w+),\s*date,\s*(day|month)\s*\}/g;
const DATE_STYLES = {
    day: { dateStyle: 'long', timeZone: 'UTC' },
    month: { month: 'long', year: 'numeric', timeZone: 'UTC' },
};

export const withoutNote = (message) => message.replace(/ \[[^[\]]+\]$/, '');

// Lingui decodes escapes in the finished text, where they may be a person's own words.
const shielded = (value) => (typeof value === 'string' ? value.replaceAll('\\', '\\u005c') : value);

/** Sets values apart, so that a name in another script neither turns a sentence nor is torn apart by it. */
const isolated = (tokens) =>
    [tokens].flat().flatMap((token) => {
        if (!Array.isArray(token)) return token;
        const [name, type, format] = token;
        if (typeof format !== 'object') return type ? [token] : ['\u2068', token, '\u2069'];
        const branches = Object.entries(format).map(([key, branch]) => [
            key,
            key === 'offset' ? branch : isolated(branch),
        ]);
        return [[name, type, Object.fromEntries(branches)]];
    });

/** Returns `translate(message, params)`. A message that the catalogue lacks stays English. */
export function translatorOf({ locale, app, server }, { isolates = false } = {}) {
    const translations = { ...server, ...app };
    const i18n = setupI18n({ locale, messages: { [locale]: {} } });
    const datesIn = new Map();

    // Lingui would format the dates of every branch of a `select`, taken or not, and throw on a value such as `none`.
    function compile(message) {
        const text = translations[message] || withoutNote(message);
        const tokens = compileMessage(text.replace(DATE, '{$1_$2}'));
        i18n.load(locale, { [message]: isolates ? isolated(tokens) : tokens });
        datesIn.set(message, [...text.matchAll(DATE)]);
    }
    const spellDate = (value, style) =>
        /^\d{4}-\d\d/.test(value) ? i18n.date(value, DATE_STYLES[style]) : value;

    return (message, params = {}) => {
        if (!datesIn.has(message)) compile(message);
        const values = Object.fromEntries(
            Object.entries(params).map(([name, value]) => [name, shielded(value)]),
        );
        for (const [, name, style] of datesIn.get(message))
            values[`${name}_${style}`] = spellDate(values[name], style);
        return i18n._(message, values);
    };
}
