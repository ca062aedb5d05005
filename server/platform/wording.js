import { setupI18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import { ENGLISH } from '../../rules/wording.js';
import { lookUpAll } from './lookups.js';

const LOCALE = 'en-GB';
const formats = {
    day: { dateStyle: 'long', timeZone: 'UTC' },
    month: { month: 'long', year: 'numeric', timeZone: 'UTC' },
};
const lists = new Intl.ListFormat(LOCALE);
const i18n = setupI18n({ locale: LOCALE, messages: { [LOCALE]: {} } });

function spell(param) {
    if (Array.isArray(param)) return lists.format(param.map((item) => String(spell(item))));
    return param?.code ? word(param) : param;
}

// Lingui decodes \u and \x escapes in what it returns, parameters included.
const escaped = (value) => (typeof value === 'string' ? value.replaceAll('\\', '\\u005c') : value);

/** A phrase without lookups, in words. */
export function word({ code, params }) {
    if (!ENGLISH[code]) throw new Error(`${code} is not a declared phrase: see rules/wording.js.`);
    if (!i18n.messages[code]) i18n.load(LOCALE, { [code]: compileMessage(ENGLISH[code]) });
    const values = Object.fromEntries(
        Object.entries(params).map(([name, param]) => [name, escaped(spell(param))]),
    );
    return i18n._(code, values, { formats });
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
