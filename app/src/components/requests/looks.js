export const REQUEST_TYPE_LOOKS = {
    time_off: { label: 'Time off', icon: 'umbrella-beach', tone: 'cyan' },
    document: { label: 'Document', icon: 'file-alt', tone: 'info' },
    data_change: { label: 'Data change', icon: 'user-edit', tone: 'violet' },
    payroll_question: { label: 'Payroll question', icon: 'money-check-alt', tone: 'success' },
    other: { label: 'Other', icon: 'comment-dots', tone: 'pink' },
};

export const REQUEST_STATUS_LOOKS = {
    open: { label: 'Open', tone: 'primary', icon: 'inbox' },
    in_progress: { label: 'In progress', tone: 'info', icon: 'hourglass-half' },
    approved: { label: 'Approved', tone: 'success', icon: 'check' },
    rejected: { label: 'Rejected', tone: 'error', icon: 'times' },
    done: { label: 'Done', tone: 'neutral', icon: 'flag-checkered' },
    cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'ban' },
};

const DONE_LOOKS = {
    approved: { label: 'Approved, done', tone: 'success' },
    rejected: { label: 'Rejected, closed', tone: 'error' },
};

/** Where a request stands. One that is done still says how it was decided. */
export const standingLook = ({ status, outcome }) =>
    (status === 'done' && DONE_LOOKS[outcome]) || REQUEST_STATUS_LOOKS[status];

/** What a request can be about, and the type that such a request starts with. */
export const LINKED_ITEM_LOOKS = {
    payslip: { title: 'About a payslip', icon: 'money-check-alt', type: 'payroll_question' },
    document: { title: 'About a document', icon: 'file-alt', type: 'document' },
    post: { title: 'About an announcement', icon: 'bullhorn', type: 'other' },
};
