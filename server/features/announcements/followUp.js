import { isReleased } from '../../../rules/posts.js';
import { deleteSubject, pauseSubject, saveSubject } from '../../core/confirmations/index.js';
import { fileIdsOf } from '../feed/index.js';
import { auditChange } from './audit.js';
import { tellManagers } from './events.js';
import { setTimers } from './schedule.js';
import { onlyAddsLanguages } from './translations.js';

/**
 * An urgent notice is a must-read until its all-clear. An edit never asks a roll call again, since that would
 * refuse the answers that are on their way.
 */
function urgentTerms(post, before) {
    const isRaised = !before?.urgent || post.rollCall !== before.rollCall;
    return { requiresAck: !post.allClearAt, ...((isRaised || post.rollCall) && { askAgain: isRaised }) };
}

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
            isUrgent: Boolean(post.urgent) && !post.allClearAt,
            startsAt,
        },
        {
            requiresAck,
            ackDueDay,
            askAgain,
            actorId: viewer?.id,
            ...(post.urgent && urgentTerms(post, before)),
        },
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
