export async function up({ db, table, column }) {
    await table(
        'retentionPeriods',
        { companyId: 'key -> companies', kind: 'key', months: 'integer' },
        { primaryKey: ['companyId', 'kind'] },
    );
    await column('employees', 'leftOn', 'key null');
    await column('employees', 'heldAt', 'key null');
    await column('employees', 'erasedAt', 'key null');
    await column('subjectVersions', 'erasedAt', 'key null');

    const former = db.updateTable('employees').where('status', '=', 'deactivated');
    await former.set({ leftOn: new Date().toISOString().slice(0, 10) }).execute();
    const deactivations = db.selectFrom('auditEntries').select(['subjectId', 'createdAt']);
    for (const line of await deactivations
        .where('action', '=', 'person.deactivated')
        .orderBy('seq')
        .execute())
        await former
            .set({ leftOn: line.createdAt.slice(0, 10) })
            .where('id', '=', line.subjectId)
            .execute();
}
