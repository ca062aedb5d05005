import { Text as NativeText } from 'react-native';
import { useTheme } from '../../theme/themed';
import { typeScale } from '../../theme/tokens';

/** `variant` is a step of the type scale; `color` a name from the theme's colours or tones. */
function Text({ variant = 'body', color = 'text', center, style, ...props }) {
    const { colorOf } = useTheme();
    return (
        <NativeText
            style={[typeScale[variant], { color: colorOf(color) }, center && { textAlign: 'center' }, style]}
            {...props}
        />
    );
}

export default Text;
