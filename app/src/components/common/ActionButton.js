import { ActivityIndicator, StyleSheet } from 'react-native';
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
    const { colorOf, tones } = useTheme();
    const { fill, tint } = tones[tone];
    const color = kind === 'filled' ? 'onFill' : tone;
    const lead = () =>
        busy ? (
            <ActivityIndicator aria-label={t('Working')} color={colorOf(color)} />
        ) : (
            <Icon name={icon} size={14} color={color} />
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
    smallLabel: { marginHorizontal: 16 },
});

export default ActionButton;
