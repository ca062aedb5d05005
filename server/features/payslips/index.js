export { payslipFilesOf } from './queries.js';
