import { t } from '../../i18n';
import '../../services/people.service';
import { defineScreens } from '../routeTable';

const unitScreen = (path, order, title, hint, icon) => ({
    path: `console/${path}`,
    access: 'people',
    menu: { group: 'company', order, title, hint, icon },
    load: () => import('../../screens/admin/UnitsScreen'),
});

defineScreens({
    Account: {
        path: 'profile',
        access: ['member', 'leaver'],
        tab: { order: 5, title: () => t('Profile'), icon: 'user' },
        load: () => import('../../screens/employee/AccountScreen'),
    },
    ChangePassword: {
        path: 'profile/password',
        access: ['member', 'leaver'],
        menu: {
            group: 'account',
            order: 9,
            title: () => t('Change password'),
            hint: () => t('Signs out your other devices'),
            icon: 'key',
        },
        load: () => import('../../screens/employee/ChangePasswordScreen'),
    },
    Console: {
        path: 'console',
        access: 'directory',
        tab: { order: 6, title: () => t('HR Console'), icon: 'briefcase' },
        load: () => import('../../screens/admin/ConsoleScreen'),
    },
    People: {
        path: 'console/people',
        access: 'people',
        menu: {
            group: 'company',
            order: 1,
            title: () => t('People'),
            hint: () => t('Invite, import, move and deactivate'),
            icon: 'users',
        },
        load: () => import('../../screens/admin/PeopleScreen'),
    },
    InvitePerson: {
        path: 'console/people/invite',
        access: 'people',
        load: () => import('../../screens/admin/InvitePersonScreen'),
    },
    ImportRoster: {
        path: 'console/people/import',
        access: 'people',
        load: () => import('../../screens/admin/ImportRosterScreen'),
    },
    EditPerson: {
        path: 'console/people/:id/edit',
        access: 'people',
        load: () => import('../../screens/admin/EditPersonScreen'),
    },
    Rights: {
        path: 'console/people/:id/rights',
        access: 'administer',
        load: () => import('../../screens/admin/RightsScreen'),
    },
    Person: {
        path: 'console/people/:id',
        access: 'directory',
        load: () => import('../../screens/admin/PersonScreen'),
    },
    Sites: unitScreen(
        'sites',
        2,
        () => t('Sites'),
        () => t('Plants, shops and offices'),
        'industry',
    ),
    Departments: unitScreen(
        'departments',
        2,
        () => t('Departments'),
        () => t('Add, rename and remove'),
        'sitemap',
    ),
    Groups: unitScreen(
        'groups',
        2,
        () => t('Groups'),
        () => t('Shifts, first aiders, managers'),
        'user-friends',
    ),
});
