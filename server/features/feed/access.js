import { sql } from 'kysely';
import { isStaff } from '../../../rules/roles.js';
import { audienceIncludes, audienceOf } from '../people/index.js';

/** Who sees a post: its audience, and HR. This one rule decides every way to a post. */
export const postVisibleTo = (ctx, viewer) => (eb) =>
    eb.and([
        eb('posts.companyId', '=', viewer.companyId),
        eb('posts.state', '=', sql.lit('visible')),
        ...(isStaff(viewer) ? [] : [audienceIncludes(ctx, 'posts.audienceDeptIds', viewer.departmentId)(eb)]),
    ]);

/** The same rule, as the `to` of an event. */
export const readersOf = (post) =>
    post.state === 'visible' ? { ...audienceOf(post.audienceDeptIds), staff: true } : {};
