import { createContext, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../hooks/useIsWide';
import { useRailWidth } from '../../hooks/useRailWidth';
import { t } from '../../i18n';
import { ON_MODAL_GONE } from '../../platform/modalEvents';
import { themed, useTheme } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';
import RoundButton from '../common/RoundButton';
import Stack from '../common/Stack';
import Text from '../common/Text';

/** Inside a dialog: the function that tells it whether something typed would be lost. */
export const UnsavedContext = createContext(null);

/** A sheet on a phone and a centred box on a desk. iOS shows one at a time: open the next from `onHidden`. */
function Dialog({ visible, title, onClose, onHidden, children }) {
    const { colors } = useTheme();
    const styles = useStyles();
    const isWide = useIsWide();
    const paddingStart = useRailWidth();
    const { top, bottom } = useSafeAreaInsets();
    const { width, height } = useWindowDimensions();
    const [isUnsaved, setUnsaved] = useState(false);
    return (
        <Modal
            isVisible={visible}
            aria-label={title}
            onBackdropPress={isUnsaved ? Keyboard.dismiss : onClose}
            onBackButtonPress={onClose}
            {...{ [ON_MODAL_GONE]: onHidden }}
            animationIn={isWide ? 'fadeIn' : 'slideInUp'}
            animationOut={isWide ? 'fadeOut' : 'slideOutDown'}
            animationInTiming={180}
            animationOutTiming={140}
            backdropTransitionOutTiming={1}
            backdropColor={colors.scrim}
            backdropOpacity={1}
            deviceWidth={width}
            deviceHeight={height}
            style={styles.modal}
        >
            {/* The library avoids the keyboard on iOS alone. */}
            <KeyboardAvoidingView
                behavior="padding"
                style={[
                    styles.frame,
                    { paddingTop: top + space.xxl, paddingStart },
                    isWide && styles.centred,
                ]}
            >
                <View style={[styles.sheet, { paddingBottom: bottom }, isWide && styles.box]}>
                    <Stack row style={styles.heading}>
                        <Text variant="title" role="heading" aria-level={2} style={styles.title}>
                            {title}
                        </Text>
                        <RoundButton icon="times" label={t('Close')} onPress={onClose} />
                    </Stack>
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        tabIndex={0}
                        contentContainerStyle={styles.content}
                    >
                        <UnsavedContext value={setUnsaved}>{children}</UnsavedContext>
                    </ScrollView>
                </View>
            </KeyboardAvoidingView>
        </Modal>
    );
}

const useStyles = themed(({ colors }) => ({
    modal: { margin: 0 },
    frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
    centred: { justifyContent: 'center', alignItems: 'center' },
    sheet: {
        maxHeight: '100%',
        borderTopStartRadius: radius.sheet,
        borderTopEndRadius: radius.sheet,
        backgroundColor: colors.card,
    },
    box: { width: 480, flexShrink: 1, marginBottom: space.xxl, borderRadius: radius.sheet },
    heading: { padding: space.lg, paddingBottom: space.sm },
    title: { flex: 1 },
    content: { padding: space.lg, paddingTop: space.xs, gap: space.lg },
}));

export default Dialog;
