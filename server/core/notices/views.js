import * as z from 'zod';
import { NOTICE_KINDS } from '../../../rules/notifications.js';
import { pageOf } from '../../platform/http/schemas.js';
import { wordFields } from '../../platform/wording.js';

export const wordNotices = (ctx, notices) =>
    wordFields(
        ctx,
        notices.map((notice) => ({ ...notice, body: notice.body ?? '' })),
        ['title', 'body'],
    );

export const noticeSchema = z.object({
    id: z.string(),
    kind: z.string(),
    subjectType: z.string(),
    subjectId: z.string(),
    parentId: z.string().nullable(),
    title: z.string(),
    body: z.string(),
    silent: z.boolean(),
    createdAt: z.string(),
});

export const inboxSchema = pageOf(noticeSchema.extend({ readAt: z.string().nullable() }), {
    unreadCount: z.int(),
    unreadBySubject: z.record(z.string(), z.int()),
});

export const settingsSchema = z.object(Object.fromEntries(NOTICE_KINDS.map((kind) => [kind, z.boolean()])));

export const emptySchema = z.object({});
