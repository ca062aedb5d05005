import { sql } from 'kysely';
import { isStaff } from '../../../rules/roles.js';
import { mapPage, paginate, readCursor, toPage } from '../../platform/database/paging.js';
import { prepared } from '../../platform/database/prepared.js';
import { wordIndex } from '../../platform/database/search.js';
import { found } from '../../platform/errors.js';
import { withColleague } from '../people/index.js';
import { withReceipt } from '../reach/index.js';
import { isLive, postVisibleTo } from './access.js';
import { postView } from './views.js';

export const postWords = wordIndex('postWords');

/** The posts that a viewer may see, as rows for `postView`. */
export const postsFor = (ctx, viewer) =>
    ctx.db
        .selectFrom('posts')
        .selectAll('posts')
        .$call(withColleague('posts.authorId', 'author'))
        .select((eb) =>
            eb
                .selectFrom('reactions')
                .select('kind')
                .whereRef('reactions.postId', '=', 'posts.id')
                .where('reactions.employeeId', '=', viewer.id)
                .as('myReaction'),
        )
        .$call(withReceipt('posts', viewer.id))
        .where(postVisibleTo(ctx, viewer));

export const isAnnouncement = sql`posts."isAnnouncement" = true`;

/** A hot query over `postsFor`. The access rule has one form for HR and one for everyone else. */
function preparedPosts(build) {
    const [forStaff, forEmployees] = ['hr', 'employee'].map((role) =>
        prepared((ctx, $) => {
            const viewer = { role, id: $.viewerId, companyId: $.companyId, departmentId: $.departmentId };
            return build(postsFor(ctx, viewer), $, ctx);
        }),
    );
    return (ctx, viewer, values) => {
        const { id: viewerId, companyId, departmentId } = viewer;
        return (isStaff(viewer) ? forStaff : forEmployees)(ctx, {
            viewerId,
            companyId,
            departmentId,
            ...values,
        });
    };
}

const rowsById = preparedPosts((posts, $) => posts.where('posts.id', '=', $.id));

export const findPostRow = async (ctx, viewer, id) => (await rowsById(ctx, viewer, { id }))[0];

export const postRow = async (ctx, viewer, id) => found(await findPostRow(ctx, viewer, id), 'post');

export const readPost = async (ctx, viewer, id) => postView(ctx, viewer, await postRow(ctx, viewer, id));

const flowing = (posts, $) =>
    posts
        .where(isLive)
        .where('posts.pinOrder', 'is', null)
        .where('posts.seq', '<', $.before)
        .orderBy('posts.seq', 'desc')
        .limit($.count);

// Pins and posts come from one statement, so a pin that changes meanwhile is in exactly one of the two.
const pinsAnd = (posts, $, { db }) =>
    posts
        .where(isLive)
        .where('posts.pinOrder', 'is not', null)
        .unionAll(db.selectFrom(flowing(posts, $).as('page')).selectAll());

const pagesOf = (narrow) => ({
    first: preparedPosts((posts, $, ctx) => pinsAnd(narrow(posts), $, ctx)),
    later: preparedPosts((posts, $) => flowing(narrow(posts), $)),
});

const PAGES = {
    all: pagesOf((posts) => posts),
    announcements: pagesOf((posts) => posts.where(isAnnouncement)),
};

/** Pinned posts are found like any other, in their place by date. */
async function searchFeed(ctx, viewer, { q, filter, ...page }) {
    const posts = postsFor(ctx, viewer)
        .where(isLive)
        .$if(filter === 'announcements', (all) => all.where(isAnnouncement));
    const matches = postWords.filter(ctx, posts, 'posts.seq', q);
    const rows = await paginate(matches, page, { by: { [postWords.order]: 'number' } });
    return { pinned: [], ...mapPage(rows, (row) => postView(ctx, viewer, row)) };
}

export async function readFeed(ctx, viewer, query) {
    if (query.q) return searchFeed(ctx, viewer, query);
    const { filter, cursor, limit } = query;
    const [before] = cursor ? readCursor(cursor, ['number']) : [Number.MAX_SAFE_INTEGER];
    const rows = await PAGES[filter][cursor ? 'later' : 'first'](ctx, viewer, { before, count: limit + 1 });
    const posts = rows.map((row) => postView(ctx, viewer, row));
    const pinned = posts.filter((post) => post.pinned).sort((one, other) => other.pinOrder - one.pinOrder);
    const rest = posts.filter((post) => !post.pinned).sort((one, other) => other.seq - one.seq);
    return { pinned, ...toPage(rest, limit, ({ seq }) => [seq]) };
}
