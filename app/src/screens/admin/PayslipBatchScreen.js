import { UNDECIDED } from '../../../../rules/batches';
import { counted } from '../../../../rules/text';
import ActionButton from '../../components/common/ActionButton';
import RoundButton from '../../components/common/RoundButton';
import { showOpens } from '../../components/documents/OpensList';
import BatchReview from '../../components/payslips/BatchReview';
import { countIn } from '../../components/payslips/looks';
import { confirm, offer } from '../../components/ui/dialogs';
import Loaded from '../../components/ui/Loaded';
import Screen from '../../components/ui/Screen';
import { pickFiles } from '../../platform/pickFiles';
import { uploadFile } from '../../services/files.service';
import {
    useChangePayslipBatchMutation,
    useDeletePayslipBatchMutation,
    usePayslipBatchQuery,
} from '../../services/payslipBatches.service';
import { report, toastError } from '../../utils/toast';

function publishQuestion(batch) {
    const { counts, noAmountCount } = batch;
    const undecided = countIn(batch, UNDECIDED);
    const sentences = [
        'Each employee gets theirs now, with a notification.',
        noAmountCount > 0 && `${counted(noAmountCount, 'has', 'have')} no net amount.`,
        undecided > 0 && `${counted(undecided, 'other file stays', 'other files stay')} here, unsent.`,
    ];
    return {
        title: `Publish ${counted(counts.ready, 'payslip')}?`,
        message: sentences.filter(Boolean).join(' '),
        action: 'Publish',
    };
}

function PayslipBatchScreen({ navigation, route }) {
    const { id } = route.params;
    const query = usePayslipBatchQuery(id);
    const batch = query.currentData;
    const [change, { isLoading }] = useChangePayslipBatchMutation();
    const [deleteDraft] = useDeletePayslipBatchMutation();
    const showOpeners = (title) => showOpens(`/payslip-batches/${id}/opens`, title);

    async function publish() {
        if (await confirm(publishQuestion(batch)))
            await report(change({ id, action: 'publish' }), 'Payslips published');
    }

    async function addAmounts() {
        const [file] = await pickFiles({ kinds: ['table'] });
        if (!file) return;
        await uploadFile(file, 'import');
        await report(change({ id, action: 'amounts', amountsFileId: file.id }), 'Amounts file read');
    }

    async function recall() {
        const agreed = await confirm({
            title: `Recall ${counted(batch.counts.saved, 'payslip')}?`,
            message:
                'They leave the employees’ apps and their links stop working. Copies that people saved stay with them.',
            action: 'Recall',
            danger: true,
        });
        if (agreed && (await report(change({ id, action: 'recall' }), 'Batch recalled')))
            await showOpeners('Who had opened them');
    }

    async function remove() {
        const question = { title: 'Delete this batch?', message: 'No one has received anything from it.' };
        const agreed = await confirm({ ...question, action: 'Delete', danger: true });
        if (agreed && (await report(deleteDraft(id), 'Batch deleted'))) navigation.goBack();
    }

    const showMore = () =>
        offer('This batch', [
            batch.state !== 'recalled' && {
                title: 'Add net amounts',
                hint: 'From a CSV or XLSX file',
                icon: 'coins',
                run: () => addAmounts().catch(toastError),
            },
            batch.state !== 'draft' && {
                title: 'Who opened these',
                icon: 'eye',
                run: () => showOpeners('Who opened these'),
            },
            batch.state === 'draft' && {
                title: 'Delete the batch',
                icon: 'trash-alt',
                tone: 'error',
                run: remove,
            },
            // A recall that was cut short leaves some behind.
            (batch.state === 'published' || batch.counts.saved > 0) && {
                title: 'Recall the batch',
                icon: 'undo',
                tone: 'error',
                run: recall,
            },
        ]);
    const readyCount = batch?.state === 'recalled' ? 0 : batch?.counts.ready;
    return (
        <Screen
            title={batch?.state === 'draft' ? 'Review payslips' : 'Payslip batch'}
            actions={batch && <RoundButton icon="ellipsis-h" label="More" onPress={showMore} />}
            footer={
                readyCount > 0 && (
                    <ActionButton
                        icon="paper-plane"
                        title={`Publish ${counted(readyCount, 'payslip')}`}
                        busy={isLoading}
                        onPress={publish}
                    />
                )
            }
        >
            <Loaded query={query}>{(loaded) => <BatchReview batch={loaded} />}</Loaded>
        </Screen>
    );
}

export default PayslipBatchScreen;
