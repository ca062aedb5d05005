import { phrases } from '../../../rules/wording.js';
import { monthOf } from '../../core/batches/index.js';

export const say = phrases('payslip', {
    gone: 'This payslip is not available.',
    fileGone: 'This file is not available.',
    labelled: '{period} · {label}',
    arrived: 'New payslip',
    corrected: 'Corrected payslip',
    restored: 'Your earlier payslip is back',
    mailSubject: 'Your payslip for {title}',
    mailText:
        '{isCorrection, select, true {A corrected payslip for {title} is} other {Your payslip for {title} is}} ready in the HR Hub of {company}.',
    opened: '{via, select, archive {Downloaded the {title} payslip of {owner} in a ZIP} other {Opened the {title} payslip of {owner}}}',
    amountsRead: 'Read the net pay of {owner}',
    recalled: 'Recalled the {title} payslip of {owner}',
    amended:
        '{period, select, none {Changed net amounts in a batch of payslips} other {Changed net amounts in a batch of payslips for {period}}}',
    archive: 'Payslips {year}',
    notInBatch: 'That file is not in this batch.',
    sharedAmount: 'One amount cannot be for both {first} and {second}. Type theirs.',
    moreProblems: 'And {count, number} more.',
});

/** "April 2025", or "April 2025 · Bonus" for a month's second payslip. */
export const titleOf = ({ label, ...payslip }) =>
    label ? say.labelled({ period: monthOf(payslip), label }) : monthOf(payslip);
