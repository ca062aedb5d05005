import { sql } from 'kysely';
import { MINUTE, dayIn } from '../../../rules/days.js';
import { inChunks } from '../../platform/database/rows.js';

/*
 * Presence answers one question: on which day was this person last online? It is kept by the day, and told only of
 * days that have ended, so that no one can be seen to come online: that would name who had just logged a mood.
 * A person is noted when they call, connect or leave, and hourly while connected. Notes are saved together, later.
 */

const SAVE_DELAY_MS = 2000;
const NOTES_A_STEP = 250;
// In every time zone a day begins on a quarter of an hour, so a second note in the same quarter says nothing new.
const QUARTER = 15 * MINUTE;

const books = new WeakMap();

/** The notes of these people that say something new, as rows. */
async function newsIn(ctx, notes, ids) {
    const people = await ctx.db
        .selectFrom('employees')
        .innerJoin('companies', 'companies.id', 'employees.companyId')
        .leftJoin('presence', 'presence.employeeId', 'employees.id')
        .select(['employees.id', 'timeZone', 'onlineDay'])
        .where('employees.id', 'in', ids)
        .orderBy('employees.id')
        .execute();
    return people.flatMap(({ id, timeZone, onlineDay }) => {
        const day = dayIn(timeZone, notes.get(id));
        return day === onlineDay ? [] : { employeeId: id, onlineDay: day };
    });
}

// Rows go in id order, so that two processes cannot deadlock.
async function write(ctx, notes) {
    for (const ids of inChunks([...notes.keys()].sort(), NOTES_A_STEP)) {
        const rows = await newsIn(ctx, notes, ids);
        if (rows.length === 0) continue;
        await ctx.transaction((tx) =>
            tx.db
                .insertInto('presence')
                .values(rows)
                .onConflict((clash) =>
                    clash
                        .column('employeeId')
                        .doUpdateSet(({ ref }) => ({
                            onlineDay: ref('excluded.onlineDay'),
                            earlierDay: ref('presence.onlineDay'),
                        }))
                        .whereRef('presence.onlineDay', '<', 'excluded.onlineDay'),
                )
                .execute(),
        );
    }
}

/** This process's unsaved notes of who was online when. */
export function presenceBook(ctx) {
    let notes = new Map();
    let timer = null;
    let saving = Promise.resolve();
    let isClosed = false;
    let recent = {};

    function keep(employeeId, atMs) {
        if (isClosed) return;
        notes.set(employeeId, Math.max(atMs, notes.get(employeeId) ?? 0));
        timer ??= setTimeout(save, SAVE_DELAY_MS).unref();
    }

    function note(employeeId) {
        const atMs = ctx.nowMs();
        const quarter = Math.floor(atMs / QUARTER);
        if (quarter !== recent.quarter) recent = { quarter, ids: new Set() };
        if (recent.ids.has(employeeId)) return;
        recent.ids.add(employeeId);
        keep(employeeId, atMs);
    }

    async function saveNotes() {
        const taken = notes;
        notes = new Map();
        clearTimeout(timer);
        timer = null;
        await write(ctx, taken).catch((error) => {
            ctx.log.warn({ err: error }, 'presence could not be saved');
            taken.forEach((atMs, employeeId) => keep(employeeId, atMs));
        });
    }

    const save = () => (saving = saving.then(saveNotes));

    books.set(ctx.bus, save);
    return {
        note,
        close() {
            isClosed = true;
            return save();
        },
    };
}

/** Saves what this process has noted, for a report that is about to read it. Not for use inside a transaction. */
export const savePresence = (ctx) => books.get(ctx.bus)();

/** An expression over `employees`: the last day before `today` on which the person was online, or null. */
export const lastDayOnlineBefore = (today) =>
    sql`(select case when "onlineDay" < ${today} then "onlineDay" when "earlierDay" < ${today} then "earlierDay" end
        from presence where presence."employeeId" = employees.id)`;
