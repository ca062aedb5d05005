export async function up({ table, index }) {
    await table('moderationCases', {
        id: 'key primary',
        seq: 'bigint',
        companyId: 'key -> companies',
        targetId: 'key unique',
        postId: 'key -> posts',
        commentId: 'key null -> comments',
        authorId: 'key -> employees',
        status: 'key',
        wasHidden: 'boolean',
        updatedAt: 'key',
    });
    await index('moderationCases', ['companyId', 'status', 'seq']);

    await table('reports', {
        id: 'key primary',
        caseId: 'key -> moderationCases',
        reporterId: 'key -> employees',
        reason: 'text',
        status: 'key',
        createdAt: 'key',
    });
    await index('reports', ['caseId', 'reporterId'], { unique: true });
}
