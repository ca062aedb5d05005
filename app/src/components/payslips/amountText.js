import { t } from '../../i18n';
import { moneyLabel } from '../../i18n/formats';

/** The net amount of a payslip or a year, or dots while amounts are hidden. Null when it is not known. */
export function amountText({ netAmount, currency }, isHidden) {
    if (netAmount === null) return null;
    return isHidden ? '••••••' : moneyLabel(netAmount, currency);
}

/** What is known of the net amount of a file in a batch. */
export function entryAmountText({ netAmount, suggestedAmount }, currency) {
    if (netAmount !== null) return moneyLabel(netAmount, currency);
    return suggestedAmount
        ? t('PDF says {amount}', { amount: moneyLabel(suggestedAmount, currency) })
        : t('No amount');
}
