import '../../services/inbox.service';
import '../../services/reach.service';
import { defineScreens } from '../routeTable';

defineScreens({
    Inbox: { path: 'notifications', load: () => import('../../screens/employee/InboxScreen') },
});
