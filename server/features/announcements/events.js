import * as z from 'zod';
import { isReleased } from '../../../rules/posts.js';
import { extentOf } from '../../core/audiences/index.js';
import { WHOLE_COMPANY, holdersOf } from '../../core/permissions/index.js';
import { emit } from '../../platform/events.js';

const schema = z.object({ id: z.string() });

/** The feed's `isManagedBy`, as the `to` of an event. */
async function managersOf(tx, post) {
    if (!post || post.state === 'deleted') return {};
    const over = await extentOf(tx, post.audience);
    if (isReleased(post)) return { permission: 'announce', over };
    const holders = await holdersOf(tx, post.companyId, 'announce', over);
    const employeeIds = holders.map(({ id }) => id).filter((id) => id === post.authorId);
    return { permission: 'announce', over: WHOLE_COMPANY, employeeIds };
}

/** Has those who manage an announcement, or did `before`, read it again: their list has drafts, of which no feed hears. */
export async function tellManagers(tx, post, before) {
    const event = {
        companyId: post.companyId,
        channel: 'feed',
        type: 'announcement.changed',
        schema,
        data: post,
    };
    const to = await managersOf(tx, post);
    emit(tx, { ...event, to });
    if (before) emit(tx, { ...event, to: await managersOf(tx, before), except: to });
}
