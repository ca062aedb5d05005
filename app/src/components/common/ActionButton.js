import { ActivityIndicator, I18nManager, StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { t } from '../../i18n';
import { useTheme } from '../../theme/themed';
import { radius, sizes, typeScale } from '../../theme/tokens';
import Icon from './Icon';

/** `kind` is `filled`, `tinted` or `plain`. While `busy` it spins and ignores presses. */
function ActionButton({
    title,
    label = title,
    kind = 'filled',
    tone = 'primary',
    icon,
    busy,
    small,
    onPress,
    style,
    ...props
}) {
    const { colorOf, tones, isRtl } = useTheme();
    const { fill, tint } = tones[tone];
    const color = kind === 'filled' ? 'onFill' : tone;
    // Paper spaces the icon by left and right, which turn only with the device's own direction.
    const turned =
        isRtl && !I18nManager.getConstants().isRTL && (kind === 'plain' ? styles.turnedPlain : styles.turned);
    const lead = () =>
        busy ? (
            <ActivityIndicator aria-label={t('Working')} color={colorOf(color)} style={turned} />
        ) : (
            <Icon name={icon} size={14} color={color} style={turned} />
        );
    return (
        <Button
            mode={kind === 'plain' ? 'text' : 'contained'}
            accessibilityLabel={label}
            buttonColor={{ filled: fill, tinted: tint }[kind]}
            textColor={colorOf(color)}
            icon={busy || icon ? lead : undefined}
            compact={kind === 'plain'}
            onPress={() => busy || onPress()}
            style={[styles.button, style]}
            contentStyle={small ? styles.small : styles.usual}
            labelStyle={[
                small ? typeScale.strong : typeScale.subtitle,
                small && kind !== 'plain' && !icon && !busy && styles.smallLabel,
            ]}
            {...props}
        >
            {title}
        </Button>
    );
}

const styles = StyleSheet.create({
    button: { borderRadius: radius.button },
    usual: { minHeight: 50 },
    small: { minHeight: sizes.touch },
    turned: { marginStart: 32, marginEnd: -32 },
    turnedPlain: { marginStart: 6, marginEnd: -6 },
    smallLabel: { marginHorizontal: 16 },
});

export default ActionButton;
