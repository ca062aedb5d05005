export { audit, auditEach } from './record.js';
export { aliasesOf, forgetInAudit } from './holdings.js';
