import { useState } from 'react';
import { heldItems } from '../../../../rules/feedCache';
import { MOST_PINS } from '../../../../rules/posts';
import AnnouncementRow from '../../components/feed/AnnouncementRow';
import PagedList from '../../components/ui/PagedList';
import Pills from '../../components/ui/Pills';
import Screen from '../../components/ui/Screen';
import { useChannel } from '../../hooks/useChannel';
import { useAnnouncementsInfiniteQuery, useOrderPinsMutation } from '../../services/announcements.service';
import { report } from '../../utils/toast';

const STATES = [
    { value: 'published', label: 'Published' },
    { value: 'pinned', label: 'Pinned' },
    { value: 'scheduled', label: 'Scheduled' },
    { value: 'draft', label: 'Drafts' },
];

const EMPTY = {
    published: {
        icon: 'bullhorn',
        title: 'No announcements yet',
        hint: 'Publish one, then see here who has read it.',
    },
    pinned: {
        icon: 'thumbtack',
        title: 'Nothing is pinned',
        hint: 'Pinned announcements stay on top of the feed.',
    },
    scheduled: {
        icon: 'clock',
        title: 'Nothing is scheduled',
        hint: 'Choose Later when you write an announcement.',
    },
    draft: { icon: 'pen', title: 'No drafts', hint: 'Its audience sees nothing of a draft.' },
};

function AnnouncementsScreen({ navigation }) {
    const [state, setState] = useState('published');
    const isPins = state === 'pinned';
    const query = useAnnouncementsInfiniteQuery(
        { state, limit: isPins ? MOST_PINS : 10 },
        { refetchOnMountOrArgChange: true },
    );
    const [orderPins] = useOrderPinsMutation();
    useChannel('reach');

    function movesOf(index) {
        const ids = heldItems(query.currentData.pages).map(({ id }) => id);
        const swapWith = (other) => {
            const swapped = Object.assign([...ids], { [index]: ids[other], [other]: ids[index] });
            return ids[other] ? () => report(orderPins(swapped)) : null;
        };
        return { up: swapWith(index - 1), down: swapWith(index + 1) };
    }
    const write = () => navigation.navigate('Compose', { announcement: true });
    return (
        <Screen title="Announcements" add={{ label: 'New announcement', onPress: write }}>
            <PagedList
                query={query}
                header={<Pills segments label="Show" options={STATES} value={state} onChange={setState} />}
                renderItem={({ item, index }) => (
                    <AnnouncementRow post={item} moves={isPins ? movesOf(index) : undefined} />
                )}
                empty={EMPTY[state]}
            />
        </Screen>
    );
}

export default AnnouncementsScreen;
