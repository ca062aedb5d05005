import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../hooks/useSession';
import LocalMedia from '../media/LocalMedia';
import Card from '../ui/Card';
import QueuedStatus from '../ui/QueuedStatus';
import Byline from './Byline';
import PostWords from './PostWords';

/** A post that is still in the outbox. */
function QueuedPostCard({ item }) {
    const navigation = useNavigation();
    return (
        <Card role="article">
            <Byline author={useSession().employee} />
            <QueuedStatus
                editsPending
                item={item}
                onEdit={() => navigation.navigate('Compose', { unsent: item.body.id })}
            />
            <PostWords text={item.body.text} />
            <LocalMedia files={item.files} />
        </Card>
    );
}

export default QueuedPostCard;
