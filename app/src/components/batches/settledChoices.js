import { t } from '../../i18n';
import { showOpens } from '../documents/OpensList';

/** What can still be done with a file that needs no decision, each as `{ title, icon, tone?, run }`. */
export function settledChoices(entry, { isMonthly, isWide, actions, amounts, recall }) {
    const { state, fileId, payslipId } = entry;
    const [isReady, isSent] = [state === 'ready', state === 'saved'];
    const choice = (title, icon, action, tone) => ({ title, icon, tone, run: () => action(entry) });
    return [
        ((isReady && !isWide) || (fileId && state === 'replaced')) &&
            choice(t('Preview'), 'file-pdf', actions.preview),
        isSent && choice(t('Open'), 'file-pdf', actions.open),
        isMonthly && (isReady || isSent) && choice(t('Set the net amount'), 'coins', amounts.type),
        isMonthly && isReady && choice(t('Change the month'), 'calendar-alt', actions.changeMonth),
        isReady && choice(t('Assign to someone else'), 'user-edit', actions.assignToAnother),
        payslipId &&
            state !== 'replaced' &&
            choice(t('Who opened this'), 'eye', () => showOpens(`/payslips/${payslipId}/opens`)),
        isReady && choice(t('Discard'), 'trash-alt', actions.discard, 'error'),
        isSent &&
            payslipId &&
            choice(t('Recall'), 'undo', () => recall({ ...entry, id: payslipId }), 'error'),
    ].filter(Boolean);
}
