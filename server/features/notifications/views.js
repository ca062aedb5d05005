import * as z from 'zod';

export const noticeSchema = z.object({
    id: z.string(),
    kind: z.string(),
    subjectType: z.string(),
    subjectId: z.string(),
    title: z.string(),
    body: z.string(),
    createdAt: z.string(),
});

export const notificationSchema = noticeSchema.extend({ readAt: z.string().nullable() });
