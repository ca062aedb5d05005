import { useNavigation } from '@react-navigation/native';
import { useAgo } from '../../hooks/useAgo';
import { t } from '../../i18n';
import { factsLabel } from '../../i18n/formats';
import ActionButton from '../common/ActionButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import MediaGrid from '../media/MediaGrid';
import Card from '../ui/Card';
import Tag from '../ui/Tag';
import Byline from './Byline';
import PostWords from './PostWords';
import { useModeration } from './useModeration';

const EDGES = { open: 'warning', hidden: 'error', kept: 'success' };

const AsReported = ({ title, text, removedFileCount }) => (
    <Card edge="warning">
        <Text variant="caption" color="warning">
            {t('Edited since. When it was reported, it read:')}
        </Text>
        <PostWords title={title} text={text} />
        {removedFileCount > 0 && (
            <Text color="secondary">
                {t('The author has since removed {count, plural, one {# file} other {# files}}.', {
                    count: removedFileCount,
                })}
            </Text>
        )}
    </Card>
);

function Report({ report: { reason, reporter, status, createdAt, asReported } }) {
    const age = useAgo(createdAt);
    return (
        <Stack gap="sm">
            <Stack gap="none">
                <Text color="label">{t('“{text}”', { text: reason })}</Text>
                <Text variant="caption" color="secondary">
                    {factsLabel([reporter.fullName, age, status === 'resolved' && t('Resolved')])}
                </Text>
            </Stack>
            {asReported && <AsReported {...asReported} />}
        </Stack>
    );
}

function Verdicts({ item }) {
    const navigation = useNavigation();
    const { decide, remove } = useModeration();
    const isHidden = item.state === 'hidden';
    const isOpen = item.status === 'open';
    const verdict = (name, title, done, tone) => (
        <Stack fill>
            <ActionButton
                small
                tone={tone}
                kind={isOpen ? 'filled' : 'tinted'}
                title={title}
                onPress={() => decide(item, name, done)}
            />
        </Stack>
    );
    return (
        <Stack gap="xs">
            <Stack row gap="sm">
                {isHidden && verdict('restore', t('Restore'), t('Restored'), 'success')}
                {!isHidden && isOpen && verdict('restore', t('Keep'), t('Kept in the feed'), 'success')}
                {(!isHidden || isOpen) &&
                    verdict('hide', isHidden ? t('Keep hidden') : t('Hide'), t('Hidden'), 'error')}
            </Stack>
            <ActionButton
                small
                kind="plain"
                title={t('Open the post')}
                onPress={() => navigation.navigate('Post', { id: item.postId })}
            />
            {item.can.delete && (
                <ActionButton
                    small
                    kind="plain"
                    tone="error"
                    title={t('Delete')}
                    onPress={() => remove(item)}
                />
            )}
        </Stack>
    );
}

/** A reported or hidden post or comment. HR also gets its reports and decides. */
function CaseCard({ item }) {
    const openCount = item.reports.filter(({ status }) => status === 'open').length;
    return (
        <Card role="article" edge={EDGES[item.status]}>
            <Byline author={item.author} />
            <Stack row wrap gap="sm">
                <Text variant="caption" color="secondary">
                    {item.commentId ? t('Comment [noun]') : t('Post [noun]')}
                </Text>
                {item.state === 'hidden' && (
                    <Tag
                        label={item.status === 'open' ? t('Hidden until reviewed') : t('Hidden')}
                        tone="error"
                        icon="eye-slash"
                    />
                )}
                {openCount > 0 && (
                    <Tag
                        label={t('{count, plural, one {# report} other {# reports}}', { count: openCount })}
                        tone="warning"
                        icon="flag"
                    />
                )}
            </Stack>
            <PostWords title={item.title} text={item.text} />
            <MediaGrid items={item.media} />
            {item.reports.map((report) => (
                <Report key={report.id} report={report} />
            ))}
            {item.can.decide && <Verdicts item={item} />}
        </Card>
    );
}

export default CaseCard;
