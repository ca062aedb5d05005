import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MINUTE } from '../../../rules/days.js';
import { endSessions, isAdmitted } from '../../core/sessions/index.js';
import { openSocket } from '../listener.js';
import { suiteHub } from '../suite.js';
import { casesOf, changesCredentials, issuerOf, nameOf, prepareCall } from './calls.js';
import { limitedCallersOf } from './limitedCallers.js';
import { CHANNELS, ROUTES } from './table.js';
import { CALLERS, openWorld } from './world.js';

const SHUT_OUT = { signedOut: 401, deactivated: 403 };

const hub = await suiteHub();
const world = await openWorld(hub);
const { routes, channels } = hub.ctx.registry;
const counts = { routes: routes.length, cells: 0 };

// Lists and events have something to leak from the start.
for (const place of [world.own, world.apart, world.abroad])
    for (const make of Object.values(place.make)) await make();

const limited = await limitedCallersOf(world);

/** Subscribes as a caller. `outcome` is `subscribed`, `error`, or the status with which the socket closed. */
async function subscribe(caller, channel) {
    const listener = await openSocket(hub.url);
    listener.send({ type: 'auth', token: world.callers[caller].token() ?? 'none' });
    listener.send({ type: 'subscribe', channel });
    const answered = new Promise((resolve) =>
        listener.socket.on('message', () => {
            const { type } = listener.heard.at(-1);
            if (['subscribed', 'error'].includes(type)) resolve(type);
        }),
    );
    return {
        listener,
        outcome: await Promise.race([answered, listener.closed.then(({ code }) => code - 4000)]),
    };
}

const eavesdroppers = [];

test('the table covers every route and channel, and nothing else', () => {
    const needed = routes.map((route) => issuerOf(route) ?? nameOf(route));
    const listed = Object.keys(ROUTES).map((title) => title.split(',')[0]);
    assert.deepEqual(new Set(listed), new Set(needed));
    assert.deepEqual(Object.keys(CHANNELS).sort(), Object.keys(channels).sort());
});

for (const [pattern, [allowed, kind]] of Object.entries(CHANNELS)) {
    test(`the channel ${pattern}`, async () => {
        const channel = kind ? pattern.replace(/id$/, (await world.own.make[kind]()).id) : pattern;
        for (const caller of CALLERS) {
            const { listener, outcome } = await subscribe(caller, channel);
            const refusal = { ...SHUT_OUT, kiosk: 403 }[caller] ?? 'error';
            assert.equal(outcome, allowed.includes(caller) ? 'subscribed' : refusal, caller);
            eavesdroppers.push({ caller, channel, listener });
            counts.cells++;
        }
    });
}

async function assertRefused(route, caller, call, { status, text }) {
    const isPublic = route.access === 'public';
    const told = `${caller} got ${status} ${text}`;
    if (!isPublic && SHUT_OUT[caller]) return assert.equal(status, SHUT_OUT[caller], told);
    if (!isPublic && !isAdmitted({ role: 'kiosk', ...world.callers[caller] }, route.access))
        return assert.equal(status, 403, told);
    assert.ok(status >= 400 && status < 500, told);
    if (!route.url.includes(':id') || call.it.seenBy.includes(caller)) return undefined;
    const absent = await call.send({ id: randomUUID() });
    return assert.deepEqual(
        [status, text],
        [404, absent.text],
        `${told}, unlike for an id that does not exist`,
    );
}

// A new password or second factor ends the sockets that listen for leaks, so it comes last.
const endsSockets = (route) => Number(changesCredentials(route) || route.url === '/kiosks');
const cases = routes.toSorted((one, other) => endsSockets(one) - endsSockets(other)).flatMap(casesOf);

