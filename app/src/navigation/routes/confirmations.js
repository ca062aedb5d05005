import { t } from '../../i18n';
import '../../services/reach.service';
import { defineScreens } from '../routeTable';

const access = ['announce', 'documents'];

defineScreens({
    Confirmations: {
        path: 'confirmations',
        access: ['member', 'leaver'],
        menu: {
            group: 'account',
            order: 0,
            title: () => t('My confirmations'),
            hint: () => t('What you have confirmed, and when'),
            icon: 'check-double',
        },
        load: () => import('../../screens/employee/ConfirmationsScreen'),
    },
    Reach: {
        path: 'console/reach/:subjectType/:id',
        access,
        load: () => import('../../screens/admin/ReachScreen'),
    },
    Readers: {
        path: 'console/reach/:subjectType/:id/people',
        access,
        load: () => import('../../screens/admin/ReadersScreen'),
    },
    InPerson: {
        path: 'console/reach/:subjectType/:id/in-person',
        access,
        load: () => import('../../screens/admin/InPersonScreen'),
    },
    ReachTrends: {
        path: 'console/reach-over-time',
        access: 'announce',
        menu: {
            group: 'communication',
            order: 8,
            title: () => t('Reach over time'),
            hint: () => t('How soon people see announcements'),
            icon: 'chart-line',
        },
        load: () => import('../../screens/admin/ReachTrendsScreen'),
    },
    DeletedMustReads: {
        path: 'console/deleted-must-reads',
        access,
        menu: {
            group: 'communication',
            order: 9,
            title: () => t('Deleted must-reads'),
            hint: () => t('Kept for the record, with who confirmed'),
            icon: 'archive',
        },
        load: () => import('../../screens/admin/DeletedMustReadsScreen'),
    },
});
