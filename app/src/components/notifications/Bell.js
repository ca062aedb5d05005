import { useNavigation } from '@react-navigation/native';
import { useInboxInfiniteQuery } from '../../services/inbox.service';
import RoundButton from '../common/RoundButton';

function Bell() {
    const navigation = useNavigation();
    const count = useInboxInfiniteQuery().data?.pages[0].unreadCount ?? 0;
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
