import { sql } from 'kysely';

const ROWS_A_WRITE = 500;

/** SQLite cannot lift a `not null`, so the address moves to a new column. */
async function makeAddressOptional({ db, column, index }) {
    await db.schema.dropIndex('employees_email_companyId').execute();
    await db.schema.alterTable('employees').renameColumn('email', 'requiredEmail').execute();
    await column('employees', 'email', 'key null');
    await sql`update employees set email = "requiredEmail"`.execute(db);
    await db.schema.alterTable('employees').dropColumn('requiredEmail').execute();
    await index('employees', ['email', 'companyId'], { unique: true });
}

/** The index is not unique, since a company may already have both 123 and 000123. */
async function addNumberKeys({ db, column, index }) {
    await column('employees', 'numberKey', 'key null');
    const people = await db.selectFrom('employees').select(['id', 'employeeNumber']).execute();
    for (let at = 0; at < people.length; at += ROWS_A_WRITE) {
        const keys = people
            .slice(at, at + ROWS_A_WRITE)
            .map(
                ({ id, employeeNumber }) =>
                    sql`(${id}, ${employeeNumber.toLowerCase().replace(/^0+(?=.)/, '')})`,
            );
        await sql`update employees set "numberKey" = given.column2
            from (values ${sql.join(keys)}) as given where employees.id = given.column1`.execute(db);
    }
    await index('employees', ['numberKey', 'companyId']);
}

export async function up(tools) {
    const { column, index } = tools;
    await makeAddressOptional(tools);
    await addNumberKeys(tools);
    await column('employees', 'phone', 'text null');
    await column('employees', 'leavingDay', 'key null');
    await column('employees', 'filesUntilDay', 'key null');
    await index('employees', ['status', 'leavingDay'], { where: sql`"leavingDay" is not null` });
}
