import { HOUR, instantIn, later, shiftDay } from '../../../rules/days.js';

const REMINDER_TIME = '09:00';

/** When to remind by itself: the morning before the due day, else that morning, and never right after asking. */
export const reminderInstant = (timeZone, dueDay, now) =>
    [shiftDay(dueDay, -1), dueDay]
        .map((day) => instantIn(timeZone, day, REMINDER_TIME))
        .find((instant) => instant >= later(now, HOUR)) ?? null;
