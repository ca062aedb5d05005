export const ROLES = ['employee', 'hr', 'admin'];
