import { sql } from 'kysely';

export async function up({ table, index }) {
    await table('payslipBatches', {
        id: 'key primary',
        seq: 'bigint unique',
        companyId: 'key -> companies',
        uploaderId: 'key -> employees',
        inputHash: 'key',
        state: 'key',
        isComplete: 'boolean',
        year: 'integer null',
        month: 'integer null',
        currency: 'text',
        counts: 'json',
        amountProblems: 'json',
        createdAt: 'key',
    });
    await index('payslipBatches', ['companyId', 'seq']);

    await table(
        'payslipEntries',
        {
            batchId: 'key -> payslipBatches',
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
            reason: 'text null',
            checked: 'boolean',
            netMinor: 'bigint null',
            suggestedMinor: 'bigint null',
            choice: 'key null',
            replacesFileId: 'key null',
            label: 'text null',
            payslipId: 'key null',
        },
        { primaryKey: ['batchId', 'position'] },
    );
    await index('payslipEntries', ['batchId', 'state', 'position']);
    await index('payslipEntries', ['batchId', 'employeeId', 'state']);
    await index('payslipEntries', ['fileId']);
    await index('payslipEntries', ['companyId', 'sha256'], {
        name: 'payslipEntries_unsent',
        where: sql`"payslipId" is null and "fileId" is not null`,
    });

    await table(
        'payslipSpareAmounts',
        { batchId: 'key -> payslipBatches', employeeId: 'key', netMinor: 'bigint' },
        { primaryKey: ['batchId', 'employeeId'] },
    );

    await table('payslips', {
        id: 'key primary',
        seq: 'bigint unique',
        companyId: 'key -> companies',
        employeeId: 'key -> employees',
        batchId: 'key -> payslipBatches',
        year: 'integer',
        month: 'integer',
        label: 'text null',
        netMinor: 'bigint null',
        currency: 'text',
        fileId: 'key',
        sha256: 'key',
        checked: 'boolean',
        viewedAt: 'key null',
        uploadedAt: 'key',
        recalledAt: 'key null',
    });
    await index('payslips', ['employeeId', 'year', 'month', 'seq']);
    await index('payslips', ['batchId', 'recalledAt']);
}
