import { amountField } from '../../../../rules/payslipInputs';
import { BATCH_KINDS } from '../../config/batchKinds';
import { pickFiles } from '../../platform/pickFiles';
import { batchUrl, useChangeBatchMutation } from '../../services/batches.service';
import { uploadFile } from '../../services/files.service';
import { report, toastError } from '../../utils/toast';
import { askForText } from '../batches/askForText';
import { t } from '../../i18n';

/** The ways to give a batch of payslips its net amounts. */
export function useAmountActions(batch) {
    const [change, { isLoading }] = useChangeBatchMutation();
    const send = (fields, success) =>
        report(change({ url: batchUrl(BATCH_KINDS.payslip, batch), action: 'amounts', ...fields }), success);
    const set = ({ fileId, sentFileId }, netAmount) =>
        send({ amounts: [{ fileId: fileId ?? sentFileId, netAmount }] }, t('Amount saved'));

    async function addTable() {
        const [file] = await pickFiles({ kinds: ['table'] });
        if (!file) return;
        await uploadFile(file, 'import');
        await send({ amountsFileId: file.id }, t('Amounts file read'));
    }

    async function type(entry) {
        const { employeeName, netAmount, suggestedAmount } = entry;
        const answer = await askForText(t('Net amount of {name}', { name: employeeName }), {
            label: t('Net amount in {currency}', { currency: batch.currency }),
            hint:
                netAmount === null && suggestedAmount
                    ? t('Read from the PDF. Check it before saving.')
                    : t('Leave it empty to show no amount.'),
            initial: netAmount ?? suggestedAmount ?? '',
            inputMode: 'decimal',
            field: amountField(batch.currency),
            action: t('Save'),
        });
        if (answer) await set(entry, answer.value);
    }

    return {
        isBusy: isLoading,
        set,
        type,
        addTable: () => addTable().catch(toastError),
        acceptSuggestions: () => send({ acceptSuggestions: true }, t('Amounts accepted')),
        acceptTable: () => send({ acceptTable: true }, t('Amounts accepted')),
    };
}
