import { TREND_DAYS } from '../../../../rules/reach';
import Folded from '../../components/reach/Folded';
import { PaceChart, PaceRow } from '../../components/reach/Paces';
import BlankSlate from '../../components/ui/BlankSlate';
import Loaded from '../../components/ui/Loaded';
import Page from '../../components/ui/Page';
import Screen from '../../components/ui/Screen';
import TitledGroup from '../../components/ui/TitledGroup';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { dayLabel } from '../../i18n/formats';
import { useReachTrendsQuery } from '../../services/reach.service';

const Units = ({ units, ...heading }) =>
    units.length > 0 && (
        <TitledGroup flush tone="info" {...heading}>
            <Folded first={5}>
                {units.map((unit) => (
                    <PaceRow key={unit.id} title={unit.name} pace={unit} />
                ))}
            </Folded>
        </TitledGroup>
    );

function Trends({ trends: { announcements, sites, groups }, onOpen }) {
    const { timeZone } = useSession().employee.company;
    const title = t('The last {count, number} days', { count: TREND_DAYS });
    if (announcements.length === 0)
        return (
            <BlankSlate
                icon="chart-line"
                title={t('No announcements yet')}
                hint={t('Publish one to see how soon people see it.')}
            />
        );
    return (
        <>
            <TitledGroup title={title} icon="chart-line">
                <PaceChart announcements={announcements} timeZone={timeZone} />
            </TitledGroup>
            <Units title={t('Sites, hardest to reach first')} icon="map-marker-alt" units={sites} />
            <Units title={t('Groups, hardest to reach first')} icon="users" units={groups} />
            <TitledGroup flush title={t('Announcements')} icon="bullhorn">
                <Folded>
                    {announcements.map((one) => (
                        <PaceRow
                            key={one.subjectId}
                            title={one.title}
                            hint={t('{day} · {count, plural, one {# person} other {# people}}', {
                                day: dayLabel(one.askedAt, timeZone),
                                count: one.audience,
                            })}
                            pace={one}
                            onPress={() => onOpen(one.subjectId)}
                        />
                    ))}
                </Folded>
            </TitledGroup>
        </>
    );
}

function ReachTrendsScreen({ navigation }) {
    const query = useReachTrendsQuery(undefined, { refetchOnMountOrArgChange: true });
    const onOpen = (id) => navigation.navigate('Reach', { subjectType: 'post', id });
    return (
        <Screen title={t('Reach over time')}>
            <Page onRefresh={query.refetch}>
                <Loaded query={query}>{(trends) => <Trends trends={trends} onOpen={onOpen} />}</Loaded>
            </Page>
        </Screen>
    );
}

export default ReachTrendsScreen;
