import { REASONS } from '../../../../rules/reach';
import { t } from '../../i18n';
import { dayLabel, momentLabel } from '../../i18n/formats';
import { mailFailureText } from '../../utils/mailFailures';
import { personColumns } from '../people/personColumns';
import { STANDING_LOOKS } from './looks';

function detailOf(reader, timeZone) {
    const {
        standing,
        seenDay,
        acknowledgedAt,
        acknowledgedVersion: version,
        onlineDay,
        mailFailure,
    } = reader;
    if (REASONS.includes(standing) && mailFailure) return mailFailureText(mailFailure);
    if (standing === 'told') return dayLabel(reader.toldDay);
    if (version && ['confirmed', 'moved', 'left'].includes(standing))
        return t('Version {version}, {time}', { version, time: momentLabel(acknowledgedAt, timeZone) });
    if (version) return t('Confirmed only version {version}', { version });
    if (seenDay) return t('First seen {day}', { day: dayLabel(seenDay) });
    if (standing === 'not_online' && onlineDay) return t('Last online {day}', { day: dayLabel(onlineDay) });
    return standing === 'not_seen' && reader.pushDevices === 0 ? t('Notifications are off') : null;
}

/** The table of a subject's audience. */
export const readerColumns = (timeZone) => [
    ...personColumns(),
    {
        title: t('Status'),
        width: 160,
        tags: ({ standing }) => [
            { label: STANDING_LOOKS[standing].short, tone: STANDING_LOOKS[standing].tone },
        ],
    },
    { title: t('Details'), flex: 2.4, text: (reader) => detailOf(reader, timeZone) },
];
