import { View } from 'react-native';
import { themed, useTheme } from '../../theme/themed';
import { radius } from '../../theme/tokens';

/** One bar of `parts`, each `[count, tone]` out of `whole`, drawn one over the other. The words go beside it. */
function ShareBar({ whole, parts }) {
    const { tones } = useTheme();
    const styles = useStyles();
    return (
        <View aria-hidden style={styles.track}>
            {parts.map(([count, tone]) => (
                <View
                    key={tone}
                    style={[
                        styles.fill,
                        { width: `${(100 * count) / (whole || 1)}%`, backgroundColor: tones[tone].accent },
                    ]}
                />
            ))}
        </View>
    );
}

const useStyles = themed(({ colors }) => ({
    track: { height: 8, borderRadius: radius.round, overflow: 'hidden', backgroundColor: colors.border },
    fill: { position: 'absolute', height: '100%', borderRadius: radius.round },
}));

export default ShareBar;
