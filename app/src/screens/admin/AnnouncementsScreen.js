import { heldItems } from '../../../../rules/feedCache';
import { MOST_PINS, isReleased } from '../../../../rules/posts';
import AnnouncementCard from '../../components/feed/AnnouncementCard';
import { announcementColumns } from '../../components/feed/announcementColumns';
import DataList from '../../components/list/DataList';
import { useList } from '../../components/list/useList';
import Pills from '../../components/ui/Pills';
import Screen from '../../components/ui/Screen';
import { useChannel } from '../../hooks/useChannel';
import { useSession } from '../../hooks/useSession';
import { t, worded } from '../../i18n';
import { useAnnouncementsInfiniteQuery, useOrderPinsMutation } from '../../services/announcements.service';
import { report } from '../../utils/toast';

// Each row's reach is counted for it, so a page is short.
const ROWS_A_PAGE = 20;

const states = () => [
    { value: 'published', label: t('Published') },
    { value: 'pinned', label: t('Pinned') },
    { value: 'scheduled', label: t('Scheduled') },
    { value: 'draft', label: t('Drafts') },
];

const EMPTY = worded(() => ({
    published: {
        icon: 'bullhorn',
        title: t('No announcements yet'),
        hint: t('Publish one, then see here who has read it.'),
    },
    pinned: {
        icon: 'thumbtack',
        title: t('Nothing is pinned'),
        hint: t('Pinned announcements stay on top of the feed.'),
    },
    scheduled: {
        icon: 'clock',
        title: t('Nothing is scheduled'),
        hint: t('Choose Later when you write an announcement.'),
    },
    draft: { icon: 'pen', title: t('No drafts'), hint: t('Its audience sees nothing of a draft.') },
}));

const SHELF_ORDERS = { published: '-createdAt', draft: '-createdAt', scheduled: 'publishAt' };

function AnnouncementsScreen({ navigation, route: { params } }) {
    const state = params?.state in EMPTY ? params.state : 'published';
    const list = useList({ sort: SHELF_ORDERS[state] });
    const { q } = list.params;
    const isPins = state === 'pinned';
    const query = useAnnouncementsInfiniteQuery(
        { ...list.params, state, limit: isPins ? MOST_PINS : ROWS_A_PAGE },
        { refetchOnMountOrArgChange: true },
    );
    const [orderPins] = useOrderPinsMutation();
    const { timeZone } = useSession().employee.company;
    useChannel('reach');

    function movesOfPin(pin) {
        const ids = q ? [] : heldItems(query.currentData?.pages ?? []).map(({ id }) => id);
        const index = ids.indexOf(pin.id);
        const swapWith = (other) => {
            const swapped = Object.assign([...ids], { [index]: ids[other], [other]: ids[index] });
            return ids[other] ? () => report(orderPins(swapped)) : null;
        };
        return { up: swapWith(index - 1), down: swapWith(index + 1) };
    }
    const movesOf = isPins ? movesOfPin : undefined;
    const open = (post) => navigation.navigate(isReleased(post) ? 'Post' : 'EditPost', { id: post.id });
    const write = () => navigation.navigate('Compose', { announcement: true });
    const show = (shelf) => list.change({ state: shelf, sort: undefined });
    return (
        <Screen title={t('Announcements')} add={{ label: t('New announcement'), onPress: write }}>
            <DataList
                {...{ list, query }}
                label={t('Announcements')}
                search={t('Search announcements')}
                header={<Pills scroll label={t('Show')} options={states()} value={state} onChange={show} />}
                columns={announcementColumns({ state, timeZone, movesOf })}
                card={(post) => <AnnouncementCard post={post} moves={movesOf?.(post)} onOpen={open} />}
                onOpen={open}
                empty={
                    q
                        ? {
                              icon: 'search',
                              title: t('Nothing found'),
                              hint: t('Try fewer or shorter words.'),
                          }
                        : EMPTY[state]
                }
            />
        </Screen>
    );
}

export default AnnouncementsScreen;
