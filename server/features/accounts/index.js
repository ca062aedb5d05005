export { FIRST_ADMIN_NUMBER, createCompany, setupToken } from './companies.js';
export { resetFactorOfAdmin } from './enrolment.js';
export { checkPassword, hashPassword, isPassword } from './passwords.js';
