import { View } from 'react-native';
import { themed } from '../../theme/themed';
import { radius, sizes, space } from '../../theme/tokens';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';

/** A setting that is on or off. The whole row is the control. */
function SwitchRow({ label, hint, value, onChange, disabled }) {
    const styles = useStyles();
    return (
        <Touchable
            role="switch"
            label={label}
            aria-checked={Boolean(value)}
            disabled={disabled}
            onPress={() => onChange(!value)}
            style={styles.row}
        >
            <Stack fill gap="none">
                <Text variant="subtitle">{label}</Text>
                {Boolean(hint) && (
                    <Text variant="caption" color="secondary">
                        {hint}
                    </Text>
                )}
            </Stack>
            <View style={[styles.track, value && styles.on]}>
                <View style={styles.thumb} />
            </View>
        </Touchable>
    );
}

const useStyles = themed(({ colors, tones }) => ({
    row: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
    track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
    on: { alignItems: 'flex-end', backgroundColor: tones.primary.fill },
    thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.onFill },
}));

export default SwitchRow;
