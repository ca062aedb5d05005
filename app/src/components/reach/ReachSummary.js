import { View } from 'react-native';
import { t } from '../../i18n';
import { themed, useTheme } from '../../theme/themed';
import { radius } from '../../theme/tokens';
import Stack from '../common/Stack';
import Text from '../common/Text';

function summaryOf({ audience, seen, acknowledged }, requiresAck) {
    if (audience === 0) return t('No one is in the audience');
    return requiresAck
        ? t('{seen, number} of {audience, number} seen · {acknowledged, number} confirmed', {
              seen,
              audience,
              acknowledged,
          })
        : t('{seen, number} of {audience, number} seen', { seen, audience });
}

/** One bar and one line: how much of an audience has seen, and within that confirmed. */
function ReachSummary({ counts, requiresAck }) {
    const { audience, seen, acknowledged } = counts;
    const { tones } = useTheme();
    const styles = useStyles();
    const fill = (count, tone) => [
        styles.fill,
        { width: `${(100 * count) / (audience || 1)}%`, backgroundColor: tones[tone].accent },
    ];
    return (
        <Stack gap="xs">
            <View aria-hidden style={styles.track}>
                <View style={fill(seen, 'primary')} />
                {requiresAck && <View style={fill(acknowledged, 'success')} />}
            </View>
            <Text variant="caption" color="secondary">
                {summaryOf(counts, requiresAck)}
            </Text>
        </Stack>
    );
}

const useStyles = themed(({ colors }) => ({
    track: { height: 8, borderRadius: radius.round, overflow: 'hidden', backgroundColor: colors.border },
    fill: { position: 'absolute', height: '100%', borderRadius: radius.round },
}));

export default ReachSummary;
