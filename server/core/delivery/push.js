import * as z from 'zod';
import { emit } from '../../platform/events.js';
import { wordFields } from '../../platform/wording.js';
import { deliverable } from './access.js';

export const noticeSchema = z.object({
    id: z.string(),
    kind: z.string(),
    subjectType: z.string(),
    subjectId: z.string(),
    parentId: z.string().nullable(),
    title: z.string(),
    body: z.string(),
    silent: z.boolean(),
    createdAt: z.string(),
});

export const wordNotices = (ctx, notices, language) =>
    wordFields(
        ctx,
        notices.map((notice) => ({ ...notice, body: notice.body ?? '' })),
        ['title', 'body'],
        language,
    );

/** After the commit, hands notices to the devices of those who hold them, or only of `employeeIds`. */
export const queuePush = (tx, seqs, employeeIds) => tx.enqueue('delivery.push', { seqs, employeeIds });

const copiesOf = (ctx, { seqs, employeeIds }) =>
    ctx.db
        .selectFrom('notifications')
        .innerJoin('notices', 'notices.seq', 'notifications.noticeSeq')
        .innerJoin('companies', 'companies.id', 'notices.companyId')
        .leftJoin('mutedKinds', (join) =>
            join
                .onRef('mutedKinds.employeeId', '=', 'notifications.employeeId')
                .onRef('mutedKinds.kind', '=', 'notices.kind'),
        )
        .select(['notices.seq', 'notifications.employeeId', 'mutedKinds.kind as mutedKind'])
        .select(['recipient.language', 'recipient.deviceLanguage', 'companies.language as companyLanguage'])
        .where('notifications.noticeSeq', 'in', seqs)
        .$if(Boolean(employeeIds), (copies) => copies.where('notifications.employeeId', 'in', employeeIds));

const noticesBySeq = async (ctx, stored, language) =>
    new Map((await wordNotices(ctx, stored, language)).map((notice) => [notice.seq, notice]));

/**
 * The server's side of the push gateway. With no vendor, the way to a device is its open socket. A person who has
 * turned the notice's kind off still gets it, for their badge, marked `silent`.
 */
export async function sendPush(ctx, job) {
    const copies = await deliverable(ctx, copiesOf(ctx, job), 'notices', 'notifications.employeeId');
    const stored = await ctx.db.selectFrom('notices').selectAll().where('seq', 'in', job.seqs).execute();
    const worded = new Map();
    const pushes = new Map();
    for (const { seq, employeeId, mutedKind, companyLanguage, ...reader } of copies) {
        const language = ctx.languages.of(reader, { language: companyLanguage });
        if (!worded.has(language)) worded.set(language, await noticesBySeq(ctx, stored, language));
        const notices = worded.get(language);
        if (!notices.has(seq)) continue;
        const key = `${seq} ${mutedKind} ${language.code}`;
        if (!pushes.has(key))
            pushes.set(key, { data: { ...notices.get(seq), silent: Boolean(mutedKind) }, employeeIds: [] });
        pushes.get(key).employeeIds.push(employeeId);
    }
    await ctx.transaction((tx) => {
        for (const { data, employeeIds } of pushes.values()) {
            const address = { companyId: data.companyId, to: { employeeIds } };
            emit(tx, { ...address, type: 'notification.created', schema: noticeSchema, data });
        }
    });
}
