import { pairKiosk, searchKiosk, takePhoto } from '../flows/kiosk.js';

const pairing = { as: 'alex', path: 'console/kiosks/pair' };

const paired = (next) => ({
    ...pairing,
    async open(kiosk) {
        await pairKiosk(kiosk);
        await next?.(kiosk);
    },
});

export const scenes = {
    'kiosk-setup': { as: 'alex', path: 'console/kiosks' },
    'kiosk-pair': pairing,
    'kiosk-start': paired(),
    'kiosk-search': paired(async (kiosk) => {
        await searchKiosk(kiosk, 'ma');
        await kiosk.sees('Marcus Webb');
    }),
    'kiosk-crop': paired((kiosk) => takePhoto(kiosk, 'Diego')),
    'kiosk-exit': paired((kiosk) => kiosk.press('Leave kiosk mode')),
};
