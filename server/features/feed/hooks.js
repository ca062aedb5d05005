/*
 * Announcements and moderation stand on the feed, which imports neither. Each declares `postHooks` in its feature.js,
 * and they run inside the write's transaction:
 *
 *   plan(tx, { viewer, post, before, fields })    checks a create or an edit, and returns the columns that follow from it
 *   saved(tx, { post, before, viewer, fields })   after a post's row is written; returns more of what readers are told
 *   erased(tx, { postId, commentId })             a post or a comment was deleted, and nothing of it may stay
 *
 * A new post has no `before`, a job no `viewer`, and only a create or an edit has `fields`.
 */

export async function runHooks(tx, name, change) {
    const results = {};
    for (const hooks of tx.registry.postHooks) Object.assign(results, await hooks[name]?.(tx, change));
    return results;
}
