export { createCompany, setupToken } from './companies.js';
export { hashPassword, isPassword } from './passwords.js';
