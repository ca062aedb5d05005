import { sql } from 'kysely';
import { preparedFor } from '../../platform/database/preparedFor.js';
import { found } from '../../platform/errors.js';
import { withColleague } from '../people/index.js';
import { withReceipt } from '../reach/index.js';
import { postVisibleTo } from './access.js';
import { postView } from './views.js';

export const isAnnouncement = sql`posts."isAnnouncement" = true`;

/** The posts that a viewer may see, with only what a post's `revision` does not cover: its author, and the viewer's own fields. */
const glancesFor = (ctx, viewer) =>
    ctx.db
        .selectFrom('posts')
        .$call(withColleague('posts.authorId', 'author'))
        .select((eb) =>
            eb
                .selectFrom('reactions')
                .select('kind')
                .whereRef('reactions.postId', '=', 'posts.id')
                .where('reactions.employeeId', '=', viewer.id)
                .as('myReaction'),
        )
        .$call(withReceipt('posts', sql`case when ${isAnnouncement} then ${viewer.id} end`))
        .where(postVisibleTo(ctx, viewer));

/** The same as whole rows, for `postView`. */
export const postsFor = (ctx, viewer) => glancesFor(ctx, viewer).selectAll('posts');

/** A hot query over `glancesFor`. */
export const preparedPosts = (build) =>
    preparedFor((ctx, viewer, $) => build(glancesFor(ctx, viewer), $, ctx));

const rowsById = preparedPosts((posts, $) => posts.selectAll('posts').where('posts.id', '=', $.id));

export const findPostRow = async (ctx, viewer, id) => (await rowsById(ctx, viewer, { id }))[0];

export const postRow = async (ctx, viewer, id) => found(await findPostRow(ctx, viewer, id), 'post');

export const readPost = async (ctx, viewer, id) => postView(ctx, viewer, await postRow(ctx, viewer, id));
