import { t } from '../../i18n';
import { defineScreens } from '../routeTable';

defineScreens({
    Audit: {
        path: 'console/audit',
        access: 'administer',
        menu: {
            group: 'company',
            order: 9,
            title: () => t('Audit log'),
            hint: () => t('Who changed, opened or exported what'),
            icon: 'history',
        },
        load: () => import('../../screens/admin/AuditScreen'),
    },
});
