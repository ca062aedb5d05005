import * as z from 'zod';
import { isInForce } from '../../../rules/urgent.js';
import { withReceipt } from '../../core/confirmations/index.js';
import { emit } from '../../platform/events.js';
import { isAddressedTo, isLive, translationsSchema, wordsOf, wordsSchema } from '../feed/index.js';

/* The urgent notices that are in force for a person: what covers their screen, and what they have answered. */

export const ownAnswerSchema = z.object({
    id: z.string(),
    answer: z.string().nullable().describe('safe or help'),
    isMarked: z.boolean().describe('Someone else answered for the caller.'),
});

export const urgentNoticeSchema = ownAnswerSchema.extend({
    version: z.int(),
    ...wordsSchema.shape,
    ...translationsSchema.shape,
    rollCall: z.boolean(),
    createdAt: z.string(),
    isOwed: z.boolean().describe('The caller has yet to answer or confirm.'),
});

const noticeView = (post, own) => ({ ...post, ...wordsOf(post), rollCall: Boolean(post.rollCall), ...own });

export async function listInForce(ctx, viewer) {
    const rows = await ctx.db
        .selectFrom('posts')
        .leftJoin('rollCallAnswers as own', (join) =>
            join.onRef('own.postId', '=', 'posts.id').on('own.employeeId', '=', viewer.id),
        )
        .selectAll('posts')
        .select(['own.answer', 'own.authorId as answererId'])
        .$call(withReceipt('posts', viewer.id))
        .where('posts.companyId', '=', viewer.companyId)
        .where('posts.pinOrder', 'is not', null)
        .where('posts.urgent', '=', true)
        .where(isLive)
        .where(isAddressedTo(viewer))
        .orderBy('posts.pinOrder', 'desc')
        .execute();
    return rows.filter(isInForce).map((row) =>
        noticeView(row, {
            isMarked: Boolean(row.answer) && row.answererId !== viewer.id,
            isOwed: !row.acknowledgedAt && row.authorId !== viewer.id,
        }),
    );
}

const isSounding = (post) => post?.state === 'visible' && isInForce(post);

/** The feed's `saved` hook. A new notice is sent whole and ahead of every other event, so that no app must fetch it. */
export function tellOfUrgency(tx, { post, before }) {
    const tell = (type, { companyId, audience }, more) =>
        emit(tx, {
            companyId,
            to: { audience },
            type,
            schema: z.object({ id: z.string() }),
            data: post,
            ...more,
        });
    if (isSounding(post) && !isSounding(before) && before?.state !== 'hidden') {
        const author = { employeeIds: [post.authorId] };
        const data = noticeView(post, { answer: null, isMarked: false, isOwed: true });
        tell('urgent.raised', post, { except: author, schema: urgentNoticeSchema, data, goesFirst: true });
        tell('urgent.changed', post, { to: author });
    } else if (isSounding(post)) {
        tell('urgent.changed', post);
        if (before.audienceId !== post.audienceId)
            tell('urgent.ended', before, { except: { audience: post.audience } });
    } else if (isSounding(before)) tell('urgent.ended', before);
}
