import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';
import Icon from '../common/Icon';
import Stack from '../common/Stack';
import Text from '../common/Text';

const ICONS = { error: 'exclamation-circle', warning: 'exclamation-triangle', success: 'check-circle' };

/** A tinted line of information, or an error. */
function Strip({ tone = 'primary', icon = ICONS[tone] ?? 'info-circle', text, action }) {
    const { tones } = useTheme();
    return (
        <Stack
            row
            role={tone === 'error' ? 'alert' : undefined}
            style={[styles.strip, { backgroundColor: tones[tone].tint }]}
        >
            <Icon name={icon} color={tone} />
            <Stack row wrap fill gap="xs">
                <Text color={tone} style={styles.text}>
                    {text}
                </Text>
                {action}
            </Stack>
        </Stack>
    );
}

const styles = StyleSheet.create({
    strip: { padding: space.md, borderRadius: radius.button },
    // With less room than this, the action goes below.
    text: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});

export default Strip;
