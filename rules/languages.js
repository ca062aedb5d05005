import * as z from 'zod';

/** The code of a language, which names its catalogue: `pl`, or `pt-BR`. */
export const LANGUAGE_CODE = /^[a-z]{2,3}(-[A-Za-z\d]{2,8}){0,2}$/;

export const languageField = z.string().regex(LANGUAGE_CODE);

const baseOf = (tag) => tag.split('-')[0].toLowerCase();

/** The code that best serves the first of these tags that any serves: `de-AT` reads `de`. Else undefined. */
export const bestLanguage = (tags, codes) =>
    tags
        .flatMap((tag) => [
            codes.find((code) => code.toLowerCase() === tag.toLowerCase()),
            codes.find((code) => code === baseOf(tag)),
            codes.find((code) => baseOf(code) === baseOf(tag)),
        ])
        .find(Boolean);
