import { ENGLISH } from '../../rules/wording.js';

/** A refusal, with a phrase that tells the person who asked why. Every worker loads this, so it words nothing itself. */
export class Refusal extends Error {
    constructor(status, phrase, code) {
        if (!ENGLISH[phrase.code])
            throw new Error('A refusal needs a declared phrase: see rules/wording.js.');
        super(ENGLISH[phrase.code]);
        this.phrase = phrase;
        this.status = status;
        this.code = code;
    }
}

const refusal =
    (status, usualCode) =>
    (phrase, code = usualCode) =>
        new Refusal(status, phrase, code);

export const invalid = refusal(400, 'invalid');
export const unauthenticated = refusal(401, 'unauthenticated');
export const forbidden = refusal(403, 'forbidden');
export const conflict = refusal(409, 'conflict');
export const tooLarge = refusal(413, 'too_large');
export const wrongType = refusal(415, 'wrong_type');
export const tooFast = refusal(429, 'too_fast');

/** Absent, or not the caller's to see: the two must look alike. */
export const notFound = refusal(404, 'not_found');

/** The row, or a 404 with this phrase. */
export const found = (row, phrase) => {
    if (!row) throw notFound(phrase);
    return row;
};
