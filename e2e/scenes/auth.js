import { SAMPLE_PASSWORD } from '../../server/demo/client.js';

export const scenes = {
    'sign-in': { path: 'sign-in' },
    'sign-in-forgotten': { path: 'forgot' },
    invite: { path: 'invite' },
    'invite-signed-in': { as: 'sofia', path: 'invite?code=SAMPLE23' },
    setup: { path: 'setup?token=sample' },
    'profile-two-step': {
        as: 'sofia',
        path: 'profile/two-step',
        async open(sofia) {
            await sofia.fill({ Password: SAMPLE_PASSWORD });
            await sofia.press('Set up');
            await sofia.sees('Add HR Hub to your app');
        },
    },
    'profile-devices': { as: 'sofia', path: 'profile/devices' },
    security: { as: 'alex', path: 'console/security' },
    'security-token': { as: 'alex', path: 'console/security/token' },
};
