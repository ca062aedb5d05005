import { isStaff } from '../../../rules/roles.js';
import { excerpt } from '../../../rules/text.js';
import { createOnce } from '../../platform/database/createOnce.js';
import { json } from '../../platform/database/rows.js';
import { forbidden, invalid } from '../../platform/errors.js';
import { notify, withdrawNotices } from '../notifications/index.js';
import { audienceOf, checkDepartments } from '../people/index.js';
import { tellReaders } from './events.js';
import { readPost } from './queries.js';

async function checkAnnouncementFields(tx, viewer, isAnnouncement, { title, pinned, audienceDeptIds }) {
    const usesThem = Boolean(title || pinned || audienceDeptIds);
    if ((isAnnouncement || usesThem) && !isStaff(viewer))
        throw forbidden('Only HR can publish announcements.');
    if (usesThem && !isAnnouncement)
        throw invalid('Only an announcement can have a title, a pin or an audience.');
    await checkDepartments(tx, viewer, audienceDeptIds);
}

export const createPost = (ctx, viewer, { id, ...fields }) =>
    ctx.transaction(async (tx) => {
        const { companyId } = viewer;
        const owner = { authorId: viewer.id };
        const postId = await createOnce(tx, { table: 'posts', id, owner }, async (newId) => {
            await checkAnnouncementFields(tx, viewer, fields.isAnnouncement, fields);
            await tx.db
                .insertInto('posts')
                .values({
                    ...fields,
                    ...owner,
                    id: newId,
                    seq: await tx.nextSeq(),
                    companyId,
                    title: fields.title || null,
                    pinned: fields.pinned ?? false,
                    audienceDeptIds: json(fields.audienceDeptIds),
                    state: 'visible',
                    version: 1,
                    createdAt: tx.now(),
                })
                .execute();
            const post = await readPost(tx, viewer, newId);
            tellReaders(tx, post);
            if (!post.isAnnouncement) return;
            await notify(tx, {
                companyId,
                to: audienceOf(post.audienceDeptIds),
                exceptId: viewer.id,
                kind: 'announcement',
                subjectType: 'post',
                subjectId: newId,
                title: post.title ?? 'New announcement',
                body: excerpt(post.text),
            });
        });
        return readPost(tx, viewer, postId);
    });

/** Authors change their own posts; any of HR changes an announcement. */
async function postToChange(tx, viewer, id) {
    await tx.lock(`posts:${id}`);
    const post = await readPost(tx, viewer, id);
    if (post.isAnnouncement ? isStaff(viewer) : post.authorId === viewer.id) return post;
    throw forbidden('You can only change your own posts.');
}

export const changePost = (ctx, viewer, id, changes) =>
    ctx.transaction(async (tx) => {
        const before = await postToChange(tx, viewer, id);
        await checkAnnouncementFields(tx, viewer, before.isAnnouncement, changes);
        const after = { ...before, ...changes };
        const words = { text: after.text, title: after.title || null };
        const isEdited = words.text !== before.text || words.title !== before.title;
        await tx.db
            .updateTable('posts')
            .set({ ...words, pinned: after.pinned, audienceDeptIds: json(after.audienceDeptIds) })
            .$if(isEdited, (update) => update.set({ version: before.version + 1, editedAt: tx.now() }))
            .where('id', '=', id)
            .execute();
        const post = await readPost(tx, viewer, id);
        tellReaders(tx, post, before);
        return post;
    });

export const deletePost = (ctx, viewer, id) =>
    ctx.transaction(async (tx) => {
        const before = await postToChange(tx, viewer, id);
        await tx.db
            .updateTable('posts')
            .set({ state: 'deleted', text: '', title: null })
            .where('id', '=', id)
            .execute();
        await withdrawNotices(tx, viewer.companyId, [id]);
        tellReaders(tx, { ...before, state: 'deleted' }, before);
    });
