import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { t } from '../../i18n';
import { useTheme } from '../../theme/themed';
import { radius, sizes, space } from '../../theme/tokens';
import Icon from './Icon';
import Stack from './Stack';
import Text from './Text';

/**
 * `kind` is `filled`, `tinted` or `plain`. While `busy` it spins and ignores presses.
 * A long title wraps, which Paper's own button does not allow.
 */
function ActionButton({
    title,
    label = title,
    kind = 'filled',
    tone = 'primary',
    icon,
    busy,
    small,
    disabled,
    onPress,
    style,
}) {
    const { colorOf, tones } = useTheme();
    const { fill, tint } = tones[tone];
    const backgroundColor = { filled: fill, tinted: tint }[kind];
    const color = kind === 'filled' ? 'onFill' : tone;
    return (
        <View style={[styles.button, { backgroundColor }, disabled && styles.disabled, style]}>
            <TouchableRipple
                borderless
                role="button"
                aria-label={label}
                disabled={disabled}
                rippleColor={`${colorOf(color)}1F`}
                onPress={() => busy || onPress()}
                style={styles.ripple}
            >
                <Stack
                    row
                    gap="sm"
                    style={[styles.content, small && styles.small, kind === 'plain' && styles.plain]}
                >
                    {busy ? (
                        <ActivityIndicator aria-label={t('Working')} color={colorOf(color)} />
                    ) : (
                        icon && <Icon name={icon} size={14} color={color} />
                    )}
                    <Text center variant={small ? 'strong' : 'subtitle'} color={color} style={styles.title}>
                        {title}
                    </Text>
                </Stack>
            </TouchableRipple>
        </View>
    );
}

const styles = StyleSheet.create({
    button: { minWidth: 64, maxWidth: '100%', borderRadius: radius.button },
    disabled: { opacity: 0.45 },
    ripple: { flexGrow: 1, justifyContent: 'center', borderRadius: radius.button },
    content: {
        minHeight: 50,
        justifyContent: 'center',
        paddingHorizontal: space.lg,
        paddingVertical: space.xs,
    },
    small: { minHeight: sizes.touch },
    plain: { paddingHorizontal: space.sm },
    title: { flexShrink: 1 },
});

export default ActionButton;
