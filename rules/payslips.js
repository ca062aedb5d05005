import { MEGABYTE } from './files.js';
import { numberLabel } from './text.js';

export const BATCH_LIMITS = {
    payslips: 10_000,
    bytes: 500 * MEGABYTE,
    inflatedBytes: 1024 * MEGABYTE,
    combinedPages: 30_000,
};

const REFUSALS = {
    payslips: (most) =>
        `A batch can hold at most ${numberLabel(most)} payslips. Send them in several batches.`,
    bytes: (most) =>
        `A batch can be at most ${numberLabel(most / MEGABYTE)} MB. Send the files in several batches.`,
    inflatedBytes: (most) =>
        `These files unpack to more than the limit of ${numberLabel(most / MEGABYTE)} MB.`,
    combinedPages: (most) => `A combined PDF can have at most ${numberLabel(most)} pages.`,
};

export const limitMessage = (limit) => REFUSALS[limit](BATCH_LIMITS[limit]);

export const PAYSLIP_LABEL_MAX = 40;
export const FIRST_YEAR = 2000;
export const LAST_YEAR = 2099;

export const MONTH_NAMES =
    'January February March April May June July August September October November December'.split(' ');

/** "April 2025". */
export const periodLabel = ({ year, month }) => `${MONTH_NAMES[month - 1]} ${year}`;

/** "April 2025", or "April 2025 · Bonus" for a month's second payslip. */
export const payslipTitle = (payslip) => [periodLabel(payslip), payslip.label].filter(Boolean).join(' · ');
