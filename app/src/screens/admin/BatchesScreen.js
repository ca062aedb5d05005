import BatchCard from '../../components/batches/BatchCard';
import { useBatchKind } from '../../components/batches/useBatchKind';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import { useBatchesInfiniteQuery } from '../../services/batches.service';
import { t } from '../../i18n';

function BatchesScreen({ navigation }) {
    const { url, screens, words } = useBatchKind();
    return (
        <Screen
            title={words.list}
            add={{ label: words.upload, onPress: () => navigation.navigate(screens.upload) }}
        >
            <PagedList
                query={useBatchesInfiniteQuery(url, { refetchOnMountOrArgChange: true })}
                renderItem={({ item }) => (
                    <BatchCard
                        batch={item}
                        onPress={() => navigation.navigate(screens.batch, { id: item.id })}
                    />
                )}
                empty={{ icon: 'layer-group', title: t('No batches yet'), hint: words.start }}
            />
        </Screen>
    );
}

export default BatchesScreen;
