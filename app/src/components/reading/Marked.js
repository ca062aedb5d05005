import { Text as NativeText } from 'react-native';
import { themed } from '../../theme/themed';
import Text from '../common/Text';

/** Found words, within a `Text`. */
export function Mark({ isCurrent, children }) {
    const styles = useStyles();
    return <NativeText style={isCurrent ? styles.current : styles.found}>{children}</NativeText>;
}

/** Found words with those around them, as `inContext` gives them. */
export const MatchInContext = ({ context: { before, words, after }, ...props }) => (
    <Text own variant="caption" color="label" numberOfLines={2} {...props}>
        {before}
        <Mark>{words}</Mark>
        {after}
    </Text>
);

const useStyles = themed(({ colors, tones }) => ({
    found: { backgroundColor: tones.warning.tint, color: colors.text, fontWeight: '700' },
    current: { backgroundColor: tones.primary.fill, color: colors.onFill, fontWeight: '700' },
}));
