import { CACHE } from './disk';

/* react-native-vision-camera is bound to native objects throughout, so here the library itself is replaced. */

const { phone } = global;
const isAllowed = () => !phone.denied.has('camera');
const requestPermission = async () => isAllowed();

export const Camera = 'Camera';

export const useCameraDevice = (position) => ({ id: position, position });

export const useCameraPermission = () => ({
    hasPermission: isAllowed(),
    canRequestPermission: false,
    requestPermission,
});

const output = {
    // The path has no file:// before it.
    async capturePhotoToFile() {
        const filePath = `${CACHE}/${crypto.randomUUID()}.jpg`;
        phone.disk.write(filePath, await global.outside.makePhoto());
        return { filePath };
    },
};

export const usePhotoOutput = () => output;
