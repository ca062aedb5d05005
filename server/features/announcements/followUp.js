import { isReleased } from '../../../rules/posts.js';
import { deleteSubject, pauseSubject, saveSubject } from '../../core/confirmations/index.js';
import { fileIdsOf } from '../feed/index.js';
import { auditChange } from './audit.js';
import { tellManagers } from './events.js';
import { setTimers } from './schedule.js';
import { onlyAddsLanguages } from './translations.js';

/** Hands the announcement to the confirmations, which keep its terms and versions and notify its audience. */
function track(tx, { post, before, viewer, fields = {} }) {
    const {
        requiresAck,
        ackDueDay,
        askAgain = before && onlyAddsLanguages(post, before) ? false : undefined,
    } = fields;
    const { id, companyId, authorId, audienceId, version, title, text } = post;
    const subject = { subjectType: 'post', id, companyId, authorId, audienceId, version, title, text };
    const startsAt = post.state === 'scheduled' ? post.publishAt : undefined;
    return saveSubject(
        tx,
        {
            ...subject,
            format: post.format,
            translations: post.translations,
            fileIds: fileIdsOf(post),
            isOut: isReleased(post),
            isPaused: post.state === 'hidden',
            isMailed: Boolean(post.mailing),
            startsAt,
        },
        { requiresAck, ackDueDay, askAgain, actorId: viewer?.id },
    );
}

/** The feed's `saved` hook. Returns the announcement's terms where they may have changed. */
export async function followAnnouncement(tx, change) {
    const { post, before, fields } = change;
    if (!post.isAnnouncement) return undefined;
    const hasComeOut = post.state === 'visible' && before?.state !== 'visible';
    const terms = fields || hasComeOut ? await track(tx, change) : undefined;
    if (post.state === 'hidden' && before.state !== 'hidden') await pauseSubject(tx, post.id);
    if (post.state === 'deleted') await deleteSubject(tx, post.id);
    if (fields) await setTimers(tx, post);
    await auditChange(tx, change);
    await tellManagers(tx, post, before);
    return terms;
}
