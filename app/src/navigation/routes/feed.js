import '../../services/feed.service';
import { defineScreens } from '../routeTable';

defineScreens({
    Feed: {
        path: 'feed',
        tab: { order: 1, title: 'Feed', icon: 'newspaper', subjects: ['post'] },
        load: () => import('../../screens/employee/FeedScreen'),
    },
    Compose: { path: 'compose', load: () => import('../../screens/employee/ComposeScreen') },
});
