export async function up({ table, column }) {
    await column('posts', 'urgent', 'boolean null');
    await column('posts', 'rollCall', 'boolean null');
    await column('posts', 'allClearAt', 'key null');
    await column('trackedSubjects', 'isUrgent', 'boolean null');
    await table(
        'rollCallAnswers',
        { postId: 'key', employeeId: 'key', answer: 'key', authorId: 'key', answeredAt: 'key' },
        { primaryKey: ['postId', 'employeeId'] },
    );

    await column('posts', 'privateReplies', 'boolean null');
    await column('comments', 'employeeId', 'key null');
}
