import * as z from 'zod';
import { lineField } from './fields.js';
import { parseAmount, toDecimal } from './money.js';
import { FIRST_YEAR, LAST_YEAR, PAYSLIP_LABEL_MAX } from './payslips.js';
import { asFault, faults } from './wording.js';

const say = faults('payslipField', {
    year: 'The year is from {first} to {last}.',
    month: 'The month is from 1 to 12.',
    halfPeriod: 'Give both the year and the month, or neither.',
    longPassword: 'That password is too long.',
});

const between = (least, most, message) => z.int({ error: message }).min(least, message).max(most, message);

export const yearField = between(
    FIRST_YEAR,
    LAST_YEAR,
    say.year({ first: String(FIRST_YEAR), last: String(LAST_YEAR) }),
);
export const monthField = between(1, 12, say.month());
export const hasWholePeriod = [({ year, month }) => !year === !month, say.halfPeriod()];

export const labelField = lineField('The label', PAYSLIP_LABEL_MAX);
export const passwordField = z.string().max(200, say.longPassword()).nullish();

/** A typed amount as a decimal string, or null where it is left empty. */
export const amountField = (currency) =>
    z.string().transform((text, context) => {
        const { minor = null, problem } = text.trim() ? parseAmount(text, currency, '.') : {};
        if (problem) context.addIssue(asFault(problem));
        return toDecimal(minor, currency);
    });
