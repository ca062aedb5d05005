/** The rights that an admin can give an employee, for the company or for some of its sites and departments. */
export const GRANTABLE = ['announce', 'documents', 'payslips', 'requests'];

/** What an API token can be allowed, always for the whole company. */
export const TOKEN_PERMISSIONS = [...GRANTABLE, 'people'];

/**
 * Everything that someone may be allowed beyond an employee's own affairs. `directory` is looking people up, and
 * comes with any grant. `people` is inviting, changing and deactivating them. `administer` is the rest of an
 * admin's work: rights, the audit log, kiosks and the company's settings.
 */
export const PERMISSIONS = [...GRANTABLE, 'directory', 'moderate', 'climate', 'people', 'administer'];
