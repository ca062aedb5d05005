import { UNDECIDED } from '../../../../rules/batches';
import { useSession } from '../../hooks/useSession';
import { factsLabel, momentLabel } from '../../i18n/formats';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import ProgressBar from '../ui/ProgressBar';
import Tag from '../ui/Tag';
import { BATCH_LOOKS, batchTitle, countIn } from './looks';
import { useBatchKind } from './useBatchKind';
import { t } from '../../i18n';
import { sentencesOf } from './sentences';

/** Where a batch stands: who sent it, how many have viewed theirs, and what is left to do. */
function BatchCard({ batch, onPress }) {
    const say = sentencesOf(useBatchKind());
    const { timeZone } = useSession().employee.company;
    const { state, isComplete, uploaderName, createdAt, publishAt, counts } = batch;
    const look = BATCH_LOOKS[state];
    const undecided = countIn(batch, UNDECIDED);
    const tags = [
        state === 'draft' && look,
        !isComplete && state !== 'recalled' && { tone: 'error', label: t('Not all files arrived') },
        state === 'published' &&
            counts.ready > 0 && {
                tone: 'primary',
                label: t('{count, number} ready', { count: counts.ready }),
            },
        undecided > 0 && { tone: 'error', label: t('{count, number} not saved', { count: undecided }) },
    ].filter(Boolean);
    return (
        <Card edge={tags.length > 0 ? 'warning' : undefined} onPress={onPress}>
            <Stack row>
                <IconTile icon="layer-group" tone={look.tone} />
                <Stack fill gap="none">
                    <Text variant="subtitle">{batchTitle(batch)}</Text>
                    <Text variant="caption" color="secondary">
                        {factsLabel([uploaderName, momentLabel(createdAt)])}
                    </Text>
                </Stack>
            </Stack>
            {counts.saved > 0 && (
                <Stack gap="xs">
                    <Text color="label">{say.viewed({ viewed: counts.viewed, count: counts.saved })}</Text>
                    <ProgressBar label={t('Viewed')} tone="success" value={counts.viewed / counts.saved} />
                </Stack>
            )}
            {state === 'scheduled' && (
                <Text color="label">{t('Goes out {when}', { when: momentLabel(publishAt, timeZone) })}</Text>
            )}
            {state === 'recalled' && <Text color="label">{look.label}</Text>}
            {tags.length > 0 && (
                <Stack row wrap gap="sm">
                    {tags.map((tag) => (
                        <Tag key={tag.label} {...tag} />
                    ))}
                </Stack>
            )}
        </Card>
    );
}

export default BatchCard;
