import { sql } from 'kysely';
import { seqBefore, toPage } from '../../platform/database/paging.js';
import { Serialized } from '../../platform/http/schemas.js';
import { isAnnouncement, isLive } from './access.js';
import { pageReader } from './pageReader.js';
import { postsFor } from './queries.js';
import { searchPosts } from './search.js';

// Both databases plan a statement anew for every run if its limit is a parameter, so there is one for each size.
const PAGE_SIZES = [20, 50, 100];

const flowing = (posts, $, size) =>
    posts
        .where(isLive)
        .where('posts.pinOrder', 'is', null)
        .where((eb) => eb('posts.endsAt', 'is', null).or('posts.endsAt', '>', $.now))
        .where('posts.seq', '<', $.before)
        .orderBy('posts.seq', 'desc')
        .limit(sql.lit(size + 1));

// Pins and posts come from one statement, so a pin that changes meanwhile is in exactly one of the two.
const withPins = (db, posts, page) =>
    posts
        .where(isLive)
        .where('posts.pinOrder', 'is not', null)
        .unionAll(db.selectFrom(page.as('page')).selectAll());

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
    // Pinned posts are found like any other, in their place by date.
    if (q) {
        const posts = FILTERS[filter](postsFor(ctx, viewer).where(isLive));
        return { pinned: [], ...(await searchPosts(ctx, viewer, posts, { q, cursor, limit })) };
    }
    const { first, later } = READERS[filter].find(({ size }) => size >= limit);
    const posts = await (cursor ? later : first)(ctx, viewer, { before: seqBefore(cursor), now: ctx.now() });
    const pinned = posts
        .filter((post) => post.pinRank !== null)
        .sort((one, other) => other.pinRank - one.pinRank);
    const rest = posts.filter((post) => post.pinRank === null).sort((one, other) => other.seq - one.seq);
    const { items, nextCursor } = toPage(rest, limit, ({ seq }) => [seq]);
    const list = (some) =>
        `[${some.reduce((text, { toJson }, at) => text + (at > 0 ? ',' : '') + toJson(), '')}]`;
    return new Serialized(
        `{"pinned":${list(pinned)},"items":${list(items)},"nextCursor":${JSON.stringify(nextCursor)}}`,
    );
}
