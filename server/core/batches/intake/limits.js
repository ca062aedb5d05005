import { BATCH_LIMITS, limitMessage } from '../../../../rules/payslips.js';
import { tooLarge } from '../../../platform/errors.js';

/** Refuses the whole batch if a measure of it, as in `{ bytes }`, is past its limit. */
export function checkLimits(measures) {
    for (const [limit, value] of Object.entries(measures))
        if (value > BATCH_LIMITS[limit]) throw tooLarge(limitMessage(limit));
}
