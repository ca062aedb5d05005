import { EVERYONE } from '../../../rules/audiences.js';
import { inChunks } from '../../platform/database/rows.js';
import { loadAudience } from '../audiences/index.js';

/*
 * A tracked subject is an announcement or a document as this module knows it: its audience, its terms and its
 * `state`, which is `draft`, `live`, `paused` (hidden), `deleted` or `recalled`. `changedVersion` is the last version
 * that HR called a real change, and `ackVersion` the earliest that counts as seen or confirmed.
 */

/** A row of `trackedSubjects`, with its audience as a value. A personal one names its owner. */
export const subjectOf = async (ctx, row) => ({
    ...row,
    isLive: row.state === 'live',
    audience: row.employeeId
        ? { ...EVERYONE, employeeIds: [row.employeeId] }
        : await loadAudience(ctx, row.audienceId),
});

/** Tracked subjects, whoever asks: for jobs, and for callers who have checked access. */
export async function trackedSubjects(ctx, ids) {
    const subjects = [];
    for (const chunk of inChunks(ids)) {
        const rows = ctx.db.selectFrom('trackedSubjects').selectAll().where('subjectId', 'in', chunk);
        for (const row of await rows.execute()) subjects.push(await subjectOf(ctx, row));
    }
    return subjects;
}

export const trackedSubject = async (ctx, id) => (await trackedSubjects(ctx, [id]))[0];

/** A company's subjects and its record change under one lock, so that no version is dropped while it is being confirmed. */
export const lockRecord = (tx, { companyId }) => tx.lock(`record:${companyId}`);

/** Subjects of one company as they are now, held against other changes until the transaction ends. */
export async function lockSubjects(tx, ids) {
    const [any] = await trackedSubjects(tx, ids);
    if (!any) return [];
    await lockRecord(tx, any);
    return trackedSubjects(tx, ids);
}

export const lockSubject = async (tx, id) => (await lockSubjects(tx, [id]))[0];

export async function amendSubjects(tx, ids, fields) {
    for (const chunk of inChunks(ids))
        await tx.db.updateTable('trackedSubjects').set(fields).where('subjectId', 'in', chunk).execute();
}

/** Adds `requiresAck`, `ackVersion` and `ackDueDay` to a query over `table`. `requiresAck` is null where a row is not tracked. */
export const withTerms = (table) => (query) =>
    query.select(({ selectFrom, fn, lit }) => {
        const term = (name) =>
            selectFrom('trackedSubjects')
                .select(`trackedSubjects.${name}`)
                .whereRef('trackedSubjects.subjectId', '=', `${table}.id`);
        return [
            term('requiresAck').as('requiresAck'),
            fn.coalesce(term('ackVersion'), lit(1)).as('ackVersion'),
            term('ackDueDay').as('ackDueDay'),
        ];
    });
