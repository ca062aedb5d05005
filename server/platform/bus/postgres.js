import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { packetReader, toPackets } from './packets.js';

const CHANNEL = 'hr_hub';
const HEARTBEAT_MS = 5000;
const RETRY_MS = 250;
const ECHO_WAIT_MS = 2000;

/**
 * The bus of several processes. Messages travel with their transaction, and every process, the sender too,
 * hears them from PostgreSQL, so all hear them in commit order. `newClient` makes an unopened connection.
 */
export async function postgresBus(newClient, log) {
    const events = new EventEmitter();
    // A commit that fails is never heard, so its entry must lapse by itself.
    const echoes = new LRUCache({ max: 1000, dispose: (resolve) => resolve() });
    const closing = new AbortController();
    const pause = (ms) => sleep(ms, null, { signal: closing.signal }).catch(() => {});
    let listener = null;

    async function listen() {
        const client = newClient({ query_timeout: HEARTBEAT_MS });
        const read = packetReader();
        const dropped = new Promise((resolve) => client.on('error', resolve).on('end', resolve));
        client.on('notification', ({ payload }) => {
            try {
                const whole = read(payload);
                whole?.messages.forEach((message) => events.emit('message', message));
                if (whole) echoes.delete(whole.id);
            } catch (error) {
                log.error({ err: error }, 'an event could not be delivered');
                events.emit('gap');
            }
        });
        const end = () => void client.end().catch(() => {});
        try {
            await client.connect();
            await client.query(`listen ${CHANNEL}`);
        } catch (error) {
            end();
            throw error;
        }
        // A connection that was cut without a word shows itself only by not answering.
        const heartbeat = setInterval(() => client.query('select 1').catch(end), HEARTBEAT_MS);
        return { end, dropped: dropped.finally(() => clearInterval(heartbeat)) };
    }

    async function keepListening() {
        for (;;) {
            await listener.dropped;
            listener.end();
            listener = null;
            echoes.clear();
            if (!closing.signal.aborted) log.warn('lost the database listener; reconnecting');
            while (!listener) {
                await pause(RETRY_MS);
                if (closing.signal.aborted) return;
                listener = await listen().catch(() => null);
            }
            if (closing.signal.aborted) listener.end();
            log.info('the database listener is back');
            events.emit('gap');
        }
    }

    listener = await listen();
    const listening = keepListening();
    return {
        on: (name, handler) => events.on(name, handler),
        isShared: true,
        isConnected: () => Boolean(listener),
        // Commits that notify take turns, so this is one statement, and only where there is something to say.
        async stage(db, messages) {
            const id = randomUUID();
            const heard = listener && new Promise((resolve) => echoes.set(id, resolve));
            const packets = toPackets(id, messages);
            await sql`select pg_notify(${CHANNEL}, packet) from unnest(${packets}::text[]) as packet`.execute(
                db,
            );
            // The caller is answered once this process's own sockets have been told, as on one machine.
            return async () => {
                const patience = setTimeout(() => echoes.delete(id), ECHO_WAIT_MS);
                await heard;
                clearTimeout(patience);
            };
        },
        async close() {
            closing.abort();
            listener?.end();
            await listening;
        },
    };
}
