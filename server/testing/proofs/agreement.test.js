import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { belongsTo, holdsOverAll, openOrganisation } from '../organisation.js';
import { suiteHub } from '../suite.js';

const PEOPLE = 4;
const POSTS = 3;

const hub = await suiteHub();
const { company, people, places, grants, audiences } = await openOrganisation(hub, PEOPLE);
const { admin } = company;
const listeners = await Promise.all(people.map((person) => hub.listen(person, 'feed')));

// What the manual says should be so.
const cast = people.map(({ id }) => ({ id, departmentId: null, siteId: null, groupIds: [], grants: [] }));
const posts = [];
let edits = 0;

const isMember = (person, post) => belongsTo(post.audience, person);
const manages = (person, post) => holdsOverAll(person, 'announce', post.audience, cast);
const sees = (person, post) => isMember(person, post) || manages(person, post);
const idsOf = (things) => things.map(({ id }) => id).sort();

const fieldsOf = ({ deptIds, siteIds, groupIds, employeeIds }) => ({
    audienceDeptIds: deptIds,
    audienceSiteIds: siteIds,
    audienceGroupIds: groupIds,
    audienceEmployeeIds: employeeIds,
});

/** Each makes one change, and returns the post that it should have sent live, if any. */
const CHANGES = {
    async move(who, place) {
        await admin.patch(`/people/${cast[who].id}`, place);
        Object.assign(cast[who], place);
    },
    async grant(who, granted) {
        await company.grant(cast[who], ...granted);
        cast[who].grants = granted;
    },
    async publish(audience) {
        if (posts.length === POSTS) await admin.delete(`/posts/${posts.shift().id}`);
        const fields = { isAnnouncement: true, title: 'News', text: 'Words', requiresAck: true };
        const { id } = await admin.post('/posts', { ...fields, ...fieldsOf(audience) });
        posts.push({ id, audience });
        return posts.at(-1);
    },
    async readdress(which, audience) {
        const post = posts[which % posts.length];
        await admin.patch(`/posts/${post.id}`, { ...fieldsOf(audience), text: `Words ${++edits}` });
        return Object.assign(post, { audience });
    },
};

async function assertEvents(at, sent) {
    const events = await listeners[at].events();
    listeners[at].heard.length = 0;
    const shown = events.filter(({ type }) => ['post.created', 'post.updated'].includes(type));
    assert.deepEqual(
        [...new Set(shown.map(({ data }) => data.id))],
        sent && sees(cast[at], sent) ? [sent.id] : [],
    );
    for (const { data } of events.filter(({ type }) => type === 'notification.created'))
        assert.ok(posts.some((post) => post.id === data.subjectId && isMember(cast[at], post)));
    const others = cast.filter((other) => other !== cast[at]);
    assert.ok(!others.some(({ id }) => JSON.stringify(shown).includes(id)), 'An event names another reader.');
}

async function assertReader(client, person) {
    const addressed = idsOf(posts.filter((post) => isMember(person, post)));
    const visible = idsOf(posts.filter((post) => sees(person, post)));
    assert.deepEqual(idsOf((await client.get('/posts')).items), visible);
    assert.deepEqual(idsOf((await client.get('/posts?q=words')).items), visible);
    assert.deepEqual(
        (await client.get('/attention')).items.map(({ subjectId }) => subjectId).sort(),
        addressed,
    );
    const noticed = (await client.get('/notifications?limit=100')).items.map(({ subjectId }) => subjectId);
    assert.ok(
        addressed.every((id) => noticed.includes(id)),
        'A member has no notice.',
    );
    assert.ok(
        noticed.every((id) => visible.includes(id)),
        'A notice shows what its reader may not see.',
    );
    for (const post of posts) {
        const { status, body } = await client.send('GET', `/posts/${post.id}/reach`);
        assert.equal(status === 200, manages(person, post));
        if (status === 200) assert.equal(body.audience, cast.filter((one) => isMember(one, post)).length);
    }
}

const who = fc.nat(PEOPLE - 1);
const changes = fc.oneof(
    fc.tuple(fc.constant('move'), who, places),
    fc.tuple(fc.constant('grant'), who, grants('announce', 'announce', 'documents')),
    fc.tuple(fc.constant('publish'), audiences),
    fc.tuple(fc.constant('readdress'), fc.nat(POSTS), audiences),
);

test('as people move and audiences and rights change, the feed, events, notices and reach agree with the rule', async () => {
    const [first] = fc.sample(audiences, { seed: 1, numRuns: 1 });
    for (const [name, ...details] of [['publish', first], ...fc.sample(changes, { seed: 14, numRuns: 70 })]) {
        const sent = await CHANGES[name](...details);
        await hub.settle();
        for (const [at, person] of cast.entries()) {
            await assertEvents(at, sent);
            await assertReader(people[at], person);
        }
        for (const post of posts) {
            const { items } = await admin.get(`/posts/${post.id}/reach/people`);
            assert.deepEqual(idsOf(items), idsOf(cast.filter((person) => isMember(person, post))));
        }
    }
});
