import { inChunks } from '../../platform/database/rows.js';
import { inSteps } from '../../platform/database/steps.js';
import { loadAudience } from '../audiences/index.js';
import { queueLetters } from '../delivery/index.js';
import { noticesHeld, notifyNow } from '../notices/index.js';
import { liveMustReads } from './attention.js';
import { letterAbout } from './letters.js';
import { about, wordsFor } from './notices.js';
import { audienceWithReceipts, idsOf, outside, thoseWhoOwe } from './standings.js';
import { lockSubject, subjectOf, trackedSubject } from './subjects.js';

/* Whoever enters an audience late gets a notice of their own, so that it is new in their inbox. */

const PEOPLE_A_QUERY = 2000;
const PEOPLE_A_STEP = 100;

// A subject can have other notices, such as of its expiry. Those of 0.1.0 are plain text.
const tellsOfSubject = ({ title }) => /^(confirmation|text)\./.test(title.code);

/** Gives a subject's notice to those of these people who have none. `then(tx, subject, ids)` does more for them. */
async function catchUp(ctx, subjectId, employeeIds, then) {
    for await (const ids of inSteps(employeeIds, PEOPLE_A_STEP))
        await ctx.transaction(async (tx) => {
            const subject = await lockSubject(tx, subjectId);
            if (!subject?.isLive) return;
            const held = (await noticesHeld(tx, subjectId, ids)).filter(tellsOfSubject);
            const lacking = ids.filter((id) => !held.some(({ employeeId }) => employeeId === id));
            if (lacking.length === 0) return;
            await notifyNow(tx, { ...about(subject), ...wordsFor(subject, 'new') }, lacking);
            await then?.(tx, subject, lacking);
        });
}

// An invite goes out ahead of these.
const mail = (tx, subject, ids) =>
    queueLetters(tx, { ...letterAbout(subject, 'mustRead', ids), round: subject.seq, priority: 'bulk' });

/** The listener for people who have joined or moved. What was asked after the move, at `seq`, reached them with everyone else. */
export async function welcomeNewcomers(ctx, { companyId, employeeIds, seq = Infinity }) {
    const shared = liveMustReads(ctx, { companyId }).selectAll().where('employeeId', 'is', null);
    for (const row of (await shared.orderBy('seq').execute()).filter((one) => one.seq < seq)) {
        const owing = thoseWhoOwe(ctx, await subjectOf(ctx, row));
        for (const ids of inChunks(employeeIds, PEOPLE_A_QUERY))
            await catchUp(ctx, row.subjectId, await idsOf(owing.where('employees.id', 'in', ids)), mail);
    }
}

/** The job for an edit that changed a subject's audience from the one with `audienceId`. */
export async function welcomeAdded(ctx, { subjectId, audienceId, exceptId }) {
    const subject = await trackedSubject(ctx, subjectId);
    if (!subject?.isLive) return;
    const people = (subject.requiresAck ? thoseWhoOwe : audienceWithReceipts)(ctx, subject);
    const added = await idsOf(people.where(outside(await loadAudience(ctx, audienceId))));
    await catchUp(
        ctx,
        subjectId,
        added.filter((id) => id !== exceptId),
    );
}
