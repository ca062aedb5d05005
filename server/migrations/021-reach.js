import { sql } from 'kysely';

export async function up({ table, index }) {
    await table('trackedSubjects', {
        subjectId: 'key primary',
        subjectType: 'key',
        seq: 'bigint',
        companyId: 'key -> companies',
        authorId: 'key null',
        title: 'text',
        audienceDeptIds: 'json null',
        employeeId: 'key null',
        isLive: 'boolean',
        version: 'integer',
        requiresAck: 'boolean',
        ackVersion: 'integer',
        ackDueDay: 'key null',
        askedAt: 'key',
        autoRemind: 'boolean',
        remindAt: 'key null',
    });
    await index('trackedSubjects', ['companyId', 'employeeId', 'subjectId', 'ackVersion'], {
        name: 'trackedSubjects_mustRead',
        where: sql`"requiresAck" = true and "isLive" = true`,
    });

    await table(
        'receipts',
        {
            subjectId: 'key',
            employeeId: 'key',
            seenAt: 'key',
            seenVersion: 'integer',
            acknowledgedAt: 'key null',
            acknowledgedVersion: 'integer null',
        },
        { primaryKey: ['subjectId', 'employeeId'] },
    );

    await index('receipts', ['subjectId', 'seenVersion', 'acknowledgedVersion']);
    await index('employees', ['companyId', 'id'], {
        name: 'employees_former',
        where: sql`status = 'deactivated'`,
    });

    await table('reminders', {
        id: 'key primary',
        seq: 'bigint',
        subjectId: 'key',
        senderId: 'key null',
        reminded: 'integer',
        createdAt: 'key',
    });
    await index('reminders', ['subjectId', 'seq']);

    await table(
        'mailings',
        { subjectId: 'key', employeeId: 'key', round: 'bigint', heldUntil: 'key null' },
        { primaryKey: ['subjectId', 'employeeId'] },
    );

    await table('presence', { employeeId: 'key primary', onlineAt: 'key' });
}
