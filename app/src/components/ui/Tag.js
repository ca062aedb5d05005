import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';
import Icon from '../common/Icon';
import Stack from '../common/Stack';
import Text from '../common/Text';

/** A status chip. */
function Tag({ label, tone = 'neutral', icon }) {
    const { tones } = useTheme();
    return (
        <Stack row gap="xs" style={[styles.tag, { backgroundColor: tones[tone].tint }]}>
            {icon && <Icon name={icon} size={11} color={tone} />}
            <Text variant="caption" color={tone} style={styles.label}>
                {label}
            </Text>
        </Stack>
    );
}

const styles = StyleSheet.create({
    tag: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: space.xs, borderRadius: radius.pill },
    label: { flexShrink: 1, fontWeight: '600' },
});

export default Tag;
