import { SECOND } from '../../../rules/days.js';
import { serialize } from '../../platform/http/schemas.js';

/*
 * News that a crowd makes for a crowd is gathered: each client gets at most one `{ type, data: { items } }` a second
 * of a kind, with the latest item of each id that is addressed to them.
 */

const BYTES_A_SECOND = 300_000;
const LONGEST_LAG_MS = 20 * SECOND;

/**
 * Like `emit`, for an item of the gathered event `type`. The first `singly.most` of a quiet spell go out at once, as
 * events of `singly.type`. With `mayLag`, for items that replace each other, a large crowd hears less often.
 */
export function emitGathered(tx, { schema, data, ...news }) {
    tx.publish({ ...news, kind: 'gathered', id: data.id, item: serialize(schema, data) });
}

/** Gathers what `emitGathered` published. `eachAddressed(news, visit)` and `send(client, bytes)` are the switchboard's. */
export function gatherer(eachAddressed, send) {
    const spells = new Map();

    /** Sends each client their items, and returns how many bytes that was. Those with the same items share a frame. */
    function sendTogether(waiting) {
        const placesByClient = new Map();
        waiting.forEach((news, at) =>
            eachAddressed(news, (client) =>
                placesByClient.set(client, `${placesByClient.get(client) ?? ''} ${at}`),
            ),
        );
        const frameOf = (places) => {
            const items = places.match(/\d+/g).map((at) => waiting[at].item);
            return Buffer.from(`{"type":"${waiting[0].type}","data":{"items":[${items}]}}`);
        };
        const frames = new Map(
            [...new Set(placesByClient.values())].map((places) => [places, frameOf(places)]),
        );
        let bytes = 0;
        for (const [client, places] of placesByClient) {
            send(client, frames.get(places));
            bytes += frames.get(places).length;
        }
        return bytes;
    }

    const endIn = (key, ms) => setTimeout(() => endTurn(key), ms).unref();

    function endTurn(key) {
        const waiting = [...spells.get(key).waiting.values()];
        if (waiting.length === 0) return spells.delete(key);
        spells.get(key).waiting.clear();
        const bytes = sendTogether(waiting);
        const lagMs = waiting[0].mayLag ? Math.min((bytes / BYTES_A_SECOND) * SECOND, LONGEST_LAG_MS) : 0;
        return endIn(key, Math.max(SECOND, lagMs));
    }

    return (news) => {
        const { companyId, channel, type, id, item, singly } = news;
        const key = `${companyId} ${channel} ${type}`;
        if (!spells.has(key)) {
            spells.set(key, { heard: 0, waiting: new Map() });
            endIn(key, singly ? SECOND : 0);
        }
        const spell = spells.get(key);
        if (++spell.heard > (singly?.most ?? 0)) return spell.waiting.set(id, news);
        const frame = Buffer.from(`{"type":"${singly.type}","data":${item}}`);
        return eachAddressed(news, (client) => send(client, frame));
    };
}
