export const PAYSLIP_LABEL_MAX = 40;
export const FIRST_YEAR = 2000;
export const LAST_YEAR = 2099;

export const MONTH_NAMES =
    'January February March April May June July August September October November December'.split(' ');

/** "April 2025". */
export const periodLabel = ({ year, month }) => `${MONTH_NAMES[month - 1]} ${year}`;

/** "April 2025", or "April 2025 · Bonus" for a month's second payslip. */
export const payslipTitle = (payslip) => [periodLabel(payslip), payslip.label].filter(Boolean).join(' · ');
