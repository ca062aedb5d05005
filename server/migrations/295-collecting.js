import { sql } from 'kysely';

export async function up({ table, index }) {
    await table('documentRequests', {
        id: 'key primary',
        seq: 'bigint unique',
        companyId: 'key -> companies',
        authorId: 'key -> employees',
        employeeId: 'key null -> employees',
        audienceId: 'key null',
        title: 'text',
        category: 'key',
        dueDay: 'key null',
        needsExpiry: 'boolean',
        createdAt: 'key',
    });
    await index('documentRequests', ['companyId', 'employeeId', 'seq']);

    // A person has at most one in each `slot` of a request: `open` (waiting or returned) and `filed` (accepted).
    await table('documentSubmissions', {
        id: 'key primary',
        companyId: 'key -> companies',
        requestId: 'key -> documentRequests',
        employeeId: 'key -> employees',
        status: 'key',
        slot: 'key null',
        fileId: 'key null',
        expiresOn: 'key null',
        reason: 'text null',
        documentId: 'key null',
        renewalAskedFor: 'key null',
        createdAt: 'key',
    });
    await index('documentSubmissions', ['requestId', 'employeeId', 'slot'], { unique: true });
    await index('documentSubmissions', ['employeeId']);
    await index('documentSubmissions', ['companyId', 'status']);
    await index('documentSubmissions', ['documentId'], { where: sql`"documentId" is not null` });
}
