/* The sentences of 0.1.0 hold titles and names. Where one is recognised it is looked up instead, as in new phrases. */

const phrase = (code, params) => ({ code, params });
const lookUp = (type, id, field = 'name') => ({ type, id, field });

const NOTICE_WORDS = {
    announcement: (field) => ({
        title: phrase('confirmation.announcement', { asks: field('requiresAck'), title: field('headline') }),
        body: field('excerpt'),
    }),
    reminder: (field) => ({
        title: phrase('confirmation.reminder', { title: field('name') }),
        body: field('request'),
    }),
};

async function rewriteNotices(db) {
    const notices = db.selectFrom('notices').select(['seq', 'kind', 'subjectId']);
    for (const { seq, kind, subjectId } of await notices
        .where('kind', 'in', Object.keys(NOTICE_WORDS))
        .execute()) {
        const { title, body } = NOTICE_WORDS[kind]((field) => lookUp('subject', subjectId, field));
        await db
            .updateTable('notices')
            .set({ title: JSON.stringify(title), body: JSON.stringify(body) })
            .where('seq', '=', seq)
            .execute();
    }
}

/** `named` selects `id` and `name` for each `subjectId` that a row of the table may have. */
async function cutNames(db, table, column, type, named) {
    const rows = await db
        .selectFrom(table)
        .innerJoin(named.as('named'), 'named.subjectId', `${table}.subjectId`)
        .select(['seq', `${column} as words`, 'named.id', 'named.name'])
        .execute();
    for (const { seq, words, id, name } of rows) {
        const text = words?.code === 'text.verbatim' ? words.params.text : '';
        const at = text.indexOf(name);
        const [before, after] = [text.slice(0, at), text.slice(at + name.length)];
        if (at < 0 || /\p{L}$/u.test(before) || /^\p{L}/u.test(after)) continue;
        const cut = phrase('text.around', { before, name: lookUp(type, id), after });
        await db.updateTable(table).set(column, JSON.stringify(cut)).where('seq', '=', seq).execute();
    }
}

export async function up({ db }) {
    const documents = db
        .selectFrom('documents')
        .select(['id as subjectId', 'id', 'title as name'])
        .where('recalledAt', 'is', null);
    const people = db.selectFrom('employees').select(['id as subjectId', 'id', 'fullName as name']);
    const commenters = db
        .selectFrom('comments')
        .innerJoin('employees', 'employees.id', 'comments.authorId')
        .select(['comments.id as subjectId', 'employees.id', 'fullName as name']);
    await rewriteNotices(db);
    await cutNames(db, 'notices', 'body', 'subject', documents);
    await cutNames(db, 'notices', 'title', 'person', commenters);
    await cutNames(db, 'auditEntries', 'summary', 'subject', documents);
    await cutNames(db, 'auditEntries', 'summary', 'person', people);
}
