export { FIRST_ADMIN_NUMBER, createCompany, setupToken } from './companies.js';
export { hashPassword, isPassword } from './passwords.js';
