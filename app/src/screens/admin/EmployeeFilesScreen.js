import SearchBox from '../../components/common/SearchBox';
import { useFileRights } from '../../components/documents/useFileRights';
import PersonRow from '../../components/people/PersonRow';
import Card from '../../components/ui/Card';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import { useSearch } from '../../hooks/useSearch';
import { t } from '../../i18n';
import { usePeopleInfiniteQuery } from '../../services/people.service';

const noMatch = () => ({
    icon: 'search',
    title: t('No one matches'),
    hint: t('Try part of a name, or an employee number.'),
});

function EmployeeFilesScreen({ navigation }) {
    const { q, box } = useSearch();
    const rights = useFileRights();
    const permission = rights.length === 1 ? rights[0] : undefined;
    const renderPerson = ({ item }) => (
        <Card flush>
            <PersonRow
                person={item}
                onPress={() => navigation.navigate('Person', { id: item.id, segment: rights.at(-1) })}
            />
        </Card>
    );
    return (
        <Screen title={t('Employee files')}>
            <PagedList
                query={usePeopleInfiniteQuery({ q, permission })}
                header={<SearchBox label={t('Search by name or number')} {...box} />}
                renderItem={renderPerson}
                empty={noMatch()}
            />
        </Screen>
    );
}

export default EmployeeFilesScreen;
