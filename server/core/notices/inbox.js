import { sql } from 'kysely';
import { mapPage, seqBefore, toPage } from '../../platform/database/paging.js';
import { preparedFor } from '../permissions/index.js';
import { countAll } from '../../platform/database/rows.js';
import { emit } from '../../platform/events.js';
import { subjectIsVisible } from '../../platform/subjects.js';
import { wordNotices } from '../delivery/index.js';
import { mutedKindsOf } from './settings.js';
import { emptySchema } from './views.js';

// Badges stop at "99+", and counting on would cost a person who never reads more each month.
const MOST_COUNTED = 200;

const noticesOf = (ctx, viewer) =>
    ctx.db
        .selectFrom('notifications')
        .innerJoin('notices', 'notices.seq', 'notifications.noticeSeq')
        .where('notifications.employeeId', '=', viewer.id);

/** For each type of subject, how many unread notices are about one that the viewer may still see. */
const countUnread = preparedFor((ctx, viewer) => {
    const counts = Object.entries(ctx.registry.subjects).map(([type, { table, visibleTo }]) => {
        const subject = ctx.db
            .selectFrom(table)
            .select(`${table}.id`)
            .whereRef(`${table}.id`, '=', 'notices.subjectId')
            .where(visibleTo(ctx, viewer));
        const unread = noticesOf(ctx, viewer)
            .select('noticeSeq')
            .where('notifications.subjectType', '=', sql.lit(type))
            .where('readAt', 'is', null)
            .where(subject, 'is not', null)
            .limit(sql.lit(MOST_COUNTED));
        return ctx.db.selectFrom(unread.as('unread')).select(countAll).as(type);
    });
    return ctx.db.selectNoFrom(counts);
});

const [allNotices, unreadNotices] = [false, true].map((isUnreadOnly) =>
    preparedFor((ctx, viewer, $) =>
        noticesOf(ctx, viewer)
            .selectAll('notices')
            .select('readAt')
            .where('noticeSeq', '<', $.before)
            .$if(isUnreadOnly, (all) => all.where('readAt', 'is', null))
            .where(subjectIsVisible(ctx, viewer, 'notices'))
            .orderBy('noticeSeq', 'desc')
            .limit($.limit),
    ),
);

export async function readInbox(ctx, viewer, { unread, limit, cursor }) {
    const before = seqBefore(cursor);
    const [rows, [unreadBySubject], muted] = await Promise.all([
        (unread ? unreadNotices : allNotices)(ctx, viewer, { before, limit: limit + 1 }),
        countUnread(ctx, viewer),
        mutedKindsOf(ctx, viewer),
    ]);
    return {
        ...mapPage(
            toPage(await wordNotices(ctx, rows, viewer.language), limit, ({ seq }) => [seq]),
            (notice) => ({ ...notice, silent: muted.includes(notice.kind) }),
        ),
        unreadCount: Object.values(unreadBySubject).reduce((sum, count) => sum + count, 0),
        unreadBySubject,
    };
}

/** Tells these people's devices to read their inbox again. */
export const inboxChanged = (tx, companyId, to) =>
    emit(tx, {
        companyId,
        to,
        type: 'notifications.changed',
        schema: emptySchema,
        data: {},
    });

/** Marks the viewer's notices read: all of them, or those that fit each of the lists given. */
export async function markRead(tx, viewer, { ids, subjectIds, kinds }) {
    const filters = [
        ids && ((eb) => eb('id', 'in', ids)),
        subjectIds && ((eb) => eb('subjectId', 'in', subjectIds).or('parentId', 'in', subjectIds)),
        kinds && ((eb) => eb('kind', 'in', kinds)),
    ].filter(Boolean);
    const chosen = filters.reduce(
        (notices, filter) => notices.where(filter),
        tx.db.selectFrom('notices').select('seq'),
    );
    const { numUpdatedRows } = await tx.db
        .updateTable('notifications')
        .set({ readAt: tx.now() })
        .where('employeeId', '=', viewer.id)
        .where('readAt', 'is', null)
        .$if(filters.length > 0, (unread) => unread.where('noticeSeq', 'in', chosen))
        .executeTakeFirst();
    if (numUpdatedRows > 0) inboxChanged(tx, viewer.companyId, { employeeIds: [viewer.id] });
}
