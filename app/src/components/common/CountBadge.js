import { StyleSheet, View } from 'react-native';
import { radius, tones } from '../../theme/tokens';
import Text from './Text';

const CountBadge = ({ count, style }) =>
    count > 0 && (
        <View style={[styles.badge, style]}>
            <Text variant="caption" color="onFill" maxFontSizeMultiplier={1.2} style={styles.count}>
                {count > 99 ? '99+' : count}
            </Text>
        </View>
    );

const styles = StyleSheet.create({
    badge: {
        minWidth: 20,
        paddingHorizontal: 5,
        paddingVertical: 2,
        borderRadius: radius.round,
        alignItems: 'center',
        backgroundColor: tones.error.ink,
    },
    count: { fontWeight: '700' },
});

export default CountBadge;
