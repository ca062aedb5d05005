import { t } from '../../i18n';
import '../../services/company.service';
import { defineScreens } from '../routeTable';

defineScreens({
    Joining: {
        path: 'console/joining',
        access: 'directory',
        load: () => import('../../screens/admin/JoiningScreen'),
    },
    WelcomeLetters: {
        path: 'console/letters',
        access: 'people',
        menu: {
            group: 'company',
            order: 1.5,
            title: () => t('Welcome letters'),
            hint: () => t('Print a code for each person'),
            icon: 'qrcode',
        },
        load: () => import('../../screens/admin/WelcomeLettersScreen'),
    },
    CompanySettings: {
        path: 'console/settings',
        access: 'administer',
        menu: {
            group: 'company',
            order: 20,
            title: () => t('Company settings'),
            hint: () => t('Name, logo, time zone, currency and language'),
            icon: 'cog',
        },
        load: () => import('../../screens/admin/CompanySettingsScreen'),
    },
});
