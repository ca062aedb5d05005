import * as z from 'zod';
import { NOTICE_KINDS } from '../../../rules/notifications.js';
import { pageOf } from '../../platform/http/schemas.js';
import { noticeSchema } from '../delivery/index.js';

export const inboxSchema = pageOf(noticeSchema.extend({ readAt: z.string().nullable() }), {
    unreadCount: z.int(),
    unreadBySubject: z.record(z.string(), z.int()),
});

export const settingsSchema = z.object(Object.fromEntries(NOTICE_KINDS.map((kind) => [kind, z.boolean()])));

export const emptySchema = z.object({});
