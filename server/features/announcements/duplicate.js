import { reusedSchema } from '../../../rules/posts.js';
import { copyFiles } from '../../core/files/index.js';
import { forbidden } from '../../platform/errors.js';
import { createPost, fileIdsOf, postRow, postView } from '../feed/index.js';
import { say } from './wording.js';

/** Makes a draft with an announcement's words, settings, audience and files, and none of its dates. */
export async function duplicate(ctx, viewer, sourceId, { id }) {
    const post = await postRow(ctx, viewer, sourceId);
    if (!post.isManaged) throw forbidden(say.notYours());
    return createPost(ctx, viewer, {
        ...reusedSchema.parse(postView(ctx, viewer, post)),
        id,
        isAnnouncement: true,
        draft: true,
        audience: post.audience,
        questions: (post.requiresAck && post.questions) || [],
        fileIds: await copyFiles(ctx, viewer, fileIdsOf(post)),
    });
}
