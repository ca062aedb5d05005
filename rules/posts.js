import * as z from 'zod';
import { audienceListFields, audienceSchema } from './audiences.js';
import { idField, instantField, lineField, textField } from './fields.js';
import { languageField } from './languages.js';
import { addressOf } from './markup.js';
import { MEDIA_MAX } from './media.js';
import { questionsField } from './questions.js';
import { termsFields } from './terms.js';
import { faults } from './wording.js';

export const POST_TEXT_MAX = 2000;
export const POST_TITLE_MAX = 120;
export const COMMENT_TEXT_MAX = 1000;
export const REPORT_REASON_MAX = 300;
export const MOST_POST_ATTACHMENTS = 5;
export const MOST_PINS = 50;
export const MAILINGS = ['title', 'text'];
export const REACTION_KINDS = ['like', 'celebrate', 'support'];

const say = faults('postField', {
    tooManyFiles: 'A post can have at most {most, number} files.',
    textRequired: 'The text is required.',
    noMoment: 'Choose a day and a time.',
    notAnAddress: 'Enter a web address, an e-mail address or a phone number.',
    notAhead: 'Choose a time in the future.',
});

const MOST_FILES = MEDIA_MAX + MOST_POST_ATTACHMENTS;

/** The field of a post that holds each list of its audience. */
export const AUDIENCE_FIELDS = {
    deptIds: 'audienceDeptIds',
    siteIds: 'audienceSiteIds',
    groupIds: 'audienceGroupIds',
    employeeIds: 'audienceEmployeeIds',
};

/** The lists of an audience, under a post's names for them. */
export const audienceFieldsOf = (audience) =>
    Object.fromEntries(Object.entries(AUDIENCE_FIELDS).map(([list, name]) => [name, audience[list]]));

/** The lists of an audience that a post, or a request about one, gives. */
export const audienceListsOf = (fields) =>
    Object.fromEntries(
        Object.entries(AUDIENCE_FIELDS)
            .filter(([, name]) => fields[name] !== undefined)
            .map(([list, name]) => [list, fields[name]]),
    );

const titleField = lineField('The title', POST_TITLE_MAX, { min: 0 })
    .transform((title) => title || null)
    .nullable();

const translationSchema = z.object({
    title: titleField.optional(),
    text: textField('The text', POST_TEXT_MAX),
    isOutdated: z
        .boolean()
        .optional()
        .describe('If absent, it becomes so when the original changes without it.'),
});

// No field has a default here: on a change, an absent field stays as it is.
export const postFields = z
    .object({
        text: textField('The text', POST_TEXT_MAX, { min: 0 }).describe('Only a draft can do without.'),
        fileIds: z
            .array(idField)
            .max(MOST_FILES, say.tooManyFiles({ most: MOST_FILES }))
            .transform((ids) => [...new Set(ids)]),
        isAnnouncement: z.boolean(),
        title: titleField,
        format: z.enum(['plain', 'markdown']).describe('How the text and its translations are read.'),
        translations: z
            .record(languageField, translationSchema)
            .nullable()
            .describe('All of them, by language.'),
        language: languageField.nullable().describe('That of the original, where there are translations.'),
        endsAt: instantField.nullable().describe('When it leaves the feed. Search still finds it.'),
        ...audienceFieldsOf(audienceListFields),
        pinned: z.boolean(),
        pinnedUntil: instantField.nullable(),
        commentsEnabled: z.boolean(),
        privateReplies: z.boolean().describe('New replies are seen only by their writer and the managers.'),
        urgent: z.boolean().describe('Makes it a pinned must-read that covers the screen.'),
        rollCall: z.boolean().describe('An urgent notice then asks for `safe` or `help`.'),
        ...termsFields,
        questions: questionsField,
        mailing: z
            .enum(MAILINGS)
            .nullable()
            .describe('Mails its `title`, or its `text` too. A must-read is mailed by title without.'),
        publishAt: instantField.nullable(),
        draft: z.boolean(),
    })
    .partial();

const OF_ONE_SENDING = [
    'isAnnouncement',
    'fileIds',
    'pinned',
    'pinnedUntil',
    'ackDueDay',
    'publishAt',
    'endsAt',
    'draft',
    // Every announcer reads the templates, and may have to answer these.
    'questions',
    ...Object.values(AUDIENCE_FIELDS),
];

/** What a template keeps of an announcement: its words and settings, without its audience, files and dates. */
export const reusedSchema = postFields.omit(Object.fromEntries(OF_ONE_SENDING.map((name) => [name, true])));

/** An edit of a must-read asks everyone to confirm again unless `askAgain` is false. */
export const postChangeSchema = postFields.extend({
    askAgain: z.boolean().optional(),
    revision: z
        .int()
        .optional()
        .describe('Refuses the change if the post has been edited since this revision.'),
});

export const lacksText = ({ text, draft }) => !text && !draft;

const futureField = z
    .string()
    .min(1, say.noMoment())
    .refine((instant) => Date.parse(instant) > Date.now(), say.notAhead())
    .nullish();

/** The app's form, which holds the audience as one value. */
export const postFormSchema = postChangeSchema
    .extend({
        audience: audienceSchema.optional(),
        publishAt: futureField,
        pinnedUntil: futureField,
        endsAt: z.string().min(1, say.noMoment()).nullish(),
    })
    .refine((input) => !lacksText(input), { path: ['text'], error: say.textRequired() });

export const linkSchema = z.object({
    name: lineField('The text', POST_TEXT_MAX),
    address: z.string().trim().transform(addressOf).refine(Boolean, say.notAnAddress()),
});

export const commentSchema = z.object({ text: textField('The comment', COMMENT_TEXT_MAX) });

export const reportReasonSchema = z.object({ reason: textField('The reason', REPORT_REASON_MAX) });

/** Drafts and scheduled announcements have not gone out yet. */
export const isReleased = ({ state }) => state !== 'draft' && state !== 'scheduled';
