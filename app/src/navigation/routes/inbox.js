import '../../services/inbox.service';
import '../../services/reach.service';
import { defineScreens } from '../routeTable';

defineScreens({
    Inbox: { path: 'notifications', load: () => import('../../screens/employee/InboxScreen') },
    NoticeSettings: {
        path: 'notifications/settings',
        menu: {
            group: 'account',
            order: 1,
            title: 'Notification settings',
            hint: 'Choose what alerts you',
            icon: 'bell',
        },
        load: () => import('../../screens/employee/NoticeSettingsScreen'),
    },
    Reach: {
        path: 'console/reach/:subjectType/:id',
        access: 'staff',
        load: () => import('../../screens/admin/ReachScreen'),
    },
    Readers: {
        path: 'console/reach/:subjectType/:id/people',
        access: 'staff',
        load: () => import('../../screens/admin/ReadersScreen'),
    },
});
