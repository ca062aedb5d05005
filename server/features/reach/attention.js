import { sql } from 'kysely';
import { NO_DUE_DAY } from '../../../rules/reach.js';
import { paginate } from '../../platform/database/paging.js';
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

/** What waits for the viewer's confirmation, soonest due first. */
export function listMustReads(ctx, viewer, page) {
    const [own, shared] = addressedTo(ctx, viewer).map((isAddressed) =>
        unconfirmed(ctx, viewer, isAddressed),
    );
    const waiting = trackedFor(ctx, viewer)
        .select((eb) => eb.fn.coalesce('ackDueDay', sql.lit(NO_DUE_DAY)).as('dueKey'))
        .where('subjectId', 'in', own.unionAll(shared));
    return paginate(ctx.db.selectFrom(waiting.as('waiting')).selectAll(), page, {
        by: { dueKey: 'string', seq: 'number' },
        direction: 'asc',
    });
}
