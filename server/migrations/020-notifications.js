import { sql } from 'kysely';

export async function up({ table, index }) {
    await table('notices', {
        seq: 'bigint primary',
        id: 'key unique',
        companyId: 'key -> companies',
        kind: 'key',
        subjectType: 'key',
        subjectId: 'key',
        parentId: 'key null',
        title: 'text',
        body: 'text',
        revision: 'integer',
        createdAt: 'key',
    });
    await index('notices', ['subjectId']);
    await index('notices', ['parentId']);

    await table(
        'notifications',
        { employeeId: 'key', noticeSeq: 'bigint', subjectType: 'key', readAt: 'key null' },
        { primaryKey: ['employeeId', 'noticeSeq'] },
    );
    await index('notifications', ['noticeSeq']);
    await index('notifications', ['employeeId', 'subjectType', 'noticeSeq'], {
        name: 'notifications_unread',
        where: sql`"readAt" is null`,
    });

    await table('mutedKinds', { employeeId: 'key', kind: 'key' }, { primaryKey: ['employeeId', 'kind'] });

    await table('pushTokens', { sessionId: 'key primary', employeeId: 'key', token: 'text' });
    await index('pushTokens', ['employeeId']);
}
