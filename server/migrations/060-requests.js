export async function up({ table, index }) {
    await table('requests', {
        id: 'key primary',
        seq: 'bigint unique',
        companyId: 'key -> companies',
        employeeId: 'key -> employees',
        type: 'key',
        title: 'text',
        description: 'text',
        startDate: 'key null',
        endDate: 'key null',
        status: 'key',
        assigneeId: 'key null -> employees',
        files: 'json',
        subjectType: 'key null',
        subjectId: 'key null',
        createdAt: 'key',
        updatedAt: 'key',
    });
    await index('requests', ['companyId', 'seq']);
    await index('requests', ['companyId', 'status', 'seq']);
    await index('requests', ['companyId', 'type', 'seq']);
    await index('requests', ['companyId', 'status', 'type', 'seq']);
    await index('requests', ['companyId', 'employeeId', 'seq']);

    await table('requestEvents', {
        id: 'key primary',
        seq: 'bigint',
        requestId: 'key -> requests',
        authorId: 'key -> employees',
        kind: 'key',
        status: 'key null',
        assigneeId: 'key null -> employees',
        text: 'text null',
        createdAt: 'key',
    });
    await index('requestEvents', ['requestId', 'seq']);
}
