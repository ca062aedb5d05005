import { useState } from 'react';
import DocumentList from '../../components/documents/DocumentList';
import Pills from '../../components/ui/Pills';
import Screen from '../../components/ui/Screen';
import { optionsOf } from '../../config/labels';
import { t, worded } from '../../i18n';

const SHELVES = worded(() => ({
    all: { label: t('All'), filter: {} },
    shared: { label: t('Shared'), filter: { kind: 'shared' } },
    recalled: {
        label: t('Recalled'),
        filter: { recalled: true },
        empty: { title: t('Nothing has been recalled') },
    },
}));

function DocumentLibraryScreen({ navigation }) {
    const [shelf, setShelf] = useState('all');
    const { filter, empty = { title: t('No documents yet'), hint: t('Upload one with the round button.') } } =
        SHELVES[shelf];
    return (
        <Screen
            title={t('All documents')}
            add={{ label: t('Upload a document'), onPress: () => navigation.navigate('UploadDocument') }}
        >
            <DocumentList
                asHr
                filter={filter}
                header={
                    <Pills
                        segments
                        label={t('Show')}
                        options={optionsOf(SHELVES)}
                        value={shelf}
                        onChange={setShelf}
                    />
                }
                empty={{ icon: 'folder-open', ...empty }}
            />
        </Screen>
    );
}

export default DocumentLibraryScreen;
