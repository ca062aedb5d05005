import { shiftDay } from '../../../../rules/days.js';
import { dayField } from '../../../../rules/fields.js';
import { wordsOf } from '../../../../rules/text.js';

// What systems write for "no date".
const NO_DATE = /^([\W0]*|n\/?a|null|none|nan|nat)$|9999|2999|4712|^(1899|1900|1753|0001)\D|\D1900\b/i;
const TIME = /[ T]+\d{1,2}:\d\d.*$/;
const SPREADSHEET_DAY_ZERO = '1899-12-30';

const MONTHS = ['en', 'de', 'fr', 'es', 'pt', 'it', 'nl', 'pl'].flatMap((locale) => {
    const format = new Intl.DateTimeFormat(locale, { month: 'long', timeZone: 'UTC' });
    return Array.from({ length: 12 }, (_, at) => [wordsOf(format.format(Date.UTC(2000, at)))[0], at + 1]);
});

function monthNamed(word) {
    const months = new Set(MONTHS.filter(([name]) => name.startsWith(word)).map(([, month]) => month));
    return word.length > 2 && months.size === 1 ? [...months][0] : undefined;
}

function dayOf(year, month, day) {
    const century = String(year).length === 2 ? (year < 70 ? '20' : '19') : '';
    const [mm, dd] = [month, day].map((part) => String(part).padStart(2, '0'));
    return dayField.safeParse(`${century}${year}-${mm}-${dd}`).data;
}

/** `[day first, month first]`: the day that a text is in each order, or undefined. Most texts have one reading for both. */
function readingsOf(written) {
    const text = written.replace(TIME, '');
    const only = (day) => [day, day];
    if (/^\d{5}$/.test(text)) return only(shiftDay(SPREADSHEET_DAY_ZERO, Number(text)));
    const numbers = /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
    const month = wordsOf(text.replace(/\d/g, ' ')).map(monthNamed).find(Boolean);
    const [first, second, third] = numbers;
    if (numbers.length !== (month ? 2 : 3)) return [];
    if (month) return only(first.length === 4 ? dayOf(first, month, second) : dayOf(second, month, first));
    if (first.length === 4) return only(dayOf(first, second, third));
    return [dayOf(third, second, first), dayOf(third, first, second)];
}

/**
 * Returns a function from a cell of a column with these `values` to the days that it may be: null for no date, none for
 * an unreadable one, and two where nothing in the column shows whether the day or the month comes first.
 */
export function dayReader(values) {
    const known = new Map(
        [...new Set(values)].map((text) => [text, NO_DATE.test(text) ? null : readingsOf(text)]),
    );
    const dates = [...known.values()].filter((readings) => readings?.some(Boolean));
    const orders = [0, 1].filter((order) => dates.every((readings) => readings[order]));
    // Those who write dots put the day first.
    const isDotted = orders.length === 2 && values.some((text) => /^\d+\.\s?\d+\./.test(text));
    return (text) => {
        const readings = known.get(text);
        if (!readings) return null;
        const possible = isDotted || orders.length === 1 ? [readings[orders[0]]] : readings;
        return [...new Set(possible.filter(Boolean))];
    };
}
