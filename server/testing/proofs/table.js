import { loadFolder } from '../../platform/loadFolder.js';
import { ANY_MEMBER, ANY_STAFF, anyHolding } from './inputs.js';
import { ownerOr } from './things.js';

const areas = await loadFolder(new URL('./routes/', import.meta.url));

/*
 * Who may call each route, stated apart from the routes' own `access`. A row is
 * `[callers who succeed, the kind of thing that the call is about, ...inputs]`, with kinds from things.js.
 * An input is a valid body (or for GET a query), or a function of `{ me, it, upload, make, owner, ... }` that gives
 * one. Every id that a body can hold must appear in one of its inputs. A route that serves a signed link at
 * `<url>/:token` needs no row.
 */
export const ROUTES = Object.assign({}, ...[...areas.values()].map(({ rows }) => rows));

/** Who may subscribe to each live channel, and the kind of thing that its `id` names. */
export const CHANNELS = {
    feed: [ANY_MEMBER],
    'post:id': [ownerOr('announce'), 'announcement'],
    requests: [ANY_MEMBER],
    climate: [ANY_STAFF],
    reach: [anyHolding('announce', 'documents')],
};
