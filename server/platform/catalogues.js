import { readFileSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';
import * as z from 'zod';
import { LANGUAGE_CODE } from '../../rules/languages.js';
import { ENGLISH_CATALOGUE, withoutNote } from '../../rules/translator.js';
import { SetupError } from './settings.js';

export const BUILT_IN = fileURLToPath(new URL('../../locales/', import.meta.url));

const messages = z.record(z.string(), z.string());
const schema = z.object({
    name: z.string().min(1),
    locale: z.string().transform((tag) => Intl.getCanonicalLocales(tag)[0]),
    direction: z.enum(['ltr', 'rtl']).default('ltr'),
    firstDay: z.int().min(1).max(7).default(1),
    app: messages,
    server: messages,
});

const CHOICES = ['plural', 'select', 'selectordinal'];

/** Every `[name, type, format]` of a compiled message, those in its branches too. */
const placeholdersOf = (tokens) =>
    [tokens]
        .flat()
        .filter(Array.isArray)
        .flatMap((token) => [
            token,
            ...(CHOICES.includes(token[1]) ? Object.values(token[2]).flatMap(placeholdersOf) : []),
        ]);

const namesOf = (placeholders) => [...new Set(placeholders.map(([name]) => name))].sort().join(', ');

const formsByCount = new Map();

/** The plural forms that everyday counts need, beside `exact` cases such as `=1`. For millions `other` will do. */
export function pluralFormsOf(locale, exact = {}) {
    if (!formsByCount.has(locale)) {
        const rules = new Intl.PluralRules(locale);
        formsByCount.set(
            locale,
            Array.from({ length: 200 }, (_, count) => rules.select(count)),
        );
    }
    return [
        ...new Set([...formsByCount.get(locale).filter((form, count) => !(count in exact)), 'other']),
    ].sort();
}

function faultOfPlaceholder([name, type, format], originals, locale) {
    const alike = originals.filter((one) => one[0] === name && one[1] === type);
    if (type === 'plural' || type === 'select') {
        const needed =
            type === 'plural'
                ? pluralFormsOf(locale, format)
                : ['other', ...Object.keys(alike[0]?.[2] ?? {})];
        const missing = needed.filter((form) => !(form in format));
        return missing.length > 0 && `{${name}} lacks ${missing.join(', ')}`;
    }
    if (!type || (type === 'number' && !format)) return false;
    return (
        !alike.some((one) => String(one[2]) === String(format)) &&
        `{${name}} has another format than in English`
    );
}

/** What is wrong with the translation of an English message, or nothing. */
export function faultOfTranslation(message, translation, locale) {
    let placeholders;
    try {
        placeholders = placeholdersOf(compileMessageOrThrow(translation));
    } catch {
        return 'it is not ICU MessageFormat';
    }
    const originals = placeholdersOf(compileMessageOrThrow(withoutNote(message)));
    if (namesOf(placeholders) !== namesOf(originals))
        return `its parameters must be: ${namesOf(originals) || 'none'}`;
    return placeholders.map((one) => faultOfPlaceholder(one, originals, locale)).find(Boolean);
}

/** The catalogues of a folder, by their code. */
export const cataloguesIn = (folder) =>
    readdirSync(folder)
        .filter((name) => name.endsWith('.json'))
        .map((name) => ({ code: basename(name, '.json'), path: join(folder, name) }));

// An editor on Windows may start the file with a byte order mark.
export const readCatalogue = (path) => JSON.parse(readFileSync(path, 'utf8').trim());

const filled = (part = {}) => Object.fromEntries(Object.entries(part).filter(([, text]) => text !== ''));

/** A company's catalogue, laid over the built-in one of its code if there is one. */
function overlaid(base = {}, { code, path }) {
    if (!LANGUAGE_CODE.test(code)) throw new Error('Name it by its language, such as uk.json or pt-BR.json.');
    const own = readCatalogue(path);
    const [app, server] = [filled(own.app), filled(own.server)];
    const merged = schema.parse({
        ...base,
        ...own,
        app: { ...base.app, ...app },
        server: { ...base.server, ...server },
    });
    for (const [message, translation] of Object.entries({ ...app, ...server })) {
        const fault = faultOfTranslation(message, translation, merged.locale);
        if (fault) throw new Error(`In the translation of "${message}", ${fault}.`);
    }
    return { ...merged, code };
}

function asSetup(path, read) {
    try {
        return read();
    } catch (error) {
        const reason = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
        throw new SetupError(`HR_HUB_LOCALES: ${path} cannot be used. ${reason}`);
    }
}

/** English, the built-in catalogues and those of a company's folder. */
export function loadCatalogues(folder) {
    const catalogues = new Map([['en', ENGLISH_CATALOGUE]]);
    for (const { code, path } of cataloguesIn(BUILT_IN))
        catalogues.set(code, { ...readCatalogue(path), code });
    for (const file of folder ? asSetup(folder, () => cataloguesIn(folder)) : [])
        catalogues.set(
            file.code,
            asSetup(file.path, () => overlaid(catalogues.get(file.code), file)),
        );
    return [...catalogues.values()];
}
