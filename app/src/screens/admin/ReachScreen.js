import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import ArchiveButton from '../../components/documents/ArchiveButton';
import DueTag from '../../components/reach/DueTag';
import InPersonGroup from '../../components/reach/InPersonGroup';
import MissedQuestions from '../../components/reach/MissedQuestions';
import { Breakdown, MissingGroup } from '../../components/reach/ReachGroups';
import ReachSummary from '../../components/reach/ReachSummary';
import RecordGroup from '../../components/reach/RecordGroup';
import RemindButton, { canRemind } from '../../components/reach/RemindButton';
import ReminderLog from '../../components/reach/ReminderLog';
import { STATE_LABELS } from '../../components/reach/looks';
import { missingOf, percentOf } from '../../components/reach/shares';
import { useLiveReach } from '../../components/reach/useLiveReach';
import Card from '../../components/ui/Card';
import Loaded from '../../components/ui/Loaded';
import MetricTile from '../../components/ui/MetricTile';
import Page from '../../components/ui/Page';
import Screen from '../../components/ui/Screen';
import Strip from '../../components/ui/Strip';
import Tag from '../../components/ui/Tag';
import { t } from '../../i18n';
import { reachUrl } from '../../services/reach.service';
import { momentLabel } from '../../i18n/formats';

const isAnyMissing = (reach) => missingOf(reach, reach.requiresAck) > 0;

function successOf({ requiresAck, told }) {
    if (told > 0) return t('Everyone has been reached, in the app or in person.');
    return requiresAck ? t('Everyone has confirmed it.') : t('Everyone has seen it.');
}

function Overview({ reach, onOpen }) {
    const { title, askedAt, ackVersion, ackDueDay, requiresAck, isLive, audience, seen, acknowledged } =
        reach;
    const time = momentLabel(askedAt, reach.timeZone);
    const isDue = isLive && Boolean(ackDueDay) && isAnyMissing(reach);
    const share = (count) => percentOf(count, audience);
    return (
        <>
            <Card>
                <Stack gap="xs">
                    <Text variant="title">{title || t('Recalled document')}</Text>
                    <Text variant="caption" color="secondary">
                        {ackVersion > 1
                            ? t('Counting from version {version}, published {time}', {
                                  version: ackVersion,
                                  time,
                              })
                            : t('Published {time}', { time })}
                    </Text>
                </Stack>
                {(isDue || !isLive) && (
                    <Stack row>
                        {isLive ? (
                            <DueTag day={ackDueDay} />
                        ) : (
                            <Tag label={STATE_LABELS[reach.state]} icon="ban" />
                        )}
                    </Stack>
                )}
                <ReachSummary counts={reach} requiresAck={requiresAck} />
            </Card>
            <Stack row gap="sm">
                <MetricTile
                    icon="users"
                    tone="cyan"
                    value={audience}
                    caption={t('Audience')}
                    onPress={() => onOpen({ standing: 'all' })}
                />
                <MetricTile icon="eye" value={seen} caption={t('Seen · {share}', { share: share(seen) })} />
                {requiresAck && (
                    <MetricTile
                        icon="check"
                        tone="success"
                        value={acknowledged}
                        caption={t('Confirmed · {share}', { share: share(acknowledged) })}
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
        <Screen title={t('Reach')} footer={footer}>
            <Page onRefresh={query.refetch}>
                <Loaded query={query}>
                    {(reach) => (
                        <>
                            <Overview reach={reach} onOpen={onOpen} />
                            {reach.isLive && reach.mailFailures > 0 && (
                                <Strip
                                    tone="warning"
                                    text={t(
                                        'E-mail has not reached {count, number} of those missing. Their rows say why.',
                                        { count: reach.mailFailures },
                                    )}
                                />
                            )}
                            {reach.isLive && isAnyMissing(reach) && (
                                <MissingGroup reach={reach} onOpen={onOpen} />
                            )}
                            {!isAnyMissing(reach) && reach.audience > 0 && (
                                <Strip tone="success" text={successOf(reach)} />
                            )}
                            <InPersonGroup reach={reach} />
                            {reach.questions && <MissedQuestions questions={reach.questions} />}
                            <Breakdown reach={reach} onOpen={onOpen} />
                            <RecordGroup reach={reach} onOpen={onOpen} />
                            <ReminderLog reach={reach} />
                            <ArchiveButton
                                icon="file-csv"
                                title={t('Export as CSV')}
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
