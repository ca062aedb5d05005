import { serialize } from './http/schemas.js';

/**
 * Sends `{type, data}` to open sockets after the commit. `schema` keeps undeclared fields out.
 *
 * `to` and `except` are addresses, as core/audiences describes them.
 * With a `channel`, only sockets that subscribed to it hear the event.
 */
export function emit(tx, { type, schema, data, ...address }) {
    tx.publish({ ...address, kind: 'event', frame: `{"type":"${type}","data":${serialize(schema, data)}}` });
}

/** Makes the open sockets of these employees, kiosks or sessions look up again who they are. */
export const accessChanged = (tx, ids) => tx.publish({ kind: 'access', ids });
