import { t } from '../../i18n';
import '../../services/requests.service';
import { defineScreens } from '../routeTable';

defineScreens({
    Requests: {
        path: 'requests',
        tab: { order: 2, title: () => t('Requests'), icon: 'paper-plane', subjects: ['request'] },
        load: () => import('../../screens/employee/RequestsScreen'),
    },
    NewRequest: { path: 'requests/new', load: () => import('../../screens/employee/NewRequestScreen') },
    Request: {
        path: 'requests/:id',
        subject: 'request',
        load: () => import('../../screens/employee/RequestScreen'),
    },
    RequestQueue: {
        path: 'console/requests',
        access: 'requests',
        menu: {
            group: 'care',
            order: 1,
            title: () => t('Request queue'),
            hint: () => t('Assign, decide and reply'),
            icon: 'inbox',
            figure: 'openRequests',
        },
        load: () => import('../../screens/admin/RequestQueueScreen'),
    },
});
