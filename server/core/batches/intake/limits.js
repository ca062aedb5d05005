import { BATCH_LIMITS, MEGABYTE } from '../../../../rules/files.js';
import { tooLarge } from '../../../platform/errors.js';
import { pastLimit } from './wording.js';

export const LIMITS = {
    ...BATCH_LIMITS,
    inflatedBytes: 1024 * MEGABYTE,
    combinedPages: 30_000,
    // Each part carries its own copy of the letterhead and the fonts.
    splitBytes: 10_240 * MEGABYTE,
    scannedPages: 10_000,
};

/** Refuses the whole batch if a measure of it, as in `{ bytes }`, is past its limit. */
export function checkLimits(measures) {
    for (const [limit, value] of Object.entries(measures)) {
        const most = LIMITS[limit] / (/bytes$/i.test(limit) ? MEGABYTE : 1);
        if (value > LIMITS[limit]) throw tooLarge(pastLimit[limit]({ most }));
    }
}
