import { sql } from 'kysely';

const queue = (name, payload) => ({ name, payload, runAt: new Date().toISOString(), attempts: 0 });

/** Search now joins hyphenated words. Only the program can read a document's text, so its jobs rebuild the indexes. */
async function queueIndexing(db) {
    const jobs = [];
    if (await db.selectFrom('posts').select('id').limit(1).executeTakeFirst())
        jobs.push({ key: 'posts.indexAgain', ...queue('posts.indexAgain', '{}') });
    for (const { id } of await db
        .selectFrom('documents')
        .select('id')
        .where('recalledAt', 'is', null)
        .execute())
        jobs.push({ key: `documents.index:${id}`, ...queue('documents.index', JSON.stringify({ id })) });
    for (let start = 0; start < jobs.length; start += 500)
        await db
            .insertInto('jobs')
            .values(jobs.slice(start, start + 500))
            .onConflict((clash) => clash.doNothing())
            .execute();
}

/** A case now goes with the post or comment that it is about. */
async function eraseCasesOfDeleted(db) {
    const deleted = (table) => db.selectFrom(table).select('id').where('state', '=', 'deleted');
    const cases = db
        .selectFrom('moderationCases')
        .select('id')
        .where((eb) => eb('postId', 'in', deleted('posts')).or('commentId', 'in', deleted('comments')));
    await db.deleteFrom('reports').where('caseId', 'in', cases).execute();
    await db.deleteFrom('moderationCases').where('id', 'in', cases).execute();
}

export async function up({ db, column, index }) {
    for (const name of ['stamp', 'countsStamp'])
        await db.schema
            .alterTable('posts')
            .addColumn(name, 'integer', (stamp) => stamp.notNull().defaultTo(1))
            .execute();
    await index('posts', ['companyId', 'seq'], {
        name: 'posts_released',
        where: sql`"isAnnouncement" = true and state in ('visible', 'hidden')`,
    });
    await column('reports', 'content', 'json null');
    await index('moderationCases', ['postId']);
    await eraseCasesOfDeleted(db);
    await queueIndexing(db);
}
