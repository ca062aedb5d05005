import { sql } from 'kysely';
import { NO_DUE_DAY } from '../../../rules/reach.js';
import { readCursor, toPage } from '../../platform/database/paging.js';
import { preparedFor } from '../permissions/index.js';
import { addressedTo, trackedFor } from './access.js';

/** The ids of must-reads that `isAddressed` picks and the viewer has not confirmed. */
const unconfirmed = (ctx, viewer, isAddressed) =>
    ctx.db
        .selectFrom('trackedSubjects')
        .select('trackedSubjects.subjectId')
        .where('trackedSubjects.companyId', '=', viewer.companyId)
        .where('requiresAck', '=', sql.lit(true))
        .where('isLive', '=', sql.lit(true))
        .where(
            ({ selectFrom }) =>
                selectFrom('receipts')
                    .select('acknowledgedVersion')
                    .whereRef('receipts.subjectId', '=', 'trackedSubjects.subjectId')
                    .where('receipts.employeeId', '=', viewer.id)
                    .whereRef('acknowledgedVersion', '>=', 'trackedSubjects.ackVersion'),
            'is',
            null,
        )
        .where(isAddressed);

const dueKey = sql`coalesce("ackDueDay", ${sql.lit(NO_DUE_DAY)})`;

const waitingRows = preparedFor((ctx, viewer, $) => {
    const [own, shared] = addressedTo(ctx, viewer).map((isAddressed) =>
        unconfirmed(ctx, viewer, isAddressed),
    );
    return trackedFor(ctx, viewer)
        .where('subjectId', 'in', own.unionAll(shared))
        .where(sql`(${dueKey}, seq)`, '>', sql`(${$.dueDay}, ${$.seq})`)
        .orderBy(dueKey)
        .orderBy('seq')
        .limit($.limit);
});

/** What waits for the viewer's confirmation, soonest due first. */
export async function listMustReads(ctx, viewer, { limit, cursor }) {
    const [dueDay, seq] = cursor ? readCursor(cursor, ['string', 'number']) : ['', 0];
    const rows = await waitingRows(ctx, viewer, { dueDay, seq, limit: limit + 1 });
    return toPage(rows, limit, (row) => [row.ackDueDay ?? NO_DUE_DAY, row.seq]);
}
