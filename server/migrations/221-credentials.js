export async function up({ table, column, index }) {
    await table('secondFactors', {
        employeeId: 'key primary -> employees',
        nonce: 'text',
        keyCheck: 'text',
        lastStep: 'integer',
        recoveryHashes: 'json',
    });
    await column('employees', 'secondFactorAt', 'key null');
    await column('employees', 'secondFactorResetAt', 'key null');
    await column('employees', 'codeGivenAt', 'key null');
    await column('companies', 'secondFactorRequiredAt', 'key null');

    await column('sessions', 'browser', 'text null');
    await column('sessions', 'system', 'text null');

    await table('apiTokens', {
        id: 'key primary',
        seq: 'bigint',
        companyId: 'key -> companies',
        authorId: 'key -> employees',
        name: 'text',
        permissions: 'json',
        tokenHash: 'key unique',
        createdAt: 'key',
        lastUsedAt: 'key null',
        revokedAt: 'key null',
    });
    await index('apiTokens', ['companyId', 'seq']);
}
