import { plainText } from '../../../rules/markdown.js';
import { wrongRole } from '../../core/sessions/index.js';
import { changesBetween } from '../../../rules/edits.js';
import { isReleased, lacksText } from '../../../rules/posts.js';
import { lookUp } from '../../../rules/wording.js';
import { audit } from '../../core/audit/index.js';
import { discardFiles } from '../../core/confirmations/index.js';
import { deleteFilesOf } from '../../core/files/index.js';
import { withdrawNotices } from '../../core/notices/index.js';
import { createOnce } from '../../platform/database/createOnce.js';
import { checkRevision } from '../../platform/database/revisions.js';
import { forbidden, invalid } from '../../platform/errors.js';
import { abilitiesOf } from './access.js';
import { attachFiles, fileIdsOf } from './files.js';
import { runHooks } from './hooks.js';
import { readPost } from './queries.js';
import { BLANK_POST, insertPost, lockPost, savePost } from './store.js';
import { postView } from './views.js';
import { say } from './wording.js';

/** Checks what a caller asks of a post, and returns the columns that follow. A field that is absent keeps its value. */
async function planPost(tx, { viewer, post, before, fields }) {
    const planned = await runHooks(tx, 'plan', { viewer, post, before, fields });
    const { text = post.text, title = post.title, fileIds } = fields;
    if (lacksText({ text: plainText({ text, format: planned.format }), draft: planned.state === 'draft' }))
        throw invalid(say.textRequired());
    const files = fileIds ? await attachFiles(tx, viewer, post, fileIds) : post.files;
    return { ...planned, text, title, files };
}

export const createPost = (ctx, viewer, { id, ...fields }) =>
    ctx.transaction(async (tx) => {
        if (viewer.tokenId && !fields.isAnnouncement) throw wrongRole(viewer);
        let created;
        await createOnce(tx, { table: 'posts', id, owner: { authorId: viewer.id } }, async (newId) => {
            const post = {
                ...BLANK_POST,
                id: newId,
                companyId: viewer.companyId,
                authorId: viewer.id,
                isAnnouncement: fields.isAnnouncement ?? false,
                createdAt: tx.now(),
            };
            const planned = await planPost(tx, { viewer, post, fields });
            created = await insertPost(
                tx,
                { ...post, ...planned, seq: await tx.nextSeq() },
                { viewer, fields },
            );
        });
        return created ? postView(tx, viewer, created) : readPost(tx, viewer, id);
    });

async function lockPostTo(ability, tx, viewer, id) {
    const post = await lockPost(tx, viewer, id);
    if (!abilitiesOf(viewer, post)[ability]) throw forbidden(say.notYourPost());
    return post;
}

const VERSIONED = ['title', 'text', 'format', 'translations', 'files', 'questions', 'urgent', 'rollCall'];

export const changePost = (ctx, viewer, id, { revision, ...fields }) =>
    ctx.transaction(async (tx) => {
        const before = await lockPostTo('edit', tx, viewer, id);
        checkRevision(before, revision);
        const columns = await planPost(tx, { viewer, post: before, before, fields });
        const { requiresAck = before.requiresAck, ackDueDay = before.ackDueDay } = fields;
        const changed = changesBetween(before, {
            ...columns,
            ...(before.isAnnouncement && { requiresAck, ackDueDay }),
        });
        if (Object.keys(changed).length === 0) return postView(tx, viewer, before);

        const isReworded = isReleased(before) && VERSIONED.some((name) => name in changed);
        const version = isReworded && { version: before.version + 1, editedAt: tx.now() };
        const edit = { ...columns, ...version, revision: before.revision + 1 };
        const kept = fileIdsOf(await savePost(tx, before, edit, { viewer, fields }));
        const dropped = fileIdsOf(before).filter((fileId) => !kept.includes(fileId));
        if (dropped.length > 0) await discardFiles(tx, id, dropped);
        return readPost(tx, viewer, id);
    });

async function eraseComments(tx, { id, companyId }) {
    const comments = await tx.db
        .updateTable('comments')
        .set({ state: 'deleted', text: '' })
        .where('postId', '=', id)
        .returning('id')
        .execute();
    await withdrawNotices(
        tx,
        companyId,
        comments.map((comment) => comment.id),
    );
}

const ERASED = {
    state: 'deleted',
    text: '',
    title: null,
    translations: null,
    files: null,
    questions: null,
    pinOrder: null,
    pinnedUntil: null,
};

export const deletePost = (ctx, viewer, id) =>
    ctx.transaction(async (tx) => {
        const post = await lockPostTo('delete', tx, viewer, id);
        await savePost(tx, post, ERASED, { viewer });
        await eraseComments(tx, post);
        await deleteFilesOf(tx, 'post', id);
        await runHooks(tx, 'erased', { postId: id });
        if (abilitiesOf(viewer, post).edit) return;
        const summary = say.deletedHiddenPost({ name: lookUp('person', post.authorId) });
        await audit(tx, viewer, { action: 'post.deleted', subjectId: id, summary });
    });
