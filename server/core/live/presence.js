import { inChunks } from '../../platform/database/rows.js';

/*
 * Presence answers one question: has this person been online since a given publication? So nothing is
 * written while a socket merely stays open. A person is noted when they call, connect or leave, and when
 * something is published for them while they are connected. Notes are saved together, a little later.
 */

const SAVE_DELAY_MS = 2000;
const NOTES_A_STEP = 250;

const books = new WeakMap();

// Rows go in id order, so that two processes cannot deadlock.
async function write(ctx, notes) {
    for (const ids of inChunks([...notes.keys()].sort(), NOTES_A_STEP)) {
        const rows = ids.map((id) => ({ employeeId: id, onlineAt: new Date(notes.get(id)).toISOString() }));
        await ctx.transaction((tx) =>
            tx.db
                .insertInto('presence')
                .values(rows)
                .onConflict((clash) =>
                    clash
                        .column('employeeId')
                        .doUpdateSet((eb) => ({ onlineAt: eb.ref('excluded.onlineAt') }))
                        .whereRef('presence.onlineAt', '<', 'excluded.onlineAt'),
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

    function note(employeeId, atMs = ctx.nowMs()) {
        if (isClosed) return;
        notes.set(employeeId, Math.max(atMs, notes.get(employeeId) ?? 0));
        timer ??= setTimeout(save, SAVE_DELAY_MS).unref();
    }

    async function saveNotes() {
        const taken = notes;
        notes = new Map();
        clearTimeout(timer);
        timer = null;
        await write(ctx, taken).catch((error) => {
            ctx.log.warn({ err: error }, 'presence could not be saved');
            taken.forEach((atMs, employeeId) => note(employeeId, atMs));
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

/** Has every process note those of `to` who are connected now. */
export const callTheRoll = (tx, companyId, to) =>
    tx.publish({ kind: 'roll', companyId, to, atMs: tx.nowMs() });
