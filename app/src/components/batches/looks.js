import { payslipTitle, periodLabel } from '../../../../rules/payslips';

/** How each state of a batch's file shows. */
export const ENTRY_LOOKS = {
    saved: { label: 'Sent', tone: 'primary' },
    viewed: { label: 'Viewed', tone: 'success', icon: 'eye' },
    leaver: { label: 'Has left: cannot open it', tone: 'warning', icon: 'user-slash' },
    unchanged: { label: 'Already sent', tone: 'neutral' },
    unmatched: { icon: 'question', tone: 'warning' },
    conflict: { icon: 'clone', tone: 'violet' },
    held: { icon: 'user-shield', tone: 'error' },
    discarded: { label: 'Discarded', tone: 'neutral' },
    replaced: { label: 'Replaced', tone: 'neutral' },
    recalled: { label: 'Recalled', tone: 'error' },
};

export const BATCH_LOOKS = {
    draft: { label: 'Not published', tone: 'warning' },
    scheduled: { label: 'Scheduled', tone: 'info' },
    published: { label: 'Published', tone: 'success' },
    recalled: { label: 'Recalled', tone: 'error' },
};

export const batchTitle = (batch) => batch.title ?? (batch.year ? periodLabel(batch) : 'Payslip batch');

/** What an entry is to its owner: a month's payslip, or the batch's document. */
export const slotTitle = (batch, entry) => (entry.year ? payslipTitle(entry) : batchTitle(batch));

export const countIn = ({ counts }, states) => states.reduce((sum, state) => sum + counts[state], 0);

/** Whom a file that waits would go to, if anyone: the one whom its text names, or else its file name. */
export function recipientOf(entry) {
    const { suggestedEmployeeId, suggestedName, suggestedNumber, employeeId, employeeName, employeeNumber } =
        entry;
    if (suggestedEmployeeId)
        return { id: suggestedEmployeeId, fullName: suggestedName, employeeNumber: suggestedNumber };
    return employeeId ? { id: employeeId, fullName: employeeName, employeeNumber } : null;
}

/** When a file that HR decides on now reaches its owner, as a sentence. */
export const WHEN_IT_GOES = {
    draft: 'It is sent when you publish.',
    scheduled: 'It is sent at the scheduled time.',
    published: 'It is sent at once.',
};
