import { t } from '../../i18n';
import { useRequestQueueInfiniteQuery } from '../../services/requests.service';
import DocumentList from '../documents/DocumentList';
import PayslipList from '../payslips/PayslipList';
import ConfirmationList from '../reach/ConfirmationList';
import RequestCard from '../requests/RequestCard';
import PagedList from '../ui/PagedList';

const Documents = ({ employeeId }) => (
    <DocumentList
        asHr
        filter={{ employeeId }}
        empty={{ icon: 'folder-open', title: t('No documents yet') }}
    />
);

const Requests = ({ employeeId }) => (
    <PagedList
        query={useRequestQueueInfiniteQuery({ employeeId })}
        renderItem={({ item }) => <RequestCard request={item} />}
        empty={{ icon: 'paper-plane', title: t('No requests yet') }}
    />
);

/** The lists on a person's page that the viewer may see. Each `List` is given the `employeeId`. */
export const sectionsOf = ({ can }) =>
    [
        can.seeDocuments && { value: 'documents', label: t('Documents'), List: Documents },
        can.seePayslips && { value: 'payslips', label: t('Payslips'), List: PayslipList },
        can.seeConfirmations && { value: 'confirmations', label: t('Confirmations'), List: ConfirmationList },
        can.seeRequests && { value: 'requests', label: t('Requests'), List: Requests },
    ].filter(Boolean);
