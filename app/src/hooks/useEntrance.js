import { useEntranceQuery } from '../services/company.service';
import { useRememberedCompany } from './useRememberedCompany';
import { useSession } from './useSession';

/** What the server tells someone who is not signed in: `{ isSetUp, company }`, or nothing until it has answered. */
export function useEntrance() {
    const { server } = useSession();
    const companyId = useRememberedCompany()?.id;
    return useEntranceQuery({ server, companyId }, { skip: !server }).currentData ?? {};
}
