import { sql } from 'kysely';

const ENTRY_COLUMNS = [
    ...[
        'batchId',
        'position',
        'companyId',
        'state',
        'name',
        'fileId',
        'sha256',
        'employeeId',
        'suggestedEmployeeId',
    ],
    ...['year', 'month', 'checked', 'netMinor', 'suggestedMinor', 'choice', 'replacesFileId', 'label'],
];
const PHRASE = { sqlite: sql`json_object`, postgres: sql`jsonb_build_object` };

const verbatim = (text) => ({ code: 'text.verbatim', params: { text } });

async function moveBatches({ db, column, index }) {
    await db.schema.alterTable('payslipBatches').renameTo('batches').execute();
    await column('batches', 'type', 'key null');
    await column('batches', 'details', 'json null');
    await column('batches', 'senderId', 'key null');
    await column('batches', 'publishAt', 'key null');
    const batches = await db.selectFrom('batches').selectAll().execute();
    for (const { id, state, uploaderId, currency, amountProblems } of batches) {
        const problems = amountProblems.map(({ row, message }) => ({ row, message: verbatim(message) }));
        const details = JSON.stringify({
            currency,
            period: null,
            amountProblems: state === 'recalled' ? [] : problems,
        });
        await db
            .updateTable('batches')
            .set({ type: 'payslipBatch', details, senderId: state === 'draft' ? null : uploaderId })
            .where('id', '=', id)
            .execute();
    }
    for (const name of ['currency', 'amountProblems'])
        await db.schema.alterTable('batches').dropColumn(name).execute();
    await db.schema.dropIndex('payslipBatches_companyId_seq').execute();
    await index('batches', ['companyId', 'type', 'seq']);
}

async function moveEntries({ db, dialect, table, index }) {
    await table(
        'batchEntries',
        {
            batchId: 'key -> batches',
            position: 'integer',
            companyId: 'key',
            state: 'key',
            name: 'text',
            fileId: 'key null',
            sha256: 'key null',
            employeeId: 'key null',
            suggestedEmployeeId: 'key null',
            year: 'integer null',
            month: 'integer null',
            label: 'text null',
            reason: 'json null',
            cause: 'key null',
            heldPage: 'integer null',
            checked: 'boolean',
            isDecided: 'boolean',
            choice: 'key null',
            replacesFileId: 'key null',
            subjectId: 'key null',
            sentFileId: 'key null',
            sentAt: 'key null',
            viewedAt: 'key null',
            netMinor: 'bigint null',
            suggestedMinor: 'bigint null',
            tableMinor: 'bigint null',
            printedPeriod: 'json null',
        },
        { primaryKey: ['batchId', 'position'] },
    );
    const object = PHRASE[dialect.name];
    const entries = db
        .selectFrom('payslipEntries as entry')
        .leftJoin('payslips', (join) =>
            join
                .onRef('payslips.id', '=', 'entry.payslipId')
                .onRef('payslips.sha256', '=', 'entry.sha256')
                .on('entry.state', '!=', 'replaced'),
        )
        .select(ENTRY_COLUMNS.map((name) => `entry.${name}`))
        .select(['payslipId', 'payslips.fileId as sentFileId', 'uploadedAt'])
        .select([
            sql`case when entry.state = 'saved' then "viewedAt" end`.as('viewedAt'),
            sql`case when reason is not null then ${object}('code', 'text.verbatim', 'params', ${object}('text', reason)) end`.as(
                'reason',
            ),
            sql`case when entry.state = 'held' then 'batch.cause.unrecorded' end`.as('cause'),
            // The release did not note decisions. These are sure to be ones.
            sql`choice is not null or entry.state in ('discarded', 'replaced')`.as('isDecided'),
        ]);
    await db
        .insertInto('batchEntries')
        .columns([
            ...ENTRY_COLUMNS,
            'subjectId',
            'sentFileId',
            'sentAt',
            'viewedAt',
            'reason',
            'cause',
            'isDecided',
        ])
        .expression(entries)
        .execute();
    await db.schema.dropTable('payslipEntries').execute();

    await index('batchEntries', ['batchId', 'state', 'position']);
    await index('batchEntries', ['batchId', 'employeeId', 'state']);
    await index('batchEntries', ['fileId']);
    await index('batchEntries', ['replacesFileId'], { where: sql`"replacesFileId" is not null` });
    await index('batchEntries', ['companyId', 'sha256'], {
        name: 'batchEntries_unsent',
        where: sql`"subjectId" is null`,
    });
}

/** The release kept no id for a replaced file. It is the one that was opened before the next batch sent another. */
const findReplacedFiles = (db) =>
    sql`update "batchEntries" set "sentFileId" = (
        select opens."fileId" from opens, batches, payslips
        where opens."subjectId" = "batchEntries"."subjectId" and payslips.id = opens."subjectId"
            and batches.id = "batchEntries"."batchId"
            and opens."fileId" <> payslips."fileId" and opens."openedAt" >= batches."createdAt"
        order by opens.seq limit 1
    ) where state = 'replaced' and "subjectId" is not null`.execute(db);

async function forgetRecalledAmounts(db) {
    const blank = { netMinor: null, label: null };
    await db.updateTable('payslips').set(blank).where('recalledAt', 'is not', null).execute();
    await db
        .updateTable('batchEntries')
        .set({ ...blank, suggestedMinor: null })
        .where('state', 'in', ['recalled', 'discarded', 'replaced'])
        .execute();
    const recalled = db.selectFrom('batches').select('id').where('state', '=', 'recalled');
    await db.deleteFrom('payslipTableAmounts').where('batchId', 'in', recalled).execute();
}

/** A recall that the release left half done ends access now, and a job does the rest. */
async function finishRecalls(db) {
    const withFiles = db.selectFrom('batchEntries').select('batchId').where('fileId', 'is not', null);
    const batches = db
        .selectFrom('batches')
        .selectAll()
        .where('state', '=', 'recalled')
        .where('id', 'in', withFiles);
    for (const { id, companyId, createdAt } of await batches.execute()) {
        await db
            .updateTable('payslips')
            .set({ recalledAt: new Date().toISOString() })
            .where('batchId', '=', id)
            .where('recalledAt', 'is', null)
            .execute();
        const job = {
            name: 'payslipBatch.close',
            payload: JSON.stringify({ id, companyId }),
            runAt: createdAt,
        };
        await db
            .insertInto('jobs')
            .values({ ...job, key: `batch.close:${id}`, attempts: 0 })
            .execute();
    }
}

export async function up(tools) {
    const { db, table, index } = tools;
    await moveBatches(tools);
    await moveEntries(tools);
    await db.schema.alterTable('payslipSpareAmounts').renameTo('payslipTableAmounts').execute();
    await table('batchSources', { batchId: 'key primary', fileIds: 'json' });
    await index('opens', ['fileId', 'seq']);
    await findReplacedFiles(db);
    await forgetRecalledAmounts(db);
    await finishRecalls(db);
}
