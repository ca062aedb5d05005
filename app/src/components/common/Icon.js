import { FontAwesome5 } from '@react-native-vector-icons/fontawesome5/static';
import { useTheme } from '../../theme/themed';

/**
 * A solid Font Awesome 5 icon. It is decoration: the control around it has the name.
 * Write an icon's name whole, since the browser's font has only those that the source names.
 */
function Icon({ name, size = 16, color = 'text', style }) {
    const { colorOf } = useTheme();
    return (
        <FontAwesome5
            name={name}
            iconStyle="solid"
            size={size}
            color={colorOf(color)}
            style={style}
            aria-hidden
        />
    );
}

export default Icon;
