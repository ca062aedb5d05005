import { StyleSheet, View } from 'react-native';
import { colors, tones } from '../../theme/tokens';

// Two people side by side, who make an H. Each shape is left, top, width and height on a grid of 96.
const SHAPES = [
    [24, 19, 16, 16],
    [56, 19, 16, 16],
    [24, 39, 16, 38],
    [56, 39, 16, 38],
    [26, 49, 44, 12],
];

function Logo({ size = 64 }) {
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

const styles = StyleSheet.create({
    tile: { backgroundColor: tones.primary.ink },
    shape: { position: 'absolute', backgroundColor: colors.onFill },
});

export default Logo;
