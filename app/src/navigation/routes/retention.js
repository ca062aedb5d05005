import { t } from '../../i18n';
import { defineScreens } from '../routeTable';

const access = 'administer';

defineScreens({
    Retention: {
        path: 'console/retention',
        access,
        menu: {
            group: 'company',
            order: 8,
            title: () => t('Retention'),
            hint: () => t('How long files are kept after leaving'),
            icon: 'hourglass-half',
            figure: 'dueForErasure',
        },
        load: () => import('../../screens/admin/RetentionScreen'),
    },
    RetentionPeriods: {
        path: 'console/retention/periods',
        access,
        load: () => import('../../screens/admin/RetentionPeriodsScreen'),
    },
    ErasePerson: {
        path: 'console/people/:id/erase',
        access,
        load: () => import('../../screens/admin/ErasePersonScreen'),
    },
});
