import { View } from 'react-native';
import { themed } from '../../theme/themed';

// Two people side by side, who make an H. Each shape is left, top, width and height on a grid of 96.
const SHAPES = [
    [24, 19, 16, 16],
    [56, 19, 16, 16],
    [24, 39, 16, 38],
    [56, 39, 16, 38],
    [26, 49, 44, 12],
];

function Logo({ size = 64 }) {
    const styles = useStyles();
    const unit = size / 96;
    return (
        <View aria-hidden style={[styles.tile, { width: size, height: size, borderRadius: 22 * unit }]}>
            {SHAPES.map((shape) => {
                const [left, top, width, height] = shape.map((length) => length * unit);
                return (
                    <View
                        key={shape.join()}
                        style={[styles.shape, { left, top, width, height, borderRadius: 8 * unit }]}
                    />
                );
            })}
        </View>
    );
}

const useStyles = themed(({ colors, tones }) => ({
    tile: { backgroundColor: tones.primary.fill },
    shape: { position: 'absolute', backgroundColor: colors.onFill },
}));

export default Logo;
