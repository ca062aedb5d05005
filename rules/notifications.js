export const NOTICE_KINDS = [
    'announcement',
    'reminder',
    'comment',
    'document',
    'payslip',
    'request',
    'moderation',
];
