import { SUBJECT_LOOKS } from '../../components/reach/looks';
import Card from '../../components/ui/Card';
import MenuRow from '../../components/ui/MenuRow';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import { useDeletedMustReadsInfiniteQuery } from '../../services/reach.service';
import { dayLabel } from '../../i18n/formats';

const EMPTY = {
    icon: 'archive',
    title: 'Nothing here',
    hint: 'An announcement or document that is deleted after someone has confirmed it is kept here.',
};

function DeletedMustReadsScreen({ navigation }) {
    const query = useDeletedMustReadsInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
    const renderItem = ({ item: { subjectType, subjectId: id, title, askedAt } }) => (
        <Card flush>
            <MenuRow
                {...SUBJECT_LOOKS[subjectType]}
                title={title}
                hint={`Published ${dayLabel(askedAt)}`}
                onPress={() => navigation.navigate('Reach', { subjectType, id })}
            />
        </Card>
    );
    return (
        <Screen title="Deleted must-reads">
            <PagedList
                query={query}
                keyExtractor={({ subjectId }) => subjectId}
                renderItem={renderItem}
                empty={EMPTY}
            />
        </Screen>
    );
}

export default DeletedMustReadsScreen;
