import { MINUTE, later } from '../../../rules/days.js';
import { inChunks } from '../../platform/database/rows.js';
import { companyOf } from '../people/index.js';
import { trackedSubject } from './access.js';
import { hasSeen, readersOf } from './standings.js';
import { letterAbout } from './wording.js';

/*
 * A round is one request to read: a publication, asking again, or a reminder. `mailings` holds the last
 * round for which each person was written to, so a job can run again without writing to anyone twice.
 * A job takes a few people and queues the rest, which keeps it short and the audience current.
 */

const PEOPLE_A_JOB = 40;
const LETTERS_AT_ONCE = 4;
const HOLD_MS = 2 * MINUTE;

/** Queues a round's e-mails for those who have not seen the subject, where the company has a mail server. */
export const queueMail = (tx, round, options) => tx.mail && tx.enqueue('reach.mail', round, options);

// A letter is owed until it is sent: `heldUntil` is set while a job has it in hand, and null afterwards.
const isOwed = (round) => (eb) =>
    eb.or([
        eb('mailings.round', 'is', null),
        eb('mailings.round', '<', round),
        eb('mailings.round', '=', round).and('mailings.heldUntil', 'is not', null),
    ]);

const waitingPeople = (ctx, subject, { round, isReminder, among, employeeId, after = '' }) =>
    readersOf(ctx, subject, among)
        .leftJoin('mailings', (join) =>
            join
                .on('mailings.subjectId', '=', subject.subjectId)
                .onRef('mailings.employeeId', '=', 'employees.id'),
        )
        .select(['employees.id', 'employees.fullName', 'employees.email', 'employees.status'])
        .where((eb) => eb.not(hasSeen(subject)))
        .where(isOwed(round))
        .where('employees.id', employeeId ? '=' : '>', employeeId ?? after)
        .$if(!isReminder && Boolean(subject.authorId), (all) =>
            all.where('employees.id', '!=', subject.authorId),
        )
        .orderBy('employees.id')
        .limit(PEOPLE_A_JOB)
        .execute();

/** Takes a letter in hand, unless it has been sent or another job has it. */
const hold = (ctx, letter) =>
    ctx.transaction((tx) => {
        const held = { round: letter.round, heldUntil: later(tx.now(), HOLD_MS) };
        return tx.db
            .insertInto('mailings')
            .values({ ...letter, ...held })
            .onConflict((clash) =>
                clash
                    .columns(['subjectId', 'employeeId'])
                    .doUpdateSet(held)
                    .where(isOwed(letter.round))
                    .where((eb) =>
                        eb('mailings.round', '<', letter.round).or('mailings.heldUntil', '<=', tx.now()),
                    ),
            )
            .returning('round')
            .executeTakeFirst();
    });

const release = (ctx, letter, isDone) =>
    ctx.transaction((tx) =>
        tx.db
            .updateTable('mailings')
            .set({ heldUntil: isDone ? null : tx.now() })
            .where((eb) => eb.and(letter))
            .execute(),
    );

const isAboutOneLetter = ({ code, command }) =>
    ['EENVELOPE', 'EMESSAGE'].includes(code) && command !== 'MAIL FROM';

/** Resolves to whether the letter is dealt with, or must wait. Rejects if the mail server itself fails. */
async function post(ctx, letter, message) {
    if (!(await hold(ctx, letter))) return false;
    const messageId = `<${letter.round}.${letter.employeeId}.${letter.subjectId}@hr-hub>`;
    const error = await ctx.mail.send({ ...message, messageId }).then(
        () => null,
        (failure) => failure,
    );
    const isDone = !error || (error.command === 'RCPT TO' && error.responseCode >= 500);
    await release(ctx, letter, isDone);
    if (error && !isAboutOneLetter(error)) throw error;
    if (error)
        ctx.log.warn({ employeeId: letter.employeeId, code: error.responseCode }, 'an e-mail was refused');
    return isDone;
}

/** The job. One person whose letter must wait gets a job of their own, so that they hold up no one else. */
export async function sendMail(ctx, job) {
    const { subjectId, round, isReminder } = job;
    const subject = await trackedSubject(ctx, subjectId);
    if (!ctx.mail || !subject.isLive || !(isReminder || subject.requiresAck)) return;
    const company = await companyOf(ctx, subject);
    const queueOnce = (part, options) =>
        ctx.transaction((tx) =>
            queueMail(
                tx,
                { ...job, ...part },
                { key: `reach.mail:${round}:${JSON.stringify(part)}`, ...options },
            ),
        );

    async function writeTo(person) {
        const message = letterAbout(ctx, subject, { person, company, isReminder });
        if (await post(ctx, { subjectId, employeeId: person.id, round }, message)) return;
        if (job.employeeId) throw new Error('An e-mail is still waiting to be accepted.');
        await queueOnce({ employeeId: person.id }, { runAt: later(ctx.now(), HOLD_MS) });
    }

    const people = await waitingPeople(ctx, subject, job);
    for (const few of inChunks(people, LETTERS_AT_ONCE)) {
        const failed = (await Promise.allSettled(few.map(writeTo))).find(({ reason }) => reason);
        if (failed) throw failed.reason;
    }
    if (people.length === PEOPLE_A_JOB) await queueOnce({ after: people.at(-1).id });
}
