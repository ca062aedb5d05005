import { sql } from 'kysely';

export async function up({ table, index, column }) {
    await column('posts', 'questions', 'json null');
    await column('posts', 'mailing', 'key null');
    await column('trackedSubjects', 'isMailed', 'boolean null');
    await column('trackedSubjects', 'firstWeek', 'json null');
    await index('trackedSubjects', ['companyId', 'askedAt'], {
        name: 'trackedSubjects_posts',
        where: sql`"subjectType" = 'post'`,
    });

    await table('tellings', {
        id: 'key primary',
        subjectId: 'key',
        authorId: 'key',
        day: 'key',
        told: 'integer',
        fileId: 'key null',
        createdAt: 'key',
    });
    await index('tellings', ['subjectId', 'createdAt']);
    await table(
        'toldPeople',
        { subjectId: 'key', employeeId: 'key', version: 'integer', day: 'key' },
        { primaryKey: ['subjectId', 'employeeId'] },
    );

    await table('firstTries', { postId: 'key', employeeId: 'key' }, { primaryKey: ['postId', 'employeeId'] });
    await table('questionTallies', { postId: 'key primary', counted: 'json', shown: 'json null' });
}
