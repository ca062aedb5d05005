import { parseAmount } from '../../../../rules/money.js';
import { labelsAt } from './cells.js';
import { NET_PAY_LABEL, TO_DATE } from './labels.js';

const AMOUNT =
    /(?:[A-Z]{3} ?|[A-Z]?\p{Sc} ?)?[-−]?\d(?:[\d.,'’]|\s(?=\d{3}(?!\d)))*(?: ?(?:[A-Z]{3}\b|\p{Sc}))?/u;

/** A currency's code may follow the label. */
const isNetLabel = ({ text }) =>
    NET_PAY_LABEL.test(text) || NET_PAY_LABEL.test(text.replace(/ [a-z]{3}( :)?$/, '$1'));

/** What a page's cells print as net pay, as it is written. Totals for the year so far do not count. */
export const netPaysOn = (cells) =>
    cells.flatMap((cell) => {
        const amount = AMOUNT.exec(cell.text);
        const found = amount ? labelsAt(cell, amount.index) : [];
        const label = found.find(isNetLabel);
        if (!label || label.neighbour?.line < cell.line - 1) return [];
        if (label.neighbour) label.neighbour.value = cell;
        return found.some(({ text }) => TO_DATE.test(text)) ? [] : [amount[0]];
    });

/** The net pay on these read pages in minor units, where they print exactly one; otherwise null. */
export function suggestNetPay(pages, currency) {
    const printed = pages.flatMap(({ netPays }) => netPays);
    const amounts = new Set(printed.map((text) => parseAmount(text, currency).minor));
    return amounts.size === 1 ? ([...amounts][0] ?? null) : null;
}
