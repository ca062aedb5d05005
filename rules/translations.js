import { textOfBlocks } from './text.js';

/* An announcement's `translations` are null, or `{ es: { title, text } }`. They share its `format`. */

/** A post, or a version of one, as a reader of this language has it. A translation with no title keeps the original's. */
export function inLanguage(post, code) {
    const translation = post.translations?.[code];
    return translation ? { ...post, ...translation, title: translation.title ?? post.title } : post;
}

/** The words alone of a post as the API gives it. */
export const shownText = ({ text, blocks }) => (blocks ? textOfBlocks(blocks) : text);

/** `[code, title, text]` for each, in the order of their codes: the form in which they are compared and hashed. */
export const listTranslations = (translations) =>
    Object.keys(translations ?? {})
        .sort()
        .map((code) => [code, translations[code].title ?? null, translations[code].text]);

/** Translations with `change(translation, code)` applied to each, or null for none. */
export function mapTranslations(translations, change) {
    const entries = listTranslations(translations).map(([code]) => [code, change(translations[code], code)]);
    return entries.length > 0 ? Object.fromEntries(entries) : null;
}

export const hasSameWords = (one, other) =>
    (one.title ?? null) === (other?.title ?? null) && one.text === other?.text;
