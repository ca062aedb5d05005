import { TZDate } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The instant `ms` after an ISO instant. */
export const later = (instant, ms) => new Date(Date.parse(instant) + ms).toISOString();

const learntOffsets = new Map();

/**
 * Reads a time zone from now on by these `[{ from, offset }]`, oldest first, in place of the engine's own tables.
 * Hermes knows only the zones that the phone's system lists, so the app takes the company's from the server.
 */
export const learnTimeZone = (timeZone, offsets) => learntOffsets.set(timeZone, offsets);

function zoneAt(timeZone, ms) {
    const offsets = learntOffsets.get(timeZone);
    return offsets ? (offsets.findLast(({ from }) => Date.parse(from) <= ms) ?? offsets[0]).offset : timeZone;
}

/** An instant as a date whose fields are those of the clocks in a time zone. */
export const clockIn = (timeZone, instant) => new TZDate(instant, zoneAt(timeZone, +new Date(instant)));

/** The calendar day on which an instant falls in a time zone. */
export const dayIn = (timeZone, instant) => lightFormat(clockIn(timeZone, instant), 'yyyy-MM-dd');

/** The day `count` days after a day. */
export const shiftDay = (day, count) => later(day, count * DAY).slice(0, 10);

/** The instant at which clocks in a time zone show `time` (`HH:mm`) on a day. */
export const instantIn = (timeZone, day, time = '00:00') => {
    const wall = Date.parse(`${day}T${time}Z`);
    const offsetAt = (ms) => -clockIn(timeZone, ms).getTimezoneOffset() * MINUTE;
    const [before, after] = [wall - DAY, wall + DAY].map((ms) => wall - offsetAt(ms));
    // A time that the clocks skip, or show twice, is read by the offset before the change.
    const fits = (ms) => ms + offsetAt(ms) === wall;
    return new Date(!fits(before) && fits(after) ? after : before).toISOString();
};

export const isTimeZone = (timeZone) => {
    try {
        return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
    } catch {
        return false;
    }
};
