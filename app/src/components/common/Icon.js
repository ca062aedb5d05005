import { FontAwesome5 } from '@react-native-vector-icons/fontawesome5/static';
import { useTheme } from '../../theme/themed';

// These point along the line of reading.
const DIRECTED =
    /-(left|right)$|^(reply|share|undo|redo|paper-plane|sign-(in|out)-alt|external-link-alt|list-ul)$/;
const MIRRORED = { transform: [{ scaleX: -1 }] };

/**
 * A solid Font Awesome 5 icon. It is decoration: the control around it has the name.
 * Write an icon's name whole, since the browser's font has only those that the source names.
 */
function Icon({ name, size = 16, color = 'text', style }) {
    const { colorOf, isRtl } = useTheme();
    return (
        <FontAwesome5
            name={name}
            iconStyle="solid"
            size={size}
            color={colorOf(color)}
            style={[isRtl && DIRECTED.test(name) && MIRRORED, style]}
            aria-hidden
        />
    );
}

export default Icon;
