export async function up({ table, index }) {
    await table('sessions', {
        id: 'key primary',
        companyId: 'key -> companies',
        employeeId: 'key null -> employees',
        kioskId: 'key null',
        refreshHash: 'key unique',
        previousHash: 'key null unique',
        ended: 'boolean',
        expiresAt: 'key',
    });
    await index('sessions', ['employeeId']);
    await index('sessions', ['kioskId']);
    await index('sessions', ['expiresAt']);
}
