/** Whom an audit entry is about, and the indexes of the audit log's filters and the request queue's sorts. */
export async function up({ db, column, index }) {
    await column('auditEntries', 'aboutId', 'key null');
    const subjectIn = (eb, table, person) =>
        eb.selectFrom(table).select(person).whereRef(`${table}.id`, '=', 'auditEntries.subjectId');
    await db
        .updateTable('auditEntries')
        .set((eb) => ({
            aboutId: eb.fn.coalesce(
                subjectIn(eb, 'employees', 'id'),
                subjectIn(eb, 'payslips', 'employeeId'),
                subjectIn(eb, 'documents', 'employeeId'),
            ),
        }))
        .where('subjectId', 'is not', null)
        .execute();

    await index('auditEntries', ['aboutId', 'seq']);
    await index('auditEntries', ['actorId', 'seq']);
    await index('auditEntries', ['companyId', 'createdAt', 'seq']);
    await index('requests', ['companyId', 'updatedAt', 'seq']);
    await index('requests', ['companyId', 'startDate', 'seq']);
}
