import { plainText } from '../../../rules/markdown.js';
import { isReleased } from '../../../rules/posts.js';
import { conflict } from '../../platform/errors.js';
import {
    commentView,
    fileIdsOf,
    lockComment,
    lockPost,
    postView,
    saveComment,
    savePost,
} from '../feed/index.js';
import { say } from './wording.js';

/*
 * A target is the post or comment that a case is about, held under its post's lock:
 * `{ noun, row, ids, moveTo(state), view(row) }`.
 */

async function postTarget(tx, viewer, id) {
    const row = await lockPost(tx, viewer, id);
    if (!isReleased(row)) throw conflict(say.notOut());
    return {
        noun: 'post',
        row,
        ids: { postId: id, commentId: null },
        moveTo: (state) => savePost(tx, row, { state }, { viewer }),
        view: (post) => postView(tx, viewer, post),
    };
}

async function commentTarget(tx, viewer, id) {
    const locked = await lockComment(tx, viewer, id);
    // A case would show it to the moderators.
    if (locked.comment.employeeId) throw conflict(say.privateReply());
    return {
        noun: 'comment',
        row: locked.comment,
        ids: { postId: locked.post.id, commentId: id },
        moveTo: (state) => saveComment(tx, viewer, locked, { state }),
        view: (comment) => commentView(tx, viewer, comment),
    };
}

export const lockTarget = (tx, viewer, { postId, commentId }) =>
    commentId ? commentTarget(tx, viewer, commentId) : postTarget(tx, viewer, postId);

/** What a post or a comment says now. A report keeps this, since the author can edit it afterwards. */
export const contentOf = (row) => ({
    title: row.title ?? null,
    text: plainText(row),
    fileIds: fileIdsOf(row),
});
