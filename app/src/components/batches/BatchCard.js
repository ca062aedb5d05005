import { UNDECIDED } from '../../../../rules/batches';
import { counted, numberLabel } from '../../../../rules/text';
import { useSession } from '../../hooks/useSession';
import { momentLabel } from '../../i18n/formats';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import ProgressBar from '../ui/ProgressBar';
import Tag from '../ui/Tag';
import { BATCH_LOOKS, batchTitle, countIn } from './looks';
import { useBatchKind } from './useBatchKind';

/** Where a batch stands: who sent it, how many have viewed theirs, and what is left to do. */
function BatchCard({ batch, onPress }) {
    const { item } = useBatchKind();
    const { timeZone } = useSession().employee.company;
    const { state, isComplete, uploaderName, createdAt, publishAt, counts } = batch;
    const look = BATCH_LOOKS[state];
    const undecided = countIn(batch, UNDECIDED);
    const viewed = `${numberLabel(counts.viewed)} of ${counted(counts.saved, item)} viewed`;
    return (
        <Card edge={look.tone} onPress={onPress}>
            <Stack row>
                <IconTile icon="layer-group" tone={look.tone} />
                <Stack fill gap="none">
                    <Text variant="subtitle">{batchTitle(batch)}</Text>
                    <Text variant="caption" color="secondary">
                        {uploaderName} · {momentLabel(createdAt)}
                    </Text>
                </Stack>
            </Stack>
            {counts.saved > 0 && (
                <Stack gap="xs">
                    <Text color="label">{viewed}</Text>
                    <ProgressBar label="Viewed" tone="success" value={counts.viewed / counts.saved} />
                </Stack>
            )}
            <Stack row wrap gap="sm">
                {state === 'scheduled' ? (
                    <Tag
                        tone={look.tone}
                        icon="clock"
                        label={`Goes out ${momentLabel(publishAt, timeZone)}`}
                    />
                ) : (
                    <Tag {...look} />
                )}
                {!isComplete && state !== 'recalled' && <Tag tone="error" label="Not all files arrived" />}
                {counts.ready > 0 && <Tag tone="primary" label={`${numberLabel(counts.ready)} ready`} />}
                {undecided > 0 && <Tag tone="error" label={`${numberLabel(undecided)} not saved`} />}
            </Stack>
        </Card>
    );
}

export default BatchCard;
