import * as z from 'zod';
import { blocksOf } from '../../../rules/markdown.js';
import { mapTranslations } from '../../../rules/translations.js';

/* A post's words as the API shows them. */

const spanSchema = z.object({
    text: z.string(),
    bold: z.boolean().optional(),
    italic: z.boolean().optional(),
    href: z.string().optional(),
});

const blocksSchema = z.array(
    z.object({
        kind: z.string().describe('heading, paragraph or item'),
        depth: z.int().optional(),
        marker: z.string().optional(),
        spans: z.array(spanSchema),
    }),
);

export const wordsSchema = z.object({
    title: z.string().nullable(),
    text: z.string(),
    format: z.string().describe('plain or markdown'),
    blocks: blocksSchema.nullable().describe('A formatted text, ready to be drawn.'),
});

const translationSchema = wordsSchema
    .pick({ title: true, text: true })
    .extend({ blocks: blocksSchema.optional(), isOutdated: z.boolean().optional() });

export const translationsSchema = z.object({
    translations: z
        .record(z.string(), translationSchema)
        .nullable()
        .describe("By language. The feed gives only the reader's."),
});

/** The words of a post's row or of a kept version. A row's `format` is null when it is plain. */
export const wordsOf = ({ title, text, format, translations, outdatedLanguages }) => ({
    title,
    text,
    format: format ?? 'plain',
    blocks: format ? blocksOf(text) : null,
    translations: mapTranslations(translations, (translation, code) => ({
        ...translation,
        ...(format && { blocks: blocksOf(translation.text) }),
        ...(outdatedLanguages?.includes(code) && { isOutdated: true }),
    })),
});
