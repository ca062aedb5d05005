import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import pino from 'pino';
import { DAY } from '../../../rules/days.js';
import { suiteHub } from '../suite.js';
import { anything, valuesFor } from './arbitraries.js';
import { casesOf, inputSchemaOf, issuerOf, nameOf, placesIn, prepareCall, withValue } from './calls.js';
import { openWorld } from './world.js';

// A longer hunt: HR_HUB_TEST_ROUNDS=50 HR_HUB_TEST_SEED=7 node --test <this file>
const ROUNDS = Number(process.env.HR_HUB_TEST_ROUNDS ?? 4);
const seed = Number(process.env.HR_HUB_TEST_SEED ?? 1);

const errors = [];
const hub = await suiteHub({}, { log: pino({ level: 'error' }, { write: (line) => errors.push(line) }) });
const world = await openWorld(hub);
const known = [world.own.owner.id, world.own.owner.departmentId];
for (const make of Object.values(world.own.make)) known.push((await make()).id);
const ids = fc.oneof(fc.constantFrom(...known), fc.uuid());
const counts = { calls: 0, accepted: 0 };

function assertAnswered({ status, body, sent }) {
    assert.ok(status < 500, `${sent?.slice(0, 600)} gave ${status}: ${errors.splice(0)}`);
    if (status >= 400) assert.equal(typeof body.message, 'string');
    counts.calls++;
    counts.accepted += Number(status < 400);
}

let samples = 0;
const sample = (values) => fc.sample(values, { seed: seed * 100_000 + samples++, numRuns: ROUNDS });
// Later calls are made as the owner, so none may move or deactivate them.
const othersIds = ids.filter((id) => id !== world.own.owner.id);
const addressParts = fc.oneof(othersIds, fc.string({ minLength: 3 }), fc.constant('a.1.b'));

/** Ways to change a valid call: one value at a time, the whole input, and the id in its address. */
function changesFor(route) {
    const schema = inputSchemaOf(route);
    const tried = route.access === 'people' ? othersIds : ids;
    const oneValue = [...placesIn(schema)].flatMap(({ path, schema: part }) =>
        sample(fc.oneof({ arbitrary: valuesFor(part, tried), weight: 3 }, anything)).map(
            (value) => (valid) => ({
                input: withValue(valid, path, value),
            }),
        ),
    );
    const wholes = schema.properties ? sample(valuesFor(schema, tried)) : [];
    const addresses = route.url.includes(':id') ? sample(addressParts) : [];
    return [
        ...oneValue,
        ...[...wholes, ...(route.body ? [[], 'text'] : [])].map((input) => () => ({ input })),
        ...addresses.map((id) => () => ({ id })),
    ];
}

for (const route of hub.ctx.registry.routes) {
    test(nameOf(route), async () => {
        if (issuerOf(route)) {
            for (const junk of sample(addressParts))
                assertAnswered(
                    await hub.anonymous.send('GET', route.url.replace(/:\w+/g, encodeURIComponent(junk))),
                );
        }
        const cases = casesOf(route);
        const calls = [];
        for (const [at, change] of cases.length > 0 ? changesFor(route).entries() : []) {
            const turn = at % cases.length;
            const { allowed } = cases[turn];
            const call = (calls[turn] ??= await prepareCall(
                world,
                cases[turn],
                allowed.includes('hr') ? 'hr' : (allowed[0] ?? 'owner'),
            ));
            const reply = await call.send(change(call.input));
            assertAnswered(reply);
            if (reply.status < 400 && route.method !== 'GET') calls[turn] = undefined;
        }
    });
}

test('what was accepted breaks no job and no list', async (t) => {
    await hub.travel(2 * DAY);
    for (const each of hub.ctx.registry.routes.filter(({ method }) => method === 'GET').flatMap(casesOf)) {
        for (const caller of each.kind ? [] : each.allowed)
            assertAnswered(await (await prepareCall(world, each, caller)).send());
    }
    assert.deepEqual(errors, []);
    t.diagnostic(`${counts.calls} calls, of which ${counts.accepted} were accepted`);
});
