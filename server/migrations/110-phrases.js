import { sql } from 'kysely';

const VERBATIM = {
    sqlite: (text) => sql`json_object('code', 'text.verbatim', 'params', json_object('text', ${text}))`,
    postgres: (text) =>
        sql`jsonb_build_object('code', 'text.verbatim', 'params', jsonb_build_object('text', ${text}))`,
};

export async function up({ db, dialect, column }) {
    async function toPhrases(table, name) {
        await db.schema.alterTable(table).renameColumn(name, 'sentence').execute();
        await column(table, name, 'json null');
        await db
            .updateTable(table)
            .set(name, VERBATIM[dialect.name](sql.ref('sentence')))
            .where('sentence', '!=', '')
            .execute();
        await db.schema.alterTable(table).dropColumn('sentence').execute();
    }
    await toPhrases('notices', 'title');
    await toPhrases('notices', 'body');
    await toPhrases('auditEntries', 'summary');

    await column('auditEntries', 'actorType', 'key null');
    const entries = db.updateTable('auditEntries');
    await entries.set({ actorType: 'person' }).where('actorId', 'is not', null).execute();
    await entries
        .set({ actorType: 'kiosk' })
        .where('actorId', 'in', db.selectFrom('kiosks').select('id'))
        .execute();
}
