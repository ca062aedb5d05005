import { isReleased } from '../../../rules/posts.js';
import { excerpt } from '../../../rules/text.js';
import { notify, reviseNotice, withdrawNotices } from '../../core/notices/index.js';
import { audienceOf } from '../../core/people/index.js';
import { trackReach } from '../../core/confirmations/index.js';
import { postWords } from './search.js';
import { attachmentsOf } from './views.js';

const searchedText = (post) =>
    [post.title, post.text, ...attachmentsOf(post).map(({ name }) => name)].join(' ');

// A timer that is no longer wanted finds nothing to do, so none is cancelled.
async function setTimers(tx, { id, companyId, state, publishAt, pinnedUntil }) {
    const set = (name, runAt) => tx.enqueue(name, { id, companyId }, { runAt, key: `${name}:${id}` });
    if (state === 'scheduled') await set('posts.release', publishAt);
    if (pinnedUntil) await set('posts.unpin', pinnedUntil);
}

const noticeOf = (post) => ({
    companyId: post.companyId,
    to: audienceOf(post.audienceDeptIds),
    exceptId: post.authorId,
    kind: 'announcement',
    subjectType: 'post',
    subjectId: post.id,
    title: `${post.requiresAck ? 'Must read: ' : ''}${post.title ?? 'New announcement'}`,
    body: excerpt(post.text),
});

export const followReach = (tx, post) =>
    trackReach(tx, { ...post, subjectType: 'post', title: post.title ?? excerpt(post.text, 60) });

async function tellAudience(tx, post, before) {
    await followReach(tx, post);
    const asksAnew =
        before && post.requiresAck && (!before.requiresAck || post.ackVersion > before.ackVersion);
    if (asksAnew) await withdrawNotices(tx, post.companyId, [post.id]);
    if (asksAnew || !before) await notify(tx, noticeOf(post));
    else if (JSON.stringify(noticeOf(post)) !== JSON.stringify(noticeOf(before)))
        await reviseNotice(tx, noticeOf(post));
}

/** What follows from writing a post: its words become searchable, its timers are set, its audience is told. */
export async function followUp(tx, post, before) {
    const wasOut = Boolean(before) && isReleased(before);
    if (isReleased(post) && !wasOut) await postWords.add(tx, post.seq, searchedText(post));
    if (wasOut && post.version > before.version) await postWords.replace(tx, post.seq, searchedText(post));
    if (!post.isAnnouncement) return;
    await setTimers(tx, post);
    if (post.state === 'visible') await tellAudience(tx, post, wasOut && before);
}
