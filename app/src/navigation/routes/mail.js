import { t } from '../../i18n';
import '../../services/mail.service';
import { defineScreens } from '../routeTable';

defineScreens({
    Mail: {
        path: 'console/mail',
        access: 'people',
        menu: {
            group: 'company',
            order: 8,
            title: () => t('E-mail delivery'),
            hint: () => t('What is waiting, and whom it cannot reach'),
            icon: 'envelope',
            figure: 'mailFailures',
        },
        load: () => import('../../screens/admin/MailScreen'),
    },
});
