import { isStaff } from '../../../rules/roles.js';
import { excerpt } from '../../../rules/text.js';
import { createOnce } from '../../platform/database/createOnce.js';
import { mapPage, paginate } from '../../platform/database/paging.js';
import { conflict, forbidden, found } from '../../platform/errors.js';
import { notifyEach, reviseNotice, withdrawNotices } from '../../core/notices/index.js';
import { withColleague } from '../../core/people/index.js';
import { commentVisibleTo } from './access.js';
import { tellThread } from './events.js';
import { postRow } from './queries.js';
import { lockLivePost, lockPost, savePost } from './store.js';
import { commentView } from './views.js';

const allComments = (ctx, { companyId }) =>
    ctx.db
        .selectFrom('comments')
        .selectAll('comments')
        .$call(withColleague('comments.authorId', 'author'))
        .where('comments.companyId', '=', companyId);

const commentsFor = (ctx, viewer) => allComments(ctx, viewer).where(commentVisibleTo(ctx, viewer));

const oneOf = async (comments, id) =>
    found(await comments.where('comments.id', '=', id).executeTakeFirst(), 'comment');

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

/** `{ post, comment }`, under the post's lock. HR also reaches a hidden comment, to restore it. */
export async function lockComment(tx, viewer, id) {
    const comments = isStaff(viewer)
        ? allComments(tx, viewer).where('comments.state', '!=', 'deleted')
        : commentsFor(tx, viewer);
    const post = await lockPost(tx, viewer, (await oneOf(comments, id)).postId);
    return { post, comment: await oneOf(comments, id) };
}

const recount = (tx, post, step) => savePost(tx, post, { commentCount: post.commentCount + step });

const noticeOf = ({ id, postId, companyId, authorFullName, text }) => ({
    companyId,
    kind: 'comment',
    subjectType: 'comment',
    subjectId: id,
    parentId: postId,
    title: `${authorFullName} commented on your post`,
    body: excerpt(text),
});

export const addComment = (ctx, viewer, postId, { id, text }) =>
    ctx.transaction(async (tx) => {
        const post = await lockLivePost(tx, viewer, postId);
        const owner = { authorId: viewer.id, postId };
        const commentId = await createOnce(tx, { table: 'comments', id, owner }, async (newId) => {
            if (!post.commentsEnabled) throw conflict('Comments are turned off here.', 'comments_off');
            const place = { id: newId, seq: await tx.nextSeq(), companyId: viewer.companyId };
            await tx.db
                .insertInto('comments')
                .values({ ...place, ...owner, text, state: 'visible', createdAt: tx.now() })
                .execute();
            const comment = await oneOf(allComments(tx, viewer), newId);
            tellThread(tx, post, comment, 'comment.created');
            await recount(tx, post, 1);
            if (post.authorId !== viewer.id)
                await notifyEach(tx, [{ ...noticeOf(comment), employeeId: post.authorId }]);
        });
        return readComment(tx, viewer, commentId);
    });

/** Changes a comment from `lockComment`, and keeps its post's count and its notice in step. */
export async function saveComment(tx, { post, comment: before }, changes) {
    await tx.db.updateTable('comments').set(changes).where('id', '=', before.id).execute();
    const comment = { ...before, ...changes };
    tellThread(tx, post, comment, 'comment.updated');
    const step = Number(comment.state === 'visible') - Number(before.state === 'visible');
    if (step !== 0) await recount(tx, post, step);
    if (step < 0) await withdrawNotices(tx, post.companyId, [comment.id]);
    return comment;
}

async function lockOwnComment(tx, viewer, id) {
    const locked = await lockComment(tx, viewer, id);
    if (locked.comment.authorId !== viewer.id) throw forbidden('You can only change your own comments.');
    return locked;
}

export const changeComment = (ctx, viewer, id, { text }) =>
    ctx.transaction(async (tx) => {
        const locked = await lockOwnComment(tx, viewer, id);
        if (text && text !== locked.comment.text) {
            const comment = await saveComment(tx, locked, { text, editedAt: tx.now() });
            await reviseNotice(tx, { ...noticeOf(comment), to: { employeeIds: [locked.post.authorId] } });
        }
        return readComment(tx, viewer, id);
    });

export const deleteComment = (ctx, viewer, id) =>
    ctx.transaction(async (tx) =>
        saveComment(tx, await lockOwnComment(tx, viewer, id), { state: 'deleted', text: '' }),
    );
