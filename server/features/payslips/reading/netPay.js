import { parseAmount } from '../../../../rules/money.js';
import { anyOf, isNetLabel, labelsAt, word } from '../../../core/batches/onThread.js';

const TO_DATE = word(anyOf('ytd, to date, cumulative, cumul, acumulado, annual, previous'));

const UNIT = String.raw`[A-Z]{3} ?|[A-Z]?\p{Sc} ?`;
const DIGITS = String.raw`\d(?:[.,'’]?\d|\s(?=\d{3}(?!\d)))*`;
const UNSIGNED = String.raw`(?:${UNIT})?[-−]?${DIGITS}(?: ?(?:[A-Z]{3}\b|\p{Sc}))?`;
const AMOUNT = new RegExp(String.raw`\(${UNSIGNED}\)|[-−]?${UNSIGNED}(?:[-−](?!\d))?`, 'u');
const WITH_DECIMALS = /[.,]\d\d(?!\d)/;
const CENTS = /^\s?\d\d(?![\d.,/])/;

function netPayIn(cell, next) {
    // A row of dashes that leads up to an amount, or away from it, is no minus.
    const amount =
        /\d/.test(cell.text) &&
        AMOUNT.exec(cell.text.replace(/-{2,}/g, (dashes) => ' '.repeat(dashes.length)));
    const found = amount ? labelsAt(cell, amount.index) : [];
    const label = found.find(({ text }) => isNetLabel(text));
    if (!label) return [];
    const hasDecimals = WITH_DECIMALS.test(amount[0]);
    if (label.neighbour?.line < cell.line - (hasDecimals ? 2 : 1)) return [];
    if (label.neighbour) label.neighbour.value = cell;
    if (found.some(({ text }) => TO_DATE.test(text))) return [];
    // Some forms put the cents in a box of their own, and "1 387 25" cannot be told from two numbers.
    const after = cell.text.slice(amount.index + amount[0].length) || (next?.left === cell ? next.text : '');
    return [!hasDecimals && CENTS.test(after) ? '' : amount[0]];
}

/** What a page's cells print as net pay, as it is written. Totals for the year so far do not count. */
export const netPaysOn = (cells) => cells.flatMap((cell, at) => netPayIn(cell, cells[at + 1]));

/** The net pay on these read pages in minor units, where they print exactly one; otherwise null. */
export function suggestNetPay(pages, currency) {
    const printed = pages.flatMap(({ netPays }) => netPays);
    const amounts = new Set(printed.map((text) => parseAmount(text, currency).minor));
    return amounts.size === 1 ? ([...amounts][0] ?? null) : null;
}
