export async function up({ db }) {
    const documents = db.schema.alterTable('documents');
    for (const name of ['audienceDeptIds', 'requiresAck', 'ackVersion', 'ackDueDay'])
        await documents.dropColumn(name).execute();
    await documents.addColumn('revision', 'integer', (column) => column.notNull().defaultTo(1)).execute();

    const recalled = db.selectFrom('documents').select('id').where('recalledAt', 'is not', null);
    await db.updateTable('documents').set({ note: null }).where('recalledAt', 'is not', null).execute();
    await db
        .updateTable('documentVersions')
        .set({ note: null })
        .where('documentId', 'in', recalled)
        .execute();
}
