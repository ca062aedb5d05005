import { reusedSchema } from '../../../rules/posts.js';
import { mapTranslations } from '../../../rules/translations.js';
import { forbidden } from '../../platform/errors.js';
import { createPost, postRow, postView } from '../feed/index.js';
import { say } from './wording.js';

function reusedOf(ctx, viewer, post) {
    const { translations, ...view } = postView(ctx, viewer, post);
    return reusedSchema.parse({
        ...view,
        translations: mapTranslations(translations, (one) => ({ isOutdated: false, ...one })),
    });
}

/** Makes a draft with an announcement's words, settings, audience and files, and none of its dates. */
export async function duplicate(ctx, viewer, sourceId, { id }) {
    const post = await postRow(ctx, viewer, sourceId);
    if (!post.isManaged) throw forbidden(say.notYours());
    const { audience } = post;
    return createPost(ctx, viewer, {
        ...reusedOf(ctx, viewer, post),
        id,
        audience,
        questions: (post.requiresAck && post.questions) || [],
        isAnnouncement: true,
        draft: true,
    });
}
