/*
 * A phrase is `{ code, params }`: something to be said, not yet in any language. Notices, audit lines, batch
 * reasons and refusals are made and stored as phrases, and put into words for each reader.
 */

/** The English of every code, in ICU MessageFormat. */
export const ENGLISH = {};

/**
 * Declares the phrases of one topic, and returns a maker for each: with `{ full: '{name} is full.' }` under
 * `room`, `full({ name })` makes `{ code: 'room.full', params: { name } }`. A code that has been stored stays.
 *
 * A parameter is a text, a number, another phrase, a `lookUp`, or a list of these. `{due, date, day}` spells a day, and
 * `{period, date, month}` a month given as `YYYY-MM`.
 */
export function phrases(topic, messages) {
    return Object.fromEntries(
        Object.entries(messages).map(([name, message]) => {
            const code = `${topic}.${name}`;
            if (ENGLISH[code] && ENGLISH[code] !== message) throw new Error(`${code} is declared twice.`);
            ENGLISH[code] = message;
            return [name, (params = {}) => ({ code, params })];
        }),
    );
}

/** What a person wrote, or a sentence that an earlier release stored: it is shown as it is. */
export const { verbatim } = phrases('text', {
    verbatim: '{text}',
    // Such a sentence, with the name in it looked up.
    around: '{before}{name}{after}',
});

/**
 * Stands for a field of a row as it is when the phrase is read, so that a stored phrase keeps no name or title
 * that has since been changed, deleted or erased. It can be a parameter, or take the place of a whole phrase.
 */
export const lookUp = (type, id, field = 'name') => ({ type, id, field });

/** A phrase as the message of a zod check, which has to be a text. */
export const asFault = (phrase) => JSON.stringify(phrase);

/**
 * Declares phrases for zod's checks: each maker returns `asFault` of its phrase. The app words these itself.
 */
export const faults = (topic, messages) =>
    Object.fromEntries(
        Object.entries(phrases(topic, messages)).map(([name, make]) => [
            name,
            (params) => asFault(make(params)),
        ]),
    );

const input = phrases('input', {
    tooSmall: 'The least allowed is {least, number}.',
    tooBig: 'The most allowed is {most, number}.',
    notAChoice: 'Choose one of: {choices}.',
    invalid: 'This is missing or not valid.',
});

const ZODS = {
    too_small: ({ minimum }) => input.tooSmall({ least: minimum }),
    too_big: ({ maximum }) => input.tooBig({ most: maximum }),
    invalid_value: ({ values }) => input.notAChoice({ choices: values.join(', ') }),
};

/** Whether an issue has zod's own message, which is English and does not name its field. */
export const isZods = ({ message }) => !message.startsWith('{"code"');

export const phraseOfIssue = (issue) =>
    isZods(issue) ? (ZODS[issue.code]?.(issue) ?? input.invalid()) : JSON.parse(issue.message);
