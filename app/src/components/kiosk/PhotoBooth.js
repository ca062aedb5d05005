import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { CENTRED_CROP } from '../../../../rules/photos';
import { t } from '../../i18n';
import { Viewfinder, discardShot } from '../../platform/frontCamera';
import { saveKioskPhoto } from '../../services/kiosk.service';
import { themed } from '../../theme/themed';
import { radius, sizes, space } from '../../theme/tokens';
import { toastError, toastSuccess } from '../../utils/toast';
import ActionButton from '../common/ActionButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import SquareCrop from '../people/SquareCrop';
import Strip from '../ui/Strip';

// What the top bar, the name and the buttons take of the screen's height.
const AROUND_PICTURE = 400;

function Capture({ side, onShot, onCameraLost }) {
    const styles = useStyles();
    const camera = useRef(null);
    const [isReady, setReady] = useState(false);
    async function capture() {
        setReady(false);
        await camera.current.capture().then(onShot, toastError);
        setReady(true);
    }
    return (
        <>
            <View style={[styles.finder, { width: side, height: side }]}>
                <Viewfinder
                    ref={camera}
                    onReady={() => setReady(true)}
                    onError={onCameraLost}
                    style={StyleSheet.absoluteFill}
                />
            </View>
            <ActionButton icon="camera" title={t('Take photo')} disabled={!isReady} onPress={capture} />
        </>
    );
}

function Review({ person, shot, side, onRetake, onSaved }) {
    const styles = useStyles();
    const [crop, setCrop] = useState(CENTRED_CROP);
    const [{ isSaving, error }, setSave] = useState({});
    const saving = useRef(null);
    // The idle reset may come while the photo is still on its way.
    useEffect(() => () => void Promise.resolve(saving.current).then(() => discardShot(shot)), [shot]);
    async function save() {
        setSave({ isSaving: true });
        try {
            await saveKioskPhoto(person, shot, crop);
            toastSuccess(t('Photo saved for {name}', { name: person.fullName }));
            onSaved();
        } catch (failure) {
            setSave({ error: failure });
        }
    }
    return (
        <>
            <SquareCrop uri={shot.uri} side={side} crop={crop} setCrop={setCrop} />
            {error && <Strip tone="error" text={error.message} />}
            <Stack row gap="sm">
                <ActionButton
                    kind="tinted"
                    title={t('Retake')}
                    disabled={isSaving}
                    onPress={onRetake}
                    style={styles.half}
                />
                <ActionButton
                    title={error ? t('Tap to retry') : t('Confirm')}
                    busy={isSaving}
                    onPress={() => (saving.current = save())}
                    style={styles.half}
                />
            </Stack>
        </>
    );
}

/** Takes, crops and saves one person's photo. */
function PhotoBooth({ person, onDone, onCameraLost }) {
    const styles = useStyles();
    const [shot, setShot] = useState(null);
    const { width, height } = useWindowDimensions();
    const side = Math.min(sizes.narrowColumn, width - 2 * space.lg, Math.max(200, height - AROUND_PICTURE));
    return (
        <Stack style={styles.booth}>
            <Stack gap="none">
                <Text variant="headline" role="heading" aria-level={2} center>
                    {person.fullName}
                </Text>
                <Text color="secondary" center>
                    {person.employeeNumber}
                </Text>
            </Stack>
            {shot ? (
                <Review
                    person={person}
                    shot={shot}
                    side={side}
                    onRetake={() => setShot(null)}
                    onSaved={onDone}
                />
            ) : (
                <Capture side={side} onShot={setShot} onCameraLost={onCameraLost} />
            )}
            <ActionButton kind="plain" small title={t('Back to search')} onPress={onDone} />
        </Stack>
    );
}

const useStyles = themed(({ colors }) => ({
    booth: { width: '100%', maxWidth: sizes.narrowColumn, alignSelf: 'center' },
    finder: {
        alignSelf: 'center',
        overflow: 'hidden',
        borderRadius: radius.card,
        backgroundColor: colors.stage,
    },
    half: { flex: 1 },
}));

export default PhotoBooth;
