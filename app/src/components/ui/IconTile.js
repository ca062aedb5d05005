import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/themed';
import { radius } from '../../theme/tokens';
import Icon from '../common/Icon';

/** A coloured icon on a rounded square, or a `round` disc, of its own tint. */
function IconTile({ icon, tone = 'primary', size = 42, round, style }) {
    const { tones } = useTheme();
    return (
        <View
            style={[
                styles.tile,
                { width: size, height: size, backgroundColor: tones[tone].tint },
                round && styles.round,
                style,
            ]}
        >
            <Icon name={icon} size={Math.round(size * 0.43)} color={tone} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { borderRadius: radius.icon, alignItems: 'center', justifyContent: 'center' },
    round: { borderRadius: radius.round },
});

export default IconTile;
