import { useMemo, useState } from 'react';
import RoundButton from '../../components/common/RoundButton';
import SearchBox from '../../components/common/SearchBox';
import Stack from '../../components/common/Stack';
import FeedList from '../../components/feed/FeedList';
import AttentionCard from '../../components/reach/AttentionCard';
import Pills from '../../components/ui/Pills';
import Screen from '../../components/ui/Screen';
import { useSearch } from '../../hooks/useSearch';

const FILTERS = [
    { value: 'all', label: 'All' },
    { value: 'announcements', label: 'Announcements' },
];

const EMPTY = {
    all: {
        icon: 'comments',
        title: 'No posts yet, be the first.',
        hint: 'Share news or thanks with your colleagues.',
    },
    announcements: {
        icon: 'bullhorn',
        title: 'No announcements yet',
        hint: 'News from HR will appear here.',
    },
    search: { icon: 'search', title: 'Nothing found', hint: 'Try fewer or shorter words.' },
};

function FeedScreen({ navigation }) {
    const [filter, setFilter] = useState('all');
    const [isSearching, setSearching] = useState(false);
    const { q, box } = useSearch();
    const view = useMemo(() => (q || filter !== 'all' ? { filter, q } : undefined), [filter, q]);
    function toggleSearch() {
        box.onChangeText('');
        setSearching(!isSearching);
    }
    const header = (
        <>
            <Stack row gap="sm">
                <Stack fill>
                    <Pills label="Show" options={FILTERS} value={filter} onChange={setFilter} />
                </Stack>
                <RoundButton
                    icon={isSearching ? 'times' : 'search'}
                    label={isSearching ? 'Close search' : 'Search'}
                    onPress={toggleSearch}
                />
            </Stack>
            {isSearching ? <SearchBox autoFocus label="Search posts" {...box} /> : <AttentionCard />}
        </>
    );
    return (
        <Screen title="Feed" add={{ label: 'New post', onPress: () => navigation.navigate('Compose') }}>
            <FeedList view={view} header={header} empty={EMPTY[q ? 'search' : filter]} />
        </Screen>
    );
}

export default FeedScreen;
