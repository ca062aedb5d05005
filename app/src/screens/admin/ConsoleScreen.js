import ActionButton from '../../components/common/ActionButton';
import Stack from '../../components/common/Stack';
import DiskWarning from '../../components/console/DiskWarning';
import DueCard from '../../components/console/DueCard';
import Greeting from '../../components/console/Greeting';
import MenuRow from '../../components/ui/MenuRow';
import MetricTile from '../../components/ui/MetricTile';
import Page from '../../components/ui/Page';
import Screen from '../../components/ui/Screen';
import Strip from '../../components/ui/Strip';
import TitledGroup from '../../components/ui/TitledGroup';
import { useChannel } from '../../hooks/useChannel';
import { useSession } from '../../hooks/useSession';
import { useMenu } from '../../navigation/menus';
import { useConsoleFiguresQuery } from '../../services/console.service';

const TILES = [
    { figure: 'activePeople', caption: 'Active people', icon: 'users', tone: 'primary', access: 'directory' },
    {
        figure: 'openRequests',
        caption: 'Open requests',
        icon: 'inbox',
        tone: 'warning',
        screen: 'RequestQueue',
        access: 'requests',
    },
    {
        figure: 'moodsToday',
        caption: 'Moods today',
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
    const groups = [
        { title: 'Communication', icon: 'bullhorn', tone: 'primary', rows: useMenu('communication') },
        { title: 'Documents and pay', icon: 'folder-open', tone: 'success', rows: useMenu('documents') },
        { title: 'Requests and climate', icon: 'hands-helping', tone: 'warning', rows: useMenu('care') },
        { title: 'Company', icon: 'building', tone: 'violet', rows: useMenu('company') },
    ].filter(({ rows }) => rows.length > 0);
    return (
        <Screen title="HR Console">
            <Page onRefresh={refetch}>
                <Greeting />
                {permissions.includes('administer') && <DiskWarning />}
                {error && (
                    <Strip
                        tone="error"
                        text={`The counts are not up to date. ${error.message}`}
                        action={
                            <ActionButton
                                small
                                kind="plain"
                                tone="error"
                                title="Try again"
                                onPress={refetch}
                            />
                        }
                    />
                )}
                <Stack row gap="sm">
                    {TILES.filter(({ access }) => permissions.includes(access)).map(
                        ({ figure, screen, access, ...tile }) => (
                            <MetricTile
                                key={figure}
                                value={figures?.[figure]}
                                onPress={screen && (() => navigation.navigate(screen))}
                                {...tile}
                            />
                        ),
                    )}
                </Stack>
                <DueCard rows={groups.flatMap(({ rows }) => rows)} figures={figures} />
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
