import { MEDIA_MAX } from '../../../rules/media.js';
import { MOST_POST_ATTACHMENTS } from '../../../rules/posts.js';
import { invalid } from '../../platform/errors.js';
import { claimFiles } from '../../core/files/index.js';
import { isPdf } from './views.js';
import { say } from './wording.js';

export const fileIdsOf = ({ files }) => files?.map(({ fileId }) => fileId) ?? [];

function entryOf({ id: fileId, purpose, name, mime, variants, facts }) {
    if (purpose === 'media') {
        const { kind, width, height, durationSec = null } = facts;
        return { fileId, kind, width, height, durationSec };
    }
    if (mime !== 'application/pdf') throw invalid(say.attachmentNotPdf());
    return { fileId, kind: 'pdf', name, size: variants.full.size };
}

/** The `files` of a post that is to have these ids: it keeps those of its own, and claims new uploads. */
export async function attachFiles(tx, viewer, post, fileIds) {
    const had = post.files ?? [];
    const newIds = fileIds.filter((id) => !had.some(({ fileId }) => fileId === id));
    const claimed = await claimFiles(tx, viewer, newIds, {
        purposes: post.isAnnouncement ? ['media', 'document', 'attachment'] : ['media'],
        subjectType: 'post',
        subjectId: post.id,
    });
    const known = [...had, ...claimed.map(entryOf)];
    const files = fileIds.map((id) => known.find(({ fileId }) => fileId === id));
    const pdfs = files.filter(isPdf);
    const media = files.filter((file) => !isPdf(file));
    if (pdfs.length > MOST_POST_ATTACHMENTS || media.length > MEDIA_MAX)
        throw invalid(say.tooManyFiles({ media: MEDIA_MAX, pdfs: MOST_POST_ATTACHMENTS }));
    return files.length > 0 ? [...media, ...pdfs] : null;
}
