import { sql } from 'kysely';
import { audienceAndHolders, audienceInScope, audienceIncludes } from '../../core/audiences/index.js';
import { ANY_SCOPE, WHOLE_COMPANY, can } from '../../core/permissions/index.js';

/** A `where` argument: the post is out, and not hidden or deleted. */
export const isLive = (eb) => eb('posts.state', '=', sql.lit('visible'));

export const isAnnouncement = sql`posts."isAnnouncement" = true`;

export const hasGoneOut = sql`posts.state in ('visible', 'hidden')`;

export const moderates = (viewer) => can(viewer, 'moderate', WHOLE_COMPANY);

export const announces = (viewer) => can(viewer, 'announce', ANY_SCOPE);

export const isAddressedTo = (viewer) => audienceIncludes('posts.audienceId', viewer);

/**
 * Who manages an announcement: whoever may announce to all of its audience. Until it goes out, someone whose right
 * is limited manages only their own, so that they do not read what HR is still preparing for their site.
 */
export const isManagedBy = (viewer) => (eb) =>
    can(viewer, 'announce', WHOLE_COMPANY)
        ? isAnnouncement
        : eb.and([
              isAnnouncement,
              eb.or([hasGoneOut, eb('posts.authorId', '=', viewer.id)]),
              audienceInScope(viewer, 'announce', 'posts.audienceId')(eb),
          ]);

/**
 * Who sees a post: its audience while it is live, and its managers and the moderators until it is deleted. This one
 * rule decides every way to a post.
 */
export const postVisibleTo = (ctx, viewer) => (eb) => {
    const isOurs = eb('posts.companyId', '=', viewer.companyId);
    const isKept = eb('posts.state', '!=', sql.lit('deleted'));
    const isForThem = eb.and([isLive(eb), isAddressedTo(viewer)(eb)]);
    if (moderates(viewer)) return eb.and([isOurs, isKept]);
    if (!announces(viewer)) return eb.and([isOurs, isForThem]);
    return eb.and([isOurs, isKept, eb.or([isForThem, isManagedBy(viewer)(eb)])]);
};

/** Whose feed has a post, as the `to` of an event. */
export const readersOf = async (ctx, { state, audienceId }) =>
    state === 'visible' ? audienceAndHolders(ctx, audienceId, 'announce') : {};

/** A `where` argument over `comments`: it is open, in the viewer's own private thread, or under what they manage. */
export const isOpenTo = (viewer) => (eb) => {
    const managed = eb
        .selectFrom('posts')
        .select('posts.id')
        .whereRef('posts.id', '=', 'comments.postId')
        .where(isManagedBy(viewer));
    return eb.or([
        eb('comments.employeeId', 'is', null),
        eb('comments.employeeId', '=', viewer.id),
        ...(announces(viewer) ? [eb.exists(managed)] : []),
    ]);
};

/** Who sees a comment: whoever sees its post and its thread, until it is hidden or deleted. */
export const commentVisibleTo = (ctx, viewer) => (eb) =>
    eb.and([
        eb('comments.state', '=', sql.lit('visible')),
        isOpenTo(viewer)(eb),
        eb.exists(
            eb
                .selectFrom('posts')
                .select('posts.id')
                .whereRef('posts.id', '=', 'comments.postId')
                .where(postVisibleTo(ctx, viewer)),
        ),
    ]);

/** What a viewer may do with a comment or a post that they see. A post's row says whether it `isManaged` by them. */
export function abilitiesOf(viewer, { authorId, state, isAnnouncement: isNews, isManaged, employeeId }) {
    const manage = Boolean(isManaged);
    const edit = isNews ? manage : authorId === viewer.id;
    const report = state === 'visible' && authorId !== viewer.id && !employeeId;
    const restore = state === 'hidden' && moderates(viewer);
    return { edit, delete: edit || restore, manage, report, hide: report && moderates(viewer), restore };
}
