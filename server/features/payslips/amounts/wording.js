import { phrases } from '../../../../rules/wording.js';

export const say = phrases('amountSheet', {
    noAmountColumn: 'The amounts file needs a column titled "Net amount".',
    noNumberColumn: 'The amounts file needs a column titled "Employee number".',
    noAmounts: 'The amounts file has no amounts in it.',
    fitsNoOne: '"{label}" fits no employee.',
    fitsSeveral: '"{label}" fits more than one employee.',
    otherCurrency: 'The amount is in {given}, not in {currency}.',
    differs: '"{label}" has another amount in an earlier row.',
});
