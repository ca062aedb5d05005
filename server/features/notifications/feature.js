import * as z from 'zod';
import { pageFields } from '../../../rules/fields.js';
import { pageOf } from '../../platform/http/schemas.js';
import { readInbox } from './inbox.js';
import { deliverNotice } from './send.js';
import { notificationSchema } from './views.js';

export const routes = [
    {
        method: 'GET',
        url: '/notifications',
        access: 'member',
        summary: "List the caller's notifications, newest first",
        query: z.object(pageFields),
        response: pageOf(notificationSchema, { unreadCount: z.int() }),
        handler: (ctx, { viewer, query }) => readInbox(ctx, viewer, query),
    },
];

export const jobs = { 'notifications.deliver': deliverNotice };
