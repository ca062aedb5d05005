import { t } from '../../i18n';
import { defineScreens } from '../routeTable';

defineScreens({
    Kiosk: { path: 'kiosk', access: 'kiosk', load: () => import('../../screens/kiosk/KioskScreen') },
    Kiosks: {
        path: 'console/kiosks',
        access: 'administer',
        menu: {
            group: 'company',
            order: 3,
            title: () => t('Kiosk setup'),
            hint: () => t('A shared tablet that takes staff photos'),
            icon: 'tablet-alt',
        },
        load: () => import('../../screens/admin/KiosksScreen'),
    },
    PairKiosk: {
        path: 'console/kiosks/pair',
        access: 'administer',
        load: () => import('../../screens/admin/PairKioskScreen'),
    },
});
