import { REACTION_KINDS } from '../../../../rules/posts';
import { t } from '../../i18n';
import { numberLabel } from '../../i18n/formats';
import { themed, useTheme } from '../../theme/themed';
import { radius, sizes, space } from '../../theme/tokens';
import Icon from '../common/Icon';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { REACTION_LOOKS } from './reactionLooks';
import { useReaction } from './useReaction';

function Counter({ icon, text, tone, ...props }) {
    const { tones } = useTheme();
    const styles = useStyles();
    return (
        <Touchable style={[styles.counter, tone && { backgroundColor: tones[tone].tint }]} {...props}>
            <Icon name={icon} color={tone ?? 'secondary'} />
            {Boolean(text) && (
                <Text variant="strong" color={tone ?? 'secondary'}>
                    {text}
                </Text>
            )}
        </Touchable>
    );
}

/** The three reactions with their counts, and the way to the comments. */
function ReactionBar({ post, onComments }) {
    const styles = useStyles();
    const { mine, countOf, toggle } = useReaction(post);
    const { commentCount, commentsEnabled, privateReplies } = post;
    const kinds = post.urgent ? [] : REACTION_KINDS;
    const leadsOn = onComments && (commentsEnabled || privateReplies || commentCount > 0);
    if (kinds.length === 0 && !leadsOn) return null;
    const comments =
        commentCount > 0
            ? t('{count, plural, one {# comment} other {# comments}}', { count: commentCount })
            : t('Comment [verb]');
    return (
        <Stack row wrap gap="none" style={styles.bar}>
            {kinds.map((kind) => {
                const { label, icon, tone } = REACTION_LOOKS[kind];
                return (
                    <Counter
                        key={kind}
                        role="checkbox"
                        aria-checked={kind === mine}
                        label={t('{label}, {count, number}', { label, count: countOf(kind) })}
                        icon={icon}
                        tone={kind === mine ? tone : undefined}
                        text={countOf(kind) > 0 && numberLabel(countOf(kind))}
                        onPress={() => toggle(kind)}
                    />
                );
            })}
            <Stack fill />
            {leadsOn && (
                <Counter
                    icon={privateReplies ? 'lock' : 'comment'}
                    text={privateReplies ? t('Private replies') : comments}
                    onPress={onComments}
                />
            )}
        </Stack>
    );
}

const useStyles = themed(({ colors }) => ({
    bar: {
        marginHorizontal: -space.sm,
        marginBottom: -space.sm,
        paddingTop: space.xs,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
    },
    counter: {
        minWidth: sizes.touch,
        minHeight: sizes.touch,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: space.md,
        borderRadius: radius.round,
    },
}));

export default ReactionBar;
