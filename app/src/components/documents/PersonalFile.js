import { useNavigation, useRoute } from '@react-navigation/native';
import { useSession } from '../../hooks/useSession';
import { useUnreadCount } from '../../hooks/useUnreadCount';
import PayslipList from '../payslips/PayslipList';
import Pills from '../ui/Pills';
import DocumentList from './DocumentList';

const EMPTY = { icon: 'folder-open', title: 'No documents yet' };
const OWN_HINT = 'Contracts, policies and certificates from HR appear here.';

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
            label: 'Payslips',
            icon: 'file-invoice-dollar',
            dot: hasNews(useUnreadCount(['payslip'])),
        },
        {
            value: 'documents',
            label: 'Documents',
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
                    label="Show"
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
            empty={{ ...EMPTY, hint: employeeId ? 'Add one with the round button.' : OWN_HINT }}
        />
    );
}

export default PersonalFile;
