import { sql } from 'kysely';
import { NO_DUE_DAY } from '../../../rules/reach.js';
import { lookUp } from '../../../rules/wording.js';
import { readCursor, toPage } from '../../platform/database/paging.js';
import { subjectIsVisible } from '../../platform/subjects.js';
import { wordFields } from '../../platform/wording.js';
import { preparedFor, FORMER_STATUSES } from '../permissions/index.js';
import { addressedTo, shownOf } from './access.js';

/** A query over `trackedSubjects` for the must-reads that are out. */
export const liveMustReads = (ctx, { companyId }) =>
    ctx.db
        .selectFrom('trackedSubjects')
        .where('trackedSubjects.companyId', '=', companyId)
        .where('requiresAck', '=', sql.lit(true))
        .where('state', '=', sql.lit('live'));

/** The ids of must-reads that `isAddressed` picks and the person has not confirmed. */
const unconfirmed = (ctx, person, isAddressed) =>
    liveMustReads(ctx, person)
        .select('trackedSubjects.subjectId')
        .where(
            ({ selectFrom }) =>
                selectFrom('receipts')
                    .select('acknowledgedVersion')
                    .whereRef('receipts.subjectId', '=', 'trackedSubjects.subjectId')
                    .where('receipts.employeeId', '=', person.id)
                    .whereRef('acknowledgedVersion', '>=', 'trackedSubjects.ackVersion'),
            'is',
            null,
        )
        .where(isAddressed);

const dueKey = sql`coalesce("ackDueDay", ${sql.lit(NO_DUE_DAY)})`;

function owedBy(ctx, person, { dueDay, seq, limit }) {
    const [own, shared] = addressedTo(person).map((isAddressed) => unconfirmed(ctx, person, isAddressed));
    return ctx.db
        .selectFrom('trackedSubjects')
        .selectAll()
        .select(({ selectFrom }) =>
            selectFrom('toldPeople')
                .select('day')
                .whereRef('toldPeople.subjectId', '=', 'trackedSubjects.subjectId')
                .where('toldPeople.employeeId', '=', person.id)
                .whereRef('toldPeople.version', '>=', 'trackedSubjects.ackVersion')
                .as('toldDay'),
        )
        .where('subjectId', 'in', own.unionAll(shared))
        .where(sql`(${dueKey}, seq)`, '>', sql`(${dueDay}, ${seq})`)
        .orderBy(dueKey)
        .orderBy('seq')
        .limit(limit);
}

const ownRows = preparedFor((ctx, viewer, $) =>
    owedBy(ctx, viewer, $).where(subjectIsVisible(ctx, viewer, 'trackedSubjects')),
);

/** An announcement may have a title in the reader's language. */
function withOwnTitles(ctx, rows, language) {
    const titled = (row) =>
        row.subjectType === 'post' ? { ...row, title: lookUp('subject', row.subjectId) } : row;
    return wordFields(ctx, rows.map(titled), ['title'], language);
}

/** What waits for a person's confirmation, soonest due first. Someone who has left owes nothing. */
export async function listMustReads(ctx, viewer, person, { limit, cursor }) {
    const [dueDay, seq] = cursor ? readCursor(cursor, ['string', 'number']) : ['', 0];
    const from = { dueDay, seq, limit: FORMER_STATUSES.includes(person.status) ? 0 : limit + 1 };
    const rows = await (person.id === viewer.id
        ? ownRows(ctx, viewer, from)
        : owedBy(ctx, person, from)
              .where(shownOf(ctx, viewer, person))
              .execute());
    return toPage(await withOwnTitles(ctx, rows, viewer.language), limit, (row) => [
        row.ackDueDay ?? NO_DUE_DAY,
        row.seq,
    ]);
}