for (const each of cases) {
    test(each.title, async () => {
        const { route, allowed } = each;
        let it;
        // Those who must fail go first, on the thing that the first to succeed then finds untouched.
        for (const caller of [...CALLERS.filter((name) => !allowed.includes(name)), ...allowed]) {
            const call = await prepareCall(world, each, caller, it);
            const reply = await call.send();
            const mayCall = allowed.includes(caller);
            if (mayCall) assert.ok(reply.status < 300, `${caller} got ${reply.status} ${reply.text}`);
            else await assertRefused(route, caller, call, reply);
            // On a public route the caller is whoever the credentials in the body say.
            if (route.access !== 'public')
                assert.deepEqual(
                    world.leaksIn(reply.text, caller, reply.sent),
                    [],
                    `${caller} got ${reply.text}`,
                );
            it = mayCall && route.method !== 'GET' ? undefined : call.it;
            counts.cells++;
        }
    });
}

for (const [caller, { client, code, isOpen }] of Object.entries(limited)) {
    test(`the ${caller} reaches only the routes that are open to them, and nothing of others' there`, async () => {
        const guarded = routes.filter(({ access }) => access !== 'public');
        for (const route of guarded.filter((one) => !isOpen(one))) {
            const { status, body } = await client.send(
                route.method,
                route.url.replace(/:\w+/g, randomUUID()),
            );
            assert.deepEqual([status, body?.code], [403, code], nameOf(route));
            counts.cells++;
        }
        world.callers[caller] = client;
        // A token reads what its admin may. What it writes is tested with the tokens.
        const isTried = ({ route }) => isOpen(route) && (caller !== 'token' || route.method === 'GET');
        for (const each of cases.filter(isTried)) {
            const { status, text, sent, body } = await (await prepareCall(world, each, caller)).send();
            const told = `${each.title} gave ${status} ${text}`;
            if (caller === 'token') assert.ok(status < 300, told);
            else
                assert.ok(
                    each.route.url.includes(':id') ? status === 404 : status < 500 && body?.code !== code,
                    told,
                );
            assert.deepEqual(world.leaksIn(text, caller === 'token' ? 'admin' : 'colleague', sent), [], told);
            counts.cells++;
        }
        const { outcome } = await subscribe(caller, 'feed');
        assert.equal(outcome, { leaver: 'error', enrolling: 403, token: 401 }[caller]);
    });
}

test('no socket heard of anything that its caller may not see', async (t) => {
    await hub.settle();
    for (const { caller, channel, listener } of eavesdroppers) {
        for (const event of listener.heard.map((message) => JSON.stringify(message)))
            assert.deepEqual(world.leaksIn(event, caller, channel), [], `${caller} heard ${event}`);
    }
    const events = eavesdroppers.flatMap(({ listener }) => listener.heard).length;
    assert.ok(events > 1000);
    t.diagnostic(`${counts.routes} routes, ${counts.cells} cells and ${events} events`);
});

for (const route of routes.filter(issuerOf)) {
    test(`${nameOf(route)} needs its own signature, a live sign-in, and less than five minutes`, async () => {
        const issuing = cases.find((each) => nameOf(each.route) === issuerOf(route));
        const [caller] = issuing.allowed;
        const issue = async () =>
            new URL((await (await prepareCall(world, issuing, caller)).send()).body.url);
        const statusOf = async (url) => (await hub.anonymous.send('GET', url.replace(hub.url, ''))).status;
        const { href } = await issue();
        assert.equal(await statusOf(href), 200);
        const changes = [
            [/\.(\d{13})\./, (_, expiry) => `.${Number(expiry) + 1}.`],
            [/\/[\da-f-]{36}\//, `/${randomUUID()}/`],
            [/employeeId=[^&]+/, `employeeId=${world.apart.owner.id}`],
        ];
        for (const changed of changes.map((change) => href.replace(...change)))
            if (changed !== href) assert.equal(await statusOf(changed), 404, changed);

        await hub.ctx.transaction((tx) =>
            endSessions(tx, (eb) => eb('employeeId', '=', world.callers[caller].id)),
        );
        assert.equal(await statusOf(href), 401);
        await world.mend();
        const later = await issue();
        await hub.travel(5 * MINUTE);
        assert.equal(await statusOf(later.href), 403);
    });
}
