export const scenes = {
    'sign-in': { path: 'sign-in' },
    invite: { path: 'invite' },
    setup: { path: 'setup?token=sample' },
};
