import { t, worded } from '../../i18n';
import { payslipTitle, periodLabel } from '../payslips/titles';

/** How each state of a batch's file shows. */
export const ENTRY_LOOKS = worded(() => ({
    saved: { label: t('Sent') },
    viewed: { label: t('Viewed') },
    unchanged: { label: t('Already sent') },
    unmatched: { icon: 'question', tone: 'warning' },
    conflict: { icon: 'clone', tone: 'violet' },
    held: { icon: 'user-shield', tone: 'error' },
    discarded: { label: t('Discarded') },
    replaced: { label: t('Replaced') },
    recalled: { label: t('Recalled') },
}));

export const BATCH_LOOKS = worded(() => ({
    draft: { label: t('Not published'), tone: 'warning' },
    scheduled: { label: t('Scheduled'), tone: 'info' },
    published: { label: t('Published'), tone: 'success' },
    recalled: { label: t('Recalled'), tone: 'error' },
}));

export const batchTitle = (batch) => batch.title ?? (batch.year ? periodLabel(batch) : t('Payslip batch'));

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
export const WHEN_IT_GOES = worded(() => ({
    draft: t('It is sent when you publish.'),
    scheduled: t('It is sent at the scheduled time.'),
    published: t('It is sent at once.'),
}));

/** Where a file that needs no decision stands. One that is ready has nothing to say. */
export const settledStatusOf = ({ state, viewedAt }) =>
    ENTRY_LOOKS[state === 'saved' && viewedAt ? 'viewed' : state]?.label;

/** The tags of such a file: only what HR should look into. */
export function cautionsOver({ state, choice, checked, employeeStatus }) {
    if (!['ready', 'saved'].includes(state)) return [];
    return [
        employeeStatus === 'deactivated' && { tone: 'warning', label: t('Has left: cannot open it') },
        state === 'ready' && choice === 'replace' && { tone: 'violet', label: t('Replaces one') },
        !checked && { tone: 'warning', icon: 'eye-slash', label: t('Not checked') },
    ].filter(Boolean);
}
