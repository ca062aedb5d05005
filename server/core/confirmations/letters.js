import { verbatim } from '../../../rules/wording.js';
import { hasAny } from '../../platform/database/rows.js';
import { inSteps } from '../../platform/database/steps.js';
import { loadAudience } from '../audiences/index.js';
import { queueLetters } from '../delivery/index.js';
import { contentOf, pathOf } from './content.js';
import { audienceWithReceipts, hasSeen, idsOf, outside, toldDayOf } from './standings.js';
import { trackedSubject } from './subjects.js';
import { titleOf } from './versions.js';
import { requestOf, say } from './wording.js';

/* E-mail is for those who have not seen a subject. Its content stays behind sign-in, unless HR has chosen to mail the text. */

const unaware = (ctx, subject) =>
    audienceWithReceipts(ctx, subject)
        .where((eb) => eb.not(hasSeen(subject)))
        .where(toldDayOf(subject), 'is', null);

/** A must-read is always mailed, and anything else where HR says so. */
export const goesByMail = (subject) => Boolean(subject?.requiresAck || subject?.isMailed);

export const letterAbout = ({ companyId, subjectType, subjectId, isUrgent }, kind, employeeIds) => ({
    companyId,
    kind,
    subjectType,
    subjectId,
    employeeIds,
    priority: isUrgent ? 'urgent' : 'normal',
});

/** The job that writes to a subject's audience, less those of `before`, the subject as it was when they were asked. */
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
    async (ctx, { letter, person, company, language }) => {
        const subject = await trackedSubject(ctx, letter.subjectId);
        if (!subject?.isLive || !isWanted(subject)) return null;
        if (!(await hasAny(unaware(ctx, subject).where('employees.id', '=', person.id)))) return null;
        const { title: ownTitle, text, mailsText } = await contentOf(ctx, subject, language);
        const title = ownTitle ?? titleOf({ text });
        return {
            subject: (subject.isUrgent ? say.urgent : heading)({ title, asks: subject.requiresAck }),
            paragraphs: [
                say.sentYou({ company: company.name, title, request: requestOf(subject) }),
                ...(mailsText ? [verbatim({ text })] : []),
            ],
            path: pathOf(ctx, subject),
        };
    };

export const letters = {
    mustRead: composer(say.announcement, goesByMail),
    reminder: composer(say.reminder, () => true),
};
