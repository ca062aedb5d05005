import { useNavigation, useRoute } from '@react-navigation/native';
import { useSession } from '../../hooks/useSession';
import { useUnreadCount } from '../../hooks/useUnreadCount';
import { t } from '../../i18n';
import PayslipList from '../payslips/PayslipList';
import Pills from '../ui/Pills';
import DocumentList from './DocumentList';

/** One person's payslips and documents: one's own, or the `parts` of those of `employeeId`. The address keeps the segment. */
function PersonalFile({ employeeId, parts, header, firstSegment }) {
    const navigation = useNavigation();
    const { segment: wanted = firstSegment } = useRoute().params ?? {};
    const onlyPart = parts?.length === 1 ? parts[0] : null;
    const segment = onlyPart ?? wanted;
    const { employee } = useSession();
    const hasNews = (count) => count > 0 && !employeeId;
    const segments = [
        {
            value: 'payslips',
            label: t('Payslips'),
            icon: 'file-invoice-dollar',
            dot: hasNews(useUnreadCount(['payslip'])),
        },
        {
            value: 'documents',
            label: t('Documents'),
            icon: 'folder-open',
            dot: hasNews(useUnreadCount(['document'])),
        },
    ];
    const top = (
        <>
            {header}
            {!onlyPart && (
                <Pills
                    segments
                    label={t('Show')}
                    options={segments}
                    value={segment}
                    onChange={(next) => navigation.setParams({ segment: next })}
                />
            )}
        </>
    );
    if (segment === 'payslips') return <PayslipList header={top} employeeId={employeeId} />;
    return (
        <DocumentList
            header={top}
            filter={{ employeeId: employeeId ?? employee.id }}
            asHr={Boolean(employeeId)}
            empty={{
                icon: 'folder-open',
                title: t('No documents yet'),
                hint: employeeId
                    ? t('Add one with the round button.')
                    : t('Contracts, policies and certificates from HR appear here.'),
            }}
        />
    );
}

export default PersonalFile;
