import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KIOSK_IDLE_MS } from '../../../../rules/kiosk';
import RoundButton from '../../components/common/RoundButton';
import Spinner from '../../components/common/Spinner';
import CameraBlock from '../../components/kiosk/CameraBlock';
import ExitForm from '../../components/kiosk/ExitForm';
import KioskSearch from '../../components/kiosk/KioskSearch';
import PhotoBooth from '../../components/kiosk/PhotoBooth';
import Page from '../../components/ui/Page';
import Screen from '../../components/ui/Screen';
import { t } from '../../i18n';
import { useFrontCamera } from '../../platform/frontCamera';
import { holdBack } from '../../platform/holdBack';

/** One visitor's steps. A step that ends late, such as a slow save, cannot disturb the next visitor's. */
function Visit({ camera, onActivity }) {
    const [person, setPerson] = useState(null);
    const [isCameraLost, setCameraLost] = useState(false);
    const onCameraLost = useCallback(() => setCameraLost(true), []);
    if (camera.state === 'checking') return <Spinner />;
    if (camera.state !== 'ready') return <CameraBlock {...camera} />;
    if (isCameraLost) return <CameraBlock state="missing" retry={() => setCameraLost(false)} />;
    if (!person) return <KioskSearch onType={onActivity} onChoose={setPerson} />;
    const onDone = () => setPerson((current) => (current === person ? null : current));
    return <PhotoBooth person={person} onDone={onDone} onCameraLost={onCameraLost} />;
}

/** Returns the function to call at each sign of life. `onIdle` runs once a while has passed without one. */
function useIdleTimer(onIdle) {
    const timer = useRef(null);
    useEffect(() => () => clearTimeout(timer.current), []);
    return () => {
        clearTimeout(timer.current);
        timer.current = setTimeout(onIdle, KIOSK_IDLE_MS);
    };
}

function KioskScreen() {
    const camera = useFrontCamera();
    const [visits, setVisits] = useState(0);
    const [isLeaving, setLeaving] = useState(false);
    const startOver = useCallback(() => {
        setLeaving(false);
        setVisits((count) => count + 1);
    }, []);
    const onActivity = useIdleTimer(startOver);
    useEffect(() => holdBack(startOver), [startOver]);
    const exit = <RoundButton icon="lock" label={t('Leave kiosk mode')} onPress={() => setLeaving(true)} />;
    return (
        <View onStartShouldSetResponderCapture={onActivity} onFocus={onActivity} style={styles.kiosk}>
            <Screen title={t('Photo kiosk')} actions={exit}>
                <Page>
                    {isLeaving ? (
                        <ExitForm onCancel={startOver} />
                    ) : (
                        <Visit key={visits} camera={camera} onActivity={onActivity} />
                    )}
                </Page>
            </Screen>
        </View>
    );
}

const styles = StyleSheet.create({ kiosk: { flex: 1 } });

export default KioskScreen;
