import * as z from 'zod';
import { lineField } from './fields.js';
import { languageField } from './languages.js';
import { faults } from './wording.js';

export const MOST_QUESTIONS = 3;
export const [FEWEST_CHOICES, MOST_CHOICES] = [2, 4];
export const QUESTION_MAX = 200;
export const CHOICE_MAX = 120;

/** Misses are shown for this many first tries at a time, so that no one person's can be read from a change. */
export const TRIES_A_STEP = 5;

const say = faults('questionField', {
    tooMany: 'A must-read can have at most {most, number} questions.',
    choices: 'A question has {fewest, number} to {most, number} answers.',
    noRight: 'Mark the right answer.',
    unlike: 'A translation needs as many answers as its question.',
    repeated: 'Two answers are the same.',
});

const choiceCount = say.choices({ fewest: FEWEST_CHOICES, most: MOST_CHOICES });

const wordsSchema = z.strictObject({
    text: lineField('The question', QUESTION_MAX),
    choices: z
        .array(lineField('The answer', CHOICE_MAX))
        .min(FEWEST_CHOICES, choiceCount)
        .max(MOST_CHOICES, choiceCount),
});

/** `right` is the place of the right answer among the `choices`, from 0. Each translation has them in the same order. */
export const questionSchema = wordsSchema
    .extend({
        right: z.int({ error: say.noRight() }),
        translations: z.record(languageField, wordsSchema).default({}),
    })
    .refine(({ choices, right }) => right in choices, say.noRight())
    .refine(({ choices }) => new Set(choices).size === choices.length, say.repeated())
    .refine(
        ({ choices, translations }) =>
            Object.values(translations).every((one) => one.choices.length === choices.length),
        say.unlike(),
    );

/** A question as a form holds it, less the translations that were left blank. */
export function tidied({ text, choices, right, translations = {} }) {
    const begun = Object.entries(translations)
        .filter(([, words]) => [words.text, ...words.choices].some((part) => part.trim()))
        .map(([code, words]) => [
            code,
            { text: words.text, choices: choices.map((_, at) => words.choices[at] ?? '') },
        ]);
    return { text, choices, right, translations: Object.fromEntries(begun) };
}

export const questionsField = z
    .array(questionSchema)
    .max(MOST_QUESTIONS, say.tooMany({ most: MOST_QUESTIONS }));
