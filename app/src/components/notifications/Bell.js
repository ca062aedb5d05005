import { useNavigation } from '@react-navigation/native';
import { useUnreadCount } from '../../hooks/useUnreadCount';
import { t } from '../../i18n';
import RoundButton from '../common/RoundButton';

function Bell() {
    const navigation = useNavigation();
    const count = useUnreadCount();
    return (
        <RoundButton
            icon="bell"
            count={count}
            label={t('Notifications, {count, number} unread', { count })}
            onPress={() => navigation.navigate('Inbox')}
        />
    );
}

export default Bell;
