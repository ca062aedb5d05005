export async function auditChanges() {}
