export async function up({ table, index }) {
    await table('companies', {
        id: 'key primary',
        name: 'text',
        timeZone: 'text',
        currency: 'text',
        moodMinGroup: 'integer',
        rosterRevision: 'integer',
        createdAt: 'key',
    });

    await table('departments', {
        id: 'key primary',
        companyId: 'key -> companies',
        name: 'text',
        sortName: 'key',
    });
    await index('departments', ['companyId', 'sortName'], { unique: true });

    await table('employees', {
        id: 'key primary',
        companyId: 'key -> companies',
        employeeNumber: 'key',
        fullName: 'text',
        sortName: 'key',
        searchText: 'text',
        email: 'key',
        departmentId: 'key null -> departments',
        role: 'key',
        status: 'key',
        photoFileId: 'key null',
        passwordHash: 'text null',
        emailChangedAt: 'key null',
        resetByAdminAt: 'key null',
        createdAt: 'key',
    });
    await index('employees', ['companyId', 'employeeNumber'], { unique: true });
    await index('employees', ['email', 'companyId'], { unique: true });
    await index('employees', ['companyId', 'sortName', 'id']);
    await index('employees', ['companyId', 'departmentId', 'status', 'id']);
    await index('employees', ['companyId', 'role']);

    await table('invites', {
        employeeId: 'key primary -> employees',
        nonce: 'text',
        codeHash: 'key unique',
        seenByAdmin: 'boolean',
        mailBatch: 'key null',
        mailedAt: 'key null',
        expiresAt: 'key',
    });
    await index('invites', ['mailBatch', 'mailedAt']);
}
