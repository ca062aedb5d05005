export async function up({ table, index }) {
    await table('documents', {
        id: 'key primary',
        seq: 'bigint unique',
        companyId: 'key -> companies',
        employeeId: 'key null -> employees',
        uploaderId: 'key -> employees',
        category: 'key',
        title: 'text',
        fileId: 'key',
        version: 'integer',
        uploadedAt: 'key',
    });
    await index('documents', ['companyId', 'seq']);
    await index('documents', ['employeeId', 'seq']);
}
