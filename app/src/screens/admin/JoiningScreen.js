import ActionButton from '../../components/common/ActionButton';
import JoinedRow from '../../components/roster/JoinedRow';
import RowGroup from '../../components/roster/RowGroup';
import Card from '../../components/ui/Card';
import Loaded from '../../components/ui/Loaded';
import Page from '../../components/ui/Page';
import Screen from '../../components/ui/Screen';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { useJoiningQuery } from '../../services/roster.service';

const kinds = () => [
    { list: 'sites', filter: 'siteId', title: t('Sites'), icon: 'industry', none: t('No site') },
    {
        list: 'departments',
        filter: 'departmentId',
        title: t('Departments'),
        icon: 'sitemap',
        none: t('No department'),
    },
];

function JoiningScreen({ navigation }) {
    const query = useJoiningQuery();
    const managesPeople = useSession().employee.permissions.includes('people');
    const rowOf =
        (filter, none) =>
        ({ id, name, joined, total }) => {
            const showMissing = () => navigation.navigate('People', { status: 'invited', [filter]: id });
            const onPress = managesPeople && id && joined < total ? showMissing : undefined;
            return <JoinedRow key={id} title={name ?? none} {...{ joined, total, onPress }} />;
        };
    return (
        <Screen title={t('Who has joined')}>
            <Loaded query={query}>
                {(data) => (
                    <Page onRefresh={query.refetch}>
                        {data.total > 0 && (
                            <Card flush>
                                <JoinedRow title={t('Everyone')} joined={data.joined} total={data.total} />
                            </Card>
                        )}
                        {managesPeople && data.joined < data.total && (
                            <ActionButton
                                icon="qrcode"
                                title={t('Welcome letters')}
                                onPress={() => navigation.navigate('WelcomeLetters')}
                            />
                        )}
                        {kinds().map(({ list, filter, none, ...heading }) => (
                            <RowGroup
                                key={list}
                                items={data[list]}
                                render={rowOf(filter, none)}
                                {...heading}
                            />
                        ))}
                    </Page>
                )}
            </Loaded>
        </Screen>
    );
}

export default JoiningScreen;
