import { found } from '../../platform/errors.js';
import { attachmentsOf, mediaOf, postRow } from '../feed/index.js';

/** The earlier version that the viewer confirmed. No other is shown: HR may have taken something out of it. */
export async function readConfirmedVersion(ctx, viewer, postId) {
    const { acknowledgedVersion } = await postRow(ctx, viewer, postId);
    const earlier = await ctx.db
        .selectFrom('postVersions')
        .selectAll()
        .where('postId', '=', postId)
        .where('version', '=', acknowledgedVersion)
        .executeTakeFirst();
    found(earlier, 'version');
    return { ...earlier, media: mediaOf(ctx, null, earlier), attachments: attachmentsOf(earlier) };
}
