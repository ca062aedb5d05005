import DocumentTable, { useCategoryFilter } from '../../components/documents/DocumentTable';
import { personFilter } from '../../components/list/filters';
import { useList } from '../../components/list/useList';
import Pills from '../../components/ui/Pills';
import Screen from '../../components/ui/Screen';
import { optionsOf } from '../../config/labels';
import { t, worded } from '../../i18n';
import { useDocumentsInfiniteQuery } from '../../services/documents.service';

const SHELVES = worded(() => ({
    all: { label: t('All'), filter: {} },
    shared: { label: t('Shared'), filter: { kind: 'shared' } },
    recalled: {
        label: t('Recalled'),
        filter: { recalled: true },
        empty: { title: t('Nothing has been recalled') },
    },
}));

function DocumentLibraryScreen({ navigation, route }) {
    const shelf = SHELVES[route.params?.shelf] ? route.params.shelf : 'all';
    const { filter, empty = { title: t('No documents yet') } } = SHELVES[shelf];
    const list = useList({
        sort: '-sent',
        filters: [useCategoryFilter(), personFilter('employeeId', t('Person'), 'documents')],
    });
    return (
        <Screen
            title={t('All documents')}
            add={{ label: t('Upload a document'), onPress: () => navigation.navigate('UploadDocument') }}
        >
            <DocumentTable
                list={list}
                query={useDocumentsInfiniteQuery({ ...list.params, ...filter })}
                label={t('All documents')}
                tools={
                    <Pills
                        label={t('Show')}
                        options={optionsOf(SHELVES)}
                        value={shelf}
                        onChange={(next) => list.change({ shelf: next })}
                    />
                }
                empty={{ icon: 'folder-open', ...empty }}
            />
        </Screen>
    );
}

export default DocumentLibraryScreen;
