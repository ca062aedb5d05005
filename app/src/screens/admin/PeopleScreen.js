import RoundButton from '../../components/common/RoundButton';
import Text from '../../components/common/Text';
import DataList from '../../components/list/DataList';
import { choiceFilter, unitFilter } from '../../components/list/filters';
import { useList } from '../../components/list/useList';
import { askMove } from '../../components/people/askMove';
import CodesButton from '../../components/people/CodesButton';
import { personColumns } from '../../components/people/personColumns';
import Screen from '../../components/ui/Screen';
import { PERSON_STATUS_LOOKS, ROLE_LOOKS, optionsOf, rightsOf } from '../../config/labels';
import { t } from '../../i18n';
import { listLabel } from '../../i18n/formats';
import { useMovePeopleMutation, usePeopleInfiniteQuery } from '../../services/people.service';
import { toastSuccess } from '../../utils/toast';

const filters = () => [
    choiceFilter('status', t('Status'), optionsOf(PERSON_STATUS_LOOKS)),
    choiceFilter('role', t('Role'), optionsOf(ROLE_LOOKS)),
    choiceFilter('hasRights', t('Rights'), [{ value: 'true', label: t('Has rights over others') }]),
    ...['site', 'department', 'group'].map((kind) => unitFilter(kind)),
];

const columns = () => [
    ...personColumns(),
    { title: t('E-mail'), sort: 'email', flex: 2.6, from: 960, tableOnly: true, text: ({ email }) => email },
    {
        title: t('Rights'),
        from: 800,
        text: (person) => listLabel(rightsOf(person).map(({ label }) => label)),
    },
    {
        title: t('Status'),
        sort: 'status',
        width: 120,
        render: ({ status }) => (status === 'active' ? <Text color="label">{t('Active')}</Text> : null),
        tags: ({ status }) => [status !== 'active' && PERSON_STATUS_LOOKS[status]],
    },
];

function PeopleScreen({ navigation }) {
    const list = useList({ sort: 'name', filters: filters() });
    const query = usePeopleInfiniteQuery(list.params, { refetchOnMountOrArgChange: true });
    const [movePeople] = useMovePeopleMutation();
    async function move(people) {
        const ids = people.map(({ id }) => id);
        const isDone = await askMove(ids.length, (changes) => movePeople({ ids, ...changes }).unwrap());
        if (isDone) toastSuccess(t('Saved'));
        return isDone;
    }
    const actions = ({ length: count }) => [
        { title: t('{count, plural, one {Change # person} other {Change # people}}', { count }), run: move },
    ];
    return (
        <Screen
            title={t('People')}
            actions={
                <RoundButton
                    icon="file-import"
                    label={t('Import a roster')}
                    onPress={() => navigation.navigate('ImportRoster')}
                />
            }
            add={{ label: t('Invite someone'), onPress: () => navigation.navigate('InvitePerson') }}
        >
            <DataList
                {...{ list, query, actions }}
                label={t('People')}
                search={t('Search people')}
                columns={columns()}
                tools={list.filter.status === 'invited' && <CodesButton small />}
                onOpen={({ id }) => navigation.navigate('Person', { id })}
                empty={{
                    icon: 'users',
                    title: t('No one matches'),
                    hint: t('Try a name, number or e-mail address, or remove a filter.'),
                }}
            />
        </Screen>
    );
}

export default PeopleScreen;
