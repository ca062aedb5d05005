import { useRef, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n';
import { themed, useTheme } from '../../theme/themed';
import { space } from '../../theme/tokens';
import RoundButton from '../common/RoundButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Picture from '../ui/Picture';
import VideoPlayer from './VideoPlayer';

const SWIPE_DISTANCE = 50;

/** The props of a view that reports a sideways swipe as -1 or 1. */
function useSwipe(onSwipe) {
    const start = useRef(0);
    return {
        onStartShouldSetResponder: () => true,
        onResponderGrant: ({ nativeEvent }) => void (start.current = nativeEvent.pageX),
        onResponderRelease({ nativeEvent }) {
            const distance = start.current - nativeEvent.pageX;
            if (Math.abs(distance) > SWIPE_DISTANCE) onSwipe(Math.sign(distance));
        },
    };
}

/** Shows one item at a time, full screen. Only this plays a video, so one plays at a time. */
function MediaViewer({ items, first, onClose }) {
    const styles = useStyles();
    const [wanted, setWanted] = useState(first);
    const { top, bottom, left, right } = useSafeAreaInsets();
    const index = Math.min(wanted, items.length - 1);
    const step = (by) => setWanted((index + by + items.length) % items.length);
    const { isRtl } = useTheme();
    const swipe = useSwipe((by) => step(isRtl ? -by : by));
    const { fileId, kind, thumbUrl } = items[index];
    const button = (icon, label, onPress) => (
        <RoundButton bare icon={icon} label={label} color="onFill" onPress={onPress} style={styles.button} />
    );
    const photo = { fileId, resizeMode: 'contain', style: StyleSheet.absoluteFill };
    return (
        <Modal
            transparent
            statusBarTranslucent
            animationType="fade"
            aria-label={t('Photos and videos')}
            supportedOrientations={['portrait', 'landscape']}
            onRequestClose={onClose}
        >
            <View
                style={[
                    styles.stage,
                    { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
                ]}
            >
                <Stack row style={[styles.bar, styles.top]}>
                    {button('times', t('Close'), onClose)}
                </Stack>
                {kind === 'video' ? (
                    <View style={styles.item}>
                        <VideoPlayer key={fileId} fileId={fileId} />
                    </View>
                ) : (
                    <View
                        role="img"
                        aria-label={t('Photo {number}', { number: index + 1 })}
                        style={styles.item}
                        {...swipe}
                    >
                        <Picture {...photo} url={thumbUrl} />
                        <Picture {...photo} variant="full" />
                    </View>
                )}
                {items.length > 1 && (
                    <Stack row gap="xl" style={styles.bar}>
                        {button('chevron-left', t('Previous'), () => step(-1))}
                        <Text color="onFill">
                            {t('{number} of {count}', { number: index + 1, count: items.length })}
                        </Text>
                        {button('chevron-right', t('Next'), () => step(1))}
                    </Stack>
                )}
            </View>
        </Modal>
    );
}

const useStyles = themed(({ colors }) => ({
    stage: { flex: 1, backgroundColor: colors.stage },
    bar: { padding: space.md, justifyContent: 'center' },
    top: { justifyContent: 'flex-end' },
    item: { flex: 1, justifyContent: 'center' },
    button: { backgroundColor: colors.veil },
}));

export default MediaViewer;
