import { sql } from 'kysely';
import { preparedFor } from '../../core/permissions/index.js';
import { found } from '../../platform/errors.js';
import { withColleague } from '../../core/people/index.js';
import { withReceipt } from '../../core/confirmations/index.js';
import { postVisibleTo } from './access.js';
import { postView } from './views.js';

export const isAnnouncement = sql`posts."isAnnouncement" = true`;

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
        .where(postVisibleTo(ctx, viewer));

/** Adds the rest of what `postView` reads. */
export const inFull = (posts) => posts.selectAll('posts').$call(withColleague('posts.authorId', 'author'));

export const postsFor = (ctx, viewer) => inFull(glancesFor(ctx, viewer));

/** A hot query over `glancesFor`. */
export const preparedPosts = (build) =>
    preparedFor((ctx, viewer, $) => build(glancesFor(ctx, viewer), $, ctx));

const rowsById = preparedPosts((posts, $) => inFull(posts).where('posts.id', '=', $.id));

export const findPostRow = async (ctx, viewer, id) => (await rowsById(ctx, viewer, { id }))[0];

export const postRow = async (ctx, viewer, id) => found(await findPostRow(ctx, viewer, id), 'post');

export const readPost = async (ctx, viewer, id) => postView(ctx, viewer, await postRow(ctx, viewer, id));
