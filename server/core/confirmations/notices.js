import { plainText } from '../../../rules/markdown.js';
import { excerpt } from '../../../rules/text.js';
import { mapTranslations } from '../../../rules/translations.js';
import { lookUp } from '../../../rules/wording.js';
import { multilingual } from '../../platform/wording.js';
import { queueLetters } from '../delivery/index.js';
import { inboxChanged, notify, notifyEach, withdrawNotices } from '../notices/index.js';
import { addressOf, differsForReaders } from './events.js';
import { goesByMail, letterAbout } from './letters.js';
import { idsOf, thoseWhoOwe, unaskedAuthorOf } from './standings.js';
import { SUBJECT_TYPES } from './subjectTypes.js';
import { isLastOfItsNumber } from './versions.js';
import { requestOf, say } from './wording.js';

const excerptOf = (text, format) => excerpt(plainText({ text, format }));

/** What notices and audit lines say of subjects. It is looked up when they are read, so they follow every edit. */
export async function lookUpSubjects(ctx, ids) {
    const rows = await ctx.db
        .selectFrom('trackedSubjects')
        .leftJoin('subjectVersions', (join) =>
            join
                .onRef('subjectVersions.subjectId', '=', 'trackedSubjects.subjectId')
                .onRef('subjectVersions.version', '=', 'trackedSubjects.version'),
        )
        .selectAll('trackedSubjects')
        .select(['subjectVersions.title as ownTitle', 'text', 'format', 'translations'])
        .where('trackedSubjects.subjectId', 'in', ids)
        .where(isLastOfItsNumber)
        .execute();
    return rows.map(({ subjectId, title, ownTitle, text, format, translations, ...terms }) => ({
        id: subjectId,
        name: title
            ? multilingual(
                  title,
                  mapTranslations(translations, (one) => one.title),
              )
            : null,
        headline: multilingual(
            ownTitle ?? say.untitled(),
            mapTranslations(translations, (one) => one.title),
        ),
        excerpt: multilingual(
            excerptOf(text ?? '', format),
            mapTranslations(translations, (one) => excerptOf(one.text, format)),
        ),
        requiresAck: terms.requiresAck,
        request: requestOf(terms),
    }));
}

/** `occasion` is `new`, `version`, or `asking` for what was out already and has become a must-read. */
export function wordsFor({ subjectType, subjectId, version, ackVersion, isUrgent }, occasion) {
    const field = (name) => lookUp('subject', subjectId, name);
    const asks = occasion === 'version' && ackVersion < version ? false : field('requiresAck');
    if (isUrgent) return { title: say.urgent({ title: field('headline') }), body: field('excerpt') };
    if (subjectType === 'post')
        return { title: say.announcement({ asks, title: field('headline') }), body: field('excerpt') };
    const title = { new: say.newDocument, version: say.newVersion, asking: say.pleaseConfirm }[occasion];
    return { title: title({ asks }), body: field('name') };
}

// No one can turn the kind `urgent` off.
export const about = ({ companyId, subjectType, subjectId, isUrgent }) => ({
    companyId,
    subjectType,
    subjectId,
    kind: isUrgent ? 'urgent' : SUBJECT_TYPES[subjectType].noticeKind,
});

function occasionOf({ subject, before, isAsking }) {
    if (!before?.isLive) return 'new';
    const isNews = isAsking && subject.requiresAck;
    if (subject.version > before.version && (isNews || SUBJECT_TYPES[subject.subjectType].versionsAreNews))
        return 'version';
    return isNews ? 'asking' : null;
}

/** Someone whose confirmation still counts is not asked a second time. */
const addressFor = async (tx, { subject, before }, occasion) =>
    before && subject.requiresAck && occasion !== 'version'
        ? { employeeIds: await idsOf(thoseWhoOwe(tx, subject)) }
        : addressOf(subject);

/** Tells those whom an edit brought in. Everyone else's notice follows the edit by itself. */
async function followEdit(tx, { subject, before }, exceptId) {
    const { companyId, subjectId } = subject;
    if (before.audienceId !== subject.audienceId)
        await tx.enqueue('reach.widened', { subjectId, audienceId: before.audienceId, exceptId });
    if (before.version !== subject.version || differsForReaders(subject, before))
        inboxChanged(tx, companyId, addressOf(subject));
}

async function tellOf(tx, change, exceptId) {
    const { subject, before, isAsking } = change;
    const { companyId, subjectId } = subject;
    const occasion = occasionOf(change);
    if (before && isAsking && subject.requiresAck) await withdrawNotices(tx, companyId, [subjectId]);
    if (occasion) {
        const to = await addressFor(tx, change, occasion);
        await notify(tx, { ...about(subject), ...wordsFor(subject, occasion), to, exceptId });
    } else await followEdit(tx, change, exceptId);

    if (!tx.mail || !goesByMail(subject)) return;
    if (isAsking || !before.isLive || !goesByMail(before)) await tx.enqueue('reach.ask', { subjectId });
    else if (before.audienceId !== subject.audienceId)
        await tx.enqueue('reach.ask', { subjectId, before: { audienceId: before.audienceId } });
}

/** New subjects for one person each come by the thousand, so their notices and letters are written together. */
async function handOut(tx, subjects) {
    await notifyEach(
        tx,
        subjects.map((one) => ({ ...about(one), ...wordsFor(one, 'new'), employeeId: one.employeeId })),
    );
    const asked = subjects.filter(({ requiresAck }) => requiresAck);
    await queueLetters(
        tx,
        asked.map((one) => letterAbout(one, 'mustRead', [one.employeeId])),
    );
}

/** Gives the notices and e-mails that follow from these `{ subject, before, isAsking }`. No one is told of their own. */
export async function giveNotices(tx, changes, actorId) {
    const personal = [];
    for (const change of changes) {
        const { subject, before } = change;
        if (before || !subject.employeeId) await tellOf(tx, change, unaskedAuthorOf(subject) ?? actorId);
        else if (subject.employeeId !== actorId) personal.push(subject);
    }
    if (personal.length > 0) await handOut(tx, personal);
}
