import { t } from '../../i18n';
import { defineScreens } from '../routeTable';

defineScreens({
    UrgentNotice: {
        path: 'console/urgent',
        access: 'announce',
        menu: {
            group: 'communication',
            order: 0,
            title: () => t('Urgent notice'),
            hint: () => t('Cover every screen, and count who is safe'),
            icon: 'exclamation-triangle',
        },
        load: () => import('../../screens/admin/UrgentNoticeScreen'),
    },
    RollCall: {
        path: 'console/roll-call/:id',
        access: 'announce',
        subject: 'rollCall',
        load: () => import('../../screens/admin/RollCallScreen'),
    },
});
