import { sql } from 'kysely';

export async function up({ db, dialect, column }) {
    await column('documents', 'textState', 'key null');
    await db.schema
        .createTable('documentPages')
        .addColumn('documentId', dialect.types.key, (id) =>
            id
                .notNull()
                .references('documents.id')
                .onDelete('cascade')
                .modifyEnd(sql`deferrable`),
        )
        .addColumn('page', 'integer', (page) => page.notNull())
        .addColumn('words', 'text', (words) => words.notNull())
        .addColumn('blocks', dialect.types.json, (blocks) => blocks.notNull())
        .addPrimaryKeyConstraint('documentPages_key', ['documentId', 'page'])
        .execute();
}
