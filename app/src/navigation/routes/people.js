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
        tab: { order: 5, title: 'Profile', icon: 'user' },
        load: () => import('../../screens/employee/AccountScreen'),
    },
    ChangePassword: {
        path: 'profile/password',
        menu: {
            group: 'account',
            order: 9,
            title: 'Change password',
            hint: 'Signs out your other devices',
            icon: 'key',
        },
        load: () => import('../../screens/employee/ChangePasswordScreen'),
    },
    Console: {
        path: 'console',
        access: 'directory',
        tab: { order: 6, title: 'HR Console', icon: 'briefcase' },
        load: () => import('../../screens/admin/ConsoleScreen'),
    },
    People: {
        path: 'console/people',
        access: 'people',
        menu: {
            group: 'company',
            order: 1,
            title: 'People',
            hint: 'Invite, import, move and deactivate',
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
        access: 'people',
        load: () => import('../../screens/admin/PersonScreen'),
    },
    Sites: unitScreen('sites', 2, 'Sites', 'Plants, shops and offices', 'industry'),
    Departments: unitScreen('departments', 2, 'Departments', 'Add, rename and remove', 'sitemap'),
    Groups: unitScreen('groups', 2, 'Groups', 'Shifts, first aiders, managers', 'user-friends'),
});
