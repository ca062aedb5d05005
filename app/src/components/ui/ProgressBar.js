import { View } from 'react-native';
import { themed, useTheme } from '../../theme/themed';
import { radius } from '../../theme/tokens';

/** `value` runs from 0 to 1. */
function ProgressBar({ label, value, tone = 'primary' }) {
    const { tones } = useTheme();
    const styles = useStyles();
    const percent = Math.round(value * 100);
    return (
        <View
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
        >
            <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].accent }]} />
        </View>
    );
}

const useStyles = themed(({ colors }) => ({
    track: {
        height: 8,
        alignSelf: 'stretch',
        borderRadius: radius.round,
        overflow: 'hidden',
        backgroundColor: colors.border,
    },
    fill: { height: '100%', borderRadius: radius.round },
}));

export default ProgressBar;
