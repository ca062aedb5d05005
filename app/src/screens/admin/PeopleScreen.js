import RoundButton from '../../components/common/RoundButton';
import Stack from '../../components/common/Stack';
import CodesButton from '../../components/people/CodesButton';
import PeopleFilters from '../../components/people/PeopleFilters';
import PersonRow from '../../components/people/PersonRow';
import Card from '../../components/ui/Card';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import { useSearch } from '../../hooks/useSearch';
import { usePeopleInfiniteQuery } from '../../services/people.service';

function PeopleScreen({ navigation, route: { params: { status, role, departmentId } = {} } }) {
    const { q, box } = useSearch();
    const filter = { status, role, departmentId };
    const header = (
        <Stack>
            <PeopleFilters box={box} filter={filter} onChange={navigation.setParams} />
            {status === 'invited' && <CodesButton small />}
        </Stack>
    );
    const renderPerson = ({ item }) => (
        <Card flush>
            <PersonRow person={item} onPress={() => navigation.navigate('Person', { id: item.id })} />
        </Card>
    );
    return (
        <Screen
            title="People"
            actions={
                <RoundButton
                    icon="file-import"
                    label="Import a roster"
                    onPress={() => navigation.navigate('ImportRoster')}
                />
            }
            add={{ label: 'Invite someone', onPress: () => navigation.navigate('InvitePerson') }}
        >
            <PagedList
                query={usePeopleInfiniteQuery({ ...filter, q }, { refetchOnMountOrArgChange: true })}
                header={header}
                renderItem={renderPerson}
                empty={{
                    icon: 'users',
                    title: 'No one matches',
                    hint: 'Try a name, number or e-mail address, or remove a filter.',
                }}
            />
        </Screen>
    );
}

export default PeopleScreen;
