import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { localFileOf } from './fileInput.web';

const MIRROR = { width: '100%', height: '100%', objectFit: 'cover', transform: 'scaleX(-1)' };

const openStream = () =>
    navigator.mediaDevices.getUserMedia({ video: { facingMode: 'user', width: 1280, height: 960 } });

const closeStream = (stream) => stream.getTracks().forEach((track) => track.stop());

async function cameraState() {
    if (!navigator.mediaDevices) return 'insecure';
    try {
        closeStream(await openStream());
        return 'ready';
    } catch (error) {
        return error.name === 'NotAllowedError' ? 'denied' : 'missing';
    }
}

/** Here `state` may also be `insecure`: browsers give the camera only to https pages. */
export function useFrontCamera() {
    const [state, setState] = useState('checking');
    useEffect(() => {
        if (state === 'checking') cameraState().then(setState);
    }, [state]);
    return { state, retry: () => setState('checking') };
}

/** `onError` must keep its identity, or the camera restarts. */
export function Viewfinder({ ref, onReady, onError, style }) {
    const video = useRef(null);
    useEffect(() => {
        const element = video.current;
        const opening = openStream();
        opening.then((stream) => {
            element.srcObject = stream;
            stream.getVideoTracks()[0].onended = onError;
        }, onError);
        return () => void opening.then(closeStream, () => {});
    }, [onError]);
    useImperativeHandle(ref, () => ({
        async capture() {
            const { videoWidth: width, videoHeight: height } = video.current;
            const canvas = Object.assign(document.createElement('canvas'), { width, height });
            canvas.getContext('2d').drawImage(video.current, 0, 0);
            const blob = await new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', 0.92));
            return { ...localFileOf(blob), name: 'photo.jpg', uri: URL.createObjectURL(blob) };
        },
    }));
    return (
        <View style={style}>
            <video ref={video} autoPlay muted playsInline aria-hidden onPlaying={onReady} style={MIRROR} />
        </View>
    );
}

export const discardShot = async ({ uri }) => URL.revokeObjectURL(uri);
