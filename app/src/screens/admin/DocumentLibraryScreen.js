import { useState } from 'react';
import DocumentList from '../../components/documents/DocumentList';
import Pills from '../../components/ui/Pills';
import Screen from '../../components/ui/Screen';
import { optionsOf } from '../../config/labels';

const NONE_YET = { title: 'No documents yet', hint: 'Upload one with the round button.' };

const SHELVES = {
    all: { label: 'All', filter: {} },
    shared: { label: 'Shared', filter: { kind: 'shared' } },
    recalled: {
        label: 'Recalled',
        filter: { recalled: true },
        empty: { title: 'Nothing has been recalled' },
    },
};

function DocumentLibraryScreen({ navigation }) {
    const [shelf, setShelf] = useState('all');
    const { filter, empty = NONE_YET } = SHELVES[shelf];
    return (
        <Screen
            title="All documents"
            add={{ label: 'Upload a document', onPress: () => navigation.navigate('UploadDocument') }}
        >
            <DocumentList
                asHr
                filter={filter}
                header={
                    <Pills
                        segments
                        label="Show"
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
