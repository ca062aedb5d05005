import SearchBox from '../../components/common/SearchBox';
import PersonRow from '../../components/people/PersonRow';
import Card from '../../components/ui/Card';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import { useSearch } from '../../hooks/useSearch';
import { usePeopleInfiniteQuery } from '../../services/people.service';

const EMPTY = { icon: 'search', title: 'No one matches', hint: 'Try part of a name, or an employee number.' };

function EmployeeFilesScreen({ navigation }) {
    const { q, box } = useSearch();
    const renderPerson = ({ item }) => (
        <Card flush>
            <PersonRow person={item} onPress={() => navigation.navigate('EmployeeFile', { id: item.id })} />
        </Card>
    );
    return (
        <Screen title="Employee files">
            <PagedList
                query={usePeopleInfiniteQuery({ q })}
                header={<SearchBox label="Search by name or number" {...box} />}
                renderItem={renderPerson}
                empty={EMPTY}
            />
        </Screen>
    );
}

export default EmployeeFilesScreen;
