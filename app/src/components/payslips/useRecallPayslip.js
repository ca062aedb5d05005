import { payslipTitle } from '../../../../rules/payslips';
import { useRecallPayslipMutation } from '../../services/payslips.service';
import { report } from '../../utils/toast';
import { showOpens } from '../documents/OpensList';
import { confirm } from '../ui/dialogs';

/** Asks, recalls a payslip, and then shows who had opened it. `onRecalled` runs in between. */
export function useRecallPayslip() {
    const [recall] = useRecallPayslipMutation();
    return async (payslip, onRecalled) => {
        const agreed = await confirm({
            title: `Recall the ${payslipTitle(payslip)} payslip?`,
            message:
                'It leaves the employee’s app and its links stop working. If it was a correction, the earlier one comes back. A copy that they saved stays with them.',
            action: 'Recall',
            danger: true,
        });
        if (!agreed || !(await report(recall(payslip.id), 'Payslip recalled'))) return;
        onRecalled?.();
        await showOpens(`/payslips/${payslip.id}/opens`, 'Who had opened it');
    };
}
