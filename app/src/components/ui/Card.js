import { View } from 'react-native';
import { themed, useTheme } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';
import Touchable from '../common/Touchable';

/** A white card. `edge` is the tone of its left edge; `flush` drops the padding, for rows; `onPress` makes it a button. */
function Card({ edge, flush, style, ...props }) {
    const { tones } = useTheme();
    const styles = useStyles();
    const Frame = props.onPress ? Touchable : View;
    const edgeStyle = edge && { borderStartWidth: 4, borderStartColor: tones[edge].accent };
    return <Frame style={[styles.card, flush ? styles.flush : styles.padded, edgeStyle, style]} {...props} />;
}

const useStyles = themed(({ colors, shadow }) => ({
    card: { borderRadius: radius.card, backgroundColor: colors.card, ...shadow.card },
    padded: { padding: space.lg, gap: space.md },
    flush: { overflow: 'hidden' },
}));

export default Card;
