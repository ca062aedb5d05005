import * as z from 'zod';
import { audienceField, idField, lineField, textField } from './fields.js';

export const POST_TEXT_MAX = 2000;
export const POST_TITLE_MAX = 120;

const postFields = z.object({
    text: textField('The text', POST_TEXT_MAX),
    title: lineField('The title', POST_TITLE_MAX, { min: 0 }).nullable().optional(),
    pinned: z.boolean().optional(),
    audienceDeptIds: audienceField.optional(),
});

export const newPostSchema = postFields.extend({
    id: idField.optional(),
    isAnnouncement: z.boolean().default(false),
});

export const postChangeSchema = postFields.partial();
