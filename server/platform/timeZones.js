import { TZDate, tzScan } from '@date-fns/tz';
import { format } from 'date-fns/format';
import * as z from 'zod';

const YEARS_EACH_WAY = 5;

export const utcOffsetsSchema = z.array(z.object({ from: z.string(), offset: z.string() }));

const scanned = new Map();

function scan(timeZone, year) {
    const [start, end] = [-YEARS_EACH_WAY, YEARS_EACH_WAY].map(
        (years) => new Date(Date.UTC(year + years, 0)),
    );
    return [start, ...tzScan(timeZone, { start, end }).map(({ date }) => date)].map((date) => ({
        from: date.toISOString(),
        offset: format(new TZDate(date, timeZone), 'xxx'),
    }));
}

/** A zone's offsets from UTC in the years around now, for `learnTimeZone`. */
export function utcOffsetsOf(timeZone) {
    const year = new Date().getUTCFullYear();
    const key = `${timeZone} ${year}`;
    return scanned.get(key) ?? scanned.set(key, scan(timeZone, year)).get(key);
}
