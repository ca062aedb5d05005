export async function up({ table, index }) {
    await table('opens', {
        seq: 'bigint primary',
        subjectId: 'key',
        fileId: 'key',
        openerId: 'key -> employees',
        via: 'key',
        openedAt: 'key',
    });
    await index('opens', ['subjectId', 'seq']);
    await index('opens', ['subjectId', 'openerId', 'seq']);
    await index('opens', ['openerId', 'fileId']);
}
