import { dateLabel, factsLabel } from '../../i18n/formats';

const spell = ({ year, month }, options) => dateLabel(`${year}-${String(month).padStart(2, '0')}`, options);

export const monthName = (month) => spell({ year: 2000, month }, { month: 'long' });

/** "April 2025". */
export const periodLabel = (period) => spell(period, { month: 'long', year: 'numeric' });

/** "April 2025", or "April 2025 · Bonus" for a month's second payslip. */
export const payslipTitle = (payslip) => factsLabel([periodLabel(payslip), payslip.label]);
