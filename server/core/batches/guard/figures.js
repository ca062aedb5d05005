import { wordsOf } from '../../../../rules/text.js';
import { plainLabel } from './cells.js';
import { NET_PAY_LABEL, PAY_WORD } from './labels.js';

/* Whether a page shows pay. In doubt it does: such a page only has to be shown to be its owner's. */

/** A number with two decimals, which is no part of a date. */
export const FIGURE = /(?<!\d\.\d?)\d[.,]\d\d(?!\d|\.\d)|\d\.\d{3},\d\d(?!\d)/;
const ACCOUNT = /\b[A-Z]{2}\d\d(?: ?[A-Z\d]{4}){3}/;
const MONEY =
    /\p{Sc} ?\d|\d ?(?:\p{Sc}|円|kr\b|zł|Kč|Ft\b)|\d[,.'’ ]\d{3}(?![\d/ -])|\b(?:EUR|USD|GBP|INR|Rs)\.? ?\d/u;
const DATE_OR_YEAR = /\d+[-/.]\d+[-/.]\d+|\b(?:19|20)\d\d\b/g;
const ONLY_NUMBER = /(?:^|\t|: )-?\d{3,}(?:[.,]\d+)?(?=\t|$)/gm;
const FEW_NUMBERS = 2;

export const hasAccount = (text) => ACCOUNT.test(text);

const hasPayWord = (text) => PAY_WORD.test(wordsOf(text).join(' '));

/** Amounts may have no decimals and no currency, and their labels may be in any language. */
export function showsPay(text) {
    if (FIGURE.test(text) || MONEY.test(text) || hasAccount(text)) return true;
    const undated = text.replace(DATE_OR_YEAR, '');
    return (
        text.match(ONLY_NUMBER)?.length > FEW_NUMBERS ||
        (undated.search(ONLY_NUMBER) >= 0 && hasPayWord(text)) ||
        undated.split('\n').some((line) => /\d{3}/.test(line) && hasPayWord(line)) ||
        (/\d/.test(text) && hasNetLabel(text))
    );
}

/** A currency's code may follow the label. */
export const isNetLabel = (label) =>
    NET_PAY_LABEL.test(label) || NET_PAY_LABEL.test(label.replace(/ [a-z]{3}( :)?$/, '$1'));

export const hasNetLabel = (text) => text.split(/[\n\t]|\d+/).some((piece) => isNetLabel(plainLabel(piece)));
