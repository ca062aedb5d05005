import { useNavigation, useRoute } from '@react-navigation/native';
import { useSession } from '../../hooks/useSession';
import { useUnreadCount } from '../../hooks/useUnreadCount';
import PayslipList from '../payslips/PayslipList';
import Pills from '../ui/Pills';
import DocumentList from './DocumentList';

/** A segment with unread notices trades its icon for a bell, so that the tab's badge can be traced to it. */
function useSegment(subjectType, label, icon, isOwn) {
    const hasNews = useUnreadCount([subjectType]) > 0 && isOwn;
    return { value: `${subjectType}s`, label, icon: hasNews ? 'bell' : icon };
}

const EMPTY = { icon: 'folder-open', title: 'No documents yet' };
const OWN_HINT = 'Contracts, policies and certificates from HR appear here.';

/** One person's payslips and documents: one's own, or for HR those of `employeeId`. The address keeps the segment. */
function PersonalFile({ employeeId, header, firstSegment }) {
    const navigation = useNavigation();
    const { segment = firstSegment } = useRoute().params ?? {};
    const { employee } = useSession();
    const segments = [
        useSegment('payslip', 'Payslips', 'file-invoice-dollar', !employeeId),
        useSegment('document', 'Documents', 'folder-open', !employeeId),
    ];
    const top = (
        <>
            {header}
            <Pills
                segments
                label="Show"
                options={segments}
                value={segment}
                onChange={(next) => navigation.setParams({ segment: next })}
            />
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
