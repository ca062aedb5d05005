import { defineScreens } from '../routeTable';

defineScreens({
    SignIn: { path: 'sign-in', access: 'guest', load: () => import('../../screens/auth/SignInScreen') },
    Invite: { path: 'invite', access: 'guest', load: () => import('../../screens/auth/InviteScreen') },
    Setup: { path: 'setup', access: 'guest', load: () => import('../../screens/auth/SetupScreen') },
});
