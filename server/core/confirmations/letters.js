import { hasAny } from '../../platform/database/rows.js';
import { inSteps } from '../../platform/database/steps.js';
import { loadAudience } from '../audiences/index.js';
import { queueLetters } from '../delivery/index.js';
import { audienceWithReceipts, hasSeen, idsOf, outside } from './standings.js';
import { trackedSubject } from './subjects.js';
import { requestOf, say } from './wording.js';

/* E-mail is for those who have not seen a subject. It names it and holds none of its content, which stays behind sign-in. */

const unaware = (ctx, subject) => audienceWithReceipts(ctx, subject).where((eb) => eb.not(hasSeen(subject)));

export const letterAbout = ({ companyId, subjectType, subjectId }, kind, employeeIds) => ({
    companyId,
    kind,
    subjectType,
    subjectId,
    employeeIds,
});

/** The job that writes to a must-read's audience, less those of `before`, the subject as it was when they were asked. */
export async function writeToAudience(ctx, { subjectId, before }) {
    const subject = await trackedSubject(ctx, subjectId);
    if (!subject?.isLive) return;
    let people = unaware(ctx, subject);
    if (before) people = people.where(outside(await loadAudience(ctx, before.audienceId)));
    for await (const ids of inSteps(await idsOf(people)))
        await ctx.transaction((tx) =>
            queueLetters(tx, { ...letterAbout(subject, 'mustRead', ids), round: subject.seq }),
        );
}

const composer =
    (heading, isWanted) =>
    async (ctx, { letter, person, company }) => {
        const subject = await trackedSubject(ctx, letter.subjectId);
        if (!subject?.isLive || !isWanted(subject)) return null;
        if (!(await hasAny(unaware(ctx, subject).where('employees.id', '=', person.id)))) return null;
        const { title, subjectType, subjectId } = subject;
        return {
            subject: heading({ title }),
            paragraphs: [say.sentYou({ company: company.name, title, request: requestOf(subject) })],
            path: `/${ctx.registry.subjects[subjectType].table}/${subjectId}`,
        };
    };

export const letters = {
    mustRead: composer(say.mustRead, (subject) => subject.requiresAck),
    reminder: composer(say.reminder, () => true),
};
