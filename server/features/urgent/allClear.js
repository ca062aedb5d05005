import { lookUp } from '../../../rules/wording.js';
import { contentOf, pathOf, trackedSubject } from '../../core/confirmations/index.js';
import { queueLetters } from '../../core/delivery/index.js';
import { notify, withdrawNotices } from '../../core/notices/index.js';
import { inSteps } from '../../platform/database/steps.js';
import { conflict, forbidden } from '../../platform/errors.js';
import { lockLivePost, postView, savePost } from '../feed/index.js';
import { say } from './wording.js';

/** Ends an urgent notice: it leaves the screens and the top of the feed, asks no more, and its audience is told. */
export const giveAllClear = (ctx, viewer, id) =>
    ctx.transaction(async (tx) => {
        const before = await lockLivePost(tx, viewer, id);
        if (!before.isManaged) throw forbidden(say.notYours());
        if (!before.urgent) throw conflict(say.notUrgent());
        if (before.allClearAt) return postView(tx, viewer, before);
        const ending = { allClearAt: tx.now(), pinOrder: null, revision: before.revision + 1 };
        const post = await savePost(tx, before, ending, { viewer, fields: {} });
        const { companyId, audience } = post;
        await withdrawNotices(tx, companyId, [id]);
        await notify(tx, {
            ...{ companyId, kind: 'urgent', subjectType: 'post', subjectId: id },
            title: say.allClear({ title: lookUp('subject', id) }),
            to: { audience },
            exceptId: viewer.id,
        });
        if (tx.mail) await tx.enqueue('urgent.mailAllClear', { id, round: await tx.nextSeq() });
        return postView(tx, viewer, post);
    });

/** The job. Whoever was written to about the notice is written to again; a letter that still waits is replaced. */
export async function mailAllClear(ctx, { id: subjectId, round }) {
    const letters = ctx.db.selectFrom('letters').selectAll().where('subjectId', '=', subjectId);
    const mailed = await letters.execute();
    for await (const employeeIds of inSteps(mailed.map(({ employeeId }) => employeeId)))
        await ctx.transaction((tx) =>
            queueLetters(tx, {
                ...{ companyId: mailed[0].companyId, kind: 'allClear', subjectType: 'post', subjectId },
                ...{ employeeIds, round, priority: 'urgent' },
            }),
        );
}

export async function composeAllClear(ctx, { letter, company, language }) {
    const subject = await trackedSubject(ctx, letter.subjectId);
    if (!subject?.isLive) return null;
    const title = (await contentOf(ctx, subject, language)).title ?? subject.title;
    return {
        subject: say.allClear({ title }),
        paragraphs: [say.gaveAllClear({ company: company.name, title })],
        path: pathOf(ctx, subject),
    };
}
