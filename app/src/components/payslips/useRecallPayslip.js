import { payslipTitle } from './titles';
import { useRecallPayslipMutation } from '../../services/payslips.service';
import { report } from '../../utils/toast';
import { showOpens } from '../documents/OpensList';
import { confirm } from '../ui/dialogs';
import { t } from '../../i18n';

/** Asks, recalls a payslip, and then shows who had opened it. `onRecalled` runs in between. */
export function useRecallPayslip() {
    const [recall] = useRecallPayslipMutation();
    return async (payslip, onRecalled) => {
        const agreed = await confirm({
            title: t('Recall the {title} payslip?', { title: payslipTitle(payslip) }),
            message: t(
                'It leaves the employee’s app and its links stop working. If it was a correction, the earlier one comes back. A copy that they saved stays with them.',
            ),
            action: t('Recall'),
            danger: true,
        });
        if (!agreed || !(await report(recall(payslip.id), t('Payslip recalled')))) return;
        onRecalled?.();
        await showOpens(`/payslips/${payslip.id}/opens`, t('Who had opened it'));
    };
}
