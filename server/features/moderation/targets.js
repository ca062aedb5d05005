import { isReleased } from '../../../rules/posts.js';
import { conflict } from '../../platform/errors.js';
import {
    commentView,
    lockComment,
    lockPost,
    postView,
    restorePost,
    saveComment,
    withdrawPost,
} from '../feed/index.js';

/*
 * A target is the post or comment that a case is about, held under its post's lock:
 * `{ noun, row, ids, moveTo(state), view(row) }`.
 */

async function postTarget(tx, viewer, id) {
    const row = await lockPost(tx, viewer, id);
    if (!isReleased(row)) throw conflict('This announcement has not gone out yet.');
    return {
        noun: 'post',
        row,
        ids: { postId: id, commentId: null },
        moveTo: (state) => (state === 'hidden' ? withdrawPost(tx, row, { state }) : restorePost(tx, row)),
        view: (post) => postView(tx, viewer, post),
    };
}

async function commentTarget(tx, viewer, id) {
    const locked = await lockComment(tx, viewer, id);
    return {
        noun: 'comment',
        row: locked.comment,
        ids: { postId: locked.post.id, commentId: id },
        moveTo: (state) => saveComment(tx, locked, { state }),
        view: (comment) => commentView(tx, viewer, comment),
    };
}

export const lockTarget = (tx, viewer, { postId, commentId }) =>
    commentId ? commentTarget(tx, viewer, commentId) : postTarget(tx, viewer, postId);
