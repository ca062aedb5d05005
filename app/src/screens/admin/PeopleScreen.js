import SearchBox from '../../components/common/SearchBox';
import PersonRow from '../../components/people/PersonRow';
import Card from '../../components/ui/Card';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import { useSearch } from '../../hooks/useSearch';
import { usePeopleInfiniteQuery } from '../../services/people.service';

function PeopleScreen({ navigation }) {
    const { q, box } = useSearch();
    const renderPerson = ({ item }) => (
        <Card flush>
            <PersonRow person={item} onPress={() => navigation.navigate('Person', { id: item.id })} />
        </Card>
    );
    return (
        <Screen
            title="People"
            add={{ label: 'Invite someone', onPress: () => navigation.navigate('InvitePerson') }}
        >
            <PagedList
                query={usePeopleInfiniteQuery({ q }, { refetchOnMountOrArgChange: true })}
                header={<SearchBox label="Search people" {...box} />}
                renderItem={renderPerson}
                empty={{
                    icon: 'users',
                    title: 'No one matches',
                    hint: 'Try a name, number or e-mail address.',
                }}
            />
        </Screen>
    );
}

export default PeopleScreen;
