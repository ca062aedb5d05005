import '../../services/people.service';
import { defineScreens } from '../routeTable';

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
        access: 'staff',
        tab: { order: 6, title: 'HR Console', icon: 'briefcase' },
        load: () => import('../../screens/admin/ConsoleScreen'),
    },
    People: {
        path: 'console/people',
        access: 'admin',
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
        access: 'admin',
        load: () => import('../../screens/admin/InvitePersonScreen'),
    },
    ImportRoster: {
        path: 'console/people/import',
        access: 'admin',
        load: () => import('../../screens/admin/ImportRosterScreen'),
    },
    EditPerson: {
        path: 'console/people/:id/edit',
        access: 'admin',
        load: () => import('../../screens/admin/EditPersonScreen'),
    },
    Person: {
        path: 'console/people/:id',
        access: 'admin',
        load: () => import('../../screens/admin/PersonScreen'),
    },
    Departments: {
        path: 'console/departments',
        access: 'admin',
        menu: {
            group: 'company',
            order: 2,
            title: 'Departments',
            hint: 'Add, rename and remove',
            icon: 'sitemap',
        },
        load: () => import('../../screens/admin/DepartmentsScreen'),
    },
});
