import { LRUCache } from 'lru-cache';
import Negotiator from 'negotiator';
import { bestLanguage } from '../../rules/languages.js';
import { ENGLISH_CATALOGUE, translatorOf } from '../../rules/translator.js';
import { loadCatalogues } from './catalogues.js';

/** A language is its catalogue, with what `word` needs. */
const languageOf = (catalogue) => ({
    ...catalogue,
    translate: translatorOf(catalogue),
    listed: (items) => new Intl.ListFormat(catalogue.locale).format(items),
});

/** For what has no reader with a language: the command line and the log. */
export const IN_ENGLISH = languageOf(ENGLISH_CATALOGUE);

/** `ctx.languages`: those that this server speaks. */
export function openLanguages({ locales }) {
    const all = loadCatalogues(locales).map(languageOf);
    const codes = all.map(({ code }) => code);
    const named = (code) => all.find((language) => language.code === code);
    const negotiated = new LRUCache({
        max: 200,
        memoMethod(header) {
            const tags = new Negotiator({ headers: { 'accept-language': header } }).languages();
            return bestLanguage(tags, codes) ?? '';
        },
    });
    return {
        all,
        /** Undefined for a code that the server lacks. */
        named,
        /** What a person reads, from their row's `language` and `deviceLanguage` and their company's `language`. */
        of: (person, company) =>
            named(person.language) ?? named(person.deviceLanguage) ?? named(company.language) ?? named('en'),
        /** The best for a request's Accept-Language, or undefined. */
        accepted: ({ headers }) => named(negotiated.memo(headers['accept-language'] ?? '*')),
    };
}
