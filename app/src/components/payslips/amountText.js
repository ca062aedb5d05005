import { moneyLabel } from '../../../../rules/money';

/** The net amount of a payslip or a year, or dots while amounts are hidden. Null when it is not known. */
export function amountText({ netAmount, currency }, isHidden) {
    if (netAmount === null) return null;
    return isHidden ? '••••••' : moneyLabel(netAmount, currency);
}
