import { View } from 'react-native';
import { themed } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';
import Icon from '../common/Icon';
import Text from '../common/Text';

const clockOf = (seconds) =>
    `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;

/** Stands for a video until it is played. */
function VideoPoster({ durationSec }) {
    const styles = useStyles();
    return (
        <View style={styles.poster}>
            <View style={styles.play}>
                <Icon name="play" color="onFill" />
            </View>
            {durationSec > 0 && (
                <Text variant="caption" color="onFill" style={styles.length}>
                    {clockOf(durationSec)}
                </Text>
            )}
        </View>
    );
}

const useStyles = themed(({ colors }) => ({
    poster: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.stage },
    play: {
        width: 44,
        height: 44,
        paddingStart: 3,
        borderRadius: radius.round,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.veil,
    },
    length: { position: 'absolute', start: space.sm, bottom: space.xs },
}));

export default VideoPoster;
