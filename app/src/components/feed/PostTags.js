import { StyleSheet } from 'react-native';
import { EVERYONE } from '../../../../rules/audiences';
import { audienceListsOf } from '../../../../rules/posts';
import { needsConfirming } from '../../../../rules/reach';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { momentLabel } from '../../i18n/formats';
import { useAudienceLabel } from '../audience/audienceWords';
import Icon from '../common/Icon';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Tag from '../ui/Tag';

/** A post's audience in words. Readers are told no groups or names, and lists carry only the number of names. */
export function useAudienceWords(post) {
    const { audienceHasGroups, audienceGroupIds, audienceNameCount: length, can } = post;
    const isTold = audienceHasGroups ? can?.manage && audienceGroupIds : can?.manage || !length;
    const audience = { ...EVERYONE, ...audienceListsOf(post), employeeIds: length ? { length } : null };
    const label = useAudienceLabel(isTold ? audience : EVERYONE);
    return isTold ? label : t('Chosen people');
}

/** What is unusual about a post's state, as a tag. */
export function stateTagOf({ state, publishAt }, timeZone) {
    if (state === 'hidden') return { label: t('Hidden'), tone: 'error', icon: 'eye-slash' };
    if (state === 'draft') return { label: t('Draft'), icon: 'pen' };
    if (state !== 'scheduled') return null;
    return {
        label: t('Goes out {time}', { time: momentLabel(publishAt, timeZone) }),
        tone: 'info',
        icon: 'clock',
    };
}

const pinWordsOf = ({ pinnedUntil }, timeZone) =>
    pinnedUntil ? t('Pinned until {time}', { time: momentLabel(pinnedUntil, timeZone) }) : t('Pinned');

export const hasEnded = ({ endsAt }) => Date.parse(endsAt) <= Date.now();

function endWordsOf(post, timeZone) {
    const time = momentLabel(post.endsAt, timeZone);
    return hasEnded(post) ? t('Ended {time}', { time }) : t('In the feed until {time}', { time });
}

const Fact = ({ icon, label }) => (
    <Stack row gap="xs" style={styles.shrinks}>
        <Icon name={icon} size={11} color="secondary" />
        <Text variant="caption" color="secondary" style={styles.shrinks}>
            {label}
        </Text>
    </Stack>
);

/**
 * Tags for what asks something of the reader, and quiet words for the rest. `detailed` adds when it and its pin end.
 */
function PostTags({ post, detailed }) {
    const audience = useAudienceWords(post);
    const { timeZone } = useSession().employee.company;
    const mustRead = { label: t('Must read'), icon: 'exclamation-circle' };
    const isOwed = post.isAddressed !== false && needsConfirming(post);
    const urgent = post.urgent && !post.allClearAt && { label: t('Urgent'), icon: 'exclamation-triangle' };
    const asking = urgent || (isOwed && mustRead);
    const tags = [stateTagOf(post, timeZone), asking && { ...asking, tone: 'error' }].filter(Boolean);
    const facts = [
        post.requiresAck && !asking && mustRead,
        post.pinned && !urgent && { label: pinWordsOf(detailed ? post : {}, timeZone), icon: 'thumbtack' },
        post.endsAt &&
            (detailed || hasEnded(post)) && { label: endWordsOf(post, timeZone), icon: 'hourglass-end' },
        post.isAnnouncement && { label: audience, icon: 'bullhorn' },
    ].filter(Boolean);
    return (
        tags.length + facts.length > 0 && (
            <Stack row wrap>
                {tags.map((tag) => (
                    <Tag key={tag.icon} {...tag} />
                ))}
                {facts.map((fact) => (
                    <Fact key={fact.icon} {...fact} />
                ))}
            </Stack>
        )
    );
}

const styles = StyleSheet.create({ shrinks: { flexShrink: 1 } });

export default PostTags;
