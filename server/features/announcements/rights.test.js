import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, later } from '../../../rules/days.js';
import { announce, noticesOf, texts, uploadPdf } from '../../testing/posts.js';
import { suiteHub } from '../../testing/suite.js';

const hub = await suiteHub();
const feedOf = async (person) => texts((await person.get('/posts')).items);
const shelfOf = async (person, state) => texts((await person.get(`/announcements?state=${state}`)).items);
const allowed = ({ can }) => Object.keys(can).filter((name) => can[name]);

/** Nia works nights and Dan days at North, Sol nights at South, and Pat of South may announce to North. */
async function twoPlants() {
    const company = await hub.company();
    const [north, south] = await Promise.all(['North', 'South'].map(company.site));
    const nights = await company.group('Nights');
    const [nia, dan, sol, pat] = await Promise.all(
        [[north, nights], [north], [south, nights], [south]].map(([site, group]) =>
            company.hire({ siteId: site.id, groupIds: group ? [group.id] : [] }),
        ),
    );
    await company.grant(pat, { permission: 'announce', siteIds: [north.id] });
    return { ...company, north, south, nights, nia, dan, sol, pat, toNorth: { audienceSiteIds: [north.id] } };
}

test('an announcement goes to a shift at a plant and to names, which its readers are never told', async () => {
    const { admin, nights, nia, dan, sol, toNorth } = await twoPlants();
    const listeners = await Promise.all([nia, dan].map((person) => hub.listen(person, 'feed')));
    const audience = { ...toNorth, audienceGroupIds: [nights.id], audienceEmployeeIds: [sol.id] };
    const post = await announce(admin, 'Gate 2', audience);
    await hub.settle();
    assert.deepEqual(await Promise.all([nia, dan, sol].map(feedOf)), [['Gate 2'], [], ['Gate 2']]);
    assert.deepEqual(
        [post.audienceEmployeeIds, post.audienceNameCount, post.isAddressed],
        [[sol.id], 1, false],
    );

    const told = [
        await nia.get('/posts'),
        await nia.get('/posts?q=gate'),
        await nia.get(`/posts/${post.id}`),
    ];
    const heard = await listeners[0].events();
    assert.deepEqual([told[1].items.length, heard[0].type], [1, 'post.created']);
    assert.ok(!JSON.stringify([told, heard]).includes(sol.id));
    assert.deepEqual([await listeners[1].events(), await noticesOf(dan)], [[], []]);
});

test('a change of one list leaves the others, and reaches everyone only when it says so', async () => {
    const { admin, nights, dan, sol, toNorth } = await twoPlants();
    const url = `/posts/${(await announce(admin, 'Few', { ...toNorth, audienceEmployeeIds: [sol.id] })).id}`;
    const kept = await admin.patch(url, { audienceDeptIds: null, audienceGroupIds: [nights.id] });
    assert.deepEqual([kept.audienceSiteIds, kept.audienceEmployeeIds], [toNorth.audienceSiteIds, [sol.id]]);
    await admin.patch(url, { audienceSiteIds: null, audienceGroupIds: null });
    for (const audienceEmployeeIds of [null, []])
        await assert.rejects(admin.patch(url, { audienceEmployeeIds }), { status: 400 });
    assert.deepEqual(await feedOf(dan), []);
    await admin.patch(url, { audienceEmployeeIds: null, audienceDeptIds: null });
    assert.deepEqual(await feedOf(dan), ['Few']);
});

test("a plant's announcer reaches no one beyond it, and manages only what stays within it", async () => {
    const { admin, north, south, nights, nia, sol, pat, toNorth } = await twoPlants();
    const own = await announce(pat, 'Own', { ...toNorth, pinned: true, fileIds: [await uploadPdf(pat)] });
    const beyond = [
        { audienceSiteIds: null, audienceDeptIds: null },
        { audienceSiteIds: [north.id, south.id] },
        { audienceSiteIds: null, audienceGroupIds: [nights.id] },
        { ...toNorth, audienceEmployeeIds: [sol.id] },
    ];
    for (const audience of beyond) {
        await assert.rejects(announce(pat, 'Wide', { ...audience, draft: true }), { status: 403 });
        await assert.rejects(pat.patch(`/posts/${own.id}`, audience), { status: 403 });
    }
    const forAll = await announce(admin, 'All', { pinned: true });
    await announce(admin, 'North', toNorth);
    const unseen = await announce(admin, 'Nights', { audienceGroupIds: [nights.id] });
    assert.deepEqual(await shelfOf(pat, 'published'), ['North', 'Own']);
    await assert.rejects(pat.get(`/posts/${unseen.id}`), { status: 404 });
    await assert.rejects(pat.patch(`/posts/${forAll.id}`, toNorth), { status: 403 });
    await assert.rejects(pat.delete(`/posts/${forAll.id}`), { status: 403 });
    await assert.rejects(pat.put('/pins', { ids: [own.id, forAll.id] }), { status: 403 });
    await assert.rejects(pat.post(`/posts/${own.id}/hide`), { status: 403 });

    const pinsOf = async (person) => (await person.get('/posts')).pinned.map(allowed);
    const manage = ['edit', 'delete', 'manage'];
    assert.deepEqual(await pinsOf(nia), [['report'], ['report']]);
    assert.deepEqual(await pinsOf(pat), [['report'], manage]);
    assert.deepEqual(await pinsOf(admin), [manage, [...manage, 'report', 'hide']]);
});

test("they do not see HR's drafts, and a right that is taken away ends at once", async () => {
    const { admin, grant, nia, pat, toNorth } = await twoPlants();
    const listener = await hub.listen(pat, 'feed');
    for (const waiting of [{ draft: true }, { publishAt: later(hub.ctx.now(), HOUR) }]) {
        const { id } = await announce(admin, 'Closure', { ...toNorth, ...waiting });
        await assert.rejects(pat.get(`/posts/${id}`), { status: 404 });
    }
    assert.deepEqual(await listener.events(), []);
    const draft = await announce(pat, 'Mine', { ...toNorth, draft: true });
    assert.deepEqual((await listener.next('announcement.changed')).data, { id: draft.id });
    assert.deepEqual([await shelfOf(pat, 'draft'), await shelfOf(pat, 'scheduled')], [['Mine'], []]);
    assert.deepEqual(await shelfOf(admin, 'draft'), ['Mine', 'Closure']);

    const out = await announce(pat, 'Out', toNorth);
    await grant(pat);
    await listener.next('resync');
    listener.heard.length = 0;
    for (const { id } of [draft, out]) {
        await admin.patch(`/posts/${id}`, { text: 'Reworded' });
        await assert.rejects(pat.get(`/posts/${id}`), { status: 404 });
    }
    await assert.rejects(announce(pat, 'More', toNorth), { status: 403 });
    assert.doesNotMatch(JSON.stringify(await listener.events()), new RegExp(`${draft.id}|${out.id}`));
    assert.deepEqual(await feedOf(nia), ['Reworded']);
});
