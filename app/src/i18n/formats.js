import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { clockIn, DAY, HOUR, MINUTE } from '../../../rules/days';
import { moneyIn } from '../../../rules/money';
import { spoken, t } from '.';

const made = new Map();

/** Making a formatter takes far longer than using one. */
function formatterOf(Kind, options) {
    const { locale } = spoken();
    const key = `${Kind.name} ${locale} ${JSON.stringify(options)}`;
    return made.get(key) ?? made.set(key, new Kind(locale, options)).get(key);
}

export const numberLabel = (number, options) => formatterOf(Intl.NumberFormat, options).format(number);

export const moneyLabel = (decimal, currency) => moneyIn(spoken().locale, decimal, currency);

/** A day, a `YYYY-MM` month or an instant, spelled by Intl's options, in the device's time zone or the one given. */
export function dateLabel(when, options, timeZone) {
    const clock = timeZone ? clockIn(timeZone, when) : parseISO(when);
    // A phone may not know the zone, so the clock's fields are spelled as UTC.
    const fields = new Date(`${lightFormat(clock, "yyyy-MM-dd'T'HH:mm:ss")}Z`);
    return formatterOf(Intl.DateTimeFormat, { ...options, timeZone: 'UTC' }).format(fields);
}

const DATE = { day: 'numeric', month: 'short', year: 'numeric' };
const TIME = { hour: '2-digit', minute: '2-digit' };

/** "6 Jan 2027". */
export const dayLabel = (dayOrInstant, timeZone) => dateLabel(dayOrInstant, DATE, timeZone);

/** "6 Jan 2027, 14:30". */
export const momentLabel = (instant, timeZone) => dateLabel(instant, { ...DATE, ...TIME }, timeZone);

/** "14:30". */
export const timeLabel = (instant, timeZone) => dateLabel(instant, TIME, timeZone);

/** "5 min ago", and the day once a week has passed. */
export function agoLabel(instant, now = Date.now()) {
    const age = now - Date.parse(instant);
    if (age < MINUTE) return t('Just now');
    if (age < HOUR) return t('{count, number} min ago', { count: Math.floor(age / MINUTE) });
    if (age < DAY) return t('{count, number} h ago', { count: Math.floor(age / HOUR) });
    return age < 7 * DAY ? t('{count, number} d ago', { count: Math.floor(age / DAY) }) : dayLabel(instant);
}

/** "A, B, C". */
export const listLabel = (names) =>
    names.reduce((all, next) => (all ? t('{all}, {next}', { all, next }) : next), '');

/**
 * "A · B · C", without the facts that are missing. Right to left, each is set apart, since a Latin name would turn the
 * line and take the digits of the date after it.
 */
export function factsLabel(facts) {
    const known = facts.filter(Boolean);
    if (known.length < 2 || spoken().direction !== 'rtl') return known.join(' · ');
    return known.map((fact) => `\u200f\u2068${fact}\u2069`).join(' · ');
}

/** "A or B". */
export const eitherLabel = (names) =>
    names.reduce((all, next) => (all ? t('{all} or {next}', { all, next }) : next), '');
