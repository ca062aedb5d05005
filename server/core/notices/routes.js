import * as z from 'zod';
import { idField, lineField } from '../../../rules/fields.js';
import { pageFields } from '../../platform/http/listFields.js';
import { NO_CONTENT } from '../../platform/http/schemas.js';
import { markRead, readInbox } from './inbox.js';
import { setPushToken } from './devices.js';
import { changeSettings, readSettings } from './settings.js';
import { inboxSchema, settingsSchema } from './views.js';

const idsField = z.array(idField).min(1).max(100).optional();

export const routes = [
    {
        method: 'GET',
        url: '/notifications',
        access: 'member',
        summary: "List the caller's notifications, newest first",
        query: z.object({ ...pageFields, unread: z.stringbool().optional() }),
        response: inboxSchema,
        handler: (ctx, { viewer, query }) => readInbox(ctx, viewer, query),
    },
    {
        method: 'POST',
        url: '/notifications/read',
        access: 'member',
        summary: 'Mark notifications read: by id, by subject, or all',
        body: z.object({ ids: idsField, subjectIds: idsField }),
        response: NO_CONTENT,
        handler: (ctx, { viewer, body }) => ctx.transaction((tx) => markRead(tx, viewer, body)),
    },
    {
        method: 'GET',
        url: '/notifications/settings',
        access: 'member',
        summary: "Read which kinds of notice raise a notification on the caller's devices",
        response: settingsSchema,
        handler: (ctx, { viewer }) => readSettings(ctx, viewer),
    },
    {
        method: 'PATCH',
        url: '/notifications/settings',
        access: 'member',
        summary: 'Turn device notifications on or off by kind',
        body: settingsSchema.partial().strict(),
        response: settingsSchema,
        handler: (ctx, { viewer, body }) => changeSettings(ctx, viewer, body),
    },
    {
        method: 'PUT',
        url: '/notifications/device',
        access: 'member',
        summary: "Register this sign-in's push token, or with null remove it",
        body: z.object({ token: lineField('The token', 500).nullable() }),
        response: NO_CONTENT,
        handler: (ctx, { viewer, body }) => setPushToken(ctx, viewer, body.token),
    },
];
