import { isReleased, mayChangePost } from '../../../rules/posts.js';
import { createOnce } from '../../platform/database/createOnce.js';
import { json } from '../../platform/database/rows.js';
import { forbidden } from '../../platform/errors.js';
import { deleteFilesOf } from '../../core/files/index.js';
import { withdrawNotices } from '../../core/notices/index.js';
import { stopReach } from '../../core/confirmations/index.js';
import { tellReaders, tellStaff } from './events.js';
import { followReach, followUp } from './followUp.js';
import { planPost } from './plan.js';
import { postRow } from './queries.js';
import { goingOut } from './release.js';
import { postWords } from './search.js';
import { BLANK_POST, insertPost, lockPost, savePost } from './store.js';
import { postView } from './views.js';

export const createPost = (ctx, viewer, { id, ...fields }) =>
    ctx.transaction(async (tx) => {
        let created;
        await createOnce(tx, { table: 'posts', id, owner: { authorId: viewer.id } }, async (newId) => {
            const blank = {
                ...BLANK_POST,
                id: newId,
                companyId: viewer.companyId,
                authorId: viewer.id,
                isAnnouncement: fields.isAnnouncement ?? false,
                createdAt: tx.now(),
            };
            const planned = await planPost(tx, viewer, blank, fields, false);
            await insertPost(tx, { ...blank, ...planned, seq: await tx.nextSeq() });
            created = await postRow(tx, viewer, newId);
            tellReaders(tx, created);
            await followUp(tx, created);
        });
        return postView(tx, viewer, created ?? (await postRow(tx, viewer, id)));
    });

async function lockOwnPost(tx, viewer, id) {
    const post = await lockPost(tx, viewer, id);
    if (!mayChangePost(viewer, post)) throw forbidden('You can only change your own posts.');
    return post;
}

const contentOf = ({ title, text, files }) =>
    JSON.stringify([title, text, files?.map(({ fileId }) => fileId)]);

/** The columns of an edit. An announcement keeps what it said before, for those who confirmed that. */
async function nextVersion(tx, { id: postId, isAnnouncement, version, title, text, files }) {
    if (isAnnouncement) {
        await tx.db
            .insertInto('postVersions')
            .values({ postId, version, title, text, files: json(files) })
            .execute();
    }
    return { version: version + 1, editedAt: tx.now() };
}

export const changePost = (ctx, viewer, id, { askAgain = true, ...fields }) =>
    ctx.transaction(async (tx) => {
        const before = await lockOwnPost(tx, viewer, id);
        const wasOut = isReleased(before);
        const columns = await planPost(tx, viewer, before, fields, wasOut);
        const isEdit = wasOut && contentOf(columns) !== contentOf(before);
        if (isEdit) Object.assign(columns, await nextVersion(tx, before));
        const asksAnew = columns.requiresAck && (!before.requiresAck || (isEdit && askAgain));
        if (asksAnew) columns.ackVersion = columns.version ?? before.version;
        if (columns.state === 'visible') Object.assign(columns, await goingOut(tx, columns));
        const post = await savePost(tx, before, columns);
        await followUp(tx, post, before);
        if (post.isAnnouncement && post.state === before.state) tellStaff(tx, post);
        return postView(tx, viewer, post);
    });

/** Takes a locked post out of the feed, along with the notices about it and its comments. */
export async function withdrawPost(tx, post, columns) {
    const comments = await tx.db.selectFrom('comments').select('id').where('postId', '=', post.id).execute();
    await withdrawNotices(tx, post.companyId, [post.id, ...comments.map(({ id }) => id)]);
    await stopReach(tx, post.id);
    return savePost(tx, post, columns);
}

export async function restorePost(tx, post) {
    if (post.isAnnouncement) await followReach(tx, post);
    return savePost(tx, post, { state: 'visible' });
}

export const deletePost = (ctx, viewer, id) =>
    ctx.transaction(async (tx) => {
        const post = await lockOwnPost(tx, viewer, id);
        const erased = { text: '', title: null, files: null, pinOrder: null, pinnedUntil: null };
        await withdrawPost(tx, post, { state: 'deleted', ...erased });
        await tx.db
            .updateTable('comments')
            .set({ state: 'deleted', text: '' })
            .where('postId', '=', id)
            .execute();
        await tx.db.deleteFrom('postVersions').where('postId', '=', id).execute();
        await postWords.remove(tx, post.seq);
        await deleteFilesOf(tx, 'post', id);
    });
