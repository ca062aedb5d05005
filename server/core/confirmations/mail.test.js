import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR } from '../../../rules/days.js';
import { openMailbox } from '../../testing/mailbox.js';
import { suiteHub } from '../../testing/suite.js';

const mailbox = await openMailbox();
const hub = await suiteHub({ smtpUrl: mailbox.url, publicUrl: 'https://hr.example.com', logLevel: 'silent' });
after(mailbox.close);

const MUST_READ = { isAnnouncement: true, requiresAck: true, title: 'Safety', text: 'The code is 4417' };

const lettersFor = ({ email }) =>
    mailbox.to(email).filter(({ subject }) => /^(Must read|Reminder):/.test(subject));
const subjectsFor = (person) => lettersFor(person).map(({ subject }) => subject);

/** People whose invites have been mailed already. */
async function invited(company, count) {
    const people = await Promise.all(Array.from({ length: count }, () => company.invite()));
    await hub.settle();
    return people;
}

test('must-reads and reminders are mailed to those of the audience who have not seen them', async () => {
    const { admin, department, hire, invite } = await hub.company();
    const [sales, legal] = [await department('Sales'), await department('Legal')];
    const [reader, absent] = [
        await hire({ departmentId: sales.id }),
        await invite({ departmentId: sales.id }),
    ];
    const outsider = await hire({ departmentId: legal.id });
    await admin.post('/posts', { ...MUST_READ, requiresAck: false });
    const { id } = await admin.post('/posts', { ...MUST_READ, audienceDeptIds: [sales.id] });
    await hub.settle();
    const [{ text }] = lettersFor(absent);
    assert.ok(text.includes(`https://hr.example.com/app/posts/${id}`));
    assert.match(text, /You have not signed in yet/);
    assert.doesNotMatch(text, /4417/);

    await reader.post('/seen', { subjects: [{ id }] });
    await admin.post(`/posts/${id}/remind`);
    await hub.settle();
    assert.deepEqual([reader, absent, outsider].map(subjectsFor), [
        ['Must read: Safety'],
        ['Must read: Safety', 'Reminder: Safety'],
        [],
    ]);

    const counts = () => [reader, absent, outsider, admin].map((person) => subjectsFor(person).length);
    await admin.patch(`/posts/${id}`, { audienceDeptIds: null });
    await hub.settle();
    assert.deepEqual(counts(), [1, 2, 1, 0]);
    await admin.patch(`/posts/${id}`, { text: 'The code has changed', askAgain: true });
    await hub.settle();
    assert.deepEqual(counts(), [2, 3, 2, 0]);
});

test('mail waits out a server that goes down halfway, and no one gets it twice', async () => {
    const company = await hub.company();
    const people = await invited(company, 45);
    const delivered = () => people.map((person) => subjectsFor(person).length);
    const sent = mailbox.messages.length;
    const { send } = hub.ctx.mail;
    let calls = 0;
    let outage;
    hub.ctx.mail.send = async (message) => {
        if (++calls > 8) await (outage ??= mailbox.close());
        return send(message);
    };
    await company.admin.post('/posts', MUST_READ);
    await hub.settle();
    await hub.travel(HOUR);
    assert.equal(mailbox.messages.length - sent, 8);

    hub.ctx.mail.send = send;
    await mailbox.reopen();
    await hub.travel(HOUR);
    await hub.travel(HOUR);
    assert.deepEqual(delivered(), Array(45).fill(1));
});

test('what was seen or deleted while the server was down is not mailed', async () => {
    const { admin, hire } = await hub.company();
    const [reader, absent] = [await hire(), await hire()];
    await mailbox.close();
    const kept = await admin.post('/posts', MUST_READ);
    const deleted = await admin.post('/posts', { ...MUST_READ, title: 'Mistake' });
    await hub.settle();
    await reader.post('/seen', { subjects: [{ id: kept.id }] });
    await admin.delete(`/posts/${deleted.id}`);
    await mailbox.reopen();
    await hub.travel(HOUR);
    assert.deepEqual([reader, absent].map(subjectsFor), [[], ['Must read: Safety']]);
});

test('an address that is refused holds up no one, and is tried again only if the refusal may pass', async () => {
    const company = await hub.company();
    const people = await invited(company, 3);
    const [unknown, busy] = people;
    const delivered = () => people.map((person) => subjectsFor(person).length);
    mailbox.refuse(unknown.email, 550);
    mailbox.refuse(busy.email, 450);
    await company.admin.post('/posts', MUST_READ);
    await hub.settle();
    await hub.travel(HOUR);
    assert.deepEqual(delivered(), [0, 0, 1]);
    people.forEach(({ email }) => mailbox.refuse(email));
    await hub.travel(HOUR);
    assert.deepEqual(delivered(), [0, 1, 1]);
});

test('two jobs on one round write to each person once', async () => {
    const company = await hub.company();
    const people = await invited(company, 6);
    const { id } = await company.admin.post('/posts', MUST_READ);
    await Promise.all([1, 2].map(() => hub.ctx.registry.jobs['reach.ask'](hub.ctx, { subjectId: id })));
    await hub.travel(HOUR);
    assert.deepEqual(people.flatMap(subjectsFor), Array(6).fill('Must read: Safety'));
});
