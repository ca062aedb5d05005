import { useRef, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Line, Path } from 'react-native-svg';
import { DRAWING, pathOf } from '../../../../rules/signatures';
import { t } from '../../i18n';
import { themed, useTheme } from '../../theme/themed';
import { radius } from '../../theme/tokens';

const { width: WIDTH, height: HEIGHT } = DRAWING;
const BASELINE = { x1: 30, x2: WIDTH - 30, y1: HEIGHT - 50, y2: HEIGHT - 50 };

const within = (value, most) => Math.min(most, Math.max(0, Math.round(value)));

/** A box to draw in with a finger or the mouse. `onStroke` gets each stroke as it ends. */
function SignaturePad({ drawing, onStroke }) {
    const styles = useStyles();
    const { colors } = useTheme();
    const [scale, setScale] = useState(1);
    const points = useRef([]);
    const [stroke, setStroke] = useState([]);
    function extend({ x, y }) {
        points.current = [...points.current, [within(x * scale, WIDTH), within(y * scale, HEIGHT)]];
        setStroke(points.current);
    }
    function end() {
        if (points.current.length > 0) onStroke(points.current);
        points.current = [];
        setStroke([]);
    }
    const pen = usePanGesture({ minDistance: 0, onBegin: extend, onUpdate: extend, onFinalize: end });
    return (
        <GestureDetector gesture={pen}>
            <View
                collapsable={false}
                accessible
                role="img"
                aria-label={t('Draw your name here')}
                onLayout={({ nativeEvent }) => setScale(WIDTH / nativeEvent.layout.width)}
                style={styles.pad}
            >
                <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} style={styles.ink}>
                    <Line {...BASELINE} stroke={colors.outline} strokeDasharray="6 6" />
                    <Path
                        d={pathOf(stroke.length > 0 ? [...drawing, stroke] : drawing)}
                        fill="none"
                        stroke={colors.text}
                        strokeWidth={4}
                        strokeLinecap="round"
                        strokeLinejoin="round"
                    />
                </Svg>
            </View>
        </GestureDetector>
    );
}

const useStyles = themed(({ colors }) => ({
    pad: {
        aspectRatio: WIDTH / HEIGHT,
        overflow: 'hidden',
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: radius.button,
        backgroundColor: colors.field,
        cursor: 'pointer',
    },
    ink: { pointerEvents: 'none' },
}));

export default SignaturePad;
