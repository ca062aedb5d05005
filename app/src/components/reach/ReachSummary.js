import { View } from 'react-native';
import { numberLabel } from '../../../../rules/text';
import { themed, useTheme } from '../../theme/themed';
import { radius } from '../../theme/tokens';
import Stack from '../common/Stack';
import Text from '../common/Text';

/** One bar and one line: how much of an audience has seen, and within that confirmed. */
function ReachSummary({ counts: { audience, seen, acknowledged }, requiresAck }) {
    const { tones } = useTheme();
    const styles = useStyles();
    const fill = (count, tone) => [
        styles.fill,
        { width: `${(100 * count) / (audience || 1)}%`, backgroundColor: tones[tone].accent },
    ];
    const confirmed = requiresAck ? ` · ${numberLabel(acknowledged)} confirmed` : '';
    return (
        <Stack gap="xs">
            <View aria-hidden style={styles.track}>
                <View style={fill(seen, 'primary')} />
                {requiresAck && <View style={fill(acknowledged, 'success')} />}
            </View>
            <Text variant="caption" color="secondary">
                {audience === 0
                    ? 'No one is in the audience'
                    : `${numberLabel(seen)} of ${numberLabel(audience)} seen${confirmed}`}
            </Text>
        </Stack>
    );
}

const useStyles = themed(({ colors }) => ({
    track: { height: 8, borderRadius: radius.round, overflow: 'hidden', backgroundColor: colors.border },
    fill: { position: 'absolute', height: '100%', borderRadius: radius.round },
}));

export default ReachSummary;
