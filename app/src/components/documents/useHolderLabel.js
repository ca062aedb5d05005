import { useAudienceLabel } from '../audience/audienceWords';

/** Whose a document is, in words: a name or an audience. Only those who manage it are told its audience. */
export function useHolderLabel({ employee, audience }) {
    const audienceLabel = useAudienceLabel(audience);
    if (employee) return employee.former ? `${employee.fullName} (former employee)` : employee.fullName;
    return audience ? audienceLabel : 'You and colleagues';
}
