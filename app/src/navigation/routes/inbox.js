import '../../services/inbox.service';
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
});
