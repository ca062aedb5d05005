import { sql } from 'kysely';

export async function up({ column, index }) {
    await column('sessions', 'deviceHash', 'key null');
    await column('files', 'quotaBytes', 'bigint null');
    await index('files', ['uploaderId', 'createdAt', 'quotaBytes'], { where: sql`"quotaBytes" is not null` });
}
