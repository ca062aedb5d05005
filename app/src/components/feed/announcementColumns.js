import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { excerpt } from '../../../../rules/text';
import { shownText } from '../../../../rules/translations';
import { t } from '../../i18n';
import { dayLabel } from '../../i18n/formats';
import { sizes, space } from '../../theme/tokens';
import RoundButton from '../common/RoundButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import ReachSummary from '../reach/ReachSummary';
import PostMenu from './PostMenu';
import { hasEnded, stateTagOf, useAudienceWords } from './PostTags';

export const nameOf = (post) => post.title ?? (excerpt(shownText(post), 80) || t('Empty draft'));

const Audience = ({ post }) => (
    <Text color="label" numberOfLines={2}>
        {useAudienceWords(post)}
    </Text>
);

/** An announcement's reach, which leads to who is missing. */
export function ReachLink({ post: { id, reach, requiresAck }, children }) {
    const navigation = useNavigation();
    return (
        reach && (
            <Touchable
                onPress={() => navigation.navigate('Reach', { subjectType: 'post', id })}
                style={styles.reach}
            >
                <ReachSummary counts={reach} requiresAck={requiresAck} />
                {children}
            </Touchable>
        )
    );
}

/** `moves` is `{ up, down }` for a pin, each null where it cannot go. */
export function RowButtons({ post, moves }) {
    const name = nameOf(post);
    const button = (icon, label, move) => (
        <RoundButton bare {...{ icon, label }} disabled={!move} onPress={move} />
    );
    return (
        <Stack row gap="none">
            {moves && button('arrow-up', t('Move up: {name}', { name }), moves.up)}
            {moves && button('arrow-down', t('Move down: {name}', { name }), moves.down)}
            <PostMenu post={post} />
        </Stack>
    );
}

/** The table of one shelf of announcements. Pins keep their own order, which `movesOf(post)` changes. */
export const announcementColumns = ({ state, timeZone, movesOf }) =>
    [
        {
            title: t('Title'),
            sort: !movesOf && 'title',
            flex: 2.8,
            text: nameOf,
            tags: (post) => [
                post.state === 'hidden' && stateTagOf(post, timeZone),
                hasEnded(post) && { label: t('Ended') },
            ],
        },
        { title: t('Audience'), flex: 1.4, from: 760, render: (post) => <Audience post={post} /> },
        { title: t('Author'), flex: 1.3, from: 940, text: ({ author }) => author.fullName },
        state === 'scheduled'
            ? {
                  title: t('Date'),
                  sort: 'publishAt',
                  flex: 2,
                  text: (post) => stateTagOf(post, timeZone).label,
              }
            : {
                  title: t('Date'),
                  sort: !movesOf && '-createdAt',
                  width: 124,
                  text: ({ createdAt }) => dayLabel(createdAt, timeZone),
              },
        ['published', 'pinned'].includes(state) && {
            title: t('Reach'),
            flex: 3,
            render: (post) => (
                <Stack fill>
                    <ReachLink post={post} />
                </Stack>
            ),
        },
        {
            title: t('Actions'),
            end: true,
            width: movesOf ? 148 : 96,
            render: (post) => <RowButtons post={post} moves={movesOf?.(post)} />,
        },
    ].filter(Boolean);

const styles = StyleSheet.create({
    reach: { minHeight: sizes.touch, justifyContent: 'center', gap: space.xs },
});
