/** Returns `(instant) => text` in a time zone. The Swedish form is YYYY-MM-DD HH:mm, which every spreadsheet reads as a time. */
export function clockIn(timeZone, timeStyle) {
    const clock = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle });
    return (instant) => clock.format(Date.parse(instant));
}
