import assert from 'node:assert/strict';
import { test } from 'node:test';
import { suiteHub } from '../suite.js';
import { casesOf, inputSchemaOf, nameOf, placesIn, prepareCall, valueAt, withValue } from './calls.js';
import { openWorld } from './world.js';

const hub = await suiteHub();
const world = await openWorld(hub);
const { abroad, apart } = world;
for (const make of [apart, abroad].flatMap((place) => Object.values(place.make))) await make();

const tables = (await hub.ctx.db.introspection.getTables())
    .map(({ name }) => name)
    .filter((name) => !/^(jobs|presence|sessions|\w+_\w+)$/.test(name));
const rowsOf = (table) => hub.ctx.db.selectFrom(table).selectAll().execute();

// One id of each kind, for each set of people who may see it, stands for the rest.
const kinds = new Map();
for (const table of tables) {
    for (const { id, purpose, subjectType, role } of await rowsOf(table))
        if (world.secrets.has(id))
            kinds.set([table, purpose, subjectType, role, world.secrets.get(id)].join(), { id, table });
}

/** Every row that mentions one of these ids. */
async function rowsAbout(ids) {
    await hub.settle();
    const mention = new RegExp(ids.join('|'));
    const rows = (await Promise.all(tables.map(rowsOf))).flat().map((row) => JSON.stringify(row));
    return rows.filter((row) => mention.test(row));
}

async function caseThatHolds(route, path) {
    const cases = casesOf(route).filter(({ allowed }) => allowed.length > 0);
    for (const each of cases)
        if (valueAt((await prepareCall(world, each, each.allowed[0])).input, path)) return each;
    assert.ok(path.join() === 'id' || route.method === 'GET', 'No input in table.js holds this id.');
    return cases[0];
}

let calls = 0;

async function assertNothingBorrowed({ route, path, isNewId }) {
    const each = await caseThatHolds(route, path);
    // The least powerful caller who may make the call has the most that is not theirs.
    const caller = ['owner', 'kiosk', 'hr', 'admin'].find((name) => each.allowed.includes(name));
    const ids = [...kinds.values()]
        .filter(({ id, table }) => !world.secrets.get(id).includes(caller) && !(isNewId && table === 'files'))
        .map(({ id }) => id);
    const before = await rowsAbout(ids);
    let call = await prepareCall(world, each, caller);
    for (const id of ids) {
        const { status, text, sent } = await call.send({ input: withValue(call.input, path, id) });
        assert.ok(status < 500, `${status} ${text}`);
        assert.deepEqual(
            world.leaksIn(text, caller, isNewId ? ids.join() : sent),
            [],
            `${caller} sent ${sent} and got ${text}`,
        );
        if (status < 400 && route.method !== 'GET') call = await prepareCall(world, each, caller, call.it);
        calls++;
    }
    const after = await rowsAbout(ids);
    assert.deepEqual(
        before.filter((row) => !after.includes(row)),
        [],
        'These rows changed.',
    );
    if (!isNewId)
        assert.deepEqual(
            after.filter((row) => !before.includes(row)),
            [],
            'These rows appeared.',
        );
}

// A new thing may take an id that some minor kind of row has too. That blurs who owns the id, so those go last.
const fields = hub.ctx.registry.routes
    .filter(({ access }) => access !== 'public')
    .flatMap((route) =>
        [...placesIn(inputSchemaOf(route))]
            .filter(({ schema }) => schema.format === 'uuid')
            .map(({ path }) => ({ route, path, isNewId: path.join() === 'id' })),
    )
    .sort((one, other) => one.isNewId - other.isNewId);

for (const field of fields) {
    test(`${nameOf(field.route)}: others' ids as ${field.path.join('.')} show and change nothing of theirs`, () =>
        assertNothingBorrowed(field));
}

test('every field was tried with many ids', (t) => {
    assert.ok(calls > fields.length * 10);
    t.diagnostic(`${fields.length} fields and ${calls} calls`);
});
