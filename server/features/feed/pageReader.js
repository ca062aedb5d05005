import { LRUCache } from 'lru-cache';
import { serialize } from '../../platform/http/schemas.js';
import { ANY_VIEWER, linkStencil } from '../../core/files/index.js';
import { inFull, preparedPosts } from './queries.js';
import { linkedPostSchema, ownMarksSchema, postView } from './views.js';

const MOST_REMEMBERED = 1000;

const memories = new WeakMap();

function memoryOf(ctx) {
    if (!memories.has(ctx)) memories.set(ctx, new LRUCache({ max: MOST_REMEMBERED }));
    return memories.get(ctx);
}

const withRosterRevision = (posts, $, { db }) =>
    posts.select(
        db
            .selectFrom('companies')
            .select('rosterRevision')
            .where('id', '=', $.companyId)
            .as('rosterRevision'),
    );

/** What was remembered of a post, if neither it nor anyone's name, department or photo has changed since. */
function recall(memory, { seq, revision, rosterRevision }) {
    const known = memory.get(seq);
    return known?.revision === revision && known.rosterRevision === rosterRevision ? known : undefined;
}

function remember(ctx, row) {
    const { seq, revision, rosterRevision, pinOrder } = row;
    // The closing brace is left off, for the viewer's own marks to follow.
    const opening = linkStencil(serialize(linkedPostSchema, postView(ctx, ANY_VIEWER, row)).slice(0, -1));
    const known = { revision, rosterRevision, pinOrder, opening };
    memoryOf(ctx).set(seq, known);
    return known;
}

const entryOf = (ctx, viewer, row, { pinOrder, opening }) => ({
    seq: row.seq,
    pinOrder,
    toJson: () => `${opening(ctx, viewer)},${serialize(ownMarksSchema, row).slice(1)}`,
});

/**
 * Reads a page as `{ seq, pinOrder, toJson }`. Most of a read's cost is carrying columns out of the database and
 * into JSON, and everyone reads the same few posts. So the database always says which posts, at which
 * revision and with which of the viewer's own marks; the rest cannot change within a revision, and is remembered.
 */
export function pageReader(build) {
    const reading = (columns) =>
        preparedPosts((posts, $, ctx) => build(withRosterRevision(columns(posts), $, ctx), $, ctx));
    const glance = reading((posts) => posts.select(['posts.seq', 'posts.revision']));
    const whole = reading(inFull);
    return async (ctx, viewer, values) => {
        const memory = memoryOf(ctx);
        const glances = await glance(ctx, viewer, values);
        const known = glances.map((row) => recall(memory, row));
        if (known.every(Boolean)) return glances.map((row, at) => entryOf(ctx, viewer, row, known[at]));
        const rows = await whole(ctx, viewer, values);
        return rows.map((row) => entryOf(ctx, viewer, row, recall(memory, row) ?? remember(ctx, row)));
    };
}
