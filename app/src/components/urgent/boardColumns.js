import { Linking } from 'react-native';
import { t, worded } from '../../i18n';
import { timeLabel } from '../../i18n/formats';
import { report } from '../../utils/toast';
import ActionButton from '../common/ActionButton';

export const BOARD_LOOKS = worded(() => ({
    help: { label: t('Needs help'), tone: 'error', icon: 'hand-paper' },
    waiting: { label: t('No answer'), tone: 'warning', icon: 'clock' },
    safe: { label: t('Safe'), tone: 'success', icon: 'check' },
}));

export const PhoneButton = ({ person: { phone, fullName }, kind = 'plain' }) =>
    Boolean(phone) && (
        <ActionButton
            small
            kind={kind}
            icon="phone"
            // The marks keep a number's groups in order in a right-to-left text.
            title={`\u2066${phone}\u2069`}
            label={t('Call {name} on {phone}', { name: fullName, phone })}
            style={{ alignSelf: 'flex-start' }}
            onPress={() => report(Linking.openURL(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`))}
        />
    );

export function answerWordsOf({ answeredAt, markedById }, timeZone) {
    if (!answeredAt) return null;
    const time = timeLabel(answeredAt, timeZone);
    return markedById ? t('Marked safe at {time}', { time }) : time;
}

export const boardColumns = (timeZone) => [
    { title: t('Name'), flex: 2, text: ({ fullName }) => fullName },
    { title: t('Status'), width: 150, tags: ({ standing }) => [BOARD_LOOKS[standing]] },
    { title: t('Site'), flex: 1.3, text: ({ siteName }) => siteName },
    { title: t('Phone'), width: 210, render: (person) => <PhoneButton person={person} /> },
    { title: t('Answered'), flex: 1.5, text: (person) => answerWordsOf(person, timeZone) },
];
