import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';

/* Who is connected at this moment. Nothing is stored: each process is asked, and one that is late counts no one. */

const PATIENCE_MS = 400;

const takers = new WeakMap();

/** Takes part in every census, with `idsIn(companyId)`: the people who have a socket in this process. */
export function joinCensus(ctx, idsIn) {
    const open = new Map();
    const publish = (message) => ctx.transaction((tx) => tx.publish(message));
    ctx.bus.on('message', ({ kind, id, companyId, ids }) => {
        if (kind === 'counted' && open.has(id)) ids.forEach((one) => open.get(id).add(one));
        if (kind !== 'census' || open.has(id)) return;
        publish({ kind: 'counted', id, ids: idsIn(companyId) }).catch((error) =>
            ctx.log.warn({ err: error }, 'a census could not be answered'),
        );
    });
    takers.set(ctx.bus, async (companyId) => {
        const [id, ids] = [randomUUID(), new Set(idsIn(companyId))];
        if (!ctx.bus.isShared) return ids;
        open.set(id, ids);
        await publish({ kind: 'census', id, companyId })
            .then(() => pause(PATIENCE_MS))
            .finally(() => open.delete(id));
        return ids;
    });
}

/** How many of these people have a socket open in any process. Not for use inside a transaction. */
export async function countConnected(ctx, companyId, employeeIds) {
    const connected = await takers.get(ctx.bus)(companyId);
    return employeeIds.filter((id) => connected.has(id)).length;
}
