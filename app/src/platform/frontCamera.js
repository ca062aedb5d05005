import { useEffect, useImperativeHandle, useState } from 'react';
import BlobUtil from 'react-native-blob-util';
import { Camera, useCameraDevice, useCameraPermission, usePhotoOutput } from 'react-native-vision-camera';
import { v4 as newId } from 'uuid';
import { watchForeground } from './foreground';

// The library gives no device while it is still listing them, and no sign of when it has finished.
const LISTING_MS = 3000;
const RESOLUTION = { width: 1440, height: 1920 };

/** `{ state, retry }`, where `state` is `checking`, `ready`, `denied` or `missing`. It asks for leave once. */
export function useFrontCamera() {
    const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
    const device = useCameraDevice('front');
    const [hasAsked, setAsked] = useState(!canRequestPermission);
    const [hasListed, setListed] = useState(false);
    useEffect(() => {
        const done = () => setAsked(true);
        if (!hasAsked) requestPermission().then(done, done);
    }, [hasAsked, requestPermission]);
    useEffect(() => {
        const timer = setTimeout(() => setListed(true), LISTING_MS);
        return () => clearTimeout(timer);
    }, []);
    const retry = () => setAsked(false);
    if (!hasPermission) return { state: hasAsked ? 'denied' : 'checking', retry };
    if (!device) return { state: hasListed ? 'missing' : 'checking', retry };
    return { state: 'ready', retry };
}

/** The live picture. Once `onReady` has been called, `ref.capture()` resolves to a local file with a `uri`. */
export function Viewfinder({ ref, onReady, onError, style }) {
    const device = useCameraDevice('front');
    // By default iOS would write HEIC, and both systems would mirror the photo.
    const output = usePhotoOutput({ containerFormat: 'jpeg', targetResolution: RESOLUTION });
    const [isActive, setActive] = useState(true);
    useEffect(() => watchForeground(setActive), []);
    useImperativeHandle(ref, () => ({
        async capture() {
            const { filePath: path } = await output.capturePhotoToFile({}, {});
            return { id: newId(), name: 'photo.jpg', mime: 'image/jpeg', uri: `file://${path}`, path };
        },
    }));
    return device ? (
        <Camera
            device={device}
            isActive={isActive}
            outputs={[output]}
            mirrorMode="off"
            resizeMode="cover"
            onStarted={onReady}
            onError={onError}
            style={style}
        />
    ) : null;
}

/** A shared device keeps no one's photo. */
export const discardShot = ({ path }) => BlobUtil.fs.unlink(path).catch(() => {});
