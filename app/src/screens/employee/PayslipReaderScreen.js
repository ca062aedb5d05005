import { useSelector } from 'react-redux';
import { payslipTitle } from '../../components/payslips/titles';
import RoundButton from '../../components/common/RoundButton';
import { showOpens } from '../../components/documents/OpensList';
import PdfPane from '../../components/documents/PdfPane';
import { useRecallPayslip } from '../../components/payslips/useRecallPayslip';
import { offer } from '../../components/ui/dialogs';
import Loaded from '../../components/ui/Loaded';
import Screen from '../../components/ui/Screen';
import { useSession } from '../../hooks/useSession';
import { selectOwnPayslip, usePayslipQuery } from '../../services/payslips.service';
import { t } from '../../i18n';

function PayslipReaderScreen({ navigation, route }) {
    const { id } = route.params;
    const { employee } = useSession();
    const recall = useRecallPayslip();
    // One's own comes from the kept list, so it opens at once and offline.
    const listed = useSelector((state) => selectOwnPayslip(state, id));
    const fetched = usePayslipQuery(id, { skip: Boolean(listed) });
    const query = listed ? { currentData: listed } : fetched;
    const payslip = query.error?.status === 404 ? undefined : query.currentData;
    const isOwn = payslip?.employeeId === employee.id;
    const title = payslip ? payslipTitle(payslip) : t('Payslip');

    const showMore = () =>
        offer(title, [
            {
                title: t('Who opened this'),
                hint: t('Every access, with name and time'),
                icon: 'eye',
                run: () => showOpens(`/payslips/${id}/opens`),
            },
            isOwn &&
                !employee.limitedAs && {
                    title: t('Ask HR about this'),
                    hint: t('Start a request'),
                    icon: 'question-circle',
                    run: () =>
                        navigation.navigate('NewRequest', {
                            subjectType: 'payslip',
                            subjectId: id,
                            title: t('Payslip for {title}', { title }),
                        }),
                },
            payslip.can?.recall && {
                title: t('Recall'),
                hint: t('Take it back from the employee'),
                icon: 'undo',
                tone: 'error',
                run: () => recall(payslip, navigation.goBack),
            },
        ]);
    return (
        <Screen
            title={title}
            actions={payslip && <RoundButton icon="ellipsis-h" label={t('More')} onPress={showMore} />}
        >
            <Loaded query={query}>{({ fileId }) => <PdfPane fileId={fileId} keep={isOwn} />}</Loaded>
        </Screen>
    );
}

export default PayslipReaderScreen;
