import { lightFormat } from 'date-fns/lightFormat';
import * as z from 'zod';
import { clockIn, dayIn, instantIn } from '../../../../../rules/days';
import { isReleased, postChangeSchema } from '../../../../../rules/posts';

const futureField = z
    .string()
    .min(1, 'Choose a day and a time.')
    .refine((instant) => Date.parse(instant) > Date.now(), 'Choose a time in the future.')
    .nullish();

export const postFormSchema = postChangeSchema
    .required({ text: true })
    .extend({ publishAt: futureField, pinnedUntil: futureField });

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
    text: post.text ?? '',
    title: post.title ?? '',
    isAnnouncement: post.isAnnouncement ?? false,
    kept: [...(post.media ?? []), ...(post.attachments ?? [])],
    media: post.localFiles ?? [],
    pdfs: [],
    audienceDeptIds: post.audienceDeptIds ?? null,
    pinned: post.pinned ?? false,
    pinnedUntil: momentOf(timeZone, post.pinnedUntil),
    commentsEnabled: post.commentsEnabled ?? true,
    requiresAck: post.requiresAck ?? false,
    ackDueDay: post.ackDueDay ?? null,
    askAgain: true,
    publishAt: momentOf(timeZone, post.publishAt),
    draft: false,
});

export const localFilesOf = ({ isAnnouncement, media, pdfs }) =>
    isAnnouncement ? [...media, ...pdfs] : media;

/** The request that the form's values stand for. `post` is the one being edited, if any. */
export function requestOf(timeZone, values, post) {
    const { text, isAnnouncement, title, audienceDeptIds, pinned, commentsEnabled, requiresAck, askAgain } =
        values;
    const fileIds = [...values.kept.map(({ fileId }) => fileId), ...localFilesOf(values).map(({ id }) => id)];
    if (!isAnnouncement) return { text, fileIds };
    return {
        ...{ text, fileIds, isAnnouncement, title, audienceDeptIds, pinned, commentsEnabled, requiresAck },
        pinnedUntil: pinned ? instantOf(timeZone, values.pinnedUntil) : null,
        ackDueDay: requiresAck ? values.ackDueDay : null,
        ...(post && isReleased(post)
            ? { askAgain }
            : { draft: values.draft, publishAt: instantOf(timeZone, values.publishAt) }),
    };
}
