import { useState } from 'react';
import { MINUTE } from '../../../../rules/days';
import AnonymousNotes from '../../components/mood/AnonymousNotes';
import DayAverage from '../../components/mood/DayAverage';
import DayStepper from '../../components/mood/DayStepper';
import DepartmentAverages from '../../components/mood/DepartmentAverages';
import MoodLine from '../../components/mood/MoodLine';
import Card from '../../components/ui/Card';
import Loaded from '../../components/ui/Loaded';
import MenuRow from '../../components/ui/MenuRow';
import Page from '../../components/ui/Page';
import Screen from '../../components/ui/Screen';
import TitledGroup from '../../components/ui/TitledGroup';
import { useChannel } from '../../hooks/useChannel';
import { useCompanyToday } from '../../hooks/useCompanyToday';
import { t } from '../../i18n';
import { useClimateQuery } from '../../services/mood.service';

const Figures = ({ climate: { today, trend, departments, notes, minGroup }, isToday }) => (
    <>
        <DayAverage figure={today} minGroup={minGroup} isToday={isToday} />
        <TitledGroup title={t('30-day trend')} icon="chart-line">
            <MoodLine
                title={t('30-day trend')}
                points={trend.map(({ day, average }) => ({ day, value: average }))}
                empty={t('No day has had {minGroup} answers yet.', { minGroup })}
            />
        </TitledGroup>
        {departments.length > 0 && (
            <TitledGroup title={t('Departments')} icon="sitemap" tone="violet">
                <DepartmentAverages departments={departments} />
            </TitledGroup>
        )}
        <TitledGroup title={t('Anonymous notes')} icon="comment-alt" tone="cyan">
            <AnonymousNotes notes={notes} minGroup={minGroup} />
        </TitledGroup>
    </>
);

function ClimateScreen({ navigation }) {
    useChannel('climate');
    const today = useCompanyToday();
    const [pastDay, setPastDay] = useState();
    // A changed answer sends no event, since its moment could give its writer away.
    const query = useClimateQuery(
        { day: pastDay, today },
        { refetchOnMountOrArgChange: true, pollingInterval: MINUTE },
    );
    return (
        <Screen title={t('Climate')}>
            <Page onRefresh={query.refetch}>
                <DayStepper
                    day={pastDay ?? today}
                    today={today}
                    onChange={(day) => setPastDay(day < today ? day : undefined)}
                />
                <Loaded query={query}>{(climate) => <Figures climate={climate} isToday={!pastDay} />}</Loaded>
                <Card flush>
                    <MenuRow
                        icon="signature"
                        tone="pink"
                        title={t('Signed notes')}
                        hint={t('From people who chose to give their name')}
                        onPress={() => navigation.navigate('SignedNotes')}
                    />
                </Card>
            </Page>
        </Screen>
    );
}

export default ClimateScreen;
