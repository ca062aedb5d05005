import { phrases } from '../../../rules/wording.js';
import { mentionsAny } from '../../platform/database/mentions.js';
import { subjectIsVisible } from '../../platform/subjects.js';

const say = phrases('noticeErasure', { title: 'Notifications' });

export const holdings = {
    notices: {
        title: say.title,
        rowsOf: (ctx, person, viewer) =>
            ctx.db
                .selectFrom('notifications')
                .innerJoin('notices', 'notices.seq', 'notifications.noticeSeq')
                .select(['createdAt as at', 'kind', 'title as text', 'readAt'])
                .where('employeeId', '=', person.id)
                .where(subjectIsVisible(ctx, viewer, 'notices')),
        async erase(tx, { person, aliases }) {
            for (const table of ['notifications', 'mutedKinds', 'pushTokens', 'letters'])
                await tx.db.deleteFrom(table).where('employeeId', '=', person.id).execute();
            const naming = await tx.db
                .deleteFrom('notices')
                .where('companyId', '=', person.companyId)
                .where((eb) => eb.or(['title', 'body'].map((column) => mentionsAny(tx, column, aliases)(eb))))
                .returning('seq')
                .execute();
            if (naming.length > 0)
                await tx.enqueue('notifications.clear', { seqs: naming.map(({ seq }) => seq) });
        },
    },
};
