import { paginate } from '../../platform/database/paging.js';
import { countOf } from '../../platform/database/rows.js';
import { subjectIsVisible } from '../../platform/subjects.js';

const inboxOf = (ctx, viewer) =>
    ctx.db
        .selectFrom('notifications')
        .innerJoin('notices', 'notices.seq', 'notifications.noticeSeq')
        .where('notifications.employeeId', '=', viewer.id)
        .where(subjectIsVisible(ctx, viewer, 'notices'));

export async function readInbox(ctx, viewer, page) {
    const notifications = inboxOf(ctx, viewer).selectAll('notices').select('readAt');
    return {
        ...(await paginate(notifications, page, { by: { 'notifications.noticeSeq': 'number' } })),
        unreadCount: await countOf(inboxOf(ctx, viewer).where('readAt', 'is', null)),
    };
}
