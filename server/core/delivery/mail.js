import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR, MINUTE, SECOND, later } from '../../../rules/days.js';
import { SERVER_FAILURES } from '../../../rules/mail.js';
import { CONNECTIONS, failureOf } from '../../platform/mail.js';
import { compose, isLetter } from './compose.js';
import { tellOfFailures } from './failures.js';
import { wakeMail } from './letters.js';

/*
 * Letters go in turns, one turn at a time across all processes. The one row of `mailServer` says when the next may
 * start, which is how a turn is held, the rate is kept, and a server that fails or throttles is left alone.
 */

const TURN_MS = 2 * MINUTE;
const TURNS_A_JOB = 20;
const LONGEST_PAUSE_MS = 15 * MINUTE;
const LONGEST_RETRY_MS = 6 * HOUR;

const backOff = (attempts, most) => Math.min(most, MINUTE * 2 ** attempts);
const waitingLetters = (tx) => tx.db.selectFrom('letters').where('dueAt', 'is not', null);
const setServer = (tx, fields) => tx.db.updateTable('mailServer').set(fields).execute();

/** Resolves to `{ letters, server }`, or to no letters after setting the job for when there will be some. */
async function takeTurn(tx) {
    await tx.lock('mailServer');
    const server = await tx.db.selectFrom('mailServer').selectAll().executeTakeFirstOrThrow();
    const due = waitingLetters(tx)
        .selectAll()
        .where('dueAt', '<=', tx.now())
        .orderBy('priority')
        .orderBy('dueAt')
        .limit(tx.settings.mailPerMinute || server.failure ? 1 : CONNECTIONS);
    const letters = server.nextTurnAt <= tx.now() ? await due.execute() : [];
    if (letters.length > 0) await setServer(tx, { nextTurnAt: later(tx.now(), TURN_MS) });
    else await planNextTurn(tx, server.nextTurnAt);
    return { letters, server };
}

async function planNextTurn(tx, nextTurnAt) {
    const { dueAt } = await waitingLetters(tx)
        .select((eb) => eb.fn.min('dueAt').as('dueAt'))
        .executeTakeFirst();
    if (dueAt) await wakeMail(tx, dueAt > nextTurnAt ? dueAt : nextTurnAt);
}

/** Resolves to `{ letter, failure, reply, isDropped? }`. */
async function send(ctx, letter) {
    try {
        const message = await compose(ctx, letter);
        if (message) await ctx.mail.send(message);
        return { letter, isDropped: !message, failure: null, reply: null };
    } catch (error) {
        const failure = failureOf(error);
        // An error with no SMTP command is a fault of ours, and its detail is for the log alone.
        const detail = error.command ? { code: error.responseCode ?? error.code } : { err: error };
        ctx.log.warn({ employeeId: letter.employeeId, failure, ...detail }, 'an e-mail failed');
        return {
            letter,
            failure,
            reply: error.command ? (error.response ?? error.message).slice(0, 300) : null,
        };
    }
}

async function record(tx, { letter, isDropped, failure, reply }) {
    if (isDropped) return tx.db.deleteFrom('letters').where(isLetter(letter)).execute();
    // An address that was unknown has come into being, so what failed for good is worth another try.
    if (!failure)
        await tx.db
            .updateTable('letters')
            .set({ dueAt: tx.now() })
            .where('sentAt', 'is', null)
            .where((eb) => eb.and({ employeeId: letter.employeeId, failure: 'address' }))
            .execute();
    // Even when the server is at fault the letter steps back, in case it is what the server chokes on.
    const retryMs = SERVER_FAILURES.includes(failure) ? 0 : backOff(letter.attempts, LONGEST_RETRY_MS);
    const dueAt = failure && failure !== 'address' ? later(tx.now(), retryMs) : null;
    return tx.db
        .updateTable('letters')
        .set({ dueAt, sentAt: failure ? null : tx.now(), failure, reply, attempts: letter.attempts + 1 })
        .where(isLetter(letter))
        .execute();
}

function serverAfter(tx, server, outcomes) {
    const tried = outcomes.filter(({ isDropped }) => !isDropped);
    if (tried.length === 0) return { ...server, nextTurnAt: tx.now() };
    const { failure = null } = tried.find((one) => SERVER_FAILURES.includes(one.failure)) ?? {};
    const { mailPerMinute } = tx.settings;
    const spacingMs = mailPerMinute ? Math.ceil(MINUTE / mailPerMinute) : 0;
    const pauseMs = failure ? backOff(server.pauses, LONGEST_PAUSE_MS) : spacingMs;
    return { failure, pauses: failure ? server.pauses + 1 : 0, nextTurnAt: later(tx.now(), pauseMs) };
}

async function endTurn(tx, before, outcomes) {
    await tx.lock('mailServer');
    for (const outcome of outcomes) await record(tx, outcome);
    const server = serverAfter(tx, before, outcomes);
    await setServer(tx, server);
    const changed = outcomes.filter(({ letter, failure }) => failure !== letter.failure);
    tellOfFailures(
        tx,
        changed.map(({ letter }) => letter),
    );
    return server.nextTurnAt;
}

/** The job. It ends after a few turns and queues the rest, so that the server can stop without waiting long. */
export async function sendMail(ctx) {
    if (!ctx.mail) return;
    for (let turns = 0; turns < TURNS_A_JOB; turns++) {
        const { letters, server } = await ctx.transaction(takeTurn);
        if (letters.length === 0) return;
        const outcomes = await Promise.all(letters.map((letter) => send(ctx, letter)));
        const nextTurnAt = await ctx.transaction((tx) => endTurn(tx, server, outcomes));
        // Jobs that are set for later start on a coarser beat than a high rate needs.
        const waitMs = Date.parse(nextTurnAt) - ctx.nowMs();
        if (waitMs > 0 && waitMs < SECOND) await sleep(waitMs + 1);
    }
    await ctx.transaction((tx) => wakeMail(tx));
}

/** Ends the pause that a failure caused. */
export async function resumeMail(tx) {
    await tx.lock('mailServer');
    await tx.db
        .updateTable('mailServer')
        .set({ nextTurnAt: tx.now(), pauses: 0 })
        .where('failure', 'is not', null)
        .execute();
}
