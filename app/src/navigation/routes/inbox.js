import { t } from '../../i18n';
import '../../services/inbox.service';
import { defineScreens } from '../routeTable';

defineScreens({
    Inbox: { path: 'notifications', load: () => import('../../screens/employee/InboxScreen') },
    NoticeSettings: {
        path: 'notifications/settings',
        menu: {
            group: 'account',
            order: 1,
            title: () => t('Notification settings'),
            hint: () => t('Choose what alerts you'),
            icon: 'bell',
        },
        load: () => import('../../screens/employee/NoticeSettingsScreen'),
    },
});
