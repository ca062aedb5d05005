import '../../services/mail.service';
import { defineScreens } from '../routeTable';

defineScreens({
    Mail: {
        path: 'console/mail',
        access: 'people',
        menu: {
            group: 'company',
            order: 8,
            title: 'E-mail delivery',
            hint: 'What is waiting, and whom it cannot reach',
            icon: 'envelope',
            figure: 'mailFailures',
        },
        load: () => import('../../screens/admin/MailScreen'),
    },
});
