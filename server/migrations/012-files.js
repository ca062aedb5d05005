import { sql } from 'kysely';

export async function up({ table, index }) {
    await table('files', {
        id: 'key primary',
        companyId: 'key -> companies',
        uploaderId: 'key',
        purpose: 'key',
        name: 'text',
        mime: 'text',
        sha256: 'key',
        variants: 'json',
        facts: 'json',
        subjectType: 'key null',
        subjectId: 'key null',
        createdAt: 'key',
    });
    await index('files', ['subjectId']);
    await index('files', ['createdAt'], { name: 'files_unclaimed', where: sql`"subjectId" is null` });
}
