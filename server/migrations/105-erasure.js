import { sql } from 'kysely';

/** SQLite's word indexes only marked a word as deleted. From now on they remove it. */
export async function up({ db, dialect }) {
    if (dialect.name !== 'sqlite') return;
    const { rows } = await sql`select name from sqlite_schema where sql like '%using fts5(%'`.execute(db);
    for (const index of rows.map(({ name }) => sql.table(name))) {
        await sql`insert into ${index} (${index}) values ('rebuild')`.execute(db);
        await sql`insert into ${index} (${index}, rank) values ('secure-delete', 1)`.execute(db);
    }
}
