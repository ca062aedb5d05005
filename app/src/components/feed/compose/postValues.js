import { lightFormat } from 'date-fns/lightFormat';
import { EVERYONE } from '../../../../../rules/audiences';
import { clockIn, dayIn, instantIn } from '../../../../../rules/days';
import { audienceFieldsOf, audienceListsOf, isReleased } from '../../../../../rules/posts';
import { tidied } from '../../../../../rules/questions';
import { wordInputOf, wordValuesOf } from './wordValues';

const audienceOf = (post) => ({ ...EVERYONE, ...audienceListsOf(post) });

/** In the form, an instant is `{ day, time }` on the company's clocks, or null for none. */
const momentOf = (timeZone, instant) =>
    instant
        ? { day: dayIn(timeZone, instant), time: lightFormat(clockIn(timeZone, instant), 'HH:mm') }
        : null;

function instantOf(timeZone, moment) {
    if (!moment) return null;
    return moment.day && moment.time ? instantIn(timeZone, moment.day, moment.time) : '';
}

/** The form's values for a post, or for what there is of a new one. `kept` holds the files it already has. */
export const valuesOf = (timeZone, post) => ({
    ...wordValuesOf(post),
    isAnnouncement: post.isAnnouncement ?? false,
    kept: [...(post.media ?? []), ...(post.attachments ?? [])],
    media: post.localFiles ?? [],
    pdfs: [],
    audience: post.audience ?? audienceOf(post),
    pinned: post.pinned ?? false,
    pinnedUntil: momentOf(timeZone, post.pinnedUntil),
    commentsEnabled: post.commentsEnabled ?? true,
    privateReplies: post.privateReplies ?? false,
    urgent: post.urgent ?? false,
    rollCall: post.rollCall ?? false,
    requiresAck: post.requiresAck ?? false,
    ackDueDay: post.ackDueDay ?? null,
    questions: post.questions?.map((one, at) => ({ right: post.rightChoices?.[at] ?? null, ...one })) ?? [],
    mailing: post.mailing ?? null,
    endsAt: momentOf(timeZone, post.endsAt),
    askAgain: true,
    publishAt: momentOf(timeZone, post.publishAt),
    draft: false,
});

export const localFilesOf = ({ isAnnouncement, media, pdfs }) =>
    isAnnouncement ? [...media, ...pdfs] : media;

/** What the form's values stand for. `post` is the one being edited, if any. */
export function inputOf(timeZone, values, post) {
    const { text, isAnnouncement, audience, pinned, commentsEnabled, requiresAck, askAgain } = values;
    const fileIds = [...values.kept.map(({ fileId }) => fileId), ...localFilesOf(values).map(({ id }) => id)];
    if (!isAnnouncement) return { text, fileIds };
    return {
        ...{ fileIds, isAnnouncement, audience, pinned, commentsEnabled, requiresAck },
        ...wordInputOf(values),
        endsAt: values.urgent && !post?.allClearAt ? null : instantOf(timeZone, values.endsAt),
        pinnedUntil: pinned ? instantOf(timeZone, values.pinnedUntil) : null,
        ackDueDay: requiresAck ? values.ackDueDay : null,
        questions: requiresAck && !values.urgent ? values.questions.map(tidied) : [],
        mailing: values.mailing,
        privateReplies: values.privateReplies,
        urgent: values.urgent,
        rollCall: values.urgent && values.rollCall,
        ...(post && isReleased(post)
            ? { askAgain }
            : { draft: values.draft, publishAt: instantOf(timeZone, values.publishAt) }),
    };
}

/** The input that would leave a post as it is. */
export const inputOfSaved = (timeZone, post) =>
    inputOf(timeZone, { ...valuesOf(timeZone, post), draft: post.draft }, post);

/** An input, or some of it, as the API takes it. */
export const requestOf = ({ audience, ...fields }) => ({
    ...fields,
    ...(audience && audienceFieldsOf(audience)),
});
