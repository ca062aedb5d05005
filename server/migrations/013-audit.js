export async function up({ table, index }) {
    await table('auditEntries', {
        seq: 'bigint primary',
        companyId: 'key -> companies',
        actorId: 'key null',
        action: 'key',
        topic: 'key',
        subjectId: 'key null',
        summary: 'text',
        createdAt: 'key',
    });
    await index('auditEntries', ['companyId', 'seq']);
    await index('auditEntries', ['companyId', 'action', 'seq']);
    await index('auditEntries', ['companyId', 'topic', 'seq']);
}
