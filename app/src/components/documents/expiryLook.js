import { daysLeft, EXPIRY_WINDOW_DAYS } from '../../../../rules/documents';
import { t } from '../../i18n';
import { dayLabel } from '../../i18n/formats';

function expiryLabel(expiresOn, days) {
    const day = dayLabel(expiresOn);
    if (days > EXPIRY_WINDOW_DAYS) return t('Valid until {day}', { day });
    if (days < -EXPIRY_WINDOW_DAYS) return t('Expired {day}', { day });
    if (days < 0)
        return t('{days, plural, =1 {Expired yesterday} other {Expired # days ago}}', { days: -days });
    return t('{days, plural, =0 {Expires today} =1 {Expires tomorrow} other {Expires in # days}}', { days });
}

/** A document's last day as a Tag's props: "Expires in 12 days", "Valid until 6 Jan 2029". */
export function expiryLook(expiresOn, today) {
    const days = daysLeft(expiresOn, today);
    const tone = days < 0 ? 'error' : days <= EXPIRY_WINDOW_DAYS ? 'warning' : 'neutral';
    return { label: expiryLabel(expiresOn, days), icon: 'hourglass-half', tone };
}
