import { isDeepStrictEqual } from 'node:util';
import { hasSameWords, listTranslations, mapTranslations } from '../../../rules/translations.js';
import { lookUp } from '../../../rules/wording.js';
import { checkLanguage } from '../../core/languages/index.js';
import { companyOf } from '../../core/people/index.js';
import { invalid } from '../../platform/errors.js';
import { say } from './wording.js';

const codesOf = (translations) => listTranslations(translations).map(([code]) => code);

const isKeptIn = (translations, others) =>
    codesOf(translations).every((code) => hasSameWords(translations[code], others?.[code]));

/** Unless the caller says, a translation is outdated from when the original changes until it does too. */
function outdatedOf(post, fields, translations) {
    const { title = post.title, text = post.text } = fields;
    const isReworded = !hasSameWords({ title, text }, post);
    const codes = codesOf(translations).filter(
        (code) =>
            translations[code].isOutdated ??
            (hasSameWords(translations[code], post.translations?.[code]) &&
                (isReworded || post.outdatedLanguages?.includes(code))),
    );
    return codes.length > 0 ? codes : null;
}

/** Where no one says, the original is in the company's language, unless that is one of the translations. */
async function originalLanguage(tx, post, fields, codes) {
    if (codes.includes(fields.language)) throw invalid(say.translatesItself());
    if (fields.language && fields.language !== post.language) checkLanguage(tx, fields.language);
    const code = fields.language ?? post.language ?? (await companyOf(tx, post)).language ?? 'en';
    return codes.includes(code) ? null : code;
}

/** The columns of an announcement's translations after a create or an edit. */
export async function planTranslations(tx, post, fields) {
    const { translations: given = post.translations } = fields;
    const codes = codesOf(given);
    for (const code of codes) if (!post.translations?.[code]) checkLanguage(tx, code);
    const isSame = isKeptIn(given, post.translations) && isKeptIn(post.translations, given);
    return {
        translations: isSame
            ? post.translations
            : mapTranslations(given, ({ title = null, text }) => ({ title, text })),
        outdatedLanguages: outdatedOf(post, fields, given),
        language: codes.length > 0 ? await originalLanguage(tx, post, fields, codes) : null,
    };
}

/** Whether an edit left all that anyone has confirmed as it was, and at most added languages. */
export const onlyAddsLanguages = (post, before) =>
    isKeptIn(before.translations, post.translations) &&
    ['title', 'text', 'format', 'files', 'questions'].every((name) =>
        isDeepStrictEqual(post[name], before[name]),
    );

/** The confirmations' `check` hook: the line of a translated announcement says which language was read. */
export async function noteLanguage(tx, { viewer, subject, body: { version, language } }) {
    if (subject.subjectType !== 'post') return undefined;
    const kept = tx.db
        .selectFrom('subjectVersions')
        .select('translations')
        .where('subjectId', '=', subject.subjectId);
    const { translations } = (await kept.where('version', '=', version).executeTakeFirst()) ?? {};
    const code = language === undefined ? viewer.language.code : language;
    if (translations?.[code]) return { language: code };
    if (!translations && !language) return undefined;
    const post = tx.db.selectFrom('posts').select('language').where('id', '=', subject.subjectId);
    const { language: original } = await post.executeTakeFirstOrThrow();
    if (language && language !== original) throw invalid(say.notTranslated());
    return { language: original };
}

export function remarkOnLanguage({ details: { language } }) {
    if (language === undefined) return undefined;
    return language ? say.readIn({ language: lookUp('language', language) }) : say.readOriginal();
}

/** Each language's name for itself, and the code of one that the server no longer has. */
export const lookUpLanguages = (ctx, codes) =>
    codes.map((id) => ({ id, name: ctx.languages.named(id)?.name ?? id }));
