export { audit, auditEach } from './record.js';
