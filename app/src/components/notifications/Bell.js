import { useNavigation } from '@react-navigation/native';
import { useUnreadCount } from '../../hooks/useUnreadCount';
import RoundButton from '../common/RoundButton';

function Bell() {
    const navigation = useNavigation();
    const count = useUnreadCount();
    return (
        <RoundButton
            icon="bell"
            count={count}
            label={`Notifications, ${count} unread`}
            onPress={() => navigation.navigate('Inbox')}
        />
    );
}

export default Bell;
