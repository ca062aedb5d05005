import { phrases } from '../../../rules/wording.js';

const say = phrases('reportErasure', { title: 'Reports of posts and comments' });

export const holdings = {
    reports: {
        title: say.title,
        rowsOf: (ctx, { id }) =>
            ctx.db
                .selectFrom('reports')
                .select(['createdAt as at', 'reason as text', 'status'])
                .where('reporterId', '=', id),
        erase: (tx, { person }) =>
            tx.db.updateTable('reports').set({ reason: '' }).where('reporterId', '=', person.id).execute(),
    },
};
