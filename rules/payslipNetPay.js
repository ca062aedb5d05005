import { parseAmount } from './money.js';
import { cellsOf, labelsAt } from './payslipCells.js';
import { NET_PAY_LABEL, TO_DATE } from './payslipLabels.js';

const AMOUNT =
    /(?:[A-Z]{3} ?|[A-Z]?\p{Sc} ?)?[-−]?\d(?:[\d.,'’]|\s(?=\d{3}(?!\d)))*(?: ?(?:[A-Z]{3}\b|\p{Sc}))?/u;

/** What pages print as net pay, as it is written. Totals for the year so far do not count. */
export const netPayTexts = (pages) =>
    pages.flatMap(cellsOf).flatMap((cell) => {
        const amount = AMOUNT.exec(cell.text);
        if (!amount) return [];
        const found = labelsAt(cell, amount.index);
        const isNet = found.some(
            (label) =>
                NET_PAY_LABEL.test(label.replace(/ [a-z]{3}( :)?$/, '$1')) || NET_PAY_LABEL.test(label),
        );
        return isNet && !found.some((label) => TO_DATE.test(label)) ? [amount[0]] : [];
    });

/** The net pay on these pages in minor units, where they print exactly one; otherwise null. */
export function suggestNetPay(pages, currency) {
    const amounts = new Set(netPayTexts(pages).map((text) => parseAmount(text, currency).minor));
    return amounts.size === 1 ? ([...amounts][0] ?? null) : null;
}
