import { lookUp } from '../../../rules/wording.js';
import { audit } from '../../core/audit/index.js';
import { inboxChanged, notifyEach, withdrawNotices } from '../../core/notices/index.js';
import { withColleague } from '../../core/people/index.js';
import { createOnce } from '../../platform/database/createOnce.js';
import { mapPage, paginate } from '../../platform/database/paging.js';
import { hasAny } from '../../platform/database/rows.js';
import { conflict, forbidden, found, invalid } from '../../platform/errors.js';
import { abilitiesOf, commentVisibleTo, isOpenTo, moderates } from './access.js';
import { tellActor, tellThread } from './events.js';
import { runHooks } from './hooks.js';
import { postRow } from './queries.js';
import { lockLivePost, lockPost, saveCounts } from './store.js';
import { commentView } from './views.js';
import { say } from './wording.js';

const allComments = (ctx, { companyId }) =>
    ctx.db
        .selectFrom('comments')
        .selectAll('comments')
        .select(({ selectFrom }) =>
            selectFrom('employees')
                .select('fullName')
                .whereRef('employees.id', '=', 'comments.employeeId')
                .as('employeeName'),
        )
        .$call(withColleague('comments.authorId', 'author'))
        .where('comments.companyId', '=', companyId);

const commentsFor = (ctx, viewer) => allComments(ctx, viewer).where(commentVisibleTo(ctx, viewer));

const oneOf = async (comments, id) =>
    found(await comments.where('comments.id', '=', id).executeTakeFirst(), say.commentGone());

export const readComment = async (ctx, viewer, id) =>
    commentView(ctx, viewer, await oneOf(commentsFor(ctx, viewer), id));

export async function listComments(ctx, viewer, postId, { order, employeeId, ...page }) {
    await postRow(ctx, viewer, postId);
    const thread = commentsFor(ctx, viewer)
        .where('comments.postId', '=', postId)
        .$if(Boolean(employeeId), (all) => all.where('comments.employeeId', '=', employeeId));
    const comments = await paginate(thread, page, {
        by: { 'comments.seq': 'number' },
        direction: order === 'newest' ? 'desc' : 'asc',
    });
    return mapPage(comments, (row) => commentView(ctx, viewer, row));
}

/** `{ post, comment }`, under the post's lock. A moderator also reaches a hidden comment. */
export async function lockComment(tx, viewer, id) {
    const comments = moderates(viewer)
        ? allComments(tx, viewer).where('comments.state', '!=', 'deleted').where(isOpenTo(viewer))
        : commentsFor(tx, viewer);
    const post = await lockPost(tx, viewer, (await oneOf(comments, id)).postId);
    return { post, comment: await oneOf(comments, id) };
}

/** Everyone reads the count, so it leaves private replies out. */
async function recount(tx, viewer, { post, comment }, step) {
    if (step === 0 || comment.employeeId) return;
    const counted = await saveCounts(tx, post, { commentCount: post.commentCount + step });
    tellActor(tx, viewer, counted, 'post.commented');
}

/** Whose private thread a new comment goes in, or null. One that was asked to be private is, whatever the setting is now. */
async function threadFor(tx, viewer, post, employeeId) {
    if (!employeeId) return post.privateReplies ? viewer.id : null;
    if (!post.isAnnouncement) throw invalid(say.notPrivate());
    const begun = commentsFor(tx, viewer).where((eb) =>
        eb.and({ 'comments.postId': post.id, 'comments.employeeId': employeeId }),
    );
    found(employeeId === viewer.id || (await hasAny(begun)), say.threadGone());
    return employeeId;
}

/** An answer in someone's private thread is news to them, and any other comment to the post's author. */
const toldOf = (post, { authorId, employeeId }) =>
    employeeId && employeeId !== authorId ? employeeId : post.authorId;

const noticeOf = (post, comment) => ({
    companyId: post.companyId,
    employeeId: toldOf(post, comment),
    kind: 'comment',
    subjectType: 'comment',
    subjectId: comment.id,
    parentId: post.id,
    title: (comment.employeeId ? say.repliedPrivately : say.commented)({
        name: lookUp('person', comment.authorId),
    }),
    body: lookUp('comment', comment.id, 'excerpt'),
});

export const addComment = (ctx, viewer, postId, { id, text, employeeId: wanted }) =>
    ctx.transaction(async (tx) => {
        const post = await lockLivePost(tx, viewer, postId);
        const owner = { authorId: viewer.id, postId };
        const commentId = await createOnce(tx, { table: 'comments', id, owner }, async (newId) => {
            if (!post.commentsEnabled) throw conflict(say.commentsOff(), 'comments_off');
            const employeeId = await threadFor(tx, viewer, post, wanted);
            const place = { id: newId, seq: await tx.nextSeq(), companyId: viewer.companyId };
            await tx.db
                .insertInto('comments')
                .values({ ...place, ...owner, employeeId, text, state: 'visible', createdAt: tx.now() })
                .execute();
            const comment = await oneOf(allComments(tx, viewer), newId);
            await tellThread(tx, post, comment, 'comment.created');
            await recount(tx, viewer, { post, comment }, 1);
            if (toldOf(post, comment) !== viewer.id) await notifyEach(tx, [noticeOf(post, comment)]);
        });
        return readComment(tx, viewer, commentId);
    });

/** Changes a comment from `lockComment`, and keeps its post's count in step. Its notice is shown while it is. */
export async function saveComment(tx, viewer, { post, comment: before }, changes) {
    await tx.db.updateTable('comments').set(changes).where('id', '=', before.id).execute();
    const comment = { ...before, ...changes };
    await tellThread(tx, post, comment, 'comment.updated');
    const step = Number(comment.state === 'visible') - Number(before.state === 'visible');
    await recount(tx, viewer, { post, comment }, step);
    inboxChanged(tx, post.companyId, { employeeIds: [toldOf(post, comment)] });
    return comment;
}

async function lockCommentTo(ability, tx, viewer, id) {
    const locked = await lockComment(tx, viewer, id);
    if (!abilitiesOf(viewer, locked.comment)[ability]) throw forbidden(say.notYourComment());
    return locked;
}

export const changeComment = (ctx, viewer, id, { text }) =>
    ctx.transaction(async (tx) => {
        const locked = await lockCommentTo('edit', tx, viewer, id);
        if (text && text !== locked.comment.text)
            await saveComment(tx, viewer, locked, { text, editedAt: tx.now() });
        return readComment(tx, viewer, id);
    });

export const deleteComment = (ctx, viewer, id) =>
    ctx.transaction(async (tx) => {
        const locked = await lockCommentTo('delete', tx, viewer, id);
        const { postId, authorId } = await saveComment(tx, viewer, locked, { state: 'deleted', text: '' });
        await withdrawNotices(tx, viewer.companyId, [id]);
        await runHooks(tx, 'erased', { postId, commentId: id });
        if (authorId === viewer.id) return;
        const summary = say.deletedHiddenComment({ name: lookUp('person', authorId) });
        await audit(tx, viewer, { action: 'comment.deleted', subjectId: id, summary });
    });
