import { View } from 'react-native';
import { numberLabel } from '../../i18n/formats';
import { themed, useTheme } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import IconTile from './IconTile';

/** A tinted figure. One that is not known shows a dash, never zero. */
function MetricTile({ icon, tone = 'primary', value, caption, onPress }) {
    const { tones } = useTheme();
    const styles = useStyles();
    const Frame = onPress ? Touchable : View;
    return (
        <Frame onPress={onPress} style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
            <IconTile icon={icon} tone={tone} size={36} style={styles.icon} />
            <Text variant="headline">{typeof value === 'number' ? numberLabel(value) : (value ?? '–')}</Text>
            <Text variant="caption" color="onTint" center>
                {caption}
            </Text>
        </Frame>
    );
}

const useStyles = themed(({ colors }) => ({
    tile: {
        flex: 1,
        alignSelf: 'stretch',
        alignItems: 'center',
        paddingVertical: space.md,
        paddingHorizontal: space.xs,
        borderRadius: radius.card,
    },
    icon: { marginBottom: space.xs, backgroundColor: colors.card },
}));

export default MetricTile;
