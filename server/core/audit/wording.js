import { phrases } from '../../../rules/wording.js';

export const say = phrases('auditLog', {
    fileName: 'Audit log',
    when: 'When ({timeZone})',
    who: 'Who',
    what: 'What',
    action: 'Code',
    server: 'The server',
    tooMany: 'An export holds at most {most, number} entries. Choose fewer days.',
    exported: 'Exported {count, plural, one {# entry} other {# entries}} of the audit log',
});
