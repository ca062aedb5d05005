import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { newPersonRow } from '../server/core/people/index.js';
import { inChunks } from '../server/platform/database/rows.js';
import { DESK } from './support/browser.js';
import { browserSuite } from './support/suite.js';

const { hub, visit } = await browserSuite();

const numberOf = (index) => `E${String(index).padStart(5, '0')}`;

const addCrowd = (admin, length, siteId) =>
    hub.ctx.transaction(async (tx) => {
        const people = Array.from({ length }, (_, index) => ({
            id: randomUUID(),
            employeeNumber: numberOf(index),
            fullName: `Worker ${(index * 7919) % length}`,
            email: `worker${index}@acme.example`,
            role: 'employee',
            siteId,
        }));
        for (const chunk of inChunks(people.map((person) => newPersonRow(tx, admin, person))))
            await tx.db.insertInto('employees').values(chunk).execute();
    });

test('with 10,000 people, HR sorts the table, selects 200 and moves them to another site, by keyboard alone', async () => {
    const { admin, site } = await hub.company();
    const [north, south] = [await site('North'), await site('South')];
    await addCrowd(admin, 10_000, north.id);
    const { page, role, sees } = await visit(admin, { viewport: DESK });
    const { keyboard } = page;
    async function tabTo(target, key = 'Tab') {
        await target.waitFor();
        for (let stops = 0; !(await target.evaluate((node) => node === document.activeElement)); stops++) {
            assert.ok(stops < 60, `${key} does not reach ${target}`);
            await keyboard.press(key);
        }
    }
    const use = (target, key) => tabTo(target, key).then(() => keyboard.press('Enter'));
    const table = role('grid', 'People');
    const selected = async () => Number(/^\d+/.exec(await role('status').last().textContent()));

    await use(role('link', 'People'));
    await use(role('button', 'Sort by Number'));
    await page.waitForURL(/sort=number/);
    await keyboard.press('Enter');
    await role('row', /E09999/).waitFor();
    assert.match(await page.locator('[aria-sort="descending"]').textContent(), /^Number/);

    await tabTo(table, 'Shift+Tab');
    await keyboard.press('ArrowDown');
    await keyboard.press('Space');
    while ((await selected()) < 180) await keyboard.press('Shift+PageDown');
    while ((await selected()) < 200) await keyboard.press('Shift+ArrowDown');
    const current = page.locator(`[id="${await table.getAttribute('aria-activedescendant')}"]`);
    assert.match(await current.textContent(), /E09800/);
    const [row, frame] = [await current.boundingBox(), await table.boundingBox()];
    assert.ok(
        row.y > frame.y && row.y + row.height <= frame.y + frame.height + 1,
        'the current row is in view',
    );
    assert.ok((await role('row').count()) < 150, 'rows far from view are not drawn');

    await use(role('button', 'Change 200 people'), 'Shift+Tab');
    await use(role('button', /^Site:/));
    await use(role('radio', /^South/));
    await use(role('button', 'Change them'));
    await role('row', /E09800.*South/).waitFor();
    const moved = await hub.ctx.db
        .selectFrom('employees')
        .select('employeeNumber')
        .where('siteId', '=', south.id)
        .execute();
    assert.deepEqual(
        moved.map(({ employeeNumber }) => employeeNumber).sort(),
        Array.from({ length: 200 }, (_, index) => numberOf(9800 + index)),
    );

    await role('dialog').waitFor({ state: 'detached' });
    await tabTo(table);
    await keyboard.press('Control+a');
    await sees('1,000 selected. The most at once is 1,000.');
    await keyboard.press('Escape');
    await keyboard.press('Home');
    await keyboard.press('Enter');
    await role('heading', 'Worker 2081').waitFor();
});

test("an admin takes requests from the rail's queue, reads their author's page, and exports what was done to them", async () => {
    const { admin, hire } = await hub.company();
    const [ann] = [await hire({ fullName: 'Ann Ek' }), await hire({ fullName: 'Bo Li' })];
    const desk = await visit(admin, { viewport: DESK });
    await desk.role('link', 'Request queue').waitFor();
    for (const title of ['Parking', 'Locker', 'Badge'])
        await ann.post('/requests', { type: 'other', title, description: 'Please.' });
    await desk.role('link', 'Request queue 3').click();
    await desk.choose('Select Badge');
    await desk.role('row', /Locker/).click({ modifiers: ['Shift'] });
    await desk.press('Assign 2 to me');
    await desk.role('row', /Locker.*Ada Admin/).waitFor();
    await desk.choose('Mine');
    await desk.seesNo('Parking');

    await desk.role('link', 'People').click();
    await desk.role('row', /Ann Ek/).click();
    await desk.sees('No documents yet');
    await desk.choose('Confirmations');
    await desk.sees('Nothing confirmed yet');
    await desk.choose('Requests');
    await desk.role('button', /Parking/).waitFor();
    await desk.press('Back');

    await desk.role('link', 'Audit log').click();
    await desk.press('Filter');
    await desk.press(/^By or about/);
    await desk.fill({ 'Search by name or number': 'ann' });
    await desk.press(/^Ann Ek/);
    await desk.press('Show results');
    await desk.page.waitForURL(new RegExp(ann.id));
    await desk.page.reload();
    await desk.role('button', 'Remove the filter By or about: Ann Ek').waitFor();
    const { y } = await desk.role('link', 'Audit log').boundingBox();
    assert.ok(y < DESK.height, 'the rail shows the open tool');
    const [download] = await Promise.all([desk.page.waitForEvent('download'), desk.press('Export')]);
    const csv = await readFile(await download.path(), 'utf8');
    assert.match(csv, /"Ada Admin","Invited Ann Ek"/);
    assert.doesNotMatch(csv, /Bo Li/);
});
