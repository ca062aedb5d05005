import { Text as NativeText } from 'react-native';
import { colorOf, typeScale } from '../../theme/tokens';

/** `variant` is a step of the type scale; `color` a name from the theme's colours or tones. */
const Text = ({ variant = 'body', color = 'text', center, style, ...props }) => (
    <NativeText
        style={[typeScale[variant], { color: colorOf(color) }, center && { textAlign: 'center' }, style]}
        {...props}
    />
);

export default Text;
