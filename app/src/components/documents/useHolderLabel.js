import { t } from '../../i18n';
import { useAudienceLabel } from '../audience/audienceWords';

/** Whose a document is, in words: a name or an audience. Only those who manage it are told its audience. */
export function useHolderLabel({ employee, audience }) {
    const audienceLabel = useAudienceLabel(audience);
    if (employee)
        return employee.former
            ? t('{name} (former employee)', { name: employee.fullName })
            : employee.fullName;
    return audience ? audienceLabel : t('You and colleagues');
}
