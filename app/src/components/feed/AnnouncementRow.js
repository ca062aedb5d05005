import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { isReleased } from '../../../../rules/posts';
import { excerpt } from '../../../../rules/text';
import { useAgo } from '../../hooks/useAgo';
import { space } from '../../theme/tokens';
import RoundButton from '../common/RoundButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import ReachSummary from '../reach/ReachSummary';
import Card from '../ui/Card';
import PostMenu from './PostMenu';
import PostTags from './PostTags';

const EDGES = { draft: 'neutral', scheduled: 'info', visible: 'primary', hidden: 'error' };

/** An announcement in HR's list. `moves` is `{ up, down }` for a pin, each null where it cannot go. */
function AnnouncementRow({ post, moves }) {
    const { navigate } = useNavigation();
    const { id, reach } = post;
    const name = post.title ?? (excerpt(post.text, 80) || 'Empty draft');
    const isOut = isReleased(post);
    return (
        <Card role="article" edge={EDGES[post.state]}>
            <Stack row gap="xs">
                <Stack fill>
                    <Touchable onPress={() => navigate(isOut ? 'Post' : 'EditPost', { id })}>
                        <Text variant="subtitle">{name}</Text>
                        <Text variant="caption" color="secondary">
                            {post.author.fullName} · {useAgo(post.createdAt)}
                        </Text>
                    </Touchable>
                </Stack>
                {Object.entries(moves ?? {}).map(([way, move]) => (
                    <RoundButton
                        key={way}
                        icon={way === 'up' ? 'arrow-up' : 'arrow-down'}
                        label={`Move ${way}: ${name}`}
                        disabled={!move}
                        onPress={move}
                    />
                ))}
                <PostMenu post={post} />
            </Stack>
            <PostTags detailed amongPeers post={post} />
            {reach && (
                <Touchable
                    onPress={() => navigate('Reach', { subjectType: 'post', id })}
                    style={styles.reach}
                >
                    <ReachSummary counts={reach} requiresAck={post.requiresAck} />
                    <Text variant="strong" color="primary">
                        See who is missing
                    </Text>
                </Touchable>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({ reach: { gap: space.xs } });

export default AnnouncementRow;
