import { t } from '../../i18n';
import '../../services/mood.service';
import { defineScreens } from '../routeTable';

defineScreens({
    Mood: {
        path: 'mood',
        tab: { order: 4, title: () => t('Mood'), icon: 'smile' },
        load: () => import('../../screens/employee/MoodScreen'),
    },
    Climate: {
        path: 'console/climate',
        access: 'climate',
        menu: {
            group: 'care',
            order: 2,
            title: () => t('Climate'),
            hint: () => t('How the company feels, live'),
            icon: 'heartbeat',
        },
        load: () => import('../../screens/admin/ClimateScreen'),
    },
    SignedNotes: {
        path: 'console/climate/signed-notes',
        access: 'climate',
        load: () => import('../../screens/admin/SignedNotesScreen'),
    },
});
