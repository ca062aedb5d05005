import { t, worded } from '../../i18n';

export const REQUEST_TYPE_LOOKS = worded(() => ({
    time_off: { label: t('Time off'), icon: 'umbrella-beach', tone: 'cyan' },
    document: { label: t('Document'), icon: 'file-alt', tone: 'info' },
    data_change: { label: t('Data change'), icon: 'user-edit', tone: 'violet' },
    payroll_question: { label: t('Payroll question'), icon: 'money-check-alt', tone: 'success' },
    other: { label: t('Other'), icon: 'comment-dots', tone: 'pink' },
}));

export const REQUEST_STATUS_LOOKS = worded(() => ({
    open: { label: t('Open [status]'), tone: 'primary', icon: 'inbox' },
    in_progress: { label: t('In progress'), tone: 'info', icon: 'hourglass-half' },
    approved: { label: t('Approved'), tone: 'success', icon: 'check' },
    rejected: { label: t('Rejected'), tone: 'error', icon: 'times' },
    done: { label: t('Done [status]'), tone: 'neutral', icon: 'flag-checkered' },
    cancelled: { label: t('Cancelled'), tone: 'neutral', icon: 'ban' },
}));

const DONE_LOOKS = worded(() => ({
    approved: { label: t('Approved, done'), tone: 'success' },
    rejected: { label: t('Rejected, closed'), tone: 'error' },
}));

/** Where a request stands. One that is done still says how it was decided. */
export const standingLook = ({ status, outcome }) =>
    (status === 'done' && DONE_LOOKS[outcome]) || REQUEST_STATUS_LOOKS[status];

/** What a request can be about, and the type that such a request starts with. */
export const LINKED_ITEM_LOOKS = worded(() => ({
    payslip: { title: t('About a payslip'), icon: 'money-check-alt', type: 'payroll_question' },
    document: { title: t('About a document'), icon: 'file-alt', type: 'document' },
    post: { title: t('About an announcement'), icon: 'bullhorn', type: 'other' },
}));
