/** Everyone in a company may see a colleague's name and photo. */
export const personVisibleTo = (ctx, viewer) => (eb) => eb('employees.companyId', '=', viewer.companyId);
