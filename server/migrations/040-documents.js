import { sql } from 'kysely';

export async function up({ db, dialect, table, index }) {
    await table('documents', {
        id: 'key primary',
        seq: 'bigint unique',
        companyId: 'key -> companies',
        employeeId: 'key null -> employees',
        audienceDeptIds: 'json null',
        uploaderId: 'key -> employees',
        category: 'key',
        title: 'text',
        fileId: 'key',
        version: 'integer',
        note: 'text null',
        requiresAck: 'boolean',
        ackVersion: 'integer',
        ackDueDay: 'key null',
        expiresOn: 'key null',
        expiryNoticeAt: 'key null',
        uploadedAt: 'key',
        recalledAt: 'key null',
    });
    await index('documents', ['companyId', 'seq']);
    await index('documents', ['companyId', 'category', 'seq']);
    await index('documents', ['companyId', 'employeeId', 'seq']);
    await index('documents', ['companyId', 'expiresOn', 'seq'], { where: sql`"expiresOn" is not null` });
    await index('documents', ['companyId', 'seq'], {
        name: 'documents_recalled',
        where: sql`"recalledAt" is not null`,
    });

    // A version has the id of its file.
    await table('documentVersions', {
        id: 'key primary',
        documentId: 'key -> documents',
        version: 'integer',
        note: 'text null',
        uploaderId: 'key -> employees',
        uploadedAt: 'key',
    });
    await index('documentVersions', ['documentId', 'version'], { unique: true });

    await dialect.createWordIndex(db, 'documentWords');
}
