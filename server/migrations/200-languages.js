export async function up({ column }) {
    await column('companies', 'language', 'key null');
    await column('employees', 'language', 'key null');
    await column('employees', 'deviceLanguage', 'key null');
}
