import { LRUCache } from 'lru-cache';
import { ANY_VIEWER, linkStencil } from '../../core/files/index.js';
import { serialize } from '../../platform/http/schemas.js';
import { inFull, preparedPosts, withAudience } from './queries.js';
import { countsOf, countsSchema, ownFieldsOf, ownFieldsSchema, postView, steadyPostSchema } from './views.js';

const MOST_REMEMBERED = 1000;

const GLANCED = [
    'seq',
    'stamp',
    'countsStamp',
    'likeCount',
    'celebrateCount',
    'supportCount',
    'commentCount',
];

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
function recall(memory, { seq, stamp, rosterRevision }) {
    const known = memory.get(seq);
    return known?.stamp === stamp && known.rosterRevision === rosterRevision ? known : undefined;
}

/** An object's JSON without its braces, to be joined with others. */
const membersOf = (schema, value) => serialize(schema, value).slice(1, -1);

async function remember(ctx, row) {
    const { seq, stamp, rosterRevision, pinOrder, authorId, state, isAnnouncement } = row;
    const view = postView(ctx, ANY_VIEWER, await withAudience(ctx, row));
    const steady = linkStencil(membersOf(steadyPostSchema, view));
    const known = { stamp, rosterRevision, pinOrder, steady, post: { authorId, state, isAnnouncement } };
    memoryOf(ctx).set(seq, known);
    return known;
}

function countsJson(known, row) {
    if (known.countsStamp !== row.countsStamp)
        Object.assign(known, {
            countsStamp: row.countsStamp,
            counts: membersOf(countsSchema, countsOf(row)),
        });
    return known.counts;
}

/** Returns `(row, known) => entry`. Posts that the viewer has not touched mostly have the same own fields. */
function entryMaker(ctx, viewer) {
    const ownJson = (row, { post }) => membersOf(ownFieldsSchema, ownFieldsOf(viewer, row, post));
    let usual;
    const isUsual = (row, { post }) => !post.isAnnouncement && !row.myReaction && post.authorId !== viewer.id;
    return (row, known) => ({
        seq: row.seq,
        pinOrder: known.pinOrder,
        toJson() {
            const own = isUsual(row, known) ? (usual ??= ownJson(row, known)) : ownJson(row, known);
            return `{${known.steady(ctx, viewer)},${countsJson(known, row)},${own}}`;
        },
    });
}

/**
 * Reads a page as `{ seq, pinOrder, toJson }`. Most of a read's cost is carrying columns out of the database and
 * into JSON, and everyone reads the same few posts. So the database always says which posts, with their stamps, their
 * counts and the viewer's own marks; the rest cannot change within a stamp, and is remembered.
 */
export function pageReader(build) {
    const reading = (columns) =>
        preparedPosts((posts, $, ctx) => build(withRosterRevision(columns(posts), $, ctx), $, ctx));
    const glance = reading((posts) => posts.select(GLANCED.map((name) => `posts.${name}`)));
    const whole = reading(inFull);
    return async (ctx, viewer, values) => {
        const memory = memoryOf(ctx);
        const entryOf = entryMaker(ctx, viewer);
        const glances = await glance(ctx, viewer, values);
        const known = glances.map((row) => recall(memory, row));
        if (known.every(Boolean)) return glances.map((row, at) => entryOf(row, known[at]));
        const entry = async (row) => entryOf(row, recall(memory, row) ?? (await remember(ctx, row)));
        return Promise.all((await whole(ctx, viewer, values)).map(entry));
    };
}
