import { settleMonth } from './month.js';
import { netPaysOn, suggestNetPay } from './netPay.js';
import { monthsOn } from './printedMonths.js';

/** On a thread: how the batch pipeline reads payslips. It adds `year`, `month`, `printedPeriod` and `suggestedMinor`. */
export const kindFor = ({ period: chosen, currency }) => ({
    chosen,
    // OCR may misread a digit, and a wrong amount is worse than none.
    readPage: (cells, scan) => ({
        netPays: scan?.words.length ? [] : netPaysOn(cells),
        months: monthsOn(cells),
    }),
    settle(pages, named) {
        const { period, printedPeriod, ...outcome } = settleMonth(pages, named, chosen);
        const fields = {
            year: null,
            month: null,
            ...period,
            printedPeriod,
            suggestedMinor: suggestNetPay(pages, currency),
        };
        return { ...outcome, fields };
    },
});
