import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, HOUR, MINUTE, SECOND } from '../../../rules/days.js';
import { verbatim } from '../../../rules/wording.js';
import { failureOf } from '../../platform/mail.js';
import { newInstallation, startHub } from '../../testing/hub.js';
import { openMailbox } from '../../testing/mailbox.js';
import { suiteHub } from '../../testing/suite.js';
import { queueLetters } from './index.js';

const mailbox = await openMailbox();
const hub = await suiteHub({ smtpUrl: mailbox.url, publicUrl: 'https://hr.example.com', logLevel: 'silent' });
after(mailbox.close);

const MUST_READ = { isAnnouncement: true, requiresAck: true, title: 'Safety', text: 'The code is 4417' };

const lettersFor = ({ email }) =>
    mailbox.to(email).filter(({ subject }) => /^(Must read|Reminder):/.test(subject));
const subjectsFor = (person) => lettersFor(person).map(({ subject }) => subject);

const failureFor = async (admin, { id }) => (await admin.get(`/people/${id}`)).mailFailure;

/** Runs `work` on a server of its own, since a failing mail server holds up every company's letters. */
async function withHub(flags, work) {
    const own = await startHub({ smtpUrl: mailbox.url, logLevel: 'silent', ...flags });
    await work(own).finally(own.close);
}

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

test('jobs that run at once write to each person once', async () => {
    const company = await hub.company();
    const people = await invited(company, 6);
    await company.admin.post('/posts', MUST_READ);
    await Promise.all([
        hub.settle(),
        ...[1, 2, 3].map(() => hub.ctx.registry.jobs['delivery.mail'](hub.ctx)),
    ]);
    await hub.travel(HOUR);
    assert.deepEqual(people.flatMap(subjectsFor), Array(6).fill('Must read: Safety'));
});

test('each failure shows on the person, in reach and in the console, until its cause is mended', async () => {
    const { admin, invite } = await hub.company();
    const addresses = ['typo', 'relayed', 'filtered', 'fine'].map((name) => `${name}@failures.example`);
    mailbox.refuse(addresses[0], 550, { text: '5.1.1 User unknown' });
    mailbox.refuse(addresses[1], 554, { text: '5.7.1 Relay access denied' });
    mailbox.refuse(addresses[2], 554, { text: '5.7.1 Looks like spam', at: 'DATA' });
    const listener = await hub.listen(admin);
    const people = [];
    for (const email of addresses) people.push(await invite({ email, fullName: email }));
    const { id } = await admin.post('/posts', MUST_READ);
    await hub.settle();
    await listener.next('mail.changed');

    const failures = () => Promise.all(people.map((person) => failureFor(admin, person)));
    assert.deepEqual(await failures(), ['address', 'refused', 'refused', null]);
    assert.equal((await admin.get(`/posts/${id}/reach`)).mailFailures, 3);
    assert.equal((await admin.get('/console')).mailFailures, 3);
    assert.deepEqual(await admin.get('/mail'), {
        sendsMail: true,
        waiting: 4,
        unreached: 3,
        serverFailure: null,
    });
    assert.deepEqual(
        (await admin.get('/mail/failures')).items.map(({ reply }) => reply),
        ['554 5.7.1 Looks like spam', '554 5.7.1 Relay access denied', '550 5.1.1 User unknown'],
    );

    await admin.patch(`/people/${people[0].id}`, { email: 'mended@failures.example' });
    mailbox.refuse(addresses[1]);
    await hub.travel(MINUTE);
    assert.deepEqual(await failures(), [null, null, 'refused', null]);
    mailbox.refuse(addresses[2], undefined, { at: 'DATA' });
    await admin.post('/mail/retry');
    await hub.settle();
    assert.deepEqual(await failures(), [null, null, null, null]);
    const counts = ['mended@failures.example', ...addresses].map((address) => mailbox.to(address).length);
    assert.deepEqual(counts, [2, 0, 2, 2, 2]);

    await hub.travel(31 * DAY);
    assert.deepEqual(await hub.ctx.db.selectFrom('letters').selectAll().execute(), []);
});

