import { useNavigationState } from '@react-navigation/native';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../hooks/useIsWide';
import { themed } from '../../theme/themed';
import { column, radius, space } from '../../theme/tokens';
import ActionButton from '../common/ActionButton';
import RoundButton from '../common/RoundButton';
import OfflineBanner from './OfflineBanner';
import TopBar from './TopBar';

/**
 * The frame of a screen: top bar, safe areas and keyboard avoidance. Its child is a `Page` or a `PagedList`.
 * `add` is `{ label, onPress }` for the add button, which floats on a phone; `footer` stays below what scrolls.
 */
function Screen({ title, actions, add, footer, children }) {
    const styles = useStyles();
    const { left, right, bottom } = useSafeAreaInsets();
    const isTab = useNavigationState(({ type }) => type === 'tab');
    const isWide = useIsWide();
    const allActions =
        add && isWide ? (
            <>
                {actions}
                <ActionButton small icon="plus" title={add.label} onPress={add.onPress} />
            </>
        ) : (
            actions
        );
    return (
        <KeyboardAvoidingView
            behavior="padding"
            style={[styles.screen, { paddingLeft: left, paddingRight: right }]}
        >
            <TopBar title={title} actions={allActions} />
            <OfflineBanner />
            <View style={styles.body}>
                {children}
                {add && !isWide && (
                    <View style={styles.addAnchor}>
                        <RoundButton icon="plus" color="onFill" style={styles.add} {...add} />
                    </View>
                )}
            </View>
            {footer && (
                <View style={styles.footer}>
                    <View style={styles.footerColumn}>{footer}</View>
                </View>
            )}
            {!isTab && <View style={[{ height: bottom }, footer && styles.belowFooter]} />}
        </KeyboardAvoidingView>
    );
}

const useStyles = themed(({ colors, shadow, tones }) => ({
    screen: { flex: 1, backgroundColor: colors.page },
    body: { flex: 1 },
    addAnchor: { position: 'absolute', end: space.lg, bottom: space.lg },
    add: {
        width: 56,
        height: 56,
        borderRadius: radius.round,
        backgroundColor: tones.primary.fill,
        ...shadow.raised,
    },
    footer: {
        paddingVertical: space.md,
        borderTopWidth: 1,
        borderTopColor: colors.border,
        backgroundColor: colors.card,
    },
    footerColumn: { ...column, paddingHorizontal: space.lg },
    belowFooter: { backgroundColor: colors.card },
}));

export default Screen;
