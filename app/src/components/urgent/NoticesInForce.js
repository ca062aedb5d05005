import { useNavigation } from '@react-navigation/native';
import { isInForce } from '../../../../rules/urgent';
import { t } from '../../i18n';
import { useFeedInfiniteQuery } from '../../services/feed.service';
import Card from '../ui/Card';
import MenuRow from '../ui/MenuRow';

/** The console's way to each urgent notice in force that this person manages. */
function NoticesInForce() {
    const { navigate } = useNavigation();
    const pinned = useFeedInfiniteQuery().data?.pages[0].pinned ?? [];
    const row = ({ id, title, rollCall }) => (
        <Card key={id} flush edge="error">
            <MenuRow
                icon="exclamation-triangle"
                tone="error"
                title={title ?? t('Urgent notice')}
                hint={t('In force until the all-clear')}
                onPress={() => (rollCall ? navigate('RollCall', { id }) : navigate('Post', { id }))}
            />
        </Card>
    );
    return pinned.filter((post) => isInForce(post) && post.can?.manage).map(row);
}

export default NoticesInForce;
