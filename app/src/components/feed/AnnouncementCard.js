import { useAgo } from '../../hooks/useAgo';
import { t } from '../../i18n';
import { factsLabel } from '../../i18n/formats';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import Card from '../ui/Card';
import { ReachLink, RowButtons, nameOf } from './announcementColumns';
import PostTags from './PostTags';

const EDGES = { draft: 'neutral', scheduled: 'info', visible: 'primary', hidden: 'error' };

/** An announcement in HR's list on a phone. */
const AnnouncementCard = ({ post, moves, onOpen }) => (
    <Card role="article" edge={EDGES[post.state]}>
        <Stack row gap="xs">
            <Stack fill>
                <Touchable onPress={() => onOpen(post)}>
                    <Text variant="subtitle">{nameOf(post)}</Text>
                    <Text variant="caption" color="secondary">
                        {factsLabel([post.author.fullName, useAgo(post.createdAt)])}
                    </Text>
                </Touchable>
            </Stack>
            <RowButtons post={post} moves={moves} />
        </Stack>
        <PostTags detailed post={{ ...post, isAddressed: false }} />
        <ReachLink post={post}>
            <Text variant="strong" color="primary">
                {t('See who is missing')}
            </Text>
        </ReachLink>
    </Card>
);

export default AnnouncementCard;
