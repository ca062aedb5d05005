import assert from 'node:assert/strict';
import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import Database from 'better-sqlite3';
import { moveToPostgres } from '../../backup/move.js';
import { IN_ENGLISH } from '../../platform/languages.js';
import { wordAll } from '../../platform/wording.js';
import { emptyPlace, quietly, settingsOf } from '../contents.js';
import { startHub } from '../hub.js';
import { openMailbox } from '../mailbox.js';

const release = fileURLToPath(new URL('./0.1.0/', import.meta.url));

/** Leaves an invite, a reminder's e-mail and an announcement's notices queued, as 0.1.0 would have. */
function queueWork(path, runAt) {
    const db = new Database(path);
    const one = (query) => db.prepare(query).get();
    const queue = (name, payload) =>
        db
            .prepare('insert into jobs (key, name, payload, runAt, attempts) values (?, ?, ?, ?, 0)')
            .run(name, name, JSON.stringify(payload), runAt);
    const invited = one(`select * from employees join invites on employeeId = id where status = 'invited'`);
    db.prepare(`update invites set mailBatch = 'batch', expiresAt = '2999' where employeeId = ?`).run(
        invited.id,
    );
    queue('people.mailInvites', { batch: 'batch', origin: 'https://hr.example.com' });

    const notice = one(`select notices.* from notices join trackedSubjects using (subjectId)
        where kind = 'announcement' and isLive and requiresAck and audienceDeptIds is null`);
    const { seq, revision, companyId, subjectId } = notice;
    queue('reach.mail', { subjectId, round: seq, isReminder: true, among: {}, employeeId: invited.id });
    db.prepare('delete from notifications where noticeSeq = ?').run(seq);
    queue('notifications.deliver', { seq, revision, companyId, to: { everyone: true }, exceptId: null });
    const { staff } = one(`select count(*) as staff from employees where status != 'deactivated'`);
    db.close();
    return { invited, notice, staff };
}

test('the e-mails and notices that 0.1.0 had queued go out, and its sentences follow a new name', async (t) => {
    const { madeAt } = JSON.parse(await readFile(join(release, 'expected.json')));
    const flags = await emptyPlace();
    await cp(join(release, 'data'), flags.data, { recursive: true });
    const { invited, notice, staff } = queueWork(join(flags.data, 'hr-hub.sqlite'), madeAt);
    if (flags.databaseUrl) await moveToPostgres(settingsOf(flags), quietly);
    const mailbox = await openMailbox();
    const hub = await startHub({ ...flags, smtpUrl: mailbox.url }, { clock: () => Date.parse(madeAt) });
    t.after(() => hub.close().then(mailbox.close));
    await hub.settle();

    const subjects = mailbox.messages.map(({ to, subject }) => `${to} ${subject.split(/\W/)[0]}`);
    assert.deepEqual(subjects.sort(), [`${invited.email} Join`, `${invited.email} Reminder`]);
    const { db, transaction } = hub.ctx;
    const copies = await db
        .selectFrom('notifications')
        .selectAll()
        .where('noticeSeq', '=', notice.seq)
        .execute();
    assert.equal(copies.length, staff);

    await transaction((tx) => tx.db.updateTable('employees').set({ fullName: 'Renamed' }).execute());
    const lines = await db
        .selectFrom('auditEntries')
        .select('summary')
        .where('action', '=', 'person.deactivated')
        .execute();
    assert.deepEqual(await wordAll(hub.ctx, [lines[0].summary], IN_ENGLISH), ['Deactivated Renamed']);
});
