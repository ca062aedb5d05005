import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { clockIn, DAY, HOUR, MINUTE } from '../../../rules/days';

/** "6 Jan 2027", for a `YYYY-MM-DD` day or an instant. */
export const dayLabel = (dayOrInstant) => format(parseISO(dayOrInstant), 'd MMM yyyy');

/** "6 Jan 2027, 14:30", in the device's time zone or the one given. */
export const momentLabel = (instant, timeZone) =>
    format(timeZone ? clockIn(timeZone, instant) : parseISO(instant), 'd MMM yyyy, HH:mm');

/** "5 min ago", and the day once a week has passed. */
export function agoLabel(instant, now = Date.now()) {
    const age = now - Date.parse(instant);
    if (age < MINUTE) return 'Just now';
    if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
    if (age < DAY) return `${Math.floor(age / HOUR)} h ago`;
    return age < 7 * DAY ? `${Math.floor(age / DAY)} d ago` : dayLabel(instant);
}
