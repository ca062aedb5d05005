import { ENGLISH } from '../../rules/wording.js';
import { lookUpAll } from './lookups.js';

function spell(param, language) {
    if (Array.isArray(param)) return language.listed(param.map((item) => String(spell(item, language))));
    if (param?.texts) return spell(param.texts[language.code] ?? param.original, language);
    return param?.code ? word(param, language) : param;
}

/** A phrase without lookups, in the words of a language: `viewer.language`, or one from `ctx.languages`. */
export function word({ code, params }, language) {
    const message = ENGLISH[code];
    if (!message) throw new Error(`${code} is not a declared phrase: see rules/wording.js.`);
    const values = Object.entries(params).map(([name, param]) => [name, spell(param, language)]);
    return language.translate(message, Object.fromEntries(values));
}

/** Phrases in words, with what they look up. */
export const wordAll = async (ctx, list, language) =>
    (await lookUpAll(ctx, list)).map((one) => spell(one, language));

/** These rows, with the phrases in some of their fields put into words. */
export async function wordFields(ctx, rows, fields, language) {
    const words = await wordAll(
        ctx,
        rows.flatMap((row) => fields.map((field) => row[field])),
        language,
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

/** What a person wrote in several languages, as a lookup's value: `texts` are by code, and other readers get `original`. */
export const multilingual = (original, texts) => (texts ? { original, texts } : original);
