import { t } from '../../i18n';
import { defineScreens } from '../routeTable';

const SIGNED_IN = ['member', 'leaver', 'enrolling'];

// Those without tabs start on the first screen that admits them.
defineScreens({
    SignIn: { path: 'sign-in', access: 'guest', load: () => import('../../screens/auth/SignInScreen') },
    Forgotten: { path: 'forgot', access: 'guest', load: () => import('../../screens/auth/ForgottenScreen') },
    Invite: { path: 'invite', access: 'guest', load: () => import('../../screens/auth/InviteScreen') },
    Setup: { path: 'setup', access: 'guest', load: () => import('../../screens/auth/SetupScreen') },
    SecondFactor: {
        path: 'profile/two-step',
        access: SIGNED_IN,
        menu: {
            group: 'account',
            order: 10,
            title: () => t('Two-step sign-in'),
            hint: () => t('A code from an authenticator app'),
            icon: 'shield-alt',
        },
        load: () => import('../../screens/employee/SecondFactorScreen'),
    },
    AlreadySignedIn: {
        path: 'signed-in',
        access: SIGNED_IN,
        load: () => import('../../screens/auth/AlreadySignedInScreen'),
    },
    Devices: {
        path: 'profile/devices',
        access: ['member', 'leaver'],
        menu: {
            group: 'account',
            order: 11,
            title: () => t('Your devices'),
            hint: () => t('Where you are signed in'),
            icon: 'laptop',
        },
        load: () => import('../../screens/employee/DevicesScreen'),
    },
    Security: {
        path: 'console/security',
        access: 'administer',
        menu: {
            group: 'company',
            order: 8,
            title: () => t('Security'),
            hint: () => t('Two-step sign-in and API tokens'),
            icon: 'shield-alt',
        },
        load: () => import('../../screens/admin/SecurityScreen'),
    },
    NewApiToken: {
        path: 'console/security/token',
        access: 'administer',
        load: () => import('../../screens/admin/NewApiTokenScreen'),
    },
});
