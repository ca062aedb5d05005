import { mapPage, paginate } from '../../platform/database/paging.js';
import { conflict } from '../../platform/errors.js';
import { colleagueOf, withColleague } from '../../core/people/index.js';
import { tellActor } from './events.js';
import { postRow } from './queries.js';
import { lockLivePost, saveCounts } from './store.js';
import { postView } from './views.js';
import { say } from './wording.js';

const reactorOf = colleagueOf('employee');

/** Makes `kind` the viewer's one reaction to a post; null takes it back. */
export const setReaction = (ctx, viewer, postId, kind) =>
    ctx.transaction(async (tx) => {
        const before = await lockLivePost(tx, viewer, postId);
        if (kind === before.myReaction) return postView(tx, viewer, before);
        if (kind && before.urgent) throw conflict(say.noReactions());
        const own = { postId, employeeId: viewer.id };
        const counts = {};
        if (before.myReaction) {
            await tx.db
                .deleteFrom('reactions')
                .where((eb) => eb.and(own))
                .execute();
            counts[`${before.myReaction}Count`] = before[`${before.myReaction}Count`] - 1;
        }
        if (kind) {
            await tx.db
                .insertInto('reactions')
                .values({ ...own, kind, createdAt: tx.now() })
                .execute();
            counts[`${kind}Count`] = before[`${kind}Count`] + 1;
        }
        const post = await saveCounts(tx, { ...before, myReaction: kind }, counts);
        tellActor(tx, viewer, post, 'post.reacted');
        return postView(tx, viewer, post);
    });

export async function listReactions(ctx, viewer, postId, page) {
    await postRow(ctx, viewer, postId);
    const reactions = ctx.db
        .selectFrom('reactions')
        .selectAll('reactions')
        .$call(withColleague('reactions.employeeId', 'employee'))
        .where('postId', '=', postId);
    const rows = await paginate(reactions, page, { by: { 'reactions.employeeId': 'string' } });
    return mapPage(rows, (row) => ({ ...row, employee: reactorOf(ctx, viewer, row) }));
}
