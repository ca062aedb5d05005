import { TZDate } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The instant `ms` after an ISO instant. */
export const later = (instant, ms) => new Date(Date.parse(instant) + ms).toISOString();

/** The calendar day on which an instant falls in a time zone. */
export const dayIn = (timeZone, instant) => lightFormat(new TZDate(instant, timeZone), 'yyyy-MM-dd');

/** The day `count` days after a day. */
export const shiftDay = (day, count) => later(day, count * DAY).slice(0, 10);

/** The instant at which clocks in a time zone show `time` (`HH:mm`) on a day. */
export const instantIn = (timeZone, day, time = '00:00') => {
    const [year, month, date] = day.split('-').map(Number);
    const [hours, minutes] = time.split(':').map(Number);
    return new Date(+new TZDate(year, month - 1, date, hours, minutes, timeZone)).toISOString();
};

export const isTimeZone = (timeZone) => {
    try {
        return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
    } catch {
        return false;
    }
};
