export async function up({ table, index }) {
    await table('kiosks', {
        id: 'key primary',
        seq: 'bigint',
        companyId: 'key -> companies',
        label: 'text',
        pinHash: 'text',
        active: 'boolean',
        pairedAt: 'key',
    });
    await index('kiosks', ['companyId', 'active', 'seq']);
}
