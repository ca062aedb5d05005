import { lookUp } from '../../../rules/wording.js';
import { audit } from '../../core/audit/index.js';
import { inboxChanged, notifyEach, withdrawNotices } from '../../core/notices/index.js';
import { withColleague } from '../../core/people/index.js';
import { createOnce } from '../../platform/database/createOnce.js';
import { mapPage, paginate } from '../../platform/database/paging.js';
import { conflict, forbidden, found } from '../../platform/errors.js';
import { abilitiesOf, commentVisibleTo, moderates } from './access.js';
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
        .$call(withColleague('comments.authorId', 'author'))
        .where('comments.companyId', '=', companyId);

const commentsFor = (ctx, viewer) => allComments(ctx, viewer).where(commentVisibleTo(ctx, viewer));

const oneOf = async (comments, id) =>
    found(await comments.where('comments.id', '=', id).executeTakeFirst(), say.commentGone());

export const readComment = async (ctx, viewer, id) =>
    commentView(ctx, viewer, await oneOf(commentsFor(ctx, viewer), id));

export async function listComments(ctx, viewer, postId, { order, ...page }) {
    await postRow(ctx, viewer, postId);
    const comments = await paginate(commentsFor(ctx, viewer).where('comments.postId', '=', postId), page, {
        by: { 'comments.seq': 'number' },
        direction: order === 'newest' ? 'desc' : 'asc',
    });
    return mapPage(comments, (row) => commentView(ctx, viewer, row));
}

/** `{ post, comment }`, under the post's lock. A moderator also reaches a hidden comment. */
export async function lockComment(tx, viewer, id) {
    const comments = moderates(viewer)
        ? allComments(tx, viewer).where('comments.state', '!=', 'deleted')
        : commentsFor(tx, viewer);
    const post = await lockPost(tx, viewer, (await oneOf(comments, id)).postId);
    return { post, comment: await oneOf(comments, id) };
}

const recount = (tx, post, step) => saveCounts(tx, post, { commentCount: post.commentCount + step });

const noticeOf = (post, { id, authorId }) => ({
    companyId: post.companyId,
    employeeId: post.authorId,
    kind: 'comment',
    subjectType: 'comment',
    subjectId: id,
    parentId: post.id,
    title: say.commented({ name: lookUp('person', authorId) }),
    body: lookUp('comment', id, 'excerpt'),
});

export const addComment = (ctx, viewer, postId, { id, text }) =>
    ctx.transaction(async (tx) => {
        const post = await lockLivePost(tx, viewer, postId);
        const owner = { authorId: viewer.id, postId };
        const commentId = await createOnce(tx, { table: 'comments', id, owner }, async (newId) => {
            if (!post.commentsEnabled) throw conflict(say.commentsOff(), 'comments_off');
            const place = { id: newId, seq: await tx.nextSeq(), companyId: viewer.companyId };
            await tx.db
                .insertInto('comments')
                .values({ ...place, ...owner, text, state: 'visible', createdAt: tx.now() })
                .execute();
            const comment = await oneOf(allComments(tx, viewer), newId);
            await tellThread(tx, post, comment, 'comment.created');
            tellActor(tx, viewer, await recount(tx, post, 1), 'post.commented');
            if (post.authorId !== viewer.id) await notifyEach(tx, [noticeOf(post, comment)]);
        });
        return readComment(tx, viewer, commentId);
    });

/** Changes a comment from `lockComment`, and keeps its post's count in step. Its notice is shown while it is. */
export async function saveComment(tx, viewer, { post, comment: before }, changes) {
    await tx.db.updateTable('comments').set(changes).where('id', '=', before.id).execute();
    const comment = { ...before, ...changes };
    await tellThread(tx, post, comment, 'comment.updated');
    const step = Number(comment.state === 'visible') - Number(before.state === 'visible');
    if (step !== 0) tellActor(tx, viewer, await recount(tx, post, step), 'post.commented');
    inboxChanged(tx, post.companyId, { employeeIds: [post.authorId] });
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
