import { counted } from '../../../../rules/text';
import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import AnonymousNotes from '../../components/mood/AnonymousNotes';
import { SCORES, faceOf } from '../../components/mood/faces';
import MoodLine from '../../components/mood/MoodLine';
import Card from '../../components/ui/Card';
import Loaded from '../../components/ui/Loaded';
import MenuRow from '../../components/ui/MenuRow';
import MetricTile from '../../components/ui/MetricTile';
import Page from '../../components/ui/Page';
import ProgressBar from '../../components/ui/ProgressBar';
import Screen from '../../components/ui/Screen';
import Strip from '../../components/ui/Strip';
import TitledGroup from '../../components/ui/TitledGroup';
import { useChannel } from '../../hooks/useChannel';
import { useClimateQuery } from '../../services/mood.service';

const HIDDEN = 'not enough responses';
const TREND = '30-day trend';

function Today({ today: { average, covers, count }, minGroup }) {
    const { icon, tone } = average === null ? { icon: 'meh-blank', tone: 'neutral' } : faceOf(average);
    const basis = average === null ? HIDDEN : `from ${counted(covers, 'answer')}`;
    return (
        <>
            <Stack row gap="sm">
                <MetricTile
                    icon={icon}
                    tone={tone}
                    value={average?.toFixed(1)}
                    caption={`Today's average\n${basis}`}
                />
                <MetricTile icon="poll" value={count} caption="Responses today" />
            </Stack>
            <Strip
                icon="user-shield"
                text={`Figures move in groups of ${minGroup} or more people, so that no one's answer can be worked out.`}
            />
        </>
    );
}

const Department = ({ name, average }) => (
    <Stack gap="xs" role="listitem">
        <Stack row>
            <Stack fill>
                <Text variant="strong">{name}</Text>
            </Stack>
            {average === null ? (
                <Text color="secondary">{HIDDEN}</Text>
            ) : (
                <Text variant="subtitle">{average.toFixed(1)}</Text>
            )}
        </Stack>
        {average !== null && (
            <ProgressBar label={name} value={average / SCORES.length} tone={faceOf(average).tone} />
        )}
    </Stack>
);

function ClimateScreen({ navigation }) {
    useChannel('climate');
    const climate = useClimateQuery(undefined, { refetchOnMountOrArgChange: true });
    return (
        <Screen title="Climate">
            <Loaded query={climate}>
                {({ today, trend, departments, notes, minGroup }) => (
                    <Page onRefresh={climate.refetch}>
                        <Today today={today} minGroup={minGroup} />
                        <TitledGroup title={TREND} icon="chart-line">
                            <MoodLine
                                title={TREND}
                                points={trend.map(({ day, average }) => ({ day, value: average }))}
                                empty={`No day has had ${minGroup} answers yet.`}
                            />
                        </TitledGroup>
                        {departments.length > 0 && (
                            <TitledGroup title="Departments today" icon="sitemap" tone="violet">
                                <Stack role="list" gap="lg">
                                    {departments.map((department) => (
                                        <Department key={department.id} {...department} />
                                    ))}
                                </Stack>
                            </TitledGroup>
                        )}
                        <TitledGroup title="Anonymous notes today" icon="comment-alt" tone="cyan">
                            <AnonymousNotes notes={notes} minGroup={minGroup} />
                        </TitledGroup>
                        <Card flush>
                            <MenuRow
                                icon="signature"
                                tone="pink"
                                title="Signed notes"
                                hint="From people who chose to give their name"
                                onPress={() => navigation.navigate('SignedNotes')}
                            />
                        </Card>
                    </Page>
                )}
            </Loaded>
        </Screen>
    );
}

export default ClimateScreen;
