import * as z from 'zod';
import { lineField } from './fields.js';
import { parseAmount, toDecimal } from './money.js';
import { PAYSLIP_LABEL_MAX } from './payslips.js';
import { asFault, faults } from './wording.js';

const say = faults('payslipField', {
    longPassword: 'That password is too long.',
});

export const labelField = lineField('The label', PAYSLIP_LABEL_MAX);
export const passwordField = z.string().max(200, say.longPassword()).nullish();

/** A typed amount as a decimal string, or null where it is left empty. */
export const amountField = (currency) =>
    z.string().transform((text, context) => {
        const { minor = null, problem } = text.trim() ? parseAmount(text, currency, '.') : {};
        if (problem) context.addIssue(asFault(problem));
        return toDecimal(minor, currency);
    });
