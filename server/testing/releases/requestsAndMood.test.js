import assert from 'node:assert/strict';
import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import Database from 'better-sqlite3';
import { moveToPostgres } from '../../backup/move.js';
import { SAMPLE_PASSWORD } from '../../demo/client.js';
import { emptyPlace, quietly, settingsOf } from '../contents.js';
import { startHub } from '../hub.js';

const release = fileURLToPath(new URL('./0.1.0/', import.meta.url));

/** As 0.1.0 would have stored it: a shown note is removed, another signed, and a request left with someone not in HR. */
function changeData(path) {
    const db = new Database(path);
    const notes = db
        .prepare('select note from climateAnswers where note is not null order by note')
        .pluck()
        .all();
    const showings = { company: [], departments: {}, notes: [15] };
    db.prepare('update climateDays set notes = ?, showings = ?, shownRevision = 15 where revision = 15').run(
        JSON.stringify(notes),
        JSON.stringify(showings),
    );
    const [removed, signed] = notes;
    db.prepare('update moodEntries set note = null where note = ?').run(removed);
    db.prepare(`update moodEntries set note = 'Hello', anonymous = false where note = ?`).run(signed);
    db.exec(`update requests set assigneeId = employeeId where title = 'Standing desk'`);
    db.close();
    return notes;
}

test("0.1.0's requests gain their outcome and search, and its replaced notes lose their writers", async (t) => {
    const { madeAt } = JSON.parse(await readFile(join(release, 'expected.json')));
    const flags = await emptyPlace();
    await cp(join(release, 'data'), flags.data, { recursive: true });
    const notes = changeData(join(flags.data, 'hr-hub.sqlite'));
    if (flags.databaseUrl) await moveToPostgres(settingsOf(flags), quietly);
    const hub = await startHub(flags, { clock: () => Date.parse(madeAt) });
    t.after(hub.close);
    const credentials = { email: 'alex@tidewater.example', password: SAMPLE_PASSWORD };
    const admin = hub.withToken((await hub.anonymous.post('/auth/login', credentials)).accessToken);

    const titles = async (query) => (await admin.get(`/requests?${query}`)).items.map(({ title }) => title);
    assert.deepEqual(await titles('outcome=approved'), ['Family visit', 'Employment letter']);
    assert.deepEqual(await titles('q=SKIING'), ['Skiing week']);
    assert.equal((await admin.get('/requests?q=standing')).items[0].assigneeId, null);
    assert.deepEqual(await titles('waitingOnHr=true'), [
        ...(await titles('status=open')),
        'Overtime for the stock count',
    ]);

    const [sofia] = (await admin.get('/people?q=sofia')).items;
    const { items: lines } = await admin.get(`/audit?personId=${sofia.id}&limit=100`);
    assert.ok(
        lines.some(({ actorId }) => actorId !== sofia.id),
        'what was done to her is found too',
    );

    assert.deepEqual((await admin.get('/climate')).notes, notes.slice(1));
    const linked = hub.ctx.db
        .selectFrom('climateAnswers')
        .select('note')
        .where('note', 'in', notes.slice(0, 2));
    assert.deepEqual(await linked.execute(), []);
});