test('a password never goes in clear, and what a wrong setting held up goes at the next start', async (t) => {
    const signIns = [];
    const plain = await openMailbox({
        disabledCommands: ['STARTTLS'],
        allowInsecureAuth: true,
        onAuth: ({ username }, session, done) => done(null, { user: signIns.push(username) }),
    });
    const { flags, remove } = await newInstallation();
    t.after(() => Promise.all([plain.close(), remove()]));
    let people;
    await withHub({ ...flags, smtpUrl: plain.url.replace('//', '//hr:secret@') }, async (own) => {
        const { admin, invite } = await own.company();
        people = [await invite(), await invite(), await invite()];
        await own.settle();
        assert.deepEqual([signIns, plain.messages], [[], []]);
        assert.equal((await admin.get('/mail')).serverFailure, 'insecure');
        for (const person of people) assert.equal(await failureFor(admin, person), 'insecure');
    });
    await withHub(flags, (own) => own.settle());
    assert.deepEqual(
        people.map(({ email }) => mailbox.to(email).length),
        [1, 1, 1],
    );
});

test('a server that throttles is left alone for a while, and no one is shown as failed', () =>
    withHub({}, async (own) => {
        const { admin, invite } = await own.company();
        mailbox.refuse('first@pace.example', 432, { text: '4.3.2 Concurrent connections limit exceeded' });
        const first = await invite({ email: 'first@pace.example' });
        await own.settle();
        mailbox.refuse(first.email);
        const second = await invite();
        await own.travel(30 * SECOND);
        const delivered = () => [first, second].map(({ email }) => mailbox.to(email).length);
        assert.deepEqual(delivered(), [0, 0]);
        assert.deepEqual(await admin.get('/mail'), {
            sendsMail: true,
            waiting: 2,
            unreached: 0,
            serverFailure: 'throttled',
        });
        await own.travel(MINUTE);
        assert.deepEqual(delivered(), [1, 1]);
    }));

test('letters keep to the rate, the urgent first, and skip whoever has left or cannot see the subject', () =>
    withHub({ mailPerMinute: '1' }, async (own) => {
        const { id: companyId, admin, hire } = await own.company();
        const [owner, colleague, leaver] = [await hire(), await hire(), await hire()];
        const { id } = await owner.post('/requests', {
            type: 'other',
            title: 'Private',
            description: 'Words',
        });
        await own.travel(HOUR);
        const written = [];
        own.ctx.registry.letters.note = (ctx, { letter, person }) => {
            written.push([letter.params, person.id]);
            return { subject: verbatim({ text: 'Note' }), paragraphs: [] };
        };
        const note = (priority, subjectType, subjectId, people) => ({
            ...{ companyId, kind: 'note', subjectType, subjectId, priority, params: { priority } },
            employeeIds: people.map((person) => person.id),
        });
        await admin.post(`/people/${leaver.id}/deactivate`);
        await own.travel(HOUR);
        await own.ctx.transaction((tx) =>
            queueLetters(tx, [
                note('bulk', 'person', admin.id, [owner, leaver]),
                note('normal', 'request', id, [owner, colleague]),
                note('urgent', 'person', owner.id, [colleague]),
            ]),
        );
        const counts = [];
        for (const ms of [0, 30 * SECOND, 30 * SECOND, MINUTE, HOUR]) {
            await own.travel(ms);
            counts.push(written.length);
        }
        assert.deepEqual(counts, [1, 1, 2, 3, 3]);
        assert.deepEqual(written, [
            [{ priority: 'urgent' }, colleague.id],
            [{ priority: 'normal' }, owner.id],
            [{ priority: 'bulk' }, owner.id],
        ]);
    }));

test('only a reply that names the address as unknown is final', () => {
    const replies = [
        ['RCPT TO', '550 5.1.1 <rate@x.example>: Recipient address rejected: User unknown', 'address'],
        ['RCPT TO', '550 Unrouteable address', 'address'],
        ['RCPT TO', '550 relay not permitted', 'refused'],
        ['RCPT TO', '553 5.7.1 Sender address rejected: not owned by user', 'refused'],
        ['RCPT TO', '452 4.2.2 Mailbox full', 'deferred'],
        ['MAIL FROM', '530 5.7.57 Client not authenticated to send mail', 'sign_in'],
        ['MAIL FROM', '550 5.1.8 Bad sender', 'sender'],
        [
            'MAIL FROM',
            '421 4.4.2 Message submission rate for this client has exceeded the limit',
            'throttled',
        ],
        ['DATA', '554 5.2.0 STOREDRV.Submission.Exception:SubmissionQuotaExceededException', 'throttled'],
        ['DATA', '554 5.2.252 SendAsDenied', 'refused'],
        ['CONN', '554 No SMTP service here', 'unreachable'],
    ];
    for (const [command, response, failure] of replies)
        assert.equal(
            failureOf({ command, response, responseCode: parseInt(response, 10) }),
            failure,
            response,
        );
});
