import { phrases } from '../../../rules/wording.js';
import { withdrawNotices } from '../../core/notices/index.js';
import { isOpenTo } from './access.js';
import { deleteComment } from './comments.js';
import { fileIdsOf } from './files.js';
import { deletePost } from './write.js';

const say = phrases('feedErasure', {
    posts: 'Posts',
    comments: 'Comments',
    replies: 'Private replies',
    reactions: 'Reactions',
});

const writtenBy = (table) => (ctx, person) =>
    ctx.db
        .selectFrom(table)
        .select(['id', 'createdAt as at', 'text', 'state', 'editedAt'])
        .where((eb) => eb.and({ companyId: person.companyId, authorId: person.id }))
        .where('state', '!=', 'deleted');

// An announcement is the company's word, and stays.
const postsOf = (ctx, person) =>
    writtenBy('posts')(ctx, person).select('files').where('isAnnouncement', '=', false);

const openCommentsOf = (ctx, person) => writtenBy('comments')(ctx, person).where('employeeId', 'is', null);

/** What a person wrote privately, and what was answered to them. */
const isPrivateOf =
    ({ id, companyId }) =>
    (eb) =>
        eb.and([
            eb('comments.companyId', '=', companyId),
            eb('comments.state', '!=', 'deleted'),
            eb('comments.employeeId', 'is not', null),
            eb('comments.employeeId', '=', id).or('comments.authorId', '=', id),
        ]);

async function erasePrivateReplies(tx, { person }) {
    const erased = await tx.db
        .updateTable('comments')
        .set({ state: 'deleted', text: '' })
        .where(isPrivateOf(person))
        .returning('id')
        .execute();
    await withdrawNotices(
        tx,
        person.companyId,
        erased.map(({ id }) => id),
    );
}

/** As their author, with the eraser's sight of what is hidden. */
const deleteEach =
    (rowsOf, remove) =>
    async (tx, { person, actor }) => {
        for (const { id } of await rowsOf(tx, person).execute())
            await remove(tx, { ...actor, id: person.id }, id);
    };

export const holdings = {
    posts: {
        title: say.posts,
        rowsOf: postsOf,
        filesOf: async (ctx, person) =>
            (await postsOf(ctx, person).where('state', '=', 'visible').execute())
                .flatMap(fileIdsOf)
                .map((fileId) => ({ fileId })),
        erase: deleteEach(postsOf, deletePost),
    },
    comments: {
        title: say.comments,
        rowsOf: (ctx, person) => openCommentsOf(ctx, person).select('postId'),
        erase: deleteEach(openCommentsOf, deleteComment),
    },
    privateReplies: {
        title: say.replies,
        rowsOf: (ctx, person, viewer) =>
            ctx.db
                .selectFrom('comments')
                .select(['id', 'createdAt as at', 'text', 'postId', 'authorId'])
                .where(isPrivateOf(person))
                .where(isOpenTo(viewer)),
        erase: erasePrivateReplies,
    },
    reactions: {
        title: say.reactions,
        isKept: true,
        rowsOf: (ctx, { id }) =>
            ctx.db
                .selectFrom('reactions')
                .select(['createdAt as at', 'kind as text', 'postId'])
                .where('employeeId', '=', id),
    },
};
