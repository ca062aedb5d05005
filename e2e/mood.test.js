import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE, dayIn, shiftDay } from '../rules/days.js';
import { DESK } from './support/browser.js';
import { browserSuite } from './support/suite.js';

const { hub, visit } = await browserSuite();

const moodsOf = async (person) => (await person.get('/mood')).items.map(({ day, score }) => [day, score]);

/** A time zone in which it is about noon, so that no test meets midnight. */
function zoneAtNoon() {
    const hoursBehind = new Date().getUTCHours() - 12;
    return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}

async function log(visitor, face) {
    await visitor.choose(new RegExp(`^${face},`));
    await visitor.press('Save mood');
    await visitor.sees(`Today: ${face}`);
}

const sent = (visitor) =>
    visitor.page.waitForResponse(
        (reply) => reply.request().method() === 'PUT' && reply.url().endsWith('/mood'),
    );

test("a second mood replaces the first, on the company's day in any time zone (acceptance check 9)", async () => {
    const timeZone = zoneAtNoon();
    const today = dayIn(timeZone, Date.now());
    const { hire } = await hub.company({ timeZone });
    // These two never share a date, so at least one of them is not on the company's.
    for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
        const person = await hire();
        for (const ago of [1, 3, 4]) await person.put('/mood', { score: 3, day: shiftDay(today, -ago) });
        const sam = await visit(person, { timezoneId });
        await sam.tab('Mood');
        assert.equal(await sam.role('switch', 'Anonymous').isChecked(), true);
        await sam.press('Save mood');
        await sam.sees('Choose a mood from 1 to 5.');
        await Promise.all([sent(sam), log(sam, 'Low')]);
        await sam.press("Change today's mood");
        await Promise.all([sent(sam), log(sam, 'Good')]);
        const moods = await moodsOf(person);
        assert.deepEqual([moods[0], moods.length], [[today, 4], 4]);

        const line = sam.role('img', /^Your last 30 days.*: 4$/).locator('path[fill="none"]');
        const strokes = await line.evaluateAll((paths) => paths.map((path) => path.getAttribute('d')).join());
        assert.equal(strokes.match(/M/g).length, 2, 'The line breaks at the day with no entry.');
    }
});

test('a department with four answers is hidden, no name shows, and the dashboard is live (acceptance check 10)', async () => {
    const { admin, hire, department } = await hub.company({ timeZone: zoneAtNoon() });
    const team = async (name, size) => {
        const { id: departmentId } = await department(name);
        return Promise.all(
            Array.from({ length: size }, () => hire({ departmentId, fullName: 'Secret Name' })),
        );
    };
    const [legal, sales] = [await team('Legal', 4), await team('Sales', 2)];
    for (const person of legal) await person.put('/mood', { score: 3, note: 'Busy week' });
    const hr = await visit(admin, { viewport: DESK });
    await hr.tab('HR Console');
    await hr.press(/^4\s*Moods today/);
    await hr.sees(/Today's average\s+not enough responses/);
    await hr.seesNo('Busy week');

    await sales[0].put('/mood', { score: 3 });
    await hr.sees(/from 5 answers/);
    await hr.sees('Busy week');
    await sales[1].put('/mood', { score: 1, note: 'Talk to me', anonymous: false });
    await hr.sees(/6\s*Responses today/);
    await hr.sees(/3\.0\s*Today's average\s+from 5 answers/);
    await hr.sees(/^Legal\s*not enough responses/);
    assert.doesNotMatch(await hr.page.content(), /Secret Name|Talk to me/);

    await hr.sees(/^The newest answers are held back/);
    await hr.press('Day before');
    await hr.sees(/Average\s+not enough responses/);
    await hr.press('Day after');
    await hr.sees('Busy week');

    await hr.press(/^Signed notes/);
    await hr.sees('Talk to me');
    assert.equal(await hr.text('Secret Name').count(), 1);
});

test('an offline mood is pending, then syncs once, to the day on which it was logged (acceptance check 12)', async () => {
    const timeZone = zoneAtNoon();
    const today = dayIn(timeZone, Date.now());
    const person = await (await hub.company({ timeZone })).hire();
    const sam = await visit(person);
    await sam.tab('Mood');
    await sam.sees(/^Log a mood to start your line/);
    await sam.goOffline();
    await log(sam, 'Low');
    await sam.sees('Pending');
    await sam.press("Change today's mood");
    await log(sam, 'Great');
    assert.equal(await sam.text('Pending').count(), 1);
    assert.deepEqual(await moodsOf(person), []);

    await hub.travel(DAY);
    await sam.context.setOffline(false);
    await sam.seesNo('Pending');
    await sam.sees('Today: Great');
    assert.deepEqual(await moodsOf(person), [[today, 5]]);
});

test('a slow clock does not lose a change, and a form or dashboard left open moves on at midnight', async () => {
    const timezoneId = zoneAtNoon();
    const { admin } = await hub.company({ timeZone: timezoneId });
    await admin.put('/mood', { score: 2, note: 'Tired' });
    // Playwright's stand-in for Date cannot be extended, so under it the app reads days in the browser's zone.
    const [form, dashboard] = await Promise.all([1, 2].map(() => visit(admin, { timezoneId })));
    for (const { page } of [form, dashboard])
        await page.clock.install({ time: hub.ctx.nowMs() - 20 * MINUTE });
    await form.go('mood');
    await form.press("Change today's mood");
    await Promise.all([sent(form), log(form, 'Good')]);
    assert.equal((await moodsOf(admin))[0][1], 4);

    await form.press("Change today's mood");
    await dashboard.go('console/climate');
    await dashboard.sees(/1\s*Responses today/);
    await hub.travel(DAY);
    for (const { page } of [form, dashboard]) await page.clock.fastForward(DAY);
    await dashboard.sees(/0\s*Responses today/);
    assert.equal(await form.role('textbox', /^Note/).inputValue(), '');
});
