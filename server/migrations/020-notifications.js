export async function up({ table, index }) {
    await table('notices', {
        seq: 'bigint primary',
        id: 'key unique',
        companyId: 'key -> companies',
        kind: 'key',
        subjectType: 'key',
        subjectId: 'key',
        title: 'text',
        body: 'text',
        createdAt: 'key',
    });
    await index('notices', ['subjectId']);

    await table(
        'notifications',
        { employeeId: 'key', noticeSeq: 'bigint', readAt: 'key null' },
        { primaryKey: ['employeeId', 'noticeSeq'] },
    );
    await index('notifications', ['noticeSeq']);
}
