import { prepared } from '../../platform/database/prepared.js';
import { json } from '../../platform/database/rows.js';
import { conflict } from '../../platform/errors.js';
import { tellReaders } from './events.js';
import { postRow } from './queries.js';

/** The columns of a new post, but for who wrote what and when. */
export const BLANK_POST = {
    state: 'visible',
    revision: 1,
    version: 1,
    files: null,
    likeCount: 0,
    celebrateCount: 0,
    supportCount: 0,
    commentCount: 0,
    editedAt: null,
    isAnnouncement: false,
    title: null,
    audienceDeptIds: null,
    commentsEnabled: true,
    pinOrder: null,
    pinnedUntil: null,
    requiresAck: false,
    ackVersion: 1,
    ackDueDay: null,
    publishAt: null,
};

const COLUMNS = ['id', 'seq', 'companyId', 'authorId', 'text', 'createdAt', ...Object.keys(BLANK_POST)];

const stored = (columns) => ({
    ...columns,
    files: json(columns.files),
    audienceDeptIds: json(columns.audienceDeptIds),
});

const insertRow = prepared(({ db }, $) =>
    db.insertInto('posts').values(Object.fromEntries(COLUMNS.map((column) => [column, $[column]]))),
);

export const insertPost = (tx, post) => insertRow(tx, stored(post));

/** A post that the viewer may see. Every change to a post, its comments included, holds this lock. */
export async function lockPost(tx, viewer, id) {
    await tx.lock(`posts:${id}`);
    return postRow(tx, viewer, id);
}

/** The same, for what can be done only to a post that is in the feed. */
export async function lockLivePost(tx, viewer, id) {
    const post = await lockPost(tx, viewer, id);
    if (post.state !== 'visible') throw conflict('This post is not in the feed.');
    return post;
}

/** Changes columns of a locked post and tells its readers. Returns the post as it now is. */
export async function savePost(tx, before, changes) {
    const columns = { ...changes, revision: before.revision + 1 };
    await tx.db.updateTable('posts').set(stored(columns)).where('id', '=', before.id).execute();
    const post = { ...before, ...columns };
    tellReaders(tx, post, before);
    return post;
}
