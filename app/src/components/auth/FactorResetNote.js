import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { momentLabel } from '../../i18n/formats';
import Strip from '../ui/Strip';

/** Stands from when an admin resets someone's second factor until they set one up again. */
function FactorResetNote() {
    const resetAt = useSession().employee?.secondFactorResetAt;
    return resetAt ? (
        <Strip
            tone="warning"
            text={t(
                'An admin turned off your two-step sign-in on {when}. If you did not ask for this, report it.',
                {
                    when: momentLabel(resetAt),
                },
            )}
        />
    ) : null;
}

export default FactorResetNote;
