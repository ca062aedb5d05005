import { Text as NativeText } from 'react-native';
import { alignmentOf } from '../../platform/direction';
import { useTheme } from '../../theme/themed';
import { typeScale } from '../../theme/tokens';

/**
 * `variant` is a step of the type scale; `color` a name from the theme's colours or tones. Text stands at the layout's
 * start, `center` or `end`. A passage that a person wrote is `own`: it starts on the side that its script does.
 */
function Text({ variant = 'body', color = 'text', center, end, own, style, ...props }) {
    const { colorOf, isRtl } = useTheme();
    const textAlign = center ? 'center' : alignmentOf(end ? 'end' : 'start', Boolean(isRtl));
    return (
        <NativeText
            style={[typeScale[variant], { color: colorOf(color) }, !own && { textAlign }, style]}
            {...props}
        />
    );
}

export default Text;
