import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';
import { withoutNote } from '../../rules/translator.js';
import { allMessages } from '../../scripts/lib/messages.js';
import { loadCatalogues, pluralFormsOf } from '../platform/catalogues.js';

const ARABIC = [...'ابجدهفغحيضكلمنوعقرستطظشخصز'];
const ACCENTED = { a: 'ä', e: 'é', i: 'í', o: 'ö', u: 'ü' };

/** Letters that are not English: accented and a third longer, or Arabic. */
const SPELLINGS = {
    ltr: (text) =>
        text.replace(
            /[a-z]+/gi,
            (word) =>
                word.replace(/[aeiou]/g, (vowel) => ACCENTED[vowel]) + 'ñ'.repeat(Math.ceil(word.length / 4)),
        ),
    rtl: (text) => text.replace(/[a-z]/gi, (letter) => ARABIC[parseInt(letter, 36) - 10]),
};

function spell(tokens, catalogue) {
    const spellOne = (token) => {
        if (!Array.isArray(token))
            return SPELLINGS[catalogue.direction](token).replaceAll("'", '’').replace(/[{}]/g, '');
        const [name, type, format] = token;
        if (typeof format !== 'object') return `{${token.join(', ')}}`;
        const forms = type === 'plural' ? pluralFormsOf(catalogue.locale) : Object.keys(format);
        const branches = forms.map((form) => `${form} {${spell(format[form] ?? format.other, catalogue)}}`);
        return `{${name}, ${type}, ${branches.join(' ')}}`;
    };
    return [tokens].flat().map(spellOne).join('');
}

/** Two languages that no one speaks, as a company would add them. */
export const PSEUDO = [
    { code: 'qaa', name: 'Ácceñted', locale: 'de', direction: 'ltr' },
    { code: 'qab', name: 'معكوس', locale: 'ar-u-nu-latn', direction: 'rtl' },
];

/**
 * A folder for the `locales` setting, with those two. It also fills what the built-in catalogues of `codes` lack, so
 * that a new screen is tried with long and right-to-left text before it is translated.
 */
export function pseudoLocales(codes = []) {
    const folder = mkdtempSync(join(tmpdir(), 'hr-hub-locales-'));
    process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
    const parts = Object.entries(allMessages());
    for (const catalogue of [...PSEUDO, ...loadCatalogues().filter(({ code }) => codes.includes(code))]) {
        const entryOf = (part) => (message) => [
            message,
            catalogue[part]?.[message] || spell(compileMessageOrThrow(withoutNote(message)), catalogue),
        ];
        const filled = parts.map(([part, messages]) => [
            part,
            Object.fromEntries(messages.map(entryOf(part))),
        ]);
        writeFileSync(
            join(folder, `${catalogue.code}.json`),
            JSON.stringify({ ...catalogue, ...Object.fromEntries(filled) }),
        );
    }
    return folder;
}
