import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { suiteHub } from '../../testing/suite.js';

const hub = await suiteHub();

async function walk(person, url, limit) {
    const items = [];
    let cursor = '';
    do {
        const page = await person.get(`${url}&limit=${limit}${cursor && `&cursor=${cursor}`}`);
        assert.ok(page.items.length === limit || !page.nextCursor, 'only the last page is short');
        assert.ok(page.items.length > 0 || !cursor, 'no cursor leads to an empty page');
        items.push(...page.items);
        cursor = page.nextCursor;
    } while (cursor);
    return items;
}

const FIELDS = { name: 'fullName', number: 'employeeNumber', site: 'siteName', status: 'status' };

test('pages of any size hold everyone once, in order, and those without a value last', async () => {
    const { admin, invite, site } = await hub.company();
    const siteIds = [(await site('North')).id, null, (await site('East')).id];
    for (let at = 0; at < 11; at++)
        await invite({
            fullName: `Kim ${'CAB'[at % 2]}`,
            employeeNumber: `7${(at * 5) % 11}`,
            siteId: siteIds[at % 3],
        });
    const asked = [fc.constantFrom(...Object.keys(FIELDS)), fc.boolean(), fc.integer({ min: 1, max: 13 })];
    await fc.assert(
        fc.asyncProperty(...asked, async (sort, isReversed, limit) => {
            const people = await walk(admin, `/people?sort=${isReversed ? '-' : ''}${sort}`, limit);
            assert.deepEqual([people.length, new Set(people.map(({ id }) => id)).size], [12, 12]);
            const values = people.map((person) => person[FIELDS[sort]]);
            const known = values.filter(Boolean).sort();
            assert.deepEqual(values, [
                ...(isReversed ? known.reverse() : known),
                ...values.filter((value) => !value),
            ]);
        }),
        { seed: 15, numRuns: 50 },
    );

    const { nextCursor } = await admin.get('/people?sort=site&limit=2');
    for (const query of [
        'sort=passwordHash',
        `sort=-site&cursor=${nextCursor}`,
        'cursor=name.7',
        'cursor=name.0.x',
    ])
        await assert.rejects(admin.get(`/people?${query}`), { status: 400 }, query);
});

test('a number typed in full comes first, among people and among their requests', async () => {
    const { admin, hire } = await hub.company();
    for (const [fullName, employeeNumber] of [
        ['Zed', '0090817'],
        ['Bo', '908171'],
        ['Al', '190817'],
    ]) {
        const person = await hire({ fullName, employeeNumber });
        await person.post('/requests', { type: 'other', title: 'Parking', description: 'Any space?' });
    }
    const people = await walk(admin, '/people?q=90817', 1);
    assert.deepEqual(
        people.map(({ fullName }) => fullName),
        ['Zed', 'Al', 'Bo'],
    );
    const authors = async (query) =>
        (await walk(admin, `/requests?${query}`, 2)).map(({ employee }) => employee.fullName);
    assert.deepEqual(await authors('q=90817'), ['Zed', 'Al', 'Bo']);
    assert.deepEqual(await authors('sort=-updated'), ['Al', 'Bo', 'Zed']);
    assert.deepEqual(await authors('sort=start'), ['Zed', 'Bo', 'Al']);
});

test("a person's page offers what the viewer's rights reach", async () => {
    const { admin, hire, site, grant } = await hub.company();
    const [north, south] = [(await site('North')).id, (await site('South')).id];
    const [clerk, ada] = [await hire(), await hire({ siteId: north })];
    await grant(
        clerk,
        { permission: 'requests', siteIds: [north] },
        { permission: 'payslips', siteIds: [south] },
    );
    const offered = async (viewer) => {
        const { can } = await viewer.get(`/people/${ada.id}`);
        return Object.keys(can).filter((name) => can[name]);
    };
    assert.deepEqual(await offered(clerk), ['seeRequests']);
    assert.ok((await offered(admin)).includes('seePayslips'));
});
