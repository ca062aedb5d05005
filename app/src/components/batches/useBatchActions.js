import { useNavigation } from '@react-navigation/native';
import { UNDECIDED, UNPUBLISHED } from '../../../../rules/batches';
import { periodLabel } from '../payslips/titles';
import { useSession } from '../../hooks/useSession';
import { batchUrl, useChangeBatchMutation, useDeleteBatchMutation } from '../../services/batches.service';
import { momentLabel } from '../../i18n/formats';
import { report, toastError, toastSuccess } from '../../utils/toast';
import { showOpens } from '../documents/OpensList';
import { chooseMonth } from '../payslips/chooseMonth';
import { useAmountActions } from '../payslips/useAmountActions';
import { confirm, offer } from '../ui/dialogs';
import { askWhenToPublish } from './askWhenToPublish';
import { countIn } from './looks';
import { useBatchKind } from './useBatchKind';
import { t } from '../../i18n';
import { sentencesOf } from './sentences';

/** What HR can do with a batch as a whole. Nothing may be called until `batch` has loaded. */
export function useBatchActions(id, batch) {
    const kind = useBatchKind();
    const navigation = useNavigation();
    const { timeZone } = useSession().employee.company;
    const [change, { isLoading }] = useChangeBatchMutation();
    const [deleteDraft] = useDeleteBatchMutation();
    const amounts = useAmountActions(batch);
    const url = batchUrl(kind, { id });
    const showOpeners = (title) => showOpens(`${url}/opens`, title);

    /** Files can turn out to be conflicts, or sent already, at the moment of publishing. */
    function tellOutcome({ state, publishAt, counts }) {
        if (state === 'scheduled')
            return toastSuccess(t('Scheduled for {when}', { when: momentLabel(publishAt, timeZone) }));
        const sent = counts.saved - batch.counts.saved;
        if (sent <= 0) return toastError(new Error(t('Nothing went out. The review says why.')));
        const held = batch.counts.ready - sent;
        const published = sentencesOf(kind).published({ count: sent });
        return toastSuccess(
            held > 0
                ? `${published} · ${t('{count, plural, one {# file} other {# files}} did not go out.', { count: held })}`
                : published,
        );
    }

    async function publish() {
        const when = await askWhenToPublish(kind, batch, timeZone);
        if (when)
            await change({ url, action: 'publish', ...when })
                .unwrap()
                .then(tellOutcome, toastError);
    }

    async function changeMonth() {
        const period = await chooseMonth(t('Month of the unsent files'), { current: batch });
        if (period)
            await report(
                change({ url, action: 'month', ...period }),
                t('Moved to {month}', { month: periodLabel(period) }),
            );
    }

    async function recall() {
        const agreed = await confirm({
            title: sentencesOf(kind).recall({ count: batch.counts.saved }),
            message: [
                t(
                    'They leave the employees’ apps and their links stop working. Whatever they replaced comes back. Copies that people saved stay with them.',
                ),
                batch.requiresSignature && t('Those that have been signed are not recalled.'),
            ]
                .filter(Boolean)
                .join(' '),
            action: t('Recall'),
            danger: true,
        });
        if (agreed && (await report(change({ url, action: 'recall' }), t('Batch recalled'))))
            await showOpeners(t('Who had opened them'));
    }

    async function remove() {
        const question = {
            title: t('Delete this batch?'),
            message: t('No one has received anything from it.'),
        };
        const agreed = await confirm({ ...question, action: t('Delete'), danger: true });
        if (agreed && (await report(deleteDraft(url), t('Batch deleted')))) navigation.goBack();
    }

    function showMore() {
        const isUnpublished = UNPUBLISHED.includes(batch.state);
        const isOpenPayroll = kind.isMonthly && batch.state !== 'recalled';
        return offer(t('This batch'), [
            isOpenPayroll && {
                title: t('Add net amounts'),
                hint: t('From a CSV or XLSX file'),
                icon: 'coins',
                run: amounts.addTable,
            },
            isOpenPayroll &&
                countIn(batch, ['ready', ...UNDECIDED]) > 0 && {
                    title: t('Change the month'),
                    hint: t('Of every file that has not been sent'),
                    icon: 'calendar-alt',
                    run: changeMonth,
                },
            batch.state === 'scheduled' && {
                title: t('Cancel the schedule'),
                hint: t('It stays here, unpublished'),
                icon: 'calendar-times',
                run: () => report(change({ url, action: 'unschedule' }), t('Schedule cancelled')),
            },
            !isUnpublished && {
                title: t('Who opened these'),
                icon: 'eye',
                run: () => showOpeners(t('Who opened these')),
            },
            isUnpublished && { title: t('Delete the batch'), icon: 'trash-alt', tone: 'error', run: remove },
            batch.state === 'published' && {
                title: t('Recall the batch'),
                icon: 'undo',
                tone: 'error',
                run: recall,
            },
        ]);
    }

    return { isBusy: isLoading, publish, showMore };
}
