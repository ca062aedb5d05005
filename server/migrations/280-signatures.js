export async function up({ table, index, column }) {
    await column('documents', 'requiresSignature', 'boolean null');

    // `employeeId` is the holder of the document, and `authorId` whoever made this mark on it.
    await table('signatures', {
        id: 'key primary',
        seq: 'bigint unique',
        companyId: 'key -> companies',
        documentId: 'key',
        version: 'integer',
        originalFileId: 'key',
        employeeId: 'key -> employees',
        authorId: 'key -> employees',
        kind: 'key',
        name: 'text null',
        drawing: 'json null',
        reason: 'text null',
        askedAt: 'key',
        newCodeAt: 'key null',
        signedFileId: 'key null',
        createdAt: 'key',
    });
    await index('signatures', ['documentId', 'employeeId', 'version', 'kind'], { unique: true });
    await index('signatures', ['documentId', 'seq']);
    await index('signatures', ['employeeId']);
    await index('signatures', ['originalFileId']);
}
