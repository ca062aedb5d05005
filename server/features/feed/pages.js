import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { readCursor, toPage } from '../../platform/database/paging.js';
import { isLive } from './access.js';
import { isAnnouncement, postsFor, preparedPosts } from './queries.js';
import { searchPosts } from './search.js';
import { postView } from './views.js';

const MOST_REMEMBERED = 1000;

// Both databases plan a statement anew for every run if its limit is a parameter, so there is one for each size.
const PAGE_SIZES = [20, 50, 100];

const flowing = (posts, $, size) =>
    posts
        .where(isLive)
        .where('posts.pinOrder', 'is', null)
        .where('posts.seq', '<', $.before)
        .orderBy('posts.seq', 'desc')
        .limit(sql.lit(size + 1));

// Pins and posts come from one statement, so a pin that changes meanwhile is in exactly one of the two.
const withPins = (db, posts, page) =>
    posts
        .where(isLive)
        .where('posts.pinOrder', 'is not', null)
        .unionAll(db.selectFrom(page.as('page')).selectAll());

const rememberedRows = new WeakMap();

function rememberedIn(ctx) {
    if (!rememberedRows.has(ctx)) rememberedRows.set(ctx, new LRUCache({ max: MOST_REMEMBERED }));
    return rememberedRows.get(ctx);
}

/**
 * Reads a page as views. Most of a read's cost is carrying columns out of the database, and everyone reads
 * the same few posts. So the database always says which posts, at which revision, by whom and with which of
 * the viewer's own marks; the other columns cannot change within a revision, and are remembered.
 */
function pageReader(build) {
    const glance = preparedPosts((posts, ...rest) =>
        build(posts.select(['posts.seq', 'posts.revision', 'posts.authorId']), ...rest),
    );
    const whole = preparedPosts((posts, ...rest) => build(posts.selectAll('posts'), ...rest));
    return async (ctx, viewer, values) => {
        const remembered = rememberedIn(ctx);
        const glances = await glance(ctx, viewer, values);
        const known = glances.map(({ seq }) => remembered.get(seq));
        if (known.every((row, at) => row?.revision === glances[at].revision))
            return known.map((row, at) => postView(ctx, viewer, row, glances[at]));
        const rows = await whole(ctx, viewer, values);
        rows.forEach((row) => remembered.set(row.seq, row));
        return rows.map((row) => postView(ctx, viewer, row));
    };
}

const FILTERS = { all: (posts) => posts, announcements: (posts) => posts.where(isAnnouncement) };

export const FILTER_NAMES = Object.keys(FILTERS);

const pageReadersFor = (narrow) =>
    PAGE_SIZES.map((size) => ({
        size,
        first: pageReader((posts, $, { db }) => withPins(db, narrow(posts), flowing(narrow(posts), $, size))),
        later: pageReader((posts, $) => flowing(narrow(posts), $, size)),
    }));

const READERS = Object.fromEntries(FILTER_NAMES.map((name) => [name, pageReadersFor(FILTERS[name])]));

export async function readFeed(ctx, viewer, { filter, q, cursor, limit }) {
    const [before] = cursor ? readCursor(cursor, ['number']) : [Number.MAX_SAFE_INTEGER];
    // Pinned posts are found like any other, in their place by date.
    if (q) {
        const posts = FILTERS[filter](postsFor(ctx, viewer).where(isLive));
        return { pinned: [], ...(await searchPosts(ctx, viewer, posts, { q, before, cursor, limit })) };
    }
    const { first, later } = READERS[filter].find(({ size }) => size >= limit);
    const posts = await (cursor ? later : first)(ctx, viewer, { before });
    const pinned = posts.filter((post) => post.pinned).sort((one, other) => other.pinOrder - one.pinOrder);
    const rest = posts.filter((post) => !post.pinned).sort((one, other) => other.seq - one.seq);
    return { pinned, ...toPage(rest, limit, ({ seq }) => [seq]) };
}
