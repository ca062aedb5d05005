import assert from 'node:assert/strict';
import { test } from 'node:test';
import { announce, noticesOf, texts, twoDepartments } from '../../testing/posts.js';
import { suiteHub } from '../../testing/suite.js';
import { holdings } from './holdings.js';

const hub = await suiteHub();

test('a private thread is for its owner and the managers, in lists, counts, events, notices and reports', async () => {
    const { admin, hire, grant, sales, sam, lea } = await twoDepartments(hub);
    const salesLead = await hire();
    await grant(salesLead, { permission: 'announce', deptIds: [sales.id] });
    const { id } = await announce(admin, 'New shifts', { privateReplies: true });
    const url = `/posts/${id}/comments`;
    const read = async (person, query = '') => texts((await person.get(url + query)).items);
    await hub.settle();
    const listeners = await Promise.all(
        [sam, admin, lea, salesLead].map((one) => hub.listen(one, 'feed', `post:${id}`)),
    );

    const asked = await sam.post(url, { text: 'I cannot work nights' });
    const answered = await admin.post(url, { text: 'We will talk', employeeId: sam.id });
    await hub.settle();
    const heard = await Promise.all(listeners.map((one) => one.events()));
    assert.deepEqual(
        heard.map((events) => events.filter(({ type }) => type === 'comment.created').length),
        [2, 2, 0, 0],
    );
    assert.deepEqual(heard.slice(2), [[], []]);
    assert.equal((await lea.get(`/posts/${id}`)).commentCount, 0);
    assert.deepEqual(
        [(await noticesOf(sam))[0].body, (await noticesOf(admin))[0].body],
        texts([answered, asked]),
    );
    assert.deepEqual([asked.employeeName, answered.can.report], ['Sam Reis', false]);

    for (const outsider of [lea, salesLead]) {
        assert.deepEqual(await read(outsider), []);
        await assert.rejects(outsider.post(url, { text: 'Me too', employeeId: sam.id }), { status: 404 });
        await assert.rejects(outsider.post('/reports', { commentId: asked.id, reason: 'No' }), {
            status: 404,
        });
    }
    await assert.rejects(sam.post('/reports', { commentId: answered.id, reason: 'No' }), { status: 409 });

    // Opening the replies shows nothing that was private, nor what is still sent as private.
    await admin.patch(`/posts/${id}`, { privateReplies: false });
    await lea.post(url, { text: 'Nor I', employeeId: lea.id });
    await lea.post(url, { text: 'Thanks' });
    assert.deepEqual(await read(salesLead), ['Thanks']);
    assert.deepEqual(await read(admin, `?employeeId=${sam.id}`), texts([asked, answered]));
    const plain = await sam.post('/posts', { text: 'Hello' });
    await assert.rejects(lea.post(`/posts/${plain.id}/comments`, { text: 'Hi', employeeId: lea.id }), {
        status: 400,
    });

    const person = { id: sam.id, companyId: plain.companyId };
    const exportedTo = ({ id: viewerId }) =>
        holdings.privateReplies.rowsOf(hub.ctx, person, { id: viewerId, role: 'employee' }).execute();
    assert.deepEqual([(await exportedTo(sam)).length, await exportedTo(lea)], [2, []]);
    await hub.ctx.transaction((tx) => holdings.privateReplies.erase(tx, { person }));
    assert.deepEqual(await read(admin), ['Nor I', 'Thanks']);
});
