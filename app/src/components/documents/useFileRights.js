import { FILE_RIGHTS } from '../../../../rules/documents';
import { useSession } from '../../hooks/useSession';

/** The parts of other people's files that the user has a right to: `payslips`, `documents` or both. */
export function useFileRights() {
    const { permissions } = useSession().employee;
    return FILE_RIGHTS.filter((right) => permissions.includes(right));
}
