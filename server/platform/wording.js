import { setupI18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import { ENGLISH } from '../../rules/wording.js';
import { lookUpAll } from './lookups.js';

const LOCALE = 'en-GB';
const DATE_FORMATS = {
    day: new Intl.DateTimeFormat(LOCALE, { dateStyle: 'long', timeZone: 'UTC' }),
    month: new Intl.DateTimeFormat(LOCALE, { month: 'long', year: 'numeric', timeZone: 'UTC' }),
};
const lists = new Intl.ListFormat(LOCALE);
const i18n = setupI18n({ locale: LOCALE, messages: { [LOCALE]: {} } });

function spell(param) {
    if (Array.isArray(param)) return lists.format(param.map((item) => String(spell(item))));
    return param?.code ? word(param) : param;
}

// Lingui decodes \u and \x escapes in what it returns, parameters included.
const escaped = (value) => (typeof value === 'string' ? value.replaceAll('\\', '\\u005c') : value);

// Lingui formats the dates of every branch of a `select`, taken or not, and throws on a value such as `none`.
const DATE = /\{(\w+), date, (day|month)\}/g;
const spellDate = (value, style) =>
    /^\d{4}-\d\d/.test(value) ? DATE_FORMATS[style].format(new Date(value)) : value;

/** A phrase without lookups, in words. */
export function word({ code, params }) {
    const message = ENGLISH[code];
    if (!message) throw new Error(`${code} is not a declared phrase: see rules/wording.js.`);
    if (!i18n.messages[code]) i18n.load(LOCALE, { [code]: compileMessage(message.replace(DATE, '{$1_$2}')) });
    const values = Object.fromEntries(
        Object.entries(params).map(([name, param]) => [name, escaped(spell(param))]),
    );
    for (const [, name, style] of message.matchAll(DATE))
        values[`${name}_${style}`] = spellDate(values[name], style);
    return i18n._(code, values);
}

/** Phrases in words, with what they look up. */
export const wordAll = async (ctx, list) => (await lookUpAll(ctx, list)).map((one) => spell(one));

/** These rows, with the phrases in some of their fields put into words. */
export async function wordFields(ctx, rows, fields) {
    const words = await wordAll(
        ctx,
        rows.flatMap((row) => fields.map((field) => row[field])),
    );
    return rows.map((row, at) => ({
        ...row,
        ...Object.fromEntries(fields.map((field, index) => [field, words[at * fields.length + index]])),
    }));
}

/** A phrase or a lookup, for a JSON column. */
export function storedPhrase(phrase) {
    if (!phrase.code && !phrase.field) throw new Error('Only a phrase can be stored: see rules/wording.js.');
    return JSON.stringify(phrase);
}
