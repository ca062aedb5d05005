export async function up({ table, column, index }) {
    await column('companies', 'logoFileId', 'key null');
    await column('companies', 'firstStepsHiddenAt', 'key null');

    await table('rosterChoices', { companyId: 'key -> companies', key: 'key', choice: 'json' });
    await index('rosterChoices', ['companyId', 'key'], { unique: true });

    await table('welcomeLetters', {
        id: 'key primary',
        companyId: 'key -> companies',
        authorId: 'key -> employees',
        state: 'text',
        done: 'integer',
        total: 'integer',
        fileId: 'key null',
        expiresAt: 'key null',
    });
}
