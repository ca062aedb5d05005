import { prepared } from '../../platform/database/prepared.js';
import { json } from '../../platform/database/rows.js';
import { conflict } from '../../platform/errors.js';
import { tellCounts, tellReaders } from './events.js';
import { runHooks } from './hooks.js';
import { findPostRow, postRow, withAudience } from './queries.js';
import { postWords, searchedText } from './search.js';
import { say } from './wording.js';

/** The columns of a new post, but for who wrote what and when. `sharedPostSchema` describes its four counters. */
export const BLANK_POST = {
    state: 'visible',
    revision: 1,
    version: 1,
    stamp: 1,
    countsStamp: 1,
    text: '',
    files: null,
    likeCount: 0,
    celebrateCount: 0,
    supportCount: 0,
    commentCount: 0,
    editedAt: null,
    isAnnouncement: false,
    title: null,
    format: null,
    translations: null,
    outdatedLanguages: null,
    language: null,
    endsAt: null,
    audienceId: null,
    commentsEnabled: true,
    pinOrder: null,
    pinnedUntil: null,
    publishAt: null,
    questions: null,
    mailing: null,
    privateReplies: null,
    urgent: null,
    rollCall: null,
    allClearAt: null,
};

const COLUMNS = ['id', 'seq', 'companyId', 'authorId', 'createdAt', ...Object.keys(BLANK_POST)];

const JSON_COLUMNS = ['files', 'questions', 'translations', 'outdatedLanguages'];

const stored = (columns) => ({
    ...columns,
    ...Object.fromEntries(JSON_COLUMNS.map((name) => [name, json(columns[name])])),
});

const insertRow = prepared(({ db }, $) =>
    db.insertInto('posts').values(Object.fromEntries(COLUMNS.map((column) => [column, $[column]]))),
);

async function updateRow(tx, before, columns) {
    await tx.db.updateTable('posts').set(stored(columns)).where('id', '=', before.id).execute();
    return withAudience(tx, { ...before, ...columns });
}

/** A post that the viewer may see. Every change to a post, its comments included, holds this lock. */
export async function lockPost(tx, viewer, id) {
    await tx.lock(`posts:${id}`);
    return postRow(tx, viewer, id);
}

/** The same, for what can be done only to a post that is in the feed. */
export async function lockLivePost(tx, viewer, id) {
    const post = await lockPost(tx, viewer, id);
    if (post.state !== 'visible') throw conflict(say.notInFeed());
    return post;
}

/** The same for a job, which sees what HR does. It gets nothing for a post that has been deleted. */
export async function lockForJob(tx, { companyId, id }) {
    await tx.lock(`posts:${id}`);
    return findPostRow(tx, { id: null, companyId, role: 'hr', departmentId: null, siteId: null }, id);
}

// Drafts are indexed too, for their managers' list. Going out gives one a new `seq`.
async function index(tx, post, before) {
    const isGone = post.state === 'deleted';
    if (!isGone && before?.revision === post.revision && before.seq === post.seq) return;
    if (before) await postWords.remove(tx, before.seq);
    if (!isGone) await postWords.add(tx, post.seq, searchedText(post));
}

async function followUp(tx, row, before, act) {
    const post = { ...row, ...(await runHooks(tx, 'saved', { ...act, post: row, before })) };
    await index(tx, post, before);
    await tellReaders(tx, post, before);
    return post;
}

/** Adds a post and tells its readers. `act` is the `{ viewer, fields }` that asked for it. */
export async function insertPost(tx, columns, act) {
    await insertRow(tx, stored(columns));
    return followUp(tx, await postRow(tx, act.viewer, columns.id), undefined, act);
}

/** Changes columns of a locked post and tells its readers. Returns the post as it now is. */
export const savePost = async (tx, before, changes, act) =>
    followUp(tx, await updateRow(tx, before, { ...changes, stamp: before.stamp + 1 }), before, act);

/** The same for its counts, which are no change to the post itself. */
export async function saveCounts(tx, before, counts) {
    const post = await updateRow(tx, before, { ...counts, countsStamp: before.countsStamp + 1 });
    await tellCounts(tx, post);
    return post;
}
