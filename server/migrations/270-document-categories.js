import { sql } from 'kysely';

export async function up({ db, table, index }) {
    await table('documentCategories', {
        id: 'key primary',
        companyId: 'key -> companies',
        name: 'text',
        sortName: 'key',
        isRetired: 'boolean',
    });
    await index('documentCategories', ['companyId', 'sortName'], { unique: true });

    await db.schema
        .createIndex('documents_by_title')
        .on('documents')
        .expression(sql`"companyId", lower(title), seq`)
        .execute();
}
