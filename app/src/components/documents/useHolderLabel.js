import { useAudienceLabel } from '../../hooks/useAudience';

/** Whose a document is, in words: a name, "Everyone" or its departments. */
export function useHolderLabel({ employee, audienceDeptIds }) {
    const audience = useAudienceLabel(audienceDeptIds);
    if (!employee) return audience;
    return employee.former ? `${employee.fullName} (former employee)` : employee.fullName;
}
