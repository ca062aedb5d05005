import { useNavigation, useRoute } from '@react-navigation/native';
import { useSession } from '../../hooks/useSession';
import PayslipList from '../payslips/PayslipList';
import Pills from '../ui/Pills';
import DocumentList from './DocumentList';

const SEGMENTS = [
    { value: 'payslips', label: 'Payslips', icon: 'file-invoice-dollar' },
    { value: 'documents', label: 'Documents', icon: 'folder-open' },
];

const EMPTY = { icon: 'folder-open', title: 'No documents yet' };
const OWN_HINT = 'Contracts, policies and certificates from HR appear here.';

/** One person's payslips and documents: one's own, or for HR those of `employeeId`. The address keeps the segment. */
function PersonalFile({ employeeId, header, firstSegment }) {
    const navigation = useNavigation();
    const { segment = firstSegment } = useRoute().params ?? {};
    const { employee } = useSession();
    const top = (
        <>
            {header}
            <Pills
                segments
                label="Show"
                options={SEGMENTS}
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
