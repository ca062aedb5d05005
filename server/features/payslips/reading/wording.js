import { phrases } from '../../../../rules/wording.js';
import { holds } from '../../../core/batches/onThread.js';

export const say = phrases('payslipMonth', {
    none: 'The name has no month, and none was chosen.',
    unclear: 'The date in the name could be more than one month.',
    folder: 'Its folder says {named, date, month}, but {chosen, date, month} was chosen.',
});

export const holding = holds('payslipMonth', {
    printed: [
        'Prints another month',
        'It prints {printed, date, month}, but would be sent as {given, date, month}.',
    ],
    dated: [
        'Has a date of another month in its name',
        'Its name has a day in {named, date, month}, but {chosen, date, month} was chosen.',
    ],
});
