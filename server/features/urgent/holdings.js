import { say } from './wording.js';

export const holdings = {
    rollCallAnswers: {
        title: say.answers,
        rowsOf: (ctx, { id }) =>
            ctx.db
                .selectFrom('rollCallAnswers')
                .select(['answeredAt as at', 'answer as text', 'postId', 'authorId'])
                .where('employeeId', '=', id),
        erase: (tx, { person }) =>
            tx.db.deleteFrom('rollCallAnswers').where('employeeId', '=', person.id).execute(),
    },
};
