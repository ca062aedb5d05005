import { useNavigation, useRoute } from '@react-navigation/native';
import { useSession } from '../../hooks/useSession';
import { useUnreadCount } from '../../hooks/useUnreadCount';
import { t } from '../../i18n';
import PayslipList from '../payslips/PayslipList';
import LeavingNote from '../people/LeavingNote';
import Pills from '../ui/Pills';
import DocumentList from './DocumentList';

/** One's own payslips and documents. The address keeps the segment. */
function PersonalFile() {
    const navigation = useNavigation();
    const { segment = 'payslips' } = useRoute().params ?? {};
    const { employee } = useSession();
    const segments = [
        {
            value: 'payslips',
            label: t('Payslips'),
            icon: 'file-invoice-dollar',
            dot: useUnreadCount(['payslip']) > 0,
        },
        {
            value: 'documents',
            label: t('Documents'),
            icon: 'folder-open',
            dot: useUnreadCount(['document']) > 0,
        },
    ];
    const top = (
        <>
            {employee.limitedAs === 'leaver' && <LeavingNote person={employee} />}
            <Pills
                segments
                label={t('Show')}
                options={segments}
                value={segment}
                onChange={(next) => navigation.setParams({ segment: next })}
            />
        </>
    );
    if (segment === 'payslips') return <PayslipList header={top} />;
    return (
        <DocumentList
            header={top}
            filter={{ employeeId: employee.id }}
            empty={{
                icon: 'folder-open',
                title: t('No documents yet'),
                hint: t('Contracts, policies and certificates from HR appear here.'),
            }}
        />
    );
}

export default PersonalFile;
