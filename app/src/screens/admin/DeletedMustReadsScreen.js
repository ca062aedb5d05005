import { SUBJECT_LOOKS } from '../../components/reach/looks';
import Card from '../../components/ui/Card';
import MenuRow from '../../components/ui/MenuRow';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import { t } from '../../i18n';
import { useDeletedMustReadsInfiniteQuery } from '../../services/reach.service';
import { dayLabel } from '../../i18n/formats';

const empty = () => ({
    icon: 'archive',
    title: t('Nothing here'),
    hint: t('An announcement or document that is deleted after someone has confirmed it is kept here.'),
});

function DeletedMustReadsScreen({ navigation }) {
    const query = useDeletedMustReadsInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
    const renderItem = ({ item: { subjectType, subjectId: id, title, askedAt } }) => (
        <Card flush>
            <MenuRow
                {...SUBJECT_LOOKS[subjectType]}
                title={title}
                hint={t('Published {time}', { time: dayLabel(askedAt) })}
                onPress={() => navigation.navigate('Reach', { subjectType, id })}
            />
        </Card>
    );
    return (
        <Screen title={t('Deleted must-reads')}>
            <PagedList
                query={query}
                keyExtractor={({ subjectId }) => subjectId}
                renderItem={renderItem}
                empty={empty()}
            />
        </Screen>
    );
}

export default DeletedMustReadsScreen;
