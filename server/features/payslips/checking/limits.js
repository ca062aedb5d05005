import { MEGABYTE } from '../../../../rules/files.js';
import { BATCH_LIMITS } from '../../../../rules/payslips.js';
import { tooLarge } from '../../../platform/errors.js';

const count = (value) => value.toLocaleString('en-US');

const REFUSALS = {
    payslips: (most) => `A batch can hold at most ${count(most)} payslips. Send them in several batches.`,
    bytes: (most) =>
        `A batch can be at most ${count(most / MEGABYTE)} MB. Send the files in several batches.`,
    inflatedBytes: (most) => `These files unpack to more than the limit of ${count(most / MEGABYTE)} MB.`,
    combinedPages: (most) => `A combined PDF can have at most ${count(most)} pages.`,
};

/** Refuses the whole batch if a measure of it, as in `{ bytes }`, is past its limit. */
export function checkLimits(measures) {
    for (const [limit, value] of Object.entries(measures))
        if (value > BATCH_LIMITS[limit]) throw tooLarge(REFUSALS[limit](BATCH_LIMITS[limit]));
}
