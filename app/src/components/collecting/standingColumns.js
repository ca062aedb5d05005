import { t } from '../../i18n';
import { dayLabel } from '../../i18n/formats';
import Text from '../common/Text';
import { personColumns } from '../people/personColumns';
import { STANDING_LOOKS } from './standingLooks';

/** A person's column, for a row that has the person as its `employee`. */
const ofEmployee = ({ text, leading, ...column }) => ({
    ...column,
    text: ({ employee }) => text(employee),
    leading: leading && (({ employee }, size) => leading(employee, size)),
});

function dateOf({ standing, expiresOn, dueDay }) {
    if (standing === 'expired') return t('Expired {day}', { day: dayLabel(expiresOn) });
    if (expiresOn) return t('Valid until {day}', { day: dayLabel(expiresOn) });
    return dueDay && t('Due {day}', { day: dayLabel(dueDay) });
}

export function standingColumns() {
    const [name, number, department, site] = personColumns().map(ofEmployee);
    return [
        name,
        { ...number, from: 900, tableOnly: true },
        { title: t('Document'), sort: 'document', flex: 1.8, text: ({ title }) => title },
        { ...department, from: 1100, tableOnly: true },
        site,
        { title: t('Date'), sort: 'expires', flex: 1.8, text: dateOf },
        {
            title: t('Status'),
            width: 180,
            render: ({ standing }) => (standing === 'valid' ? <Text color="label">{t('Valid')}</Text> : null),
            tags: ({ standing, reason }) => [
                standing !== 'valid' && STANDING_LOOKS[standing],
                reason && { label: t('Returned'), tone: 'neutral' },
            ],
        },
    ];
}
