import { t } from '../../i18n';
import { agoLabel, dayLabel } from '../../i18n/formats';
import IconTile from '../ui/IconTile';
import { REQUEST_TYPE_LOOKS, standingLook } from './looks';

function typeTile({ type }, size) {
    const { icon, tone } = REQUEST_TYPE_LOOKS[type];
    return <IconTile round icon={icon} tone={tone} size={size} />;
}

export const queueColumns = () => [
    { title: t('Request'), flex: 2.4, leading: typeTile, text: ({ title }) => title },
    { title: t('Person'), flex: 1.5, text: ({ employee }) => employee.fullName },
    { title: t('Type'), sort: 'type', from: 1150, text: ({ type }) => REQUEST_TYPE_LOOKS[type].label },
    {
        title: t('Start date'),
        sort: 'start',
        width: 110,
        from: 860,
        text: ({ startDate }) => startDate && dayLabel(startDate),
    },
    {
        title: t('Status'),
        sort: 'status',
        width: 140,
        tags: (request) => [{ ...standingLook(request), icon: null }],
    },
    { title: t('Assigned to'), flex: 1.2, from: 700, text: ({ assignee }) => assignee?.fullName },
    { title: t('Sent'), sort: '-sent', width: 110, text: ({ createdAt }) => dayLabel(createdAt) },
    {
        title: t('Last update'),
        sort: '-updated',
        width: 104,
        from: 1000,
        text: ({ updatedAt }) => agoLabel(updatedAt),
    },
];
