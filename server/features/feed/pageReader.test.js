import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makePhoto } from '../../testing/media.js';
import { suiteHub } from '../../testing/suite.js';

const hub = await suiteHub();
const top = async (reader) => (await reader.get('/posts')).items[0];

test('a post that was read before shows each change to its author at once', async () => {
    const { admin, hire, department } = await hub.company();
    const [sales, legal] = [await department('Sales'), await department('Legal')];
    const author = await hire({ fullName: 'Ana', departmentId: sales.id });
    await author.post('/posts', { text: 'Hello' });
    const photo = await author.upload('photo', 'me.jpg', await makePhoto());
    const changes = [
        [() => admin.patch(`/people/${author.id}`, { fullName: 'Ana Sá' }), 'fullName', 'Ana Sá'],
        [() => admin.patch(`/people/${author.id}`, { departmentId: legal.id }), 'departmentName', 'Legal'],
        [() => admin.patch(`/departments/${legal.id}`, { name: 'Law' }), 'departmentName', 'Law'],
        [() => author.put('/me/photo', { fileId: photo.id }), 'photoFileId', photo.id],
        [() => admin.post(`/people/${author.id}/deactivate`), 'former', true],
        [() => admin.delete(`/departments/${legal.id}`), 'departmentName', null],
        [() => admin.post(`/people/${author.id}/reactivate`), 'former', false],
    ];
    for (const [change, field, expected] of changes) {
        assert.notEqual((await top(admin)).author[field], expected);
        await change();
        assert.equal((await top(admin)).author[field], expected);
    }
});

test('each reader gets their own links and marks, and no text passes for a link', async () => {
    const { admin, hire } = await hub.company();
    const reader = await hire();
    const { id: fileId } = await admin.upload('media', 'a.jpg', await makePhoto());
    const text = `\\u0000${fileId}`;
    const { id } = await admin.post('/posts', {
        isAnnouncement: true,
        title: text,
        text: `"${text}"`,
        fileIds: [fileId],
    });
    await reader.put(`/posts/${id}/reaction`, { kind: 'like' });
    const [theirs, ours] = [await top(reader), await top(admin)];
    assert.deepEqual(
        [theirs.myReaction, ours.myReaction, ours.title, ours.text],
        ['like', null, text, `"${text}"`],
    );
    const unlinked = (post) => ({
        ...post,
        media: post.media.length,
        audienceGroupIds: null,
        audienceEmployeeIds: null,
        rightChoices: null,
        language: null,
    });
    assert.deepEqual(unlinked(theirs), unlinked(await reader.get(`/posts/${id}`)));

    await hub.anonymous.post('/auth/logout', { refreshToken: reader.refreshToken });
    const statusOf = async ({ media: [{ thumbUrl }] }) => (await fetch(thumbUrl, { method: 'HEAD' })).status;
    assert.deepEqual([await statusOf(theirs), await statusOf(ours)], [401, 200]);
});

test('a reaction or a comment changes the counts, and leaves what is remembered of the post', async () => {
    const { admin } = await hub.company();
    const { id } = await admin.post('/posts', { text: 'As remembered' });
    await top(admin);
    await hub.ctx.transaction(({ db }) =>
        db.updateTable('posts').set({ text: 'Read anew' }).where('id', '=', id).execute(),
    );
    await admin.put(`/posts/${id}/reaction`, { kind: 'like' });
    await admin.post(`/posts/${id}/comments`, { text: 'Hi' });
    const { text, reactionCount, commentCount } = await top(admin);
    assert.deepEqual([text, reactionCount, commentCount], ['As remembered', 1, 1]);
});
