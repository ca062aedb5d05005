import { useMemo } from 'react';
import PostCard from '../../components/feed/PostCard';
import PagedList from '../../components/ui/PagedList';
import QueuedStatus from '../../components/ui/QueuedStatus';
import Screen from '../../components/ui/Screen';
import { useQueued } from '../../hooks/useQueued';
import { useSession } from '../../hooks/useSession';
import { useFeedInfiniteQuery } from '../../services/feed.service';

const EMPTY = {
    icon: 'comments',
    title: 'No posts yet, be the first.',
    hint: 'Share news or thanks with your colleagues.',
};

const renderPost = ({ item }) => (
    <PostCard post={item}>{item.queued && <QueuedStatus item={item.queued} />}</PostCard>
);

function FeedScreen({ navigation }) {
    const { employee } = useSession();
    const feed = useFeedInfiniteQuery();
    const queued = useQueued('post');
    const posts = useMemo(() => {
        const sent = feed.data?.pages.flatMap(({ pinned, items }) => [...pinned, ...items]) ?? [];
        const unsent = queued.filter(({ body }) => !sent.some(({ id }) => id === body.id));
        return [
            ...unsent.map((item) => ({ ...item.body, author: employee, queued: item })).reverse(),
            ...sent,
        ];
    }, [feed.data, queued, employee]);
    return (
        <Screen title="Feed" add={{ label: 'New post', onPress: () => navigation.navigate('Compose') }}>
            <PagedList query={feed} items={posts} renderItem={renderPost} empty={EMPTY} />
        </Screen>
    );
}

export default FeedScreen;
