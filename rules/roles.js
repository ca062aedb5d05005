export const ROLES = ['employee', 'hr', 'admin'];

/** HR and admins: the people who work the HR Console. */
export const isStaff = ({ role }) => role === 'hr' || role === 'admin';
