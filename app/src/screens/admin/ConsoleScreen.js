import ActionButton from '../../components/common/ActionButton';
import Stack from '../../components/common/Stack';
import DiskWarning from '../../components/console/DiskWarning';
import DueCard from '../../components/console/DueCard';
import FirstSteps from '../../components/console/FirstSteps';
import Greeting from '../../components/console/Greeting';
import JoiningCard from '../../components/console/JoiningCard';
import MenuRow from '../../components/ui/MenuRow';
import MetricTile from '../../components/ui/MetricTile';
import Page from '../../components/ui/Page';
import Screen from '../../components/ui/Screen';
import Strip from '../../components/ui/Strip';
import TitledGroup from '../../components/ui/TitledGroup';
import NoticesInForce from '../../components/urgent/NoticesInForce';
import { useChannel } from '../../hooks/useChannel';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { useToolGroups } from '../../navigation/menus';
import { useConsoleFiguresQuery } from '../../services/console.service';

const tiles = () => [
    {
        figure: 'activePeople',
        caption: t('Active people'),
        icon: 'users',
        tone: 'primary',
        access: 'directory',
    },
    {
        figure: 'openRequests',
        caption: t('Open requests'),
        icon: 'inbox',
        tone: 'warning',
        screen: 'RequestQueue',
        access: 'requests',
    },
    {
        figure: 'moodsToday',
        caption: t('Moods today'),
        icon: 'smile',
        tone: 'success',
        screen: 'Climate',
        access: 'climate',
    },
];

function ConsoleScreen({ navigation }) {
    const { permissions } = useSession().employee;
    useChannel(permissions.includes('climate') && 'climate');
    const { data: figures, error, refetch } = useConsoleFiguresQuery();
    const groups = useToolGroups();
    return (
        <Screen title={t('HR Console')}>
            <Page onRefresh={refetch}>
                <Greeting />
                {permissions.includes('announce') && <NoticesInForce />}
                {permissions.includes('administer') && <DiskWarning />}
                {permissions.includes('administer') && <FirstSteps />}
                {error && (
                    <Strip
                        tone="error"
                        text={t('The counts are not up to date. {reason}', { reason: error.message })}
                        action={
                            <ActionButton
                                small
                                kind="plain"
                                tone="error"
                                title={t('Try again')}
                                onPress={refetch}
                            />
                        }
                    />
                )}
                <Stack row gap="sm">
                    {tiles()
                        .filter(({ access }) => permissions.includes(access))
                        .map(({ figure, screen, access, ...tile }) => (
                            <MetricTile
                                key={figure}
                                value={figures?.[figure]}
                                onPress={screen && (() => navigation.navigate(screen))}
                                {...tile}
                            />
                        ))}
                </Stack>
                <DueCard rows={groups.flatMap(({ rows }) => rows)} figures={figures} />
                <JoiningCard />
                {groups.map(({ rows, ...group }) => (
                    <TitledGroup key={group.title} flush {...group}>
                        {rows.map(({ figure, ...row }) => (
                            <MenuRow key={row.title} tone={group.tone} count={figures?.[figure]} {...row} />
                        ))}
                    </TitledGroup>
                ))}
            </Page>
        </Screen>
    );
}

export default ConsoleScreen;
