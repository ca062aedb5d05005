import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import fc from 'fast-check';
import { HOUR, SECOND, later } from '../../../rules/days.js';
import { FEED_EVENTS, heldPage } from '../../../rules/feedCache.js';
import { REACTION_KINDS } from '../../../rules/posts.js';
import { announce, twoDepartments } from '../../testing/posts.js';
import { suiteHub } from '../../testing/suite.js';

const hub = await suiteHub();

/** The feed after the pages that are `held`, up to `most` pages in all. */
async function fetchPages(person, filter, most, held = []) {
    const pages = [...held];
    while (pages.length < most && pages.at(-1)?.nextCursor !== null) {
        const cursor = pages.length > 0 ? `&cursor=${pages.at(-1).nextCursor}` : '';
        pages.push(heldPage(await person.get(`/posts?limit=3&filter=${filter}${cursor}`)));
    }
    return pages;
}

/** A client as the app is one: it subscribes, fetches, and from then on applies what it hears. */
async function openClient(person, filter) {
    let listener, pages;
    const refetch = async () => (pages = await fetchPages(person, filter, pages?.length ?? 1));
    const client = {
        async connect() {
            if (listener) return;
            listener = await hub.listen(person, 'feed');
            await refetch();
        },
        drop() {
            listener?.close();
            listener = null;
        },
        /** Messages may wait unread behind a fetch, so they are also applied to pages that are newer than they. */
        async catchUp() {
            if (!listener) return;
            await listener.events();
            for (const { type, data } of listener.heard.splice(0))
                if (type === 'resync' || FEED_EVENTS[type]?.(pages, data, { filter })) await refetch();
        },
        scroll: async () => (pages = await fetchPages(person, filter, pages.length + 1, pages)),
        /** What is held, and what paging on from there would add. */
        paged: () => fetchPages(person, filter, Infinity, pages),
    };
    await client.connect();
    return client;
}

// Links are signed afresh for every reply. Events carry none, nor what the viewer may do.
const UNSHARED = ['photoUrl', 'can', 'isAddressed'];
const COUNTS = ['countsStamp', 'reactionCount', 'reactionCounts', 'commentCount'];

const shown = (pages, without = []) =>
    JSON.parse(
        JSON.stringify([pages[0].pinned, pages.flatMap(({ items }) => items)], (key, value) =>
            [...UNSHARED, ...without].includes(key) ? undefined : value,
        ),
    );

function stepsIn({ admin, sam, lea, sales, legal }, clients) {
    const posts = [];
    const audiences = [null, [sales.id], [legal.id], [sales.id, legal.id]];
    const pick = (list, choice) => list[choice % list.length];
    const keep = (author) => (post) => posts.push({ url: `/posts/${post.id}`, id: post.id, author });
    const onPost = (work) => (one, two) => posts.length > 0 && work(pick(posts, one), two);
    const inAnHour = () => later(hub.ctx.now(), HOUR);
    const extras = () => [
        {},
        { pinned: true },
        { requiresAck: true },
        { draft: true },
        { publishAt: inAnHour() },
        { pinnedUntil: inAnHour() },
    ];
    const reader = (choice) => pick([sam, lea, admin], choice);
    const move = (person) => (choice) =>
        admin.patch(`/people/${person.id}`, { departmentId: pick([sales, legal], choice).id });
    return {
        post: (one) =>
            reader(one)
                .post('/posts', { text: 'Post' })
                .then(keep(reader(one))),
        announce: (one, two) =>
            announce(admin, 'News', { audienceDeptIds: pick(audiences, one), ...pick(extras(), two) }).then(
                keep(admin),
            ),
        edit: onPost(({ url, author }, two) =>
            author.patch(url, { text: `Edit ${two}`, askAgain: two % 2 === 0 }),
        ),
        readdress: onPost(({ url }, two) => admin.patch(url, { audienceDeptIds: pick(audiences, two) })),
        pin: onPost(({ url }, two) => admin.patch(url, { pinned: two % 3 > 0 })),
        raisePin: onPost(({ id }) => admin.put('/pins', { ids: [id] })),
        release: onPost(({ url }) => admin.patch(url, { draft: false })),
        remove: onPost(({ url, author }) => author.delete(url)),
        moderate: onPost(({ url }, two) => admin.post(`${url}/${pick(['hide', 'restore'], two)}`)),
        react: onPost(({ url }, two) =>
            reader(two).put(`${url}/reaction`, { kind: pick(REACTION_KINDS, two >> 2) }),
        ),
        unreact: onPost(({ url }, two) => reader(two).delete(`${url}/reaction`)),
        comment: onPost(({ url }, two) => reader(two).post(`${url}/comments`, { text: 'Hi' })),
        see: onPost(({ id }) => sam.post('/seen', { subjects: [{ id }] })),
        confirm: onPost(async ({ url }) =>
            sam.post(`${url}/acknowledge`, { version: (await sam.get(url)).version }),
        ),
        moveReader: move(sam),
        moveAuthor: move(lea),
        wait: () => hub.travel(HOUR),
        drop: (one) => pick(clients, one).drop(),
        connect: (one) => pick(clients, one).connect(),
        scroll: (one) => pick(clients, one).scroll(),
    };
}

const STEP_NAMES = [...Object.keys(stepsIn({ sales: {}, legal: {} })), 'announce', 'pin', 'react', 'connect'];
const choice = fc.noBias(fc.nat(999));
const stepOf = (...names) => fc.tuple(fc.noBias(fc.constantFrom(...names)), choice, choice, fc.boolean());

test("after any run of posts, edits, pins, moves and dropped connections, a client's cache equals a fresh fetch", async () => {
    const start = fc.array(stepOf('post', 'announce', 'announce'), { minLength: 6, maxLength: 8 });
    const rest = fc.array(stepOf(...STEP_NAMES), { minLength: 40, maxLength: 50 });
    const property = fc.asyncProperty(start, rest, async (first, then) => {
        const company = await twoDepartments(hub);
        const views = [
            [company.sam, 'all'],
            [company.sam, 'announcements'],
            [company.admin, 'all'],
        ];
        const clients = await Promise.all(views.map((view) => openClient(...view)));
        const steps = stepsIn(company, clients);

        const assertFresh = (without) => async (client, index) => {
            await client.connect();
            await client.catchUp();
            const fresh = await fetchPages(...views[index], Infinity);
            assert.deepEqual(shown(await client.paged(), without), shown(fresh, without));
        };
        for (const [turn, [name, one, two, isHeardNow]] of [...first, ...then].entries()) {
            // A step that the rules refuse, such as pinning a plain post, is part of the run.
            await Promise.resolve(steps[name](one, two)).catch((error) =>
                assert.ok(error.status < 500, error),
            );
            if (isHeardNow) await Promise.all(clients.map((client) => client.catchUp()));
            if (turn % 12 === 11) await Promise.all(clients.map(assertFresh(COUNTS)));
        }
        // The last counts are sent within a second.
        await pause(SECOND);
        await Promise.all(clients.map(assertFresh([])));
        clients.forEach((client) => client.drop());
    });
    await fc.assert(property, {
        seed: 20270106,
        numRuns: Number(process.env.HR_HUB_TEST_RUNS ?? 6),
        endOnFailure: true,
    });
});
