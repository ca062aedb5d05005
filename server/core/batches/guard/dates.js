import { FIRST_YEAR, LAST_YEAR } from '../../../../rules/payslips.js';
import { wordsOf } from '../../../../rules/text.js';

const LOCALES = {
    long: 'en pt es fr de de-AT it nl pl sv da nb fi ro tr ru id',
    short: 'en pt es fr de it nl',
};
let monthWords;

function listMonthWords() {
    const words = new Map(Object.entries({ sept: 9, maerz: 3, mrz: 3, setiembre: 9 }));
    for (const [style, locales] of Object.entries(LOCALES)) {
        for (const locale of locales.split(' ')) {
            const names = new Intl.DateTimeFormat(locale, { month: style, timeZone: 'UTC' });
            for (let month = 1; month <= 12; month++)
                words.set(wordsOf(names.format(Date.UTC(2025, month - 1)))[0], month);
        }
    }
    return words;
}

/** The month that a folded word such as `apr`, `abril` or `marz` names. */
export const monthOfWord = (word) => (monthWords ??= listMonthWords()).get(word);

const FIELDS = {
    Y: String.raw`(?<year>\d{4})`,
    y: String.raw`(?<year>\d\d)`,
    M: String.raw`(?<month>\d\d?|\p{L}+)`,
    m: String.raw`(?<month>\d\d)`,
    W: String.raw`(?<month>\p{L}+)`,
    D: String.raw`(?:0[1-9]|[12]\d|3[01])`,
    d: String.raw`(?:0?[1-9]|[12]\d|3[01])`,
};

const spellings = (...patterns) =>
    patterns.map((pattern) => new RegExp(`^${pattern.replace(/\w/g, (field) => FIELDS[field])}$`, 'u'));

const WHOLE = spellings(
    ...['Y M', 'M Y', 'Ym', 'mY', 'W y'],
    ...['Y M D', 'D M Y', 'M D Y', 'YmD', 'DmY', 'mDY', 'd W Y', 'W d Y'],
);
const PARTIAL = spellings('M', 'y m', 'm y', 'ym', 'my');

function readWith(patterns, words) {
    const text = words.join(' ');
    return patterns.flatMap((pattern) => {
        const { year: digits, month: name } = pattern.exec(text)?.groups ?? {};
        const month = name && (monthOfWord(name) ?? Number(name));
        const year = digits && Number(digits) + (digits.length === 2 ? FIRST_YEAR : 0);
        const isValid = month >= 1 && month <= 12 && (!digits || (year >= FIRST_YEAR && year <= LAST_YEAR));
        return isValid ? [{ year, month }] : [];
    });
}

/** Every `{ year, month }` that these words, all of them, can stand for. */
export function periodsIn(words) {
    // "2025 04 April" says the month twice.
    const named = words.find(monthOfWord);
    const repeated = readWith(
        WHOLE,
        words.filter((word) => word !== named),
    ).filter(({ month }) => month === monthOfWord(named));
    return [...readWith(WHOLE, words), ...repeated];
}

/** Whether words such as `april` or `25 04`, which do not settle a period alone, are a way to write this one. */
export const hintsAt = (words, period) =>
    readWith(PARTIAL, words).some(
        ({ year = period.year, month }) => year === period.year && month === period.month,
    );
