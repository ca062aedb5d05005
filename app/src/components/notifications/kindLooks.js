/** How each kind of notice looks, and how its setting is worded. */
const KIND_LOOKS = {
    announcement: {
        icon: 'bullhorn',
        tone: 'primary',
        name: 'Announcement',
        setting: 'Announcements',
        hint: 'News and must-reads from HR',
    },
    reminder: {
        icon: 'clock',
        tone: 'warning',
        name: 'Reminder',
        setting: 'Reminders',
        hint: 'Something you have yet to read or confirm',
    },
    comment: {
        icon: 'comment',
        tone: 'cyan',
        name: 'Comment',
        setting: 'Comments',
        hint: 'Replies to your posts',
    },
    document: {
        icon: 'file-alt',
        tone: 'info',
        name: 'Document',
        setting: 'Documents',
        hint: 'New, updated and expiring documents',
    },
    payslip: {
        icon: 'file-invoice-dollar',
        tone: 'success',
        name: 'Payslip',
        setting: 'Payslips',
        hint: 'A new payslip; the amount is never shown',
    },
    request: {
        icon: 'clipboard-list',
        tone: 'violet',
        name: 'Request',
        setting: 'Requests',
        hint: 'Replies and changes of status',
    },
    moderation: {
        icon: 'flag',
        tone: 'error',
        name: 'Moderation',
        setting: 'Moderation',
        hint: 'Reported or hidden posts and comments',
    },
};

/** A newer server may send a kind that this app does not know. */
export const lookOfKind = (kind) =>
    KIND_LOOKS[kind] ?? { icon: 'bell', tone: 'neutral', name: 'Notice', setting: 'Other' };
