import { peopleCount } from '../../../../rules/reach';
import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import ArchiveButton from '../../components/documents/ArchiveButton';
import DueTag from '../../components/reach/DueTag';
import { Breakdown, MissingGroup, doneOf, percentOf } from '../../components/reach/ReachGroups';
import ReachSummary from '../../components/reach/ReachSummary';
import RecordGroup from '../../components/reach/RecordGroup';
import RemindButton, { canRemind } from '../../components/reach/RemindButton';
import ReminderLog from '../../components/reach/ReminderLog';
import { STATE_LABELS } from '../../components/reach/looks';
import { useLiveReach } from '../../components/reach/useLiveReach';
import Card from '../../components/ui/Card';
import Loaded from '../../components/ui/Loaded';
import MetricTile from '../../components/ui/MetricTile';
import Page from '../../components/ui/Page';
import Screen from '../../components/ui/Screen';
import Strip from '../../components/ui/Strip';
import Tag from '../../components/ui/Tag';
import { reachUrl } from '../../services/reach.service';
import { momentLabel } from '../../i18n/formats';

const missingOf = (reach) => reach.audience - doneOf(reach, reach.requiresAck);

function Overview({ reach, onOpen }) {
    const { title, askedAt, ackVersion, ackDueDay, requiresAck, isLive, audience, seen, acknowledged } =
        reach;
    const share = (count) => percentOf(count, audience);
    return (
        <>
            <Card>
                <Stack gap="xs">
                    <Text variant="title">{title || 'Recalled document'}</Text>
                    <Text variant="caption" color="secondary">
                        {ackVersion > 1 ? `Counting from version ${ackVersion}, published ` : 'Published '}
                        {momentLabel(askedAt, reach.timeZone)}
                    </Text>
                </Stack>
                {(requiresAck || !isLive) && (
                    <Stack row wrap gap="sm">
                        {!isLive && <Tag label={STATE_LABELS[reach.state]} icon="ban" />}
                        {requiresAck && <Tag label="Must read" tone="primary" icon="check-double" />}
                        {requiresAck && isLive && missingOf(reach) > 0 && <DueTag day={ackDueDay} />}
                    </Stack>
                )}
                <ReachSummary counts={reach} requiresAck={requiresAck} />
            </Card>
            <Stack row gap="sm">
                <MetricTile
                    icon="users"
                    tone="cyan"
                    value={audience}
                    caption="Audience"
                    onPress={() => onOpen({ standing: 'all' })}
                />
                <MetricTile icon="eye" value={seen} caption={`Seen · ${share(seen)}`} />
                {requiresAck && (
                    <MetricTile
                        icon="check"
                        tone="success"
                        value={acknowledged}
                        caption={`Confirmed · ${share(acknowledged)}`}
                        onPress={() => onOpen({ standing: 'done' })}
                    />
                )}
            </Stack>
        </>
    );
}

function ReachScreen({ navigation, route: { params } }) {
    const { subjectType, id } = params;
    const query = useLiveReach(params);
    const onOpen = (filter) => navigation.navigate('Readers', { subjectType, id, ...filter });
    const latest = query.currentData;
    const footer = latest && canRemind(latest, latest) && <RemindButton reach={latest} />;
    return (
        <Screen title="Reach" footer={footer}>
            <Page onRefresh={query.refetch}>
                <Loaded query={query}>
                    {(reach) => (
                        <>
                            <Overview reach={reach} onOpen={onOpen} />
                            {reach.isLive && reach.mailFailures > 0 && (
                                <Strip
                                    tone="warning"
                                    text={`E-mail has not reached ${peopleCount(reach.mailFailures)} of those missing. Their rows say why.`}
                                />
                            )}
                            {reach.isLive && missingOf(reach) > 0 && (
                                <MissingGroup reach={reach} onOpen={onOpen} />
                            )}
                            {missingOf(reach) === 0 && reach.audience > 0 && (
                                <Strip
                                    tone="success"
                                    text={`Everyone has ${reach.requiresAck ? 'confirmed' : 'seen'} it.`}
                                />
                            )}
                            <Breakdown reach={reach} onOpen={onOpen} />
                            <RecordGroup reach={reach} onOpen={onOpen} />
                            <ReminderLog reach={reach} />
                            <ArchiveButton
                                icon="file-csv"
                                title="Export as CSV"
                                url={reachUrl(params, 'reach/export')}
                            />
                        </>
                    )}
                </Loaded>
            </Page>
        </Screen>
    );
}

export default ReachScreen;
