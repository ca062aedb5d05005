import { isReleased } from '../../../rules/posts.js';
import { lookUp } from '../../../rules/wording.js';
import { audit } from '../../core/audit/index.js';
import { say } from './wording.js';

/** What a change did, if the log keeps it. Work on a draft is no one's business yet, and moderation logs its own. */
function deedOf({ post, before, fields }) {
    const was = before?.state ?? 'draft';
    if (post.state === 'deleted') return was === 'draft' ? null : 'deleted';
    if (post.state === 'draft') return was === 'scheduled' ? 'unscheduled' : null;
    if (post.state === 'scheduled' && was === 'draft') return 'scheduled';
    if (isReleased(post) && !isReleased({ state: was })) return 'published';
    if (post.allClearAt && !before.allClearAt) return 'cleared';
    return fields ? 'edited' : null;
}

export async function auditChange(tx, change) {
    const { post, before, viewer = { companyId: post.companyId } } = change;
    const deed = deedOf(change);
    if (!deed) return;
    const params = { name: lookUp('post', post.id), author: lookUp('person', post.authorId) };
    const isReaddressed = deed === 'edited' && post.audienceId !== before.audienceId;
    const summary = say[isReaddressed ? 'readdressed' : deed](params);
    await audit(tx, viewer, { action: `announcement.${deed}`, subjectId: post.id, summary });
}
