import { View } from 'react-native';
import { themed } from '../../theme/themed';
import { radius } from '../../theme/tokens';
import Text from './Text';

function CountBadge({ count, style }) {
    const styles = useStyles();
    return (
        count > 0 && (
            <View style={[styles.badge, style]}>
                <Text variant="caption" color="onFill" maxFontSizeMultiplier={1.2} style={styles.count}>
                    {count > 99 ? '99+' : count}
                </Text>
            </View>
        )
    );
}

const useStyles = themed(({ tones }) => ({
    badge: {
        minWidth: 20,
        paddingHorizontal: 5,
        paddingVertical: 2,
        borderRadius: radius.round,
        alignItems: 'center',
        backgroundColor: tones.error.fill,
    },
    count: { fontWeight: '700' },
}));

export default CountBadge;
