import { blocksOf, hasFormatting } from '../../../../../rules/markdown';
import { mapTranslations } from '../../../../../rules/translations';
import { spoken } from '../../../i18n';

/* An announcement's words in the form. A translation's `basis` is the original as it was when that was last right. */

export const basisOf = ({ title, text }) => `${title ?? ''}\n${text ?? ''}`;

export const isWritten = (translation) => Boolean(translation?.title || translation?.text);

export const isOutdated = (translation, values) => translation.basis !== basisOf(values);

const isFormatted = (words) =>
    [words, ...Object.values(words.translations ?? {})].some(({ text }) => hasFormatting(text ?? ''));

/** A plain text is written on as Markdown, unless that would change how it looks. */
export const wordValuesOf = (post) => ({
    title: post.title ?? '',
    text: post.text ?? '',
    format: post.format !== 'markdown' && isFormatted(post) ? 'plain' : 'markdown',
    language: post.language ?? spoken().code,
    translations:
        mapTranslations(post.translations, (one) => ({
            title: one.title ?? '',
            text: one.text,
            basis: one.isOutdated ? null : basisOf(post),
        })) ?? {},
});

/** A text with no formatting is sent as plain, which is less for every reader to fetch. */
export function wordInputOf(values) {
    const { title, text, language } = values;
    const written = Object.entries(values.translations).filter(
        ([code, one]) => code !== language && isWritten(one),
    );
    const translations = mapTranslations(Object.fromEntries(written), (one) => ({
        title: one.title || null,
        text: one.text,
        isOutdated: isOutdated(one, values),
    }));
    const format = isFormatted({ text, translations }) ? values.format : 'plain';
    return { title: title || null, text, format, translations, language: translations && language };
}

/** The words as the server would give them to readers. */
export function shownWordsOf(values) {
    const input = wordInputOf(values);
    const drawn = (one) => ({ ...one, blocks: input.format === 'markdown' ? blocksOf(one.text) : null });
    return { ...drawn(input), translations: mapTranslations(input.translations, drawn) };
}
