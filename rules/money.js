import { phrases } from './wording.js';

const say = phrases('amount', {
    notAnAmount: '"{text}" is not an amount.',
    foreign: '"{text}" is not in {currency}.',
    notInCurrency: '"{text}" is not an amount in {currency}.',
    ambiguous: '"{text}" could be thousands or decimals. Write it with no thousands separator.',
});

// ISO 4217's minor units. They are listed here because stored amounts must not change with a runtime's locale data.
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');
const MOST_WHOLE_DIGITS = 10;

export const decimalsOf = (currency) =>
    NO_DECIMALS.includes(currency) ? 0 : THREE_DECIMALS.includes(currency) ? 3 : 2;

/** Minor units as a decimal string. An unknown amount stays null. */
export function toDecimal(minor, currency) {
    if (minor === null) return null;
    const decimals = decimalsOf(currency);
    const digits = String(Math.abs(minor)).padStart(decimals + 1, '0');
    const unsigned = decimals ? `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}` : digits;
    return minor < 0 ? `-${unsigned}` : unsigned;
}

/** "€1,234.50", from a decimal string. */
export function moneyIn(locale, decimal, currency) {
    const decimals = decimalsOf(currency);
    return new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
    }).format(Number(decimal));
}

const UNIT = String.raw`(?:[A-Z]{0,2}\p{Sc}|[A-Z]{3}|kr\.?|zł|Kč|Ft|Fr\.|Rs\.?|R|円)`;
const WRITTEN = new RegExp(
    String.raw`^([-−(+]?)\s*(${UNIT})?\s*([-−]?)(\d(?:[\d.,'’\s]{0,40}\d)?)\s*(${UNIT})?\s*([-−)]?)$`,
    'u',
);
// Thousands, or India's lakhs and crores, with one kind of separator.
const WHOLE = /^(?:\d+|[1-9]\d{0,2}([.,'’\s])(?:\d{2}\1)*(?:\d{3}\1)*\d{3})$/;

// The currencies that write each sign. Any other sign is none of these three's.
const SIGNS = {
    '€': /^EUR$/,
    '£': /^(?:GB|EG|FK|GI|LB|SH|SS|SY)P$/,
    $: /D$|^(?:ARS|BRL|CLP|COP|CUP|CVE|DOP|MOP|MXN|NIO|TOP|UYU|WST)$/,
};

function isForeign(unit, currency) {
    if (/^[A-Z]{3}$/.test(unit)) return unit !== currency;
    const writers = SIGNS[unit.at(-1)];
    return writers ? !writers.test(currency) : ['EUR', 'GBP', 'USD'].includes(currency);
}

// Only the full-width forms: a footnote's ² must not become a digit.
const narrowed = (text) => text.replace(/[！-～]/g, (wide) => wide.normalize('NFKC'));

/** The minor units that digits stand for if `mark` is their decimal mark, or null. */
function readWith(mark, digits, decimals) {
    const [whole, fraction = '', more] = digits.split(mark);
    const significant = fraction.replace(/0+$/, '');
    if (more !== undefined || !WHOLE.test(whole) || !/^\d*$/.test(fraction)) return null;
    // "1.200" is not a way to write 1.20.
    const isGroup = fraction.length === 3 && decimals < 3 && /^[1-9]\d{0,2}$/.test(whole);
    const plain = whole.replace(/\D/g, '');
    if (isGroup || significant.length > decimals || plain.length > MOST_WHOLE_DIGITS) return null;
    return Number(plain + significant.padEnd(decimals, '0'));
}

/**
 * An amount as people write it, `1.234,50` or `€1,234.50`: `{ minor, mark }`, or `{ problem }`. `mark` is the
 * decimal mark that it shows, if any. `1.234` can mean two things, and is read only with a `knownMark`.
 */
export function parseAmount(text, currency, knownMark) {
    const [, opening, before, sign, digits, after, closing] = WRITTEN.exec(narrowed(text).trim()) ?? [];
    const problem = (make) => ({ problem: make({ text: text.trim().slice(0, 40), currency }) });
    if (!digits) return problem(say.notAnAmount);
    if ([before, after].some((unit) => unit && isForeign(unit, currency))) return problem(say.foreign);

    // In a currency of thousandths, 950.500 is the usual way to write an amount.
    if (decimalsOf(currency) === 3 && digits.includes('.')) knownMark ??= '.';
    const readings = ['.', ',']
        .map((mark) => ({ mark, minor: readWith(mark, digits, decimalsOf(currency)) }))
        .filter(({ minor }) => minor !== null);
    if (readings.length === 0) return problem(say.notInCurrency);
    const isClear = readings.length === 1 || readings[0].minor === readings[1].minor;
    const reading = isClear ? readings[0] : readings.find(({ mark }) => mark === knownMark);
    const isBareGroup = /^\d{1,3}[.,]\d{3}$/.test(digits) && decimalsOf(currency) > 0;
    if (!reading || (isBareGroup && reading.mark !== knownMark && !digits.startsWith('0')))
        return problem(say.ambiguous);

    const isNegative = /[-−(]/.test(opening + sign + closing) && reading.minor > 0;
    return {
        minor: isNegative ? -reading.minor : reading.minor,
        mark: readings.length === 1 ? reading.mark : null,
    };
}
