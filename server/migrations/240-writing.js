export async function up({ table, index, column }) {
    for (const name of ['posts', 'subjectVersions']) {
        await column(name, 'format', 'key null');
        await column(name, 'translations', 'json null');
    }
    await column('posts', 'language', 'key null');
    await column('posts', 'outdatedLanguages', 'json null');
    await column('posts', 'endsAt', 'key null');

    await table('postTemplates', {
        id: 'key primary',
        seq: 'bigint',
        companyId: 'key',
        authorId: 'key',
        content: 'json',
    });
    await index('postTemplates', ['companyId', 'seq']);
}
