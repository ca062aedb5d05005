import { statusLabel } from '../../../../rules/requests';

export const REQUEST_TYPE_LOOKS = {
    time_off: { label: 'Time off', icon: 'umbrella-beach', tone: 'cyan' },
    document: { label: 'Document', icon: 'file-alt', tone: 'info' },
    data_change: { label: 'Data change', icon: 'user-edit', tone: 'violet' },
    payroll_question: { label: 'Payroll question', icon: 'money-check-alt', tone: 'success' },
    other: { label: 'Other', icon: 'comment-dots', tone: 'pink' },
};

const look = (status, tone, icon) => ({ [status]: { label: statusLabel(status), tone, icon } });

export const REQUEST_STATUS_LOOKS = {
    ...look('open', 'primary', 'inbox'),
    ...look('in_progress', 'info', 'hourglass-half'),
    ...look('approved', 'success', 'check'),
    ...look('rejected', 'error', 'times'),
    ...look('done', 'neutral', 'flag-checkered'),
    ...look('cancelled', 'neutral', 'ban'),
};

/** What a request can be about, and the type that such a request starts with. */
export const LINKED_ITEM_LOOKS = {
    payslip: { title: 'About a payslip', icon: 'money-check-alt', type: 'payroll_question' },
    document: { title: 'About a document', icon: 'file-alt', type: 'document' },
    post: { title: 'About an announcement', icon: 'bullhorn', type: 'other' },
};
