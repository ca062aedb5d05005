import Stack from '../../components/common/Stack';
import MenuRow from '../../components/ui/MenuRow';
import MetricTile from '../../components/ui/MetricTile';
import Page from '../../components/ui/Page';
import Screen from '../../components/ui/Screen';
import TitledGroup from '../../components/ui/TitledGroup';
import { useMenu } from '../../navigation/menus';
import { useConsoleFiguresQuery } from '../../services/console.service';

const GROUPS = {
    communication: { title: 'Communication', icon: 'bullhorn', tone: 'primary' },
    documents: { title: 'Documents and pay', icon: 'folder-open', tone: 'success' },
    care: { title: 'Requests and climate', icon: 'hands-helping', tone: 'warning' },
    company: { title: 'Company', icon: 'building', tone: 'violet' },
};

function Group({ name, figures }) {
    const rows = useMenu(name);
    return (
        rows.length > 0 && (
            <TitledGroup flush {...GROUPS[name]}>
                {rows.map(({ figure, ...row }) => (
                    <MenuRow key={row.title} tone={GROUPS[name].tone} count={figures?.[figure]} {...row} />
                ))}
            </TitledGroup>
        )
    );
}

function ConsoleScreen() {
    const { data: figures, refetch } = useConsoleFiguresQuery();
    return (
        <Screen title="HR Console">
            <Page onRefresh={refetch}>
                <Stack row gap="sm">
                    <MetricTile
                        icon="users"
                        tone="primary"
                        caption="Active people"
                        value={figures?.activePeople}
                    />
                    <MetricTile
                        icon="envelope-open-text"
                        tone="warning"
                        caption="Invited"
                        value={figures?.invitedPeople}
                    />
                </Stack>
                {Object.keys(GROUPS).map((name) => (
                    <Group key={name} name={name} figures={figures} />
                ))}
            </Page>
        </Screen>
    );
}

export default ConsoleScreen;
