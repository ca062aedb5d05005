import { t, worded } from '../../i18n';

/** How each kind of notice looks, and how its setting is worded. */
const KIND_LOOKS = worded(() => ({
    announcement: {
        icon: 'bullhorn',
        tone: 'primary',
        name: t('Announcement'),
        setting: t('Announcements'),
        hint: t('News and must-reads from HR'),
    },
    urgent: {
        icon: 'exclamation-triangle',
        tone: 'error',
        name: t('Urgent notice'),
        setting: t('Urgent notices'),
    },
    reminder: {
        icon: 'clock',
        tone: 'warning',
        name: t('Reminder'),
        setting: t('Reminders'),
        hint: t('Something you have yet to read or confirm'),
    },
    comment: {
        icon: 'comment',
        tone: 'cyan',
        name: t('Comment'),
        setting: t('Comments'),
        hint: t('Replies to your posts'),
    },
    document: {
        icon: 'file-alt',
        tone: 'info',
        name: t('Document'),
        setting: t('Documents'),
        hint: t('New, updated and expiring documents'),
    },
    payslip: {
        icon: 'file-invoice-dollar',
        tone: 'success',
        name: t('Payslip'),
        setting: t('Payslips'),
        hint: t('A new payslip; the amount is never shown'),
    },
    request: {
        icon: 'clipboard-list',
        tone: 'violet',
        name: t('Request'),
        setting: t('Requests'),
        hint: t('Replies and changes of status'),
    },
    moderation: {
        icon: 'flag',
        tone: 'error',
        name: t('Moderation'),
        setting: t('Moderation'),
        hint: t('Reported or hidden posts and comments'),
    },
}));

/** A newer server may send a kind that this app does not know. */
export const lookOfKind = (kind) =>
    KIND_LOOKS[kind] ?? { icon: 'bell', tone: 'neutral', name: t('Notice'), setting: t('Other') };
