export const PIN = '4826';

/** Pairs the device from the pairing form. */
export async function pairKiosk(admin, label = 'Front desk') {
    await admin.fill({ Label: label, 'Admin PIN': PIN });
    await admin.press('Start kiosk mode');
    await admin.role('heading', 'Photo kiosk').waitFor();
}

export const searchKiosk = (kiosk, text) => kiosk.fill({ 'Name or employee number': text });

/** Finds a person and takes their photo, which leaves the crop on screen. */
export async function takePhoto(kiosk, name) {
    await searchKiosk(kiosk, name);
    await kiosk.press(new RegExp(`^${name}`));
    await kiosk.press('Take photo');
    await kiosk.role('img', 'Photo to crop').waitFor();
}
