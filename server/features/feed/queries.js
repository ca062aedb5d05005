import { sql } from 'kysely';
import { loadAudience } from '../../core/audiences/index.js';
import { withReceipt, withTerms } from '../../core/confirmations/index.js';
import { withColleague } from '../../core/people/index.js';
import { preparedFor } from '../../core/permissions/index.js';
import { found } from '../../platform/errors.js';
import { announces, isAddressedTo, isAnnouncement, isManagedBy, postVisibleTo } from './access.js';
import { postView } from './views.js';
import { say } from './wording.js';

// Anyone else manages no post, and sees none that is not for them.
const announcerMarks = (viewer) => (eb) => [
    sql`(${isManagedBy(viewer)(eb)})`.as('isManaged'),
    sql`(${isAddressedTo(viewer)(eb)})`.as('isAddressed'),
];

/** The posts that a viewer may see, with only the viewer's own marks on them. */
const glancesFor = (ctx, viewer) =>
    ctx.db
        .selectFrom('posts')
        .select((eb) =>
            eb
                .selectFrom('reactions')
                .select('kind')
                .whereRef('reactions.postId', '=', 'posts.id')
                .where('reactions.employeeId', '=', viewer.id)
                .as('myReaction'),
        )
        .$call(withReceipt('posts', viewer.id, isAnnouncement))
        .$if(announces(viewer), (posts) => posts.select(announcerMarks(viewer)))
        .where(postVisibleTo(ctx, viewer));

/** Adds the rest of what `postView` reads, but for the `audience`. */
export const inFull = (posts) =>
    posts.selectAll('posts').$call(withTerms('posts')).$call(withColleague('posts.authorId', 'author'));

export const withAudience = async (ctx, row) => ({
    ...row,
    audience: await loadAudience(ctx, row.audienceId),
});

export const postsFor = (ctx, viewer) => inFull(glancesFor(ctx, viewer));

/** A page of `postsFor` as the API shows it. */
export const viewPosts = async (ctx, viewer, { items, nextCursor }) => ({
    items: await Promise.all(items.map(async (row) => postView(ctx, viewer, await withAudience(ctx, row)))),
    nextCursor,
});

/** A hot query over `glancesFor`. */
export const preparedPosts = (build) =>
    preparedFor((ctx, viewer, $) => build(glancesFor(ctx, viewer), $, ctx));

const rowsById = preparedPosts((posts, $) => inFull(posts).where('posts.id', '=', $.id));

export async function findPostRow(ctx, viewer, id) {
    const [row] = await rowsById(ctx, viewer, { id });
    return row && withAudience(ctx, row);
}

export const postRow = async (ctx, viewer, id) => found(await findPostRow(ctx, viewer, id), say.postGone());

export const readPost = async (ctx, viewer, id) => postView(ctx, viewer, await postRow(ctx, viewer, id));
