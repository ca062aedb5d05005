import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { heldItems } from '../../../../rules/feedCache';
import { useQueued } from '../../hooks/useQueued';
import { t } from '../../i18n';
import { useFeedInfiniteQuery } from '../../services/feed.service';
import { themed } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';
import ActionButton from '../common/ActionButton';
import { useSeenList } from '../reach/useSeen';
import PagedList from '../ui/PagedList';
import PostCard from './PostCard';
import QueuedPostCard from './QueuedPostCard';
import { useNewPosts } from './useNewPosts';

const PINS_SHOWN = 3;

function renderRow({ item }) {
    if (item.fold) return <ActionButton small kind="tinted" tone="warning" icon="thumbtack" {...item.fold} />;
    return item.queued ? <QueuedPostCard item={item.queued} /> : <PostCard post={item} />;
}

const announcementOf = (row) => row.isAnnouncement && row;

/** Beyond three, pins fold behind a button so that new posts stay in reach. */
function pinRows(pins, isOpen, setOpen) {
    if (pins.length <= PINS_SHOWN) return pins;
    const title = isOpen
        ? t('Show fewer pinned')
        : t('Show {count, number} more pinned', { count: pins.length - PINS_SHOWN });
    return [
        ...(isOpen ? pins : pins.slice(0, PINS_SHOWN)),
        { id: 'fold', fold: { title, onPress: () => setOpen(!isOpen) } },
    ];
}

/** Unsent posts, pins, then the rest. `view` is `{ filter?, q? }`, or undefined for the whole feed. */
function FeedList({ view, ...props }) {
    const styles = useStyles();
    const feed = useFeedInfiniteQuery(view);
    const queued = useQueued('post');
    const [arePinsOpen, setPinsOpen] = useState(false);
    const posts = useMemo(() => heldItems(feed.currentData?.pages ?? []), [feed.currentData]);
    const { isHeld, showNew, listProps } = useNewPosts(posts);

    const rows = useMemo(() => {
        const shown = posts.filter((post) => !isHeld(post));
        const isOnTop = (post) => post.pinned && !view?.q;
        const unsent = view ? [] : queued.filter(({ body }) => !posts.some(({ id }) => id === body.id));
        return [
            ...unsent.map((item) => ({ id: item.key, queued: item })).reverse(),
            ...pinRows(shown.filter(isOnTop), arePinsOpen, setPinsOpen),
            ...shown.filter((post) => !isOnTop(post)),
        ];
    }, [posts, isHeld, view, queued, arePinsOpen]);

    const lastQueuedAt = queued.at(-1)?.queuedAt;
    useEffect(() => void (lastQueuedAt && showNew()), [lastQueuedAt, showNew]);

    return (
        <>
            <PagedList
                query={feed}
                items={rows}
                renderItem={renderRow}
                {...useSeenList(announcementOf, rows)}
                {...listProps}
                {...props}
            />
            {posts.some(isHeld) && (
                <View role="status" style={styles.pillAnchor}>
                    <ActionButton
                        small
                        icon="arrow-up"
                        title={t('New posts')}
                        onPress={showNew}
                        style={styles.pill}
                    />
                </View>
            )}
        </>
    );
}

const useStyles = themed(({ shadow }) => ({
    pillAnchor: { position: 'absolute', top: space.md, alignSelf: 'center' },
    pill: { borderRadius: radius.round, ...shadow.raised },
}));

export default FeedList;
