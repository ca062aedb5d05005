import { sql } from 'kysely';
import { isStaff } from '../../../rules/roles.js';
import { audienceIncludes, audienceOf } from '../../core/people/index.js';

/** A `where` argument: the post is out, and not hidden or deleted. */
export const isLive = (eb) => eb('posts.state', '=', sql.lit('visible'));

/**
 * Who sees a post: its audience while it is live, and HR until it is deleted. This one rule decides every
 * way to a post.
 */
export const postVisibleTo = (ctx, viewer) => (eb) =>
    eb.and([
        eb('posts.companyId', '=', viewer.companyId),
        ...(isStaff(viewer)
            ? [eb('posts.state', '!=', sql.lit('deleted'))]
            : [isLive(eb), audienceIncludes(ctx, 'posts.audienceDeptIds', viewer.departmentId)(eb)]),
    ]);

/** Whose feed has a post, as the `to` of an event. */
export const readersOf = (post) =>
    post.state === 'visible' ? { ...audienceOf(post.audienceDeptIds), staff: true } : {};

/** Who sees a comment: whoever sees its post, until it is hidden or deleted. */
export const commentVisibleTo = (ctx, viewer) => (eb) =>
    eb.and([
        eb('comments.state', '=', sql.lit('visible')),
        eb.exists(
            eb
                .selectFrom('posts')
                .select('posts.id')
                .whereRef('posts.id', '=', 'comments.postId')
                .where(postVisibleTo(ctx, viewer)),
        ),
    ]);
