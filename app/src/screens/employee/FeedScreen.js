import { useMemo, useState } from 'react';
import RoundButton from '../../components/common/RoundButton';
import SearchBox from '../../components/common/SearchBox';
import Stack from '../../components/common/Stack';
import FeedList from '../../components/feed/FeedList';
import AttentionCard from '../../components/reach/AttentionCard';
import Pills from '../../components/ui/Pills';
import Screen from '../../components/ui/Screen';
import { useSearch } from '../../hooks/useSearch';
import { t, worded } from '../../i18n';

const filters = () => [
    { value: 'all', label: t('All') },
    { value: 'announcements', label: t('Announcements') },
];

const EMPTY = worded(() => ({
    all: {
        icon: 'comments',
        title: t('No posts yet, be the first.'),
        hint: t('Share news or thanks with your colleagues.'),
    },
    announcements: {
        icon: 'bullhorn',
        title: t('No announcements yet'),
        hint: t('News from HR will appear here.'),
    },
    search: { icon: 'search', title: t('Nothing found'), hint: t('Try fewer or shorter words.') },
}));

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
                    <Pills label={t('Show')} options={filters()} value={filter} onChange={setFilter} />
                </Stack>
                <RoundButton
                    icon={isSearching ? 'times' : 'search'}
                    label={isSearching ? t('Close search') : t('Search')}
                    onPress={toggleSearch}
                />
            </Stack>
            {isSearching ? <SearchBox autoFocus label={t('Search posts')} {...box} /> : <AttentionCard />}
        </>
    );
    return (
        <Screen
            title={t('Feed')}
            add={{ label: t('New post'), onPress: () => navigation.navigate('Compose') }}
        >
            <FeedList view={view} header={header} empty={EMPTY[q ? 'search' : filter]} />
        </Screen>
    );
}

export default FeedScreen;
