import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { dayIn } from '../../../../rules/days';
import { daysUpTo } from '../../../../rules/mood';
import LoggedMood from '../../components/mood/LoggedMood';
import MoodForm from '../../components/mood/MoodForm';
import MoodLine from '../../components/mood/MoodLine';
import Loaded from '../../components/ui/Loaded';
import Page from '../../components/ui/Page';
import Screen from '../../components/ui/Screen';
import TitledGroup from '../../components/ui/TitledGroup';
import { useCompanyToday } from '../../hooks/useCompanyToday';
import { useQueued } from '../../hooks/useQueued';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { queueMood, useOwnMoodsQuery } from '../../services/mood.service';

function MoodScreen() {
    const dispatch = useDispatch();
    const { timeZone } = useSession().employee.company;
    const today = useCompanyToday();
    const [changingDay, setChangingDay] = useState(null);
    const saved = useOwnMoodsQuery();
    const unsent = useQueued('mood').map((write) => ({ ...write.body, write }));
    const byDay = new Map([...(saved.data?.items ?? []), ...unsent].map((entry) => [entry.day, entry]));
    const entry = byDay.get(today);
    async function save(mood) {
        await dispatch(queueMood(mood, dayIn(timeZone, Date.now())));
        setChangingDay(null);
    }
    return (
        <Screen title={t('Mood')}>
            <Page onRefresh={saved.refetch}>
                {entry && changingDay !== today ? (
                    <LoggedMood entry={entry} onChange={() => setChangingDay(today)} />
                ) : (
                    <MoodForm key={entry?.day} entry={entry} onSubmit={save} />
                )}
                {unsent.map((late) => late.day !== today && <LoggedMood key={late.id} entry={late} />)}
                <TitledGroup title={t('Your last 30 days')} icon="chart-line">
                    <Loaded query={saved}>
                        {() => (
                            <MoodLine
                                title={t('Your last 30 days')}
                                points={daysUpTo(today).map((day) => ({
                                    day,
                                    value: byDay.get(day)?.score ?? null,
                                }))}
                                empty={t('Log a mood to start your line. Only you can see it.')}
                            />
                        )}
                    </Loaded>
                </TitledGroup>
            </Page>
        </Screen>
    );
}

export default MoodScreen;
