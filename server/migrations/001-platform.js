export async function up({ db, dialect, table, index }) {
    await dialect.createCounter(db);
    await table('secrets', { name: 'key primary', value: 'text' });
    await table('attempts', { key: 'key primary', failures: 'integer', resetAt: 'key' });
    await index('attempts', ['resetAt']);
    await table('jobs', {
        key: 'key primary',
        name: 'text',
        payload: 'json',
        runAt: 'key',
        attempts: 'integer',
        claim: 'key null',
    });
    await index('jobs', ['runAt']);
}
