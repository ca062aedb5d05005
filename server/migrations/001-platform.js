import { sql } from 'kysely';

export async function up({ db, dialect, table, index }) {
    await dialect.createCounter(db);
    await table('secrets', { name: 'key primary', value: 'text' });
    await table('attempts', { key: 'key primary', failures: 'integer', resetAt: 'key' });
    await index('attempts', ['resetAt']);
    await table('jobs', {
        key: 'key primary',
        name: 'key',
        payload: 'json',
        runAt: 'key',
        attempts: 'integer',
        claim: 'key null',
        runner: 'key null',
    });
    await index('jobs', ['name', 'runAt']);
    await index('jobs', ['runner'], { where: sql`runner is not null` });
    await table('jobHolds', { id: 'key primary', name: 'key', until: 'key' });
}
