import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { t } from '../../i18n';
import { dayLabel } from '../../i18n/formats';

/** "4 Jan 2027 to 8 Jan 2027 · 5 days". Both ends count, and so do weekends. */
export function datesLabel({ startDate, endDate }) {
    if (startDate === endDate) return dayLabel(startDate);
    const days = differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1;
    return t('{start} to {end} · {days, plural, one {# day} other {# days}}', {
        start: dayLabel(startDate),
        end: dayLabel(endDate),
        days,
    });
}
