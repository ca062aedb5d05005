import { periodLabel } from '../../../../rules/payslips';

/** How each state of a batch's file shows. */
export const ENTRY_LOOKS = {
    saved: { label: 'Sent', tone: 'primary' },
    viewed: { label: 'Viewed', tone: 'success', icon: 'eye' },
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
    published: { label: 'Published', tone: 'success' },
    recalled: { label: 'Recalled', tone: 'error' },
};

export const batchTitle = (batch) => (batch.year ? periodLabel(batch) : 'Payslip batch');

export const countIn = ({ counts }, states) => states.reduce((sum, state) => sum + counts[state], 0);
