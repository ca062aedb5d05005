import { wordsOf } from '../../../../rules/text.js';
import { anyOf, labelOf, monthOfWord, periodsIn, word } from '../../../core/batches/onThread.js';

const PERIOD = word(
    anyOf(
        'period, month, payslip, pay slip, salary slip, periodo, mes, periode, mois, monat, abrechnungsmonat',
        'abrechnungszeitraum, mese, maand, recibo de vencimento, nomina, bulletin de paie',
    ),
);
const PAY_DAY = word(
    anyOf(
        'pay date, pay day, payment date, date paid, paid on, date de paiement, fecha de pago, data de pagamento',
    ),
);
const OTHER_TIME = word(
    anyOf(
        'tax, leave, holiday, previous, last, next, probation, notice, pension, arrears, back, ytd, to date, per',
    ),
);

const YEAR = /20\d\d/;
const DATE =
    /\d{4}[-/.]\d\d?(?:[-/.]\d\d?)?(?!\d)|(?:\d\d?[-/.]){1,2}\d{4}|\p{L}{3,}\.?(?: \d\d?(?:st|nd|rd|th)?,| de|,)?[ /-]\d{4}/gu;

/** A day such as 03/04/2025 is in either of two months. */
function monthsIn(date) {
    const words = wordsOf(date);
    if (monthOfWord(words[0])) return periodsIn([words[0], words.at(-1)]);
    return periodsIn(words.map((one) => one.padStart(2, '0')));
}

/** A date's text and first cell. The month's name and the year may each have a box. */
const datedIn = (cell) =>
    /^\d{4}$/.test(cell.text) && monthOfWord(wordsOf(cell.left?.text ?? '').join())
        ? { text: `${cell.left.text} ${cell.text}`, first: cell.left }
        : { text: cell.text, first: cell };

/** The months that a page's cells print as its pay `periods`, the likeliest first, and as its `payDays`. */
export function monthsOn(cells) {
    const found = { periods: [], payDays: [] };
    for (const { text, first } of cells.filter((cell) => YEAR.test(cell.text)).map(datedIn)) {
        const dates = [...text.matchAll(DATE)];
        const before = wordsOf(text.slice(0, dates[0]?.index)).filter(
            (one) => /\D/.test(one) && !monthOfWord(one),
        );
        const label = before.join(' ') || labelOf(first.left) || labelOf(first.above);
        if (OTHER_TIME.test(label)) continue;
        const months = dates.flatMap(([date]) => monthsIn(date));
        // The end of a period names it. Its start may be written with no year.
        const named = wordsOf(text).map(monthOfWord).filter(Boolean);
        const starts = months.slice(0, 1).flatMap(({ year }) => named.map((month) => ({ year, month })));
        if (PAY_DAY.test(label)) found.payDays.push(...months);
        else if (PERIOD.test(label)) found.periods.push(...months.reverse(), ...starts);
    }
    return found;
}
